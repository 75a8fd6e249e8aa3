import { createModelError } from '#features/model/domain';
import type { ComponentFamily, FamilyType, Id } from '#features/model/domain';

export type MaterialSlot = 'frame' | 'leaf' | 'glass' | 'hardware';

/** What a `builderName` selects. A filling is a door or a window. */
export interface FillingStyle {
  readonly category: 'door' | 'window';
  /** The number of door leaves or opening sashes. */
  readonly leafCount: number;
  readonly slots: readonly MaterialSlot[];
}

export const FILLING_STYLES = {
  singleDoor: { category: 'door', leafCount: 1, slots: ['frame', 'leaf', 'hardware'] },
  doubleDoor: { category: 'door', leafCount: 2, slots: ['frame', 'leaf', 'hardware'] },
  glazedDoor: { category: 'door', leafCount: 1, slots: ['frame', 'leaf', 'glass', 'hardware'] },
  doubleGlazedDoor: {
    category: 'door',
    leafCount: 2,
    slots: ['frame', 'leaf', 'glass', 'hardware'],
  },
  fixedWindow: { category: 'window', leafCount: 0, slots: ['frame', 'glass'] },
  casementWindow: { category: 'window', leafCount: 1, slots: ['frame', 'glass', 'hardware'] },
  doubleCasementWindow: { category: 'window', leafCount: 2, slots: ['frame', 'glass', 'hardware'] },
} satisfies Record<string, FillingStyle>;

export type FillingBuilderName = keyof typeof FILLING_STYLES;

export const FILLING_BUILDER_NAMES = Object.keys(FILLING_STYLES) as FillingBuilderName[];

const DEFAULT_LENGTHS = {
  door: { width: 900, height: 2100, frameWidth: 40, frameDepth: 150 },
  window: { width: 1200, height: 1200, sillHeight: 900, frameWidth: 50, frameDepth: 90 },
};

export function createFillingFamily(fields: {
  readonly id: Id;
  readonly name: string;
  readonly builderName: FillingBuilderName;
}): ComponentFamily {
  const { category } = FILLING_STYLES[fields.builderName];
  return {
    ...fields,
    category,
    parameters: Object.entries(DEFAULT_LENGTHS[category]).map(([name, length]) => ({
      name,
      kind: 'length',
      default: length,
    })),
    geometrySource: 'parametric',
    ifcBlob: null,
  };
}

export interface FillingTypeFields {
  readonly id: Id;
  readonly name: string;
  readonly family: ComponentFamily;
  /** The values that differ from the family's defaults. */
  readonly params?: FamilyType['params'];
  /** The type keeps the slots that its family uses. */
  readonly materialIds: Readonly<Record<MaterialSlot, Id>>;
}

export function createFillingType({
  id,
  name,
  family,
  params,
  materialIds,
}: FillingTypeFields): FamilyType {
  const defaults = family.parameters.map(parameter => [parameter.name, parameter.default]);
  return {
    id,
    kind: 'family',
    category: family.category,
    name,
    familyId: family.id,
    params: { ...Object.fromEntries(defaults), ...params },
    materials: getFillingStyle(family).slots.map(slot => ({ slot, materialId: materialIds[slot] })),
  };
}

export function getFillingStyle({ id, builderName }: ComponentFamily): FillingStyle {
  const knownName = FILLING_BUILDER_NAMES.find(name => name === builderName);
  if (!knownName) {
    throw createModelError(
      'newerVersion',
      `family "${id}" has unknown builderName "${builderName}"`,
    );
  }
  return FILLING_STYLES[knownName];
}
