import { strToU8, zlibSync } from 'fflate';
import { PDFDocument, PDFName, type PDFContext, type PDFRef } from 'pdf-lib';
import type { DisplayList, Primitive } from '#shared/domain/display-list';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import type { FontSubset } from '../font/subsetFont';
import type { JobRunner } from '../JobRunner';
import { createPage } from '../Page';
import { ContentWriter, POINTS_PER_MM } from './ContentWriter';
import { embedFont, formatCode } from './embedFont';
import { embedImages } from './embedImages';
import { PageResources, type DocumentResources, type EmbeddedFont } from './PageResources';

/** A page's content is a list of streams of about this size, each compressed in one short step. */
const CHARACTERS_PER_STREAM = 12_000;
const CONTOURS_PER_STEP = 200;
const OBJECTS_PER_TICK = 10;

interface PdfContent {
  readonly title: string;
  /** One for each page, as `createTextureEmbeddingJob` returns them. */
  readonly displayLists: readonly DisplayList[];
  readonly fonts: readonly FontSubset[];
}

export async function writePdf(
  { title, displayLists, fonts }: PdfContent,
  runJob: JobRunner,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  pdf.setTitle(title);
  pdf.setCreator('Lintel');
  // A viewer that shrank the pages to its printer's margins would falsify the scale.
  pdf.catalog.set(PDFName.of('ViewerPreferences'), context.obj({ PrintScaling: 'None' }));
  const resources = {
    context,
    fonts: Object.fromEntries(fonts.map(font => [font.name, createEmbeddedFont(context, font)])),
    images: await embedImages(pdf, displayLists, runJob),
  };
  await runJob(addPages(pdf, displayLists, resources));
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}

function createEmbeddedFont(context: PDFContext, subset: FontSubset): EmbeddedFont {
  return {
    ref: embedFont(context, subset),
    codesByCharacter: new Map(
      subset.characters.map((character, index) => [character, formatCode(index + 1)]),
    ),
  };
}

function* addPages(
  pdf: PDFDocument,
  displayLists: readonly DisplayList[],
  resources: DocumentResources,
): Job<void> {
  const { length } = displayLists;
  for (const [index, displayList] of displayLists.entries()) {
    yield* scaleProgress(
      addPage(pdf, displayList, resources),
      index / length,
      (index + 1) / length,
    );
  }
}

function* addPage(
  pdf: PDFDocument,
  displayList: DisplayList,
  documentResources: DocumentResources,
): Job<void> {
  const { width, height, bounds } = createPage(displayList);
  const resources = new PageResources(documentResources);
  const writer = new ContentWriter(
    resources,
    { x: bounds.minX, y: bounds.minY },
    displayList.scale,
  );
  const parts = yield* formatPrimitives(
    displayList.groups.flatMap(group => group.primitives),
    writer,
  );
  const streams = yield* writeStreams(pdf.context, parts);
  const { node } = pdf.addPage([width * POINTS_PER_MM, height * POINTS_PER_MM]);
  node.set(PDFName.Contents, pdf.context.obj(streams));
  node.set(PDFName.Resources, resources.createDictionary());
}

function* formatPrimitives(primitives: readonly Primitive[], writer: ContentWriter): Job<string[]> {
  const parts = [writer.prologue];
  for (const primitive of primitives) {
    if (primitive.kind === 'text') {
      parts.push(writer.formatText(primitive));
    } else if (primitive.contours.length > 0) {
      const { contours, isClosed } = primitive;
      const [before, after] = writer.formatPaint(primitive);
      parts.push(before);
      for (let index = 0; index < contours.length; index += CONTOURS_PER_STEP) {
        const batch = contours.slice(index, index + CONTOURS_PER_STEP);
        parts.push(batch.map(contour => writer.formatContour(contour, isClosed)).join(''));
        yield;
      }
      parts.push(after);
    }
    yield;
  }
  return parts;
}

function* writeStreams(context: PDFContext, parts: readonly string[]): Job<PDFRef[]> {
  const streams: PDFRef[] = [];
  let text = '';
  function writeStream(): void {
    const bytes = zlibSync(strToU8(text, true), { level: 1 });
    streams.push(context.register(context.stream(bytes, { Filter: 'FlateDecode' })));
    text = '';
  }
  function appendPart(part: string): void {
    if (text.length >= CHARACTERS_PER_STREAM) {
      writeStream();
    }
    text += part;
  }
  yield* runInBatches(parts, appendPart, 3);
  writeStream();
  return streams;
}
