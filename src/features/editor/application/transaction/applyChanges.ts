import { processEditItems, type Model, type RecordChange } from '#features/model/domain';
import { scaleProgress, type Job } from '#shared/domain/job';

/** Adds `changes` to the pending edit of `model`, without validation. */
export function* applyChanges(model: Model, changes: readonly RecordChange[]): Job<void> {
  const writes = processEditItems(changes, change => model.applyChange(change));
  yield* scaleProgress(writes, 0, 0.4);
  yield* scaleProgress(model.updateIndexInSteps(), 0.4, 1);
}
