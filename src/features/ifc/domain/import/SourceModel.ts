import type { PropertySet } from '#features/elements/domain';
import type { Project } from '#features/model/domain';
import type { HexColour } from '#shared/domain/display-list';
import type { AffineMatrix, Curve, Frame3, MeshSolid, Point3 } from '#shared/domain/geometry';

export interface SourcePart {
  /** Has at least one face. The occurrences of a mapped shape share this object. */
  readonly mesh: MeshSolid;
  /** From `mesh` to the model. Its axes can be scaled or mirrored. */
  readonly matrix: AffineMatrix;
  /** Undefined if the file gives the part no style. */
  readonly colour?: HexColour;
  readonly opacity: number;
}

export interface SourceLayer {
  readonly materialName: string;
  readonly category: string;
  readonly colour?: HexColour;
  readonly thickness: number;
}

/** Ids are STEP instance numbers. An unset text attribute is empty. */
export interface SourceProduct {
  readonly id: number;
  readonly ifcClass: string;
  readonly predefinedType: string;
  readonly operationType: string;
  readonly globalId: string;
  readonly name: string;
  readonly longName: string;
  readonly description: string;
  readonly objectType: string;
  readonly tag: string;
  readonly typeName: string;
  readonly typeClass?: string;
  readonly typeGlobalId?: string;
  readonly storeyId?: number;
  /** The product that aggregates this one. */
  readonly parentId?: number;
  /** The element that an opening voids, or the opening that a door or window fills. */
  readonly hostId?: number;
  readonly placement: Frame3;
  /** The line or arc of a wall's Axis representation. */
  readonly axis?: Curve;
  /** Of a door or window. */
  readonly overallSize?: { width: number; height: number };
  readonly materialName: string;
  readonly layers: readonly SourceLayer[];
  /** True if the layers run to the right of a wall's axis, or down a slab's z axis. */
  readonly isLayerSenseNegative: boolean;
  /** From a wall's axis to its first layer, measured to the left. */
  readonly layerOffset: number;
  readonly propertySets: readonly PropertySet[];
  /** A product with a body and no `parts` could not be meshed. */
  readonly hasBody: boolean;
  readonly parts: readonly SourcePart[];
  /** True if an item of the body could not be meshed, or has wrong faces. */
  readonly isIncomplete?: boolean;
  /** True if `parts` is empty because the product is too far from the building. */
  readonly isDistant?: boolean;
}

export interface SourceStorey {
  readonly id: number;
  readonly name: string;
  readonly elevation: number;
}

export interface SourceGridAxis {
  readonly name: string;
  readonly curve?: Curve;
  readonly isDistant?: boolean;
}

/** The content of an IFC file, in millimetres with z up. */
export interface SourceModel {
  readonly storeys: readonly SourceStorey[];
  /** The project, sites, buildings and storeys, without their shapes. */
  readonly containers: readonly SourceProduct[];
  readonly gridAxes: readonly SourceGridAxis[];
  readonly products: readonly SourceProduct[];
  /** The point of the file that has become the model's origin. */
  readonly origin: Point3;
  /** True if bytes that are not UTF-8 have become U+FFFD. */
  readonly hasUnreadableText?: boolean;
  readonly northAngle: number;
  readonly location?: Project['location'];
}
