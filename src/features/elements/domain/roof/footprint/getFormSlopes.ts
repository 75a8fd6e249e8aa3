import type { FootprintRoof } from '#features/model/domain';
import { cross2, getCurveLength, getCurveTangent, getLoopCurves } from '#shared/domain/geometry';
import type { Curve } from '#shared/domain/geometry';
import { getInteriorSign } from './footprintEdges';

/** The sine of 60°. A gable ends a wing, so the outline turns sharply at both of its ends. */
const MINIMUM_CORNER_SINE = 0.86;

/** Returns the slope of each edge of the boundary for a standard form. */
export function getFormSlopes({
  boundary,
  form,
  slope,
}: Pick<FootprintRoof, 'boundary' | 'form' | 'slope'>): FootprintRoof['slopes'] {
  const loops = boundary.map(getLoopCurves);
  const [longestEdge] = sortByLength(loops.flat(), -1);
  return loops.map((edges, loopIndex) => {
    const gables = {
      hip: [] as Curve[],
      gable: findWingEnds(edges, getInteriorSign(boundary, loopIndex)),
      shed: edges.filter(edge => edge !== longestEdge),
      flat: edges,
    }[form];
    return edges.map(edge => (gables.includes(edge) ? null : slope));
  });
}

/** Edges of the same length in whole mm keep their order. */
function sortByLength(edges: readonly Curve[], orderSign: 1 | -1): Curve[] {
  return edges
    .map((edge, index) => ({ edge, index, length: Math.round(getCurveLength(edge)) }))
    .sort((a, b) => orderSign * (a.length - b.length) || a.index - b.index)
    .map(({ edge }) => edge);
}

/** Returns the shortest edges between two convex corners, of which no two are adjacent. */
function findWingEnds(edges: readonly Curve[], interiorSign: number): Curve[] {
  const isCorner = (a: Curve, b: Curve): boolean =>
    interiorSign * cross2(getCurveTangent(a, getCurveLength(a)), getCurveTangent(b, 0)) >
    MINIMUM_CORNER_SINE;
  const wingEnds: Curve[] = [];
  for (const edge of sortByLength(edges, 1)) {
    const index = edges.indexOf(edge);
    const previous = edges[(index + edges.length - 1) % edges.length];
    const next = edges[(index + 1) % edges.length];
    const hasGableNeighbour = wingEnds.includes(previous) || wingEnds.includes(next);
    if (isCorner(previous, edge) && isCorner(edge, next) && !hasGableNeighbour) {
      wingEnds.push(edge);
    }
  }
  return wingEnds;
}
