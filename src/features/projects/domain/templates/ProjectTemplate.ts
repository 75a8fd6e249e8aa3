import type { FILLING_BUILDER_NAMES } from '#features/elements/domain';
import type { LayerFunction, Project } from '#features/model/domain';
import type { MaterialKey } from './createTemplateMaterials';
import type { TemplateStructureType } from './structure/structureFamilies';

export interface TemplateLevel {
  /** Below `templates:levels`. The text can use the level's ordinal `number`. */
  readonly nameKey: string;
  readonly elevation: number;
  /** A storey gets a plan and a ceiling plan. */
  readonly isStorey: boolean;
}

export interface TemplateConstruction {
  /** Below `templates:constructions`. The text can use the total `thickness`. */
  readonly nameKey: string;
  readonly layers: readonly (readonly [
    material: MaterialKey,
    thickness: number,
    layerFunction: LayerFunction,
  ])[];
}

export type TemplateFilling = readonly [
  builderName: (typeof FILLING_BUILDER_NAMES)[number],
  width: number,
  height: number,
  material: MaterialKey,
];

/** Lengths are in `lengthUnit`. The first type of each category is the project's default. */
export interface ProjectTemplate {
  readonly lengthUnit: { readonly sizeMm: number; readonly nameSuffix: string };
  readonly location: Project['location'];
  readonly riserRange: Project['riserRange'];
  readonly sillHeight: number;
  readonly drawingScale: number;
  readonly sitePlanScale: number;
  /** From the lowest to the highest. */
  readonly levels: readonly TemplateLevel[];
  readonly constructions: Record<
    'wall' | 'floor' | 'ceiling' | 'roof',
    readonly TemplateConstruction[]
  >;
  readonly structureTypes: readonly TemplateStructureType[];
  readonly fillings: readonly TemplateFilling[];
}
