import { interpolate2, type Ring } from '#shared/domain/geometry';
import type { ComponentBuilder, ComponentPart, ComponentSize } from '../../ComponentBuilder';
import {
  centreInterval,
  createDisc,
  createEllipse,
  createLoft,
  getMiddle,
  type Interval,
} from '../../shapes';

/** Ellipsoids, as ratios of the size. Together they reach all four sides and the top. */
const LOBES: readonly { x: Interval; y: Interval; z: Interval }[] = [
  { x: [0.16, 0.84], y: [0.16, 0.84], z: [0.5, 1] },
  { x: [0, 0.62], y: [0.38, 1], z: [0.3, 0.72] },
  { x: [0.4, 1], y: [0.3, 0.9], z: [0.36, 0.78] },
  { x: [0.14, 0.78], y: [0, 0.64], z: [0.33, 0.8] },
];

/** The fewest bands whose facets still count as one smooth surface. */
const LATITUDE_COUNT = 11;
const SCALLOP_COUNT = 12;
const POINTS_PER_SCALLOP = 8;
const TRUNK_WIDTH_RATIO = 0.07;

export const tree: ComponentBuilder = {
  group: 'planting',
  types: { tree: [4000, 4000, 6000], smallTree: [2500, 2500, 3500] },
  materials: { foliage: 'foliage', trunk: 'bark' },
  buildParts: size => [
    createLoft('trunk', [
      { ring: createTrunkRing(size, 1), z: 0 },
      { ring: createTrunkRing(size, 0.6), z: 0.55 * size.height },
    ]),
    ...LOBES.map(lobe => buildLobe(size, lobe)),
  ],
  buildSymbol: size => [createCrownRing(size), createTrunkRing(size, 1)],
};

function createTrunkRing({ width, depth }: ComponentSize, taper: number): Ring {
  return createDisc(width / 2, depth / 2, taper * TRUNK_WIDTH_RATIO * Math.min(width, depth));
}

function buildLobe(size: ComponentSize, { x, y, z }: (typeof LOBES)[number]): ComponentPart {
  const rings = Array.from({ length: LATITUDE_COUNT }, (_value, index) => {
    const angle = (Math.PI * (index + 0.5)) / LATITUDE_COUNT;
    const getChord = (ratios: Interval, length: number): Interval =>
      centreInterval(
        getMiddle(ratios) * length,
        (ratios[1] - ratios[0]) * length * Math.sin(angle),
      );
    return {
      ring: createEllipse(getChord(x, size.width), getChord(y, size.depth)),
      z: (getMiddle(z) - ((z[1] - z[0]) / 2) * Math.cos(angle)) * size.height,
    };
  });
  return createLoft('foliage', rings);
}

function createCrownRing({ width, depth }: ComponentSize): Ring {
  const centre = { x: width / 2, y: depth / 2 };
  const ellipse = createEllipse([0, width], [0, depth], SCALLOP_COUNT * POINTS_PER_SCALLOP);
  return ellipse.map((point, index) => {
    const bulge = Math.abs(Math.cos((Math.PI * index) / POINTS_PER_SCALLOP));
    return interpolate2(centre, point, 0.92 + 0.08 * bulge);
  });
}
