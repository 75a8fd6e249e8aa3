import type { Command, Id } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import type { Point2 } from '#shared/domain/geometry';
import { createSequentialName } from '#shared/domain/naming';
import { createSectionView, createViewBase, layOutElevation } from '../domain';

interface ElevationInput {
  readonly levelId: Id;
  readonly point: Point2;
  readonly translate: Translate;
}

/** Places an elevation marker at `point`. See `layOutElevation`. */
export function createElevation({ levelId, point, translate }: ElevationInput): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const view = createSectionView({
      ...createViewBase(model, createId()),
      ...layOutElevation(model, levelId, point),
      kind: 'elevation',
      name: createSequentialName(
        `${translate('views:kinds.elevation')} 1`,
        model.listRecords('views'),
      ),
    });
    putRecord('views', view);
    return view.id;
  };
}
