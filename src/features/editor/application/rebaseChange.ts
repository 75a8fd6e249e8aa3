import isEqual from 'fast-deep-equal';
import type { RecordChange } from '#features/model/domain';

type Fields = Readonly<Record<string, unknown>>;

/** Returns `change` with the new values of `edit`, so that undoing it does not revert `edit`. */
export function rebaseChange(change: RecordChange, edit: RecordChange): RecordChange {
  const { before, after } = change;
  return change.id === edit.id
    ? {
        ...change,
        before: before && rebaseRecord(before, edit),
        after: after && rebaseRecord(after, edit),
      }
    : change;
}

/** Replaces each field that has the value that `edit` started from. */
function rebaseRecord<Target extends Fields>(record: Target, edit: RecordChange): Target {
  const oldFields: Fields = edit.before ?? {};
  const newEntries = Object.entries(edit.after ?? {}).filter(([name]) =>
    isEqual(record[name], oldFields[name]),
  );
  return { ...record, ...Object.fromEntries(newEntries) };
}
