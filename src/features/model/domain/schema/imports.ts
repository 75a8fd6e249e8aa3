import { z } from 'zod';
import { ifcImportReportSchema } from './ifcData';
import {
  angleSchema,
  blobSchema,
  colourSchema,
  dateTimeSchema,
  idSchema,
  lengthSchema,
  point2Schema,
} from './values';

export const MAXIMUM_CHUNK_LENGTH = 256 * 1024;

export const chunkSchema = z.object({ id: idSchema, data: z.string().max(MAXIMUM_CHUNK_LENGTH) });

/** The fields that an underlay has and an IFC reference lacks. Coordinates are in drawing units. */
const underlayFieldsSchema = z.object({
  /** The point of the drawing that lies at `origin`. */
  basePoint: z.object({ x: z.number(), y: z.number() }),
  extents: z.object({ minX: z.number(), minY: z.number(), maxX: z.number(), maxY: z.number() }),
  isHalftone: z.boolean(),
  opacity: z.number().min(0).max(1),
});

const UNDERLAY_FIELD_NAMES = underlayFieldsSchema.keyof().options;

const importLayerSchema = z.object({
  name: z.string(),
  visible: z.boolean(),
  colour: z.union([colourSchema, z.literal('ink')]).optional(),
});

export const importSchema = z.object({
  id: idSchema,
  kind: z.enum(['dwg', 'dxf', 'ifc', 'image']),
  fileName: z.string(),
  levelId: idSchema,
  layers: z.array(importLayerSchema),
  geometry: blobSchema,
  origin: point2Schema,
  rotation: angleSchema,
  mmPerUnit: z.number().positive(),
  pinned: z.boolean(),
  /** Of a reference model. */
  heightOffset: lengthSchema.optional(),
  ifcReport: ifcImportReportSchema.optional(),
  ...underlayFieldsSchema.partial().shape,
});

type ImportRecord = z.infer<typeof importSchema>;

/** A DWG or DXF drawing, or a photo, that is shown in the plans of its level. */
export type Underlay = ImportRecord & z.infer<typeof underlayFieldsSchema>;

export function isUnderlay(record: ImportRecord): record is Underlay {
  return record.kind !== 'ifc' && UNDERLAY_FIELD_NAMES.every(name => record[name] !== undefined);
}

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
