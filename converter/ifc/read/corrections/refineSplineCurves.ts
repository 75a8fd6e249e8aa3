import { Handle, IFC4, IFCBSPLINECURVEWITHKNOTS } from 'web-ifc';
import { sumBy } from '#shared/domain/collections';
import {
  convertToRadians,
  cross3,
  dot3,
  getLength3,
  scale3,
  subtract3,
} from '#shared/domain/geometry';
import type { StepEntity, StepFile } from '../StepFile';
import { createPoint } from './vectorEntities';

/** As for circles. */
const ANGLE_PER_POINT = convertToRadians(15);

interface Spline {
  readonly degree: number;
  /** With each knot repeated by its multiplicity. */
  readonly knots: readonly number[];
  /** Homogeneous: the weight, and then the coordinates multiplied by it. */
  readonly points: readonly (readonly number[])[];
}

/**
 * web-ifc samples a B-spline about once for each control point, so an oval edge becomes a heptagon.
 * This gives the curves in its copy more control points, without changing their shapes.
 */
export function refineSplineCurves(file: StepFile): void {
  for (const curve of file.listEntities(IFCBSPLINECURVEWITHKNOTS)) {
    let spline = readSpline(curve);
    const pointCount = isCurved(spline) ? getTurningAngle(spline) / ANGLE_PER_POINT : 0;
    if (spline.points.length < pointCount) {
      while (spline.points.length < pointCount) {
        spline = splitLongestSpan(spline);
      }
      writeSpline(curve, spline);
    }
  }
}

function readSpline(curve: StepEntity): Spline {
  const multiplicities = curve.listNumbers('KnotMultiplicities');
  const weights = curve.listNumbers('WeightsData');
  const points = curve
    .listEntities('ControlPointsList')
    .map((point, index) =>
      [1, ...point.listNumbers('Coordinates')].map(value => value * (weights[index] ?? 1)),
    );
  const knots = curve
    .listNumbers('Knots')
    .flatMap((knot, index) =>
      Array.from({ length: Math.min(multiplicities[index], points.length) }, () => knot),
    );
  return { degree: curve.findNumber('Degree') ?? 0, knots, points };
}

/** False for a polyline and for a malformed spline. */
function isCurved({ degree, knots, points }: Spline): boolean {
  return (
    degree > 1 &&
    points.length > degree &&
    knots.length === points.length + degree + 1 &&
    knots[degree] < knots[points.length]
  );
}

/** Of the control polygon, which turns at least as much as the curve. */
function getTurningAngle({ points }: Spline): number {
  const vertices = points.map(([weight, x, y, z = 0]) => scale3({ x, y, z }, 1 / weight));
  const edges = vertices.slice(1).map((vertex, index) => subtract3(vertex, vertices[index]));
  const corners = edges.slice(1).map((edge, index) => [edges[index], edge]);
  return sumBy(corners, ([a, b]) => Math.atan2(getLength3(cross3(a, b)), dot3(a, b)));
}

/** Boehm's algorithm, for a knot in the middle of the span. */
function splitLongestSpan({ degree, knots, points }: Spline): Spline {
  const lengths = knots
    .slice(degree, points.length)
    .map((knot, index) => knots[degree + index + 1] - knot);
  const spanIndex = degree + lengths.indexOf(Math.max(...lengths));
  const newKnot = (knots[spanIndex] + knots[spanIndex + 1]) / 2;
  const firstIndex = spanIndex - degree + 1;
  const newPoints = points.slice(firstIndex, spanIndex + 1).map((point, offset) => {
    const index = firstIndex + offset;
    const ratio = (newKnot - knots[index]) / (knots[index + degree] - knots[index]);
    return point.map((value, axis) => ratio * value + (1 - ratio) * points[index - 1][axis]);
  });
  return {
    degree,
    knots: [...knots.slice(0, spanIndex + 1), newKnot, ...knots.slice(spanIndex + 1)],
    points: [...points.slice(0, firstIndex), ...newPoints, ...points.slice(spanIndex)],
  };
}

function writeSpline({ file, id }: StepEntity, { knots, points }: Spline): void {
  const line = file.api.GetLine(file.modelId, id);
  const distinctKnots = Array.from(new Set(knots));
  line.Knots = distinctKnots.map(knot => new IFC4.IfcParameterValue(knot));
  line.KnotMultiplicities = distinctKnots.map(
    knot => new IFC4.IfcInteger(knots.filter(other => other === knot).length),
  );
  line.ControlPointsList = points.map(([weight, ...values]) => {
    const point = createPoint(values.map(value => value / weight));
    file.writeLine(point);
    return new Handle(point.expressID);
  });
  line.WeightsData &&= points.map(([weight]) => new IFC4.IfcReal(weight));
  file.writeLine(line);
}
