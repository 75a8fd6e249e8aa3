import { z } from 'zod';
import { idSchema, lengthSchema, point2Schema, point3Schema } from './values';

export const levelSchema = z.object({
  id: idSchema,
  name: z.string(),
  elevation: lengthSchema,
  order: z.int(),
});
export type Level = z.infer<typeof levelSchema>;

export const gridSchema = z.object({
  id: idSchema,
  name: z.string(),
  start: point2Schema,
  end: point2Schema,
  pinned: z.boolean(),
});
export type Grid = z.infer<typeof gridSchema>;

/** The vertical plane through `start` and `end`. */
export const referencePlaneSchema = gridSchema.extend({ start: point3Schema, end: point3Schema });
export type ReferencePlane = z.infer<typeof referencePlaneSchema>;
