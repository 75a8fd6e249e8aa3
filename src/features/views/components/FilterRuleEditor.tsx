import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FilterRule } from '#features/model/domain';
import { Select, useIsPhoneWidth } from '#shared/ui';
import { createFilterRule, listFilterOperators, type FilterField } from '../domain';
import { ParameterInput } from './ParameterInput';

interface FilterRuleEditorProps {
  rule: FilterRule;
  fields: readonly FilterField[];
  onChange: (rule: FilterRule) => void;
}

export function FilterRuleEditor({
  rule,
  fields,
  onChange,
}: FilterRuleEditorProps): React.JSX.Element {
  const { t } = useTranslation('filters');
  const isStacked = useIsPhoneWidth();
  const field = fields.find(({ key }) => key === rule.param);
  const operators = field ? listFilterOperators(field.kind) : [];
  const hasValue = rule.op !== 'isEmpty' && rule.op !== 'isNotEmpty';
  const controlClass = isStacked ? '' : 'flex-1';

  return (
    <View className={`gap-2 ${isStacked ? '' : 'flex-row'}`}>
      <View className={controlClass}>
        <Select
          label={t('parameter')}
          choices={fields.map(candidate => ({ value: candidate, label: candidate.label }))}
          value={field ?? null}
          onChange={nextField => nextField !== field && onChange(createFilterRule(nextField))}
        />
      </View>
      <View className={controlClass}>
        <Select
          label={t('condition')}
          choices={operators.map(op => ({ value: op, label: t(`operators.${op}`) }))}
          value={rule.op}
          onChange={op => onChange({ ...rule, op })}
        />
      </View>
      {field && hasValue && (
        <View className={controlClass}>
          <ParameterInput
            kind={field.kind}
            label={t('value')}
            placeholder={t('value')}
            choices={field.choices}
            value={rule.value}
            onCommit={value => {
              onChange({ ...rule, value });
              return undefined;
            }}
          />
        </View>
      )}
    </View>
  );
}
