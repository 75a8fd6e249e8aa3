import { createRuleErrorFactory } from '#shared/domain/errors';

export const createCirculationError = createRuleErrorFactory<
  | 'arcTooLong'
  | 'curveTooTight'
  | 'legsNotTrimmable'
  | 'headroomOutOfRange'
  | 'heightOutOfRange'
  | 'legTooShort'
  | 'pathLengthOutOfRange'
  | 'railingAlreadyPlaced'
  | 'railingFollowsHost'
  | 'riseOutOfRange'
  | 'riserCountOutOfRange'
  | 'riserOutOfRange'
  | 'riserOutsideProjectRange'
  | 'slopeOutOfRange'
  | 'treadOutOfRange'
  | 'turnTooSharp'
  | 'widthOutOfRange'
>('stairs');

/** In mm. They keep the geometry valid and its size bounded, and are not building regulations. */
const LENGTH_RANGES = {
  headroom: { minimum: 1000, maximum: 10_000 },
  height: { minimum: 300, maximum: 3000 },
  pathLength: { minimum: 50, maximum: 500_000 },
  rise: { minimum: 10, maximum: 50_000 },
  riser: { minimum: 50, maximum: 500 },
  tread: { minimum: 100, maximum: 3000 },
  width: { minimum: 400, maximum: 30_000 },
};

export function validateLength(name: keyof typeof LENGTH_RANGES, value: number): void {
  const { minimum, maximum } = LENGTH_RANGES[name];
  if (value < minimum || value > maximum) {
    throw createCirculationError(
      `${name}OutOfRange`,
      `${name} must be from ${minimum} to ${maximum}, received ${value}`,
      { minimum: { lengthMm: minimum }, maximum: { lengthMm: maximum } },
    );
  }
}
