import { listCountedCategories } from '#features/elements/domain';
import type { ModelReader, RepresentedCategory } from '#features/model/domain';
import { runInBatches, type Job } from '#shared/domain/job';
import { isExported, selectExportScope, type IfcExportScope } from './exportScope';

export interface ExportedCount {
  readonly category: RepresentedCategory;
  readonly count: number;
}

/** Returns the categories that the file would contain, by descending count. */
export function* countExportedElements(
  source: ModelReader,
  scope: IfcExportScope,
): Job<ExportedCount[]> {
  const model = selectExportScope(source, scope);
  const counts = new Map<RepresentedCategory, number>();
  yield* runInBatches(model.listRecords('elements'), element => {
    if (isExported(model, element, scope)) {
      for (const category of listCountedCategories(element, model)) {
        counts.set(category, (counts.get(category) ?? 0) + 1);
      }
    }
  });
  return Array.from(counts, ([category, count]) => ({ category, count })).sort(
    (a, b) => b.count - a.count,
  );
}
