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
} from '../../shapes';

const TAP_HEIGHT_MM = 100;
const RIM_WIDTH_MM = 75;

/** The height includes the tap. */
export const bath: ComponentBuilder = {
  group: 'sanitary',
  types: { bath: [1700, 750, 680] },
  materials: { body: 'enamel', fittings: 'steel' },
  buildParts: size => {
    const { width, depth, height } = size;
    const rim = height - TAP_HEIGHT_MM;
    const outline = createRoundedRectangle([0, width], [0, depth], 15);
    const bottom = createRoundedRectangle([140, 0.8 * width], insetInterval(depth, 140), 180);
    return [
      createLoft('body', [
        { ring: outline, z: 0 },
        { ring: outline, z: rim },
        { ring: createTubRing(size), z: rim },
        { ring: bottom, z: rim / 4 },
      ]),
      buildTap(width / 2, 130, [rim, height]),
    ];
  },
  buildSymbol: size => [
    createRectangle([0, size.width], [0, size.depth]),
    createTubRing(size),
    createDisc(280, size.depth / 2, 55),
    createRectangle(centreInterval(size.width / 2, 30), [25, 185]),
  ],
};

function createTubRing({ width, depth }: ComponentSize): Ring {
  return createRoundedRectangle(
    insetInterval(width, RIM_WIDTH_MM),
    insetInterval(depth, RIM_WIDTH_MM),
    240,
  );
}
