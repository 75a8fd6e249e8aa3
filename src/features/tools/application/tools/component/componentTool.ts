import {
  createComponentDraft,
  findWallPlacement,
  FRONT_ANGLE_DEGREES,
  getDraggedRotation,
  isCeilingMounted,
  listSideGaps,
} from '#features/elements/domain';
import type { Component } from '#features/model/domain';
import { roundToStep } from '#shared/domain/geometry';
import { getToleranceMm } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { getEnabledLengthStep, snapPointer } from '../../snapPointer';
import type { RunningTool, ToolBehaviour, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { createComponentPlacement, resizeGap } from './createComponentPlacement';

const MAXIMUM_MEASURED_GAP_MM = 5000;

export const COMPONENT_TOOL: ToolBehaviour = {
  createDraft: (model, levelId) => ({
    ...createComponentDraft(model, levelId),
    shouldFollowWalls: true,
  }),
  modes: [{ id: 'againstWalls' }, { id: 'dragToRotate' }],
  start: startComponentTool,
};

function startComponentTool(host: ToolHost): RunningTool {
  return startPlacementTool(host, {
    get promptKey() {
      const isHiddenInPlan =
        host.view.getView().kind === 'plan' &&
        isCeilingMounted(host.getDraft('component'), host.editor.model);
      return `components:prompts.${isHiddenInPlan ? 'ceiling' : host.getModeId()}`;
    },
    hasSolids: true,
    findPlacement: pointer =>
      host.getModeId() === 'dragToRotate'
        ? placeAndRotate(host, pointer)
        : placeAgainstWall(host, pointer),
  });
}

function placeAgainstWall(host: ToolHost, pointer: ToolPointer): Placement {
  const draft = { ...host.getDraft('component'), point: pointer.point };
  const againstWall =
    host.getEnvironment().settings.snapping &&
    findWallPlacement(host.editor.model, draft, getToleranceMm('snap', pointer));
  if (againstWall) {
    return placeWithGaps(host, againstWall);
  }
  const snap = snapPointer(host, pointer);
  return createComponentPlacement(host, { component: { ...draft, point: snap.point }, snap });
}

/** Rounds the smaller side gap to the length step. */
function placeWithGaps(host: ToolHost, component: Component): Placement {
  const gaps = listSideGaps(host.editor.model, component, MAXIMUM_MEASURED_GAP_MM);
  const [gap] = gaps;
  const position =
    gap?.distance > 0
      ? resizeGap({ component, gaps }, gap, roundToStep(gap.distance, getEnabledLengthStep(host)))
      : { component, gaps };
  return createComponentPlacement(host, position);
}

function placeAndRotate(host: ToolHost, pointer: ToolPointer): Placement {
  const draft = host.getDraft('component');
  const snap = snapPointer(host, { ...pointer, point: pointer.downPoint });
  const rotation = pointer.isDrag
    ? getDraggedRotation(pointer.downPoint, pointer.point, FRONT_ANGLE_DEGREES)
    : draft.rotation;
  return createComponentPlacement(host, {
    component: { ...draft, point: snap.point, rotation },
    snap,
  });
}
