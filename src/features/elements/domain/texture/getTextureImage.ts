import type { RecordReader, Texture } from '#features/model/domain';
import type { ImageSource } from '#shared/domain/display-list';

export function getTextureImage(texture: Texture, records: RecordReader): ImageSource {
  if (texture.source === 'bundled') {
    return { key: texture.filePath, assetPath: texture.filePath };
  }
  const { chunkIds } = texture.image;
  // Chunks are immutable, so their ids identify the content.
  return {
    key: chunkIds.join(),
    base64Chunks: chunkIds.map(id => records.getRecord('chunks', id).data),
  };
}
