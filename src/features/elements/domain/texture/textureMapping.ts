import type { Material, Texture } from '#features/model/domain';
import {
  convertToRadians,
  convertToWorldVector,
  createUnitVector,
  dot3,
  subtract3,
} from '#shared/domain/geometry';
import type { Face, Point2, Point3, Vector3 } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';
import { getPatternFrame } from './getPatternFrame';

/** Where one repeat of an image lies on the plane of a face, in model coordinates. */
export interface TextureMapping {
  /** The top left corner of the image. */
  readonly origin: Point3;
  /** From `origin` to the top right corner. */
  readonly uEdge: Vector3;
  /** From `origin` to the bottom left corner. */
  readonly vEdge: Vector3;
}

/**
 * Without rotation, image rows are level. Courses are counted from elevation 0 on every vertical
 * face, so they continue round corners, and on a roof they run along the eaves.
 */
export function getTextureMapping(
  part: ElementSolid,
  face: Face,
  { textureScale, textureRotation }: Material,
  { widthMm, heightMm }: Texture,
): TextureMapping {
  const frame = getPatternFrame(part, face);
  const { x: cosine, y: sine } = createUnitVector(convertToRadians(textureRotation));
  const width = widthMm * textureScale;
  const height = heightMm * textureScale;
  return {
    origin: frame.origin,
    uEdge: convertToWorldVector(frame, { x: width * cosine, y: width * sine, z: 0 }),
    vEdge: convertToWorldVector(frame, { x: height * sine, y: -height * cosine, z: 0 }),
  };
}

/** Returns the position of `point` in repeats of the image: x to the right, y downwards. */
export function getTextureCoordinates(
  { origin, uEdge, vEdge }: TextureMapping,
  point: Point3,
): Point2 {
  const offset = subtract3(point, origin);
  return {
    x: dot3(offset, uEdge) / dot3(uEdge, uEdge),
    y: dot3(offset, vEdge) / dot3(vEdge, vEdge),
  };
}
