import { z } from 'zod';
import { categorySchema } from './category';
import { colourSchema, idSchema, pathSchema, point2Schema } from './values';
import { filterRuleSchema } from './views';

export const annotationSchema = z.object({
  id: idSchema,
  viewId: idSchema,
  kind: z.enum(['dimension', 'tag', 'text', 'spotElevation', 'detailLine', 'filledRegion']),
  /** `feature` is that of a `Reference`. */
  refs: z.array(z.object({ elementId: idSchema, feature: z.string() })),
  geometry: pathSchema,
  text: z.string(),
  styleId: idSchema,
});

/** Sizes are in paper mm. */
export const annotationStyleSchema = z.object({
  id: idSchema,
  name: z.string(),
  textSize: z.number().positive(),
  lineWidth: z.number().positive(),
  dashes: z.array(z.number().positive()),
  colour: colourSchema.nullable(),
});

export const scheduleSchema = z.object({
  id: idSchema,
  name: z.string(),
  category: categorySchema,
  columns: z.array(z.string()),
  sort: z.object({ param: z.string(), isDescending: z.boolean() }).nullable(),
  filter: filterRuleSchema.nullable(),
});

export const titleBlockSchema = z.object({
  id: idSchema,
  name: z.string(),
  layout: z.enum(['corner', 'strip']),
});

export const sheetSchema = z.object({
  id: idSchema,
  number: z.string(),
  name: z.string(),
  size: z.enum(['A0', 'A1', 'A2', 'A3', 'A4', 'ARCH A', 'ARCH B', 'ARCH C', 'ARCH D', 'ARCH E']),
  orientation: z.enum(['landscape', 'portrait']),
  titleBlockId: idSchema,
  titleFields: z.record(z.string(), z.string()),
  placements: z.array(
    z.object({ viewId: idSchema, origin: point2Schema, scale: z.int().positive() }),
  ),
});
