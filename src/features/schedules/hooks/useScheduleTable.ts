import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useTextContext } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import type { Schedule } from '#features/model/domain';
import { useJobResult } from '#shared/ui';
import { buildScheduleTable, createRowReader, listUsedKeys, type ScheduleTable } from '../domain';

/** Undefined until the first table is ready. After an edit, the last table stays until the next one is. */
export function useScheduleTable(
  { model, store }: Editor,
  schedule: Schedule,
  onProgress?: (progress: number) => void,
): ScheduleTable | undefined {
  const text = useTextContext();
  const document = useStore(store, state => state.document);
  // A string, so that reordering, sorting and filtering by the same parameters keep the cache.
  const keyList = listUsedKeys(schedule).join();
  const readRows = useMemo(() => createRowReader(keyList.split(','), text), [keyList, text]);

  useEffect(() => () => model.evict(readRows), [model, readRows]);

  const createJob = useCallback(
    () => buildScheduleTable(model, schedule, text, (reader, id) => reader.derive(readRows, id)),
    [model, schedule, text, readRows],
  );
  return useJobResult(createJob, { version: document, onProgress });
}
