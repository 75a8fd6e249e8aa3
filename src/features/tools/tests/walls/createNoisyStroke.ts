import fc from 'fast-check';

export const STROKE_MM_PER_POINT = 20;
const SPACING_MM = 3 * STROKE_MM_PER_POINT;

/** Wavelengths and amplitudes in screen points: the drift of the arm, the wrist, and a tremor. */
const WAVES = [
  { wavelength: 420, amplitude: 4 },
  { wavelength: 90, amplitude: 1.5 },
  { wavelength: 17, amplitude: 0.8 },
];

/** One phase for each wave and axis. */
export const noisePhasesArbitrary = fc.array(
  fc.integer({ min: 0, max: 628 }).map(value => value / 100),
  { minLength: 6, maxLength: 6 },
);

/** Returns the `[x, y]` points of a hand that follows the polyline `vertices`. */
export function createNoisyStroke(vertices, phases) {
  const points = vertices.slice(1).flatMap(([endX, endY], index) => {
    const [x, y] = vertices[index];
    const count = Math.ceil(Math.hypot(endX - x, endY - y) / SPACING_MM);
    return Array.from({ length: count }, (_, step) => [
      x + ((endX - x) * step) / count,
      y + ((endY - y) * step) / count,
    ]);
  });
  return [...points, vertices[vertices.length - 1]].map((point, index) =>
    point.map((coordinate, axis) => coordinate + calculateNoise(index, phases.slice(3 * axis))),
  );
}

function calculateNoise(pointIndex, phases) {
  const distance = (pointIndex * SPACING_MM) / STROKE_MM_PER_POINT;
  return WAVES.reduce(
    (sum, { wavelength, amplitude }, index) =>
      sum +
      amplitude *
        STROKE_MM_PER_POINT *
        Math.sin((2 * Math.PI * distance) / wavelength + phases[index]),
    0,
  );
}

export function createArcVertices([x, y], radius, startDegrees, endDegrees) {
  return Array.from({ length: 37 }, (_, index) => {
    const angle = ((startDegrees + ((endDegrees - startDegrees) * index) / 36) * Math.PI) / 180;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}
