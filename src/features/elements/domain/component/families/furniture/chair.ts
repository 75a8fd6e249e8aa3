import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildLegs,
  createBox,
  createRing,
  createRoundedRectangle,
  extrudeSide,
  insetInterval,
  listEndIntervals,
} from '../../shapes';

const SEAT_HEIGHT_RATIO = 0.55;
const SEAT_THICKNESS_MM = 40;
const LEG_SIZE_MM = 32;

/** How far the top of the back leans behind the seat. */
const RAKE_MM = 50;

export const chair: ComponentBuilder = {
  group: 'furniture',
  types: { chair: [450, 500, 820] },
  materials: { frame: 'oak', upholstery: 'fabric' },
  surfaceHeightRatio: SEAT_HEIGHT_RATIO,
  buildParts: ({ width, depth, height }) => {
    const seatTop = height * SEAT_HEIGHT_RATIO;
    const legHeight = seatTop - SEAT_THICKNESS_MM;
    const createBackProfile = (bottom: number): Ring => {
      const y = (RAKE_MM * (height - bottom)) / (height - seatTop);
      return createRing([y, bottom], [y + LEG_SIZE_MM, bottom], [LEG_SIZE_MM, height], [0, height]);
    };
    return [
      ...buildLegs([0, width], [RAKE_MM, depth], LEG_SIZE_MM, legHeight),
      createBox('upholstery', [0, width], [RAKE_MM, depth], [legHeight, seatTop]),
      ...listEndIntervals([0, width], LEG_SIZE_MM).map(x =>
        extrudeSide('frame', createBackProfile(seatTop), x),
      ),
      extrudeSide('frame', createBackProfile(0.78 * height), insetInterval(width, LEG_SIZE_MM)),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRoundedRectangle([0, width], [0, depth], 60),
    createRoundedRectangle([0, width], [0, RAKE_MM + LEG_SIZE_MM], 40),
  ],
};
