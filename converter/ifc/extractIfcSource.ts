import { unzipSync, type UnzipFileInfo } from 'fflate';
import { createIfcFileError } from '#features/ifc/application';
import { createFileError, MAXIMUM_FILE_SIZE_BYTES } from '#shared/application/ports';

const ZIP_SIGNATURE = 'PK';
const UTF16_SIGNATURE = Array.from('ISO-10303-21').join('\0');
/** The length of the start and of the end in which the STEP markers are searched. */
const SEARCH_BYTE_COUNT = 65_536;
const SUPPORTED_SCHEMA_PATTERN = /^IFC(2X3|4)/;
const SCHEMA_SUFFIX_PATTERN = /(FILE_SCHEMA\s*\([^']*'IFC\d(?:X\d)?)([_ ][^']*')/i;

/** Returns the STEP content of an .ifc or .ifczip file, or refuses the file with the cause. */
export function extractIfcSource(bytes: Uint8Array): Uint8Array {
  validateSize(bytes.length);
  const isArchive = decodeLatin1(bytes.subarray(0, ZIP_SIGNATURE.length)) === ZIP_SIGNATURE;
  const source = isArchive ? inflateModel(bytes) : bytes;
  if (source.length === 0) {
    throw createIfcFileError('empty', 'the source has 0 bytes');
  }
  validateHeader(decodeLatin1(source.subarray(0, SEARCH_BYTE_COUNT)));
  // web-ifc opens a truncated file without an error, and omits the missing elements.
  if (!/END-ISO-10303-21\s*;/.test(decodeLatin1(source.subarray(-SEARCH_BYTE_COUNT)))) {
    throw createIfcFileError('truncated', 'END-ISO-10303-21 is missing');
  }
  return removeSchemaSuffix(source);
}

/** web-ifc refuses most names of addenda and corrigenda, such as IFC4_ADD2 and IFC4X3_TC1. */
function removeSchemaSuffix(source: Uint8Array): Uint8Array {
  const match = SCHEMA_SUFFIX_PATTERN.exec(decodeLatin1(source.subarray(0, SEARCH_BYTE_COUNT)));
  if (!match) {
    return source;
  }
  const [, prefix, suffix] = match;
  const copy = new Uint8Array(source);
  copy.set(new TextEncoder().encode("'".padEnd(suffix.length)), match.index + prefix.length);
  return copy;
}

function validateHeader(header: string): void {
  if (header.includes(UTF16_SIGNATURE)) {
    throw createIfcFileError('utf16', 'ISO-10303-21 is encoded as UTF-16');
  }
  if (!/ISO-10303-21\s*;/.test(header)) {
    throw createIfcFileError('notIfc', 'ISO-10303-21 is missing');
  }
  const schema = /FILE_SCHEMA\s*\([^']*'([^']*)'/i.exec(header)?.[1].toUpperCase();
  if (schema === undefined) {
    const code = header.includes('ENDSEC') ? 'damaged' : 'truncated';
    throw createIfcFileError(code, 'FILE_SCHEMA is missing');
  }
  if (!schema.startsWith('IFC')) {
    throw createIfcFileError('notIfc', `FILE_SCHEMA is "${schema}"`);
  }
  if (!SUPPORTED_SCHEMA_PATTERN.test(schema)) {
    throw createIfcFileError('unsupportedSchema', `FILE_SCHEMA is "${schema}"`, { schema });
  }
}

/** fflate inflates into a buffer of the declared size, so a false size cannot exceed the limit. */
function inflateModel(archive: Uint8Array): Uint8Array {
  const entry = listEntries(archive).find(
    ({ name }) => /\.ifc$/i.test(name) && !name.startsWith('__MACOSX/'),
  );
  if (!entry) {
    throw createIfcFileError('noModelInArchive', 'no entry of the archive ends in .ifc');
  }
  validateSize(entry.originalSize);
  try {
    return unzipSync(archive, { filter: ({ name }) => name === entry.name })[entry.name];
  } catch (error) {
    throw createIfcFileError('damaged', `cannot inflate "${entry.name}": ${String(error)}`);
  }
}

function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(archive, {
      filter: entry => {
        entries.push(entry);
        return false;
      },
    });
  } catch (error) {
    // The directory is at the end of an archive.
    throw createIfcFileError('truncated', `cannot read the ZIP directory: ${String(error)}`);
  }
  return entries;
}

function validateSize(byteCount: number): void {
  if (byteCount > MAXIMUM_FILE_SIZE_BYTES) {
    throw createFileError('fileTooLarge', `the source has ${byteCount} bytes`);
  }
}

function decodeLatin1(bytes: Uint8Array): string {
  return new TextDecoder('latin1').decode(bytes);
}
