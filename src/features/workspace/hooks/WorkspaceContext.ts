import { createContext, useContext, type RefObject } from 'react';
import { useStore } from 'zustand';
import type { DrawingCanvasHandle } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import type { Id, ModelReader } from '#features/model/domain';
import type { SceneViewHandle } from '#features/scene';
import type { ToolSession, ToolState } from '#features/tools/application';
import type { WorkspaceState, WorkspaceStore } from '../application';

/** The long-lived objects of the workspace screen. */
export interface Workspace {
  readonly editor: Editor;
  readonly tools: ToolSession;
  readonly store: WorkspaceStore;
  readonly canvasRef: RefObject<DrawingCanvasHandle | null>;
  readonly sceneRef: RefObject<SceneViewHandle | null>;
}

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) {
    throw new Error('useWorkspace requires a WorkspaceContext provider');
  }
  return workspace;
}

export function useWorkspaceState<Value>(selectValue: (state: WorkspaceState) => Value): Value {
  return useStore(useWorkspace().store, selectValue);
}

export function useToolState<Value>(selectValue: (state: ToolState) => Value): Value {
  return useStore(useWorkspace().tools.store, selectValue);
}

export function useSelectedIds(): readonly Id[] {
  return useStore(useWorkspace().editor.store, state => state.selectedIds);
}

/** Returns the model, and renders the caller again after every edit. */
export function useLiveModel(): ModelReader {
  const { editor } = useWorkspace();
  useStore(editor.store, state => state.document);
  return editor.model;
}
