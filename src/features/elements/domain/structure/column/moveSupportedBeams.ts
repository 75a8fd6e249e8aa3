import { getElement, type Column, type Id, type Transaction } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import { canFollowEdit } from '../../phasing/canFollowEdit';
import { getVerticalExtent } from '../../verticalExtent';
import { getBeamLayout, isBeamWithinExtent } from '../beam/getBeamLayout';
import { findEndIndex } from '../findEndIndex';

/** The ends of beams that were at the centre of a column follow it. */
export function moveSupportedBeams(
  before: Column,
  transaction: Transaction,
  editedIds: ReadonlySet<Id>,
): void {
  const { model } = transaction;
  const { point } = getElement(model, 'column', before.id);
  if (isSamePoint2(point, before.point)) {
    return;
  }
  const extent = getVerticalExtent(before, model);
  const area = expandBounds2(calculateBounds2([before.point]), JOIN_TOLERANCE_MM);
  model
    .searchAllScopes(extrudeBounds(area, extent.baseElevation, extent.topElevation), ['beam'])
    .filter(beam => !editedIds.has(beam.id) && !beam.pinned && canFollowEdit(model, beam, before))
    .filter(beam => isBeamWithinExtent(getBeamLayout(beam, model), before.point, extent))
    .forEach(beam => {
      const endIndex = findEndIndex(beam, before.point);
      if (endIndex >= 0) {
        transaction.updateRecord('elements', beam, draft => {
          draft.baseLine[endIndex] = point;
        });
      }
    });
}
