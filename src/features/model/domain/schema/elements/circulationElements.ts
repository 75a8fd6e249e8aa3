import { z } from 'zod';
import { idSchema, lengthSchema, pathSchema } from '../values';
import { typedElementSchema } from './elementBase';

const flightSchema = typedElementSchema.extend({
  path: pathSchema,
  baseLevelId: idSchema,
  topLevelId: idSchema,
  width: lengthSchema,
});

export const stairSchema = flightSchema.extend({
  category: z.literal('stair'),
  /** The target riser height. */
  riser: lengthSchema,
  tread: lengthSchema,
});

export const rampSchema = flightSchema.extend({
  category: z.literal('ramp'),
  /** In percent. */
  slope: z.number(),
});

export const railingSchema = typedElementSchema.extend({
  category: z.literal('railing'),
  path: pathSchema,
  hostId: idSchema.nullable(),
  height: lengthSchema,
});
