import { createDefaultSchedule, buildScheduleTable } from '#features/schedules/domain';
import { completeJob } from '#shared/domain/job';
import { createTestDocument } from './createTestDocument';
import { createTestEditor } from './createTestEditor';
import { createTestTextContext } from './createTestTextContext';
import { addWall } from './walls';

const text = createTestTextContext();

export function createTestSchedule(category, fields = {}) {
  return { ...createDefaultSchedule('schedule-1', category, text.translate), ...fields };
}

/** The schedule has 35 rows and is 154 mm wide, so it needs two A4 pages in landscape. */
export function createEditorWithLongSchedule() {
  const schedule = createTestSchedule('wall', { columns: ['comments'] });
  const editor = createTestEditor(createTestDocument({ schedules: [schedule] }));
  const comments = Array.from({ length: 35 }, (_, index) => `${10 + index}`.repeat(60));
  comments.forEach((comment, index) =>
    addWall(editor, [0, index * 1000], [2000, index * 1000], { params: { comments: comment } }),
  );
  return { editor, scheduleId: schedule.id, comments };
}

export function buildTestTable({ model }, category, fields) {
  return completeJob(buildScheduleTable(model, createTestSchedule(category, fields), text));
}

export function listColumnTexts({ rows }, key) {
  return rows.map(row => row.cells[key].text);
}
