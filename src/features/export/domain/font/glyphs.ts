import { createDataView, type FontTables } from './fontTables';

/** Byte offsets within the table that each name starts with. */
export const HEAD_INDEX_FORMAT_OFFSET = 50;
export const HHEA_METRIC_COUNT_OFFSET = 34;

export const MISSING_GLYPH_ID = 0;

/** The `cmap` format that covers all of Unicode. Each bundled font has it. */
export const CHARACTER_MAP_FORMAT = 12;

const GLYPH_HEADER_SIZE = 10;
const MORE_COMPONENTS_FLAG = 0x20;
const COMPONENT_BASE_SIZE = 6;
/** The flags for word arguments and for the three kinds of scale, with the bytes that each adds. */
const COMPONENT_EXTRA_SIZES = [
  [0x01, 2],
  [0x08, 2],
  [0x40, 4],
  [0x80, 8],
];

export function findGlyphId({ cmap }: FontTables, codePoint: number): number {
  const data = createDataView(cmap);
  const subtableOffset = Array.from({ length: data.getUint16(2) }, (_, index) =>
    data.getUint32(8 + index * 8),
  ).find(offset => data.getUint16(offset) === CHARACTER_MAP_FORMAT);
  if (subtableOffset === undefined) {
    throw new Error(`cmap must have a subtable of format ${CHARACTER_MAP_FORMAT}`);
  }
  let lowIndex = 0;
  let highIndex = data.getUint32(subtableOffset + 12) - 1;
  while (lowIndex <= highIndex) {
    const index = Math.floor((lowIndex + highIndex) / 2);
    const rangeOffset = subtableOffset + 16 + index * 12;
    const firstCodePoint = data.getUint32(rangeOffset);
    if (codePoint < firstCodePoint) {
      highIndex = index - 1;
    } else if (codePoint > data.getUint32(rangeOffset + 4)) {
      lowIndex = index + 1;
    } else {
      return data.getUint32(rangeOffset + 8) + codePoint - firstCodePoint;
    }
  }
  return MISSING_GLYPH_ID;
}

/** Returns a copy of the glyph's entry in the `glyf` table. */
export function readOutline({ head, loca, glyf }: FontTables, glyphId: number): Uint8Array {
  const offsets = createDataView(loca);
  const hasLongOffsets = createDataView(head).getUint16(HEAD_INDEX_FORMAT_OFFSET) === 1;
  const getOffset = (id: number): number =>
    hasLongOffsets ? offsets.getUint32(id * 4) : offsets.getUint16(id * 2) * 2;
  return new Uint8Array(glyf.subarray(getOffset(glyphId), getOffset(glyphId + 1)));
}

/** Returns the glyph's advance width and left side bearing, as an entry of the `hmtx` table. */
export function readMetrics({ hhea, hmtx }: FontTables, glyphId: number): Uint8Array {
  // Glyphs after the last full entry share its width, and have only a bearing.
  const entryIndex = Math.min(
    glyphId,
    createDataView(hhea).getUint16(HHEA_METRIC_COUNT_OFFSET) - 1,
  );
  const widthOffset = entryIndex * 4;
  const bearingOffset = widthOffset + 2 + (glyphId - entryIndex) * 2;
  return Uint8Array.of(
    hmtx[widthOffset],
    hmtx[widthOffset + 1],
    hmtx[bearingOffset],
    hmtx[bearingOffset + 1],
  );
}

/** Replaces the glyph ids that a composite `outline`, such as that of "č", refers to. */
export function replaceComponentIds(
  outline: Uint8Array,
  getNewId: (glyphId: number) => number,
): void {
  const data = createDataView(outline);
  let hasComponent = outline.length > 0 && data.getInt16(0) < 0;
  let offset = GLYPH_HEADER_SIZE;
  while (hasComponent) {
    const flags = data.getUint16(offset);
    data.setUint16(offset + 2, getNewId(data.getUint16(offset + 2)));
    offset += COMPONENT_EXTRA_SIZES.reduce(
      (size, [flag, extraSize]) => (hasFlag(flags, flag) ? size + extraSize : size),
      COMPONENT_BASE_SIZE,
    );
    hasComponent = hasFlag(flags, MORE_COMPONENTS_FLAG);
  }
}

function hasFlag(flags: number, flag: number): boolean {
  return Math.floor(flags / flag) % 2 === 1;
}
