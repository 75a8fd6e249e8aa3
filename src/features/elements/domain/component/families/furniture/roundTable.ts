import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentSize } from '../../ComponentBuilder';
import {
  createDisc,
  createEllipse,
  extrudePlan,
  FINE_SEGMENT_COUNT,
  insetInterval,
} from '../../shapes';

const TOP_THICKNESS_MM = 30;
const FOOT_THICKNESS_MM = 20;

export const roundTable: ComponentBuilder = {
  group: 'furniture',
  types: { roundTable: [1100, 1100, 750] },
  materials: { top: 'oak', frame: 'aluminium' },
  buildParts: size => {
    const { width, depth, height } = size;
    const underside = height - TOP_THICKNESS_MM;
    const foot = createEllipse(insetInterval(width, width / 4), insetInterval(depth, depth / 4));
    return [
      extrudePlan('top', createOutline(size), [underside, height]),
      extrudePlan('frame', createDisc(width / 2, depth / 2, 90), [FOOT_THICKNESS_MM, underside]),
      extrudePlan('frame', foot, [0, FOOT_THICKNESS_MM]),
    ];
  },
  buildSymbol: size => [createOutline(size)],
};

function createOutline({ width, depth }: ComponentSize): Ring {
  return createEllipse([0, width], [0, depth], FINE_SEGMENT_COUNT);
}
