import { invertRecordChanges, type RecordChange } from '#features/model/domain';
import { rebaseChange } from './rebaseChange';

const MAXIMUM_UNDO_STEP_COUNT = 200;

type Step = readonly RecordChange[];

/** The undo and redo stacks. */
export class History {
  private undoSteps: Step[] = [];
  private redoSteps: Step[] = [];

  get canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  get canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  addStep(changes: Step): void {
    this.undoSteps = [...this.undoSteps, changes].slice(-MAXIMUM_UNDO_STEP_COUNT);
    this.redoSteps = [];
  }

  extendLastStep(changes: Step): void {
    this.addStep((this.undoSteps.pop() ?? []).concat(changes));
  }

  /** Makes every step keep the values of `edit`, which is not a step itself. */
  rebaseSteps(edit: RecordChange): void {
    const rebaseStep = (step: Step): Step => step.map(change => rebaseChange(change, edit));
    this.undoSteps = this.undoSteps.map(rebaseStep);
    this.redoSteps = this.redoSteps.map(rebaseStep);
  }

  listUndoChanges(): Step {
    return invertRecordChanges(this.undoSteps[this.undoSteps.length - 1] ?? []);
  }

  listRedoChanges(): Step {
    return this.redoSteps[this.redoSteps.length - 1] ?? [];
  }

  recordUndo(): void {
    moveLastStep(this.undoSteps, this.redoSteps);
  }

  recordRedo(): void {
    moveLastStep(this.redoSteps, this.undoSteps);
  }
}

function moveLastStep(source: Step[], target: Step[]): void {
  const step = source.pop();
  if (step) {
    target.push(step);
  }
}
