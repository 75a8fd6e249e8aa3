import { z } from 'zod';
import {
  angleSchema,
  blobSchema,
  dateTimeSchema,
  idSchema,
  lengthSchema,
  point2Schema,
} from './values';

export const MAXIMUM_CHUNK_LENGTH = 256 * 1024;

export const chunkSchema = z.object({ id: idSchema, data: z.string().max(MAXIMUM_CHUNK_LENGTH) });

export const importSchema = z.object({
  id: idSchema,
  kind: z.enum(['dwg', 'dxf', 'ifc', 'image']),
  fileName: z.string(),
  levelId: idSchema,
  layers: z.array(z.object({ name: z.string(), visible: z.boolean() })),
  geometry: blobSchema,
  origin: point2Schema,
  rotation: angleSchema,
  mmPerUnit: z.number().positive(),
  pinned: z.boolean(),
});

export const scanResultSchema = z.object({
  id: idSchema,
  capturedAt: dateTimeSchema,
  items: z.array(
    z.object({
      type: z.enum(['wall', 'door', 'window', 'opening', 'floor', 'furniture']),
      subtype: z.string().nullable(),
      /** Column-major. */
      transform: z.array(z.number()).length(16),
      dimensions: z.object({ w: lengthSchema, h: lengthSchema, d: lengthSchema }),
      confidence: z.enum(['low', 'medium', 'high']),
    }),
  ),
});
