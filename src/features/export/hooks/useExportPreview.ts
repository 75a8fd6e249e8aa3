import { useEffect, useState } from 'react';
import type { Id } from '#features/model/domain';
import type { SheetDrawer } from '#features/sheets/application';
import { startJob } from '#shared/application/jobs';
import { roundProgress } from '#shared/domain/job';
import { drawExportPages, type ExportPage } from '../application';

export type PreviewState =
  | { readonly status: 'empty' }
  | { readonly status: 'drawing'; readonly progress: number }
  | { readonly status: 'failed'; readonly error: unknown }
  | { readonly status: 'ready'; readonly pages: readonly ExportPage[] };

const DRAWING_STATE: PreviewState = { status: 'drawing', progress: 0 };

/** Draws a view, schedule or sheet in a job. Unmounting cancels the job. */
export function useExportPreview(drawer: SheetDrawer, id: Id | undefined): PreviewState {
  const [state, setState] = useState<PreviewState>(DRAWING_STATE);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (id === undefined) {
      setState({ status: 'empty' });
      return undefined;
    }
    const job = startJob(drawExportPages(drawer, [id]), {
      onProgress: value => {
        setState(DRAWING_STATE);
        setProgress(roundProgress(value));
      },
    });
    job.outcome.then(
      outcome => !outcome.isCancelled && setState({ status: 'ready', pages: outcome.value }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return job.cancel;
  }, [drawer, id]);

  return state.status === 'drawing' ? { ...state, progress } : state;
}
