import { createRegion, getBoundsCorners, scale2, tessellateLoop } from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';

/** A cross section, centred on the origin, with its width along x and its depth along y. */
export interface ProfileShape {
  readonly region: Region;
  readonly width: number;
  readonly depth: number;
  readonly isRound: boolean;
  /** False for an I or a hollow section. */
  readonly isSolid: boolean;
}

type ProfileBuilder = (getLength: (name: string) => number) => ProfileShape;

export const PROFILE_BUILDERS = {
  rectangular: getLength => createRectangularShape(getLength('width'), getLength('depth')),
  round: getLength => createRoundShape(getLength('diameter')),
  iSection: getLength => {
    const shape = createRectangularShape(getLength('width'), getLength('depth'));
    const flangeX = shape.width / 2;
    const webX = getLength('webThickness') / 2;
    const outerY = shape.depth / 2;
    const innerY = outerY - getLength('flangeThickness');
    const rightHalf = [
      { x: flangeX, y: -outerY },
      { x: flangeX, y: -innerY },
      { x: webX, y: -innerY },
      { x: webX, y: innerY },
      { x: flangeX, y: innerY },
      { x: flangeX, y: outerY },
    ];
    const ring = [...rightHalf, ...rightHalf.map(point => scale2(point, -1))];
    return { ...shape, region: [ring], isSolid: false };
  },
  hollowRectangular: getLength => {
    const [outer, inner] = [0, 2 * getLength('wallThickness')].map(reduction =>
      createRectangularShape(getLength('width') - reduction, getLength('depth') - reduction),
    );
    return createHollowShape(outer, inner);
  },
  hollowRound: getLength => {
    const diameter = getLength('diameter');
    return createHollowShape(
      createRoundShape(diameter),
      createRoundShape(diameter - 2 * getLength('wallThickness')),
    );
  },
} satisfies Record<string, ProfileBuilder>;

export function createRectangularShape(width: number, depth: number): ProfileShape {
  const ring = getBoundsCorners({
    minX: -width / 2,
    minY: -depth / 2,
    maxX: width / 2,
    maxY: depth / 2,
  });
  return { region: [ring], width, depth, isRound: false, isSolid: true };
}

export function createRoundShape(diameter: number): ProfileShape {
  const ring = tessellateLoop([1, -1].map(sign => ({ x: (sign * diameter) / 2, y: 0, bulge: 1 })));
  return { region: [ring], width: diameter, depth: diameter, isRound: true, isSolid: true };
}

function createHollowShape(outer: ProfileShape, inner: ProfileShape): ProfileShape {
  return { ...outer, region: createRegion(outer.region[0], inner.region), isSolid: false };
}
