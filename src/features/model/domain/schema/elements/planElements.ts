import { z } from 'zod';
import { angleSchema, lengthSchema, point2Schema } from '../values';
import { baseLineFields, elementBaseSchema, typedElementSchema } from './elementBase';

export const roomSchema = elementBaseSchema.extend({
  category: z.literal('room'),
  point: point2Schema,
  name: z.string(),
  number: z.string(),
  /** Of the IFC space that the room was imported from. Without it, an export ends at the next slab. */
  sourceExtent: z.object({ baseOffset: lengthSchema, height: lengthSchema }).optional(),
});
export type Room = z.infer<typeof roomSchema>;

export const roomSeparatorSchema = elementBaseSchema.extend({
  category: z.literal('roomSeparator'),
  ...baseLineFields,
});
export type RoomSeparator = z.infer<typeof roomSeparatorSchema>;

export const propertyLineSchema = elementBaseSchema.extend({
  category: z.literal('propertyLine'),
  ...baseLineFields,
});
export type PropertyLine = z.infer<typeof propertyLineSchema>;

export const componentSchema = typedElementSchema.extend({
  category: z.literal('component'),
  /** The centre of the footprint. */
  point: point2Schema,
  /** At 0, the back faces the positive y axis. */
  rotation: angleSchema,
  heightOffset: lengthSchema,
  isMirrored: z.boolean(),
  width: lengthSchema,
  depth: lengthSchema,
  height: lengthSchema,
  /** True if it moves with a wall that its back touches. */
  shouldFollowWalls: z.boolean().optional(),
});
export type Component = z.infer<typeof componentSchema>;
