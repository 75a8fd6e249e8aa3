import type { Category, ComponentFamily, FamilyType, Id } from '#features/model/domain';

interface ParametricFamilyFields {
  readonly id: Id;
  readonly name: string;
  readonly category: Category;
  readonly builderName: string;
  readonly defaultLengths: Readonly<Record<string, number>>;
}

export function createParametricFamily({
  defaultLengths,
  ...fields
}: ParametricFamilyFields): ComponentFamily {
  return {
    ...fields,
    parameters: Object.entries(defaultLengths).map(([name, length]) => ({
      name,
      kind: 'length',
      default: length,
    })),
    geometrySource: 'parametric',
    ifcBlob: null,
  };
}

export interface FamilyTypeFields {
  readonly id: Id;
  readonly name: string;
  readonly family: ComponentFamily;
  /** The values that differ from the family's defaults. */
  readonly params?: FamilyType['params'];
  readonly materialIdsBySlot: Readonly<Record<string, Id>>;
}

export function createFamilyType({
  id,
  name,
  family,
  params,
  materialIdsBySlot,
}: FamilyTypeFields): FamilyType {
  const defaults = family.parameters.map(parameter => [parameter.name, parameter.default]);
  return {
    id,
    kind: 'family',
    category: family.category,
    name,
    familyId: family.id,
    params: { ...Object.fromEntries(defaults), ...params },
    materials: Object.entries(materialIdsBySlot).map(([slot, materialId]) => ({
      slot,
      materialId,
    })),
  };
}
