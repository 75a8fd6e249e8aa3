import { z } from 'zod';
import { CUT_PATTERNS } from '#shared/domain/patterns';
import { angleSchema, colourSchema, idSchema, pathSchema } from './values';

/** A line of an element, a datum or a detail line. `feature` names it within that record. */
const annotationReferenceSchema = z.object({ elementId: idSchema, feature: z.string() });
export type AnnotationReference = z.infer<typeof annotationReferenceSchema>;

/** `geometry` is in the coordinates of the view unless a kind states otherwise. */
const annotationBaseSchema = z.object({
  id: idSchema,
  viewId: idSchema,
  styleId: idSchema,
  pinned: z.boolean(),
  refs: z.array(annotationReferenceSchema),
  text: z.string(),
});

export const wallLineSchema = z.enum(['finish', 'structure', 'centre']);
export type WallLine = z.infer<typeof wallLineSchema>;

/** `geometry` is a point on the dimension line. `text` follows each value. */
const dimensionSchema = annotationBaseSchema.extend({
  kind: z.literal('dimension'),
  geometry: pathSchema.length(1),
  measure: z.enum(['aligned', 'angle', 'radius']),
  wallLine: wallLineSchema,
});

/** `geometry` is the offset from the element, along it and to its left. */
const tagSchema = annotationBaseSchema.extend({
  kind: z.literal('tag'),
  refs: z.array(annotationReferenceSchema).length(1),
  geometry: pathSchema.length(1),
  hasLeader: z.boolean(),
  hasSize: z.boolean(),
});

export const textAlignmentSchema = z.enum(['left', 'centre', 'right']);

/** `geometry` is the top of the first line, followed by the tip of each leader. */
const textSchema = annotationBaseSchema.extend({
  kind: z.literal('text'),
  geometry: pathSchema.min(1),
  rotation: angleSchema,
  alignment: textAlignmentSchema,
});

/** `geometry` is the measured point, followed by the offset of the label from it. */
const spotElevationSchema = annotationBaseSchema.extend({
  kind: z.literal('spotElevation'),
  geometry: pathSchema.length(2),
});

const detailLineSchema = annotationBaseSchema.extend({
  kind: z.literal('detailLine'),
  geometry: pathSchema.length(2),
});

/** It has loops, as a floor does, in place of `geometry`. A loop inside another one is a hole. */
const filledRegionSchema = annotationBaseSchema.extend({
  kind: z.literal('filledRegion'),
  geometry: pathSchema.length(0),
  boundary: z.array(pathSchema),
});

export const annotationSchema = z.discriminatedUnion('kind', [
  dimensionSchema,
  tagSchema,
  textSchema,
  spotElevationSchema,
  detailLineSchema,
  filledRegionSchema,
]);
export type Annotation = z.infer<typeof annotationSchema>;
export type AnnotationKind = Annotation['kind'];
export type AnnotationOf<Kind extends AnnotationKind> = Extract<Annotation, { kind: Kind }>;

/** Sizes are in paper mm. Each kind of annotation ignores the fields that it has no use for. */
export const annotationStyleSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(annotationSchema.options.map(option => option.shape.kind.value)),
  /** The first style of a kind is its default. */
  order: z.int(),
  /** Null for the drawing's ink. */
  colour: colourSchema.nullable(),
  textSize: z.number().positive().max(100),
  isBold: z.boolean(),
  lineWidth: z.number().positive().max(10),
  linePattern: z.enum(['solid', 'dashed', 'dotted', 'centreLine']),
  terminator: z.enum(['tick', 'arrow', 'dot']),
  /** False for short marks across the dimension line, which do not reach the model. */
  hasExtensionLines: z.boolean(),
  hasOutline: z.boolean(),
  fillPattern: z.enum(CUT_PATTERNS),
  /** True if a text or a region hides what is behind it. */
  isMasking: z.boolean(),
});
export type AnnotationStyle = z.infer<typeof annotationStyleSchema>;
