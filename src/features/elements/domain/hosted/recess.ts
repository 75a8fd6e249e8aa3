import type { HostedElement, Recess } from '#features/model/domain';
import type { Strip } from '../wall/joins/FacetedCurve';

export const OPPOSITE_SIDES = { left: 'right', right: 'left' } as const;

export function findRecess(element: HostedElement): Recess | undefined {
  return element.category === 'opening' ? element.recess : undefined;
}

/** Returns the part of a wall's thickness that an opening removes, extended by `projection` beyond each cut face. */
export function getCutStrip(
  { leftOffset, rightOffset }: Strip,
  recess?: Recess,
  projection = 0,
): Strip {
  return {
    leftOffset: recess?.side === 'right' ? rightOffset + recess.depth : leftOffset + projection,
    rightOffset: recess?.side === 'left' ? leftOffset - recess.depth : rightOffset - projection,
  };
}
