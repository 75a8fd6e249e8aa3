import { MultiMap } from '#shared/domain/collections';
import { runInBatches, type Job } from '#shared/domain/job';
import type { Id } from '../schema';

const IDS_PER_STEP = 500;

/** A radix sort of distinct `ids`, in steps whose duration does not depend on the id count. */
export function* sortIds(ids: readonly Id[], commonPrefixLength = 0): Job<Id[]> {
  if (ids.length <= IDS_PER_STEP) {
    return ids.slice().sort();
  }
  const characters = new Set<string>();
  const idsByCharacter = new MultiMap<string, Id>();
  yield* runInBatches(
    ids,
    id => {
      const character = id.charAt(commonPrefixLength);
      characters.add(character);
      idsByCharacter.add(character, id);
    },
    IDS_PER_STEP,
  );

  const sortedGroups: Id[][] = [];
  for (const character of Array.from(characters).sort()) {
    sortedGroups.push(yield* sortIds(idsByCharacter.get(character), commonPrefixLength + 1));
    yield;
  }
  return ([] as Id[]).concat(...sortedGroups);
}
