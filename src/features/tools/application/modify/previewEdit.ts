import { findFootprintOutline, getRecordOutline } from '#features/drawing/domain';
import type { Command, Id, ModelReader } from '#features/model/domain';
import type { RecordOutline } from '#features/views/domain';
import type { ColourRole, Primitive } from '#shared/domain/display-list';
import { createTranslation, type Transform2 } from '#shared/domain/geometry';
import { drawOutline, transformOutline, type TemporaryDimension } from '../../domain';
import { findHostId } from '../select/selectionQueries';
import type { ToolHost } from '../ToolHost';

/** These limits bound the work of one pointer event, whatever the size of the selection. */
const MAXIMUM_EXACT_RECORD_COUNT = 4;
const MAXIMUM_OUTLINE_COUNT = 200;
const MAXIMUM_SCENE_RECORD_COUNT = 60;

export interface PendingEdit {
  readonly command: Command<unknown>;
  readonly ids: readonly Id[];
  /** Replaces the outlines of `ids`, for records that the view does not show. */
  readonly outlines?: readonly RecordOutline[];
  /** Approximates each result as a transform of the outlines of `ids`, in view coordinates. */
  readonly transforms: readonly Transform2[];
}

interface EditPreview {
  readonly overlay: Primitive[];
  readonly values: TemporaryDimension[];
}

/**
 * Draws the exact result of a small edit, with the neighbours that it stretches, and otherwise its
 * approximation. `listValues` reads the edited model, so only an exact preview has values.
 */
export function previewEdit(
  host: ToolHost,
  edit: PendingEdit,
  listValues?: (model: ModelReader) => TemporaryDimension[],
): EditPreview {
  if (countEditedRecords(host, edit) > MAXIMUM_EXACT_RECORD_COUNT) {
    return { overlay: drawApproximation(host, edit, 'accent'), values: [] };
  }
  const view = host.view.getView();
  const { text } = host.getEnvironment();
  const result = host.editor.previewTransaction(edit.command, ({ model, change }) => {
    const changedIds = new Set<Id | null | undefined>(change.recordChanges.map(({ id }) => id));
    // The openings of a stretched wall change their offsets only to stay where they are.
    const outlines = change.recordChanges
      .filter(({ id }) => !changedIds.has(findHostId(host, id)))
      .map(({ id, before }) => {
        const isNeighbour = before !== undefined && !edit.ids.includes(id);
        const footprint = isNeighbour ? findFootprintOutline(model, view, id) : undefined;
        return footprint ?? getRecordOutline(model, view, id, text);
      });
    return {
      overlay: outlines.flatMap(outline => drawOutline(outline)),
      values: listValues?.(model) ?? [],
    };
  });
  return result.isSuccess
    ? result.value
    : { overlay: drawApproximation(host, edit, 'error'), values: [] };
}

/** Returns the records that a small edit changes, such as the neighbours that it stretches. */
export function listChangedIds(host: ToolHost, edit: PendingEdit): Id[] {
  if (countEditedRecords(host, edit) > MAXIMUM_EXACT_RECORD_COUNT) {
    return [];
  }
  const result = host.editor.previewTransaction(edit.command, ({ change }) => change.recordChanges);
  return result.isSuccess ? result.value.map(({ id }) => id) : [];
}

/** Returns the command for the 3D view, unless running it would stall the pointer. */
export function findSceneCommand(host: ToolHost, edit: PendingEdit): Command<unknown> | undefined {
  return countEditedRecords(host, edit) <= MAXIMUM_SCENE_RECORD_COUNT ? edit.command : undefined;
}

/** A level moves every element of its storey. */
function countEditedRecords({ editor }: ToolHost, { ids, transforms }: PendingEdit): number {
  return ids.some(id => editor.model.findRecord('levels', id))
    ? Infinity
    : ids.length * transforms.length;
}

export function listPreviewOutlines({ view }: ToolHost, ids: readonly Id[]): RecordOutline[] {
  return ids.slice(0, MAXIMUM_OUTLINE_COUNT).map(id => view.getRecordOutline(id));
}

function drawApproximation(host: ToolHost, edit: PendingEdit, colour: ColourRole): Primitive[] {
  const { transforms, outlines = listPreviewOutlines(host, edit.ids) } = edit;
  return transforms
    .slice(0, Math.ceil(MAXIMUM_OUTLINE_COUNT / outlines.length))
    .flatMap(transform =>
      outlines.flatMap(outline => drawOutline(transformOutline(outline, transform), colour)),
    );
}

/** Returns an edit that no transform approximates. A refusal marks the records where they are. */
export function createReshapeEdit(ids: readonly Id[], command: Command<unknown>): PendingEdit {
  return { command, ids, transforms: [createTranslation({ x: 0, y: 0 })] };
}
