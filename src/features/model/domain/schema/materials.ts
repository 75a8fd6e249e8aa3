import { z } from 'zod';
import { CUT_PATTERNS, SURFACE_PATTERNS } from '#shared/domain/patterns';
import { angleSchema, blobSchema, colourSchema, idSchema, lengthSchema } from './values';

export const materialSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** The name in its IFC file, if `name` is that with a number added to make it unique. */
  ifcName: z.string().optional(),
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
  /** Multiplies the size of the texture. */
  textureScale: z.number().positive(),
  textureRotation: angleSchema,
  /** Multiplies the texture, or `colour` without one, in the realistic style. */
  tint: colourSchema,
  /** From 0 for a polished surface to 1 for a matt one. */
  roughness: z.number().min(0).max(1),
});
export type Material = z.infer<typeof materialSchema>;

const textureSizeSchema = lengthSchema.refine(size => size > 0);

const textureBaseSchema = z.object({
  id: idSchema,
  /** The true size of one repeat of the image. */
  widthMm: textureSizeSchema,
  heightMm: textureSizeSchema,
  averageColour: colourSchema,
});

/** Relative to `assets/`. The pattern keeps a project file from naming any other file. */
const bundledPathSchema = z.string().regex(/^textures\/[\w-]+\.jpg$/);

export const textureSchema = z.discriminatedUnion('source', [
  textureBaseSchema.extend({ source: z.literal('bundled'), filePath: bundledPathSchema }),
  textureBaseSchema.extend({ source: z.literal('user'), image: blobSchema }),
]);
export type Texture = z.infer<typeof textureSchema>;
