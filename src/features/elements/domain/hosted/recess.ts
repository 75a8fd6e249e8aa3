import type { HostedElement, Recess } from '#features/model/domain';
import type { Strip } from '../wall/joins/FacetedCurve';

export const OPPOSITE_SIDES = { left: 'right', right: 'left' } as const;

export function findRecess(element: HostedElement): Recess | undefined {
  return element.category === 'opening' ? element.recess : undefined;
}

/** Returns the part of a wall's thickness that an opening removes. */
export function getCutStrip({ leftOffset, rightOffset }: Strip, recess?: Recess): Strip {
  return {
    leftOffset: recess?.side === 'right' ? rightOffset + recess.depth : leftOffset,
    rightOffset: recess?.side === 'left' ? leftOffset - recess.depth : rightOffset,
  };
}
