import { RuleError } from '#shared/domain/errors';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { DefinitionTable } from '../definition';
import type { Document } from '../document';
import { loadModel } from '../loadModel';
import type { Model } from '../Model';
import { createProjectFileError } from './fileErrors';
import { parseProjectFile } from './parseProjectFile';
import { validateStructure } from './validateStructure';

/** The messages of these refusals describe a file. Those of the others describe an edit. */
const FILE_ERROR_CODES = ['newerVersion', 'danglingReference'];

export interface LoadedProject {
  readonly model: Model;
  readonly revisionId: string;
}

/** Parses and indexes `text`. Throws only a `RuleError`. */
export function* loadProjectFile(text: string, definitions: DefinitionTable): Job<LoadedProject> {
  const { document, revisionId } = yield* scaleProgress(parseProjectFile(text), 0, 0.65);
  const model = yield* scaleProgress(loadStoredDocument(document, definitions), 0.65, 1);
  return { model, revisionId };
}

/** Indexes a document that was read from storage, and can be damaged. Throws only a `RuleError`. */
export function* loadStoredDocument(document: Document, definitions: DefinitionTable): Job<Model> {
  try {
    const model = yield* scaleProgress(loadModel(document, definitions), 0, 0.9);
    yield* scaleProgress(validateStructure(model), 0.9, 1);
    return model;
  } catch (error) {
    if (error instanceof RuleError && FILE_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    throw createProjectFileError('damagedFile', `a record is invalid: ${String(error)}`);
  }
}
