import { toByteArray } from 'base64-js';
import type { AssetStore } from '#shared/application/ports';
import type { ImageSource } from '#shared/domain/display-list';

export async function readImageFile(
  assetStore: AssetStore,
  source: ImageSource,
): Promise<Uint8Array> {
  return 'assetPath' in source
    ? assetStore.readBytes(source.assetPath)
    : toByteArray(source.base64Chunks.join(''));
}

/** Returns the bytes of each distinct image, by key. */
export async function readImageFiles(
  assetStore: AssetStore,
  sources: readonly ImageSource[],
): Promise<Map<string, Uint8Array>> {
  const sourcesByKey = new Map(sources.map(source => [source.key, source]));
  const entries = Array.from(
    sourcesByKey,
    async ([key, source]) => [key, await readImageFile(assetStore, source)] as const,
  );
  return new Map(await Promise.all(entries));
}
