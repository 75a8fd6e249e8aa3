import { createCadFileError, type CadDrawing } from '#features/underlays/domain/cad';
import { flattenDrawing, type CadSource } from '#features/underlays/domain/flatten';
import { createFileError, MAXIMUM_FILE_SIZE_BYTES } from '#shared/application/ports';
import { RuleError } from '#shared/domain/errors';
import { readDwg } from './dwg/readDwg';
import { readDxf } from './dxf/readDxf';

/** The share of the progress that parsing takes. */
const PARSING_PROGRESS = 0.7;

const DWG_SIGNATURE_LENGTH = 6;

/** Reads a text DXF, a binary DXF or a DWG. The content decides, whatever the file's name. */
export function readCadFile(
  bytes: Uint8Array,
  onProgress: (progress: number) => void = () => {},
): CadDrawing {
  if (bytes.length > MAXIMUM_FILE_SIZE_BYTES) {
    throw createFileError(
      'fileTooLarge',
      `${bytes.length} bytes exceed ${MAXIMUM_FILE_SIZE_BYTES}`,
    );
  }
  if (bytes.length === 0) {
    throw createCadFileError('empty', 'the file has 0 bytes');
  }
  const source = readSource(bytes, progress => onProgress(progress * PARSING_PROGRESS));
  onProgress(PARSING_PROGRESS);
  return flattenDrawing(source);
}

function readSource(bytes: Uint8Array, onProgress: (progress: number) => void): CadSource {
  const signature = String.fromCharCode(...bytes.subarray(0, DWG_SIGNATURE_LENGTH));
  const dwgVersion = /^(AC\d{4}|[AM]C\d\.\d+)/.exec(signature)?.[0];
  try {
    return dwgVersion ? readDwg(bytes, dwgVersion, onProgress) : readDxf(bytes, onProgress);
  } catch (error) {
    throw error instanceof RuleError ? error : createCadFileError('damaged', String(error));
  }
}
