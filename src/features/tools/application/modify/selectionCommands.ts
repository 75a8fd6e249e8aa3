import { copyToClipboard, setPinned } from '#features/editor/application';
import { findDefinition } from '#features/model/domain';
import { calculateModelBounds, isPlanView } from '#features/views/domain';
import { expandBounds2 } from '#shared/domain/geometry';
import { findCreationToolId, findOutlineCentre } from '../../domain';
import { addOverheadIds } from '../select/addOverheadIds';
import { listEditableIds, listSelectedEntries } from '../select/selectionQueries';
import type { ToolHost } from '../ToolHost';
import { listPreviewOutlines } from './previewEdit';

/** The bounds of the model leave out the property lines around it. */
const SITE_MARGIN_MM = 1_000_000;

export function pinSelection(host: ToolHost): void {
  host.commitCommand(setPinned(listEditableIds(host), true));
}

export function unpinSelection(host: ToolHost): void {
  host.commitCommand(setPinned(listEditableIds(host), false));
}

export function createSimilar(host: ToolHost): void {
  const entries = listSelectedEntries(host);
  const toolId = findCreationToolId(entries);
  if (toolId) {
    host.activateTool(toolId, entries[0].record.id);
  }
}

/** Selects the elements that a box around the whole view would take, without datums and markers. */
export function selectAll(host: ToolHost): void {
  const { editor, view } = host;
  const bounds = expandBounds2(calculateModelBounds(editor.model, view.getFrame()), SITE_MARGIN_MM);
  const ids = addOverheadIds(host, view.pickRecordsInBounds(bounds, 'crossing'), bounds);
  host.activateTool('select');
  editor.setSelection(ids.filter(id => editor.model.findRecord('elements', id)));
}

/** A paste is horizontal, so a pasted level would coincide with its original. */
export function copySelectionToClipboard(host: ToolHost): void {
  const { editor, view } = host;
  const ids = listEditableIds(host).filter(id => !editor.model.findRecord('levels', id));
  const clipboard = copyToClipboard(editor, ids);
  const [entry] = clipboard.entries;
  if (!entry) {
    return;
  }
  const outlines = isPlanView(view.getView()) ? listPreviewOutlines(host, ids) : undefined;
  const points = findDefinition(editor.definitions, entry)?.getPinnedPoints?.(
    entry.record,
    editor.model,
  );
  const { x, y } = points?.[0] ?? findOutlineCentre(outlines ?? []) ?? { x: 0, y: 0 };
  host.setClipboard({ clipboard, basePoint: { x, y }, outlines });
}

export function requestCopyToLevels(host: ToolHost): void {
  const ids = listEditableIds(host).filter(id => host.editor.model.findRecord('elements', id));
  if (ids.length > 0) {
    host.sendRequest({ type: 'copyToLevels', ids });
  }
}
