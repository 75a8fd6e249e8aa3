import { z } from 'zod';
import { idSchema, lengthSchema, pathSchema } from '../values';
import { typedElementSchema, verticalExtentFields } from './elementBase';

/** As seen when walking up. */
export const WALKWAY_SIDES = ['left', 'right'] as const;
export type WalkwaySide = (typeof WALKWAY_SIDES)[number];

export const WALKWAY_LOCATION_LINES = ['centre', ...WALKWAY_SIDES] as const;

const walkwaySchema = typedElementSchema.extend({
  ...verticalExtentFields,
  /** From the bottom to the top. Each inner vertex has a landing. */
  path: pathSchema,
  /** The line of the stair or ramp that `path` describes. */
  locationLine: z.enum(WALKWAY_LOCATION_LINES),
  width: lengthSchema,
  /** True if it cuts the floors and ceilings that it passes through. */
  hasOpening: z.boolean(),
  /** The opening starts where the clear height would be less. Without it, it has the whole outline. */
  headroom: lengthSchema.optional(),
});

export const stairSchema = walkwaySchema.extend({
  category: z.literal('stair'),
  /** The target riser height. */
  riser: lengthSchema,
  /** Measured on the centre line. */
  tread: lengthSchema,
});
export type Stair = z.infer<typeof stairSchema>;

/** Its slope follows from its rise and the length of its flights. */
export const rampSchema = walkwaySchema.extend({ category: z.literal('ramp') });
export type Ramp = z.infer<typeof rampSchema>;

export type Walkway = Stair | Ramp;

export const railingSchema = typedElementSchema.extend({
  category: z.literal('railing'),
  /** Empty if the railing has a host. */
  path: pathSchema,
  /** A stair or a ramp. */
  hostId: idSchema.nullable(),
  /** Applies only with a host. */
  side: z.enum(WALKWAY_SIDES),
  /** Applies only without a host. */
  baseOffset: lengthSchema,
  /** To the top of the handrail. On a stair it is measured from the line of the nosings. */
  height: lengthSchema,
});
export type Railing = z.infer<typeof railingSchema>;
