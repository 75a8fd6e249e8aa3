import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentSize } from '../../ComponentBuilder';
import {
  centreInterval,
  createEllipse,
  createLoft,
  extrudePlan,
  FINE_SEGMENT_COUNT,
} from '../../shapes';

export const ceilingLight: ComponentBuilder = {
  group: 'lighting',
  types: { ceilingLight: [400, 400, 100, 2400] },
  materials: { body: 'enamel', fittings: 'steel' },
  isCeilingMounted: true,
  buildParts: size => [
    extrudePlan('fittings', createLightRing(size, 1), [0.7 * size.height, size.height]),
    createLoft('body', [
      { ring: createLightRing(size, 0.75), z: 0 },
      { ring: createLightRing(size, 0.92), z: 0.7 * size.height },
    ]),
  ],
  // A circle with a diagonal cross, made of four sectors.
  buildSymbol: ({ width, depth }) => {
    const circle = createEllipse([0, width], [0, depth], FINE_SEGMENT_COUNT);
    const eighth = FINE_SEGMENT_COUNT / 8;
    return [1, 3, 5, 7].map(start => [
      { x: width / 2, y: depth / 2 },
      ...circle.concat(circle).slice(start * eighth, (start + 2) * eighth + 1),
    ]);
  },
};

/** Returns the centred ellipse of `ratio` times the size. */
export function createLightRing({ width, depth }: ComponentSize, ratio: number): Ring {
  return createEllipse(
    centreInterval(width / 2, ratio * width),
    centreInterval(depth / 2, ratio * depth),
  );
}
