import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentSize } from '../../ComponentBuilder';
import {
  createBox,
  createDisc,
  createLoft,
  createRectangle,
  createRoundedRectangle,
  extrudePlan,
  insetInterval,
  type Interval,
} from '../../shapes';

const CISTERN_DEPTH_RATIO = 0.26;
const BOWL_HEIGHT_RATIO = 0.5;
const SEAT_WIDTH_MM = 55;

export const toilet: ComponentBuilder = {
  group: 'sanitary',
  types: { toilet: [380, 680, 800] },
  materials: { body: 'enamel', fittings: 'steel' },
  buildParts: size => {
    const { width, depth, height } = size;
    const rim = height * BOWL_HEIGHT_RATIO;
    const foot = createRoundedRectangle(
      insetInterval(width, 0.18 * width),
      [0.2 * depth, 0.82 * depth],
      width,
    );
    const sump = createRoundedRectangle(
      insetInterval(width, 0.36 * width),
      [0.48 * depth, 0.7 * depth],
      width,
    );
    const button = createDisc(width / 2, (depth * CISTERN_DEPTH_RATIO) / 2, 50);
    return [
      createLoft('body', [
        { ring: foot, z: 0 },
        { ring: createBowlRing(size, 0), z: rim },
        { ring: createBowlRing(size, SEAT_WIDTH_MM), z: rim },
        { ring: sump, z: rim / 2 },
      ]),
      extrudePlan(
        'body',
        createBowlRing(size, 5),
        [rim, rim + 25],
        [createBowlRing(size, SEAT_WIDTH_MM)],
      ),
      createBox('body', insetInterval(width, 0.22 * width), [0, 0.33 * depth], [0, rim]),
      extrudePlan('body', createCisternRing(size), [rim, height - 6]),
      extrudePlan('fittings', button, [height - 6, height]),
    ];
  },
  buildSymbol: size => [
    createRectangle(insetInterval(size.width, 0.22 * size.width), [0, size.depth / 2]),
    createBowlRing(size, 0),
    createBowlRing(size, SEAT_WIDTH_MM),
    createCisternRing(size),
  ],
};

function createCisternRing({ width, depth }: ComponentSize): Ring {
  return createRoundedRectangle([0, width], [0, depth * CISTERN_DEPTH_RATIO], 30);
}

function createBowlRing({ width, depth }: ComponentSize, inset: number): Ring {
  const y: Interval = [depth * CISTERN_DEPTH_RATIO + inset, depth - inset];
  return createRoundedRectangle(insetInterval(width, inset), y, width);
}
