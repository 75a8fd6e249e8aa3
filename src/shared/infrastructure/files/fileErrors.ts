import { createFileError, type FileErrorCode } from '#shared/application/ports';

const NATIVE_FILE_ERROR_CODES: readonly FileErrorCode[] = [
  'diskFull',
  'fileMissing',
  'fileTooLarge',
  'permissionDenied',
];

/** React Native does not always reject with an instance of `Error`. */
function getErrorProperty(error: unknown, name: 'code' | 'message'): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, name) : undefined;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return getErrorProperty(error, 'code') === code;
}

/** Converts a rejection of `operation` to the error that the user sees. */
export async function mapFileErrors<Result>(
  fallbackCode: FileErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const code = NATIVE_FILE_ERROR_CODES.find(candidate => hasErrorCode(error, candidate));
    throw createFileError(code ?? fallbackCode, String(getErrorProperty(error, 'message')));
  }
}
