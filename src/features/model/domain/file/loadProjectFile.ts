import { RuleError } from '#shared/domain/errors';
import { scaleProgress, type Job } from '#shared/domain/job';
import type { DefinitionTable } from '../definition';
import { loadModel } from '../loadModel';
import type { Model } from '../Model';
import { createProjectFileError } from './fileErrors';
import { parseProjectFile } from './parseProjectFile';
import { validateModel } from './validateModel';

/** The messages of these refusals describe a file. Those of the others describe an edit. */
const FILE_ERROR_CODES = ['newerVersion', 'danglingReference'];

export interface LoadedProject {
  readonly model: Model;
  readonly revisionId: string;
}

/** Parses, indexes and validates `text`. Throws only a `RuleError`. */
export function* loadProjectFile(text: string, definitions: DefinitionTable): Job<LoadedProject> {
  const { document, revisionId } = yield* scaleProgress(parseProjectFile(text), 0, 0.6);
  try {
    const model = yield* scaleProgress(loadModel(document, definitions), 0.6, 0.85);
    yield* scaleProgress(validateModel(model), 0.85, 1);
    return { model, revisionId };
  } catch (error) {
    if (error instanceof RuleError && FILE_ERROR_CODES.includes(error.code)) {
      throw error;
    }
    throw createProjectFileError('damagedFile', `a record is invalid: ${String(error)}`);
  }
}
