import { createElementGeometry } from '#features/elements/domain';
import type { ElementSolid, GraphicOverride } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { isRemoval, type Appearance } from '#features/views/domain';
import { groupBy } from '#shared/domain/collections';
import { add3, getLength3, scale3, subtract3, type Point3 } from '#shared/domain/geometry';
import { SeamTable } from './SeamTable';

const DASH_LENGTH_MM = 120;
/** An edge that is longer than about 100 m gets longer dashes. */
const MAXIMUM_GAP_COUNT = 400;

/** Returns the end points, in pairs, of the edges of an element. Demolished parts are dashed. */
export function listStyledEdgePoints(
  { override, alteredSolids }: Appearance,
  id: Id,
  seams: SeamTable,
): Point3[] {
  if (!alteredSolids) {
    return overrideEdges(listEdgePoints(seams, id), override);
  }
  const groups: ElementSolid[][] = Array.from(
    groupBy(alteredSolids, part => part.override).values(),
  );
  return groups.flatMap(parts => overrideEdges(listUnitedEdgePoints(id, parts), parts[0].override));
}

function listEdgePoints(seams: SeamTable, id: Id): Point3[] {
  // `concat` is several times faster than `flat` on Hermes.
  return ([] as Point3[]).concat(...seams.listDrawnPoints(id));
}

/** Compares `parts` only with each other. */
function listUnitedEdgePoints(id: Id, parts: readonly ElementSolid[]): Point3[] {
  const seams = new SeamTable();
  seams.replaceElement(id, { groupKey: '', geometry: createElementGeometry(parts) });
  return listEdgePoints(seams, id);
}

function overrideEdges(points: Point3[], override: GraphicOverride | undefined): Point3[] {
  return isRemoval(override)
    ? points.flatMap((point, index) => (index % 2 === 0 ? dashEdge(point, points[index + 1]) : []))
    : points;
}

/** An odd number of steps starts and ends the edge with a dash. */
function dashEdge(start: Point3, end: Point3): Point3[] {
  const vector = subtract3(end, start);
  const gapCount = Math.round(getLength3(vector) / (2 * DASH_LENGTH_MM));
  const stepCount = 2 * Math.min(gapCount, MAXIMUM_GAP_COUNT) + 1;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    add3(start, scale3(vector, index / stepCount)),
  );
}
