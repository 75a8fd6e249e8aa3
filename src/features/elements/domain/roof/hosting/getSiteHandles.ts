import type { Handle, RoofHostedElement } from '#features/model/domain';
import {
  dot2,
  getCurvePoint,
  getCurveTangent,
  getPlaneZ,
  isPlanFrame,
  projectOntoCurve,
  type Frame3,
} from '#shared/domain/geometry';
import type { RoofSite } from './getRoofSite';

/** Returns the handles for position and width, unless the view looks along the eaves. */
export function getSiteHandles<Target extends RoofHostedElement>(
  { point, width }: Target,
  { axis, topPlane }: RoofSite,
  viewFrame: Frame3,
): Handle<Target>[] {
  const z = getPlaneZ(topPlane, point);
  const direction = { ...getCurveTangent(axis, 0), z: 0 };
  if (Math.abs(dot2(direction, viewFrame.zAxis)) > Math.SQRT1_2) {
    return [];
  }
  const positionHandle: Handle<Target> = {
    key: 'position',
    kind: 'point',
    position: { ...point, z },
    direction: isPlanFrame(viewFrame) ? undefined : direction,
    moveTo: (draft, { x, y }) => {
      draft.point = { x, y };
    },
  };
  const createSideHandle = (key: string, sideSign: 1 | -1): Handle<Target> => ({
    key,
    kind: 'edge',
    position: { ...getCurvePoint(axis, (sideSign * width) / 2), z },
    direction,
    moveTo: (draft, position) => {
      const growth = sideSign * projectOntoCurve(axis, position).distanceAlong - width / 2;
      draft.width = width + growth;
      draft.point = getCurvePoint(axis, (sideSign * growth) / 2);
    },
  });
  return [positionHandle, createSideHandle('left', -1), createSideHandle('right', 1)];
}
