import { createFamilyType, createParametricFamily } from '#features/elements/domain';
import type { ComponentFamily, FamilyType, Material } from '#features/model/domain';
import { convertTemplateLength } from '../convertTemplateLength';
import type { MaterialKey } from '../createTemplateMaterials';
import type { ProjectTemplate } from '../ProjectTemplate';
import type { TemplateContext } from '../TemplateContext';
import { STRUCTURE_FAMILIES } from './structureFamilies';

interface StructureContext extends TemplateContext {
  readonly materials: Record<MaterialKey, Material>;
}

/** Creates the families and types of the frame and of curtain walls, in the template's order. */
export function createStructureRecords(
  template: ProjectTemplate,
  { createId, translate, materials }: StructureContext,
): { families: ComponentFamily[]; types: FamilyType[] } {
  const familiesByKey = new Map<string, ComponentFamily>();
  const types = template.structureTypes.map(([familyKey, lengths, materialsBySlot, name]) => {
    const { category, builderName, lengthNames, formatSize } = STRUCTURE_FAMILIES[familyKey];
    const params = Object.fromEntries(
      lengthNames.map((lengthName, index) => [
        lengthName,
        convertTemplateLength(template, lengths[index]),
      ]),
    );
    const family =
      familiesByKey.get(familyKey) ??
      createParametricFamily({
        id: createId(),
        name: translate(`templates:families.${familyKey}`),
        category,
        builderName,
        defaultLengths: params,
      });
    familiesByKey.set(familyKey, family);

    const lengthTexts = lengths.map(length => `${length}${template.lengthUnit.nameSuffix}`);
    const size = formatSize?.(lengthTexts) ?? lengthTexts.slice(0, 2).join(' × ');
    return createFamilyType({
      id: createId(),
      name:
        name?.designation ??
        `${translate(`templates:families.${name?.key ?? familyKey}`)} ${size}`.trim(),
      family,
      params,
      materialIdsBySlot: Object.fromEntries(
        Object.entries(materialsBySlot).map(([slot, key]) => [slot, materials[key].id]),
      ),
    });
  });
  return { families: Array.from(familiesByKey.values()), types };
}
