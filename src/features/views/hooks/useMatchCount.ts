import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Editor } from '#features/editor/application';
import type { Id, Filter } from '#features/model/domain';
import { useJobResult } from '#shared/ui';
import { countFilterMatches } from '../domain';

/** Undefined until the first count is ready. After an edit, the last count stays until the next is. */
export function useMatchCount(
  { model, store }: Editor,
  viewId: Id,
  filter: Filter,
): number | undefined {
  const document = useStore(store, state => state.document);
  const createJob = useCallback(
    () => countFilterMatches(model, model.getRecord('views', viewId), filter),
    [model, viewId, filter],
  );
  return useJobResult(createJob, { version: document });
}
