import type { PropertySet } from '#features/elements/domain';
import { findMeasureName, mergePropertySets } from '#features/ifc/domain';
import type { FileUnits } from './FileUnits';
import type { StepEntity, StepFile, StepValue } from './StepFile';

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

/** Reads each property set once, however many products share or repeat it. */
export class PropertyReader {
  private readonly setsById = new Map<number, PropertySet>();
  private readonly propertiesById = new Map<number, Property[]>();

  constructor(
    private readonly file: StepFile,
    private readonly units: FileUnits,
  ) {}

  /** Sets of one name are merged, and later values win. */
  readSets(definitionIds: readonly number[]): PropertySet[] {
    return mergePropertySets(
      this.readEntities(definitionIds, this.setsById, definition => this.readSet(definition)),
    );
  }

  /** Calls `read` only if `resultsById` has neither the entity nor an equal one. */
  private readEntities<Result>(
    entityIds: readonly number[],
    resultsById: Map<number, Result>,
    read: (entity: StepEntity) => Result,
  ): Result[] {
    const ids = entityIds.map(id => this.file.propertyLines.firstEqualIds.get(id) ?? id);
    const unreadIds = ids.filter(id => !resultsById.has(id));
    this.file.visitEntities(unreadIds, entity => resultsById.set(entity.id, read(entity)));
    return ids.map(id => resultsById.get(id)).filter(result => result !== undefined);
  }

  private readSet(definition: StepEntity): PropertySet {
    return { name: definition.getText('Name'), properties: this.readMembers(definition) };
  }

  private readMembers(group: StepEntity): Property[] {
    return this.readEntities(listMemberIds(group), this.propertiesById, member =>
      this.readProperty(member),
    ).flat();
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
