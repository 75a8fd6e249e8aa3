import {
  calculateBulge,
  findArc,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  getDistance2,
  interpolate2,
  POINT_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { DIMENSION_OFFSET } from '../overlay/dimensions';
import { createToolError } from '../toolErrors';
import { LINE_SHAPE } from './lineShape';
import type { Shape, ShapeValue } from './Shape';

/** A clockwise quarter circle. */
const DEFAULT_BULGE = -Math.tan(Math.PI / 8);

/** Its points are the start, the end and a point on the arc. */
export const ARC_SHAPE: Shape = {
  promptKeys: ['tools:prompts.startPoint', 'tools:prompts.endPoint', 'tools:prompts.arcPoint'],
  isChained: true,
  getSnapOptions: ([start, end]) => ({ anchor: end ? interpolate2(start, end, 0.5) : start }),
  getDefaultPoint: ([start, end], direction) =>
    end
      ? getCurveMidpoint({ start, end, bulge: DEFAULT_BULGE })
      : LINE_SHAPE.getDefaultPoint([start], direction),
  createCurves: points => [createArcCurve(points)],
  listValues: (points, mmPerPoint) =>
    points.length < 3
      ? LINE_SHAPE.listValues(points, mmPerPoint)
      : listArcValues(createArcCurve(points), mmPerPoint),
};

function createArcCurve([start, end, through]: readonly Point2[]): Curve {
  return { start, end, bulge: (through && calculateBulge(start, through, end)) || undefined };
}

function getArcPoints(curve: Curve): Point2[] {
  return [curve.start, curve.end, getCurveMidpoint(curve)];
}

function listArcValues(curve: Curve, mmPerPoint: number): ShapeValue[] {
  const outwardOffset = -Math.sign(curve.bulge ?? DEFAULT_BULGE) * DIMENSION_OFFSET * mmPerPoint;
  const [chord] = LINE_SHAPE.listValues([curve.start, curve.end], mmPerPoint);
  return [
    {
      key: 'radius',
      kind: 'length',
      labelKey: 'tools:values.radius',
      value: findArc(curve)?.radius ?? 0,
      position: getCurvePoint(curve, getCurveLength(curve) / 4, outwardOffset),
      applyValue: radius => getArcPoints(setRadius(curve, radius)),
    },
    {
      ...chord,
      applyValue: length => getArcPoints({ ...curve, end: chord.applyValue(length)[1] }),
    },
  ];
}

/** Keeps the arc's ends and whether it exceeds a semicircle. A negative `radius` flips its side. */
function setRadius({ start, end, bulge = DEFAULT_BULGE }: Curve, radius: number): Curve {
  const minimumRadius = getDistance2(start, end) / 2;
  if (Math.abs(radius) < minimumRadius - POINT_TOLERANCE_MM) {
    throw createToolError(
      'radiusTooSmall',
      `radius must be at least ${minimumRadius}, received ${radius}`,
      {
        minimum: { lengthMm: minimumRadius },
      },
    );
  }
  const minorBulge = Math.tan(Math.asin(Math.min(1, minimumRadius / Math.abs(radius))) / 2);
  const isMajorArc = Math.abs(bulge) * minimumRadius > minimumRadius + POINT_TOLERANCE_MM;
  return {
    start,
    end,
    bulge: Math.sign(bulge * radius) * (isMajorArc ? 1 / minorBulge : minorBulge),
  };
}
