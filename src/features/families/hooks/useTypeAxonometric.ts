import { keepPreviousData, useQuery, type QueryClient } from '@tanstack/react-query';
import { useTextContext } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import type { FamilyType } from '#features/model/domain';
import { startJob, type TaskQueue } from '#shared/application/jobs';
import type { DisplayList } from '#shared/domain/display-list';
import { drawTypeAxonometric } from '../application';
import { getFamilyKey } from '../domain';

const QUERY_KEY = 'typeAxonometric';

/** More than the built-in library has. Every edit of a parameter adds a picture. */
const MAXIMUM_UNUSED_PICTURE_COUNT = 150;

function evictOldestPictures(client: QueryClient): void {
  const cache = client.getQueryCache();
  cache
    .findAll({ queryKey: [QUERY_KEY], type: 'inactive' })
    .slice(0, -MAXIMUM_UNUSED_PICTURE_COUNT)
    .forEach(query => cache.remove(query));
}

/** Returns the last picture, or nothing, while a job draws the next. Jobs of one queue take turns. */
export function useTypeAxonometric(
  editor: Editor,
  type: FamilyType,
  enqueueTask: TaskQueue,
): DisplayList | undefined {
  const { model, definitions } = editor;
  const { document } = editor.store.getState();
  const text = useTextContext();
  const familyKey = getFamilyKey(model.getRecord('families', type.familyId));
  const colours = type.materials.map(
    ({ materialId }) => model.getRecord('materials', materialId).colour,
  );

  async function drawPicture(signal: AbortSignal): Promise<DisplayList | undefined> {
    const job = startJob(drawTypeAxonometric(type, { document, definitions }, text));
    signal.addEventListener('abort', job.cancel);
    const outcome = await job.outcome;
    return outcome.isCancelled ? undefined : outcome.value;
  }

  return useQuery({
    queryKey: [QUERY_KEY, familyKey, type.params, colours],
    queryFn: ({ client, signal }) => {
      evictOldestPictures(client);
      return enqueueTask(async () => (signal.aborted ? undefined : drawPicture(signal)));
    },
    placeholderData: keepPreviousData,
    structuralSharing: false,
  }).data;
}
