import { ACadVersion, CadDocument, DwgWriter, TextEntity } from '@node-projects/acad-ts';
import { readCadFile } from '../../cad/readCadFile';
import { createDxfText, listPrimitives } from './dxfFixtures';

const DWG_CODE_PAGE_OFFSET = 0x13;

/** `bytes` come from Python's codecs. `dwgIndex` is the code page's number in a DWG header. */
const DOS_CODE_PAGES = [
  { codePage: 'DOS437', dwgIndex: 11, bytes: 'Ba\xA4o', expected: 'Baño' },
  { codePage: 'DOS850', dwgIndex: 12, bytes: '\xB5rea', expected: 'Área' },
  { codePage: 'DOS852', dwgIndex: 13, bytes: 'St\xD8ny', expected: 'Stěny' },
  { codePage: 'DOS855', dwgIndex: 14, bytes: '\xF3\xB7\xA6', expected: 'зид' },
  { codePage: 'DOS857', dwgIndex: 15, bytes: 'Giri\x9F', expected: 'Giriş' },
  { codePage: 'DOS860', dwgIndex: 16, bytes: 'Sal\x84o', expected: 'Salão' },
  { codePage: 'DOS861', dwgIndex: 17, bytes: 'B\xA1lsk\xA3r', expected: 'Bílskúr' },
  { codePage: 'DOS863', dwgIndex: 18, bytes: 'Entr\x82e', expected: 'Entrée' },
  { codePage: 'DOS864', dwgIndex: 19, bytes: '\xB1\xB2\xB3', expected: '١٢٣' },
  { codePage: 'DOS865', dwgIndex: 20, bytes: 'D\x9Br', expected: 'Dør' },
  { codePage: 'DOS869', dwgIndex: 21, bytes: '\xC6\xA2\xEB\xEE\xD6', expected: 'Πόρτα' },
  { codePage: 'DOS866', dwgIndex: 27, bytes: '\xAE\xAA\xAD\xAE', expected: 'окно' },
];

function readTexts(bytes: Uint8Array): string[] {
  return listPrimitives(readCadFile(bytes)).texts.map(({ text }) => text);
}

describe.each(DOS_CODE_PAGES)('text in $codePage', ({ codePage, dwgIndex, bytes, expected }) => {
  it('is decoded in a DXF', () => {
    const text = createDxfText({
      version: 'AC1009',
      header: [`9=$DWGCODEPAGE|3=${codePage}`],
      entities: [`0=TEXT|1=${bytes}`],
    });

    expect(readTexts(Buffer.from(text, 'latin1'))).toEqual([expected]);
  });

  it('is decoded in a DWG', () => {
    // acad-ts writes each character below U+0100 as one byte.
    const document = new CadDocument(ACadVersion.AC1015);
    document.entities!.add(Object.assign(new TextEntity(), { value: bytes, height: 1 }));
    const file = DwgWriter.writeToBuffer(document);
    file[DWG_CODE_PAGE_OFFSET] = dwgIndex;

    expect(readTexts(file)).toEqual([expected]);
  });
});
