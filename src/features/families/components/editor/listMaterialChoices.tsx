import type { Id, RecordReader } from '#features/model/domain';
import type { Choice, MenuItem } from '#shared/ui';
import { MaterialSwatch } from '../pictures/MaterialSwatch';

export type MaterialChoice = Choice<Id> & Pick<MenuItem, 'description' | 'preview'>;

/** Sorted by class, then by name. */
export function listMaterialChoices(records: RecordReader): MaterialChoice[] {
  return records
    .listRecords('materials')
    .sort((a, b) => a.class.localeCompare(b.class) || a.name.localeCompare(b.name))
    .map(material => ({
      value: material.id,
      label: material.name,
      description: material.class || undefined,
      preview: <MaterialSwatch material={material} />,
    }));
}
