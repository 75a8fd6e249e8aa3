import { z } from 'zod';
import { angleSchema, idSchema, lengthSchema, pathSchema, point2Schema } from '../values';
import { elementBaseSchema, typedElementSchema } from './elementBase';

/** The thickness is that of the type's layers. */
const sketchElementSchema = typedElementSchema.extend({
  /** Closed loops in any orientation. A loop inside another loop is an opening. */
  boundary: z.array(pathSchema),
  /** From the level to the top of a floor, or to the underside of a ceiling or roof. */
  heightOffset: lengthSchema,
});

export const floorSchema = sketchElementSchema.extend({ category: z.literal('floor') });
export type Floor = z.infer<typeof floorSchema>;

export const ceilingSchema = sketchElementSchema.extend({ category: z.literal('ceiling') });
export type Ceiling = z.infer<typeof ceilingSchema>;

export const roofSchema = z.discriminatedUnion('shape', [
  sketchElementSchema.extend({
    category: z.literal('roof'),
    shape: z.literal('footprint'),
    /** One slope for each edge of `boundary`; null for a gable. */
    slopes: z.array(z.array(angleSchema.nullable())),
    overhang: lengthSchema,
  }),
  typedElementSchema.extend({
    category: z.literal('roof'),
    shape: z.literal('extrusion'),
    profile: pathSchema,
    workPlaneId: idSchema,
    start: lengthSchema,
    end: lengthSchema,
  }),
]);

export const dormerSchema = elementBaseSchema.extend({
  category: z.literal('dormer'),
  hostId: idSchema,
  shape: z.enum(['gable', 'shed', 'hip']),
  point: point2Schema,
  width: lengthSchema,
  height: lengthSchema,
  slope: angleSchema,
});
