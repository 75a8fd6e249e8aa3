import { readBlob, type RecordReader, type Texture } from '#features/model/domain';
import type { AssetStore } from '#shared/application/ports';

/** Returns the JPEG or PNG file of a texture that is bundled or stored in the project. */
export async function loadTextureBytes(
  texture: Texture,
  records: RecordReader,
  assetStore: AssetStore,
): Promise<Uint8Array> {
  return texture.source === 'bundled'
    ? assetStore.readBytes(texture.filePath)
    : readBlob(records, texture.image);
}
