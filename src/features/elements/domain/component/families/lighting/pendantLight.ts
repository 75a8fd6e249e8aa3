import type { ComponentBuilder } from '../../ComponentBuilder';
import { centreInterval, createBox, createLoft, extrudePlan, type Interval } from '../../shapes';
import { ceilingLight, createLightRing } from './ceilingLight';

const SHADE_HEIGHT_MM = 220;
const CANOPY_HEIGHT_MM = 30;

export const pendantLight: ComponentBuilder = {
  ...ceilingLight,
  types: { pendantLight: [400, 400, 900, 1600] },
  materials: { body: 'aluminium', fittings: 'steel' },
  buildParts: size => {
    const { width, depth, height } = size;
    const cordZ: Interval = [SHADE_HEIGHT_MM, height - CANOPY_HEIGHT_MM];
    return [
      createLoft('body', [
        { ring: createLightRing(size, 1), z: 0 },
        { ring: createLightRing(size, 0.2), z: SHADE_HEIGHT_MM },
      ]),
      createBox('fittings', centreInterval(width / 2, 8), centreInterval(depth / 2, 8), cordZ),
      extrudePlan('body', createLightRing(size, 0.3), [cordZ[1], height]),
    ];
  },
};
