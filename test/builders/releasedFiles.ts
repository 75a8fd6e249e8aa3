import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseProjectFile } from '#features/model/domain';
import { completeJob } from '#shared/domain/job';
import { createTestEditor } from './createTestEditor';

/** The files in test/fixtures were written by released versions. Never regenerate or edit them. */
export function readReleasedFile(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

/** A small project with a record of every table, category, view kind and annotation kind. */
export function openVersion1Project() {
  const text = readReleasedFile('version1.lintel');
  return createTestEditor(completeJob(parseProjectFile(text)).document);
}
