import {
  addScaled2,
  getDirection2,
  getDistance2,
  isSamePoint2,
  type Point2,
} from '#shared/domain/geometry';
import {
  arrangeDimensions,
  findClosestHandle,
  getToleranceMm,
  type EditableValue,
} from '../../domain';
import { LastEdit } from '../machines/stage/LastEdit';
import type { Stage, Transition } from '../machines/stage/Stage';
import { findSceneCommand, previewEdit } from '../modify/previewEdit';
import { drawPointerSnap } from '../snapPointer';
import type { ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { createHandleDrag } from './createHandleDrag';
import { createSelectionDrag } from './createSelectionDrag';
import { listTemporaryDimensions } from './dimensions/listTemporaryDimensions';
import { snapDrag, type Drag } from './Drag';
import { pickSelectableAtContact } from './picking';
import { createDimensionContext } from './presentSelection';
import { findSubjectId, listMovableIds, listViewHandles } from './selectionQueries';

/** Returns undefined unless the contact began on a handle or on the selection. */
export function findDrag(host: ToolHost, pointer: ToolPointer): Drag | undefined {
  const subjectId = findSubjectId(host);
  const handles = listViewHandles(host, subjectId).filter(({ kind }) => kind !== 'flip');
  const handle = findClosestHandle(handles, pointer.downPoint, getToleranceMm('handle', pointer));
  if (subjectId && handle) {
    return createHandleDrag(host, subjectId, handle);
  }
  const ids = listMovableIds(host);
  const isOnSelection =
    ids.length > 0 && pickSelectableAtContact(host, pointer).some(id => ids.includes(id));
  return isOnSelection ? createSelectionDrag(host, ids, pointer) : undefined;
}

/** `createNextStage` gets the committed drag, whose distance can still be typed. */
export function createDragTransition(
  host: ToolHost,
  drag: Drag,
  pointer: ToolPointer,
  createNextStage: (target: Point2, lastDrag: LastEdit<Point2>) => Stage,
): Transition {
  const snap = snapDrag(host, drag, pointer);
  const target = snap.point;
  return {
    followPointer: nextPointer => createDragTransition(host, drag, nextPointer, createNextStage),
    getPreview: () => {
      const edit = drag.createEdit(target);
      const context = createDimensionContext(host, target);
      const { overlay, values } = previewEdit(host, edit, model =>
        edit.ids.length === 1 ? listTemporaryDimensions({ ...context, model }, edit.ids[0]) : [],
      );
      return {
        overlay: [...overlay, ...drawPointerSnap(host, snap)],
        values: [
          createDistanceValue(drag, target),
          ...arrangeDimensions(values, [], context.mmPerPoint),
        ],
        previewCommand: findSceneCommand(host, edit),
      };
    },
    commit: () => {
      const lastDrag = new LastEdit<Point2>(host, {
        createCommand: point => drag.createEdit(point).command,
        listValues: point => [createDistanceValue(drag, point)],
      });
      const isCommitted = !isSamePoint2(drag.origin, target) && lastDrag.commitInput(target);
      return isCommitted ? createNextStage(target, lastDrag) : undefined;
    },
  };
}

function createDistanceValue({ origin }: Drag, target: Point2): EditableValue<Point2> {
  return {
    key: 'distance',
    kind: 'length',
    labelKey: 'tools:values.movedBy',
    value: getDistance2(origin, target),
    position: null,
    applyValue: distance => addScaled2(origin, getDirection2(origin, target), distance),
  };
}
