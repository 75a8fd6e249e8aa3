import type { PropertySet } from '#features/elements/domain';
import { findMeasureName, mergePropertySets } from '#features/ifc/domain';
import type { FileUnits } from './FileUnits';
import { StepEntity, type StepValue } from './StepFile';

type Property = PropertySet['properties'][number];

const VALUE_ATTRIBUTES: Partial<Record<string, string[]>> = {
  IfcPropertySingleValue: ['NominalValue'],
  IfcPropertyEnumeratedValue: ['EnumerationValues'],
  IfcPropertyListValue: ['ListValues'],
  IfcPropertyBoundedValue: ['LowerBoundValue', 'UpperBoundValue'],
  IfcPropertyTableValue: ['DefinedValues'],
  IfcQuantityLength: ['LengthValue'],
  IfcQuantityArea: ['AreaValue'],
  IfcQuantityVolume: ['VolumeValue'],
  IfcQuantityCount: ['CountValue'],
  IfcQuantityWeight: ['WeightValue'],
  IfcQuantityTime: ['TimeValue'],
  IfcQuantityNumber: ['NumberValue'],
};

/** The export writes a value without a type as one of these. */
const DEFAULT_VALUE_TYPES = ['IFCLABEL', 'IFCBOOLEAN', 'IFCREAL'];

/** Removes the binary rounding error of a conversion. */
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Reads each property set once, however many products share it. */
export class PropertyReader {
  private readonly setsByDefinition = new Map<StepEntity, PropertySet>();
  private readonly setsByContent = new Map<string, PropertySet>();
  private readonly propertiesById = new Map<number, Property[]>();

  constructor(private readonly units: FileUnits) {}

  /** Sets of one name are merged, and later values win. */
  readSets(definitions: readonly StepEntity[]): PropertySet[] {
    return mergePropertySets(definitions.map(definition => this.readSet(definition)));
  }

  private readSet(definition: StepEntity): PropertySet {
    const set = this.setsByDefinition.get(definition) ?? this.readSetContent(definition);
    this.setsByDefinition.set(definition, set);
    return set;
  }

  /** Exporters repeat a set for each product, with the same property entities. */
  private readSetContent(definition: StepEntity): PropertySet {
    const name = definition.getText('Name');
    const key = `${listMemberIds(definition).join()} ${name}`;
    let set = this.setsByContent.get(key);
    if (!set) {
      set = { name, properties: this.readMembers(definition) };
      this.setsByContent.set(key, set);
    }
    definition.releaseAttributes();
    return set;
  }

  private readMembers(group: StepEntity): Property[] {
    const properties: Property[] = [];
    for (const id of listMemberIds(group)) {
      let memberProperties = this.propertiesById.get(id);
      if (!memberProperties) {
        memberProperties = this.readProperty(new StepEntity(group.file, id));
        this.propertiesById.set(id, memberProperties);
      }
      properties.push(...memberProperties);
    }
    return properties;
  }

  /** A complex property gives one entry for each of its members. */
  private readProperty(property: StepEntity): Property[] {
    const name = property.getText('Name');
    const className = property.getClassName();
    const attributes = VALUE_ATTRIBUTES[className];
    if (!attributes) {
      return this.readMembers(property).map(([member, ...rest]) => [
        `${name} / ${member}`,
        ...rest,
      ]);
    }
    const valueType = className.startsWith('IfcQuantity')
      ? className
      : property.findValueType(attributes[0]);
    const values = attributes
      .flatMap(attribute => property.listValues(attribute))
      .map(value => this.convertValue(value, valueType, property));
    if (values.length !== 1) {
      return values.length === 0 ? [] : [[name, values.join(', ')]];
    }
    const isDefaultType = !valueType || DEFAULT_VALUE_TYPES.includes(valueType);
    return [isDefaultType ? [name, values[0]] : [name, values[0], valueType]];
  }

  private convertValue(
    value: StepValue,
    valueType: string | undefined,
    property: StepEntity,
  ): StepValue {
    const measureName = typeof value === 'number' && findMeasureName(valueType);
    if (!measureName) {
      return value;
    }
    const converted = this.units.convertValue(
      Number(value),
      measureName,
      property.findEntity('Unit'),
    );
    return Number(converted.toPrecision(SIGNIFICANT_DIGIT_COUNT));
  }
}

function listMemberIds(group: StepEntity): number[] {
  const propertyIds = group.listIds('HasProperties');
  return propertyIds.length > 0
    ? propertyIds
    : group.listIds('Quantities').concat(group.listIds('HasQuantities'));
}
