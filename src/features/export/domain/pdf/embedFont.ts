import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib';
import { FONT_METRICS, measureText } from '#shared/domain/text';
import type { FontSubset } from '../font/subsetFont';

const UNITS_PER_EM = 1000;
const SYMBOLIC_FONT_FLAG = 4;
const MAXIMUM_MAPPINGS_PER_BLOCK = 100;

/** Returns the four hexadecimal digits of a glyph id or a UTF-16 code unit. */
export function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/** Embeds `subset` as a font whose character codes are its glyph ids. */
export function embedFont(context: PDFContext, subset: FontSubset): PDFRef {
  const { name, characters, file } = subset;
  const fontName = `${createSubsetTag(subset)}+${name}`;
  const descriptor = context.obj({
    Type: 'FontDescriptor',
    FontName: fontName,
    Flags: SYMBOLIC_FONT_FLAG,
    FontBBox: [-1, -0.5, 3, 1.2].map(ems => ems * UNITS_PER_EM),
    ItalicAngle: 0,
    Ascent: FONT_METRICS.ascent * UNITS_PER_EM,
    Descent: -FONT_METRICS.descent * UNITS_PER_EM,
    CapHeight: FONT_METRICS.capHeight * UNITS_PER_EM,
    StemV: 0,
    FontFile2: context.register(context.stream(file, { Length1: file.length })),
  });
  const descendantFont = context.obj({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: fontName,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    CIDToGIDMap: 'Identity',
    FontDescriptor: context.register(descriptor),
    W: [1, characters.map(character => Math.round(measureText(character, name) * UNITS_PER_EM))],
  });
  return context.register(
    context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: fontName,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendantFont)],
      ToUnicode: context.register(context.stream(formatUnicodeMap(characters))),
    }),
  );
}

/** Six capitals that tell subsets of one font apart when PDF files are merged. */
function createSubsetTag({ characters }: FontSubset): string {
  const hash = characters.reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 26 ** 6,
    0,
  );
  const codes = Array.from(
    { length: 6 },
    (_, index) => 'A'.charCodeAt(0) + (Math.floor(hash / 26 ** index) % 26),
  );
  return String.fromCharCode(...codes);
}

/** The map that makes text selectable and searchable. */
function formatUnicodeMap(characters: readonly string[]): string {
  const mappings = characters.map((character, index) => {
    const codeUnits = character.split('').map(unit => formatCode(unit.charCodeAt(0)));
    return `<${formatCode(index + 1)}> <${codeUnits.join('')}>`;
  });
  const blocks: string[] = [];
  while (mappings.length > 0) {
    const block = mappings.splice(0, MAXIMUM_MAPPINGS_PER_BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}
