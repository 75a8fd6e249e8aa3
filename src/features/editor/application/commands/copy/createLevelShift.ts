import { getExtentHeight } from '#features/elements/domain';
import { listLevels, type Element, type RecordReader } from '#features/model/domain';
import { createModifyError } from '../modifyErrors';
import { replaceReferencedIds } from './replaceReferencedIds';

/**
 * Returns a function that moves every level reference of an element up by `levelCount` levels.
 * A top constraint that would pass the highest level becomes an unconnected height.
 */
export function createLevelShift(
  records: RecordReader,
  levelCount: number,
): (element: Element) => Element {
  const levels = listLevels(records);
  const newIds = new Map(
    levels.flatMap((level, index) => {
      const target = levels[index + levelCount];
      return target ? [[level.id, target.id] as const] : [];
    }),
  );
  return element => {
    if (!newIds.has(element.levelId)) {
      throw createModifyError(
        'levelMissing',
        `there is no level ${levelCount} above "${element.levelId}"`,
      );
    }
    if (
      'topConstraint' in element &&
      element.topConstraint.kind === 'level' &&
      !newIds.has(element.topConstraint.levelId)
    ) {
      return replaceReferencedIds<Element>(
        {
          ...element,
          height: getExtentHeight(element, records),
          topConstraint: { kind: 'height' },
        },
        newIds,
      );
    }
    return replaceReferencedIds(element, newIds);
  };
}
