import { createModelError } from '#features/model/domain';
import type { FamilyType, Id, RecordReader } from '#features/model/domain';
import { createRuleErrorFactory } from '#shared/domain/errors';

/** Returns the type's value, or else its family's default, or else 0. */
export function getTypeNumber(type: FamilyType, records: RecordReader, name: string): number {
  const value =
    type.params[name] ??
    records
      .getRecord('families', type.familyId)
      .parameters.find(parameter => parameter.name === name)?.default;
  return typeof value === 'number' ? value : 0;
}

/** Returns the key of `builders` that the type's family names. */
export function getBuilderName<Name extends string>(
  type: FamilyType,
  records: RecordReader,
  builders: Readonly<Record<Name, unknown>>,
): Name {
  const { id, builderName } = records.getRecord('families', type.familyId);
  const knownName = (Object.keys(builders) as Name[]).find(name => name === builderName);
  if (!knownName) {
    throw createModelError(
      'newerVersion',
      `family "${id}" has unknown builderName "${builderName}"`,
    );
  }
  return knownName;
}

export function getSlotMaterialId(type: FamilyType, slot: string): Id {
  const assignment = type.materials.find(entry => entry.slot === slot);
  if (!assignment) {
    throw createModelError(
      'danglingReference',
      `type "${type.id}" has no material for slot "${slot}"`,
    );
  }
  return assignment.materialId;
}

/** Throws a `RuleError` unless the length `name` is within the inclusive range. */
export function validateTypeLength(
  type: FamilyType,
  records: RecordReader,
  name: string,
  range: { minimum: number; maximum: number },
): void {
  validateLengthRange(name, getTypeNumber(type, records, name), range);
}

export function validateLengthRange(
  name: string,
  value: number,
  { minimum, maximum }: { minimum: number; maximum: number },
): void {
  if (value < minimum || value > maximum) {
    throw createRuleErrorFactory('families')(
      'lengthOutOfRange',
      `${name} must be from ${minimum} to ${maximum}, received ${value}`,
      { minimum: { lengthMm: minimum }, maximum: { lengthMm: maximum } },
    );
  }
}

/** Applies `validateTypeLength` to every parameter of the type's family. */
export function validateTypeLengths(
  type: FamilyType,
  records: RecordReader,
  range: { minimum: number; maximum: number },
): void {
  const { parameters } = records.getRecord('families', type.familyId);
  parameters.forEach(({ name }) => validateTypeLength(type, records, name, range));
}
