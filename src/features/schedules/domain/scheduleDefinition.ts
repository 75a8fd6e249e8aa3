import type { RecordDefinition, RecordReader, Schedule } from '#features/model/domain';
import { NAME_PARAMETER, validateUniqueName } from '#features/views/domain';

export const scheduleDefinition: RecordDefinition<Schedule> = {
  labelKey: 'schedules:schedule',
  parameters: [NAME_PARAMETER],
  validate: (schedule, model) => validateUniqueName(schedule, model.listRecords('schedules')),
  updateFromDependencies: (schedule, { model, putRecord }) => {
    if (schedule.designOptionIds) {
      const designOptionIds = schedule.designOptionIds.filter(id =>
        model.findRecord('designOptions', id),
      );
      putRecord('schedules', { ...schedule, designOptionIds });
    }
  },
};

/** Sorted by name. */
export function listSchedules(records: RecordReader): Schedule[] {
  return records.listRecords('schedules').sort((a, b) => a.name.localeCompare(b.name));
}
