import { useEffect, useMemo, useRef, useState } from 'react';
import type { ViewContext } from '#features/views/domain';
import { startJob, type RunningJob } from '#shared/application/jobs';
import type { DisplayList } from '#shared/domain/display-list';
import { useProgressStore, type ProgressStore } from '#shared/ui';
import { createViewDrawing, type ViewDrawingOptions } from '../application';

export interface ViewDrawingState {
  readonly context: ViewContext;
  /** The latest drawing of this view. It stays while the next one is generated. */
  readonly displayList: DisplayList | undefined;
  /** True until the first complete drawing, and while a redraw is taking noticeably long. */
  readonly isDrawing: boolean;
  readonly progressStore: ProgressStore;
  /** True from `cancelDrawing` until `resumeDrawing`, the next edit or another view. */
  readonly isCancelled: boolean;
  cancelDrawing(): void;
  resumeDrawing(): void;
}

interface DrawingResult extends Pick<ViewDrawingOptions, 'model' | 'viewId'> {
  readonly displayList: DisplayList;
  readonly isDrawing: boolean;
}

/** A quicker redraw causes no additional render, and no flicker of a progress indicator. */
const BUSY_DELAY_MS = 250;

/** Keeps the drawing of a view up to date, in time slices, while the component is mounted. */
export function useViewDrawing({ model, viewId, text }: ViewDrawingOptions): ViewDrawingState {
  const drawing = useMemo(() => createViewDrawing({ model, viewId, text }), [model, viewId, text]);
  const [result, setResult] = useState<DrawingResult>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const [isCancelled, setIsCancelled] = useState(false);
  const progressStore = useProgressStore();
  const updaterRef = useRef<{ startUpdate(): void; stopUpdate(): void }>(undefined);

  useEffect(() => {
    let job: RunningJob<DisplayList> | undefined;
    let busyTimer: ReturnType<typeof setTimeout> | undefined;

    function showCut(displayList: DisplayList): void {
      setResult(previous =>
        previous?.model === model && previous.viewId === viewId
          ? previous
          : { model, viewId, displayList, isDrawing: true },
      );
    }

    function startUpdate(onCutDrawn?: typeof showCut): void {
      stopUpdate();
      setIsCancelled(false);
      progressStore.setState(0);
      busyTimer = setTimeout(
        () => setResult(previous => previous && { ...previous, isDrawing: true }),
        BUSY_DELAY_MS,
      );
      job = startJob(drawing.updateDisplayList(onCutDrawn), { onProgress: progressStore.setState });
      job.outcome.then(
        outcome => {
          if (!outcome.isCancelled) {
            clearTimeout(busyTimer);
            setResult({ model, viewId, displayList: outcome.value, isDrawing: false });
          }
        },
        (error: unknown) => setFailure({ error }),
      );
    }

    function stopUpdate(): void {
      job?.cancel();
      clearTimeout(busyTimer);
    }

    updaterRef.current = { startUpdate, stopUpdate };
    startUpdate(showCut);
    const unsubscribe = model.subscribe(() => startUpdate());
    return () => {
      unsubscribe();
      stopUpdate();
      drawing.dispose();
    };
  }, [drawing, model, viewId, progressStore]);

  if (failure) {
    throw failure.error;
  }
  const ownResult = result?.model === model && result.viewId === viewId ? result : undefined;
  return {
    context: drawing.context,
    displayList: ownResult?.displayList,
    isDrawing: ownResult?.isDrawing ?? true,
    progressStore,
    isCancelled,
    cancelDrawing: () => {
      updaterRef.current?.stopUpdate();
      setIsCancelled(true);
    },
    resumeDrawing: () => updaterRef.current?.startUpdate(),
  };
}
