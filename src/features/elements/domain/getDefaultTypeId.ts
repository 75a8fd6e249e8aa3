import { findDefaultType, type Category, type Id, type RecordReader } from '#features/model/domain';
import { createElementError } from './elementErrors';

/** Throws a `RuleError` if the project has no type of `category`. */
export function getDefaultTypeId(records: RecordReader, category: Category): Id {
  const type = findDefaultType(records, category);
  if (!type) {
    throw createElementError('typeMissing', `the project has no type of category "${category}"`);
  }
  return type.id;
}
