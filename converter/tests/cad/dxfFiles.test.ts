import { MAXIMUM_FILE_SIZE_BYTES } from '#shared/application/ports';
import { readCadFile } from '../../cad/readCadFile';
import {
  createBlock,
  createDxfText,
  listPrimitives,
  matchRefusal,
  readContent,
  UNIT_LINE,
} from './dxfFixtures';

const TEXT = createDxfText({
  header: ['9=$INSUNITS|70=6'],
  tables: ['0=LAYER|2=Stěny|62=1'],
  blocks: [createBlock('A', [UNIT_LINE], '10=5|20=5')],
  entities: ['0=INSERT|2=A|8=Stěny', '0=TEXT|1=999|40=1'],
});

/** Returns a drawing with one red circle of radius 2.5. */
function createBinaryDxf(codeSize: number): Buffer {
  const encodeText = (text: string) => Buffer.from(`${text}\0`);
  const groups: [number, Uint8Array][] = [
    [0, encodeText('SECTION')],
    [2, encodeText('ENTITIES')],
    [0, encodeText('CIRCLE')],
    [62, Uint8Array.of(1, 0)],
    [40, new Uint8Array(Float64Array.of(2.5).buffer)],
    [0, encodeText('ENDSEC')],
    [0, encodeText('EOF')],
  ];
  const parts = groups.flatMap(([code, value]) => [
    Uint8Array.of(code, 0).slice(0, codeSize),
    value,
  ]);
  return Buffer.concat([encodeText('AutoCAD Binary DXF\r\n\u001A'), ...parts]);
}

describe('forms of a DXF file', () => {
  it.each([
    ['CRLF', TEXT.replace(/\n/g, '\r\n')],
    ['CR', TEXT.replace(/\n/g, '\r')],
    ['a byte order mark', `\uFEFF${TEXT}`],
    ['a comment before each group', TEXT.replace(/.*\n.*\n/g, '999\nEOF\n$&')],
    ['padded group codes', TEXT.replace(/(.*)\n(.*\n)/g, '  $1 \n$2')],
    ['blank lines at both ends', `\n${TEXT}\n\n\u001A`],
    ['no EOF group', TEXT.replace('0\nEOF\n', '')],
  ])('reads the same drawing with %s', (_, text) => {
    expect(readCadFile(Buffer.from(text))).toEqual(readCadFile(Buffer.from(TEXT)));
  });

  it.each([
    { version: 'AC1015', codePage: 'ANSI_1250', bytes: '\x53\x74\xEC\x6E\x79', expected: 'Stěny' },
    { version: 'AC1015', codePage: 'ANSI_936', bytes: '\xC7\xBD\xCC\xE5', expected: '墙体' },
    { version: 'AC1021', codePage: 'ANSI_1250', bytes: 'St\xC4\x9Bny', expected: 'Stěny' },
  ])('decodes $version with $codePage', ({ version, codePage, bytes, expected }) => {
    const text = createDxfText({
      version,
      header: [`9=$DWGCODEPAGE|3=${codePage}`],
      entities: [`0=TEXT|8=${bytes}|1=${bytes}`],
    });

    const drawing = readCadFile(Buffer.from(text, 'latin1'));

    expect(drawing.layers).toMatchObject([{ name: expected }]);
    expect(listPrimitives(drawing).texts).toMatchObject([{ text: expected }]);
  });

  it.each([1, 2])('reads a binary file whose codes have %i bytes', codeSize => {
    expect(readCadFile(createBinaryDxf(codeSize))).toEqual(
      readContent({ entities: ['0=CIRCLE|62=1|40=2.5'] }),
    );
  });
});

describe('refused files', () => {
  it.each([
    ['empty', ''],
    ['empty', '\uFEFF\r\n'],
    ['notCad', '%PDF-1.7\n1 0 obj\n'],
    ['notCad', '10\n20\n30\n40\n'],
    ['damaged', TEXT.replace('0\nINSERT', 'INSERT')],
  ])('refuses as %s (%#)', (code, text) => {
    expect(() => readCadFile(Buffer.from(text))).toThrow(matchRefusal(code));
  });

  it.each([
    ['text', Buffer.from(TEXT)],
    ['binary', createBinaryDxf(2)],
  ])('refuses a %s file that is cut anywhere before the end of its entities', (_, bytes) => {
    for (let length = 22; length < bytes.indexOf('ENDSEC', bytes.indexOf('ENTITIES')); length++) {
      expect(() => readCadFile(bytes.subarray(0, length))).toThrow(matchRefusal('truncated'));
    }
  });

  it('names an unsupported version', () => {
    expect(() => readContent({ version: 'AC1006', entities: [UNIT_LINE] })).toThrow(
      matchRefusal('unsupportedDxfVersion', { version: 'R10 (AC1006)' }),
    );
  });

  it('refuses a file over the size limit', () => {
    expect(() => readCadFile(new Uint8Array(MAXIMUM_FILE_SIZE_BYTES + 1))).toThrow(
      matchRefusal('fileTooLarge'),
    );
  });
});
