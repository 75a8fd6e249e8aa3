import type { Material, RecordReader } from '#features/model/domain';
import { normalizeSearchText } from '#shared/domain/naming';

/** Returns the materials whose identity contains every word of `query`, by class and then name. */
export function searchMaterials(records: RecordReader, query = ''): Material[] {
  const words = normalizeSearchText(query).split(/\s+/);
  return records
    .listRecords('materials')
    .filter(material => {
      const text = normalizeSearchText(
        `${material.name} ${material.class} ${material.description}`,
      );
      return words.every(word => text.includes(word));
    })
    .sort((a, b) => a.class.localeCompare(b.class) || a.name.localeCompare(b.name));
}
