import { moveHandle } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { getCurveDistance, getDistance2, isSamePoint2, type Point2 } from '#shared/domain/geometry';
import {
  cycleIds,
  findClosestHandle,
  getToleranceMm,
  toggleIds,
  type ViewHandle,
} from '../../domain';
import type { ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { findMarkerHeadId, pickSelectableAtContact } from './picking';
import { presentSelection } from './presentSelection';
import {
  findRecordCurve,
  findSubjectId,
  getSelectedIds,
  listViewHandles,
} from './selectionQueries';

/** `previousPoint` is where the contact before this one was. */
export function handleSelectionTap(
  host: ToolHost,
  pointer: ToolPointer,
  previousPoint: Point2 | undefined,
): void {
  const { editor } = host;
  const selectedIds = getSelectedIds(host);
  const candidateIds = pickSelectableAtContact(host, pointer);
  if (host.getModeId() === 'toggleSelection') {
    editor.setSelection(toggleIds(selectedIds, candidateIds.slice(0, 1)));
    return;
  }
  if (pressControl(host, pointer)) {
    return;
  }
  const viewId = findMarkerHeadId(host, pointer.downPoint);
  if (viewId) {
    editor.setSelection([]);
    host.sendRequest({ type: 'openView', viewId });
    return;
  }
  const isRepeated =
    previousPoint &&
    isSamePoint2(previousPoint, pointer.downPoint, getToleranceMm('drag', pointer));
  editor.setSelection(
    isRepeated ? cycleIds(selectedIds, candidateIds) : pickFirst(host, pointer, candidateIds),
  );
}

/** A handle often lies on a neighbour, as at the corner of two walls. It keeps its record selected. */
function pickFirst(
  host: ToolHost,
  pointer: ToolPointer,
  candidateIds: readonly Id[],
): readonly Id[] {
  return findTappedHandle(host, pointer) ? getSelectedIds(host) : candidateIds.slice(0, 1);
}

/** Returns true if the tap is on a flip handle, which it flips, or on an end arrow. */
function pressControl(host: ToolHost, pointer: ToolPointer): boolean {
  const handle = findTappedHandle(host, pointer);
  if (handle?.kind === 'flip') {
    const [id] = getSelectedIds(host);
    const { key: handleKey, position } = handle;
    host.commitCommand(moveHandle({ id, handleKey, position, viewFrame: host.view.getFrame() }));
    return true;
  }
  return presentSelection(host, pointer.downPoint)
    .dimensions.flatMap(dimension => dimension.endArrows ?? [])
    .some(({ point }) => isSamePoint2(point, pointer.downPoint, getToleranceMm('handle', pointer)));
}

function findTappedHandle(host: ToolHost, pointer: ToolPointer): ViewHandle | undefined {
  const { downPoint } = pointer;
  const id = findSubjectId(host);
  const handle = findClosestHandle(
    listViewHandles(host, id),
    downPoint,
    getToleranceMm('handle', pointer),
  );
  const curve = id && findRecordCurve(host, id);
  if (handle?.kind !== 'flip' || !curve) {
    return handle;
  }
  // Zoomed out, a finger's tolerance around a flip handle reaches the wall itself.
  const curveDistance = getCurveDistance(curve, downPoint);
  return getDistance2(handle.point, downPoint) < curveDistance ? handle : undefined;
}
