import { createStore } from 'zustand/vanilla';
import type { PointerInput } from '#features/canvas/domain';
import { buildToolState } from './buildToolState';
import { createKeyHandler } from './createKeyHandler';
import { EntryController } from './EntryController';
import { SelectionHighlight } from './SelectionHighlight';
import { ToolRunner } from './ToolRunner';
import type { ToolSession, ToolSessionOptions, ToolState } from './ToolSession';

export function createToolSession(options: ToolSessionOptions): ToolSession {
  const { editor } = options;
  const runner: ToolRunner = new ToolRunner({
    ...options,
    onRefusal: error => (keypad.entry ? keypad.showRefusal(error) : options.onRefusal(error)),
  });
  const keypad = new EntryController(runner);
  const highlight = new SelectionHighlight({
    onChange: () => reportErrors(publishState),
    onError: options.onError,
  });
  let updateDepth = 0;
  let isFrameRequested = false;
  const store = createStore<ToolState>(() => buildState());

  function buildState(previous?: ToolState): ToolState {
    const editorState = editor.store.getState();
    const view = runner.hasView() ? runner.view : undefined;
    const selectionHighlight = highlight.getPrimitives(view, editorState.selectedIds);
    return buildToolState(
      { runner, editorState, entry: keypad.entry, selectionHighlight },
      previous,
    );
  }

  /** Wraps `update` so that the store changes once, after the outermost update. */
  function publishAfter<Arguments extends unknown[]>(
    update: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    return (...args) => {
      updateDepth++;
      try {
        reportErrors(() => update(...args));
      } finally {
        updateDepth--;
      }
      if (updateDepth === 0) {
        reportErrors(publishState);
      }
    };
  }

  function reportErrors(action: () => void): void {
    try {
      action();
    } catch (error) {
      options.onError(error);
    }
  }

  /** A step that cannot be presented is cancelled, since it would fail again at every event. */
  function publishState(): void {
    try {
      store.setState(buildState, true);
    } catch (error) {
      keypad.closeEntry();
      cancelStep();
      store.setState(buildState, true);
      throw error;
    }
  }

  function cancelStep(): void {
    runner.discardContact();
    runner.sendEvent({ type: 'cancel' });
  }

  function closeEntryBefore<Arguments extends unknown[]>(
    update: (...args: Arguments) => void,
  ): (...args: Arguments) => void {
    return publishAfter((...args) => {
      keypad.closeEntry();
      update(...args);
    });
  }

  /** While a value is typed the preview stands still, and a contact only ends the entry. */
  function handlePointer(input: PointerInput): void {
    runner.environment = { ...runner.environment, mmPerPoint: input.mmPerPoint };
    if (!keypad.entry) {
      runner.handlePointer(input);
      if (input.phase === 'up') {
        keypad.openRequestedEntry();
      }
    } else if (input.phase === 'down') {
      keypad.dismissEntry();
    } else if (input.phase === 'up' || input.phase === 'interrupt') {
      runner.discardContact();
    }
  }

  /** The preview of a modify tool runs its command, so it is built once a frame, for the latest position. */
  function handlePointerPerFrame(input: PointerInput): void {
    const isMovement = input.phase === 'move' || input.phase === 'hover';
    if (!options.requestFrame || !isMovement || runner.activeEntry.group !== 'modify') {
      publishAfter(handlePointer)(input);
      return;
    }
    reportErrors(() => handlePointer(input));
    if (!isFrameRequested) {
      isFrameRequested = true;
      options.requestFrame(
        publishAfter(() => {
          isFrameRequested = false;
        }),
      );
    }
  }

  function cancelInput(): void {
    if (keypad.entry) {
      keypad.closeEntry();
    } else if (runner.getPresentation().canCancel) {
      cancelStep();
    } else {
      runner.activateTool('select');
    }
  }

  const refreshOverlay = publishAfter(() => highlight.invalidateOutlines());

  const unsubscribe = editor.store.subscribe(
    publishAfter((state, previous) => {
      refreshOverlay();
      if (state.document !== previous.document) {
        runner.handleModelChange();
      }
      if (state.selectedIds !== previous.selectedIds) {
        runner.sendEvent({ type: 'selectionChanged' });
      }
    }),
  );

  const session: Omit<ToolSession, 'handleKey'> = {
    store,
    activateTool: closeEntryBefore(id => runner.activateTool(id)),
    activateEntry: closeEntryBefore(entry => runner.activateEntry(entry)),
    setMode: closeEntryBefore(modeId => runner.setMode(modeId)),
    setDraftType: publishAfter(typeId => runner.setDraftType(typeId)),
    setDraftParameter: publishAfter((key, value) => runner.setDraftParameter(key, value)),
    handlePointer: handlePointerPerFrame,
    openEntry: publishAfter(valueKey => keypad.switchEntry(valueKey)),
    setEntryText: publishAfter(text => keypad.setText(text)),
    confirmEntry: publishAfter(() => keypad.confirmEntry()),
    advanceEntry: publishAfter(() => keypad.advanceEntry()),
    cancelInput: publishAfter(cancelInput),
    finishTool: publishAfter(() => {
      keypad.dismissEntry();
      if (!keypad.entry && runner.getPresentation().canFinish) {
        runner.sendEvent({ type: 'complete' });
      }
    }),
    undo: closeEntryBefore(() =>
      runner.getPresentation().canUndo ? runner.sendEvent({ type: 'undo' }) : editor.undo(),
    ),
    redo: closeEntryBefore(() =>
      runner.getPresentation().canRedo ? runner.sendEvent({ type: 'redo' }) : editor.redo(),
    ),
    setView: closeEntryBefore(view => {
      runner.setView(view);
      refreshOverlay();
    }),
    setEnvironment: publishAfter(changes => {
      runner.environment = { ...runner.environment, ...changes };
    }),
    refreshOverlay,
    dispose: () => {
      unsubscribe();
      highlight.invalidateOutlines();
    },
  };
  const requestSave = (): void => options.onRequest({ type: 'save' });
  return { ...session, handleKey: createKeyHandler({ ...session, requestSave }) };
}
