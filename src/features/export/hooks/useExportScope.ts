import { useState } from 'react';
import type { Id, RecordReader, Sheet } from '#features/model/domain';
import { listSheets } from '#features/views/domain';

export const EXPORT_SCOPES = ['current', 'sheets'] as const;
type ExportScopeName = (typeof EXPORT_SCOPES)[number];

export interface ExportScope {
  readonly name: ExportScopeName;
  readonly sheets: readonly Sheet[];
  /** What is exported, in the order of the pages. */
  readonly ids: readonly Id[];
  readonly setName: (name: ExportScopeName) => void;
  readonly toggleSheet: (sheetId: Id) => void;
}

export function useExportScope(records: RecordReader, currentId: Id): ExportScope {
  const [sheets] = useState(() => listSheets(records));
  const [name, setName] = useState<ExportScopeName>('current');
  const [isExcludedById, setIsExcludedById] = useState<Record<Id, boolean>>({});
  return {
    name,
    sheets,
    ids:
      name === 'current'
        ? [currentId]
        : sheets.map(({ id }) => id).filter(id => !isExcludedById[id]),
    setName,
    toggleSheet: id => setIsExcludedById({ ...isExcludedById, [id]: !isExcludedById[id] }),
  };
}
