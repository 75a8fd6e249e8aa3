import { strToU8, zipSync } from 'fflate';
import { MAXIMUM_FILE_SIZE_BYTES } from '#shared/application/ports';
import { extractIfcSource } from '../ifc/extractIfcSource';

const DIRECTORY_SIGNATURE = 'PK\x01\x02';
const ORIGINAL_SIZE_OFFSET = 24;

function createStepFile(schema = 'IFC4') {
  return strToU8(
    `ISO-10303-21;HEADER;FILE_SCHEMA(('${schema}'));ENDSEC;DATA;ENDSEC;END-ISO-10303-21;`,
  );
}

function createOversizedArchive() {
  const archive = Buffer.from(zipSync({ 'model.ifc': createStepFile() }, { level: 0 }));
  const offset = archive.indexOf(DIRECTORY_SIGNATURE) + ORIGINAL_SIZE_OFFSET;
  archive.writeUInt32LE(MAXIMUM_FILE_SIZE_BYTES + 1, offset);
  return archive;
}

test.each(['IFC2X3', 'IFC4', 'IFC4X3'])('accepts the schema %s', schema => {
  expect(extractIfcSource(createStepFile(schema))).toEqual(createStepFile(schema));
});

test('finds the model among the entries of an archive', () => {
  const archive = zipSync({
    '__MACOSX/._Model.IFC': strToU8('metadata'),
    'notes.txt': strToU8('notes'),
    'Model.IFC': createStepFile(),
  });
  expect([...extractIfcSource(archive)]).toEqual([...createStepFile()]);
});

test.each([
  ['an empty file', 'empty', new Uint8Array()],
  ['plain text', 'notIfc', strToU8('Dear client')],
  ['a file saved as UTF-16', 'utf16', Buffer.from('\uFEFFISO-10303-21;HEADER;', 'utf16le')],
  ['a STEP file of a machine part', 'notIfc', createStepFile('AUTOMOTIVE_DESIGN')],
  ['a file that ends in its header', 'truncated', createStepFile().subarray(0, 20)],
  ['a file that ends in its data', 'truncated', createStepFile().subarray(0, -20)],
  ['half of an archive', 'truncated', zipSync({ 'a.ifc': createStepFile() }).subarray(0, 60)],
  ['an archive without a model', 'noModelInArchive', zipSync({ 'a.txt': strToU8('notes') })],
  ['an archive that declares an oversized model', 'fileTooLarge', createOversizedArchive()],
])('refuses %s as %s', (_description, code, bytes) => {
  expect(() => extractIfcSource(bytes)).toThrow(expect.objectContaining({ code }));
});

test('names an obsolete schema', () => {
  expect(() => extractIfcSource(createStepFile('IFC2X2_FINAL'))).toThrow(
    expect.objectContaining({ code: 'unsupportedSchema', parameters: { schema: 'IFC2X2_FINAL' } }),
  );
});
