import {
  addZ,
  addScaled2,
  calculateBulge,
  convertToRadians,
  convertToWorldPoint,
  createUnitVector,
  FULL_TURN,
  getVectorAngle,
  normalizeAngle,
  scale2,
  subtract2,
} from '#shared/domain/geometry';
import type { Curve, Frame3, Point2 } from '#shared/domain/geometry';
import { listCoordinatePoints } from './corrections/vectorEntities';
import type { StepEntity } from './StepFile';

/** Returns a curve in plan. Undefined unless `entity` is one line segment or one circular arc. */
export function readCurve(
  entity: StepEntity | undefined,
  placement: Frame3,
  unitFactor: number,
): Curve | undefined {
  const points = (entity ? listDefiningPoints(entity) : [])
    .map(point => convertToWorldPoint(placement, addZ(scale2(point, unitFactor), 0)))
    .map(({ x, y }) => ({ x, y }));
  if (points.length === 3) {
    const [start, through, end] = points;
    return { start, end, bulge: calculateBulge(start, through, end) };
  }
  return points.length === 2 ? { start: points[0], end: points[1] } : undefined;
}

/** Returns the ends of a line, or three points of an arc. */
function listDefiningPoints(curve: StepEntity): Point2[] {
  switch (curve.getClassName()) {
    case 'IfcPolyline': {
      const points = curve.listEntities('Points').map(readPoint);
      return points.length === 2 ? points : [];
    }
    case 'IfcIndexedPolyCurve':
      return listCoordinatePoints(curve.findEntity('Points'));
    case 'IfcTrimmedCurve':
      return listTrimmedPoints(curve);
    default:
      return [];
  }
}

export function readPoint(point: StepEntity | undefined): Point2 {
  const [x = 0, y = 0] = point?.listNumbers('Coordinates') ?? [];
  return { x, y };
}

function listTrimmedPoints(curve: StepEntity): Point2[] {
  const trimNames = ['Trim1', 'Trim2'];
  const circle = curve.findEntity('BasisCurve');
  const radius = circle?.findNumber('Radius');
  if (radius === undefined) {
    return trimNames.flatMap(name => curve.listEntities(name)).map(readPoint);
  }
  const position = circle?.findEntity('Position');
  const centre = readPoint(position?.findEntity('Location'));
  const [x = 1, y = 0] = position?.findEntity('RefDirection')?.listNumbers('DirectionRatios') ?? [];
  // Exporters write degrees whatever angle unit they declare.
  const isInDegrees = trimNames.some(name => Math.abs(curve.findNumber(name) ?? 0) > FULL_TURN);
  const [startAngle, endAngle] = trimNames.map(name => {
    const point = curve.findEntity(name);
    const parameter = curve.findNumber(name) ?? 0;
    return point
      ? getVectorAngle(subtract2(readPoint(point), centre))
      : getVectorAngle({ x, y }) + (isInDegrees ? convertToRadians(parameter) : parameter);
  });
  const sign = curve.listValues('SenseAgreement')[0] === false ? -1 : 1;
  const sweepAngle = sign * normalizeAngle(sign * (endAngle - startAngle));
  return [0, 0.5, 1].map(ratio =>
    addScaled2(centre, createUnitVector(startAngle + ratio * sweepAngle), radius),
  );
}
