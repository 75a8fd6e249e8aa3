import type { Id, RecordReader, Sheet } from '#features/model/domain';
import { createPlacement, type SheetDrawer } from '#features/sheets/application';
import { formatPartName, formatSheetName, getContentName } from '#features/sheets/domain';
import { formatScale, isDrawingView } from '#features/views/domain';
import type { DisplayList } from '#shared/domain/display-list';
import { mapJobs, type Job } from '#shared/domain/job';
import { createPage, type Page } from '../domain';

export interface ExportPage extends Page {
  /** The view, schedule or sheet. */
  readonly recordId: Id;
  readonly name: string;
  /** Present for a view that is drawn to scale. */
  readonly scaleLabel?: string;
  readonly displayList: DisplayList;
}

/** `id` is that of a view, a schedule or a sheet. */
export function getPageName(records: RecordReader, id: Id): string {
  const sheet = records.findRecord('sheets', id);
  return sheet ? formatSheetName(sheet) : getContentName(records, id);
}

/** Returns the sheet, followed by its continuation pages. */
function* drawPagesOfSheet(drawer: SheetDrawer, sheet: Sheet): Job<ExportPage[]> {
  const drawing = yield* drawer.drawSheet(sheet);
  const displayLists = [drawing.displayList, ...drawing.continuationPages];
  const count = displayLists.length;
  return displayLists.map((displayList, index) => {
    const number = formatPartName(sheet.number, { index, count }, drawer.text.translate);
    const name = formatSheetName({ ...sheet, number });
    return { ...createPage(displayList), recordId: sheet.id, name, displayList };
  });
}

function* drawPagesOfContent(drawer: SheetDrawer, recordId: Id): Job<ExportPage[]> {
  const { model } = drawer.editor;
  const displayList = yield* drawer.drawContent(createPlacement(model, recordId));
  const view = model.findRecord('views', recordId);
  const scaleLabel =
    view && isDrawingView(view) ? formatScale(view.scale, model.getProject().units) : undefined;
  const name = getContentName(model, recordId);
  return [{ ...createPage(displayList), recordId, name, scaleLabel, displayList }];
}

export function* drawExportPages(drawer: SheetDrawer, ids: readonly Id[]): Job<ExportPage[]> {
  const pageLists = yield* mapJobs(ids, id => {
    const sheet = drawer.editor.model.findRecord('sheets', id);
    return sheet ? drawPagesOfSheet(drawer, sheet) : drawPagesOfContent(drawer, id);
  });
  return pageLists.flat();
}
