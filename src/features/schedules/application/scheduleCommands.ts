import { editRecords } from '#features/editor/application';
import { applyParameterValue } from '#features/model/domain';
import type {
  Command,
  Id,
  ModelRecord,
  ParameterDescriptor,
  ParameterValue,
  Schedule,
  Transaction,
} from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import { createUniqueName } from '#shared/domain/naming';
import { createDefaultSchedule, type ScheduleRow } from '../domain';

export type ScheduleChanges = Partial<Omit<Schedule, 'id' | 'category'>>;

function insertSchedule({ model, putRecord }: Transaction, schedule: Schedule): Id {
  putRecord('schedules', {
    ...schedule,
    name: createUniqueName(schedule.name, model.listRecords('schedules')),
  });
  return schedule.id;
}

export function createSchedule(category: Schedule['category'], translate: Translate): Command<Id> {
  return transaction =>
    insertSchedule(transaction, createDefaultSchedule(transaction.createId(), category, translate));
}

export function duplicateSchedule(scheduleId: Id): Command<Id> {
  return transaction =>
    insertSchedule(transaction, {
      ...transaction.model.getRecord('schedules', scheduleId),
      id: transaction.createId(),
    });
}

export function updateSchedule(scheduleId: Id, changes: ScheduleChanges): Command {
  return editRecords([scheduleId], draft => Object.assign(draft, changes));
}

/** Writes the cell `key` of `row` to its element. Does nothing for a computed cell. */
export function setCellValue(row: ScheduleRow, key: string, value: ParameterValue): Command {
  const parameter: ParameterDescriptor<ModelRecord> | undefined = row.cells[key].parameter;
  return transaction =>
    editRecords([row.elementId], draft => {
      if (parameter) {
        applyParameterValue(parameter, draft, value, transaction.model);
      }
    })(transaction);
}
