import { createPolygon, type Colour, type PathPrimitive } from '#shared/domain/display-list';
import { runInBatches, type Job } from '#shared/domain/job';
import { groupBy } from '#shared/domain/collections';
import { chainSegments } from '../chainSegments';
import type { ViewFace } from '../projection/ViewFace';
import type { VisibleFace } from '../visibility/VisibleFace';

/** Fills `visibleFaces`. Adjacent faces of one colour become one polygon. */
export function* drawFills(
  visibleFaces: readonly VisibleFace[],
  getColour: (face: ViewFace) => Colour,
): Job<PathPrimitive[]> {
  const colours = new Map<VisibleFace | undefined, Colour>();
  yield* runInBatches(visibleFaces, visibleFace =>
    colours.set(visibleFace, getColour(visibleFace.face)),
  );

  const paths: PathPrimitive[] = [];
  for (const [colour = 'paper', members] of groupBy(visibleFaces, member => colours.get(member))) {
    const outline = members.flatMap(({ borders }) =>
      borders.filter(({ neighbour }) => colours.get(neighbour) !== colour),
    );
    paths.push(createPolygon(chainSegments(outline).rings, { fill: { colour } }));
    yield;
  }
  return paths;
}
