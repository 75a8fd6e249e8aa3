/** A step also includes the derivation that exceeds this, so it is less than a job's slice. */
const STEP_BUDGET_MS = 2;

/** Limits the time that one step of `readInSteps` spends on new cache entries. */
export class StepBudget {
  /** Counts only completed derivations, whose values are kept, so every step makes progress. */
  private elapsedMs = 0;
  /** Stays true even if a caller of `measureRun` catches its error. */
  isInterrupted = false;

  /** Calls `runDerivation`, or throws if the budget is spent. Calls can be nested. */
  measureRun<Value>(runDerivation: () => Value): Value {
    const { elapsedMs } = this;
    if (elapsedMs >= STEP_BUDGET_MS) {
      this.isInterrupted = true;
      throw new Error(`the step has spent ${elapsedMs} ms of its budget of ${STEP_BUDGET_MS} ms`);
    }
    const startTime = Date.now();
    const value = runDerivation();
    this.elapsedMs = elapsedMs + Date.now() - startTime;
    return value;
  }
}
