import { IFC4, type IfcLineObject } from 'web-ifc';

type SchemaClass<Instance> = new (...values: unknown[]) => Instance;

const CLASSES_BY_NAME = new Map<string, unknown>(
  Object.entries(IFC4).map(([name, value]) => [name.toUpperCase(), value]),
);

/** Finds an entity or a defined type of IFC4. `name` may have any letter case. */
export function findSchemaClass<Instance>(name: string): SchemaClass<Instance> | undefined {
  return CLASSES_BY_NAME.get(name.toUpperCase()) as SchemaClass<Instance> | undefined;
}

/** False for `USERDEFINED`, which is valid only with a further attribute. */
export function isStandardEnumValue(enumName: string, value: string): boolean {
  const values = CLASSES_BY_NAME.get(enumName.toUpperCase()) ?? {};
  return value !== 'USERDEFINED' && Object.keys(values).includes(value);
}

/** Sets every attribute to null, because web-ifc writes an undefined one as `*`. */
export function createEmptyEntity(className: string): IfcLineObject | undefined {
  const Entity = findSchemaClass<IfcLineObject>(className);
  return Entity && new Entity(...new Array<null>(Entity.length).fill(null));
}
