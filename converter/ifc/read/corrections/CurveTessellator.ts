import { IFC4 } from 'web-ifc';
import {
  add3,
  clamp,
  convertToLocalPoint,
  convertToWorldPoint,
  createUnitVector,
  cross3,
  FULL_TURN,
  getLength3,
  normalize3,
  normalizeAngle,
  PARALLEL_TOLERANCE,
  POINT_TOLERANCE_MM,
  scale2,
  scale3,
  subtract3,
  tessellateCurve,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Point3 } from '#shared/domain/geometry';
import { FileUnits } from '../FileUnits';
import type { StepEntity, StepFile } from '../StepFile';
import { listIndexedSegments } from './listIndexedSegments';
import { tessellateArc3 } from './tessellateArc3';
import { createPoint, findDirection } from './vectorEntities';

const TRIM_NAMES = ['Trim1', 'Trim2'];

/** Converts between the bounded curves of a file and lists of points in mm. */
export class CurveTessellator {
  readonly units: FileUnits;

  constructor(file: StepFile) {
    this.units = new FileUnits(file);
  }

  /** Empty if `curve` is or contains an unsupported class, such as a B-spline. */
  listPoints(curve: StepEntity | undefined): Point3[] {
    return (curve ? this.tessellate(curve) : []).filter(
      (point, index, points) =>
        index === 0 || getLength3(subtract3(point, points[index - 1])) > POINT_TOLERANCE_MM,
    );
  }

  /** Undefined for fewer than two `points`. */
  createPolyline(points: readonly Point3[]): IFC4.IfcPolyline | undefined {
    const vertices = points
      .map(point => scale3(point, 1 / this.units.lengthFactor))
      .map(({ x, y, z }) => createPoint([x, y, z]));
    return vertices.length > 1 ? new IFC4.IfcPolyline(vertices) : undefined;
  }

  private tessellate(curve: StepEntity): Point3[] {
    switch (curve.getClassName()) {
      case 'IfcPolyline':
        return curve.listEntities('Points').map(point => this.readPoint(point));
      case 'IfcIndexedPolyCurve':
        return listIndexedSegments(curve, this.units.lengthFactor).flatMap(segment =>
          segment.isArc ? tessellateArc3(segment.points) : segment.points,
        );
      case 'IfcCompositeCurve':
        return this.tessellateComposite(curve);
      case 'IfcTrimmedCurve':
        return this.tessellateTrimmed(curve);
      default:
        return [];
    }
  }

  private tessellateComposite(curve: StepEntity): Point3[] {
    const segments = curve.listEntities('Segments').map(segment => {
      const points = this.listPoints(segment.findEntity('ParentCurve'));
      return segment.listValues('SameSense')[0] === false ? points.reverse() : points;
    });
    return segments.every(points => points.length > 0) ? segments.flat() : [];
  }

  private tessellateTrimmed(curve: StepEntity): Point3[] {
    const basis = curve.findEntity('BasisCurve');
    switch (basis?.getClassName()) {
      case 'IfcLine':
        return this.trimLine(curve, basis);
      case 'IfcPolyline':
        return this.trimPolyline(curve, basis);
      case 'IfcCircle':
      case 'IfcEllipse':
        return this.trimConic(curve, basis);
      default:
        return [];
    }
  }

  private trimLine(curve: StepEntity, line: StepEntity): Point3[] {
    const origin = this.readPoint(line.findEntity('Pnt'));
    const vector = line.findEntity('Dir');
    const direction = findDirection(vector, 'Orientation') ?? WORLD_FRAME.xAxis;
    const magnitude = (vector?.findNumber('Magnitude') ?? 1) * this.units.lengthFactor;
    return TRIM_NAMES.map(name => {
      const point = curve.findEntity(name);
      const distance = magnitude * (curve.findNumber(name) ?? 0);
      return point ? this.readPoint(point) : add3(origin, scale3(direction, distance));
    });
  }

  /** The parameter of each vertex is its index. Empty if a trim has no parameter. */
  private trimPolyline(curve: StepEntity, polyline: StepEntity): Point3[] {
    const vertices = this.tessellate(polyline);
    const trims = TRIM_NAMES.flatMap(name => curve.listNumbers(name));
    if (trims.length !== 2 || vertices.length < 2) {
      return [];
    }
    const [from, to] = [Math.min(...trims), Math.max(...trims)];
    const getPoint = (parameter: number): Point3 => {
      const index = clamp(Math.floor(parameter), 0, vertices.length - 2);
      const edge = subtract3(vertices[index + 1], vertices[index]);
      return add3(vertices[index], scale3(edge, parameter - index));
    };
    const innerVertices = vertices.filter((_vertex, index) => from < index && index < to);
    const points = [getPoint(from), ...innerVertices, getPoint(to)];
    return trims[0] > trims[1] ? points.reverse() : points;
  }

  private trimConic(curve: StepEntity, conic: StepEntity): Point3[] {
    const frame = this.readFrame(conic.findEntity('Position'));
    const [radiusX, radiusY] = ['SemiAxis1', 'SemiAxis2'].map(
      name => (conic.findNumber(name) ?? conic.findNumber('Radius') ?? 0) * this.units.lengthFactor,
    );
    const [startAngle, endAngle] = TRIM_NAMES.map(name => {
      const point = curve.findEntity(name);
      if (!point) {
        return this.units.convertValue(curve.findNumber(name) ?? 0, 'PLANEANGLE');
      }
      const { x, y } = convertToLocalPoint(frame, this.readPoint(point));
      return Math.atan2(y / radiusY, x / radiusX);
    });
    const sign = curve.listValues('SenseAgreement')[0] === false ? -1 : 1;
    const turn = normalizeAngle(sign * (endAngle - startAngle));
    const sweepAngle = sign * (turn < PARALLEL_TOLERANCE ? FULL_TURN : turn);

    // In two halves, because a bulge cannot describe a full turn.
    const [start, middle, end] = [0, 0.5, 1].map(ratio =>
      scale2(createUnitVector(startAngle + ratio * sweepAngle), radiusX),
    );
    const bulge = Math.tan(sweepAngle / 8);
    return [
      ...tessellateCurve({ start, end: middle, bulge }),
      ...tessellateCurve({ start: middle, end, bulge }),
    ].map(({ x, y }) => convertToWorldPoint(frame, { x, y: (y * radiusY) / radiusX, z: 0 }));
  }

  private readFrame(position: StepEntity | undefined): Frame3 {
    const zAxis = findDirection(position, 'Axis') ?? WORLD_FRAME.zAxis;
    const reference = findDirection(position, 'RefDirection') ?? WORLD_FRAME.xAxis;
    const yAxis = normalize3(cross3(zAxis, reference));
    const origin = this.readPoint(position?.findEntity('Location'));
    return { origin, xAxis: cross3(yAxis, zAxis), yAxis, zAxis };
  }

  private readPoint(point: StepEntity | undefined): Point3 {
    const [x = 0, y = 0, z = 0] = point?.listNumbers('Coordinates') ?? [];
    return scale3({ x, y, z }, this.units.lengthFactor);
  }
}
