import { IFC4, INTEGER, REAL, STRING } from 'web-ifc';
import type { PropertySet } from '#features/elements/domain';
import type { ExportedProduct, ExportedQuantity } from '#features/ifc/domain';
import type { Attributes, EntityWriter, Reference } from './EntityWriter';
import { findSchemaClass } from './schemaClasses';
import { createLabel, createReal, MAXIMUM_LABEL_LENGTH } from './stepValues';

type Property = PropertySet['properties'][number];

/** The file's units are mm, m² and m³. */
const QUANTITY_DIVISORS = { Length: 1, Area: 1e6, Volume: 1e9 };

/** Returns undefined unless `valueType` is an IFC4 type that can hold `value`. */
function createTypedValue(value: string | number, valueType = ''): object | undefined {
  const ValueClass = findSchemaClass<{ type: number }>(valueType);
  const typedValue = ValueClass && new ValueClass(value);
  const stepTypes = typeof value === 'string' ? [STRING] : [REAL, INTEGER];
  return typedValue && stepTypes.includes(typedValue.type) ? typedValue : undefined;
}

function createPropertyValue([, value, valueType]: Property): object {
  if (typeof value === 'boolean') {
    return new IFC4.IfcBoolean(value);
  }
  if (typeof value === 'number') {
    return createTypedValue(value, valueType) ?? createReal(value);
  }
  return value.length > MAXIMUM_LABEL_LENGTH
    ? new IFC4.IfcText(value)
    : (createTypedValue(value, valueType) ?? new IFC4.IfcLabel(value));
}

function writeProperty(writer: EntityWriter, setName: string, property: Property): Reference {
  const [name] = property;
  const Name = createLabel(name);
  const value = createPropertyValue(property);
  return name === 'Status' && setName.startsWith('Pset_')
    ? writer.writeShared('IfcPropertyEnumeratedValue', { Name, EnumerationValues: [value] })
    : writer.writeShared('IfcPropertySingleValue', { Name, NominalValue: value });
}

function writeQuantity(writer: EntityWriter, { name, kind, value }: ExportedQuantity): Reference {
  return writer.writeShared(`IfcQuantity${kind}`, {
    Name: createLabel(name),
    [`${kind}Value`]: createReal(value / QUANTITY_DIVISORS[kind]),
  });
}

export function writeProperties(
  writer: EntityWriter,
  product: ExportedProduct,
  reference: Reference,
): void {
  function writeSet(className: string, name: string, attributes: Attributes): void {
    const key = `${product.key}/${className}/${name}`;
    const definition = writer.writeRoot(className, { key, name }, attributes);
    writer.writeRoot(
      'IfcRelDefinesByProperties',
      { key: `${key}/relation` },
      { RelatedObjects: [reference], RelatingPropertyDefinition: definition },
    );
  }

  for (const { name, properties } of product.propertySets) {
    writeSet('IfcPropertySet', name, {
      HasProperties: properties.map(property => writeProperty(writer, name, property)),
    });
  }
  if (product.quantities.length > 0) {
    writeSet('IfcElementQuantity', `Qto_${product.ifcClass.replace(/^Ifc/, '')}BaseQuantities`, {
      Quantities: product.quantities.map(quantity => writeQuantity(writer, quantity)),
    });
  }
}
