import type { Command, Id, Texture, Transaction } from '#features/model/domain';
import type { HexColour } from '#shared/domain/display-list';
import { createMaterialError } from '../domain';

const DEFAULT_IMAGE_WIDTH_MM = 1000;
const WIDTH_RANGE_MM = { minimum: 10, maximum: 100_000 };

/** A JPEG that is ready to be stored. */
export interface TextureImage {
  readonly base64Chunks: readonly string[];
  /** Width divided by height. */
  readonly aspectRatio: number;
  readonly averageColour: HexColour;
}

/** Shows `texture` as it is, without the size, rotation and tint that suited the previous one. */
export function setMaterialTexture(materialId: Id, texture: Texture | null): Command {
  return transaction => {
    const material = transaction.model.getRecord('materials', materialId);
    const textureId = texture?.id ?? null;
    if (textureId === material.textureId) {
      return;
    }
    if (texture) {
      transaction.putRecord('textures', texture);
    }
    transaction.putRecord('materials', {
      ...material,
      textureId,
      textureScale: 1,
      textureRotation: 0,
      tint: '#FFFFFF',
    });
    deleteUnusedTexture(transaction, material.textureId);
  };
}

export function setMaterialImage(materialId: Id, image: TextureImage): Command {
  return transaction => {
    const chunks = image.base64Chunks.map(data => ({ id: transaction.createId(), data }));
    chunks.forEach(chunk => transaction.putRecord('chunks', chunk));
    setMaterialTexture(materialId, {
      id: transaction.createId(),
      widthMm: DEFAULT_IMAGE_WIDTH_MM,
      heightMm: DEFAULT_IMAGE_WIDTH_MM / image.aspectRatio,
      averageColour: image.averageColour,
      source: 'user',
      image: { chunkIds: chunks.map(chunk => chunk.id) },
    })(transaction);
  };
}

/** Sets the true width of one repeat. Other materials that share the texture keep theirs. */
export function setTextureWidth(materialId: Id, widthMm: number): Command {
  return ({ model, putRecord }) => {
    const { minimum, maximum } = WIDTH_RANGE_MM;
    if (widthMm < minimum || widthMm > maximum) {
      throw createMaterialError(
        'textureWidthOutOfRange',
        `widthMm must be from ${minimum} to ${maximum}, received ${widthMm}`,
        { minimum: { lengthMm: minimum }, maximum: { lengthMm: maximum } },
      );
    }
    const material = model.findRecord('materials', materialId);
    if (material?.textureId) {
      const textureScale = widthMm / model.getRecord('textures', material.textureId).widthMm;
      putRecord('materials', { ...material, textureScale });
    }
  };
}

/** Keeps a replaced image from staying in the project file. */
export function deleteUnusedTexture(
  { model, deleteRecord }: Transaction,
  textureId: Id | null,
): void {
  if (textureId === null || model.listDependents(textureId).length > 0) {
    return;
  }
  const texture = model.getRecord('textures', textureId);
  deleteRecord(textureId);
  if (texture.source === 'user') {
    texture.image.chunkIds.forEach(id => deleteRecord(id));
  }
}
