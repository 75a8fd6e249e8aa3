import { createReveal } from '#features/elements/domain';
import type { Door, HostedElement, Opening, Recess, Window } from '#features/model/domain';
import { SHAPE_TOLERANCE_MM } from './isSameShape';

const MAXIMUM_REVEAL_MARGIN_MM = 300;

type RecessOpening = Opening & { recess: Recess };

/** Returns the elements of one wall, with each recess around a door or window as its reveal. */
export function attachReveals(
  elements: readonly HostedElement[],
  wallThickness: number,
): HostedElement[] {
  const detachedRecesses = new Set(elements.filter(isRectangularRecess));
  const otherElements = elements.flatMap((element): HostedElement | [] => {
    if (element.category === 'opening') {
      return isRectangularRecess(element) ? [] : element;
    }
    const recesses = Array.from(detachedRecesses).filter(recess => isRevealOf(recess, element));
    recesses.forEach(recess => detachedRecesses.delete(recess));
    const reveals = recesses.map(recess => createReveal(element, recess, wallThickness));
    return reveals.length > 0 ? { ...element, reveals } : element;
  });
  return [...otherElements, ...detachedRecesses];
}

function isRectangularRecess(element: HostedElement): element is RecessOpening {
  return element.category === 'opening' && element.recess !== undefined && !element.shape;
}

/** A reveal touches its opening and ends near it, but may reach down as a radiator niche does. */
function isRevealOf(recess: RecessOpening, filling: Door | Window): boolean {
  const distanceAlong = Math.abs(recess.offsetAlong - filling.offsetAlong);
  const sideGap = distanceAlong - (recess.width + filling.width) / 2;
  const sideMargin = distanceAlong + (recess.width - filling.width) / 2;
  const [recessHead, head] = [recess, filling].map(({ sillHeight, height }) => sillHeight + height);
  const verticalGap = Math.max(recess.sillHeight - head, filling.sillHeight - recessHead);
  return (
    Math.max(sideGap, verticalGap) <= SHAPE_TOLERANCE_MM &&
    Math.max(sideMargin, recessHead - head) <= MAXIMUM_REVEAL_MARGIN_MM
  );
}
