import {
  ACadVersion,
  CadDocument,
  Circle,
  DwgLZ77AC18Decompressor,
  DwgWriter,
  TextEntity,
} from '@node-projects/acad-ts';
import fc from 'fast-check';
import { RuleError } from '#shared/domain/errors';
import { readCadFile } from '../../cad/readCadFile';
import { listPrimitives, matchRefusal } from './dxfFixtures';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 40);

/** An R2000 header lists the object map third, as a number, an offset and a size. */
const OBJECT_MAP_ADDRESS_OFFSET = 0x19 + 2 * 9 + 1;

/** `ÿ` is 0xFF, so the text is the same bytes at any bit offset. */
const TEXT = 'ÿ'.repeat(200);

function createDwg(version: keyof typeof ACadVersion): Buffer {
  const document = new CadDocument(ACadVersion[version]);
  document.entities!.add(Object.assign(new Circle(), { radius: 900 }));
  document.entities!.add(Object.assign(new TextEntity(), { value: TEXT, height: 1 }));
  return Buffer.from(DwgWriter.writeToBuffer(document));
}

function createDwgWithDamagedText(): Buffer {
  const bytes = createDwg('AC1015');
  bytes[bytes.indexOf(TEXT.slice(1), 0, 'latin1') + 10] = 0x55;
  return bytes;
}

describe('a damaged DWG', () => {
  it('is refused if its object map is zeros', () => {
    const bytes = createDwg('AC1015');
    const offset = bytes.readUInt32LE(OBJECT_MAP_ADDRESS_OFFSET);
    const size = bytes.readUInt32LE(OBJECT_MAP_ADDRESS_OFFSET + 4);

    expect(() => readCadFile(bytes.fill(0, offset, offset + size))).toThrow(
      matchRefusal('damaged'),
    );
  });

  it('fails to decompress a page that ends inside a literal count', () => {
    expect(() => DwgLZ77AC18Decompressor.decompress(new Uint8Array(16), 0, 64)).toThrow(
      'read past end',
    );
  });

  it('is imported without the object whose checksum does not match', () => {
    const { paths, texts } = listPrimitives(readCadFile(createDwgWithDamagedText()));

    expect([paths.length, texts.length]).toEqual([1, 0]);
  });

  it('is reported as damaged', () => {
    expect(readCadFile(createDwgWithDamagedText()).report.isDamaged).toBe(true);
  });
});

describe.each(['AC1014', 'AC1015', 'AC1018', 'AC1021', 'AC1032'] as const)(
  'a DWG of %s',
  version => {
    const original = createDwg(version);

    it('is not reported as damaged while it is intact', () => {
      expect(readCadFile(original).report.isDamaged).toBe(false);
    });

    it('is read or refused, whichever 64 bytes are overwritten', () => {
      const offsets = fc.integer({ min: 6, max: original.length - 64 });

      fc.assert(
        fc.property(fc.noBias(offsets), fc.constantFrom(0x00, 0x7f, 0xff), (offset, byte) => {
          try {
            readCadFile(Buffer.from(original).fill(byte, offset, offset + 64));
          } catch (error) {
            expect(error).toBeInstanceOf(RuleError);
          }
        }),
        { numRuns: RUN_COUNT },
      );
    });
  },
);
