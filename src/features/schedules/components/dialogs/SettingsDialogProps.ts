import type { ModelReader, Schedule } from '#features/model/domain';
import type { FilterField } from '#features/views/domain';
import type { ScheduleChanges } from '../../application';

export interface SettingsDialogProps {
  model: ModelReader;
  schedule: Schedule;
  fields: readonly FilterField[];
  onChange: (changes: ScheduleChanges) => void;
  onClose: () => void;
}
