import { z } from 'zod';
import { categorySchema } from '../category';
import { meshInstanceSchema } from '../ifcData';
import { angleSchema, bounds3Schema, idSchema, lengthSchema, point2Schema } from '../values';
import { elementBaseSchema } from './elementBase';

const leafSwingSchema = z.object({
  hinge: point2Schema,
  closedLatch: point2Schema,
  openLatch: point2Schema,
});
export type LeafSwing = z.infer<typeof leafSwingSchema>;

/** An imported element whose shape has no parameters. */
export const meshElementSchema = elementBaseSchema.extend({
  category: z.literal('mesh'),
  /** The category that views, filters and schedules treat it as. */
  representedCategory: categorySchema.exclude(['mesh', 'curtainPanel', 'mullion']),
  /** The reference import that it belongs to. */
  importId: idSchema.optional(),
  /** `point`, `rotation`, `heightOffset` and `isMirrored` place the local coordinate system. */
  point: point2Schema,
  rotation: angleSchema,
  heightOffset: lengthSchema,
  /** True if the local y axis is reversed. */
  isMirrored: z.boolean(),
  /** In local coordinates. */
  instances: z.array(meshInstanceSchema),
  /** Of `instances`, so that indexing the element decodes no mesh. */
  localBounds: bounds3Schema,
  /** The leaves of a hinged door, in local coordinates. */
  swings: z.array(leafSwingSchema).optional(),
});
export type MeshElement = z.infer<typeof meshElementSchema>;
export type RepresentedCategory = MeshElement['representedCategory'];
