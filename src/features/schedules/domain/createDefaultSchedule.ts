import { scheduleSchema, type Id, type Schedule } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';

export const SCHEDULE_CATEGORIES = scheduleSchema.shape.category.options;

const DEFAULT_COLUMNS: Record<Schedule['category'], string[]> = {
  room: ['number', 'name', 'level', 'area', 'floorFinish', 'wallFinish', 'ceilingFinish'],
  door: ['mark', 'type', 'level', 'width', 'height', 'fireRating'],
  window: ['mark', 'type', 'level', 'width', 'height', 'sillHeight'],
  wall: ['type', 'level', 'length', 'thickness', 'area', 'volume', 'fireRating'],
};

export function createDefaultSchedule(
  id: Id,
  category: Schedule['category'],
  translate: Translate,
): Schedule {
  const columns = DEFAULT_COLUMNS[category];
  return {
    id,
    name: translate(`schedules:names.${category}`),
    category,
    columns,
    sort: { param: columns[0], isDescending: false },
    filter: [],
    hasTotals: true,
  };
}
