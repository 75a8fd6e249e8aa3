import { useEffect, useState } from 'react';
import type { Id } from '#features/model/domain';
import { startJob, type RunningJob } from '#shared/application/jobs';
import { completeJob } from '#shared/domain/job';
import type { SheetDrawer } from '../application';
import type { SheetDrawing } from '../domain';

interface SheetDrawingState {
  /** The latest drawing. It stays while the next one is generated, and starts without views. */
  readonly drawing: SheetDrawing;
  readonly isDrawing: boolean;
}

/** Keeps the drawing of a sheet up to date, in time slices, while the component is mounted. */
export function useSheetDrawing(
  drawer: SheetDrawer,
  sheetId: Id,
  onProgress?: (progress: number) => void,
): SheetDrawingState {
  const { model } = drawer.editor;
  const [drawing, setDrawing] = useState(() =>
    completeJob(drawer.drawSheet({ ...model.getRecord('sheets', sheetId), placements: [] })),
  );
  const [isDrawing, setIsDrawing] = useState(true);
  const [failure, setFailure] = useState<{ error: unknown }>();

  useEffect(() => {
    let job: RunningJob<SheetDrawing> | undefined;
    function startUpdate(): void {
      const sheet = model.findRecord('sheets', sheetId);
      job?.cancel();
      job = sheet && startJob(drawer.drawSheet(sheet), { onProgress });
      setIsDrawing(true);
      job?.outcome.then(
        outcome => {
          if (!outcome.isCancelled) {
            setDrawing(outcome.value);
            setIsDrawing(false);
          }
        },
        (error: unknown) => setFailure({ error }),
      );
    }

    startUpdate();
    const unsubscribe = model.subscribe(startUpdate);
    return () => {
      unsubscribe();
      job?.cancel();
    };
  }, [drawer, model, sheetId, onProgress]);

  if (failure) {
    throw failure.error;
  }
  return { drawing, isDrawing };
}
