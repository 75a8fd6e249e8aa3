import { z } from 'zod';
import { CUT_PATTERNS, SURFACE_PATTERNS } from '#shared/domain/patterns';
import { blobSchema, colourSchema, idSchema, lengthSchema } from './values';

export const materialSchema = z.object({
  id: idSchema,
  name: z.string(),
  class: z.string(),
  description: z.string(),
  cutPattern: z.enum(CUT_PATTERNS),
  surfacePattern: z.enum(SURFACE_PATTERNS),
  /** The colour of shaded surfaces. */
  colour: colourSchema,
  /** The background of the cut pattern. */
  cutColour: colourSchema,
  opacity: z.number().min(0).max(1),
  textureId: idSchema.nullable(),
  textureScale: z.number().positive(),
});
export type Material = z.infer<typeof materialSchema>;

const textureBaseSchema = z.object({ id: idSchema, widthMm: lengthSchema });

export const textureSchema = z.discriminatedUnion('source', [
  textureBaseSchema.extend({ source: z.literal('bundled'), filePath: z.string() }),
  textureBaseSchema.extend({ source: z.literal('user'), image: blobSchema }),
]);
