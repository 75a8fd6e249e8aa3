import { z } from 'zod';
import { categorySchema } from './category';
import { blobSchema, idSchema, lengthSchema } from './values';

export const ifcEntitySchema = z.object({
  /** The GlobalId; null for a copy. A field named `globalId` would be taken as a reference. */
  guid: z.string().nullable(),
  /** As the IFC schema spells it, such as `IfcWallStandardCase`. */
  className: z.string(),
  /** The class that IFC4 has for a generic one of IFC2X3, such as `IfcSanitaryTerminal`. */
  specificClassName: z.string().optional(),
  name: z.string(),
  typeName: z.string().optional(),
  typeGuid: z.string().optional(),
  description: z.string().optional(),
  objectType: z.string().optional(),
  /** Mostly the id in the source's application. Absent if it is the element's mark. */
  tag: z.string().optional(),
  predefinedType: z.string().optional(),
  operationType: z.string().optional(),
  /** Each line of such a chunk is one property set, which any number of elements can share. */
  propertySets: z.array(z.object({ chunkId: idSchema, lineIndices: z.array(z.int()) })),
});
export type IfcEntity = z.infer<typeof ifcEntitySchema>;

const ifcProductSchema = ifcEntitySchema.extend({
  /** Of the assembly or element that aggregates this one. */
  parentGuid: z.string().optional(),
  /** The openings that void it. */
  openings: z.array(ifcEntitySchema).optional(),
});
export type IfcProduct = z.infer<typeof ifcProductSchema>;

/** What an element keeps of the IFC entity that it was imported from. A copy has no relations. */
export const ifcDataSchema = ifcProductSchema.extend({
  /** Of the opening that a door or window fills. */
  openingGuid: z.string().optional(),
  /** Of the imported boundary of a floor or ceiling, which includes its `openings`. */
  boundaryVertexCount: z.int().optional(),
  /** The layer set of a mesh. */
  layers: z.array(z.object({ materialName: z.string(), thickness: lengthSchema })).optional(),
  /** Innermost first. An assembly has no shape and no record, so each of its parts describes it. */
  assemblies: z.array(ifcProductSchema).optional(),
});
export type IfcData = z.infer<typeof ifcDataSchema>;

/** One instance of a stored mesh. */
export const meshInstanceSchema = blobSchema.extend({
  materialId: idSchema,
  /** An affine map, as its columns: the x, y and z axes, and the origin in mm. */
  matrix: z.array(z.number()).length(12),
});
export type MeshInstance = z.infer<typeof meshInstanceSchema>;

/** An IfcProject, IfcSite, IfcBuilding or IfcBuildingStorey. */
const ifcContainerSchema = z.object({
  guid: z.string(),
  className: z.string(),
  name: z.string(),
  /** The level that a storey has become. The id of a deleted level is ignored. */
  levelId: idSchema.optional(),
  /** Each has the format of a line of a property chunk. */
  propertySetLines: z.array(z.string()),
});
export type IfcContainer = z.infer<typeof ifcContainerSchema>;

export const ifcImportReportSchema = z.object({
  levelCount: z.int(),
  /** The point of the file that has become the model's origin, if they differ. */
  originShift: z.object({ x: z.number(), y: z.number(), z: z.number() }).nullable(),
  /** True if the file has text that is neither UTF-8 nor escaped. */
  hasUnreadableText: z.boolean().optional(),
  rows: z.array(
    z.object({
      ifcClass: z.string(),
      category: categorySchema.optional(),
      outcome: z.enum(['editable', 'mesh', 'unread']),
      reason: z
        .enum([
          'unsupportedClass',
          'unsupportedShape',
          'shapeDiffers',
          'hostNotEditable',
          'assembly',
          'partOfShape',
          'noGeometry',
          'tooDistant',
          'incompleteShape',
        ])
        .nullable(),
      count: z.int(),
    }),
  ),
});
export type IfcImportReport = z.infer<typeof ifcImportReportSchema>;

/** What a project keeps of the IFC file that it was created from. */
export const ifcSourceSchema = z.object({
  report: ifcImportReportSchema,
  containers: z.array(ifcContainerSchema),
  /** The GlobalId of each imported type, by its record id. */
  typeGuids: z.record(z.string(), z.string()),
});
export type IfcSource = z.infer<typeof ifcSourceSchema>;
