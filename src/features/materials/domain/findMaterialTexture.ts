import type { Material, RecordReader, Texture } from '#features/model/domain';

export function findMaterialTexture(
  records: RecordReader,
  { textureId }: Material,
): Texture | undefined {
  return textureId === null ? undefined : records.findRecord('textures', textureId);
}
