import { findDefinition, isEntryPinned, type Id, type RecordEntry } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { ignoreRuleError } from '#shared/domain/errors';
import { listEditableEntries, projectHandles, type ViewHandle } from '../../domain';
import type { ToolHost } from '../ToolHost';

export function getSelectedIds({ editor }: ToolHost): readonly Id[] {
  return editor.store.getState().selectedIds;
}

/** Returns the selected records that the modify commands apply to. */
export function listSelectedEntries(host: ToolHost): RecordEntry[] {
  return listEditableEntries(host.editor.model, getSelectedIds(host), host.view.getView().id);
}

export function listEditableIds(host: ToolHost): Id[] {
  return listSelectedEntries(host).map(entry => entry.record.id);
}

/** Levels move only on their own, because elements that moved with them would move twice. */
export function listMovableIds(host: ToolHost): Id[] {
  const entries = listSelectedEntries(host);
  const hasElements = entries.some(({ table }) => table === 'elements');
  return entries
    .filter(({ table }) => table !== 'levels' || !hasElements)
    .map(({ record }) => record.id);
}

/** Elements are turned and reshaped in plan only, and annotations in the plane of any view. */
export function isInViewPlane({ editor, view }: ToolHost, id: Id): boolean {
  return isPlanView(view.getView()) || editor.model.findRecord('annotations', id) !== undefined;
}

export function listPlanarIds(host: ToolHost): Id[] {
  return listMovableIds(host).filter(id => isInViewPlane(host, id));
}

/** Returns the record that has handles and dimensions: the only selected one, if the view shows it. */
export function findSubjectId(host: ToolHost): Id | undefined {
  const ids = getSelectedIds(host);
  if (ids.length !== 1) {
    return undefined;
  }
  const { regions, polylines } = host.view.getRecordOutline(ids[0]);
  return regions.length + polylines.length > 0 ? ids[0] : undefined;
}

/** A pinned record has none. */
export function listViewHandles(host: ToolHost, id: Id | undefined): ViewHandle[] {
  const { model, definitions } = host.editor;
  const entry = id && model.locateRecord(id);
  if (!entry || isEntryPinned(entry)) {
    return [];
  }
  const frame = host.view.getFrame();
  const handles = ignoreRuleError(() =>
    findDefinition(definitions, entry)?.getHandles?.(entry.record, model, frame),
  );
  return projectHandles(handles ?? [], frame, host.getEnvironment().mmPerPoint);
}

/** Returns the line or arc in plan of a record that has one. */
export function findRecordCurve({ editor }: ToolHost, id: Id, point?: Point2): Curve | undefined {
  const entry = editor.model.locateRecord(id);
  return entry && findDefinition(editor.definitions, entry)?.getCurve?.(entry.record, point);
}

export function findHostId({ editor }: ToolHost, id: Id): Id | null | undefined {
  const entry = editor.model.locateRecord(id);
  return entry && findDefinition(editor.definitions, entry)?.getHostId?.(entry.record);
}
