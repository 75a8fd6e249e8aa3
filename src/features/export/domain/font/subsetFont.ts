import type { FontName } from '#shared/domain/display-list';
import { runInBatches, type Job } from '#shared/domain/job';
import {
  CHECKSUM_ADJUSTMENT_OFFSET,
  concatenateAligned,
  createDataView,
  readFontTables,
  writeFontTables,
} from './fontTables';
import {
  CHARACTER_MAP_FORMAT,
  findGlyphId,
  HEAD_INDEX_FORMAT_OFFSET,
  HHEA_METRIC_COUNT_OFFSET,
  MISSING_GLYPH_ID,
  readMetrics,
  readOutline,
  replaceComponentIds,
} from './glyphs';

const UNCHANGED_TABLE_TAGS = ['OS/2', 'cvt ', 'fpgm', 'gasp', 'name', 'prep'];
const MAXP_GLYPH_COUNT_OFFSET = 4;
const POST_HEADER_SIZE = 32;
const POST_VERSION_WITHOUT_NAMES = 3;

/** The platform Windows and the encoding Unicode, as two 16-bit numbers. */
const WINDOWS_UNICODE_ENCODING = 0x0003_000a;

export interface FontSubset {
  readonly name: FontName;
  /** The glyph id of each is its index plus 1. */
  readonly characters: readonly string[];
  /** A complete TrueType file. */
  readonly file: Uint8Array;
}

/**
 * Copies the glyphs of `usedCharacters` into a font of their own. This replaces fontkit, which
 * blocks Hermes for 250 ms while it loads, and whose subsets have no character map for SVG.
 */
export function* subsetFont(
  name: FontName,
  fontFile: Uint8Array,
  usedCharacters: ReadonlySet<string>,
): Job<FontSubset> {
  const tables = readFontTables(fontFile);
  const characters = Array.from(usedCharacters).sort((a, b) => getCodePoint(a) - getCodePoint(b));
  const glyphIds = [MISSING_GLYPH_ID];
  yield* runInBatches(characters, character =>
    glyphIds.push(findGlyphId(tables, getCodePoint(character))),
  );

  const includeGlyph = (id: number): number =>
    glyphIds.includes(id) ? glyphIds.indexOf(id) : glyphIds.push(id) - 1;
  const outlines: Uint8Array[] = [];
  // Components lengthen `glyphIds` during the loop.
  while (outlines.length < glyphIds.length) {
    const outline = readOutline(tables, glyphIds[outlines.length]);
    replaceComponentIds(outline, includeGlyph);
    outlines.push(outline);
    yield;
  }

  const { bytes: glyf, offsets } = concatenateAligned(outlines);
  const head = copyWithField(tables.head, HEAD_INDEX_FORMAT_OFFSET, 1);
  createDataView(head).setUint32(CHECKSUM_ADJUSTMENT_OFFSET, 0);
  const file = writeFontTables({
    ...Object.fromEntries(
      Object.entries(tables).filter(([tag]) => UNCHANGED_TABLE_TAGS.includes(tag)),
    ),
    cmap: writeCharacterMap(characters),
    glyf,
    head,
    hhea: copyWithField(tables.hhea, HHEA_METRIC_COUNT_OFFSET, glyphIds.length),
    hmtx: concatenateAligned(glyphIds.map(id => readMetrics(tables, id))).bytes,
    loca: writeUint32List(offsets),
    maxp: copyWithField(tables.maxp, MAXP_GLYPH_COUNT_OFFSET, glyphIds.length),
    post: copyWithField(tables.post.subarray(0, POST_HEADER_SIZE), 0, POST_VERSION_WITHOUT_NAMES),
  });
  return { name, characters, file };
}

function getCodePoint(character: string): number {
  return character.codePointAt(0) ?? 0;
}

/** Writes one subtable, with a range for each character. */
function writeCharacterMap(characters: readonly string[]): Uint8Array {
  const ranges = characters
    .map(getCodePoint)
    .flatMap((codePoint, index) => [codePoint, codePoint, index + 1]);
  const [subtableCount, subtableOffset, language] = [1, 12, 0];
  const subtableSize = 16 + ranges.length * 4;
  return writeUint32List([
    ...[subtableCount, WINDOWS_UNICODE_ENCODING, subtableOffset],
    ...[CHARACTER_MAP_FORMAT * 2 ** 16, subtableSize, language, characters.length],
    ...ranges,
  ]);
}

function writeUint32List(values: readonly number[]): Uint8Array {
  const bytes = new Uint8Array(values.length * 4);
  const data = createDataView(bytes);
  values.forEach((value, index) => data.setUint32(index * 4, value));
  return bytes;
}

/** The field has 16 bits. */
function copyWithField(table: Uint8Array, offset: number, value: number): Uint8Array {
  const copy = new Uint8Array(table);
  createDataView(copy).setUint16(offset, value);
  return copy;
}
