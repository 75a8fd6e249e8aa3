import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentSize } from '../../ComponentBuilder';
import {
  buildTap,
  centreInterval,
  createDisc,
  createLoft,
  createRectangle,
  createRoundedRectangle,
  insetInterval,
  type Interval,
} from '../../shapes';

const RIM_HEIGHT_RATIO = 0.6;
const TAP_LEDGE_DEPTH_MM = 100;

/** Hangs on a wall. The height includes the tap. */
export const washbasin: ComponentBuilder = {
  group: 'sanitary',
  types: { washbasin: [600, 460, 300, 670] },
  materials: { body: 'enamel', fittings: 'steel' },
  buildParts: size => {
    const { width, depth, height } = size;
    const rim = height * RIM_HEIGHT_RATIO;
    return [
      createLoft('body', [
        { ring: createRoundedRectangle(insetInterval(width, 50), [0, depth - 50], 70), z: 0 },
        { ring: createOutline(size), z: 0.7 * rim },
        { ring: createOutline(size), z: rim },
        { ring: createBowlRing(size, 0), z: rim },
        { ring: createBowlRing(size, 35), z: 0.3 * rim },
      ]),
      buildTap(width / 2, 110, [rim, height]),
    ];
  },
  buildSymbol: size => [
    createOutline(size),
    createBowlRing(size, 0),
    createDisc(size.width / 2, 0.56 * size.depth, 45),
    createRectangle(centreInterval(size.width / 2, 30), [25, 165]),
  ],
};

function createOutline({ width, depth }: ComponentSize): Ring {
  return createRoundedRectangle([0, width], [0, depth], 70);
}

function createBowlRing({ width, depth }: ComponentSize, inset: number): Ring {
  const y: Interval = [TAP_LEDGE_DEPTH_MM + inset, depth - 40 - inset];
  return createRoundedRectangle(insetInterval(width, 45 + inset), y, 120 - inset);
}
