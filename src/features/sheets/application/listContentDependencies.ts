import type { Editor } from '#features/editor/application';
import { TABLE_NAMES, type Id, type TableName } from '#features/model/domain';
import { findSheetReference, isPlanView, isSectionView } from '#features/views/domain';

/** The tables that change while a sheet is edited. */
const SHEET_TABLE_NAMES: readonly TableName[] = ['project', 'sheets', 'titleBlocks'];

/** Returns values that stay identical as long as the drawing of a view or schedule is valid. */
export function listContentDependencies({ model, store }: Editor, viewId: Id): unknown[] {
  const { document } = store.getState();
  const { units, northAngle, location } = model.getProject();
  const view = model.findRecord('views', viewId);
  const markedViews =
    view && isPlanView(view) ? model.listRecords('views').filter(isSectionView) : [];
  const sheetReferences = markedViews.map(({ id }) => findSheetReference(model, id));
  return [
    ...TABLE_NAMES.filter(name => !SHEET_TABLE_NAMES.includes(name)).map(name => document[name]),
    JSON.stringify([units, northAngle, location, sheetReferences]),
  ];
}
