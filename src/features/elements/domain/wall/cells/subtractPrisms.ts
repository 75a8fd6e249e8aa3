import {
  createRegion,
  dot2,
  getLength2,
  PARALLEL_TOLERANCE,
  POINT_TOLERANCE_MM,
  removeCollinearPoints,
  roundToStep,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2, Ring, Solid } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { buildCellSolids } from './buildCellSolids';
import type { CurvedEdgeTest } from './buildComponentFaces';
import { createCell, subtractCell, type Cell } from './cell';
import { createHalfPlane, getSignedDistance } from './halfPlane';

/** A thinner remainder may come from the rounded coordinates of two faces that should coincide. */
const MINIMUM_THICKNESS_MM = 0.25;

/**
 * Returns the connected parts that remain of `solid`. Undefined unless all the solids are vertical
 * prisms with a convex base, and no remainder is thinner than `MINIMUM_THICKNESS_MM`.
 */
export function subtractPrisms(solid: Solid, voids: readonly Solid[]): Solid[] | undefined {
  const solids = [solid, ...voids];
  const cells = solids.map(findCell);
  if (!cells.every(cell => cell !== undefined)) {
    return undefined;
  }
  const remainder = cells.slice(1).reduce<readonly Cell[]>(subtractCell, [cells[0]]);
  return remainder.some(isTooThin)
    ? undefined
    : buildCellSolids(remainder, createCurvedEdgeTest(solids));
}

function findCell({ vertices, faces, bounds }: Solid): Cell | undefined {
  const ends = faces.filter(({ normal }) => Math.abs(normal.z) > PARALLEL_TOLERANCE);
  const isPrism =
    ends.length === 2 &&
    ends.every(
      ({ normal, loops }) => getLength2(normal) < PARALLEL_TOLERANCE && loops.length === 1,
    );
  if (!isPrism) {
    return undefined;
  }
  const [outline] = createRegion(
    ends[0].loops[0].map(index => ({ x: vertices[index].x, y: vertices[index].y })),
  );
  const ring = removeCollinearPoints(outline, POINT_TOLERANCE_MM);
  const [minZ, maxZ] = [bounds.minZ, bounds.maxZ].map(z => roundToStep(z, POINT_TOLERANCE_MM));
  return ring.length >= 3 && isConvex(ring) ? createCell(ring, [{ minZ, maxZ }]) : undefined;
}

function isConvex(ring: Ring): boolean {
  return ring.every((point, index) => {
    const edge = createHalfPlane(point, ring[(index + 1) % ring.length]);
    return getSignedDistance(edge, ring[(index + 2) % ring.length]) > 0;
  });
}

function isTooThin({ ring, spans }: Cell): boolean {
  return (
    isSliver(ring, MINIMUM_THICKNESS_MM) ||
    spans.some(({ minZ, maxZ }) => maxZ - minZ < MINIMUM_THICKNESS_MM)
  );
}

function createCurvedEdgeTest(solids: readonly Solid[]): CurvedEdgeTest {
  const planes = solids.flatMap(({ vertices, faces }) =>
    faces
      .filter(face => face.isCurved)
      .map(({ normal, loops }) => ({ normal, origin: vertices[loops[0][0]] })),
  );
  return (start, end) =>
    planes.some(({ normal, origin }) => {
      const isInPlane = (point: Point2): boolean =>
        Math.abs(dot2(normal, subtract2(point, origin))) <= POINT_TOLERANCE_MM;
      return isInPlane(start) && isInPlane(end);
    });
}
