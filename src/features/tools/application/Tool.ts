import type { PointerInput } from '#features/canvas/domain';
import type {
  AnnotationKind,
  Command,
  Element,
  Id,
  ModelReader,
  View,
} from '#features/model/domain';
import type { Primitive, Translate } from '#shared/domain/display-list';
import type { Point2 } from '#shared/domain/geometry';
import type { ActionId, ToolGroup, ToolId, ToolModeId, ToolValue } from '../domain';
import type { ToolHost } from './ToolHost';

export interface ToolPointer extends PointerInput {
  /** Where the contact began. It equals `point` while hovering. */
  readonly downPoint: Point2;
  /** True once the contact has left the drag tolerance. */
  readonly isDrag: boolean;
}

export type ToolPointerEvent = {
  [Phase in PointerInput['phase']]: { readonly type: Phase; readonly pointer: ToolPointer };
}[PointerInput['phase']];

export type ToolEvent =
  | ToolPointerEvent
  /** A typed value. `isFinal` is false when the user moves on to the next value. */
  | {
      readonly type: 'value';
      readonly key: string;
      readonly value: number;
      readonly isFinal: boolean;
    }
  /** Sent only while `canCancel`: discards the step in progress. */
  | { readonly type: 'cancel' }
  /** Sent only while `canFinish`. */
  | { readonly type: 'complete' }
  /** Sent only while `canUndo` or `canRedo`, in place of the document's undo or redo. */
  | { readonly type: 'undo' }
  | { readonly type: 'redo' }
  | { readonly type: 'modeChanged' }
  | { readonly type: 'selectionChanged' }
  /** Something other than the tool edited the document, such as an undo. */
  | { readonly type: 'modelChanged' };

/** What a tool shows in its current state. */
export interface ToolPresentation {
  readonly promptKey: string;
  readonly overlay?: readonly Primitive[];
  /** Typing a digit edits the first. */
  readonly values?: readonly ToolValue[];
  /** The value that must be typed next for the step to commit. The keypad moves on to it. */
  readonly missingValueKey?: string;
  /** The value whose keypad opens as soon as the pointer lifts. */
  readonly requestedValueKey?: string;
  readonly previewCommand?: Command<unknown>;
  /** False if no step is in progress, so that Cancel leaves the tool. */
  readonly canCancel?: boolean;
  readonly canFinish?: boolean;
  /** True if the tool holds uncommitted input that undo takes back first. */
  readonly canUndo?: boolean;
  readonly canRedo?: boolean;
}

export interface RunningTool {
  sendEvent(event: ToolEvent): void;
  getPresentation(): ToolPresentation;
  /** A tool that is left while this is true continues when the user returns to it. */
  hasUnfinishedSketch?(): boolean;
}

export type ToolStarter = (host: ToolHost) => RunningTool;

export interface ToolMode {
  readonly id: ToolModeId;
  /** Replaces the tool's `start`. Modes with the same starter share one running tool. */
  readonly start?: ToolStarter;
  /** False while the view has nothing for the mode to work on. */
  isAvailable?(host: ToolHost): boolean;
}

interface TableEntryBase {
  readonly group: ToolGroup;
  /** A translation key with its namespace. */
  readonly labelKey: string;
  /** Two characters in upper case. */
  readonly shortcut?: string;
  readonly viewKinds: readonly View['kind'][];
}

/** The behaviour of a tool, which the tool table gives a name and a shortcut. */
export interface ToolBehaviour {
  readonly start: ToolStarter;
  /** The first is the default. */
  readonly modes?: readonly ToolMode[];
  /** False while `modes` do not apply to the view or the selection. */
  hasModes?(host: ToolHost): boolean;
  /** True if the selection survives the activation of the tool. */
  readonly shouldKeepSelection?: boolean;
  /** The kind of annotation that the tool creates, whose options it offers. */
  readonly annotationKind?: AnnotationKind;
  /** The level of the draft in `view`. The default is `getWorkLevelId`. */
  getLevelId?(view: View, model: ModelReader): Id;
  createDraft?(model: ModelReader, levelId: Id, translate: Translate): Element;
}

export interface ToolEntry extends TableEntryBase {
  readonly id: ToolId;
  readonly tool: ToolBehaviour;
}

export interface ActionEntry extends TableEntryBase {
  readonly id: ActionId;
  readonly isSelectionRequired?: boolean;
  run(host: ToolHost): void;
}

export type ToolTableEntry = ToolEntry | ActionEntry;
