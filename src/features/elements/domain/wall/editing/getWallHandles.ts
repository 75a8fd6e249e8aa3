import type { Handle, RecordReader, Wall } from '#features/model/domain';
import {
  cross2,
  CURVE_END_NAMES,
  getCurveMidpoint,
  getCurvePoint,
  getCurveTangent,
  getLeftNormal,
  isPlanFrame,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Frame3 } from '#shared/domain/geometry';
import { getBaseLineHandles } from '../../baseLine';
import { getExtentHandles } from '../../verticalExtent';
import { getWallLayout, isTopRaised, type WallLayout } from '../getWallLayout';

/** From the exterior face. It separates the flip handle from the bulge handle for a finger. */
const FLIP_HANDLE_DISTANCE_MM = 750;

/** The sine of 30°. The ends of a wall that is seen more nearly end-on cannot be dragged exactly. */
const MINIMUM_VIEW_SINE = 0.5;

export function getWallHandles(
  wall: Wall,
  records: RecordReader,
  viewFrame: Frame3,
): Handle<Wall>[] {
  const layout = getWallLayout(wall, records);
  const heightHandles = getExtentHandles<Wall>(getCurveMidpoint(layout.curve), layout).filter(
    handle => handle.key !== 'top' || !isTopRaised(wall),
  );
  return isPlanFrame(viewFrame)
    ? [...getBaseLineHandles(wall, layout.baseElevation), getFlipHandle(wall, layout)]
    : [...heightHandles, ...getLengthHandles(layout, viewFrame)];
}

function getFlipHandle(wall: Wall, layout: WallLayout): Handle<Wall> {
  const { curve, length, thickness, centreOffset, baseElevation } = layout;
  const offset = centreOffset + (wall.flip ? -1 : 1) * (thickness / 2 + FLIP_HANDLE_DISTANCE_MM);
  return {
    key: 'flip',
    kind: 'flip',
    position: { ...getCurvePoint(curve, length / 2, offset), z: baseElevation },
    direction: { ...getLeftNormal(getCurveTangent(curve, length / 2)), z: 0 },
    moveTo: draft => {
      draft.flip = !wall.flip;
    },
  };
}

function getLengthHandles(
  { curve, baseElevation, topElevation }: WallLayout,
  viewFrame: Frame3,
): Handle<Wall>[] {
  const direction = getCurveTangent(curve, 0);
  if (curve.bulge || Math.abs(cross2(direction, viewFrame.zAxis)) < MINIMUM_VIEW_SINE) {
    return [];
  }
  return CURVE_END_NAMES.map((key, endIndex) => ({
    key,
    kind: 'edge',
    position: { ...curve[key], z: (baseElevation + topElevation) / 2 },
    direction: { ...direction, z: 0 },
    moveTo: (draft, position) => {
      draft.baseLine[endIndex] = getCurvePoint(
        curve,
        projectOntoCurve(curve, position).distanceAlong,
      );
    },
  }));
}
