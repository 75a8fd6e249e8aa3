import { mergeRegions } from '#features/elements/domain';
import {
  calculateBounds2,
  createRegion,
  getBoundsCorners,
  intersectRegions,
  isPointInBounds2,
  expandBounds2,
  roundToStep,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Ring } from '#shared/domain/geometry';
import { isSlopedFace, SHAPE_TOLERANCE_MM } from './isSameShape';
import { hasSlopedFace } from './listAttachments';
import { convertToWallPoints, type MeasuredWall } from './measureWall';
import type { SourceShape } from './sourceShape';

/** Within 0.01 mm for an opening of 10 m. */
const UNIT_STEP = 1e-6;

/**
 * Returns the silhouette of an opening element in a straight wall, within `wallOutline`. Undefined
 * unless it is one ring with a slanted edge, as that of a round, arched or gable window is.
 */
export function measureSlantedRing(
  opening: SourceShape,
  { centreLine }: MeasuredWall,
  wallOutline: Bounds2,
): Ring | undefined {
  if (centreLine.bulge || !hasSlopedFace(opening)) {
    return undefined;
  }
  const faceRegions = opening.solids.flatMap(({ faces, vertices }) => {
    const points = convertToWallPoints(centreLine, vertices).map(({ x, z }) => ({ x, y: z }));
    return faces.map(({ loops }) => {
      const [outerRing, ...holes] = loops.map(loop => loop.map(index => points[index]));
      return createRegion(outerRing, holes);
    });
  });
  const rings = intersectRegions(mergeRegions(faceRegions), [
    [getBoundsCorners(wallOutline)],
  ]).flat();
  return rings.length === 1 && hasSlantedEdge(rings[0]) && !isNotch(rings[0], wallOutline)
    ? rings[0]
    : undefined;
}

/** A void that reaches the top or an end is part of the wall's profile. */
function isNotch(ring: Ring, { minX, maxX, maxY }: Bounds2): boolean {
  return ring.some(({ x, y }) => Math.min(x - minX, maxX - x, maxY - y) < SHAPE_TOLERANCE_MM);
}

function hasSlantedEdge(ring: Ring): boolean {
  return ring.some((start, index) => {
    const end = ring[(index + 1) % ring.length];
    return Math.min(Math.abs(end.x - start.x), Math.abs(end.y - start.y)) > SHAPE_TOLERANCE_MM;
  });
}

/** Scales the bounds of `ring` to the unit square. */
export function convertToUnitShape(ring: Ring): Point2[] {
  const { minX, minY, maxX, maxY } = calculateBounds2(ring);
  return ring.map(({ x, y }) => ({
    x: roundToStep((x - minX) / (maxX - minX), UNIT_STEP),
    y: roundToStep((y - minY) / (maxY - minY), UNIT_STEP),
  }));
}

/** Returns `wall` without the sloped faces in `outlines`, which belong to openings, not to its top or base. */
export function omitSlopesWithin(wall: MeasuredWall, outlines: readonly Bounds2[]): MeasuredWall {
  const boundsList = outlines.map(outline => expandBounds2(outline, SHAPE_TOLERANCE_MM));
  const solids = wall.shape.solids.map(solid => {
    const points = convertToWallPoints(wall.centreLine, solid.vertices);
    const isWithin = (loop: readonly number[], bounds: Bounds2): boolean =>
      loop.every(index => isPointInBounds2({ x: points[index].x, y: points[index].z }, bounds));
    const faces = solid.faces.filter(
      face =>
        !isSlopedFace(face, solid.vertices) ||
        !boundsList.some(bounds => isWithin(face.loops[0], bounds)),
    );
    return { ...solid, faces };
  });
  return { ...wall, shape: { ...wall.shape, solids } };
}
