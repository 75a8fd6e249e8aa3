import type { Clipboard, Editor, ExistingElementEdit } from '#features/editor/application';
import type {
  AnnotationKind,
  AnnotationOf,
  Category,
  Command,
  ElementOf,
  Id,
  RecordChange,
  View,
} from '#features/model/domain';
import type { AppSettings } from '#features/settings/domain';
import type { RecordOutline, ViewContext } from '#features/views/domain';
import type { TextContext } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import type { Point2 } from '#shared/domain/geometry';
import type { UnitFormat } from '#shared/domain/units';
import type { ToolId, ToolModeId } from '../domain';

/** Something that only the workspace can do. */
export type WorkspaceRequest =
  | { readonly type: 'openView'; readonly viewId: Id }
  | { readonly type: 'setViewStyle'; readonly style: View['style'] }
  /** The workspace asks, then runs `deleteRecords(ids)`. `hostedCount` is 0 for a view's marker. */
  | { readonly type: 'confirmDelete'; readonly ids: readonly Id[]; readonly hostedCount: number }
  /** The workspace asks, then keeps the edit, undoes it or runs `replaceExistingElements`. */
  | { readonly type: 'confirmExistingEdit'; readonly edit: ExistingElementEdit }
  /** The workspace asks for the levels, then runs `copyToLevels`. */
  | { readonly type: 'copyToLevels'; readonly ids: readonly Id[] }
  /** The workspace asks for the words, then creates the text. */
  | { readonly type: 'enterText'; readonly draft: AnnotationOf<'text'> }
  | { readonly type: 'openThreeDView' }
  /** Shows a camera beside the drawing, which stays open. */
  | { readonly type: 'showCamera'; readonly viewId: Id }
  /** Fits the plan to an underlay. */
  | { readonly type: 'showUnderlay'; readonly underlayId: Id }
  | { readonly type: 'editSectionBox' }
  | { readonly type: 'showSun' }
  | { readonly type: 'reportSketchKept' }
  | { readonly type: 'reportCeilingPlaced' }
  | { readonly type: 'zoomToFit' }
  | { readonly type: 'save' }
  | { readonly type: 'showShortcuts' }
  | { readonly type: 'showViewSettings' };

export interface ToolEnvironment {
  /** The zoom, as view mm per screen point. */
  readonly mmPerPoint: number;
  readonly settings: Pick<AppSettings, 'snapping' | 'disabledSnapKinds'>;
  readonly format: UnitFormat;
  readonly text: TextContext;
  /** The view that hiding applies to, if not the tools' own: a 3D view that covers the drawing. */
  readonly activeViewId?: Id;
}

/** An accepted command, which a later command can replace within the same undo step. */
export interface Commit<Value = unknown> {
  /** Missing while a large edit runs, and for good if that is cancelled or refused. */
  result?: { readonly value: Value; readonly recordChanges: readonly RecordChange[] };
}

export interface ClipboardContent {
  readonly clipboard: Clipboard;
  /** The point in plan that the pointer positions. */
  readonly basePoint: Point2;
  /** Present if the records were copied in a plan. */
  readonly outlines?: readonly RecordOutline[];
}

/** What the session offers to a tool or an action. A tool restarts when the view changes. */
export interface ToolHost {
  readonly editor: Editor;
  readonly view: ViewContext;
  getEnvironment(): ToolEnvironment;
  getModeId(): ToolModeId | null;
  getDraft<C extends Category>(category: C): ElementOf<C>;
  getAnnotationDraft<Kind extends AnnotationKind>(kind: Kind): AnnotationOf<Kind>;
  /** Returns undefined after reporting a refusal. `replacedCommit` is reverted first. */
  commitCommand<Value>(
    command: Command<Value>,
    replacedCommit?: Commit,
    onCommit?: (value: Value) => void,
  ): Commit<Value> | undefined;
  getClipboard(): ClipboardContent | undefined;
  setClipboard(content: ClipboardContent): void;
  reportRefusal(error: RuleError): void;
  sendRequest(request: WorkspaceRequest): void;
  /** With `templateId`, the tool's draft takes the type and options of that record. */
  activateTool(toolId: ToolId, templateId?: Id): void;
}
