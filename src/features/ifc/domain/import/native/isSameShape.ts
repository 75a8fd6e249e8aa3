import { sumBy } from '#shared/domain/collections';
import {
  add3,
  ARC_TOLERANCE_MM,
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
export const CURVED_SHAPE_TOLERANCE_MM = 10;
const CURVED_VOLUME_TOLERANCE_RATIO = 0.02;
const STORED_VOLUME_TOLERANCE_RATIO = 5e-4;

/** The cosine of 0.8°. */
const COPLANAR_MINIMUM_COSINE = 0.9999;

/** Boolean operations leave slivers of this size. */
const NEGLIGIBLE_AREA_MM2 = 100;

/** The z of the normals of faces that slope by 0.6° to 89°. */
export const SLOPED_NORMAL_Z = { minimum: 0.02, maximum: 0.99995 };

const BOUNDS_KEYS = ['minX', 'minY', 'minZ', 'maxX', 'maxY', 'maxZ'] as const;

export type ShapeComparison = (rebuilt: readonly Solid[], source: readonly Solid[]) => boolean;

interface FaceMeasure {
  readonly normal: Vector3;
  readonly centroid: Point3;
  /** Negative for a face of the second shape. */
  readonly area: number;
}

/**
 * Compares the outer surfaces of two shapes, however they are divided into solids and faces: in
 * each plane, their faces must have the same area and centroid. Faces between two solids cancel.
 * If `rebuilt` has curved surfaces, it suffices that those agree in bounds and volume.
 */
export function isSameShape(rebuilt: readonly Solid[], source: readonly Solid[]): boolean {
  // A mesh can have a flat crease that counts as curved in only one of the shapes.
  return (
    (hasCurvedFace(rebuilt) && compareShapes(rebuilt, source, true)) ||
    hasSameFacets(rebuilt, source)
  );
}

/** As `isSameShape`, but compares the facets of curved surfaces like any other face. */
export function hasSameFacets(rebuilt: readonly Solid[], source: readonly Solid[]): boolean {
  return compareShapes(rebuilt, source, false);
}

/**
 * For an element that is rebuilt from the parameters in our own export. Those are exact, while
 * the mesh of an acute or curved join is not, so this tests only that nobody has changed the body.
 */
export function hasSameExtent(rebuilt: readonly Solid[], source: readonly Solid[]): boolean {
  return (
    hasSameBounds(rebuilt, source, ARC_TOLERANCE_MM + SHAPE_TOLERANCE_MM) &&
    hasSimilarVolume(rebuilt, source, STORED_VOLUME_TOLERANCE_RATIO)
  );
}

function compareShapes(
  rebuilt: readonly Solid[],
  source: readonly Solid[],
  isCurved: boolean,
): boolean {
  const tolerance = isCurved ? CURVED_SHAPE_TOLERANCE_MM : SHAPE_TOLERANCE_MM;
  if (!hasSameBounds(rebuilt, source, tolerance)) {
    return false;
  }
  if (isCurved && !hasSimilarVolume(rebuilt, source, CURVED_VOLUME_TOLERANCE_RATIO)) {
    return false;
  }
  const measures = measureFaces(rebuilt, 1, isCurved).concat(measureFaces(source, -1, isCurved));
  return groupByPlane(measures, tolerance).every(group => isBalanced(group, tolerance));
}

export function hasCurvedFace(solids: readonly Solid[]): boolean {
  return solids.some(solid => solid.faces.some(face => face.isCurved));
}

/** False for a sliver that `isSameShape` ignores. */
export function isSlopedFace(face: Face, vertices: readonly Point3[]): boolean {
  const normalZ = Math.abs(face.normal.z);
  return (
    normalZ > SLOPED_NORMAL_Z.minimum &&
    normalZ < SLOPED_NORMAL_Z.maximum &&
    measureFace(face, vertices, 1).area > NEGLIGIBLE_AREA_MM2
  );
}

function hasSameBounds(a: readonly Solid[], b: readonly Solid[], tolerance: number): boolean {
  const [boundsA, boundsB] = [a, b].map(solids =>
    solids.map(solid => solid.bounds).reduce(mergeBounds3, EMPTY_BOUNDS),
  );
  return BOUNDS_KEYS.every(key => Math.abs(boundsA[key] - boundsB[key]) <= tolerance);
}

function hasSimilarVolume(a: readonly Solid[], b: readonly Solid[], tolerance: number): boolean {
  const ratio = sumBy(a, getSolidVolume) / sumBy(b, getSolidVolume);
  return Math.abs(ratio - 1) <= tolerance;
}

function measureFaces(
  solids: readonly Solid[],
  sign: number,
  shouldOmitCurved: boolean,
): FaceMeasure[] {
  const measures: FaceMeasure[] = [];
  for (const { faces, vertices } of solids) {
    for (const face of faces) {
      if (!(shouldOmitCurved && face.isCurved)) {
        measures.push(measureFace(face, vertices, sign));
      }
    }
  }
  return measures;
}

function measureFace(
  { loops, normal }: Face,
  vertices: readonly Point3[],
  sign: number,
): FaceMeasure {
  const origin = vertices[loops[0][0]];
  let area = 0;
  let momentX = 0;
  let momentY = 0;
  let momentZ = 0;
  for (const loop of loops) {
    for (let index = 0; index < loop.length; index++) {
      const start = subtract3(vertices[loop[index]], origin);
      const end = subtract3(vertices[loop[(index + 1) % loop.length]], origin);
      const triangleArea = dot3(cross3(start, end), normal) / 2;
      area += triangleArea;
      momentX += ((start.x + end.x) * triangleArea) / 3;
      momentY += ((start.y + end.y) * triangleArea) / 3;
      momentZ += ((start.z + end.z) * triangleArea) / 3;
    }
  }
  const moment = { x: momentX, y: momentY, z: momentZ };
  return { normal, centroid: add3(origin, scale3(moment, 1 / (area || 1))), area: sign * area };
}

function isInPlane(
  { normal, centroid }: FaceMeasure,
  face: FaceMeasure,
  tolerance: number,
): boolean {
  return (
    Math.abs(dot3(normal, face.normal)) > COPLANAR_MINIMUM_COSINE &&
    Math.abs(dot3(normal, face.centroid) - dot3(normal, centroid)) <= tolerance
  );
}

/** The first face of each group is its largest. */
function groupByPlane(faces: FaceMeasure[], tolerance: number): FaceMeasure[][] {
  const groups: FaceMeasure[][] = [];
  for (const face of faces.sort((a, b) => Math.abs(b.area) - Math.abs(a.area))) {
    const group = groups.find(members => isInPlane(members[0], face, tolerance));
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
  const { normal, centroid } = faces[0];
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
