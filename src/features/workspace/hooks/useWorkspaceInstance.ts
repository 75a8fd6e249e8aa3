import { createRef, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStableCallback, useTextContext } from '#features/canvas';
import { useCommandRunner } from '#features/editor';
import { useProjectSession } from '#features/projects';
import { useSettings } from '#features/settings';
import { createToolSession, type WorkspaceRequest } from '#features/tools/application';
import { useErrorToast, useUnitFormat } from '#shared/ui';
import {
  createWorkspaceStore,
  getActiveViewId,
  keepToolVisible,
  replaceMissingViews,
  showSelectedCamera,
} from '../application';
import { handleWorkspaceRequest } from './handleWorkspaceRequest';
import type { Workspace } from './WorkspaceContext';

/** Creates the workspace of the open project, and keeps its tools in step with the settings. */
export function useWorkspaceInstance(): Workspace {
  const session = useProjectSession();
  const settings = useSettings();
  const format = useUnitFormat();
  const text = useTextContext();
  const { runCommand } = useCommandRunner(session.editor);
  const showError = useStableCallback(useErrorToast());
  const onRequest = useStableCallback((request: WorkspaceRequest): void =>
    handleWorkspaceRequest(request, {
      ...workspace,
      session,
      runCommand,
      translate: text.translate,
    }),
  );

  const [workspace] = useState<Workspace>(() => ({
    editor: session.editor,
    store: createWorkspaceStore(session.editor.model),
    // The canvas reports its real zoom when it mounts.
    tools: createToolSession({
      editor: session.editor,
      environment: { mmPerPoint: 1, settings, format, text },
      requestFrame: callback => requestAnimationFrame(callback),
      onRefusal: showError,
      onError: showError,
      onRequest,
    }),
    canvasRef: createRef(),
    sceneRef: createRef(),
  }));
  const { editor, tools, store } = workspace;
  const activeViewId = useStore(store, getActiveViewId);

  useEffect(
    () => tools.setEnvironment({ settings, format, text, activeViewId }),
    [tools, settings, format, text, activeViewId],
  );
  useEffect(
    () => editor.model.subscribe(() => replaceMissingViews(store, editor.model)),
    [editor, store],
  );
  useEffect(
    () =>
      editor.store.subscribe(({ selectedIds }, previous) => {
        if (selectedIds !== previous.selectedIds) {
          showSelectedCamera(store, editor.model, selectedIds);
        }
      }),
    [editor, store],
  );
  useEffect(() => keepToolVisible(store, tools), [store, tools]);
  useEffect(() => () => tools.dispose(), [tools]);

  return workspace;
}
