import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareMinus from 'lucide-react-native/icons/square-minus';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, Badge, Icon } from '#shared/ui';
import type { ScanPlan } from '../domain';
import { useItemGroups } from '../hooks/useItemGroups';

const CONFIDENCE_VARIANTS = { high: 'accent', medium: 'neutral', low: 'error' } as const;

interface Inclusion {
  excludedIds: readonly string[];
  onChange: (ids: readonly string[], isIncluded: boolean) => void;
}

export function ItemChecklist({
  plan,
  ...inclusion
}: Inclusion & { plan: ScanPlan }): React.JSX.Element {
  const { t } = useTranslation('roomScan');
  return (
    <View className="gap-2">
      {useItemGroups(plan).map(({ type, title, rows }, groupIndex) => (
        <View key={type}>
          <View className="border-b border-border">
            <CheckRow label={title} ids={rows.map(row => row.id)} {...inclusion}>
              <AppText variant="overline" tone="mutedForeground" className="flex-1">
                {title}
              </AppText>
              {groupIndex === 0 && (
                <AppText variant="overline" tone="mutedForeground">
                  {t('confidence.title')}
                </AppText>
              )}
            </CheckRow>
          </View>
          {rows.map(({ id, name, size, confidence }) => {
            const confidenceText = t(`confidence.${confidence}`);
            const hint = `${size}, ${t('confidence.title')}: ${confidenceText}`;
            return (
              <CheckRow key={id} label={name} hint={hint} ids={[id]} {...inclusion}>
                <View className="flex-1 py-1.5">
                  <AppText variant="label">{name}</AppText>
                  <AppText variant="caption" tone="mutedForeground">
                    {size}
                  </AppText>
                </View>
                <View>
                  <Badge label={confidenceText} variant={CONFIDENCE_VARIANTS[confidence]} />
                </View>
              </CheckRow>
            );
          })}
        </View>
      ))}
    </View>
  );
}

interface CheckRowProps extends Inclusion, PropsWithChildren {
  label: string;
  hint?: string;
  ids: readonly string[];
}

function CheckRow({
  label,
  hint,
  ids,
  excludedIds,
  onChange,
  children,
}: CheckRowProps): React.JSX.Element {
  const includedCount = ids.filter(id => !excludedIds.includes(id)).length;
  const isChecked = includedCount === ids.length;
  const isMixed = includedCount > 0 && !isChecked;
  const uncheckedIcon = isMixed ? SquareMinus : Square;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isMixed ? 'mixed' : isChecked}
      onPress={() => onChange(ids, !isChecked)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60"
    >
      <Icon
        icon={isChecked ? SquareCheck : uncheckedIcon}
        tone={includedCount > 0 ? 'link' : 'mutedForeground'}
      />
      {children}
    </Pressable>
  );
}
