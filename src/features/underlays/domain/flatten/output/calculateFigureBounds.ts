import {
  addScaled2,
  calculateBounds2,
  createUnitVector,
  findArc,
  getLeftNormal,
  getPathCurves,
  normalizeAngle,
} from '#shared/domain/geometry';
import type { Bounds2, Curve, Point2 } from '#shared/domain/geometry';
import { FONT_METRICS } from '#shared/domain/text';
import type { CadText } from '../../cad';
import type { Figure } from '../Figure';
import { measureRun } from '../text/placeTextRuns';

const AXIS_ANGLES = [0, 0.5 * Math.PI, Math.PI, 1.5 * Math.PI];

export function calculateFigureBounds(figure: Figure): Bounds2 {
  return calculateBounds2(listExtremePoints(figure));
}

/** Returns the points at which `figure` can touch its bounds. */
export function listExtremePoints(figure: Figure): readonly Point2[] {
  switch (figure.kind) {
    case 'path':
      return figure.vertices.some(({ bulge }) => bulge)
        ? [...figure.vertices, ...getPathCurves(figure.vertices).flatMap(listQuadrantPoints)]
        : figure.vertices;
    case 'fill':
      return figure.rings.flat();
    case 'text':
      return listTextCorners(figure.line);
  }
}

function listQuadrantPoints(curve: Curve): Point2[] {
  const arc = findArc(curve);
  if (!arc) {
    return [];
  }
  const { centre, radius, startAngle, sweepAngle } = arc;
  return AXIS_ANGLES.filter(
    angle => normalizeAngle((angle - startAngle) * Math.sign(sweepAngle)) < Math.abs(sweepAngle),
  ).map(angle => addScaled2(centre, createUnitVector(angle), radius));
}

function listTextCorners(line: CadText): Point2[] {
  const direction = createUnitVector(line.rotation);
  return [line.position, addScaled2(line.position, direction, measureRun(line))].flatMap(point =>
    [FONT_METRICS.ascent, -FONT_METRICS.descent].map(height =>
      addScaled2(point, getLeftNormal(direction), height * line.size),
    ),
  );
}
