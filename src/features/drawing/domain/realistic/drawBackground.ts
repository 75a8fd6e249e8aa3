import { createBundledTextureRecord } from '#features/elements/domain';
import { createPolygon, mixColours, type PathPrimitive } from '#shared/domain/display-list';
import {
  add3,
  convertToWorldPoint,
  getBoundsCorners,
  scale3,
  subtract3,
} from '#shared/domain/geometry';
import type { Point2, Point3, Ring } from '#shared/domain/geometry';
import type { Projection } from '../projection/Projection';
import { clipRings } from '../graphics/clipRings';
import type { Ground } from './sunlight/drawGroundShadow';
import { getTextureMatrix } from './surfaces/getTextureMatrix';

const LAWN = createBundledTextureRecord('grass-lawn');

/** Keeps the lawn quieter than the building. */
const WASH_FILL = { colour: '#E4EAD2', opacity: 0.42 } as const;

/** Neutral, because rounding errors would add up to a visible hue over so many layers. */
const HAZE_FILL = { colour: '#FFFFFF', opacity: 0.025 } as const;

/** `slope` is that of the line of sight at which the haze ends, or the sky has its full colour. */
const HAZE = { fill: HAZE_FILL, slope: -0.12, bandCount: 40 } as const;
const SKY = { horizonColour: '#EEF4F9', colour: '#A3C6EA', slope: 0.45, bandCount: 96 };

/** Each band continues under the next one, so that antialiasing leaves no seam. */
const OVERLAP_SLOPE = 0.015;

/** Fills the bounds of `ground` with a lawn, and in a perspective with haze and sky. */
export function drawBackground(ground: Ground, projection: Projection): PathPrimitive[] {
  const { frame, focalLength } = projection;
  const rectangle = [getBoundsCorners(ground.bounds)];
  if (!focalLength) {
    return drawLawn(rectangle, ground, projection);
  }

  const getRise = ({ y }: Point2): number => y * frame.yAxis.z - focalLength * frame.zAxis.z;
  const clipToSlopes = (lower: number, upper: number): Ring[] =>
    clipRings(
      clipRings(rectangle, point => lower * focalLength - getRise(point)),
      point => getRise(point) - upper * focalLength,
    );

  const hazeBands = listBandRatios(HAZE.bandCount).map(ratio =>
    createPolygon(clipToSlopes(HAZE.slope * ratio ** 2, OVERLAP_SLOPE), { fill: HAZE.fill }),
  );
  const skyBands = listBandRatios(SKY.bandCount).map(ratio => {
    const colour = mixColours(SKY.horizonColour, SKY.colour, ratio * (2 - ratio));
    const slope = SKY.slope * ratio;
    return createPolygon(clipToSlopes(slope, ratio < 1 ? slope + OVERLAP_SLOPE : Infinity), {
      fill: { colour },
    });
  });
  const lawn = drawLawn(clipToSlopes(-Infinity, 0), ground, projection);
  return [...lawn, ...hazeBands, ...skyBands].filter(path => path.contours.length > 0);
}

function listBandRatios(bandCount: number): number[] {
  return Array.from({ length: bandCount }, (_value, index) => index / (bandCount - 1));
}

function drawLawn(
  rings: readonly Ring[],
  { bounds, elevation }: Ground,
  projection: Projection,
): PathPrimitive[] {
  const mapping = {
    origin: { x: 0, y: 0, z: elevation },
    uEdge: { x: LAWN.widthMm, y: 0, z: 0 },
    vEdge: { x: 0, y: -LAWN.heightMm, z: 0 },
  };
  const bottomCentre = { x: (bounds.minX + bounds.maxX) / 2, y: bounds.minY };
  const matrix = getTextureMatrix(
    mapping,
    findGroundPoint(bottomCentre, elevation, projection),
    projection,
  );
  const texture = { image: { key: LAWN.filePath, assetPath: LAWN.filePath }, matrix };
  return [
    createPolygon(rings, { fill: { colour: LAWN.averageColour, texture } }),
    createPolygon(rings, { fill: WASH_FILL }),
  ];
}

function findGroundPoint(
  { x, y }: Point2,
  elevation: number,
  { frame, focalLength }: Projection,
): Point3 {
  const point = convertToWorldPoint(frame, { x, y, z: -(focalLength ?? 0) });
  const direction = focalLength ? subtract3(point, frame.origin) : frame.zAxis;
  return add3(point, scale3(direction, (elevation - point.z) / direction.z));
}
