import { getFamilyType, type FamilyType, type Id, type RecordReader } from '#features/model/domain';
import { getBuilderName, getTypeNumber } from '../family';
import type { ComponentBuilder, ComponentSize } from './ComponentBuilder';
import { COMPONENT_BUILDERS } from './componentBuilders';
import { getImportedBuilder } from './getImportedBuilder';

export const SIZE_NAMES = ['width', 'depth', 'height'] as const;
export const COMPONENT_SIZE_RANGE_MM = { minimum: 10, maximum: 50_000 };

/** The values that a component takes from its type, and can then override. */
interface ComponentTypeValues extends ComponentSize {
  readonly heightOffset: number;
}

export function readComponentType(records: RecordReader, typeId: Id): ComponentTypeValues {
  const type = getFamilyType(records, typeId);
  const [width, depth, height] = SIZE_NAMES.map(name => getTypeNumber(type, records, name));
  return { width, depth, height, heightOffset: getTypeNumber(type, records, 'heightOffset') };
}

export function getComponentBuilder(records: RecordReader, typeId: Id): ComponentBuilder {
  return getTypeBuilder(getFamilyType(records, typeId), records);
}

export function getTypeBuilder(type: FamilyType, records: RecordReader): ComponentBuilder {
  const family = records.getRecord('families', type.familyId);
  return family.instances
    ? getImportedBuilder(records, family)
    : COMPONENT_BUILDERS[getBuilderName(type, records, COMPONENT_BUILDERS)];
}
