import { getElementDefinition } from '#features/elements/domain';
import type { Id, ModelReader, View } from '#features/model/domain';
import { findAppearance, isPlanView, type RecordOutline } from '#features/views/domain';

/** A quicker `getRecordOutline` that leaves out openings, for an element on the level of a plan. */
export function findFootprintOutline(
  records: ModelReader,
  view: View,
  recordId: Id,
): RecordOutline | undefined {
  const element = records.findRecord('elements', recordId);
  if (!isPlanView(view) || element?.levelId !== view.levelId) {
    return undefined;
  }
  const model = findAppearance(records, view, element)?.model;
  const regions = model && getElementDefinition(element.category).getFootprint?.(element, model);
  return regions && { regions, polylines: [] };
}
