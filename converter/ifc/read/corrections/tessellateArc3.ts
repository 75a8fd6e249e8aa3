import {
  addZ,
  calculateBulge,
  convertToLocalPoint,
  convertToWorldPoint,
  cross3,
  getLength3,
  normalize3,
  PARALLEL_TOLERANCE,
  subtract3,
  tessellateCurve,
  type Point3,
} from '#shared/domain/geometry';

/** The start, any inner point, and the end of a circular arc, in mm. */
export type Arc3 = readonly [Point3, Point3, Point3];

export function isStraightArc([start, through, end]: Arc3): boolean {
  const incoming = subtract3(through, start);
  const outgoing = subtract3(end, through);
  const crossLength = getLength3(cross3(incoming, outgoing));
  return crossLength <= PARALLEL_TOLERANCE * getLength3(incoming) * getLength3(outgoing);
}

/** Includes both ends. */
export function tessellateArc3(arc: Arc3): Point3[] {
  if (isStraightArc(arc)) {
    return [...arc];
  }
  const [origin] = arc;
  const xAxis = normalize3(subtract3(arc[1], origin));
  const zAxis = normalize3(cross3(xAxis, subtract3(arc[2], origin)));
  const frame = { origin, xAxis, yAxis: cross3(zAxis, xAxis), zAxis };
  const [start, through, end] = arc.map(point => convertToLocalPoint(frame, point));
  return tessellateCurve({ start, end, bulge: calculateBulge(start, through, end) }).map(point =>
    convertToWorldPoint(frame, addZ(point, 0)),
  );
}
