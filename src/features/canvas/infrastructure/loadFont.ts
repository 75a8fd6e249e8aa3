import type { FontHinting, SkFont } from '@shopify/react-native-skia';
import type { AssetStore } from '#shared/application/ports';
import type { FontName } from '#shared/domain/display-list';
import type { SkiaApi } from './SkiaApi';

/** Every font has this size. Text is scaled by the canvas transform. */
export const FONT_SIZE = 64;

const NO_HINTING: FontHinting.None = 0;

const fontsByAssetStore = new WeakMap<AssetStore, Map<FontName, Promise<SkFont>>>();

/** Reads each font once, and keeps it for the life of `assetStore`. A failed read is not kept. */
export function loadFont(skia: SkiaApi, assetStore: AssetStore, name: FontName): Promise<SkFont> {
  const fonts = fontsByAssetStore.get(assetStore) ?? new Map<FontName, Promise<SkFont>>();
  fontsByAssetStore.set(assetStore, fonts);
  const font = fonts.get(name) ?? readFont(skia, assetStore, name);
  fonts.set(name, font);
  font.catch(() => fonts.delete(name));
  return font;
}

async function readFont(skia: SkiaApi, assetStore: AssetStore, name: FontName): Promise<SkFont> {
  const assetPath = `fonts/${name}.ttf`;
  const data = skia.Data.fromBytes(await assetStore.readBytes(assetPath));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) {
    throw new Error(`Asset ${assetPath} is not a valid font`);
  }
  const font = skia.Font(typeface, FONT_SIZE);
  // Unrounded advances are the ones that `measureText` reports.
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  font.setHinting(NO_HINTING);
  return font;
}
