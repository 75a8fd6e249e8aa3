import { createStore } from 'zustand/vanilla';
import { prepareJournalEntry, type Model } from '#features/model/domain';
import { startJob, type RunningJob } from '#shared/application/jobs';
import { scaleProgress, type Job } from '#shared/domain/job';

export interface Edit<Value> {
  /** Writes to the pending edit of `model`. It can be called again, and yields only if it is large. */
  applyTo(model: Model): Job<Value>;
  /** Ends the pending edit of the editor's own model. */
  commitResult(value: Value): void;
}

export interface LargeEditState {
  /** From 0 to 1 while a large edit runs. */
  readonly progress?: number;
  /** The refusal or defect that ended the last large edit. */
  readonly error?: unknown;
}

/**
 * Runs edits in time slices, one after the other. Each works on a copy of the model, so that views
 * and saving never see a part of it, and cancelling it needs no rollback.
 */
export class LargeEditQueue {
  readonly store = createStore<LargeEditState>(() => ({}));
  private edits: Edit<unknown>[] = [];
  private runningJob?: RunningJob<void>;

  constructor(private readonly model: Model) {
    // A commit, such as that of a camera, outdates the working copy.
    model.subscribe(() => this.runningJob && this.startFirstEdit());
  }

  get isRunning(): boolean {
    return this.edits.length > 0;
  }

  addEdit(edit: Edit<unknown>): void {
    this.edits.push(edit);
    if (!this.runningJob) {
      this.startFirstEdit();
    }
  }

  cancelEdits(): void {
    this.endEdits({});
  }

  private startFirstEdit(): void {
    if (!this.isRunning) {
      this.endEdits({});
      return;
    }
    this.runningJob?.cancel();
    const job: RunningJob<void> = startJob(this.runEdit(this.edits[0]), {
      onProgress: progress => this.runningJob === job && this.store.setState({ progress }),
    });
    this.runningJob = job;
    this.store.setState({ progress: 0 }, true);
    job.outcome.catch((error: unknown) => this.endEdits({ error }));
  }

  private *runEdit(edit: Edit<unknown>): Job<void> {
    const { model } = this;
    const workingCopy = yield* scaleProgress(model.createWorkingCopy(), 0, 0.1);
    workingCopy.beginEdit();
    const value = yield* scaleProgress(edit.applyTo(workingCopy), 0.1, 0.9);
    yield* scaleProgress(prepareJournalEntry(workingCopy.getPendingChange().recordChanges), 0.9, 1);
    this.runningJob = undefined;
    this.edits.shift();
    model.adoptEdit(workingCopy);
    edit.commitResult(value);
    this.startFirstEdit();
  }

  /** The waiting edits are dropped too, because they were meant for the result of the first. */
  private endEdits(state: LargeEditState): void {
    this.runningJob?.cancel();
    this.runningJob = undefined;
    this.edits = [];
    this.store.setState(state, true);
  }
}
