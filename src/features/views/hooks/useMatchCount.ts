import { useState, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import type { Id, Filter } from '#features/model/domain';
import { startJob } from '#shared/application/jobs';
import { useErrorToast } from '#shared/ui';
import { countFilterMatches } from '../domain';

/** Undefined until the first count is ready. After an edit, the last count stays until the next is. */
export function useMatchCount(
  { model, store }: Editor,
  viewId: Id,
  filter: Filter,
): number | undefined {
  const document = useStore(store, state => state.document);
  const showError = useEffectEvent(useErrorToast());
  const [matchCount, setMatchCount] = useState<number>();

  useEffect(() => {
    const job = startJob(countFilterMatches(model, model.getRecord('views', viewId), filter));
    job.outcome
      .then(outcome => !outcome.isCancelled && setMatchCount(outcome.value))
      .catch(error => showError(error));
    return job.cancel;
  }, [model, document, viewId, filter]);

  return matchCount;
}
