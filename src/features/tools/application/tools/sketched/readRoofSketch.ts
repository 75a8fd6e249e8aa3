import { getFormSlopes, getOrientedEdges, listEaveOverhangs } from '#features/elements/domain';
import type { FootprintRoof } from '#features/model/domain';
import { getCurveMidpoint, getLoopCurves, type Curve } from '#shared/domain/geometry';
import { connectCurves, findClosestEdge, type SketchEdge, type SketchEdges } from '../../../domain';

export interface RoofSketchEdge {
  readonly edge: SketchEdge;
  /** `edge`, directed so that the roof is on its left. */
  readonly curve: Curve;
  readonly slope: number | null;
  readonly overhang: number;
}

interface RoofSketch {
  readonly roof: FootprintRoof;
  /** Empty, like the roof's boundary, until the sketch is closed. */
  readonly roofEdges: readonly RoofSketchEdge[];
}

/** Returns `template` with the sketched boundary. Its defaults complete the values of the edges. */
export function readRoofSketch(edges: SketchEdges, template: FootprintRoof): RoofSketch {
  const getEdge = (curve: Curve): SketchEdge =>
    findClosestEdge(edges, getCurveMidpoint(curve), Infinity) ?? curve;
  const boundary = connectCurves(edges).loops;
  const formSlopes = getFormSlopes({ ...template, boundary });
  const loops = boundary.map(loop => getLoopCurves(loop).map(getEdge));
  const roof = {
    ...template,
    boundary,
    slopes: loops.map((loop, loopIndex) =>
      loop.map(({ slope }, index) => (slope === undefined ? formSlopes[loopIndex][index] : slope)),
    ),
    overhangs: loops.map(loop => loop.map(edge => edge.overhang ?? template.overhang)),
  };
  const roofEdges = getOrientedEdges(roof)
    .flat()
    .map(({ slope, overhang, ...curve }) => ({ edge: getEdge(curve), curve, slope, overhang }));
  // With level eaves, the first shortened overhang would lift the other faces and move the ridge.
  const isFirstTrim = listEaveOverhangs(template).length < 2 && listEaveOverhangs(roof).length > 1;
  return { roof: isFirstTrim ? { ...roof, shouldTrimEaves: true } : roof, roofEdges };
}
