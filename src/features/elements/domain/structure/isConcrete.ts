import type { Id, RecordReader } from '#features/model/domain';

export function isConcrete(records: RecordReader, { materialId }: { materialId: Id }): boolean {
  return records.getRecord('materials', materialId).cutPattern === 'concrete';
}
