import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentSize } from '../../ComponentBuilder';
import { createDisc, createRectangle, extrudePlan } from '../../shapes';
import { oven } from './oven';

const BURNER_HEIGHT_MM = 6;

/** As ratios of the width, of the depth and of the smaller of the two. */
const BURNERS = [
  { x: 0.28, y: 0.28, diameter: 0.26 },
  { x: 0.72, y: 0.28, diameter: 0.34 },
  { x: 0.28, y: 0.7, diameter: 0.34 },
  { x: 0.72, y: 0.7, diameter: 0.26 },
];

export const stove: ComponentBuilder = {
  group: 'kitchen',
  types: { stove: [600, 600, 900] },
  materials: { body: 'steel', top: 'blackGlass', glass: 'blackGlass', fittings: 'steel' },
  buildParts: size => {
    const hobTop = size.height - BURNER_HEIGHT_MM;
    return [
      ...oven.buildParts({ ...size, height: hobTop }),
      ...listBurnerRings(size).map(ring => extrudePlan('fittings', ring, [hobTop, size.height])),
    ];
  },
  buildSymbol: size => [
    createRectangle([0, size.width], [0, size.depth]),
    ...listBurnerRings(size),
  ],
};

function listBurnerRings({ width, depth }: ComponentSize): Ring[] {
  return BURNERS.map(({ x, y, diameter }) =>
    createDisc(x * width, y * depth, diameter * Math.min(width, depth)),
  );
}
