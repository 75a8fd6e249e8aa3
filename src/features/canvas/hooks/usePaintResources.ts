import { Skia, type SkFont, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { FontName, TexturePaint } from '#shared/domain/display-list';
import { useServices } from '#shared/services';
import { decodeImage, loadFont, readImageFile, type PaintResources } from '../infrastructure';
import { useScreenColourResolver } from './useScreenColourResolver';

/** Loads a font or image on first use. The result changes with the theme and after each load. */
export function usePaintResources(onError: (error: unknown) => void): PaintResources {
  const { assetStore } = useServices();
  const resolveColour = useScreenColourResolver();
  const [fonts, setFonts] = useState<Partial<Record<FontName, SkFont>>>({});
  const [images, setImages] = useState<Partial<Record<string, SkImage>>>({});
  const [requestedKeys] = useState(() => new Set<string>());

  // A recorded picture holds its own native reference to each of its images.
  const disposeImages = useEffectEvent(() =>
    Object.values(images).forEach(image => image?.dispose()),
  );
  useEffect(() => () => disposeImages(), []);

  return useMemo(() => {
    function getFont(name: FontName): SkFont | undefined {
      if (!requestedKeys.has(name)) {
        requestedKeys.add(name);
        loadFont(Skia, assetStore, name)
          .then(font => setFonts(current => ({ ...current, [name]: font })))
          .catch(onError);
      }
      return fonts[name];
    }

    function getImage({ image: source }: TexturePaint): SkImage | undefined {
      if (!requestedKeys.has(source.key)) {
        requestedKeys.add(source.key);
        readImageFile(assetStore, source)
          .then(bytes => decodeImage(Skia, bytes))
          .then(image => setImages(current => ({ ...current, [source.key]: image })))
          .catch(onError);
      }
      return images[source.key];
    }

    return { skia: Skia, resolveColour, getFont, getImage, pixelRatio: PixelRatio.get() };
  }, [assetStore, fonts, images, onError, requestedKeys, resolveColour]);
}
