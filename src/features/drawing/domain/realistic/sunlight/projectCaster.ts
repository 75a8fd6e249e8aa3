import type { ElementGeometry, ElementSolid } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import {
  calculateBounds2,
  calculateBounds3,
  convertToLocalPoint,
  dot3,
  EMPTY_BOUNDS,
  mergeBounds3,
  PARALLEL_TOLERANCE,
} from '#shared/domain/geometry';
import type { Bounds2, Bounds3, Face, Plane, Point3 } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../../drawingTolerance';
import { clipRings } from '../../graphics/clipRings';
import { projectBounds } from '../../projection/viewBounds';
import type { FaceOwner, Outline } from '../../projection/ViewFace';
import { isBehindPlane } from '../clipGeometry';
import type { SunFrame } from './SunFrame';

/** Small, so that a step is short and most batches of a mesh are rejected by their bounds. */
const FACES_PER_BATCH = 64;

export interface CasterFace extends Outline {
  readonly rings: readonly (readonly Point3[])[];
  readonly bounds: Bounds3;
}

/** A solid, or one batch of the faces of a large one. */
export interface CasterSolid {
  readonly owner: FaceOwner;
  /** Those of the whole solid. */
  readonly bounds: Bounds2;
  getBatch(): CasterBatch;
}

interface CasterBatch {
  readonly faces: readonly CasterFace[];
  readonly bounds: Bounds3;
}

/** An element in sun coordinates. Its parts are projected on first use, since most shade nothing. */
export interface Caster {
  readonly id: Id;
  readonly geometry: ElementGeometry;
  readonly bounds: Bounds2;
  getSolids(): readonly CasterSolid[];
}

export function projectCaster(
  sunFrame: SunFrame,
  elementId: Id,
  geometry: ElementGeometry,
): Caster | undefined {
  const bounds = projectBounds(sunFrame.projection, geometry.bounds);
  let solids: CasterSolid[] | undefined;
  const getSolids = (): CasterSolid[] =>
    (solids ??= sortBySize(
      geometry.solids.flatMap(part => listCasterSolids(sunFrame, { elementId, geometry, part })),
    ));
  return bounds && { id: elementId, geometry, bounds, getSolids };
}

function listCasterSolids(sunFrame: SunFrame, owner: FaceOwner): CasterSolid[] {
  const { solid } = owner.part;
  const bounds = projectBounds(sunFrame.projection, solid.bounds);
  const solids: CasterSolid[] = [];
  for (let index = 0; bounds && index < solid.faces.length; index += FACES_PER_BATCH) {
    let batch: CasterBatch | undefined;
    solids.push({
      owner,
      bounds,
      getBatch: () => (batch ??= projectBatch(sunFrame, owner, index)),
    });
  }
  return solids;
}

function projectBatch(sunFrame: SunFrame, { part }: FaceOwner, startIndex: number): CasterBatch {
  const sources = part.solid.faces.slice(startIndex, startIndex + FACES_PER_BATCH);
  const faces = sortBySize(projectUnlitFaces(sunFrame, part, sources));
  return { faces, bounds: faces.map(face => face.bounds).reduce(mergeBounds3, EMPTY_BOUNDS) };
}

/** A ray from a surface to the sun enters a closed solid through a face that is turned from the sun. */
function projectUnlitFaces(
  { projection, basis }: SunFrame,
  part: ElementSolid,
  faces: readonly Face[],
): CasterFace[] {
  const { vertices } = part.solid;
  return faces
    .filter(({ normal }) => {
      const cosine = dot3(normal, basis.zAxis);
      return cosine < -PARALLEL_TOLERANCE || (part.isOpen && cosine > PARALLEL_TOLERANCE);
    })
    .map(source => {
      const rings = source.loops.map(loop =>
        loop.map(index => convertToLocalPoint(projection.frame, vertices[index])),
      );
      return { rings, bounds: calculateBounds3(rings[0]) };
    });
}

/** Returns the part of `face` on the sunny side of a plane in sun coordinates, if any. */
export function clipCasterFace(face: CasterFace, plane: Plane): Outline | undefined {
  if (isBehindPlane(face.bounds, plane)) {
    return undefined;
  }
  const { normal, distance } = plane;
  const getDepthBehind = (point: Point3): number => distance - dot3(normal, point);
  const outerRing = face.rings[0];
  let behindCount = 0;
  for (const point of outerRing) {
    behindCount += getDepthBehind(point) > DRAWING_TOLERANCE_MM ? 1 : 0;
  }
  if (behindCount === 0) {
    return face;
  }
  const rings = behindCount < outerRing.length ? clipRings(face.rings, getDepthBehind) : [];
  return rings.length > 0 ? { rings, bounds: calculateBounds2(rings[0]) } : undefined;
}

/** Large shadows come first, because they make smaller ones unnecessary. */
export function sortBySize<Item extends { readonly bounds: Bounds2 }>(items: Item[]): Item[] {
  return items.sort((a, b) => getSize(b.bounds) - getSize(a.bounds));
}

function getSize({ minX, minY, maxX, maxY }: Bounds2): number {
  return maxX - minX + (maxY - minY);
}
