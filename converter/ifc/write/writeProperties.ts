import { IFC4, INTEGER, REAL, STRING } from 'web-ifc';
import type { PropertySet } from '#features/elements/domain';
import { removeRepeatedProperties, type ExportedContainer } from '#features/ifc/domain';
import type { Attributes, EntityWriter, Reference } from './EntityWriter';
import { findSchemaClass } from './schemaClasses';
import { createLabel, createReal, MAXIMUM_LABEL_LENGTH } from './stepValues';

type Property = PropertySet['properties'][number];

const QUANTITY_CLASS_PATTERN = /^IfcQuantity(Length|Area|Volume|Count|Weight|Time)$/;

/** An imported value can break the rule of its own type. */
function isInTypeRange(value: number, valueType: string): boolean {
  if (/^IfcPositive/i.test(valueType)) {
    return value > 0;
  }
  if (/^IfcNormalisedRatio/i.test(valueType)) {
    return value >= 0 && value <= 1;
  }
  return value >= 0 || !/^IfcNonNegative/i.test(valueType);
}

/** Returns the measure type that stands for a quantity class outside a set of quantities. */
function getMeasureType(valueType: string): string {
  return valueType.replace('QuantityWeight', 'QuantityMass').replace(/Quantity(\w+)/, '$1Measure');
}

/** Returns undefined unless `valueType` is an IFC4 type that can hold `value`. */
function createTypedValue(value: string | number, valueType: string): object | undefined {
  const ValueClass = findSchemaClass<{ type: number }>(valueType);
  const typedValue = ValueClass && new ValueClass(value);
  const stepTypes = typeof value === 'string' ? [STRING] : [REAL, INTEGER];
  return typedValue && stepTypes.includes(typedValue.type) ? typedValue : undefined;
}

function createPropertyValue([, value, valueType = '']: Property): object {
  if (typeof value === 'boolean') {
    return new IFC4.IfcBoolean(value);
  }
  if (typeof value === 'number') {
    const measureType = isInTypeRange(value, valueType) ? getMeasureType(valueType) : '';
    return createTypedValue(value, measureType) ?? createReal(value);
  }
  return value.length > MAXIMUM_LABEL_LENGTH
    ? new IFC4.IfcText(value)
    : (createTypedValue(value, valueType) ?? new IFC4.IfcLabel(value));
}

function writeProperty(writer: EntityWriter, setName: string, property: Property): Reference {
  const [name] = property;
  const Name = createLabel(name);
  const value = createPropertyValue(property);
  return name === 'Status' && /^Pset_\w+Common$/.test(setName)
    ? writer.writeShared('IfcPropertyEnumeratedValue', { Name, EnumerationValues: [value] })
    : writer.writeShared('IfcPropertySingleValue', { Name, NominalValue: value });
}

function isQuantity([, value, valueType = '']: Property): boolean {
  return QUANTITY_CLASS_PATTERN.test(valueType) && Number(value) >= 0;
}

function writeQuantity(writer: EntityWriter, [name, value, className = '']: Property): Reference {
  return writer.writeShared(className, {
    Name: createLabel(name),
    [className.replace(QUANTITY_CLASS_PATTERN, '$1Value')]: createReal(Number(value)),
  });
}

export function writeProperties(
  writer: EntityWriter,
  owner: Pick<ExportedContainer, 'key' | 'propertySets'>,
  reference: Reference,
): void {
  function writeSet(className: string, name: string, attributes: Attributes): void {
    const key = `${owner.key}/${className}/${name}`;
    const definition = writer.writeRoot(className, { key, name }, attributes);
    writer.writeRoot(
      'IfcRelDefinesByProperties',
      { key: `${key}/relation` },
      { RelatedObjects: [reference], RelatingPropertyDefinition: definition },
    );
  }

  for (const { name, properties } of owner.propertySets.map(removeRepeatedProperties)) {
    if (properties.every(isQuantity)) {
      writeSet('IfcElementQuantity', name, {
        Quantities: properties.map(quantity => writeQuantity(writer, quantity)),
      });
    } else {
      writeSet('IfcPropertySet', name, {
        HasProperties: properties.map(property => writeProperty(writer, name, property)),
      });
    }
  }
}
