import type { StoreApi } from 'zustand/vanilla';
import type { PointerInput } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { Annotation, Command, Element, Id, ParameterValue } from '#features/model/domain';
import type { ViewContext } from '#features/views/domain';
import type { KeyInput } from '#shared/application/ports';
import type { Primitive } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import type { ActionId, ToolId, ToolModeId, ValueEntry, ValueLabel } from '../../domain';
import type { ToolEntry } from '../Tool';
import type { ToolEnvironment, WorkspaceRequest } from '../ToolHost';

export interface ToolState {
  readonly toolId: ToolId;
  readonly modeIds: readonly ToolModeId[];
  readonly modeId: ToolModeId | null;
  /** What to do next: a translation key with its namespace. */
  readonly promptKey: string;
  readonly canFinish: boolean;
  /** These cover both the tool's uncommitted input and the document's history. */
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  readonly canPaste: boolean;
  /** True if any tool holds a sketch that is not in the document yet. */
  readonly hasUnfinishedSketch: boolean;
  /** The element that the tool will create. It is not in the model. */
  readonly draft: Element | null;
  /** The options of the annotation that the tool will create. */
  readonly annotationDraft: Annotation | null;
  /** In view coordinates, with stroke widths, dashes and text sizes in screen points. */
  readonly overlay: readonly Primitive[];
  /** The outlines of the selection, under `overlay`. Pointer movements do not change them. */
  readonly highlight: readonly Primitive[];
  readonly values: readonly ValueLabel[];
  readonly entry: ValueEntry | null;
  /** The edit that a commit would make now, for the 3D view. */
  readonly previewCommand: Command<unknown> | undefined;
}

export interface ToolSessionOptions {
  readonly editor: Editor;
  readonly environment: ToolEnvironment;
  /** A refusal of a typed value goes to `entry.error` instead. */
  onRefusal(error: RuleError): void;
  /** Receives anything that a tool or command throws. The session stays usable. */
  onError(error: unknown): void;
  onRequest(request: WorkspaceRequest): void;
  /** Without it, every pointer event updates the store at once. */
  requestFrame?(callback: () => void): void;
}

/** Turns pointer, key and keypad input into commands, for one open project. */
export interface ToolSession {
  readonly store: Omit<StoreApi<ToolState>, 'setState'>;
  /** Activates a tool or runs an action. Does nothing if it does not work in the current view. */
  activateTool(id: ToolId | ActionId): void;
  /** Activates a tool that is not in the tool table, because it carries data of its own. */
  activateEntry(entry: ToolEntry): void;
  setMode(modeId: ToolModeId): void;
  setDraftType(typeId: Id): void;
  setDraftParameter(key: string, value: ParameterValue): void;
  handlePointer(input: PointerInput): void;
  handleKey(input: KeyInput): void;
  openEntry(valueKey: string): void;
  setEntryText(text: string): void;
  /** Applies the entry and closes it. */
  confirmEntry(): void;
  /** Applies the entry and opens the next value. */
  advanceEntry(): void;
  /** Closes the entry; otherwise cancels the step; otherwise returns to the select tool. */
  cancelInput(): void;
  finishTool(): void;
  undo(): void;
  redo(): void;
  setView(view: ViewContext): void;
  setEnvironment(changes: Partial<ToolEnvironment>): void;
  /** Must be called when the view's drawing has changed, since highlights come from it. */
  refreshOverlay(): void;
  dispose(): void;
}
