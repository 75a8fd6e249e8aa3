import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useCommandRunner } from '#features/editor';
import type { Editor } from '#features/editor/application';
import type { Id, Sheet } from '#features/model/domain';
import { createTaskQueue, startJob, type RunningJob } from '#shared/application/jobs';
import type { DisplayList } from '#shared/domain/display-list';
import { isBoundsInside2, type Point2 } from '#shared/domain/geometry';
import { useServices } from '#shared/services';
import { hasOpenOverlay, useErrorToast, useProgressStore, type ProgressStore } from '#shared/ui';
import { addPlacement, PlacementTool, preparePlacement, removePlacement } from '../application';
import { getDrawingArea, isPlaced, type PlacementLayout, type SheetDrawing } from '../domain';
import { useSheetDrawer } from './useSheetDrawer';
import { useSheetDrawing } from './useSheetDrawing';

interface SheetEditorModel {
  readonly drawing: SheetDrawing;
  readonly pages: readonly DisplayList[];
  /** 0 for the sheet itself. Its continuation pages cannot be edited. */
  readonly pageIndex: number;
  readonly isBusy: boolean;
  readonly progressStore: ProgressStore;
  readonly tool: PlacementTool;
  readonly selectedLayout: PlacementLayout | undefined;
  readonly overflowingLayout: PlacementLayout | undefined;
  /** Places and selects a view or schedule. `centre` is in paper mm. */
  placeContent(viewId: Id, centre?: Point2): void;
  showPage(pageIndex: number): void;
}

export function useSheetEditor(editor: Editor, sheet: Sheet): SheetEditorModel {
  const drawer = useSheetDrawer(editor);
  const progressStore = useProgressStore();
  const onProgress = progressStore.setState;
  const { drawing, isDrawing } = useSheetDrawing(drawer, sheet.id, onProgress);
  const { runCommand } = useCommandRunner(editor);
  const showError = useErrorToast();
  const [tool] = useState(() => new PlacementTool(editor));
  // Each placement must know the space that the previous one took.
  const [enqueueTask] = useState(createTaskQueue);
  const [pendingCount, setPendingCount] = useState(0);
  const placementJobRef = useRef<RunningJob<unknown>>(undefined);
  const isMountedRef = useRef(false);
  const pages = [drawing.displayList, ...drawing.continuationPages];
  const [chosenPageIndex, setChosenPageIndex] = useState(0);
  const selectedViewId = useStore(tool.store, state => state.selectedViewId);
  const layouts = drawing.layouts.filter(({ placement }) => isPlaced(sheet, placement.viewId));

  useEffect(() => tool.setDrawing(drawing), [tool, drawing]);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      placementJobRef.current?.cancel();
    };
  }, []);
  useDeleteKey(() => selectedViewId && runCommand(removePlacement(sheet.id, selectedViewId)));

  async function addContent(viewId: Id, centre: Point2 | undefined): Promise<void> {
    const currentSheet = editor.model.findRecord('sheets', sheet.id);
    if (isMountedRef.current && currentSheet && !isPlaced(currentSheet, viewId)) {
      const job = startJob(preparePlacement(drawer, { sheet: currentSheet, viewId, centre }), {
        onProgress,
      });
      placementJobRef.current = job;
      const outcome = await job.outcome;
      if (!outcome.isCancelled) {
        runCommand(addPlacement(sheet.id, outcome.value));
      }
    }
    tool.selectPlacement(viewId);
  }

  return {
    drawing,
    pages,
    pageIndex: Math.min(chosenPageIndex, pages.length - 1),
    isBusy: isDrawing || pendingCount > 0,
    progressStore,
    tool,
    selectedLayout: layouts.find(({ placement }) => placement.viewId === selectedViewId),
    overflowingLayout: layouts.find(
      ({ bounds }) => !isBoundsInside2(bounds, getDrawingArea(drawing.format)),
    ),
    showPage: pageIndex => {
      tool.selectPlacement(undefined);
      setChosenPageIndex(pageIndex);
    },
    placeContent: (viewId, centre) => {
      setChosenPageIndex(0);
      setPendingCount(count => count + 1);
      enqueueTask(() => addContent(viewId, centre))
        .finally(() => setPendingCount(count => count - 1))
        .catch(showError);
    },
  };
}

function useDeleteKey(onPress: () => void): void {
  const { hardwareInput } = useServices();
  useEffect(
    () =>
      hardwareInput.subscribeToKeys(({ phase, key }) => {
        if (phase === 'down' && (key === 'Delete' || key === 'Backspace') && !hasOpenOverlay()) {
          onPress();
        }
      }),
    [hardwareInput, onPress],
  );
}
