import type { Handle, HostedElement, ModelReader } from '#features/model/domain';
import {
  getCurveMidpoint,
  getCurveTangent,
  isPlanFrame,
  projectOntoCurve,
  WORLD_FRAME,
  type Frame3,
} from '#shared/domain/geometry';
import { getOpeningPlacement } from './getOpeningPlacement';

/** The sill handle moves the element vertically; the head handle changes its height. */
export function getHostedHandles<Target extends HostedElement>(
  element: Target,
  model: ModelReader,
  viewFrame: Frame3,
): Handle<Target>[] {
  const { host, centreLine, sillElevation, headElevation } = getOpeningPlacement(element, model);
  const centre = getCurveMidpoint(centreLine);
  const positionHandle: Handle<Target> = {
    key: 'position',
    kind: 'point',
    position: { ...centre, z: (sillElevation + headElevation) / 2 },
    direction: centreLine.bulge ? undefined : { ...getCurveTangent(host.curve, 0), z: 0 },
    moveTo: (draft, position) => {
      draft.offsetAlong = projectOntoCurve(host.curve, position).distanceAlong;
    },
  };
  if (isPlanFrame(viewFrame)) {
    return [positionHandle];
  }
  return [
    positionHandle,
    {
      key: 'sill',
      kind: 'edge',
      position: { ...centre, z: sillElevation },
      direction: WORLD_FRAME.zAxis,
      moveTo: (draft, position) => {
        draft.sillHeight = element.sillHeight + position.z - sillElevation;
      },
    },
    {
      key: 'head',
      kind: 'edge',
      position: { ...centre, z: headElevation },
      direction: WORLD_FRAME.zAxis,
      moveTo: (draft, position) => {
        draft.height = position.z - sillElevation;
      },
    },
  ];
}
