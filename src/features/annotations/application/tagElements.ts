import { createBulkCommand, mapEditItems, runCommandInSteps } from '#features/model/domain';
import type { AnnotationOf, Command, Id } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { scaleProgress } from '#shared/domain/job';
import {
  arrangeTags,
  createAnnotationError,
  getAnnotationContext,
  isTagged,
  placeTag,
  RECORDS_PER_TAG,
} from '../domain';
import { createAnnotations } from './createAnnotations';

/** Gives a tag like `draft` to each element that can have one and has none in the draft's view. */
export function tagElements(
  draft: AnnotationOf<'tag'>,
  elementIds: readonly Id[],
  text: TextContext,
): Command<Id[]> {
  return createBulkCommand(function* (transaction) {
    const { model } = transaction;
    const context = getAnnotationContext(model, draft);
    const placementJob = mapEditItems(
      elementIds,
      id => (isTagged(model, id, draft.viewId) ? undefined : placeTag(context, draft, id)),
      RECORDS_PER_TAG,
    );
    const tags = (yield* scaleProgress(placementJob, 0, 0.2)).flatMap(tag => tag ?? []);
    if (tags.length === 0) {
      throw createAnnotationError(
        'nothingToTag',
        `none of ${elementIds.length} elementIds needs a tag in view "${draft.viewId}"`,
      );
    }
    const arrangedTags = yield* scaleProgress(arrangeTags(context, tags, text), 0.2, 0.9);
    const insertionJob = runCommandInSteps(createAnnotations(arrangedTags), transaction);
    return yield* scaleProgress(insertionJob, 0.9, 1);
  });
}
