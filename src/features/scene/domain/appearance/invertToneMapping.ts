import { parseHexColour } from '#shared/domain/display-list';

type Matrix3 = readonly (readonly number[])[];

/** The inverses of the ACES output and input transforms, each with its desaturation. */
const DISPLAY_TO_ACES: Matrix3 = [
  [0.643038, 0.311187, 0.045775],
  [0.059269, 0.931436, 0.009295],
  [0.005962, 0.063929, 0.930118],
];
const ACES_TO_RADIANCE: Matrix3 = [
  [1.764741, -0.675778, -0.088963],
  [-0.147028, 1.160252, -0.013224],
  [-0.036337, -0.162436, 1.198773],
];

/** Filament's curve is y = x(ax + b) / (x(cx + d) + e), where x is the radiance over `exposure`. */
const TONE_CURVE = {
  a: 2.785085,
  b: 0.107772,
  c: 2.936045,
  d: 0.887122,
  e: 0.806889,
  exposure: 0.6,
};

/** The curve is almost flat above this linear value. */
const MAXIMUM_DISPLAY_VALUE = 0.8;

/**
 * Returns the linear RGB radiance that Filament shows as `colour` (`#RRGGBB`). The device library
 * cannot turn off ACES tone mapping, which would otherwise shift every material's colour.
 */
export function invertToneMapping(colour: string): number[] {
  const channels = decodeColour(colour);
  const excess = Math.max(1, Math.max(...channels) / MAXIMUM_DISPLAY_VALUE);
  const displayColour = channels.map(channel => channel / excess);
  const acesColour = transformColour(DISPLAY_TO_ACES, displayColour).map(invertToneCurve);
  return transformColour(ACES_TO_RADIANCE, acesColour).map(channel => Math.max(0, channel));
}

/** Returns the linear RGB values of `#RRGGBB`. */
export function decodeColour(colour: string): number[] {
  return parseHexColour(colour).map(decodeSrgb);
}

function decodeSrgb(byte: number): number {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function transformColour(matrix: Matrix3, [red, green, blue]: readonly number[]): number[] {
  return matrix.map(row => row[0] * red + row[1] * green + row[2] * blue);
}

function invertToneCurve(y: number): number {
  const { a, b, c, d, e, exposure } = TONE_CURVE;
  const quadratic = a - c * y;
  const linear = b - d * y;
  const discriminant = linear * linear + 4 * quadratic * e * y;
  return (exposure * (Math.sqrt(discriminant) - linear)) / (2 * quadratic);
}
