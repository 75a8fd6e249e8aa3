import { z } from 'zod';
import { categorySchema } from './category';
import { ifcEntitySchema, meshInstanceSchema } from './ifcData';
import {
  blobSchema,
  bounds3Schema,
  idSchema,
  lengthSchema,
  parametersSchema,
  parameterValueSchema,
  unitShapeSchema,
} from './values';

/** In descending join priority. */
export const layerFunctionSchema = z.enum(['structure', 'insulation', 'membrane', 'finish']);
export type LayerFunction = z.infer<typeof layerFunctionSchema>;

const layerSchema = z.object({
  materialId: idSchema,
  thickness: lengthSchema,
  function: layerFunctionSchema,
});
export type Layer = z.infer<typeof layerSchema>;

const layeredTypeSchema = z.object({
  id: idSchema,
  kind: z.literal('layered'),
  category: categorySchema.extract(['wall', 'floor', 'ceiling', 'roof']),
  name: z.string(),
  /** From exterior to interior for a wall, otherwise from top to bottom. */
  layers: z.array(layerSchema),
});
export type LayeredType = z.infer<typeof layeredTypeSchema>;

/** A named set of values for the parameters of a family. */
const familyTypeSchema = z.object({
  id: idSchema,
  kind: z.literal('family'),
  category: categorySchema,
  name: z.string(),
  familyId: idSchema,
  params: parametersSchema,
  materials: z.array(z.object({ slot: z.string(), materialId: idSchema })),
});
export type FamilyType = z.infer<typeof familyTypeSchema>;

export const elementTypeSchema = z.discriminatedUnion('kind', [
  layeredTypeSchema,
  familyTypeSchema,
]);
export type ElementType = z.infer<typeof elementTypeSchema>;

export const componentFamilySchema = z.object({
  id: idSchema,
  name: z.string(),
  category: categorySchema,
  parameters: z.array(
    z.object({
      name: z.string(),
      kind: z.enum(['length', 'angle', 'integer', 'boolean', 'text']),
      default: parameterValueSchema,
    }),
  ),
  geometrySource: z.enum(['parametric', 'ifc']),
  /** Selects the code that builds a parametric family, or the plan symbol of an imported door. */
  builderName: z.string().nullable(),
  ifcBlob: blobSchema.nullable(),
  /**
   * The shape of an imported family, at its default size. The bounds of a component start at the
   * origin. The material that a type has for `slot` replaces that of the instance.
   */
  instances: z.array(meshInstanceSchema.extend({ slot: z.string().optional() })).optional(),
  /** Of an imported door or window: the wall that `instances` fit, and their bounds. */
  hostFit: z
    .object({
      wallThickness: lengthSchema,
      bounds: bounds3Schema,
      /** Of the rough opening, with x from the hinge jamb. Absent for a rectangle. */
      shape: unitShapeSchema.optional(),
    })
    .optional(),
  /** The class that the components of an imported family are exported as, such as `IfcFurniture`. */
  ifcClassName: z.string().optional(),
  /** The product or type that a component family was imported from. */
  ifc: ifcEntitySchema.optional(),
});
export type ComponentFamily = z.infer<typeof componentFamilySchema>;
