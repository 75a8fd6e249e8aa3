import type { AnnotationOf, Command, Id } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import {
  arrangeTags,
  createAnnotationError,
  getAnnotationContext,
  isTagged,
  placeTag,
} from '../domain';
import { createAnnotations } from './createAnnotations';

/** Gives a tag like `draft` to each element that can have one and has none in the draft's view. */
export function tagElements(
  draft: AnnotationOf<'tag'>,
  elementIds: readonly Id[],
  text: TextContext,
): Command<Id[]> {
  return transaction => {
    const { model } = transaction;
    const context = getAnnotationContext(model, draft);
    const tags = elementIds
      .filter(id => !isTagged(model, id, draft.viewId))
      .flatMap(id => placeTag(context, draft, id) ?? []);
    if (tags.length === 0) {
      throw createAnnotationError(
        'nothingToTag',
        `none of ${elementIds.length} elementIds needs a tag in view "${draft.viewId}"`,
      );
    }
    return createAnnotations(arrangeTags(context, tags, text))(transaction);
  };
}
