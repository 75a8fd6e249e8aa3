import type { Id } from '#features/model/domain';
import { writeScheduleCsv } from '#features/schedules/domain';
import { SheetDrawer } from '#features/sheets/application';
import type { ExportedFile } from '#shared/application/ports';
import { createFileBaseName } from '#shared/domain/files';
import { getRecordLayer, MIME_TYPES, scaleRunner, type RequestedSettings } from '../domain';
import { writeZip } from '../domain/writeZip';
import { drawExportPages, getPageName, type ExportPage } from './drawExportPages';
import { writePage, writePagesAsPdf, type ExportContext } from './pageWriters';

/** The share of the progress that drawing the views takes. */
const DRAWING_PROGRESS = 0.6;

export interface ExportRequest {
  readonly drawer: SheetDrawer;
  /** One view or schedule, or any number of sheets. */
  readonly ids: readonly Id[];
  readonly settings: RequestedSettings;
}

export interface ExportResult extends ExportedFile {
  /** For a PDF: the view, schedule or sheet on each page. */
  readonly pageRecordIds?: readonly Id[];
  /** For IFC: the elements that are left out because their shape cannot be built. */
  readonly omittedIds?: readonly Id[];
}

/** Several pages in a format other than PDF become a ZIP file. */
export async function createExportFile(
  { drawer, ids, settings }: ExportRequest,
  context: ExportContext,
): Promise<ExportResult> {
  const {
    editor: { model },
    text,
  } = drawer;
  const { format } = settings;
  const subject =
    ids.length > 1 ? text.translate('fileExport:scopes.sheets') : getPageName(model, ids[0]);
  const title = `${model.getProject().name} - ${subject}`;
  if (format === 'csv') {
    const csvJob = writeScheduleCsv(model, model.getRecord('schedules', ids[0]), text);
    return createFile(title, format, await context.runJob(csvJob));
  }

  const drawingJob = drawExportPages(format === 'dxf' ? createCadDrawer(drawer) : drawer, ids);
  const pages = await scaleRunner(context.runJob, 0, DRAWING_PROGRESS)(drawingJob);
  const writingContext = { ...context, runJob: scaleRunner(context.runJob, DRAWING_PROGRESS, 1) };
  if (format === 'pdf') {
    const file = createFile(title, format, await writePagesAsPdf(pages, title, writingContext));
    return { ...file, pageRecordIds: pages.map(page => page.recordId) };
  }
  return pages.length === 1
    ? createFile(title, format, await writePage(pages[0], settings, writingContext))
    : createFile(title, 'zip', await writeArchive(pages, settings, writingContext));
}

/** Draws lines on layers, without shading or textures. */
function createCadDrawer({ editor, text }: SheetDrawer): SheetDrawer {
  return new SheetDrawer(editor, text, {
    style: 'hidden',
    getLayer: id => getRecordLayer(editor.model, id),
  });
}

async function writeArchive(
  pages: readonly ExportPage[],
  settings: RequestedSettings,
  context: ExportContext,
): Promise<Uint8Array> {
  const files: ExportedFile[] = [];
  for (const [index, page] of pages.entries()) {
    const runJob = scaleRunner(context.runJob, index / pages.length, (index + 1) / pages.length);
    files.push(
      createFile(
        page.name,
        settings.format,
        await writePage(page, settings, { ...context, runJob }),
      ),
    );
  }
  return context.runJob(writeZip(files));
}

function createFile(
  name: string,
  extension: keyof typeof MIME_TYPES,
  content: ExportedFile['content'],
): ExportedFile {
  return {
    fileName: `${createFileBaseName(name)}.${extension}`,
    mimeType: MIME_TYPES[extension],
    content,
  };
}
