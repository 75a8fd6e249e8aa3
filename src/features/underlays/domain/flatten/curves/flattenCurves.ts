import {
  convertToWorldPoint,
  cross3,
  getDistance2,
  scale3,
  transformPoint,
} from '#shared/domain/geometry';
import type { Point2, Point3 } from '#shared/domain/geometry';
import { createPathFigure, type Figure } from '../Figure';
import type { ArcShape, EllipseShape, SolidShape } from '../SourceShape';
import {
  composeTransforms,
  createPlacement,
  getObjectFrame,
  projectObjectPlane,
  projectTransform,
  UNIT_SCALE,
  type Transform3,
} from '../transforms';
import { createUnitArc, projectVertices } from './arcs';

export function projectPoints(transform: Transform3, points: readonly Point3[]): Point2[] {
  return points.map(point => {
    const { x, y } = convertToWorldPoint(transform, point);
    return { x, y };
  });
}

export function removeRepeatedPoints(points: readonly Point2[]): Point2[] {
  return points.filter(
    (point, index) => index === 0 || getDistance2(point, points[index - 1]) !== 0,
  );
}

export function flattenArc(arc: ArcShape, transform: Transform3): Figure {
  const placement = createPlacement(arc.centre, 0, scale3(UNIT_SCALE, Math.abs(arc.radius)));
  const circle = composeTransforms(transform, getObjectFrame(arc.normal), placement);
  const vertices = createUnitArc(arc.startAngle, arc.endAngle);
  return createPathFigure(projectVertices(projectTransform(circle), vertices));
}

export function flattenEllipse(ellipse: EllipseShape, transform: Transform3): Figure {
  const { centre, majorAxis, axisRatio, startParameter, endParameter } = ellipse;
  const { zAxis } = getObjectFrame(ellipse.normal);
  const yAxis = scale3(cross3(zAxis, majorAxis), axisRatio);
  const circle = composeTransforms(transform, { origin: centre, xAxis: majorAxis, yAxis, zAxis });
  const vertices = createUnitArc(startParameter, endParameter);
  return createPathFigure(projectVertices(projectTransform(circle), vertices));
}

export function flattenSolid({ corners, normal }: SolidShape, transform: Transform3): Figure {
  const plane = projectObjectPlane(transform, normal, corners[0].z);
  return {
    kind: 'fill',
    rings: [[0, 1, 3, 2].map(index => transformPoint(plane, corners[index]))],
  };
}
