import { getMaximumBy } from '#shared/domain/collections';
import {
  add3,
  calculateBounds2,
  convertToLocalPoint,
  convertToWorldPoint,
  createUnitVector,
  cross3,
  dot2,
  dot3,
  getBoundsCentre2,
  getCurveTangent,
  getDistance2,
  getLength3,
  getLoopCurves,
  getVectorAngle,
  normalize3,
  offsetCurve,
  PARALLEL_TOLERANCE,
  projectOntoCurve,
  scale3,
  subtract2,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Curve, Face, Frame3, Point3, Vector3 } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';

const QUARTER_TURN = Math.PI / 2;

/**
 * Returns the coordinate system of the surface pattern on `face`. It is anchored to the model's
 * origin, so the pattern continues across coplanar faces. Only ceiling patterns are centred.
 */
export function getPatternFrame({ solid, layer }: ElementSolid, face: Face): Frame3 {
  const { normal } = face;
  const points = face.loops[0].map(index => solid.vertices[index]);
  const horizontalAxis = cross3(WORLD_FRAME.zAxis, normal);
  const isHorizontal = getLength3(horizontalAxis) < PARALLEL_TOLERANCE;
  const xAxis = isHorizontal ? getMainAxis(points) : normalize3(horizontalAxis);
  const frame = {
    origin: scale3(normal, dot3(normal, points[0])),
    xAxis,
    yAxis: cross3(normal, xAxis),
    zAxis: normal,
  };
  if (isHorizontal && normal.z < 0) {
    return centreFrame(frame, points);
  }
  return face.isCurved && layer?.centreLine
    ? unrollFrame(frame, points[0], layer.centreLine)
    : frame;
}

/** Of the directions along and across the longest edge, returns the one closest to the x axis. */
function getMainAxis(points: readonly Point3[]): Vector3 {
  const getEdgeLength = (edge: Curve): number => getDistance2(edge.start, edge.end);
  const { start, end } = getMaximumBy(getLoopCurves(points), getEdgeLength);
  const angle = getVectorAngle(subtract2(end, start));
  return { ...createUnitVector(angle - QUARTER_TURN * Math.round(angle / QUARTER_TURN)), z: 0 };
}

/** Gives the cut tiles along opposite edges the same width. */
function centreFrame(frame: Frame3, points: readonly Point3[]): Frame3 {
  const bounds = calculateBounds2(points.map(point => convertToLocalPoint(frame, point)));
  const centre = { ...getBoundsCentre2(bounds), z: 0 };
  return { ...frame, origin: convertToWorldPoint(frame, centre) };
}

/** Makes x the length along a curved wall, so that the pattern continues across its facets. */
function unrollFrame(frame: Frame3, point: Point3, centreLine: Curve): Frame3 {
  const { distanceAlong, leftOffset } = projectOntoCurve(centreLine, point);
  const faceCurve = offsetCurve(centreLine, leftOffset);
  const direction = Math.sign(dot2(getCurveTangent(centreLine, distanceAlong), frame.xAxis));
  const x = direction * projectOntoCurve(faceCurve, point).distanceAlong;
  const shift = convertToLocalPoint(frame, point).x - x;
  return { ...frame, origin: add3(frame.origin, scale3(frame.xAxis, shift)) };
}
