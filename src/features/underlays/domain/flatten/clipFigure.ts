import {
  calculateBounds2,
  convertCurvesToPath,
  createRegion,
  getCurveLength,
  getCurveMidpoint,
  getLongestSide,
  getLoopCurves,
  getPathCurves,
  hasBoundsOverlap2,
  intersectCurves,
  intersectRegions,
  isPointInRing,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Curve, Ring } from '#shared/domain/geometry';
import { projectVertices } from './curves/arcs';
import type { Figure } from './Figure';
import { calculateFigureBounds } from './output/calculateFigureBounds';

/** The shared geometry has tolerances in mm, so clipping scales the boundary to a building's size. */
const WORKING_SIZE_MM = 100_000;

/** Returns the parts of `figure` inside `boundary`. Text is kept whole if it starts inside. */
export function clipFigure(figure: Figure, boundary: Ring): Figure[] {
  if (figure.kind === 'text') {
    return isPointInRing(figure.line.position, boundary) ? [figure] : [];
  }
  const bounds = calculateBounds2(boundary);
  const scale = WORKING_SIZE_MM / getLongestSide(bounds);
  if (!Number.isFinite(scale) || !hasBoundsOverlap2(calculateFigureBounds(figure), bounds)) {
    return [];
  }
  const { minX, minY } = bounds;
  const toWorking = { a: scale, b: 0, c: 0, d: scale, e: -minX * scale, f: -minY * scale };
  const toDrawing = { a: 1 / scale, b: 0, c: 0, d: 1 / scale, e: minX, f: minY };
  const clipRing = projectVertices(toWorking, boundary);

  if (figure.kind === 'fill') {
    // Under the even-odd rule, each ring can be clipped on its own.
    const rings = figure.rings
      .map(ring => createRegion(projectVertices(toWorking, ring)))
      .flatMap(region => intersectRegions([region], [createRegion(clipRing)]).flat())
      .map(ring => projectVertices(toDrawing, ring));
    return rings.length > 0 ? [{ ...figure, rings }] : [];
  }
  const curves = getPathCurves(projectVertices(toWorking, figure.vertices));
  return clipCurves(curves, clipRing).map(part => ({
    ...figure,
    vertices: projectVertices(toDrawing, convertCurvesToPath(part)),
  }));
}

/** Returns each run of consecutive pieces of `curves` that is inside `ring`. */
function clipCurves(curves: readonly Curve[], ring: Ring): Curve[][] {
  const edges = getLoopCurves(ring);
  const parts: Curve[][] = [[]];
  for (const piece of curves.flatMap(curve => splitCurve(curve, edges))) {
    if (isPointInRing(getCurveMidpoint(piece), ring)) {
      parts[parts.length - 1].push(piece);
    } else {
      parts.push([]);
    }
  }
  return parts.filter(part => part.length > 0);
}

function splitCurve(curve: Curve, edges: readonly Curve[]): Curve[] {
  const length = getCurveLength(curve);
  const crossings = edges
    .flatMap(edge => intersectCurves(curve, edge))
    .map(point => projectOntoCurve(curve, point).distanceAlong)
    .filter(distance => distance > 0 && distance < length)
    .sort((a, b) => a - b);
  if (crossings.length === 0) {
    return [curve];
  }
  return [0, ...crossings].map((start, index) =>
    sliceCurve(curve, start, crossings[index] ?? length),
  );
}
