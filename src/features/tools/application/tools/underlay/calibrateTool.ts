import { transformRecords } from '#features/editor/application';
import type { Command, Id } from '#features/model/domain';
import { createUnderlayError, listShownUnderlays, pickUnderlays } from '#features/underlays/domain';
import type { Primitive } from '#shared/domain/display-list';
import { createScaling, getDistance2, type Point2 } from '#shared/domain/geometry';
import {
  DIMENSION_OFFSET,
  drawCurves,
  drawPoint,
  getToleranceMm,
  measureDimension,
  type EditableValue,
  type Snap,
} from '../../../domain';
import { applyTypedValue } from '../../machines/applyTypedValue';
import type { Stage, Transition } from '../../machines/stage/Stage';
import { startStageTool } from '../../machines/stage/startStageTool';
import { getSelectedIds } from '../../select/selectionQueries';
import { drawPointerSnap, snapToUnderlays } from '../../snapPointer';
import type { ToolBehaviour, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

/** Scales an underlay about the first of two points, so that they are a typed distance apart. */
export const CALIBRATE_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  start: host => startStageTool(createStartStage(host)),
};

function createStartStage(host: ToolHost): Stage {
  return {
    getPresentation: () => ({ promptKey: 'underlays:prompts.calibrateStart' }),
    findTransition: pointer => {
      // A short drag adjusts the first point under the magnifier. A long one gives both points.
      const { downPoint, point } = pointer;
      const isStroke = getDistance2(downPoint, point) > getToleranceMm('pointAdjustment', pointer);
      const start = snapToUnderlays(host, { ...pointer, point: isStroke ? downPoint : point });
      const id = findUnderlayId(host, pointer);
      if (!id) {
        const error = createUnderlayError('noUnderlay', 'the view has no underlay at the pointer');
        return {
          commit: () => {
            host.reportRefusal(error);
            return undefined;
          },
        };
      }
      return isStroke
        ? findEndTransition(host, id, start.point, pointer)
        : {
            getPreview: () => ({ overlay: drawPoints(host, [start.point], start) }),
            commit: () => createEndStage(host, id, start.point),
          };
    },
  };
}

/** Prefers the selected underlay, then the only one, then the one at the pointer. */
function findUnderlayId(host: ToolHost, pointer: ToolPointer): Id | undefined {
  const { model } = host.editor;
  const view = host.view.getView();
  const shownIds = listShownUnderlays(model, view).map(({ id }) => id);
  return (
    shownIds.find(id => shownIds.length === 1 || getSelectedIds(host).includes(id)) ??
    pickUnderlays(model, view, pointer.downPoint, getToleranceMm('snap', pointer))[0]?.id
  );
}

function createEndStage(host: ToolHost, id: Id, start: Point2): Stage {
  return {
    getPresentation: () => ({
      promptKey: 'underlays:prompts.calibrateEnd',
      overlay: drawPoints(host, [start]),
      canCancel: true,
    }),
    findTransition: pointer => findEndTransition(host, id, start, pointer),
    cancel: () => createStartStage(host),
  };
}

function findEndTransition(
  host: ToolHost,
  id: Id,
  start: Point2,
  pointer: ToolPointer,
): Transition | undefined {
  const snap = snapToUnderlays(host, pointer, start);
  if (getDistance2(start, snap.point) < getToleranceMm('drag', pointer)) {
    return undefined;
  }
  return {
    getPreview: () => ({ overlay: drawPoints(host, [start, snap.point], snap), values: [] }),
    commit: () => createDistanceStage(host, id, start, snap.point),
  };
}

/** Another contact moves the closer of the two points. */
function createDistanceStage(host: ToolHost, id: Id, start: Point2, end: Point2): Stage {
  const createValue = (): EditableValue<Command> => ({
    ...measureDimension({ start, end }, DIMENSION_OFFSET * host.getEnvironment().mmPerPoint),
    key: 'distance',
    labelKey: 'underlays:realDistance',
    applyValue: distance => {
      if (distance <= 0) {
        throw createUnderlayError(
          'distanceNotPositive',
          `distance must be greater than 0, received ${distance}`,
        );
      }
      const plan = createScaling(start, distance / getDistance2(start, end));
      return transformRecords([id], { plan, offsetZ: 0 });
    },
  });
  return {
    getPresentation: () => ({
      promptKey: 'underlays:prompts.calibrateDistance',
      overlay: drawPoints(host, [start, end]),
      values: [createValue()],
      requestedValueKey: 'distance',
      canCancel: true,
    }),
    findTransition: pointer => {
      const { downPoint } = pointer;
      const keptPoint = getDistance2(downPoint, start) < getDistance2(downPoint, end) ? end : start;
      return findEndTransition(host, id, keptPoint, pointer);
    },
    applyValue: event => {
      const command = applyTypedValue(host, [createValue()], event);
      if (command && host.commitCommand(command)) {
        host.sendRequest({ type: 'showUnderlay', underlayId: id });
        host.activateTool('select');
      }
      return undefined;
    },
    cancel: () => createStartStage(host),
  };
}

function drawPoints(host: ToolHost, points: readonly Point2[], snap?: Snap): Primitive[] {
  const [start, end] = points;
  return [
    ...drawCurves(end ? [{ start, end }] : []),
    ...points.map(point => drawPoint(point, host.getEnvironment().mmPerPoint)),
    ...drawPointerSnap(host, snap),
  ];
}
