import {
  add3,
  createSolid,
  createUnitVector,
  cross3,
  dot3,
  FULL_TURN,
  normalize3,
  scale3,
  subtract3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Face, Solid, Vector2, Vector3 } from '#shared/domain/geometry';
import type { Bar } from './ConcreteBody';
import { getBarPolyline } from './getRebarLayout';

/** A bar is a few pixels wide, and a floor has hundreds. Quantities use the true circle. */
const SIDE_COUNT = 6;

const CORNER_DIRECTIONS = listDirections(0);
const SIDE_DIRECTIONS = listDirections(0.5);

function listDirections(phase: number): Vector2[] {
  return Array.from({ length: SIDE_COUNT }, (_value, index) =>
    createUnitVector((FULL_TURN * (index + phase)) / SIDE_COUNT),
  );
}

/** Returns the solid of a planar bar, with a mitre at each bend. */
export function sweepBar(bar: Bar, diameter: number): Solid {
  const { points, isClosed } = bar;
  const directions = getBarPolyline(bar)
    .slice(1)
    .map((end, index) => normalize3(subtract3(end, points[index])));
  const lastDirection = directions[directions.length - 1];
  const planeNormal = getPlaneNormal(directions);
  const combineAxes = ({ x, y }: Vector2, sideAxis: Vector3): Vector3 =>
    add3(scale3(planeNormal, x), scale3(sideAxis, y));

  const vertices = points.flatMap((point, index) => {
    const outgoing = directions[index] ?? lastDirection;
    const incoming = directions[index - 1] ?? (isClosed ? lastDirection : outgoing);
    const mitreAxis = scale3(
      cross3(add3(incoming, outgoing), planeNormal),
      1 / (1 + dot3(incoming, outgoing)),
    );
    return CORNER_DIRECTIONS.map(corner =>
      add3(point, scale3(combineAxes(corner, mitreAxis), diameter / 2)),
    );
  });
  const getVertexIndex = (pointIndex: number, cornerIndex: number): number =>
    (pointIndex % points.length) * SIDE_COUNT + (cornerIndex % SIDE_COUNT);

  const faces: Face[] = directions.flatMap((direction, index) =>
    SIDE_DIRECTIONS.map((side, sideIndex) => ({
      loops: [
        [
          getVertexIndex(index, sideIndex),
          getVertexIndex(index, sideIndex + 1),
          getVertexIndex(index + 1, sideIndex + 1),
          getVertexIndex(index + 1, sideIndex),
        ],
      ],
      normal: combineAxes(side, cross3(direction, planeNormal)),
      isCurved: false,
    })),
  );
  if (!isClosed) {
    const [startLoop, endLoop] = [0, points.length - 1].map(pointIndex =>
      CORNER_DIRECTIONS.map((_corner, index) => getVertexIndex(pointIndex, index)),
    );
    faces.push(
      { loops: [startLoop.reverse()], normal: scale3(directions[0], -1), isCurved: false },
      { loops: [endLoop], normal: lastDirection, isCurved: false },
    );
  }
  return createSolid(vertices, faces);
}

function getPlaneNormal([first, second]: readonly Vector3[]): Vector3 {
  const otherAxis = Math.abs(first.z) > Math.SQRT1_2 ? WORLD_FRAME.xAxis : WORLD_FRAME.zAxis;
  return normalize3(cross3(first, second ?? otherAxis));
}
