// Run `npx tsx dev/fonts/generateAdvanceWidths.ts` after a font in assets/fonts changes.
import { readFileSync, writeFileSync } from 'node:fs';
import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import { format, resolveConfig } from 'prettier';
import type { FontName } from '#shared/domain/display-list';

const OUTPUT_PATH = 'src/shared/domain/text/advanceWidths.json';
const UNITS_PER_EM = 2048;
const FIRST_CODE_POINT = 0x20;
const LAST_CODE_POINT = 0xffff;

type WidthEntry = [codePoint: number, width: number];

function readWidths(canvasKit: CanvasKit, fontName: FontName): WidthEntry[] {
  const { buffer } = new Uint8Array(readFileSync(`assets/fonts/${fontName}.ttf`));
  const font = new canvasKit.Font(canvasKit.Typeface.MakeTypefaceFromData(buffer), UNITS_PER_EM);
  font.setLinearMetrics(true);
  const entries: WidthEntry[] = [];
  for (let codePoint = FIRST_CODE_POINT; codePoint <= LAST_CODE_POINT; codePoint++) {
    const isSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
    const [glyphId] = isSurrogate ? [0] : font.getGlyphIDs(String.fromCodePoint(codePoint));
    if (glyphId !== 0) {
      entries.push([codePoint, Math.round(font.getGlyphWidths([glyphId])[0])]);
    }
  }
  return entries;
}

/** Each range is its first code point, followed by the widths of consecutive code points. */
function encodeRanges(entries: readonly WidthEntry[]): number[][] {
  const ranges: number[][] = [];
  entries.forEach(([codePoint, width], index) => {
    if (entries[index - 1]?.[0] !== codePoint - 1) {
      ranges.push([codePoint]);
    }
    ranges[ranges.length - 1].push(width);
  });
  return ranges;
}

async function generateAdvanceWidths(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  const interWidths = new Map(readWidths(canvasKit, 'Inter-Regular'));
  // Noto Sans SC sets only the characters that Inter lacks, and nearly all of them are 1 em wide.
  const fallbackWidths = readWidths(canvasKit, 'NotoSansSC-Regular').filter(
    ([codePoint, width]) => !interWidths.has(codePoint) && width !== UNITS_PER_EM,
  );
  const ranges: Record<FontName, number[][]> = {
    'Inter-Regular': encodeRanges([...interWidths]),
    'Inter-SemiBold': encodeRanges(readWidths(canvasKit, 'Inter-SemiBold')),
    'NotoSansSC-Regular': encodeRanges(fallbackWidths),
  };
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  const json = JSON.stringify({ unitsPerEm: UNITS_PER_EM, ranges });
  writeFileSync(OUTPUT_PATH, await format(json, options));
}

void generateAdvanceWidths();
