import type { Job } from './Job';

/** A job that runs once. Each caller of `resume` continues it where another has left off. */
export class SharedJob<Result> {
  private outcome?: { readonly value: Result } | { readonly error: unknown };

  constructor(private readonly job: Job<Result>) {}

  *resume(): Job<Result> {
    while (!this.outcome) {
      this.runStep();
      yield;
    }
    if ('error' in this.outcome) {
      throw this.outcome.error;
    }
    return this.outcome.value;
  }

  private runStep(): void {
    try {
      const step = this.job.next();
      this.outcome = step.done ? { value: step.value } : undefined;
    } catch (error) {
      this.outcome = { error };
    }
  }
}
