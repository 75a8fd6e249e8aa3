import { getElement, type Transaction, type Wall } from '#features/model/domain';
import { getCurveLength, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { listHostedElements } from '../../hosted/listHostedElements';

const MAXIMUM_END_DISTANCE_MM = 300;

/**
 * The notches and rebates of an imported wall shape its ends, so their edges near the stretched end
 * move with it. Call this after `preserveOpeningPositions`.
 */
export function moveEndNotches(transaction: Transaction, before: Wall, endIndex: 0 | 1): void {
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
  for (const element of listHostedElements(model, before.id)) {
    const edges = [-0.5, 0.5].map(side => element.offsetAlong + side * element.width);
    const isOpenAtEnd =
      edges[0] < previousEnd + JOIN_TOLERANCE_MM && edges[1] > previousEnd - JOIN_TOLERANCE_MM;
    if (element.category === 'opening' && (element.recess || isOpenAtEnd)) {
      const [minX, maxX] = edges.map(moveEdge);
      transaction.updateRecord('elements', element, draft => {
        draft.offsetAlong = (minX + maxX) / 2;
        draft.width = maxX - minX;
      });
    }
  }
}
