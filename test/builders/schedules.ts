import { createDefaultSchedule, buildScheduleTable } from '#features/schedules/domain';
import { completeJob } from '#shared/domain/job';
import { createTestTextContext } from './createTestTextContext';

const text = createTestTextContext();

export function createTestSchedule(category, fields = {}) {
  return { ...createDefaultSchedule('schedule-1', category, text.translate), ...fields };
}

export function buildTestTable({ model }, category, fields) {
  return completeJob(buildScheduleTable(model, createTestSchedule(category, fields), text));
}

export function listColumnTexts({ rows }, key) {
  return rows.map(row => row.cells[key].text);
}
