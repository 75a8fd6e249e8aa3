import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder } from '../../ComponentBuilder';
import {
  buildLegs,
  createBox,
  createRectangle,
  createRoundedRectangle,
  divideInterval,
  extrudeFront,
  extrudePlan,
  insetInterval,
  type Interval,
} from '../../shapes';

const HEADBOARD_DEPTH_MM = 50;
const PILLOW_Y: Interval = [110, 490];
const DUVET_START_MM = 580;
const FOLD_END_MM = 830;

export const bed: ComponentBuilder = {
  group: 'furniture',
  types: { doubleBed: [1600, 2050, 900], singleBed: [900, 2050, 900] },
  materials: { frame: 'oak', bedding: 'linen', upholstery: 'fabric' },
  surfaceHeightRatio: 0.55,
  buildParts: ({ width, depth, height }) => {
    const [legTop, frameTop, mattressTop] = [0.15, 0.35, 0.55].map(ratio => ratio * height);
    const createSection = (margin: number, top: number): Ring =>
      createRoundedRectangle(insetInterval(width, margin), [frameTop - 50, top], 50);
    return [
      createBox('frame', [0, width], [0, HEADBOARD_DEPTH_MM], [legTop, height]),
      createBox('frame', [0, width], [HEADBOARD_DEPTH_MM, depth], [legTop, frameTop]),
      ...buildLegs([0, width], [0, depth], 60, legTop),
      extrudeFront('bedding', createSection(30, mattressTop), [HEADBOARD_DEPTH_MM, DUVET_START_MM]),
      extrudeFront('bedding', createSection(5, mattressTop + 40), [DUVET_START_MM, FOLD_END_MM]),
      extrudeFront('upholstery', createSection(15, mattressTop + 25), [FOLD_END_MM, depth - 15]),
      ...listPillowIntervals(width).map(x =>
        extrudePlan('bedding', createRoundedRectangle(x, PILLOW_Y, 90), [
          mattressTop,
          mattressTop + 80,
        ]),
      ),
    ];
  },
  buildSymbol: ({ width, depth }) => [
    createRectangle([0, width], [0, depth]),
    createRectangle([0, width], [0, HEADBOARD_DEPTH_MM]),
    createRectangle([0, width], [DUVET_START_MM, FOLD_END_MM]),
    ...listPillowIntervals(width).map(x => createRoundedRectangle(x, PILLOW_Y, 90)),
  ],
};

function listPillowIntervals(width: number): Interval[] {
  return divideInterval(insetInterval(width, 130), 700, 120);
}
