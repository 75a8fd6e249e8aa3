import type { CurtainWall, Handle, RecordReader } from '#features/model/domain';
import {
  cross2,
  getCurveMidpoint,
  getCurvePoint,
  getCurveTangent,
  isPlanFrame,
  projectOntoCurve,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Vector3 } from '#shared/domain/geometry';
import { getBaseLineCurve, getBaseLineHandles } from '../../baseLine';
import { getExtentHandles, getVerticalExtent } from '../../verticalExtent';
import { getCurtainGrid } from '../getCurtainGrid';
import { moveGridLine, setCurtainCurve } from './gridEdits';

/** From the base line in plan, so that the handles leave the wall itself free to be dragged. */
const HANDLE_DISTANCE_MM = 600;

/** The sine of 30°. A line of a wall that is seen more nearly end-on cannot be dragged exactly. */
const MINIMUM_VIEW_SINE = 0.5;

export function getCurtainHandles(
  wall: CurtainWall,
  records: RecordReader,
  viewFrame: Frame3,
): Handle<CurtainWall>[] {
  const curve = getBaseLineCurve(wall);
  const extent = getVerticalExtent(wall, records);
  const grid = getCurtainGrid(wall, records);
  const isPlan = isPlanFrame(viewFrame);
  const exteriorOffset = (wall.flip ? -1 : 1) * HANDLE_DISTANCE_MM;

  const verticalLineHandles = grid.u
    .slice(1, -1)
    .map((offset, index): Handle<CurtainWall> & { direction: Vector3 } => ({
      key: `u:${index + 1}`,
      kind: 'edge',
      position: {
        ...getCurvePoint(curve, offset, isPlan ? exteriorOffset : 0),
        z: extent.baseElevation + grid.v[1] / 2,
      },
      direction: { ...getCurveTangent(curve, offset), z: 0 },
      moveTo: (draft, position) =>
        moveGridLine(
          draft,
          { axis: 'u', lineIndex: index + 1 },
          projectOntoCurve(curve, position).distanceAlong,
          records,
        ),
    }));
  if (isPlan) {
    return [
      ...getBaseLineHandles(wall, extent.baseElevation).map(handle =>
        preserveEditPositions(wall, handle),
      ),
      ...verticalLineHandles,
    ];
  }
  const horizontalLineHandles = grid.v.slice(1, -1).map((offset, index): Handle<CurtainWall> => ({
    key: `v:${index + 1}`,
    kind: 'edge',
    position: { ...getCurvePoint(curve, grid.u[1] / 2), z: extent.baseElevation + offset },
    direction: WORLD_FRAME.zAxis,
    moveTo: (draft, position) =>
      moveGridLine(
        draft,
        { axis: 'v', lineIndex: index + 1 },
        position.z - extent.baseElevation,
        records,
      ),
  }));
  return [
    ...getExtentHandles<CurtainWall>(getCurveMidpoint(curve), extent),
    ...verticalLineHandles.filter(
      ({ direction }) => Math.abs(cross2(direction, viewFrame.zAxis)) >= MINIMUM_VIEW_SINE,
    ),
    ...horizontalLineHandles,
  ];
}

function preserveEditPositions(
  wall: CurtainWall,
  handle: Handle<CurtainWall>,
): Handle<CurtainWall> {
  return handle.key === 'start'
    ? {
        ...handle,
        moveTo: (draft, start) => setCurtainCurve(draft, { ...getBaseLineCurve(wall), start }),
      }
    : handle;
}
