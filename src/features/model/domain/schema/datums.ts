import { z } from 'zod';
import { idSchema, lengthSchema, point2Schema, point3Schema } from './values';

export const levelSchema = z.object({
  id: idSchema,
  name: z.string(),
  elevation: lengthSchema,
  /** The position in lists. It does not affect geometry. */
  order: z.int(),
  pinned: z.boolean(),
});
export type Level = z.infer<typeof levelSchema>;

export const gridSchema = z.object({
  id: idSchema,
  name: z.string(),
  start: point2Schema,
  end: point2Schema,
  /** The ends that have a bubble in plans. */
  bubbles: z.enum(['topLeft', 'bottomRight', 'both']),
  pinned: z.boolean(),
});
export type Grid = z.infer<typeof gridSchema>;

/** The vertical plane through `start` and `end`. */
export const referencePlaneSchema = gridSchema
  .omit({ bubbles: true })
  .extend({ start: point3Schema, end: point3Schema });
export type ReferencePlane = z.infer<typeof referencePlaneSchema>;
