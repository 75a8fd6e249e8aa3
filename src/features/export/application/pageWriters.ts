import type { Rasterizer } from '#features/canvas/domain';
import type { AssetStore } from '#shared/application/ports';
import type { DisplayList } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { listUsedCharacters, scaleRunner, subsetFont, writePng, writeSvg } from '../domain';
import type { RequestedSettings, FontSubset, StageRunner } from '../domain';
// The domain's index omits these two, so that Metro's inline requires load their libraries on first use.
import { writeDxf } from '../domain/dxf/writeDxf';
import { writePdf } from '../domain/pdf/writePdf';
import type { ExportPage } from './drawExportPages';

/** The share of a vector file's progress that textures and fonts take. */
const EMBEDDING_PROGRESS = 0.4;

export interface ExportContext {
  readonly assetStore: AssetStore;
  readonly runJob: StageRunner;
  createRasterizer(displayList: DisplayList): Promise<Rasterizer>;
  createTextureEmbeddingJob(displayList: DisplayList): Promise<Job<DisplayList>>;
}

export async function writePagesAsPdf(
  pages: readonly ExportPage[],
  title: string,
  context: ExportContext,
): Promise<Uint8Array> {
  const content = await embedResources(pages, context);
  return writePdf({ ...content, title }, scaleRunner(context.runJob, EMBEDDING_PROGRESS, 1));
}

/** Writes a format that holds one page. */
export async function writePage(
  page: ExportPage,
  { format, dotsPerInch }: RequestedSettings,
  context: ExportContext,
): Promise<string | Uint8Array> {
  const { displayList } = page;
  const { runJob } = context;
  if (format === 'png') {
    return runJob(writePng(displayList, dotsPerInch, await context.createRasterizer(displayList)));
  }
  if (format === 'dxf') {
    return runJob(writeDxf(displayList));
  }
  const { displayLists, fonts } = await embedResources([page], context);
  return scaleRunner(
    runJob,
    EMBEDDING_PROGRESS,
    1,
  )(writeSvg(displayLists[0], page.name, { fonts }));
}

async function embedResources(
  pages: readonly ExportPage[],
  context: ExportContext,
): Promise<{ displayLists: DisplayList[]; fonts: FontSubset[] }> {
  const displayLists: DisplayList[] = [];
  for (const [index, { displayList }] of pages.entries()) {
    const progress = (EMBEDDING_PROGRESS * index) / pages.length;
    const embeddingJob = await context.createTextureEmbeddingJob(displayList);
    displayLists.push(await scaleRunner(context.runJob, progress, progress)(embeddingJob));
  }
  const runJob = scaleRunner(context.runJob, EMBEDDING_PROGRESS, EMBEDDING_PROGRESS);
  const fonts: FontSubset[] = [];
  for (const [name, characters] of await runJob(listUsedCharacters(displayLists))) {
    const fontFile = await context.assetStore.readBytes(`fonts/${name}.ttf`);
    fonts.push(await runJob(subsetFont(name, fontFile, characters)));
  }
  return { displayLists, fonts };
}
