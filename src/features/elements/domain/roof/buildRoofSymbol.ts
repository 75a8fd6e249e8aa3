import type { Roof } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import { createPolygon, createPolyline, createPolylines } from '#shared/domain/display-list';
import { DASH_PATTERNS, TEXT_SIZES, type Primitive } from '#shared/domain/display-list';
import {
  addScaled2,
  calculateBounds2,
  clipRegionsToPositiveZ,
  createHorizontalPlane,
  getCurvePoint,
  getLength2,
  getLoopCurves,
  getPlaneZ,
  getSegmentDistance,
  getCurveMidpoint,
  isPointInRegion,
  PARALLEL_TOLERANCE,
  scale2,
  subtractPlanes,
  getLeftNormal,
  getVectorAngle,
} from '#shared/domain/geometry';
import type { Point2, Region } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';
import { getRoofFaces } from './getRoofFaces';
import { cutRoofFaces, listRoofOpenings } from './hosting/roofOpenings';
import {
  createSharedEdgeFinder,
  FACE_TOLERANCE_MM,
  getPlaneSlope,
  type RoofFace,
} from './RoofFace';

/** In paper mm. A face with less than `minimumClearance` around its best position has no arrow. */
const ARROW = { length: 12, headLength: 2, headHalfWidth: 0.6, textGap: 1, minimumClearance: 3.5 };

/** Positions within the bounds of a face at which its arrow is tried, the central ones first. */
const SAMPLE_RATIOS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];

/** Dashes the edges that are above the cut. A roof that is seen from above gets slope arrows. */
export function buildRoofSymbol(roof: Roof, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  if (view.kind !== 'plan') {
    return [];
  }
  const faces = getRoofFaces(roof, model);
  const isBelowCut = faces.every(({ region, plane }) =>
    region[0].every(point => getPlaneZ(plane, point) < cutElevation),
  );
  if (isBelowCut) {
    return cutRoofFaces(faces, listRoofOpenings(model, roof.id))
      .filter(face => getLength2(face.plane.gradient) > 0 && !face.isCurved)
      .flatMap(face => drawSlopeArrow(face, context));
  }
  const stroke = createSymbolStroke(view, 'fine', DASH_PATTERNS.dashed);
  const edges = listOverheadEdges(faces, cutElevation);
  return edges.length > 0 ? [createPolylines(edges, stroke)] : [];
}

function listOverheadEdges(faces: readonly RoofFace[], cutElevation: number): Point2[][] {
  const findSharedEdges = createSharedEdgeFinder(faces);
  return faces.flatMap(({ region, plane }) => {
    const clearance = subtractPlanes(plane, createHorizontalPlane(cutElevation));
    return clipRegionsToPositiveZ([region], clearance)
      .flat()
      .flatMap(getLoopCurves)
      .filter(edge => getPlaneZ(clearance, getCurveMidpoint(edge)) > FACE_TOLERANCE_MM)
      .filter(edge => findSharedEdges(edge).length === 0)
      .map(({ start, end }) => [start, end]);
  });
}

/** The arrow points down the slope. */
function drawSlopeArrow(
  { region, plane }: RoofFace,
  { view, text }: PlanSymbolContext,
): Primitive[] {
  const { scale } = view;
  const { point, clearance } = findClearPoint(region, ARROW.length * scale);
  if (clearance < ARROW.minimumClearance * scale) {
    return [];
  }
  const length = Math.min(ARROW.length * scale, 2 * (clearance - ARROW.textGap * scale));
  const downhill = scale2(plane.gradient, -1 / getLength2(plane.gradient));
  const shaft = {
    start: addScaled2(point, downhill, -length / 2),
    end: addScaled2(point, downhill, length / 2),
  };
  const barbs = [1, -1].map(sideSign =>
    getCurvePoint(shaft, length - ARROW.headLength * scale, sideSign * ARROW.headHalfWidth * scale),
  );
  const isReadable = Math.abs(downhill.x) < PARALLEL_TOLERANCE ? downhill.y > 0 : downhill.x > 0;
  const textDirection = scale2(downhill, isReadable ? 1 : -1);
  return [
    createPolyline([shaft.start, shaft.end], createSymbolStroke(view, 'visible')),
    createPolygon([[shaft.end, ...barbs]], { fill: { colour: 'ink' } }),
    ...layOutText({
      text: text.formatAngle(getPlaneSlope(plane)),
      position: addScaled2(point, getLeftNormal(textDirection), ARROW.textGap * scale),
      size: TEXT_SIZES.normal,
      scale,
      alignment: 'centre',
      rotation: getVectorAngle(textDirection),
    }),
  ];
}

/** Returns the first sample that is `sufficientClearance` from all edges, or else the farthest. */
function findClearPoint(
  region: Region,
  sufficientClearance: number,
): { point: Point2; clearance: number } {
  const { minX, minY, maxX, maxY } = calculateBounds2(region[0]);
  const edges = region.flatMap(getLoopCurves);
  const samples = SAMPLE_RATIOS.flatMap(xRatio =>
    SAMPLE_RATIOS.map(yRatio => {
      const point = { x: minX + xRatio * (maxX - minX), y: minY + yRatio * (maxY - minY) };
      const distances = edges.map(({ start, end }) => getSegmentDistance(point, start, end));
      const clearance = Math.round(Math.min(sufficientClearance, ...distances));
      return { point, clearance: isPointInRegion(point, region) ? clearance : 0 };
    }),
  );
  return getMaximumBy(samples, sample => sample.clearance);
}
