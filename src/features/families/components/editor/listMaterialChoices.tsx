import type { ComponentType } from 'react';
import type { Id, Material, RecordReader } from '#features/model/domain';
import type { Choice, MenuItem } from '#shared/ui';

export type MaterialChoice = Choice<Id> & Pick<MenuItem, 'description' | 'preview'>;

/** Sorted by class, then by name. */
export function listMaterialChoices(
  records: RecordReader,
  Swatch: ComponentType<{ material: Material }>,
): MaterialChoice[] {
  return records
    .listRecords('materials')
    .sort((a, b) => a.class.localeCompare(b.class) || a.name.localeCompare(b.name))
    .map(material => ({
      value: material.id,
      label: material.name,
      description: material.class || undefined,
      preview: <Swatch material={material} />,
    }));
}
