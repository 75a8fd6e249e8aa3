import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ELEMENT_CATEGORIES, getElementDefinition } from '#features/elements/domain';
import type { Category } from '#features/model/domain';
import { AppText, Icon, type Choice } from '#shared/ui';

interface ToggleChipsProps<Value> {
  choices: readonly Choice<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ToggleChips<Value extends string>({
  choices,
  values,
  onChange,
}: ToggleChipsProps<Value>): React.JSX.Element {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {choices.map(({ value, label }) => {
        const isChecked = values.includes(value);
        const tone = isChecked ? 'accentForeground' : 'mutedForeground';
        return (
          <Pressable
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isChecked}
            onPress={() =>
              onChange(isChecked ? values.filter(other => other !== value) : [...values, value])
            }
            className={`min-h-11 flex-row items-center gap-1.5 rounded-control border px-3 active:opacity-60 ${isChecked ? 'border-accent bg-accent' : 'border-border bg-card'}`}
          >
            <Icon icon={isChecked ? Check : Plus} tone={tone} size={14} />
            <AppText variant="label" tone={tone}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

export function CategoryChips(
  props: Omit<ToggleChipsProps<Category>, 'choices'>,
): React.JSX.Element {
  const { t } = useTranslation();
  const choices = ELEMENT_CATEGORIES.map(value => ({
    value,
    label: t(getElementDefinition(value).labelKey, { count: 2 }),
  }));
  return <ToggleChips {...props} choices={choices} />;
}
