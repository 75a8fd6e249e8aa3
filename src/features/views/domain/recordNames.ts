import type { Id, TextParameter } from '#features/model/domain';
import { createViewError } from './viewErrors';

interface NamedRecord {
  id: Id;
  name: string;
}

export const NAME_PARAMETER: TextParameter<NamedRecord> = {
  key: 'name',
  labelKey: 'common:name',
  group: 'identity',
  kind: 'text',
  getValue: record => record.name,
  setValue: (draft, name) => {
    draft.name = name.trim();
  },
};

/** Throws if the name is empty, or if another one of `records` has it. */
export function validateUniqueName(
  { id, name }: NamedRecord,
  records: readonly NamedRecord[],
): void {
  if (name === '') {
    throw createViewError('emptyName', `name of record "${id}" must not be empty`);
  }
  if (records.some(record => record.name === name && record.id !== id)) {
    throw createViewError('duplicateName', `name "${name}" of record "${id}" is not unique`, {
      name,
    });
  }
}
