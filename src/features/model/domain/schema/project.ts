import { z } from 'zod';
import { LENGTH_UNITS } from '#shared/domain/units';
import { ifcSourceSchema } from './ifcData';
import { angleSchema, dateTimeSchema, idSchema, lengthSchema } from './values';

export const PROJECT_TITLE_FIELDS = ['owner', 'client', 'address'] as const;

export const projectSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** For the title blocks of all sheets. Absent until the first one is filled in. */
  titleFields: z.partialRecord(z.enum(PROJECT_TITLE_FIELDS), z.string()).optional(),
  units: z.enum(LENGTH_UNITS),
  /** The name of a bundled template, not a record id. */
  templateId: z.string(),
  /** From the model's y axis to true north. */
  northAngle: angleSchema,
  /** The model's origin in its source IFC file. Map coordinates exceed the range of a length. */
  originOffset: z.object({ x: z.number(), y: z.number(), z: z.number() }).optional(),
  ifcSource: ifcSourceSchema.optional(),
  location: z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) }),
  /** A stair whose riser height is outside this range gets a warning. */
  riserRange: z.object({ minimum: lengthSchema, maximum: lengthSchema }),
  /** At most one type of each category. The id of a deleted type is ignored. */
  defaultTypeIds: z.array(idSchema),
  createdAt: dateTimeSchema,
  modifiedAt: dateTimeSchema,
});
export type Project = z.infer<typeof projectSchema>;

export const phaseSchema = z.object({ id: idSchema, name: z.string(), order: z.int() });
export type Phase = z.infer<typeof phaseSchema>;

export const designOptionSchema = z.object({
  id: idSchema,
  set: z.string(),
  name: z.string(),
  primary: z.boolean(),
});
export type DesignOption = z.infer<typeof designOptionSchema>;
