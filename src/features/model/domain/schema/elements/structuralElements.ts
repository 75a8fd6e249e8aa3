import { z } from 'zod';
import { angleSchema, idSchema, lengthSchema, point2Schema } from '../values';
import {
  baseLineFields,
  elementBaseSchema,
  typedElementSchema,
  verticalExtentFields,
} from './elementBase';

export const columnSchema = typedElementSchema.extend({
  category: z.literal('column'),
  point: point2Schema,
  rotation: angleSchema,
  ...verticalExtentFields,
});

export const beamSchema = typedElementSchema.extend({
  category: z.literal('beam'),
  ...baseLineFields,
  startOffset: lengthSchema,
  endOffset: lengthSchema,
});

export const footingSchema = typedElementSchema.extend({
  category: z.literal('footing'),
  hostId: idSchema,
});

export const rebarSchema = elementBaseSchema.extend({
  category: z.literal('rebar'),
  hostId: idSchema,
  shape: z.enum(['straight', 'stirrup', 'mat']),
  diameter: lengthSchema,
  cover: lengthSchema,
  layout: z.union([z.object({ count: z.int() }), z.object({ spacing: lengthSchema })]),
});
