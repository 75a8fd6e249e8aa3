import type { PointerInput } from '#features/canvas/domain';
import { createScopedEditor, type Editor } from '#features/editor/application';
import type {
  Annotation,
  Category,
  Command,
  Element,
  ElementOf,
  Id,
  ParameterValue,
} from '#features/model/domain';
import type { ViewContext } from '#features/views/domain';
import { RuleError } from '#shared/domain/errors';
import type { ActionId, ToolId, ToolModeId } from '../../domain';
import { getWorkLevelId } from '../getWorkLevelId';
import type { ToolEntry, ToolEvent, ToolMode, ToolPresentation, ToolStarter } from '../Tool';
import type { ClipboardContent, Commit, ToolEnvironment, ToolHost } from '../ToolHost';
import { listToolEntries, SELECT_ENTRY } from '../toolTable';
import { AnnotationDrafts } from './AnnotationDrafts';
import { runCommit } from './commits';
import { ContactTracker } from './ContactTracker';
import { ModeSelection } from './ModeSelection';
import { ToolDrafts } from './ToolDrafts';
import type { ToolSessionOptions } from './ToolSession';
import { UnfinishedSketches, type StartedTool, type ToolTarget } from './UnfinishedSketches';

/** Starts the active tool in the current view and mode, and is its `ToolHost`. */
export class ToolRunner {
  environment: ToolEnvironment;
  view?: ViewContext;
  activeEntry: ToolEntry = SELECT_ENTRY;
  draft: Element | null = null;
  annotationDraft: Annotation | null = null;
  clipboard?: ClipboardContent;
  private viewId?: Id;
  private readonly modeSelection = new ModeSelection();
  private startedTool?: StartedTool;
  private isCommitting = false;
  /** Works in the phase and design options of the open view. */
  private readonly scopedEditor: Editor;
  private readonly drafts: ToolDrafts;
  private readonly annotationDrafts: AnnotationDrafts;
  private readonly contacts = new ContactTracker();
  private readonly sketches = new UnfinishedSketches();

  constructor(private readonly options: ToolSessionOptions) {
    this.environment = options.environment;
    this.scopedEditor = createScopedEditor(
      options.editor,
      () => (this.viewId && options.editor.model.findRecord('views', this.viewId)) || {},
    );
    this.drafts = new ToolDrafts(options.editor.model);
    this.annotationDrafts = new AnnotationDrafts(options.editor.model);
  }

  listModes(): readonly ToolMode[] {
    const { modes = [], hasModes } = this.activeEntry.tool;
    const host = this.view && this.createHost(this.view);
    if (!host) {
      return modes;
    }
    return hasModes?.(host) === false ? [] : modes.filter(mode => mode.isAvailable?.(host) ?? true);
  }

  getMode(): ToolMode | undefined {
    return this.modeSelection.findMode(this.listModes());
  }

  getPresentation(): ToolPresentation {
    const presentation = this.hasView() ? this.startedTool?.tool.getPresentation() : undefined;
    return presentation ?? { promptKey: 'tools:prompts.select' };
  }

  /** False also after the view was deleted, until the workspace opens another. */
  hasView(): boolean {
    return (
      this.viewId !== undefined &&
      this.options.editor.model.findRecord('views', this.viewId) !== undefined
    );
  }

  /** Includes the sketches that were left for another tool or view, unless they cannot be resumed. */
  hasUnfinishedSketch(): boolean {
    const { model } = this.options.editor;
    const canResume = ({ viewId, selectedIds }: ToolTarget): boolean =>
      [viewId, ...selectedIds].every(id => id && model.locateRecord(id));
    return (
      this.startedTool?.tool.hasUnfinishedSketch?.() || this.sketches.listTargets().some(canResume)
    );
  }

  setView(view: ViewContext): void {
    const { id, kind } = view.getView();
    if (id !== this.viewId) {
      this.drafts.removeLevelEdits();
      this.deselectOpenView();
    }
    this.view = view;
    this.viewId = id;
    this.startTool(this.activeEntry.viewKinds.includes(kind) ? this.activeEntry : SELECT_ENTRY);
  }

  activateTool(id: ToolId | ActionId, templateId?: Id): void {
    const { editor } = this.options;
    const { view } = this;
    const entry =
      view && listToolEntries(view.getView().kind).find(candidate => candidate.id === id);
    if (!entry) {
      return;
    }
    if ('run' in entry) {
      if (!entry.isSelectionRequired || editor.store.getState().selectedIds.length > 0) {
        entry.run(this.createHost(view));
      }
      return;
    }
    const template = templateId ? editor.model.locateRecord(templateId) : undefined;
    if (template?.table === 'elements') {
      this.drafts.copyOptions(template.record);
    } else if (template?.table === 'annotations') {
      this.annotationDrafts.copyOptions(template.record);
    }
    this.activateEntry(entry);
  }

  activateEntry(entry: ToolEntry): void {
    if (!entry.tool.shouldKeepSelection) {
      this.options.editor.setSelection([]);
    }
    this.modeSelection.modeId = this.sketches.findTool(this.getTarget(entry))?.modeId;
    this.startTool(entry);
  }

  setMode(modeId: ToolModeId): void {
    this.modeSelection.selectMode(modeId, this.getMode());
    if (this.startedTool?.starter === this.getStarter()) {
      this.startedTool.modeId = modeId;
      this.sendEvent({ type: 'modeChanged' });
    } else {
      this.startTool(this.activeEntry);
    }
  }

  setDraftType(typeId: Id): void {
    const { category } = this.options.editor.model.getRecord('elementTypes', typeId);
    this.drafts.addEdit(category, { kind: 'type', typeId });
    this.updateDraft();
  }

  setDraftParameter(key: string, value: ParameterValue): void {
    if (this.draft) {
      this.drafts.addEdit(this.draft.category, { kind: 'parameter', key, value });
    } else if (this.annotationDraft) {
      this.annotationDrafts.setValue(this.annotationDraft.kind, key, value);
    }
    this.updateDraft();
  }

  sendEvent(event: ToolEvent): void {
    if (this.hasView()) {
      this.startedTool?.tool.sendEvent(event);
    }
  }

  handlePointer(input: PointerInput): void {
    const pointer = this.contacts.trackInput(input);
    if (pointer) {
      this.sendEvent({ type: input.phase, pointer });
    }
  }

  discardContact(): void {
    this.contacts.discardContact();
  }

  handleModelChange(): void {
    if (this.isCommitting || !this.hasView()) {
      return;
    }
    if (this.startedTool?.starter === this.getStarter()) {
      this.updateDraft();
      this.sendEvent({ type: 'modelChanged' });
    } else {
      // The edit changed which modes are available.
      this.startTool(this.activeEntry);
    }
  }

  /** Selected by its crop box, the view would become a target of Delete in the next one. */
  private deselectOpenView(): void {
    const { editor } = this.options;
    if (editor.store.getState().selectedIds.some(id => id === this.viewId)) {
      editor.setSelection([]);
    }
  }

  private startTool(entry: ToolEntry): void {
    const leftSketch = this.startedTool?.tool.hasUnfinishedSketch?.() && this.startedTool;
    if (leftSketch) {
      this.sketches.addTool(leftSketch);
    }
    this.activeEntry = entry;
    this.contacts.discardContact();
    const target = this.getTarget(entry);
    const starter = this.getStarter();
    const resumedSketch = this.sketches.takeTool(target, starter);
    const tool = resumedSketch?.tool ?? (this.view && starter(this.createHost(this.view)));
    this.startedTool = tool && { target, starter, tool, modeId: this.modeSelection.modeId };
    this.updateDraft();
    if (resumedSketch) {
      this.sendEvent({ type: 'modeChanged' });
    }
    if (leftSketch && leftSketch !== resumedSketch) {
      this.options.onRequest({ type: 'reportSketchKept' });
    }
  }

  private getStarter(): ToolStarter {
    return this.getMode()?.start ?? this.activeEntry.tool.start;
  }

  private getTarget({ id, tool }: ToolEntry): ToolTarget {
    const { selectedIds } = this.options.editor.store.getState();
    return {
      toolId: id,
      viewId: this.viewId,
      selectedIds: tool.shouldKeepSelection ? selectedIds : [],
    };
  }

  private updateDraft(): void {
    const { model } = this.scopedEditor;
    const { tool } = this.activeEntry;
    try {
      const { getLevelId = getWorkLevelId } = tool;
      const levelId = this.view && getLevelId(this.view.getView(), model);
      const defaultDraft =
        levelId && tool.createDraft?.(model, levelId, this.environment.text.translate);
      this.draft = defaultDraft ? this.drafts.applyEdits(defaultDraft) : null;
      this.annotationDraft =
        this.viewId && tool.annotationKind
          ? this.annotationDrafts.createDraft(tool.annotationKind, this.viewId)
          : null;
    } catch (error) {
      // A draft is refused when the project has no type of its category.
      if (!(error instanceof RuleError)) {
        throw error;
      }
      this.options.onRefusal(error);
      this.startTool(SELECT_ENTRY);
    }
  }

  private getDraft<C extends Category>(category: C): ElementOf<C> {
    if (this.draft?.category !== category) {
      throw new TypeError(`tool "${this.activeEntry.id}" has no draft of category "${category}"`);
    }
    return this.draft as ElementOf<C>;
  }

  private commitCommand<Value>(
    command: Command<Value>,
    replacedCommit?: Commit,
    onCommit?: (value: Value) => void,
  ): Commit<Value> | undefined {
    this.isCommitting = true;
    try {
      const result = runCommit(this.scopedEditor, command, replacedCommit, onCommit);
      if (result.isSuccess) {
        return result.value;
      }
      this.options.onRefusal(result.error);
      return undefined;
    } finally {
      this.isCommitting = false;
    }
  }

  private createHost(view: ViewContext): ToolHost {
    // A resumed sketch outlives the context that its view had when it was started.
    const getView = (): ViewContext => this.view ?? view;
    return {
      editor: this.scopedEditor,
      get view() {
        return getView();
      },
      getEnvironment: () => this.environment,
      getModeId: () => this.getMode()?.id ?? null,
      getDraft: category => this.getDraft(category),
      getAnnotationDraft: kind => this.annotationDrafts.createDraft(kind, view.getView().id),
      commitCommand: (...args) => this.commitCommand(...args),
      getClipboard: () => this.clipboard,
      setClipboard: content => {
        this.clipboard = content;
      },
      reportRefusal: this.options.onRefusal,
      sendRequest: this.options.onRequest,
      activateTool: (toolId, templateId) => this.activateTool(toolId, templateId),
    };
  }
}
