import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildLegs,
  createBox,
  createRectangle,
  createRing,
  createRoundedRectangle,
  divideInterval,
  extrudeFront,
  extrudeSide,
  insetInterval,
  JOINT_WIDTH_MM,
  listEndIntervals,
} from '../../shapes';

const ARM_WIDTH_MM = 160;
const BACK_DEPTH_MM = 120;
const SEAT_START_MM = 300;
const SEAT_WIDTH_MM = 620;
const LEG_HEIGHT_MM = 90;

export const sofa: ComponentBuilder = {
  group: 'furniture',
  types: { sofa: [2200, 900, 800], twoSeatSofa: [1600, 900, 800], armchair: [850, 850, 800] },
  materials: { upholstery: 'fabric', frame: 'oak' },
  surfaceHeightRatio: 0.55,
  buildParts: ({ width, depth, height }) => {
    const [baseTop, seatTop, armTop] = [0.36, 0.55, 0.75].map(ratio => ratio * height);
    const innerX = insetInterval(width, ARM_WIDTH_MM);
    const backCushion = createRing(
      [BACK_DEPTH_MM, seatTop],
      [SEAT_START_MM, seatTop],
      [SEAT_START_MM - 70, height],
      [BACK_DEPTH_MM, height],
    );
    return [
      ...buildLegs(insetInterval(width, 50), insetInterval(depth, 50), 50, LEG_HEIGHT_MM),
      createBox('upholstery', innerX, [0, BACK_DEPTH_MM], [LEG_HEIGHT_MM, 0.88 * height]),
      createBox('upholstery', innerX, [BACK_DEPTH_MM, depth - 20], [LEG_HEIGHT_MM, baseTop]),
      ...listEndIntervals([0, width], ARM_WIDTH_MM).map(x =>
        extrudeFront('upholstery', createRoundedRectangle(x, [LEG_HEIGHT_MM, armTop], 45), [
          0,
          depth - 10,
        ]),
      ),
      ...divideInterval(innerX, SEAT_WIDTH_MM, JOINT_WIDTH_MM).flatMap(x => [
        extrudeFront('upholstery', createRoundedRectangle(x, [baseTop, seatTop], 35), [
          BACK_DEPTH_MM,
          depth,
        ]),
        extrudeSide('upholstery', backCushion, x),
      ]),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRoundedRectangle([0, width], [0, depth], 60),
    ...divideInterval(insetInterval(width, ARM_WIDTH_MM), SEAT_WIDTH_MM).map(x =>
      createRectangle(x, [SEAT_START_MM - 70, depth]),
    ),
  ],
};
