import type { ToolPointer, ToolPresentation } from '../../Tool';
import type { ValueEvent } from '../applyTypedValue';

/** A tool between two contacts, such as one that has its first pick. It is immutable. */
export interface Stage {
  getPresentation(): ToolPresentation;
  /** Returns undefined where lifting the pointer would do nothing. */
  findTransition(pointer: ToolPointer): Transition | undefined;
  /** Returns undefined to stay in this stage. */
  applyValue?(event: ValueEvent): Stage | undefined;
  /** Called only while the stage's presentation has `canCancel`. */
  cancel?(): Stage;
  /** Called only while the stage's presentation has `canFinish`. Returns undefined to stay. */
  complete?(): Stage | undefined;
}

/** What lifting the pointer at one position would do. */
export interface Transition {
  /** Its members replace those of the stage's presentation. */
  getPreview?(): Partial<ToolPresentation>;
  /** Replaces `findTransition` for the rest of the contact. */
  followPointer?(pointer: ToolPointer): Transition;
  /** Returns undefined to stay in the current stage, as after a refusal. */
  commit(): Stage | undefined;
}
