import { getRealisticColour, getTextureImage } from '#features/elements/domain';
import type { Material, RecordReader, Texture } from '#features/model/domain';
import { createImageMatrix, createPolygon, createTexturePaint } from '#shared/domain/display-list';
import type { DisplayList, Fill, TexturePaint } from '#shared/domain/display-list';
import { getBoundsCorners } from '#shared/domain/geometry';
import { findMaterialTexture } from './findMaterialTexture';
import { createPicture } from './patternSwatches';

const SIZE = 100;
const BOUNDS = { minX: 0, minY: 0, maxX: SIZE, maxY: SIZE };

/** A square of the material as it looks in the realistic style. */
export function drawAppearanceSwatch(material: Material, records: RecordReader): DisplayList {
  const texture = findMaterialTexture(records, material);
  return drawSquare({
    colour: getRealisticColour(material, texture),
    texture: texture && createSwatchPaint(texture, records, material.tint),
  });
}

export function drawTextureSwatch(texture: Texture, records: RecordReader): DisplayList {
  return drawSquare({
    colour: texture.averageColour,
    texture: createSwatchPaint(texture, records, '#FFFFFF'),
  });
}

/** The shorter side of the image spans the square. */
function createSwatchPaint(texture: Texture, records: RecordReader, tint: string): TexturePaint {
  const factor = SIZE / Math.min(texture.widthMm, texture.heightMm);
  const imageBounds = {
    ...BOUNDS,
    maxX: texture.widthMm * factor,
    maxY: texture.heightMm * factor,
  };
  return createTexturePaint(
    getTextureImage(texture, records),
    createImageMatrix(imageBounds),
    tint,
  );
}

function drawSquare(fill: Fill): DisplayList {
  return createPicture([createPolygon([getBoundsCorners(BOUNDS)], { fill })], BOUNDS);
}
