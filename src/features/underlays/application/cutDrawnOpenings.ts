import { insertHostedElement } from '#features/elements/application';
import { getWallLayout } from '#features/elements/domain';
import {
  findViolation,
  getElement,
  type Command,
  type Id,
  type Underlay,
} from '#features/model/domain';
import { offsetCurve } from '#shared/domain/geometry';
import { listDrawnOpenings } from '../domain';

/**
 * Gives a traced wall the openings of `underlay`, whose door and window symbols it would otherwise hide.
 * It skips those that do not fit, and those that the wall already has.
 */
export function cutDrawnOpenings(wallId: Id, underlay: Underlay): Command {
  return transaction => {
    const { model, definitions, deleteRecord } = transaction;
    const { curve, centreOffset, thickness } = getWallLayout(
      getElement(model, 'wall', wallId),
      model,
    );
    if (curve.bulge) {
      return;
    }
    const centreLine = offsetCurve(curve, centreOffset);
    for (const { start, end } of listDrawnOpenings({
      records: model,
      underlay,
      centreLine,
      thickness,
    })) {
      const id = insertHostedElement({
        category: 'opening',
        hostWallId: wallId,
        offsetAlong: (start + end) / 2,
        width: end - start,
      })(transaction);
      if (findViolation(model, definitions, id)) {
        deleteRecord(id);
      }
    }
  };
}
