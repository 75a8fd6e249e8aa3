import { createPolygon, mixColours } from '#shared/domain/display-list';
import type { HexColour, PathPrimitive } from '#shared/domain/display-list';
import { getBoundsCorners, type Bounds2, type Point2 } from '#shared/domain/geometry';
import type { Projection } from '../projection/Projection';
import { clipRings } from './clipRings';

interface Gradient {
  readonly horizonColour: HexColour;
  readonly colour: HexColour;
  /** The slope of the line of sight at which `colour` is reached; negative below the horizon. */
  readonly slope: number;
}

const SKY: Gradient = { horizonColour: '#EEF4F9', colour: '#A3C6EA', slope: 0.45 };
const GROUND: Gradient = { horizonColour: '#DCE4D6', colour: '#B9C7A3', slope: -0.12 };

/** Neighbouring bands differ by about one step of an 8-bit channel, so they look continuous. */
const BAND_COUNT = 64;

/** Fills `bounds` with the ground, and in a perspective with the sky above the horizon. */
export function drawBackground(
  bounds: Bounds2,
  { frame, focalLength }: Projection,
): PathPrimitive[] {
  const rectangle = [getBoundsCorners(bounds)];
  if (!focalLength) {
    return [createPolygon(rectangle, { fill: { colour: GROUND.horizonColour } })];
  }
  const getRise = ({ y }: Point2): number => y * frame.yAxis.z - focalLength * frame.zAxis.z;

  // Each band reaches the edge of the picture and is covered by the next, which leaves no seams.
  const bands = [SKY, GROUND].flatMap(({ horizonColour, colour, slope }) =>
    Array.from({ length: BAND_COUNT }, (_value, index) => {
      const ratio = index / (BAND_COUNT - 1);
      const startRise = ratio * slope * focalLength;
      const rings = clipRings(rectangle, point => Math.sign(slope) * (startRise - getRise(point)));
      return createPolygon(rings, {
        fill: { colour: mixColours(horizonColour, colour, ratio * (2 - ratio)) },
      });
    }),
  );
  return bands.filter(band => band.contours.length > 0);
}
