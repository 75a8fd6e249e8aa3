import { getElement, type Transaction, type Wall } from '#features/model/domain';
import { getCurveLength } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { listHostedElements } from '../../hosted/listHostedElements';
import { findRecess } from '../../hosted/recess';

const MAXIMUM_END_DISTANCE_MM = 300;

/**
 * The notches and rebates of an imported wall shape its ends, so their edges near the stretched end
 * move with it. Call this after `preserveOpeningPositions`.
 */
export function moveEndRecesses(transaction: Transaction, before: Wall, endIndex: 0 | 1): void {
  if (!before.ifc) {
    return;
  }
  const { model } = transaction;
  const previousLength = getCurveLength(getBaseLineCurve(before));
  const length = getCurveLength(getBaseLineCurve(getElement(model, 'wall', before.id)));
  const [previousEnd, end] = endIndex ? [previousLength, length] : [length - previousLength, 0];
  const maximumDistance = Math.min(MAXIMUM_END_DISTANCE_MM, previousLength / 2);
  const moveEdge = (edge: number): number =>
    Math.abs(edge - previousEnd) < maximumDistance ? edge + end - previousEnd : edge;
  for (const recess of listHostedElements(model, before.id).filter(findRecess)) {
    const [minX, maxX] = [-0.5, 0.5].map(side =>
      moveEdge(recess.offsetAlong + side * recess.width),
    );
    transaction.updateRecord('elements', recess, draft => {
      draft.offsetAlong = (minX + maxX) / 2;
      draft.width = maxX - minX;
    });
  }
}
