import type { ModelReader, View } from '#features/model/domain';
import {
  add2,
  findNearestIntersection,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  intersectCurves,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  scale2,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { DIMENSION_OFFSET } from '../overlay/dimensions';
import { MAXIMUM_FACE_OVERSHOOT } from '../screenTolerances';
import { LINE_SHAPE } from '../shapes/lineShape';
import type { Shape, ShapeValue } from '../shapes/Shape';
import { findClosestPoint } from '../snapping/nearbyLines';
import { listCornerValues } from './listCornerValues';
import { findAdjacentCorners } from './wallCorners';
import {
  getFaceOffset,
  getWallDistance,
  getWallSide,
  listWallsAt,
  type WallPosition,
} from './wallPositions';

/**
 * Returns the line shape for drawing against walls: a line stops at the near face of the wall that
 * it meets, and a start on a wall can be typed as a distance from a corner.
 */
export function createWallLineShape(model: ModelReader, view: View): Shape {
  const listWalls = (point: Point2): WallPosition[] =>
    listWallsAt(model, view, point, JOIN_TOLERANCE_MM);

  function findHost(point: Point2): WallPosition | undefined {
    return listWalls(point).find(position => !isAtEnd(position, point));
  }

  function getOutwardDirection(point: Point2): Vector2 | undefined {
    const host = findHost(point);
    return (
      host &&
      scale2(getLeftNormal(getCurveTangent(host.layout.curve, host.distanceAlong)), host.side)
    );
  }

  function trimToFace(end: Point2, otherEnd: Point2, maximumDistance: number): Point2 {
    const [host, ...otherWalls] = listWalls(end);
    // An end that joins the end of a wall, or several walls, stays where it is.
    if (
      !host ||
      otherWalls.length > 0 ||
      isAtEnd(host, end) ||
      getWallDistance(host.layout, otherEnd) <= JOIN_TOLERANCE_MM
    ) {
      return end;
    }
    const { layout } = host;
    const face = offsetCurve(layout.curve, getFaceOffset(layout, getWallSide(layout, otherEnd)));
    return (
      findClosestPoint(
        intersectCurves({ start: end, end: otherEnd }, face),
        end,
        maximumDistance,
      ) ?? end
    );
  }

  /** Moves the line parallel to itself. An end on a wall stays on that wall. */
  function moveLine([start, end]: readonly Point2[], newStart: Point2): Point2[] {
    const newEnd = add2(end, subtract2(newStart, start));
    const curve = isSamePoint2(start, end, JOIN_TOLERANCE_MM)
      ? undefined
      : findHost(end)?.layout.curve;
    const track = curve && offsetCurve(curve, projectOntoCurve(curve, end).leftOffset);
    const crossing =
      track && findNearestIntersection({ start: newStart, end: newEnd }, track, newEnd);
    return [newStart, crossing ?? newEnd];
  }

  function listStartValues(points: readonly Point2[], mmPerPoint: number): ShapeValue[] {
    const [start, end] = points;
    const walls = listWalls(start);
    const host = walls.find(position => !hasEndAt(position, 0, start));
    // A line that continues a chain cannot move without breaking it.
    if (!host || walls.some(position => hasEndAt(position, 1, start))) {
      return [];
    }
    const { curve } = host.layout;
    const position = { ...host, side: getWallSide(host.layout, end) };
    return listCornerValues({
      distanceAlong: position.distanceAlong,
      getPoint: distanceAlong =>
        getCurvePoint(curve, distanceAlong, getFaceOffset(host.layout, position.side)),
      corners: findAdjacentCorners(
        model,
        position,
        walls.map(({ wall }) => wall.id),
      ),
      // Behind the host, where they do not cross the line's own dimension.
      leftOffset: -position.side * (host.layout.thickness + DIMENSION_OFFSET * mmPerPoint),
      moveTo: distanceAlong =>
        moveLine(
          points,
          getCurvePoint(curve, distanceAlong, projectOntoCurve(curve, start).leftOffset),
        ),
    });
  }

  return {
    ...LINE_SHAPE,
    getDefaultPoint: (points, direction) =>
      LINE_SHAPE.getDefaultPoint(points, direction ?? getOutwardDirection(points[0])),
    adjustPoints: ([start, end], mmPerPoint) => [
      trimToFace(start, end, MAXIMUM_FACE_OVERSHOOT * mmPerPoint),
      trimToFace(end, start, MAXIMUM_FACE_OVERSHOOT * mmPerPoint),
    ],
    listValues: (points, mmPerPoint) => [
      ...LINE_SHAPE.listValues(points, mmPerPoint),
      ...listStartValues(points, mmPerPoint),
    ],
  };
}

function isAtEnd(position: WallPosition, point: Point2): boolean {
  return hasEndAt(position, 0, point) || hasEndAt(position, 1, point);
}

function hasEndAt({ wall }: WallPosition, endIndex: 0 | 1, point: Point2): boolean {
  return isSamePoint2(wall.baseLine[endIndex], point, JOIN_TOLERANCE_MM);
}
