import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ExistingElementEdit } from '#features/editor/application';
import type { AnnotationOf, Id, RecordReader } from '#features/model/domain';
import type { NavigationMode } from '#features/scene/application';
import type { ToolGroup } from '#features/tools/domain';
import { isDrawingView } from '#features/views/domain';
import type { Point2 } from '#shared/domain/geometry';
import { listSortedViews, selectStartingPlan } from '../domain';

export const LAYOUT_MODES = ['drawing', 'split', 'scene'] as const;
export type LayoutMode = (typeof LAYOUT_MODES)[number];

export type WorkspaceDialog =
  | { readonly type: 'datums' | 'export' | 'properties' | 'selectionFilter' | 'shortcuts' }
  | { readonly type: 'confirmDelete'; readonly ids: readonly Id[]; readonly hostedCount: number }
  | { readonly type: 'confirmExistingEdit'; readonly edit: ExistingElementEdit }
  | { readonly type: 'copyToLevels'; readonly ids: readonly Id[] }
  | { readonly type: 'importIfc' | 'importUnderlay' | 'materials' | 'projectSettings' }
  | { readonly type: 'designOptions' | 'phases' | 'viewSettings' }
  | { readonly type: 'roomScan' }
  | { readonly type: 'library'; readonly typeId: Id | null }
  | { readonly type: 'createPage'; readonly table: 'schedules' | 'sheets' }
  | { readonly type: 'enterText'; readonly draft: AnnotationOf<'text'> }
  | { readonly type: 'renameView'; readonly viewId: Id }
  | { readonly type: 'selectionMenu'; readonly position: Point2 };

export interface WorkspaceState {
  readonly drawingViewId: Id;
  /** Undefined if the project has no 3D view. */
  readonly sceneViewId: Id | undefined;
  /** The sheet or schedule that covers the views, if any. */
  readonly pageId: Id | undefined;
  readonly layoutMode: LayoutMode;
  readonly toolGroup: ToolGroup;
  readonly navigationMode: NavigationMode;
  /** The panel that floats over the viewports. */
  readonly viewPanel: 'drawingSun' | 'sceneSun' | 'sectionBox' | undefined;
  readonly isInsetVisible: boolean;
  readonly isBrowserOpen: boolean;
  /** In the wide layout. The compact layout shows the properties in a dialog. */
  readonly isPropertiesPanelOpen: boolean;
  readonly dialog: WorkspaceDialog | undefined;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createWorkspaceStore(records: RecordReader): WorkspaceStore {
  return createStore<WorkspaceState>(() => ({
    ...selectDefaultViews(records),
    pageId: undefined,
    layoutMode: 'drawing',
    toolGroup: 'model',
    navigationMode: 'orbit',
    viewPanel: undefined,
    isInsetVisible: true,
    isBrowserOpen: false,
    isPropertiesPanelOpen: true,
    dialog: undefined,
  }));
}

export function getActiveViewId({ layoutMode, sceneViewId, drawingViewId }: WorkspaceState): Id {
  return layoutMode === 'scene' && sceneViewId ? sceneViewId : drawingViewId;
}

/** Returns the view that the floating panel edits; undefined if either of them is not shown. */
export function getPanelViewId(state: WorkspaceState): Id | undefined {
  const { viewPanel, layoutMode } = state;
  if (viewPanel === 'drawingSun') {
    return layoutMode === 'scene' ? undefined : state.drawingViewId;
  }
  return viewPanel && layoutMode !== 'drawing' ? state.sceneViewId : undefined;
}

export function openView(store: WorkspaceStore, records: RecordReader, viewId: Id): void {
  const isSplit = store.getState().layoutMode === 'split';
  const viewState: Partial<WorkspaceState> = isDrawingView(records.getRecord('views', viewId))
    ? { drawingViewId: viewId, layoutMode: isSplit ? 'split' : 'drawing' }
    : { sceneViewId: viewId, layoutMode: isSplit ? 'split' : 'scene' };
  store.setState({ ...viewState, pageId: undefined, isBrowserOpen: false });
}

export function openPage(store: WorkspaceStore, pageId: Id): void {
  store.setState({ pageId, isBrowserOpen: false });
}

/** The library starts at `typeId`. */
export function openLibrary(store: WorkspaceStore, typeId: Id | null = null): void {
  store.setState({ dialog: { type: 'library', typeId } });
}

/** Lets the 3D view look through a camera whose marker alone is selected. */
export function showSelectedCamera(
  store: WorkspaceStore,
  records: RecordReader,
  selectedIds: readonly Id[],
): void {
  if (selectedIds.length === 1 && records.findRecord('views', selectedIds[0])?.kind === 'camera') {
    store.setState({ sceneViewId: selectedIds[0] });
  }
}

/** Replaces open views that a deletion or an undo has removed. */
export function replaceMissingViews(store: WorkspaceStore, records: RecordReader): void {
  const state = store.getState();
  if (state.pageId && !records.locateRecord(state.pageId)) {
    store.setState({ pageId: undefined });
  }
  if (!records.findRecord('views', state.drawingViewId)) {
    store.setState({ drawingViewId: selectDefaultViews(records).drawingViewId });
  }
  if (!state.sceneViewId || !records.findRecord('views', state.sceneViewId)) {
    const { sceneViewId } = selectDefaultViews(records);
    store.setState({ sceneViewId, layoutMode: sceneViewId ? state.layoutMode : 'drawing' });
  }
}

function selectDefaultViews(
  records: RecordReader,
): Pick<WorkspaceState, 'drawingViewId' | 'sceneViewId'> {
  const views = listSortedViews(records);
  return {
    drawingViewId: selectStartingPlan(records).id,
    sceneViewId: views.find(view => !isDrawingView(view))?.id,
  };
}
