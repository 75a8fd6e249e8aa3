import type { Ring } from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentSize } from '../../ComponentBuilder';
import {
  buildCarcass,
  buildTap,
  centreInterval,
  createDisc,
  createLoft,
  createRectangle,
  createRoundedRectangle,
  divideInterval,
  extrudePlan,
  FRONT_DEPTH_MM,
  getMiddle,
  insetInterval,
  WORKTOP_THICKNESS_MM,
  type Interval,
} from '../../shapes';
import { kitchenUnit, buildUnitFronts } from './kitchenUnit';

const TAP_HEIGHT_MM = 200;
const BOWL_DEPTH_MM = 180;
const RIM_WIDTH_MM = 20;
const MAXIMUM_BOWLS_WIDTH_MM = 860;

/** A base unit with one or two bowls. The height includes the tap. */
export const sink: ComponentBuilder = {
  ...kitchenUnit,
  types: { sink: [1200, 600, 1100] },
  buildParts: size => {
    const { width, depth, height } = size;
    const top = height - TAP_HEIGHT_MM;
    const underside = top - WORKTOP_THICKNESS_MM;
    const bottom = top - BOWL_DEPTH_MM;
    const holes = listBowlRings(size, 0);
    const carcass = createRectangle([0, width], [0, depth - FRONT_DEPTH_MM]);
    return [
      ...buildCarcass(size, bottom),
      extrudePlan('body', carcass, [bottom, underside], holes),
      ...buildUnitFronts({ ...size, height: top }),
      extrudePlan('top', createRectangle([0, width], [0, depth]), [underside, top], holes),
      ...listBowlRings(size, RIM_WIDTH_MM).map((inside, index) =>
        createLoft('fittings', [
          { ring: holes[index], z: bottom },
          { ring: holes[index], z: top },
          { ring: inside, z: top },
          { ring: inside, z: bottom + 10 },
        ]),
      ),
      buildTap(width / 2, 170, [top, height]),
    ];
  },
  buildSymbol: size => [
    ...kitchenUnit.buildSymbol(size),
    ...listBowlRings(size, 0),
    ...listBowlIntervals(size.width).map(x => createDisc(getMiddle(x), size.depth / 2, 60)),
    createRectangle(centreInterval(size.width / 2, 30), [25, 225]),
  ],
};

function listBowlIntervals(width: number): Interval[] {
  const bowlsWidth = Math.min(width - 160, MAXIMUM_BOWLS_WIDTH_MM);
  return divideInterval(centreInterval(width / 2, bowlsWidth), 450, 40);
}

function listBowlRings({ width, depth }: ComponentSize, inset: number): Ring[] {
  return listBowlIntervals(width).map(([left, right]) =>
    createRoundedRectangle(
      [left + inset, right - inset],
      insetInterval(depth, 90 + inset),
      70 - inset,
    ),
  );
}
