import { createPolygon, type Colour, type PathPrimitive } from '#shared/domain/display-list';
import { runInBatches, type Job } from '#shared/domain/job';
import { groupBy } from '#shared/domain/collections';
import { drawByLayer } from '../layers';
import type { ViewFace } from '../projection/ViewFace';
import type { ViewSetup } from '../ViewSetup';
import { traceOutline } from '../visibility/traceOutline';
import type { VisibleFace } from '../visibility/VisibleFace';
import { getCutColour, getFacetBaseColour, getShadedColour } from './faceColours';

export function drawCutFills(cuts: readonly VisibleFace[], setup: ViewSetup): Job<PathPrimitive[]> {
  return drawByLayer(cuts, setup.getLayer, faces =>
    drawFills(faces, face => getCutColour(face, setup)),
  );
}

export function* drawShadedFills(
  surfaces: readonly VisibleFace[],
  setup: ViewSetup,
): Job<PathPrimitive[]> {
  // Without a fill beneath them, the paper would show between the antialiased facets of a curve.
  const facets = surfaces.filter(({ face }) => face.source?.isCurved);
  const baseFills = yield* drawFills(facets, face => getFacetBaseColour(face, setup));
  return baseFills.concat(yield* drawFills(surfaces, face => getShadedColour(face, setup)));
}

/** Adjacent faces of one colour become one polygon. */
function* drawFills(
  visibleFaces: readonly VisibleFace[],
  getColour: (face: ViewFace) => Colour,
): Job<PathPrimitive[]> {
  const colours = new Map<VisibleFace | undefined, Colour>();
  yield* runInBatches(visibleFaces, visibleFace =>
    colours.set(visibleFace, getColour(visibleFace.face)),
  );

  const paths: PathPrimitive[] = [];
  for (const [colour = 'paper', members] of groupBy(visibleFaces, member => colours.get(member))) {
    paths.push(createPolygon(traceOutline(members), { fill: { colour } }));
    yield;
  }
  return paths;
}
