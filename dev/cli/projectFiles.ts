import { existsSync, readFileSync, statSync } from 'node:fs';
import { nanoid } from 'nanoid';
import {
  loadProjectFile,
  serializeProjectFile,
  type Document,
  type Model,
} from '#features/model/domain';
import { RECORD_DEFINITIONS } from '#features/projects/domain';
import { createFileError, MAXIMUM_FILE_SIZE_BYTES } from '#shared/application/ports';
import { completeJob } from '#shared/domain/job';

export function readInputFile(path: string): string {
  if (!existsSync(path)) {
    throw createFileError('fileMissing', `"${path}" does not exist`);
  }
  if (statSync(path).size > MAXIMUM_FILE_SIZE_BYTES) {
    throw createFileError('fileTooLarge', `"${path}" exceeds ${MAXIMUM_FILE_SIZE_BYTES} bytes`);
  }
  return readFileSync(path, 'utf8');
}

export function readModel(path: string): Model {
  return completeJob(loadProjectFile(readInputFile(path), RECORD_DEFINITIONS)).model;
}

export function serializeDocument(document: Document): string {
  return completeJob(serializeProjectFile({ document, revisionId: nanoid() }));
}
