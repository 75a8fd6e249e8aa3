import type { Derivation, Schedule } from '#features/model/domain';
import type { TextContext } from '#shared/domain/display-list';
import { listScheduleItems } from '../items/listScheduleItems';
import { readCell } from './readCell';
import type { ScheduleCell, ScheduleRow } from './ScheduleTable';

/** Returns the rows of the element with the given id. */
type RowReader = Derivation<ScheduleRow[]>;

/** Returns the sorted keys of the parameters that `schedule` shows, sorts by or filters by. */
export function listUsedKeys({ columns, sort, filter }: Schedule): string[] {
  const keys = [...columns, ...filter.map(rule => rule.param), ...(sort ? [sort.param] : [])];
  return [...new Set(keys)].sort();
}

export function createRowReader(keys: readonly string[], text: TextContext): RowReader {
  return (model, elementId) => {
    // An edit between two slices of a job may have deleted the element.
    const element = model.findRecord('elements', elementId);
    if (!element) {
      return [];
    }
    const context = { element, model, text };
    return listScheduleItems(element, model).map((item, itemIndex) => {
      const cells: Record<string, ScheduleCell> = {};
      for (const key of keys) {
        const parameter = item.find(
          candidate => candidate.key === key && (candidate.isAvailable?.(element, model) ?? true),
        );
        cells[key] = readCell(parameter, context);
      }
      return { key: `${elementId}/${itemIndex}`, elementId, cells };
    });
  };
}
