import type { Id, RecordReader, Sheet } from '#features/model/domain';

/** Where a view is printed. */
export interface SheetReference {
  readonly sheetNumber: string;
  readonly viewNumber: number;
}

export function listSheets(records: RecordReader): Sheet[] {
  return records
    .listRecords('sheets')
    .sort((a, b) => a.number.localeCompare(b.number, undefined, { numeric: true }));
}

/** The views of a sheet are numbered from 1. Returns 0 for a schedule or a view that it lacks. */
export function getViewNumber(records: RecordReader, sheet: Sheet, viewId: Id): number {
  const viewIds = sheet.placements
    .map(placement => placement.viewId)
    .filter(id => records.findRecord('views', id));
  return viewIds.indexOf(viewId) + 1;
}

/** Refers to the first sheet that shows the view or schedule. */
export function findSheetReference(records: RecordReader, viewId: Id): SheetReference | undefined {
  const sheet = listSheets(records).find(({ placements }) =>
    placements.some(placement => placement.viewId === viewId),
  );
  return sheet && { sheetNumber: sheet.number, viewNumber: getViewNumber(records, sheet, viewId) };
}
