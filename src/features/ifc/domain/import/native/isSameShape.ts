import { sumBy } from '#shared/domain/collections';
import {
  add3,
  cross3,
  dot3,
  EMPTY_BOUNDS,
  getLength3,
  getSolidVolume,
  mergeBounds3,
  scale3,
  subtract3,
} from '#shared/domain/geometry';
import type { Face, Point3, Solid, Vector3 } from '#shared/domain/geometry';

export const SHAPE_TOLERANCE_MM = 1;

/** Two tessellations of one arc differ by this much. */
const CURVED_SHAPE_TOLERANCE_MM = 10;
const CURVED_VOLUME_TOLERANCE_RATIO = 0.02;

/** The cosine of 0.8°. */
const COPLANAR_MINIMUM_COSINE = 0.9999;

/** Boolean operations leave slivers of this size. */
const NEGLIGIBLE_AREA_MM2 = 100;

const BOUNDS_KEYS = ['minX', 'minY', 'minZ', 'maxX', 'maxY', 'maxZ'] as const;

interface FaceMeasure {
  readonly normal: Vector3;
  readonly centroid: Point3;
  /** Negative for a face of the second shape. */
  readonly area: number;
}

/**
 * Compares the outer surfaces of two shapes, however they are divided into solids and faces: in
 * each plane, their faces must have the same area and centroid. Faces between two solids cancel.
 * If `rebuilt` has curved surfaces, those are compared by bounds and volume.
 */
export function isSameShape(rebuilt: readonly Solid[], source: readonly Solid[]): boolean {
  const isCurved = rebuilt.some(solid => solid.faces.some(face => face.isCurved));
  const tolerance = isCurved ? CURVED_SHAPE_TOLERANCE_MM : SHAPE_TOLERANCE_MM;
  const [a, b] = [rebuilt, source].map(solids =>
    solids.map(solid => solid.bounds).reduce(mergeBounds3, EMPTY_BOUNDS),
  );
  if (!BOUNDS_KEYS.every(key => Math.abs(a[key] - b[key]) <= tolerance)) {
    return false;
  }
  if (isCurved && !hasSimilarVolume(rebuilt, source)) {
    return false;
  }
  const measureFaces = (solids: readonly Solid[], sign: number): FaceMeasure[] =>
    solids.flatMap(({ faces, vertices }) =>
      faces
        .filter(face => !(isCurved && face.isCurved))
        .map(face => measureFace(face, vertices, sign)),
    );
  const measures = [...measureFaces(rebuilt, 1), ...measureFaces(source, -1)];
  return groupByPlane(measures, tolerance).every(group => isBalanced(group, tolerance));
}

function hasSimilarVolume(a: readonly Solid[], b: readonly Solid[]): boolean {
  const ratio = sumBy(a, getSolidVolume) / sumBy(b, getSolidVolume);
  return Math.abs(ratio - 1) <= CURVED_VOLUME_TOLERANCE_RATIO;
}

function measureFace(
  { loops, normal }: Face,
  vertices: readonly Point3[],
  sign: number,
): FaceMeasure {
  const origin = vertices[loops[0][0]];
  let area = 0;
  const moment = { x: 0, y: 0, z: 0 };
  for (const loop of loops) {
    let start = subtract3(vertices[loop[loop.length - 1]], origin);
    for (const index of loop) {
      const end = subtract3(vertices[index], origin);
      const triangleArea = dot3(cross3(start, end), normal) / 2;
      area += triangleArea;
      moment.x += ((start.x + end.x) * triangleArea) / 3;
      moment.y += ((start.y + end.y) * triangleArea) / 3;
      moment.z += ((start.z + end.z) * triangleArea) / 3;
      start = end;
    }
  }
  return { normal, centroid: add3(origin, scale3(moment, 1 / (area || 1))), area: sign * area };
}

/** The first face of each group is its largest. */
function groupByPlane(faces: FaceMeasure[], tolerance: number): FaceMeasure[][] {
  const groups: FaceMeasure[][] = [];
  for (const face of faces.sort((a, b) => Math.abs(b.area) - Math.abs(a.area))) {
    const group = groups.find(
      ([{ normal, centroid }]) =>
        Math.abs(dot3(normal, face.normal)) > COPLANAR_MINIMUM_COSINE &&
        Math.abs(dot3(normal, subtract3(face.centroid, centroid))) <= tolerance,
    );
    if (group) {
      group.push(face);
    } else {
      groups.push([face]);
    }
  }
  return groups;
}

/** Allows the differences that moving an edge or a whole face by `tolerance` would cause. */
function isBalanced(faces: readonly FaceMeasure[], tolerance: number): boolean {
  const [{ normal, centroid }] = faces;
  const getOrientedArea = (face: FaceMeasure): number =>
    face.area * Math.sign(dot3(normal, face.normal));
  const grossArea = sumBy(faces, face => Math.abs(face.area));
  const moment = faces
    .map(face => scale3(subtract3(face.centroid, centroid), getOrientedArea(face)))
    .reduce(add3);
  return (
    grossArea <= NEGLIGIBLE_AREA_MM2 ||
    (Math.abs(sumBy(faces, getOrientedArea)) <=
      tolerance * Math.sqrt(grossArea) + NEGLIGIBLE_AREA_MM2 &&
      getLength3(moment) <= tolerance * grossArea)
  );
}
