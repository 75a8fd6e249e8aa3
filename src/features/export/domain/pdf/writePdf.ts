import { strToU8, zlibSync } from 'fflate';
import { PDFDocument, PDFName, type PDFContext, type PDFRef } from 'pdf-lib';
import { sumBy } from '#shared/domain/collections';
import type { DisplayList, Primitive } from '#shared/domain/display-list';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { FontSubset } from '../font/subsetFont';
import { formatContours } from '../formatContours';
import type { StageRunner } from '../StageRunner';
import { createPage } from '../Page';
import { ContentWriter, POINTS_PER_MM } from './ContentWriter';
import { embedFont, formatCode } from './embedFont';
import { embedImages } from './embedImages';
import { PageResources, type DocumentResources, type EmbeddedFont } from './PageResources';

/** A page's content is a list of streams of about this size, each written in one short step. */
const CHARACTERS_PER_STREAM = 6000;
const LINE_OPERATOR = ' l ';
const OBJECTS_PER_TICK = 10;

/** Compression takes 1.3 s per MB on Hermes. It is worth that only where the file would be large. */
const MAXIMUM_UNCOMPRESSED_BYTES = 6_000_000;

/** The share of a page's progress that formatting its content takes. */
const FORMATTING_PROGRESS = 0.5;

interface PdfContent {
  readonly title: string;
  /** One for each page, as `createTextureEmbeddingJob` returns them. */
  readonly displayLists: readonly DisplayList[];
  readonly fonts: readonly FontSubset[];
}

export async function writePdf(
  { title, displayLists, fonts }: PdfContent,
  runJob: StageRunner,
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
      addPage(pdf, displayList, resources, MAXIMUM_UNCOMPRESSED_BYTES / length),
      index / length,
      (index + 1) / length,
    );
  }
}

function* addPage(
  pdf: PDFDocument,
  displayList: DisplayList,
  documentResources: DocumentResources,
  maximumUncompressedBytes: number,
): Job<void> {
  const { width, height, bounds } = createPage(displayList);
  const resources = new PageResources(documentResources);
  const writer = new ContentWriter(
    resources,
    { x: bounds.minX, y: bounds.minY },
    displayList.scale,
  );
  const primitives = displayList.groups.flatMap(group => group.primitives);
  const parts = yield* scaleProgress(formatPrimitives(primitives, writer), 0, FORMATTING_PROGRESS);
  const writingJob = writeStreams(pdf.context, parts, maximumUncompressedBytes);
  const streams = yield* scaleProgress(writingJob, FORMATTING_PROGRESS, 1);
  const { node } = pdf.addPage([width * POINTS_PER_MM, height * POINTS_PER_MM]);
  node.set(PDFName.Contents, pdf.context.obj(streams));
  node.set(PDFName.Resources, resources.createDictionary());
}

function* formatPrimitives(primitives: readonly Primitive[], writer: ContentWriter): Job<string[]> {
  const parts = [writer.prologue];
  for (const [index, primitive] of primitives.entries()) {
    if (primitive.kind === 'text') {
      parts.push(writer.formatText(primitive));
    } else if (primitive.contours.length > 0) {
      const { contours, isClosed } = primitive;
      const [before, after] = writer.formatPaint(primitive);
      const texts = yield* formatContours(contours, batch =>
        batch.map(contour => writer.formatContour(contour, isClosed)).join(''),
      );
      parts.push(before, ...texts, after);
    }
    yield (index + 1) / primitives.length;
  }
  return parts;
}

function* writeStreams(
  context: PDFContext,
  parts: readonly string[],
  maximumUncompressedBytes: number,
): Job<PDFRef[]> {
  const streams: PDFRef[] = [];
  const byteCount = sumBy(parts, part => part.length);
  const shouldCompress = byteCount > maximumUncompressedBytes;
  function writeStream(text: string): void {
    const bytes = strToU8(text, true);
    const stream = shouldCompress
      ? context.stream(zlibSync(bytes, { level: 1 }), { Filter: 'FlateDecode' })
      : context.stream(bytes);
    streams.push(context.register(stream));
  }
  let pendingText = '';
  let writtenByteCount = 0;
  for (const part of parts) {
    pendingText += part;
    while (pendingText.length >= CHARACTERS_PER_STREAM) {
      const endIndex = findStreamEnd(pendingText);
      writeStream(pendingText.slice(0, endIndex));
      pendingText = pendingText.slice(endIndex);
      writtenByteCount += endIndex;
      yield writtenByteCount / byteCount;
    }
  }
  writeStream(pendingText);
  return streams;
}

/** One contour can be longer than many streams, so a stream can end after any of its points. */
function findStreamEnd(text: string): number {
  const index = text.indexOf(LINE_OPERATOR, CHARACTERS_PER_STREAM);
  return index < 0 ? text.length : index + LINE_OPERATOR.length;
}
