import type { PropertySet } from '#features/elements/domain';
import type { Grid, Id, IfcData, Layer, Material, Project } from '#features/model/domain';
import type { Curve, Frame3, Point3, Region, Vector3 } from '#shared/domain/geometry';

export interface ExportedIdentity {
  /** Unique in the file and equal in every export. References and new GlobalIds derive from it. */
  readonly key: string;
  /** From the file that the object was imported from. */
  readonly globalId?: string;
  readonly name: string;
}

/** The project, the site, the building or a storey. */
export interface ExportedContainer extends ExportedIdentity {
  readonly propertySets: readonly PropertySet[];
}

export interface ExportedExtrusion {
  readonly kind: 'extrusion';
  /** `profile` and `vector` are in this frame. */
  readonly frame: Frame3;
  readonly profile: Region;
  readonly vector: Vector3;
}

export interface ExportedFaceSet {
  readonly kind: 'faceSet';
  readonly points: readonly (readonly number[])[];
  /** For each face, its outer loop and then its holes, as zero-based indices of `points`. */
  readonly faces: readonly (readonly (readonly number[])[])[];
  readonly isClosed: boolean;
}

export type ExportedItem = (ExportedExtrusion | ExportedFaceSet) & { readonly materialId?: Id };

export interface ExportedClass {
  readonly ifcClass: string;
  readonly predefinedType?: string;
  /** Of a door. */
  readonly operationType?: string;
}

export interface ExportedType extends ExportedIdentity, ExportedClass {
  readonly layers?: readonly Layer[];
}

export interface ExportedProduct extends ExportedIdentity, ExportedClass {
  readonly storeyKey: string;
  readonly typeKey?: string;
  /** In model coordinates. `axis` and the body are relative to it. */
  readonly placement: Frame3;
  readonly bodyIndex: number;
  /** True if equal bodies of one type are written once, as a representation map. */
  readonly isMapped?: boolean;
  readonly axis?: Curve;
  readonly layerUsage?: {
    readonly direction: 'AXIS2' | 'AXIS3';
    readonly sense: 'POSITIVE' | 'NEGATIVE';
    readonly offset: number;
  };
  readonly sourceLayers?: IfcData['layers'];
  /** By IFC attribute name. A number is a length. */
  readonly attributes?: Readonly<Record<string, string | number>>;
  readonly propertySets: readonly PropertySet[];
  /** The product that aggregates this one. */
  readonly parentKey?: string;
  /** Present for an opening. */
  readonly voidedKey?: string;
  readonly fillingKeys?: readonly string[];
}

export interface ExportedConnection {
  readonly keys: readonly [string, string];
  readonly positions: readonly ('ATSTART' | 'ATEND' | 'ATPATH')[];
}

/** What the IFC writer needs, as JSON values. Lengths are in mm. */
export interface IfcExportData {
  readonly project: ExportedContainer & Pick<Project, 'id' | 'northAngle' | 'location'>;
  readonly site: ExportedContainer;
  readonly building: ExportedContainer;
  readonly phaseName?: string;
  /** The position of the model's origin in the file. */
  readonly origin: Point3;
  readonly storeys: readonly (ExportedContainer & { readonly elevation: number })[];
  readonly grids: readonly Grid[];
  readonly materials: readonly Material[];
  readonly types: readonly ExportedType[];
  readonly bodies: readonly (readonly ExportedItem[])[];
  readonly products: readonly ExportedProduct[];
  readonly connections: readonly ExportedConnection[];
  /** The elements that are missing from `products` because their shape cannot be built. */
  readonly omittedIds: readonly Id[];
}
