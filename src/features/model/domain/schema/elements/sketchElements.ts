import { z } from 'zod';
import { angleSchema, idSchema, lengthSchema, pathSchema, point2Schema } from '../values';
import { elementBaseSchema, typedElementSchema } from './elementBase';

/** The thickness is that of the type's layers. */
const sketchElementSchema = typedElementSchema.extend({
  /** Closed loops in any orientation. A loop inside another loop is an opening. */
  boundary: z.array(pathSchema),
  /** From the level to the top of a floor, or to the underside of a ceiling or roof. */
  heightOffset: lengthSchema,
  /** True if the edges that lie along walls move with them. */
  shouldFollowWalls: z.boolean().optional(),
});

export const floorSchema = sketchElementSchema.extend({ category: z.literal('floor') });
export type Floor = z.infer<typeof floorSchema>;

export const ceilingSchema = sketchElementSchema.extend({ category: z.literal('ceiling') });
export type Ceiling = z.infer<typeof ceilingSchema>;

export const roofFormSchema = z.enum(['hip', 'gable', 'shed', 'flat']);

const footprintRoofSchema = sketchElementSchema.extend({
  category: z.literal('roof'),
  shape: z.literal('footprint'),
  /** One slope for each edge of `boundary`; null for a gable. */
  slopes: z.array(z.array(angleSchema.nullable())),
  /** One distance in plan for each edge of `boundary`. */
  overhangs: z.array(z.array(lengthSchema)),
  /** True if a shorter overhang cuts its face back. Otherwise the face drops to the other eaves. */
  shouldTrimEaves: z.boolean().optional(),
  /** `form`, `slope` and `overhang` give the values of a new edge. */
  form: roofFormSchema,
  slope: angleSchema,
  overhang: lengthSchema,
});
export type FootprintRoof = z.infer<typeof footprintRoofSchema>;

const extrusionRoofSchema = typedElementSchema.extend({
  category: z.literal('roof'),
  shape: z.literal('extrusion'),
  /** The underside. Its x runs from `origin` in the direction `rotation`, and its y up from the level. */
  profile: pathSchema,
  origin: point2Schema,
  rotation: angleSchema,
  /** The reference plane that `origin` and `rotation` follow. */
  workPlaneId: idSchema.nullable(),
  /** `start` and `end` are distances to the left of the profile's x axis. */
  start: lengthSchema,
  end: lengthSchema,
});
export type ExtrusionRoof = z.infer<typeof extrusionRoofSchema>;

export const roofSchema = z.discriminatedUnion('shape', [footprintRoofSchema, extrusionRoofSchema]);
export type Roof = z.infer<typeof roofSchema>;

const roofHostedSchema = elementBaseSchema.extend({
  hostId: idSchema,
  point: point2Schema,
  width: lengthSchema,
  height: lengthSchema,
  windowTypeId: idSchema,
});

/** `point` is the middle of the front wall's outer face. `height` is from the host's top there to the eaves. */
export const dormerSchema = roofHostedSchema.extend({
  category: z.literal('dormer'),
  shape: z.enum(['gable', 'shed', 'hip']),
  slope: angleSchema,
  overhang: lengthSchema,
  wallTypeId: idSchema,
});
export type Dormer = z.infer<typeof dormerSchema>;

/** `point` is its centre on the host's top. `height` is measured along the slope. */
export const roofWindowSchema = roofHostedSchema.extend({ category: z.literal('roofWindow') });
export type RoofWindow = z.infer<typeof roofWindowSchema>;

export type RoofHostedElement = Dormer | RoofWindow;
