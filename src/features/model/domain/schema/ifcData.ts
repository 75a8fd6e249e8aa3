import { z } from 'zod';
import { blobSchema, idSchema } from './values';

/** What an element keeps of the IFC entity that it was imported from. */
export const ifcDataSchema = z.object({
  /** The GlobalId; null for a copy. A field named `globalId` would be taken as a reference. */
  guid: z.string().nullable(),
  /** As the IFC schema spells it, such as `IfcWallStandardCase`. */
  className: z.string(),
  name: z.string(),
  typeName: z.string().optional(),
  /** Each line of such a chunk is one property set, which any number of elements can share. */
  propertySets: z.array(z.object({ chunkId: idSchema, lineIndices: z.array(z.int()) })),
});
export type IfcData = z.infer<typeof ifcDataSchema>;

/** One instance of a stored mesh. */
export const meshInstanceSchema = blobSchema.extend({
  materialId: idSchema,
  /** An affine map, as its columns: the x, y and z axes, and the origin in mm. */
  matrix: z.array(z.number()).length(12),
});
export type MeshInstance = z.infer<typeof meshInstanceSchema>;
