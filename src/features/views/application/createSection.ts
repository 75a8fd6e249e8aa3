import type { Command, Id, SectionView } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import type { Point2 } from '#shared/domain/geometry';
import { createSequentialName } from '#shared/domain/naming';
import { createGroundLine, createSectionView, createViewBase } from '../domain';

interface SectionInput {
  readonly start: Point2;
  readonly end: Point2;
  readonly translate: Translate;
}

/** The section looks to the left of the line from `start` to `end`. */
export function createSection({ start, end, translate }: SectionInput): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const sectionLine: SectionView['sectionLine'] = [start, end];
    const view = createSectionView({
      ...createViewBase(model, createId()),
      kind: 'section',
      name: createSequentialName(
        `${translate('views:kinds.section')} A`,
        model.listRecords('views'),
      ),
      sectionLine,
      groundLine: createGroundLine(sectionLine),
    });
    putRecord('views', view);
    return view.id;
  };
}
