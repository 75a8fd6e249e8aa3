import initializeCanvasKit from 'canvaskit-wasm';
import { decodePDFRawStream, PDFDocument } from 'pdf-lib';
import { createImageMatrix } from '#shared/domain/display-list';
import {
  createTestDisplayList,
  createTestRectangle,
  createTestText,
} from '#test/builders/displayLists';
import { exportTestFile, readPdfPages, VECTOR_EXPORT_CONTEXT } from '#test/builders/exports';
import { addSheet } from '#test/builders/sheets';
import { createEditorWithWall } from '#test/builders/walls';
import { writePagesAsPdf } from '../application/pageWriters';

/** 50 × 10 mm at 1:100, rendered with 20 pixels per mm. */
const PAGE_BOUNDS = { minX: 0, minY: -500, maxX: 5000, maxY: 500 };
const [WIDTH, HEIGHT] = [1000, 200];

/** The renderers antialias edges differently. Wrong or blank glyphs overlap far less. */
const MINIMUM_INK_OVERLAP = 0.8;

/** Two pixels, white above black. */
const STRIPES_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAACCAIAAAAW4yFwAAAAEElEQVQI12P4//8/AwMDAwAR9gL+Fmdk3AAAAABJRU5ErkJggg==';

function writeTestPdf(primitives, emptyPageCount = 0) {
  const displayList = {
    ...createTestDisplayList(primitives),
    bounds: PAGE_BOUNDS,
    isWholePage: true,
  };
  const emptyPages = Array(emptyPageCount).fill({ displayList: { ...displayList, groups: [] } });
  return writePagesAsPdf([{ displayList }, ...emptyPages], 'Test', VECTOR_EXPORT_CONTEXT);
}

async function renderPixels(primitives) {
  const [page] = await readPdfPages(await writeTestPdf(primitives));
  return (await page.render({ width: WIDTH, height: HEIGHT, render: 'bitmap' })).data;
}

/** Skia draws the text from the complete font file. */
async function renderExpectedPixels(text, fontName) {
  const canvasKit = await initializeCanvasKit();
  const { buffer } = await VECTOR_EXPORT_CONTEXT.assetStore.readBytes(`fonts/${fontName}.ttf`);
  const font = new canvasKit.Font(canvasKit.Typeface.MakeTypefaceFromData(buffer), 2.5 * 20);
  font.setLinearMetrics(true);
  font.setSubpixel(true);
  font.setHinting(canvasKit.FontHinting.None);
  const surface = canvasKit.MakeSurface(WIDTH, HEIGHT);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.WHITE);
  canvas.drawText(text, 0, HEIGHT / 2, new canvasKit.Paint(), font);
  return canvas.readPixels(0, 0, surface.imageInfo());
}

/** Returns the count of pixels that are dark in both images over those that are dark in either. */
function calculateInkOverlap(first, second) {
  const greenIndexes = Array.from({ length: WIDTH * HEIGHT }, (_, index) => index * 4 + 1);
  const darkIndexes = greenIndexes.filter(index => first[index] < 128 || second[index] < 128);
  return (
    darkIndexes.filter(index => first[index] < 128 && second[index] < 128).length /
    darkIndexes.length
  );
}

function getColour(pixels, x, y) {
  const index = (y * WIDTH + x) * 4;
  return [...pixels.slice(index, index + 3)];
}

/** Returns the width in points of each closed contour on the first page. */
async function listContourWidths(pdf) {
  const document = await PDFDocument.load(pdf);
  const content = document
    .getPage(0)
    .node.Contents()
    .asArray()
    .map(ref => Buffer.from(decodePDFRawStream(document.context.lookup(ref)).decode()))
    .join('');
  const pointsPerUnit = Number(content.split(' ')[0]);
  return content.match(/(\d+ \d+ [ml] )+h/g).map(contour => {
    const xs = [...contour.matchAll(/(\d+) \d+ [ml]/g)].map(match => match[1] * pointsPerUnit);
    return Math.max(...xs) - Math.min(...xs);
  });
}

describe('PDF export', () => {
  it('draws a 5000 mm wall at 1:100 with a length of 141.732 points', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const sheetId = addSheet(editor, {
      placements: [{ viewId: 'plan-1', scale: 100, origin: { x: 100, y: 150 } }],
    });

    const { content } = await exportTestFile(editor, [sheetId], 'pdf');

    expect((await listContourWidths(content))[0]).toBeCloseTo(141.732, 3);
  });

  it('gives each sheet a page of its size', async () => {
    const { editor } = createEditorWithWall({ length: 5000 });
    const ids = [
      addSheet(editor),
      addSheet(editor, { number: 'A-102', size: 'ARCH D', orientation: 'portrait' }),
    ];

    const { content } = await exportTestFile(editor, ids, 'pdf');

    expect((await PDFDocument.load(content)).getPages().map(page => page.getSize())).toEqual([
      { width: expect.closeTo(1190.55), height: expect.closeTo(841.89) },
      { width: expect.closeTo(24 * 72), height: expect.closeTo(36 * 72) },
    ]);
  });

  it.each([
    'Seção térrea',
    'Door 900x2100 (fire)',
    'Baño pequeño',
    'Œil-de-bœuf',
    'Größe 20 m²',
    'Geïsoleerd',
    'Příčný řez',
    '一层平面图',
  ])('keeps "%s" selectable', async text => {
    const [page] = await readPdfPages(await writeTestPdf(createTestText(text)));

    expect(page.getText()).toBe(text);
  });

  it.each([
    ['Příliš žluťoučký kůň úpěl ďábelské ódy', 'Inter-Regular'],
    ['一层平面图客厅厨房卧室', 'NotoSansSC-Regular'],
  ])('renders the glyphs of "%s"', async (text, fontName) => {
    const pixels = await renderPixels(createTestText(text));

    expect(calculateInkOverlap(pixels, await renderExpectedPixels(text, fontName))).toBeGreaterThan(
      MINIMUM_INK_OVERLAP,
    );
  });

  it('embeds only the used glyphs of the 10 MB Chinese font', async () => {
    const pdf = await writeTestPdf(createTestText('一层平面图'));

    expect(pdf.length).toBeLessThan(20_000);
  });

  it('compresses one of six pages that has megabytes of lines', async () => {
    const rectangle = createTestRectangle(5000, 500);

    const pdf = await writeTestPdf(
      [{ ...rectangle, contours: Array(50_000).fill(rectangle.contours[0]) }],
      5,
    );

    expect(pdf.length).toBeLessThan(200_000);
    expect(await listContourWidths(pdf)).toHaveLength(50_000);
  });

  it('blends a translucent fill with the paper', async () => {
    const pixels = await renderPixels([
      createTestRectangle(5000, 500, { fill: { colour: 'ink', opacity: 0.2 } }),
    ]);

    expect(getColour(pixels, 500, 50)).toEqual([204, 204, 204]);
  });

  it('repeats a texture upright and tints it', async () => {
    const texture = {
      image: { key: 'stripes', base64Chunks: [STRIPES_PNG] },
      matrix: createImageMatrix({ minX: 0, minY: 0, maxX: 500, maxY: 500 }),
      tint: '#00FF00',
    };

    const pixels = await renderPixels([
      createTestRectangle(5000, 500, { fill: { colour: 'paper', texture } }),
    ]);

    expect([getColour(pixels, 750, 10), getColour(pixels, 750, 90)]).toEqual([
      [0, 255, 0],
      [0, 0, 0],
    ]);
  });
});
