import {
  createFillingFamily,
  createFillingType,
  FILLING_BUILDER_NAMES,
} from '#features/elements/domain';
import type { ComponentFamily, FamilyType, LayeredType, Material } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import type { MaterialKey } from './createTemplateMaterials';
import { convertTemplateLength } from './convertTemplateLength';
import type { ProjectTemplate, TemplateFilling } from './ProjectTemplate';
import type { TemplateContext } from './TemplateContext';

const LAYERED_CATEGORIES = ['wall', 'floor', 'ceiling', 'roof'] as const;

type FamiliesByBuilderName = Record<TemplateFilling[0], ComponentFamily>;

interface TypeContext extends TemplateContext {
  readonly materials: Record<MaterialKey, Material>;
  readonly families: FamiliesByBuilderName;
}

export function createTemplateFamilies({
  createId,
  translate,
}: TemplateContext): FamiliesByBuilderName {
  const entries = FILLING_BUILDER_NAMES.map(builderName => {
    const name = translate(`templates:families.${builderName}`);
    return [builderName, createFillingFamily({ id: createId(), name, builderName })];
  });
  return Object.fromEntries(entries);
}

/** Keeps the template's order within each category. */
export function createTemplateTypes(
  template: ProjectTemplate,
  context: TypeContext,
): (LayeredType | FamilyType)[] {
  return [...createLayeredTypes(template, context), ...createFillingTypes(template, context)];
}

function createLayeredTypes(template: ProjectTemplate, context: TypeContext): LayeredType[] {
  return LAYERED_CATEGORIES.flatMap(category =>
    template.constructions[category].map(({ nameKey, layers }) => {
      const totalThickness = sumBy(layers, ([, thickness]) => thickness);
      return {
        id: context.createId(),
        kind: 'layered',
        category,
        name: context.translate(`templates:constructions.${nameKey}`, {
          thickness: `${totalThickness}${template.lengthUnit.nameSuffix}`,
        }),
        layers: layers.map(([materialKey, thickness, layerFunction]) => ({
          materialId: context.materials[materialKey].id,
          thickness: convertTemplateLength(template, thickness),
          function: layerFunction,
        })),
      };
    }),
  );
}

function createFillingTypes(template: ProjectTemplate, context: TypeContext): FamilyType[] {
  const { families, materials } = context;
  const { nameSuffix } = template.lengthUnit;
  const sillHeight = convertTemplateLength(template, template.sillHeight);
  return template.fillings.map(([builderName, width, height, materialKey]) =>
    createFillingType({
      id: context.createId(),
      name: `${families[builderName].name} ${width}${nameSuffix} × ${height}${nameSuffix}`,
      family: families[builderName],
      params: {
        width: convertTemplateLength(template, width),
        height: convertTemplateLength(template, height),
        ...(families[builderName].category === 'window' && { sillHeight }),
      },
      materialIds: {
        frame: materials[materialKey].id,
        leaf: materials[materialKey].id,
        glass: materials.glass.id,
        hardware: materials.steel.id,
      },
    }),
  );
}
