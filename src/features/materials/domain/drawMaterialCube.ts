import { getRealisticColour, getTextureImage, getTextureMapping } from '#features/elements/domain';
import type { Material, RecordReader } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import { createPolygon, createTexturePaint } from '#shared/domain/display-list';
import type { DisplayList, Fill, Primitive } from '#shared/domain/display-list';
import {
  dot3,
  extrudeRegion,
  getBoundsCorners,
  interpolate2,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Face, Point2, Ring, Vector3 } from '#shared/domain/geometry';
import { findMaterialTexture } from './findMaterialTexture';
import { createPicture } from './patternSwatches';

export const PREVIEW_CUBE_SIZE_MM = 1000;

const HALF_SIZE = PREVIEW_CUBE_SIZE_MM / 2;
const SQUARE = { minX: -HALF_SIZE, minY: -HALF_SIZE, maxX: HALF_SIZE, maxY: HALF_SIZE };
const CUBE = extrudeRegion([getBoundsCorners(SQUARE)], { minZ: -HALF_SIZE, maxZ: HALF_SIZE });
const FRAME = getCameraFrame({ eye: { x: 0.55, y: -1, z: 0.5 }, target: WORLD_FRAME.origin });
const PICTURE_BOUNDS = { minX: -840, minY: -840, maxX: 840, maxY: 840 };

/** A wall and a floor, whose border shows through a transparent cube. */
const BACKGROUND = [
  createPolygon([getBoundsCorners(PICTURE_BOUNDS)], { fill: { colour: '#EEF2F6' } }),
  createPolygon([getBoundsCorners({ ...PICTURE_BOUNDS, maxY: -100 })], {
    fill: { colour: '#C3CCD8' },
  }),
];

const SHADE_OPACITIES = { front: 0.08, side: 0.32 };
const GLOSS_LAYER_COUNT = 12;
const MAXIMUM_GLOSS_OPACITY = 0.8;

/** Draws a cube that shows the texture at true size, with its tint, gloss and transparency. */
export function drawMaterialCube(material: Material, records: RecordReader): DisplayList {
  const primitives = CUBE.faces
    .filter(face => dot3(face.normal, FRAME.zAxis) > 0)
    .flatMap(face => {
      const ring = face.loops[0].map(index => projectVector(CUBE.vertices[index]));
      const shade = SHADE_OPACITIES.side * face.normal.x - SHADE_OPACITIES.front * face.normal.y;
      return [
        createPolygon([ring], { fill: getFaceFill(face, material, records) }),
        createPolygon([ring], { fill: { colour: '#0C1424', opacity: shade } }),
        ...drawGloss(ring, material.roughness),
        createPolygon([ring], { stroke: { colour: 'ink', width: 1, opacity: 0.45 } }),
      ];
    });
  return createPicture([...BACKGROUND, ...primitives], PICTURE_BOUNDS);
}

function projectVector(vector: Vector3): Point2 {
  return { x: dot3(vector, FRAME.xAxis), y: dot3(vector, FRAME.yAxis) };
}

function getFaceFill(face: Face, material: Material, records: RecordReader): Fill {
  const { id: materialId, opacity, tint } = material;
  const texture = findMaterialTexture(records, material);
  const fill = { colour: getRealisticColour(material, texture), opacity };
  if (!texture) {
    return fill;
  }
  const { uEdge, vEdge, origin } = getTextureMapping(
    { solid: CUBE, materialId },
    face,
    material,
    texture,
  );
  const columns = [uEdge, vEdge, origin].map(projectVector);
  const matrix = [...columns.map(({ x }) => x), ...columns.map(({ y }) => y), 0, 0, 1];
  return { ...fill, texture: createTexturePaint(getTextureImage(texture, records), matrix, tint) };
}

/** Nested triangles that brighten a face towards its highest corner. */
function drawGloss(ring: Ring, roughness: number): Primitive[] {
  const opacity = (MAXIMUM_GLOSS_OPACITY * (1 - roughness) ** 2) / GLOSS_LAYER_COUNT;
  const topIndex = ring.findIndex(point => ring.every(other => other.y <= point.y));
  const [corner, next, , previous] = [...ring.slice(topIndex), ...ring.slice(0, topIndex)];
  return Array.from({ length: GLOSS_LAYER_COUNT }, (_value, index) => {
    const ratio = (index + 1) / GLOSS_LAYER_COUNT;
    const triangle = [
      corner,
      interpolate2(corner, next, ratio),
      interpolate2(corner, previous, ratio),
    ];
    return createPolygon([triangle], { fill: { colour: '#FFFFFF', opacity } });
  });
}
