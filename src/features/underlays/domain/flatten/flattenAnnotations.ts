import {
  addScaled2,
  addZ,
  createUnitVector,
  dot2,
  getDirection2,
  getDistance2,
  getLeftNormal,
  interpolate2,
  scale2,
  subtract2,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Point2, Point3 } from '#shared/domain/geometry';
import { projectPoints } from './curves/flattenCurves';
import { interpolateFitPoints } from './curves/interpolateFitPoints';
import { tessellateNurbs } from './curves/tessellateSpline';
import { createPathFigure, type Figure } from './Figure';
import type { LeaderShape, LinearDimensionShape } from './SourceShape';
import { flattenMtext } from './text/flattenMtext';
import type { Transform3 } from './transforms';

const ARROW_HALF_WIDTH_RATIO = 1 / 6;
const BOTTOM_CENTRE_ATTACHMENT = 8;
const MEASUREMENT_DECIMAL_COUNT = 2;

export function flattenLeader(leader: LeaderShape, transform: Transform3): Figure[] {
  const { points, arrowSize } = leader;
  const spline = leader.isSpline ? interpolateFitPoints({ fitPoints: points }) : undefined;
  const path = spline ? tessellateNurbs(spline, transform) : projectPoints(transform, points);
  const [tip, tail] = spline?.controlPoints ?? points;
  const arrows = tail && arrowSize > 0 ? [createArrow(tip, tail, arrowSize, transform)] : [];
  return [createPathFigure(path), ...arrows];
}

export function flattenLinearDimension(
  dimension: LinearDimensionShape,
  transform: Transform3,
): Figure[] {
  const { start, end, linePoint, textHeight, arrowSize } = dimension;
  const axis = createUnitVector(dimension.angle);
  const direction = axis.x < 0 ? scale2(axis, -1) : axis;
  const [lineStart, lineEnd] = [start, end].map(point =>
    addZ(addScaled2(linePoint, direction, dot2(subtract2(point, linePoint), direction)), 0),
  );
  const length = Number(getDistance2(lineStart, lineEnd).toFixed(MEASUREMENT_DECIMAL_COUNT));
  const midpoint = interpolate2(lineStart, lineEnd, 0.5);
  const label = flattenMtext(
    {
      kind: 'mtext',
      text: (dimension.text || '<>').replace('<>', String(length)),
      position: addZ(addScaled2(midpoint, getLeftNormal(direction), textHeight / 2), 0),
      direction: addZ(direction, 0),
      normal: WORLD_FRAME.zAxis,
      height: textHeight,
      widthFactor: 1,
      wrapWidth: 0,
      attachment: BOTTOM_CENTRE_ATTACHMENT,
      lineSpacing: 1,
    },
    transform,
  );
  return [
    createPathFigure(projectPoints(transform, [addZ(start, 0), lineStart, lineEnd, addZ(end, 0)])),
    createArrow(lineStart, lineEnd, arrowSize, transform),
    createArrow(lineEnd, lineStart, arrowSize, transform),
    ...label,
  ];
}

function createArrow(tip: Point3, tail: Point2, size: number, transform: Transform3): Figure {
  const direction = getDirection2(tip, tail);
  const base = addScaled2(tip, direction, size);
  const corners = [1, -1].map(side => ({
    ...addScaled2(base, getLeftNormal(direction), side * size * ARROW_HALF_WIDTH_RATIO),
    z: tip.z,
  }));
  return { kind: 'fill', rings: [projectPoints(transform, [tip, ...corners])] };
}
