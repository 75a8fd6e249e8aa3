import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useTextContext } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import type { Schedule } from '#features/model/domain';
import { startJob } from '#shared/application/jobs';
import { useErrorToast } from '#shared/ui';
import { buildScheduleTable, createRowReader, listUsedKeys, type ScheduleTable } from '../domain';

/** Undefined until the first table is ready. After an edit, the last table stays until the next one is. */
export function useScheduleTable(
  { model, store }: Editor,
  schedule: Schedule,
): ScheduleTable | undefined {
  const text = useTextContext();
  const showError = useEffectEvent(useErrorToast());
  const document = useStore(store, state => state.document);
  const [table, setTable] = useState<ScheduleTable>();
  // A string, so that reordering, sorting and filtering by the same parameters keep the cache.
  const keyList = listUsedKeys(schedule).join();
  const readRows = useMemo(() => createRowReader(keyList.split(','), text), [keyList, text]);

  useEffect(() => () => model.evict(readRows), [model, readRows]);

  useEffect(() => {
    const job = startJob(
      buildScheduleTable(model, schedule, text, (reader, id) => reader.derive(readRows, id)),
    );
    job.outcome
      .then(outcome => !outcome.isCancelled && setTable(outcome.value))
      .catch(error => showError(error));
    return job.cancel;
  }, [model, document, schedule, text, readRows]);

  return table;
}
