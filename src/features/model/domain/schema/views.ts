import { z } from 'zod';
import { categorySchema } from './category';
import {
  angleSchema,
  bounds2Schema,
  bounds3Schema,
  colourSchema,
  idSchema,
  lengthSchema,
  lineSchema,
  parameterValueSchema,
  point2Schema,
  point3Schema,
} from './values';

export const viewStyleSchema = z.enum(['hidden', 'shaded', 'realistic']);
export const detailLevelSchema = z.enum(['coarse', 'medium', 'fine']);

export const phaseFilterSchema = z.enum([
  'all',
  'complete',
  'new',
  'previousAndNew',
  'previousAndDemolished',
]);

/** The settings that a view template can control. */
const viewGraphicsSchema = z.object({
  id: idSchema,
  name: z.string(),
  style: viewStyleSchema,
  /** The denominator: 100 for 1:100. */
  scale: z.int().positive(),
  detailLevel: detailLevelSchema,
  phaseFilter: phaseFilterSchema,
  hiddenCategories: z.array(categorySchema),
  filterIds: z.array(idSchema),
});

export const viewSettingKeySchema = viewGraphicsSchema.keyof().exclude(['id', 'name']);
export type ViewSettingKey = z.infer<typeof viewSettingKeySchema>;

export const viewTemplateSchema = viewGraphicsSchema.extend({
  /** The settings that every view with this template takes from it. */
  controlledKeys: z.array(viewSettingKeySchema),
});
export type ViewTemplate = z.infer<typeof viewTemplateSchema>;

const sunSchema = z.object({
  date: z.iso.date(),
  /** Local clock time, in minutes after midnight. */
  minuteOfDay: z.int().min(0).max(1439),
  /** Null follows the project's longitude. */
  utcOffsetMinutes: z.int().min(-720).max(840).nullable(),
  hasShadows: z.boolean(),
});
export type SunSettings = z.infer<typeof sunSchema>;

const modelViewSchema = viewGraphicsSchema.extend({
  templateId: idSchema.nullable(),
  phaseId: idSchema,
  /** At most one option of each set. A set that is not listed shows its primary option. */
  designOptionIds: z.array(idSchema),
  /** The option being edited. On screen it is shown, and the rest of the model is dimmed. */
  editedOptionId: idSchema.optional(),
  hiddenElementIds: z.array(idSchema),
  /** In view coordinates. */
  cropBox: bounds2Schema.nullable(),
  sun: sunSchema,
});

const planViewSchema = modelViewSchema.extend({
  kind: z.enum(['plan', 'ceilingPlan']),
  levelId: idSchema,
  /** Heights above the level. A plan looks down from `cut` to `bottom`, a ceiling plan up to `top`. */
  viewRange: z.object({ top: lengthSchema, cut: lengthSchema, bottom: lengthSchema }),
  underlayLevelId: idSchema.nullable(),
});
export type PlanView = z.infer<typeof planViewSchema>;

const sectionViewSchema = modelViewSchema.extend({
  kind: z.enum(['section', 'elevation']),
  /** Runs from the left of the drawing to its right, so the view looks to the line's left. */
  sectionLine: lineSchema,
  /** The view depth from `sectionLine`; null for unlimited. */
  farClip: lengthSchema.nullable(),
  /** A polyline in view coordinates; empty for none. */
  groundLine: z.array(point2Schema),
});
export type SectionView = z.infer<typeof sectionViewSchema>;

const cameraSchema = z.object({
  eye: point3Schema,
  target: point3Schema,
  /** Vertical. An axonometric camera shows the height that this angle spans at `target`. */
  fov: angleSchema,
  projection: z.enum(['perspective', 'axonometric']),
});
export type Camera = z.infer<typeof cameraSchema>;

const cameraViewSchema = modelViewSchema.extend({
  kind: z.enum(['threeD', 'camera']),
  camera: cameraSchema,
  /** The picture's width over its height. */
  aspectRatio: z.number().positive(),
  /** True while the camera follows the model, so that all of it stays in the picture. */
  isFramingAutomatic: z.boolean(),
  sectionBox: bounds3Schema.nullable(),
  shouldShowLevels: z.boolean(),
});
export type CameraView = z.infer<typeof cameraViewSchema>;

export const viewSchema = z.discriminatedUnion('kind', [
  planViewSchema,
  sectionViewSchema,
  cameraViewSchema,
]);
export type View = z.infer<typeof viewSchema>;

export const filterRuleSchema = z.object({
  param: z.string(),
  op: z.enum([
    'equals',
    'notEquals',
    'lessThan',
    'greaterThan',
    'contains',
    'isEmpty',
    'isNotEmpty',
  ]),
  value: parameterValueSchema,
});
export type FilterRule = z.infer<typeof filterRuleSchema>;

export const filterSchema = z.object({
  id: idSchema,
  name: z.string(),
  categories: z.array(categorySchema),
  rule: filterRuleSchema,
  overrides: z.object({ colour: colourSchema.nullable(), hidden: z.boolean() }),
});
export type Filter = z.infer<typeof filterSchema>;
