import { z } from 'zod';
import { ifcDataSchema } from '../ifcData';
import { bulgeSchema, idSchema, lengthSchema, lineSchema, parametersSchema } from '../values';

export const elementBaseSchema = z.object({
  id: idSchema,
  levelId: idSchema,
  typeId: idSchema.nullable(),
  phaseCreatedId: idSchema,
  phaseDemolishedId: idSchema.nullable(),
  designOptionId: idSchema.nullable(),
  pinned: z.boolean(),
  params: parametersSchema,
  ifc: ifcDataSchema.optional(),
});
export type ElementBase = z.infer<typeof elementBaseSchema>;

export const typedElementSchema = elementBaseSchema.extend({ typeId: idSchema });

export const baseLineFields = { baseLine: lineSchema, bulge: bulgeSchema };

export const topConstraintSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('height') }),
  z.object({ kind: z.literal('level'), levelId: idSchema, offset: lengthSchema }),
]);

export const verticalExtentFields = {
  baseOffset: lengthSchema,
  /** Applies only while `topConstraint.kind` is `height`. */
  height: lengthSchema,
  topConstraint: topConstraintSchema,
};
