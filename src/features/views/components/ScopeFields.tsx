import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listPhaseChoices } from '#features/elements/domain';
import {
  createRecordChoice,
  listDesignOptions,
  getLatestPhaseId,
  type Id,
  type RecordReader,
  type Scope,
} from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { FieldRow, Select } from '#shared/ui';

interface ScopeFieldsProps {
  records: RecordReader;
  scope: Scope;
  onChange: (changes: { phaseId: Id } | { designOptionIds: Id[] }) => void;
}

/** The phase of a view or schedule, and the option that it shows of each set. */
export function ScopeFields({ records, scope, onChange }: ScopeFieldsProps): React.JSX.Element {
  const { t } = useTranslation('phases');
  const { phaseId = getLatestPhaseId(records), designOptionIds = [] } = scope;
  const sets = Array.from(groupBy(listDesignOptions(records), option => option.set));
  return (
    <View className="gap-2">
      <FieldRow variant="dialog" label={t('phase', { count: 1 })}>
        <Select
          label={t('phase', { count: 1 })}
          choices={listPhaseChoices(records)}
          value={phaseId}
          onChange={id => onChange({ phaseId: id })}
        />
      </FieldRow>
      {sets.map(([set, options]) => {
        const chosenId = options.find(({ id }) => designOptionIds.includes(id))?.id;
        const otherIds = designOptionIds.filter(id => id !== chosenId);
        return (
          <FieldRow key={set} variant="dialog" label={set}>
            <Select<Id | undefined>
              label={set}
              choices={[
                { value: undefined, label: t('options.primary') },
                ...options.map(createRecordChoice),
              ]}
              value={chosenId}
              onChange={id => onChange({ designOptionIds: id ? [...otherIds, id] : otherIds })}
            />
          </FieldRow>
        );
      })}
    </View>
  );
}
