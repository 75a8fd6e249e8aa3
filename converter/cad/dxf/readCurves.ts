import type { PolylineVertex, SourceShape } from '#features/underlays/domain/flatten';
import { FULL_TURN, normalize3, type Point3 } from '#shared/domain/geometry';
import { convertPolyline, POLYLINE_FLAGS } from '../convertPolyline';
import { CLOSED_MULTILINE_FLAG } from '../sharedShapes';
import type { DxfRecord } from './DxfRecord';
import type { EntityContext } from './EntityContext';

const CLOSED_SPLINE_FLAG = 1;
const VERTEX_FLAGS = { mesh: 64, polyface: 128 };

export function readArc(record: DxfRecord): SourceShape {
  return {
    kind: 'arc',
    normal: record.getNormal(),
    centre: record.getPoint(10),
    radius: record.getNumber(40),
    startAngle: record.getAngle(50),
    endAngle: record.hasGroup(51) ? record.getAngle(51) : FULL_TURN,
  };
}

export function readEllipse(record: DxfRecord): SourceShape {
  return {
    kind: 'ellipse',
    normal: record.getNormal(),
    centre: record.getPoint(10),
    majorAxis: record.getPoint(11),
    axisRatio: record.getNumber(40, 1),
    startParameter: record.getNumber(41),
    endParameter: record.getNumber(42, FULL_TURN),
  };
}

export function readSpline(record: DxfRecord): SourceShape {
  return {
    kind: 'spline',
    degree: record.getNumber(71, 3),
    controlPoints: record.listPoints(10),
    knots: record.listNumbers(40),
    weights: record.listNumbers(41),
    fitPoints: record.listPoints(11),
    startTangent: normalize3(record.getPoint(12)),
    endTangent: normalize3(record.getPoint(13)),
    isClosed: record.hasFlag(70, CLOSED_SPLINE_FLAG),
  };
}

export function readLightweightPolyline(record: DxfRecord): SourceShape {
  const constantWidth = record.getNumber(43);
  return {
    kind: 'polyline',
    normal: record.getNormal(),
    elevation: record.getNumber(38),
    vertices: record.listParts(10).map(part => readVertex(part, constantWidth, constantWidth)),
    isClosed: record.hasFlag(70, POLYLINE_FLAGS.closed),
  };
}

export function readPolyline(record: DxfRecord, { children }: EntityContext): SourceShape {
  return convertPolyline({
    flags: record.getNumber(70),
    normal: record.getNormal(),
    elevation: record.getNumber(30),
    vertices: children
      .filter(child => !isFaceRecord(child))
      .map(child => ({
        ...readVertex(child, record.getNumber(40), record.getNumber(41)),
        flags: child.getNumber(70),
      })),
    faces: children
      .filter(isFaceRecord)
      .map(face => [71, 72, 73, 74].map(code => face.getNumber(code))),
    columnCount: record.getNumber(72),
    smoothColumnCount: record.getNumber(74),
  });
}

export function readMultiline(record: DxfRecord): SourceShape {
  return {
    kind: 'multiline',
    vertices: record.listParts(11).map(vertex => ({
      position: vertex.getPoint(11),
      mitre: vertex.getPoint(13),
      offsets: vertex.listParts(74).map(line => line.getNumber(41)),
    })),
    isClosed: record.hasFlag(71, CLOSED_MULTILINE_FLAG),
  };
}

export function readMesh(record: DxfRecord): SourceShape {
  const [vertexPart, laterPart] = record.splitAt(93);
  // Each face is a count and then that many indices.
  const values = laterPart.splitAt(94)[0].listNumbers(90);
  const faces: number[][] = [];
  for (let offset = 0; values[offset] > 0; offset += values[offset] + 1) {
    faces.push(values.slice(offset + 1, offset + 1 + values[offset]).map(index => index + 1));
  }
  return { kind: 'faces', vertices: vertexPart.listPoints(10), faces };
}

function readVertex(
  record: DxfRecord,
  defaultStartWidth: number,
  defaultEndWidth: number,
): PolylineVertex & Point3 {
  return {
    ...record.getPoint(10),
    bulge: record.getNumber(42),
    startWidth: record.getNumber(40, defaultStartWidth),
    endWidth: record.getNumber(41, defaultEndWidth),
  };
}

function isFaceRecord(vertex: DxfRecord): boolean {
  return vertex.hasFlag(70, VERTEX_FLAGS.polyface) && !vertex.hasFlag(70, VERTEX_FLAGS.mesh);
}
