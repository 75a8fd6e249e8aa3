import { getFamilyType, type Id, type RecordReader } from '#features/model/domain';
import { getBuilderName, getTypeNumber } from '../family';
import type { ComponentBuilder, ComponentSize } from './ComponentBuilder';
import { COMPONENT_BUILDERS } from './componentBuilders';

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
  const type = getFamilyType(records, typeId);
  return COMPONENT_BUILDERS[getBuilderName(type, records, COMPONENT_BUILDERS)];
}
