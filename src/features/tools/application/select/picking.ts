import type { Id } from '#features/model/domain';
import { pickUnderlays } from '#features/underlays/domain';
import { isSectionView } from '#features/views/domain';
import { calculateBounds2, isPointInRegion, type Point2 } from '#shared/domain/geometry';
import { drawSelectionBox, getToleranceMm } from '../../domain';
import type { Stage, Transition } from '../machines/stage/Stage';
import type { ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { addOverheadIds } from './addOverheadIds';

/** Returns the records where the contact began, the most likely target first. */
export function pickAtContact({ view }: ToolHost, pointer: ToolPointer): Id[] {
  return view.pickRecords(pointer.downPoint, getToleranceMm('pick', pointer));
}

/** Like `pickAtContact`, followed by the underlays there. A pinned one ignores contacts. */
export function pickSelectableAtContact(host: ToolHost, pointer: ToolPointer): Id[] {
  const radius = getToleranceMm('pick', pointer);
  const underlays = pickUnderlays(
    host.editor.model,
    host.view.getView(),
    pointer.downPoint,
    radius,
  );
  return pickAtContact(host, pointer).concat(
    underlays.filter(({ pinned }) => !pinned).map(({ id }) => id),
  );
}

/** Returns the section or elevation whose marker has its head at `point`. */
export function findMarkerHeadId({ editor, view }: ToolHost, point: Point2): Id | undefined {
  return view
    .pickRecords(point, 0)
    .flatMap(id => editor.model.findRecord('views', id) ?? [])
    .filter(marked => marked.id !== view.getView().id && isSectionView(marked))
    .find(({ id }) =>
      view.getRecordOutline(id).regions.some(region => isPointInRegion(point, region)),
    )?.id;
}

/** A box that is drawn to the right takes what it encloses; to the left, also what it crosses. */
export function createBoxTransition(
  host: ToolHost,
  pointer: ToolPointer,
  selectIds: (ids: readonly Id[]) => Stage | undefined,
): Transition {
  const { downPoint, point } = pointer;
  const bounds = calculateBounds2([downPoint, point]);
  const mode = point.x >= downPoint.x ? 'window' : 'crossing';
  return {
    getPreview: () => ({ overlay: [drawSelectionBox(bounds, mode)], values: [] }),
    followPointer: nextPointer => createBoxTransition(host, nextPointer, selectIds),
    commit: () => {
      // A tap on a head opens its view, so a drag from it selects the marker.
      const markerId = findMarkerHeadId(host, downPoint);
      return selectIds(
        markerId
          ? [markerId]
          : addOverheadIds(host, host.view.pickRecordsInBounds(bounds, mode), bounds),
      );
    },
  };
}
