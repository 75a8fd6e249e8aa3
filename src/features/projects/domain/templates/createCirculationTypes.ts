import { CIRCULATION_BUILDER_NAMES, createCirculationType } from '#features/elements/domain';
import type { ComponentFamily, FamilyType, Material } from '#features/model/domain';
import { MM_PER_INCH } from '#shared/domain/units';
import type { MaterialKey } from './createTemplateMaterials';
import type { ProjectTemplate } from './ProjectTemplate';
import type { TemplateContext } from './TemplateContext';

/** Returns one family and type for each style of stair, ramp and railing. */
export function createCirculationTypes(
  template: ProjectTemplate,
  { createId, translate }: TemplateContext,
  { concrete, oak, aluminium, glass }: Record<MaterialKey, Material>,
): { families: ComponentFamily[]; types: FamilyType[] } {
  const pairs = CIRCULATION_BUILDER_NAMES.map(builderName =>
    createCirculationType({
      id: createId(),
      familyId: createId(),
      name: translate(`stairs:types.${builderName}`),
      builderName,
      lengthStep: template.lengthUnit.sizeMm === MM_PER_INCH ? MM_PER_INCH / 4 : 1,
      materialIds: {
        structure: concrete.id,
        treads: oak.id,
        stringers: aluminium.id,
        handrail: oak.id,
        posts: aluminium.id,
        glass: glass.id,
      },
    }),
  );
  return { families: pairs.map(pair => pair.family), types: pairs.map(pair => pair.type) };
}
