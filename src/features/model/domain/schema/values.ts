import { z } from 'zod';
import { roundLength } from '#shared/domain/geometry';

/** 1000 km. Polygon operations stay exact at 0.001 mm within this range. */
export const MAXIMUM_LENGTH_MM = 1e9;

/** Every field named `…Id` or `…Ids` refers to another record. See `listReferencedIds`. */
export const idSchema = z.string().min(1);
export type Id = string;

export function encodeLength(length: number): string {
  return String(roundLength(length));
}

/** Millimetres: a decimal string in the file and a number in memory. The only codec; see `encodeLengths`. */
export const lengthSchema = z.codec(
  // zod encodes a schema with checks twice, and a template literal has none.
  z.templateLiteral([z.string().regex(/^-?\d+(\.\d+)?$/)]),
  z.number().min(-MAXIMUM_LENGTH_MM).max(MAXIMUM_LENGTH_MM),
  { decode: text => Number(text), encode: encodeLength },
);

/** Degrees, counterclockwise unless a field states otherwise. */
export const angleSchema = z.number();

export const colourSchema = z.templateLiteral(['#', z.string().regex(/^[0-9A-Fa-f]{6}$/)]);

export const dateTimeSchema = z.iso.datetime();

export const point2Schema = z.object({ x: lengthSchema, y: lengthSchema });
export const point3Schema = point2Schema.extend({ z: lengthSchema });
/** A counterclockwise ring that touches each side of the unit square. */
export const unitShapeSchema = z
  .array(z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) }))
  .min(3);
export const lineSchema = z.tuple([point2Schema, point2Schema]);

/** See `Curve`. */
export const bulgeSchema = z.number().optional();

export const pathSchema = z.array(point2Schema.extend({ bulge: bulgeSchema }));

export const bounds2Schema = z.object({
  minX: lengthSchema,
  minY: lengthSchema,
  maxX: lengthSchema,
  maxY: lengthSchema,
});
export const bounds3Schema = bounds2Schema.extend({ minZ: lengthSchema, maxZ: lengthSchema });

export const parameterValueSchema = z.union([z.number(), z.string(), z.boolean()]);
export const parametersSchema = z.record(z.string(), parameterValueSchema);

/** Binary or bulky content: the concatenation of these chunk records. */
export const blobSchema = z.object({ chunkIds: z.array(idSchema) });
