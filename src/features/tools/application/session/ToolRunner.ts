import type { PointerInput } from '#features/canvas/domain';
import { createScopedEditor, type Editor } from '#features/editor/application';
import type { Command, Id, ParameterValue, View } from '#features/model/domain';
import type { ViewContext } from '#features/views/domain';
import { RuleError } from '#shared/domain/errors';
import type { ActionId, ToolId, ToolModeId } from '../../domain';
import type { ToolEntry, ToolEvent, ToolMode, ToolPresentation, ToolStarter } from '../Tool';
import type { ClipboardContent, Commit, ToolEnvironment, ToolHost } from '../ToolHost';
import { listToolEntries, SELECT_ENTRY } from '../toolTable';
import { ActiveDraft } from './ActiveDraft';
import { runCommit } from './commits';
import { ContactTracker } from './ContactTracker';
import { ModeSelection } from './ModeSelection';
import type { ToolSessionOptions } from './ToolSession';
import { UnfinishedSketches, type StartedTool, type ToolTarget } from './UnfinishedSketches';

/** Starts the active tool in the current view and mode, and is its `ToolHost`. */
export class ToolRunner {
  environment: ToolEnvironment;
  view?: ViewContext;
  activeEntry: ToolEntry = SELECT_ENTRY;
  readonly draft: ActiveDraft;
  clipboard?: ClipboardContent;
  private viewId?: Id;
  private readonly modeSelection = new ModeSelection();
  private startedTool?: StartedTool;
  private isCommitting = false;
  /** Works in the phase and design options of the open view. */
  private readonly scopedEditor: Editor;
  private readonly contacts = new ContactTracker();
  private readonly sketches = new UnfinishedSketches();

  constructor(private readonly options: ToolSessionOptions) {
    this.environment = options.environment;
    this.scopedEditor = createScopedEditor(
      options.editor,
      () => this.findView() ?? {},
      edit => options.onRequest({ type: 'confirmExistingEdit', edit }),
    );
    this.draft = new ActiveDraft(options.editor.model);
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
    return this.findView() !== undefined;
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
      this.draft.elementDrafts.removeLevelEdits();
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
    if (templateId) {
      this.draft.copyOptions(templateId);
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
    this.draft.setType(typeId);
    this.updateDraft();
  }

  setDraftParameter(key: string, value: ParameterValue): void {
    this.draft.setParameter(key, value);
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

  private findView(): View | undefined {
    return this.viewId ? this.options.editor.model.findRecord('views', this.viewId) : undefined;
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
    try {
      this.draft.rebuildDraft(
        this.activeEntry.tool,
        this.findView(),
        this.environment.text.translate,
      );
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      this.options.onRefusal(error);
      this.startTool(SELECT_ENTRY);
    }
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
      getDraft: category => this.draft.getElement(category),
      getAnnotationDraft: kind => this.draft.annotationDrafts.createDraft(kind, view.getView().id),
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
