import { runCommandInSteps, type Command, type Id, type Model } from '#features/model/domain';
import { scaleProgress, type Job } from '#shared/domain/job';
import { createTransaction } from './createTransaction';
import { deleteUnusedChunks } from './deleteUnusedChunks';
import { updateDependents } from './updateDependents';
import { validateTransaction } from './validateTransaction';

/** Adds `command` and its consequences to the pending edit of `model`. Throws a refusal. */
export function* applyCommand<Value>(
  model: Model,
  command: Command<Value>,
  createId: () => Id,
): Job<Value> {
  const transaction = createTransaction(model, createId);
  const value = yield* scaleProgress(runCommandInSteps(command, transaction), 0, 0.3);
  yield* scaleProgress(updateDependents(model, transaction), 0.3, 0.6);
  yield* scaleProgress(deleteUnusedChunks(model, transaction), 0.6, 0.65);
  yield* scaleProgress(validateTransaction(model, transaction), 0.65, 1);
  return value;
}
