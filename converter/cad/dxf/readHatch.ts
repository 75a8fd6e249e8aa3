import type { HatchEdge, HatchShape } from '#features/underlays/domain/flatten';
import { FULL_TURN, normalize3 } from '#shared/domain/geometry';
import type { DxfRecord } from './DxfRecord';

const POLYLINE_LOOP_FLAG = 2;
const EDGE_TYPES = { line: 1, circularArc: 2, ellipticalArc: 3 };

export function readHatch(record: DxfRecord): HatchShape {
  const [settings, laterPart] = record.splitAt(91);
  const [boundary, pattern] = laterPart.splitAt(98)[0].splitAt(75);
  return {
    kind: 'hatch',
    normal: settings.getNormal(),
    elevation: settings.getNumber(30),
    isSolid: record.getNumber(70) === 1,
    islandStyle: pattern.getNumber(75),
    loops: boundary.listParts(92).map(readLoop),
    patternLines: laterPart.listParts(53).map(line => ({
      angle: line.getAngle(53),
      origin: { x: line.getNumber(43), y: line.getNumber(44) },
      offset: { x: line.getNumber(45), y: line.getNumber(46) },
      lengths: line.listNumbers(49),
    })),
  };
}

function readLoop(loop: DxfRecord): HatchEdge[] {
  if (!loop.hasFlag(92, POLYLINE_LOOP_FLAG)) {
    return loop.listParts(72).map(readEdge);
  }
  const vertices = loop
    .listParts(10)
    .map(part => ({ ...part.getPoint(10), bulge: part.getNumber(42) }));
  return [{ kind: 'path', vertices: [...vertices, ...vertices.slice(0, 1)] }];
}

function readEdge(edge: DxfRecord): HatchEdge {
  const type = edge.getNumber(72);
  if (type === EDGE_TYPES.line) {
    return { kind: 'path', vertices: [edge.getPoint(10), edge.getPoint(11)] };
  }
  if (type === EDGE_TYPES.circularArc || type === EDGE_TYPES.ellipticalArc) {
    const isCircular = type === EDGE_TYPES.circularArc;
    const axisRatio = isCircular ? 1 : edge.getNumber(40);
    return {
      kind: 'arc',
      centre: edge.getPoint(10),
      majorAxis: isCircular ? { x: edge.getNumber(40), y: 0 } : edge.getPoint(11),
      axisRatio,
      startParameter: convertAngleToParameter(edge.getAngle(50), axisRatio),
      endParameter: convertAngleToParameter(edge.getAngle(51), axisRatio),
      isClockwise: edge.getNumber(73, 1) === 0,
    };
  }
  return {
    kind: 'spline',
    degree: edge.getNumber(94, 3),
    controlPoints: edge.listPoints(10),
    knots: edge.listNumbers(40),
    weights: edge.listNumbers(42),
    fitPoints: edge.listPoints(11),
    startTangent: normalize3(edge.getPoint(12)),
    endTangent: normalize3(edge.getPoint(13)),
  };
}

/** Unlike an ELLIPSE, an elliptical edge states the polar angles of its ends. Keeps full turns. */
function convertAngleToParameter(angle: number, axisRatio: number): number {
  const parameter = Math.atan2(Math.sin(angle), axisRatio * Math.cos(angle));
  return parameter + Math.round((angle - parameter) / FULL_TURN) * FULL_TURN;
}
