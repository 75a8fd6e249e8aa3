import { tagElements } from '#features/annotations/application';
import {
  arrangeTags,
  createAnnotationError,
  findRoomAt,
  isTagged,
  placeTag,
} from '#features/annotations/domain';
import type { Id } from '#features/model/domain';
import { calculateModelBounds } from '#features/views/domain';
import { INFINITE_BOUNDS } from '#shared/domain/geometry';
import { completeJob } from '#shared/domain/job';
import { drawOutline } from '../../../domain';
import type { Transition } from '../../machines/stage/Stage';
import { pickAtContact } from '../../select/picking';
import { listSelectedEntries } from '../../select/selectionQueries';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import {
  createAnnotationTransition,
  createRefusedTransition,
  getHostContext,
} from './createAnnotationTransition';
import { createContactTool } from './createContactTool';

export const TAG_TOOL = createContactTool('tag', 'annotations:prompts.tag', findTagTransition);

/** Tags the selected elements, or else every room, door and window that the view shows. */
export function tagAll(host: ToolHost): void {
  const selectedIds = listSelectedEntries(host).flatMap(({ table, record }) =>
    table === 'elements' ? record.id : [],
  );
  host.commitCommand(
    tagElements(
      host.getAnnotationDraft('tag'),
      selectedIds.length > 0 ? selectedIds : listShownIds(host),
      host.getEnvironment().text,
    ),
  );
}

function listShownIds({ editor: { model }, view }: ToolHost): Id[] {
  const openingIds = view
    .pickRecordsInBounds(calculateModelBounds(model, view.getFrame()), 'crossing')
    .flatMap(id => model.findRecord('elements', id) ?? [])
    .filter(({ category }) => category === 'door' || category === 'window')
    .map(({ id }) => id);
  return [...model.searchElements(INFINITE_BOUNDS, ['room']).map(({ id }) => id), ...openingIds];
}

function findTagTransition(host: ToolHost, pointer: ToolPointer): Transition | undefined {
  const draft = host.getAnnotationDraft('tag');
  const [tag] = listTargetIds(host, pointer).flatMap(
    id =>
      (pointer.isDrag
        ? placeTag(getHostContext(host), { ...draft, hasLeader: true }, id, pointer.point)
        : placeTag(getHostContext(host), draft, id)) ?? [],
  );
  if (!tag) {
    return undefined;
  }
  const [{ elementId }] = tag.refs;
  if (!pointer.isDrag && isTagged(host.editor.model, elementId, tag.viewId)) {
    return createRefusedTransition(
      host,
      createAnnotationError(
        'alreadyTagged',
        `element "${elementId}" has a tag in view "${tag.viewId}"`,
      ),
    );
  }
  return createAnnotationTransition(
    host,
    pointer.isDrag
      ? [tag]
      : completeJob(arrangeTags(getHostContext(host), [tag], host.getEnvironment().text)),
    drawOutline(host.view.getRecordOutline(elementId)),
  );
}

/** A section does not draw rooms. The one that it cuts comes before the wall that is seen beyond. */
function listTargetIds(host: ToolHost, pointer: ToolPointer): Id[] {
  const ids = pickAtContact(host, pointer);
  if (host.view.getView().kind !== 'section') {
    return ids;
  }
  const otherIds = ids.filter(
    id => host.editor.model.findRecord('elements', id)?.category !== 'wall',
  );
  const room = findRoomAt(getHostContext(host), pointer.downPoint);
  return room ? [...otherIds, room.id] : ids;
}
