import type { Id, RecordReader } from '#features/model/domain';
import { createPlacement, type SheetDrawer } from '#features/sheets/application';
import { formatSheetName, getContentName } from '#features/sheets/domain';
import { formatScale, isDrawingView } from '#features/views/domain';
import type { DisplayList } from '#shared/domain/display-list';
import { scaleProgress, type Job } from '#shared/domain/job';
import { createPage, type Page } from '../domain';

export interface ExportPage extends Page {
  readonly name: string;
  /** Present for a view that is drawn to scale. */
  readonly scaleLabel: string | undefined;
  readonly displayList: DisplayList;
}

/** `id` is that of a view, a schedule or a sheet. */
export function getPageName(records: RecordReader, id: Id): string {
  const sheet = records.findRecord('sheets', id);
  return sheet ? formatSheetName(sheet) : getContentName(records, id);
}

export function* drawExportPage(drawer: SheetDrawer, id: Id): Job<ExportPage> {
  const { model } = drawer.editor;
  const sheet = model.findRecord('sheets', id);
  const displayList = sheet
    ? (yield* drawer.drawSheet(sheet)).displayList
    : yield* drawer.drawContent(createPlacement(model, id));
  const view = model.findRecord('views', id);
  const scaleLabel =
    view && isDrawingView(view) ? formatScale(view.scale, model.getProject().units) : undefined;
  return { ...createPage(displayList), name: getPageName(model, id), scaleLabel, displayList };
}

export function* drawExportPages(drawer: SheetDrawer, ids: readonly Id[]): Job<ExportPage[]> {
  const pages: ExportPage[] = [];
  for (const [index, id] of ids.entries()) {
    pages.push(
      yield* scaleProgress(
        drawExportPage(drawer, id),
        index / ids.length,
        (index + 1) / ids.length,
      ),
    );
  }
  return pages;
}
