import { existsSync, readFileSync, statSync } from 'node:fs';
import { nanoid } from 'nanoid';
import { serializeProjectFile, type Document } from '#features/model/domain';
import { createFileError, MAXIMUM_FILE_SIZE_BYTES } from '#shared/application/ports';
import { completeJob } from '#shared/domain/job';

export function readInputFile(path: string): Buffer {
  if (!existsSync(path)) {
    throw createFileError('fileMissing', `"${path}" does not exist`);
  }
  if (statSync(path).size > MAXIMUM_FILE_SIZE_BYTES) {
    throw createFileError('fileTooLarge', `"${path}" exceeds ${MAXIMUM_FILE_SIZE_BYTES} bytes`);
  }
  return readFileSync(path);
}

export function serializeDocument(document: Document): string {
  return completeJob(serializeProjectFile({ document, revisionId: nanoid() }));
}
