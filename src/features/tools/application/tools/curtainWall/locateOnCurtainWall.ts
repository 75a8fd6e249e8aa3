import {
  getBaseLineCurve,
  getCurtainGrid,
  getCurtainWallDepth,
  getCurtainWallSize,
  getVerticalExtent,
} from '#features/elements/domain';
import type { CurtainGrid, GridPosition } from '#features/elements/domain';
import type { CurtainWall } from '#features/model/domain';
import { isElementVisible } from '#features/views/domain';
import { findMinimumBy } from '#shared/domain/collections';
import type { ColourRole, Primitive } from '#shared/domain/display-list';
import {
  addScaled2,
  calculateBounds2,
  clamp,
  convertToLocalPoint,
  convertToWorldPoint,
  createBandRegion,
  expandBounds2,
  extrudeBounds,
  getBoundsCorners,
  getClosestCurvePoint,
  getCurvePoint,
  getDistance2,
  intersectCurves,
  isPlanFrame,
  isSamePoint2,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { drawRegions, getToleranceMm } from '../../../domain';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

/** How far beyond its line a section or an elevation is searched. */
const VIEW_DEPTH_MM = 1e6;

export interface CurtainLocation {
  readonly wall: CurtainWall;
  readonly grid: CurtainGrid;
  /** In a plan, `v` is the height of the cut. */
  readonly position: GridPosition;
}

/** It follows the base line and not the solids, so that an empty cell can be taken as well. */
export function locateOnCurtainWall(
  { view, editor: { model } }: ToolHost,
  pointer: ToolPointer,
): CurtainLocation | undefined {
  const frame = view.getFrame();
  const origin = convertToWorldPoint(frame, { ...pointer.point, z: 0 });
  const sightLine = { start: origin, end: addScaled2(origin, frame.zAxis, -VIEW_DEPTH_MM) };
  const tolerance = getToleranceMm('handle', pointer);
  const area = expandBounds2(calculateBounds2([sightLine.start, sightLine.end]), tolerance);
  const listHitPoints = (wall: CurtainWall): Point2[] =>
    isPlanFrame(frame)
      ? [getClosestCurvePoint(getBaseLineCurve(wall), origin)].filter(point =>
          isSamePoint2(point, origin, tolerance + getCurtainWallDepth(wall, model) / 2),
        )
      : intersectCurves(getBaseLineCurve(wall), sightLine);

  const hits = model
    .searchElements(extrudeBounds(area, origin.z, origin.z), ['curtainWall'])
    .filter(wall => isElementVisible(model, view.getView(), wall))
    .flatMap(wall => listHitPoints(wall).map(point => ({ wall, point })));
  const hit = findMinimumBy(hits, candidate => getDistance2(candidate.point, origin));
  if (!hit) {
    return undefined;
  }
  const { wall, point } = hit;
  const size = getCurtainWallSize(wall, model);
  const position = {
    u: clamp(projectOntoCurve(getBaseLineCurve(wall), point).distanceAlong, 0, size.u),
    v: clamp(origin.z - getVerticalExtent(wall, model).baseElevation, 0, size.v),
  };
  return { wall, position, grid: getCurtainGrid(wall, model) };
}

export function convertGridToViewPoint(
  host: ToolHost,
  wall: CurtainWall,
  { u, v }: GridPosition,
): Point2 {
  const z = getVerticalExtent(wall, host.editor.model).baseElevation + v;
  return convertToLocalPoint(host.view.getFrame(), {
    ...getCurvePoint(getBaseLineCurve(wall), u),
    z,
  });
}

/** Draws a part of the wall, given with u as x and v as y. */
export function drawGridArea(
  host: ToolHost,
  wall: CurtainWall,
  area: Bounds2,
  colour?: ColourRole,
): Primitive[] {
  const depth = getCurtainWallDepth(wall, host.editor.model);
  const region = isPlanFrame(host.view.getFrame())
    ? createBandRegion(sliceCurve(getBaseLineCurve(wall), area.minX, area.maxX), depth, -depth)
    : [
        getBoundsCorners(area).map(({ x, y }) =>
          convertGridToViewPoint(host, wall, { u: x, v: y }),
        ),
      ];
  return drawRegions([region], colour);
}
