import type { SourcePropertySet } from '#features/ifc/domain';
import type { StepEntity, StepValue } from './StepFile';

type Property = [name: string, value: StepValue];

/** The value attributes of properties that are not single values, and of quantities. */
const VALUE_ATTRIBUTES = [
  'EnumerationValues',
  'ListValues',
  'LowerBoundValue',
  'UpperBoundValue',
  'DefinedValues',
  'LengthValue',
  'AreaValue',
  'VolumeValue',
  'CountValue',
  'WeightValue',
  'TimeValue',
  'NumberValue',
];

/** Sets of one name are merged, and later values win. Values stay in the units of the file. */
export function readPropertySets(definitions: readonly StepEntity[]): SourcePropertySet[] {
  const propertiesBySetName = new Map<string, Property[]>();
  for (const definition of definitions) {
    const name = definition.getText('Name');
    const properties = listProperties(definition);
    if (properties.length > 0) {
      propertiesBySetName.set(name, [...(propertiesBySetName.get(name) ?? []), ...properties]);
    }
  }
  return Array.from(propertiesBySetName, ([name, properties]) => ({
    name,
    properties: Object.fromEntries(properties),
  }));
}

function listProperties(group: StepEntity): Property[] {
  return ['HasProperties', 'Quantities', 'HasQuantities']
    .flatMap(attribute => group.listEntities(attribute))
    .flatMap(readProperty);
}

/** A complex property gives one entry for each of its members. */
function readProperty(property: StepEntity): Property[] {
  const name = property.getText('Name');
  const nominalValues = property.listValues('NominalValue');
  const values =
    nominalValues.length > 0
      ? nominalValues
      : VALUE_ATTRIBUTES.flatMap(attribute => property.listValues(attribute));
  if (values.length === 0) {
    return listProperties(property).map(([member, value]) => [`${name} / ${member}`, value]);
  }
  return [[name, values.length === 1 ? values[0] : values.join(', ')]];
}
