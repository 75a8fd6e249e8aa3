import { getTextureImage } from '#features/elements/domain';
import type { Id, RecordReader, Texture, View } from '#features/model/domain';
import type { ImageSource } from '#shared/domain/display-list';

export interface ViewTexture {
  readonly texture: Texture;
  readonly image: ImageSource;
}

/** Returns the textures that `view` shows, by the id of their material. */
export function listViewTextures(records: RecordReader, view: View): Map<Id, ViewTexture> {
  const textures = new Map<Id, ViewTexture>();
  if (view.style === 'realistic') {
    for (const { id, textureId } of records.listRecords('materials')) {
      if (textureId !== null) {
        const texture = records.getRecord('textures', textureId);
        textures.set(id, { texture, image: getTextureImage(texture, records) });
      }
    }
  }
  return textures;
}
