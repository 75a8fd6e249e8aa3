import {
  COMPONENT_BUILDERS,
  createFamilyType,
  createParametricFamily,
  type ComponentBuilder,
  type ComponentBuilderName,
} from '#features/elements/domain';
import type { ComponentFamily, FamilyType, Material } from '#features/model/domain';
import { convertTemplateLength } from './convertTemplateLength';
import type { MaterialKey } from './createTemplateMaterials';
import type { ProjectTemplate } from './ProjectTemplate';
import type { TemplateContext } from './TemplateContext';

/** The families of a new project. The component library has the others. */
export const STARTING_COMPONENT_NAMES: readonly ComponentBuilderName[] = [
  'sofa',
  'chair',
  'table',
  'bed',
  'kitchenUnit',
  'toilet',
  'washbasin',
  'ceilingLight',
];

interface ComponentContext extends TemplateContext {
  readonly materials: Record<MaterialKey, Material>;
}

export function createComponentRecords(
  builderName: ComponentBuilderName,
  template: ProjectTemplate,
  { createId, translate, materials }: ComponentContext,
): { family: ComponentFamily; types: FamilyType[] } {
  const builder = COMPONENT_BUILDERS[builderName];
  const family = createParametricFamily({
    id: createId(),
    name: translate(`components:names.${builderName}`),
    category: 'component',
    builderName,
    defaultLengths: roundToTemplateUnit(Object.values(builder.types)[0], template),
  });
  const materialIdsBySlot = Object.fromEntries(
    Object.entries(builder.materials).map(([slot, key]) => [slot, materials[key].id]),
  );
  const types = Object.entries(builder.types).map(([nameKey, lengths]) =>
    createFamilyType({
      id: createId(),
      name: translate(`components:names.${nameKey}`),
      family,
      params: roundToTemplateUnit(lengths, template),
      materialIdsBySlot,
    }),
  );
  return { family, types };
}

function roundToTemplateUnit(
  lengthsMm: ComponentBuilder['types'][string],
  template: ProjectTemplate,
): Record<string, number> {
  const [width, depth, height, heightOffset = 0] = lengthsMm.map((length = 0) =>
    convertTemplateLength(template, Math.round(length / template.lengthUnit.sizeMm)),
  );
  return { width, depth, height, heightOffset };
}
