import Box from 'lucide-react-native/icons/box';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getElementDefinition } from '#features/elements/domain';
import type { ExportedCount } from '#features/ifc/domain';
import { sumBy } from '#shared/domain/collections';
import { AppText, Icon } from '#shared/ui';

export function IfcSummary({ counts }: { counts?: readonly ExportedCount[] }): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  return (
    <View className="h-80 overflow-hidden rounded-card border border-border">
      {counts?.length === 0 ? (
        <View role="alert" className="flex-1 items-center justify-center gap-3 px-8">
          <Icon icon={Box} tone="mutedForeground" size={28} />
          <AppText tone="mutedForeground" className="text-center">
            {t('ifc.empty')}
          </AppText>
        </View>
      ) : (
        <ScrollView nestedScrollEnabled className="flex-1" contentContainerClassName="gap-2 p-4">
          {counts?.map(({ category, count }) => (
            <View key={category} accessible className="flex-row items-center gap-3">
              <AppText className="flex-1">
                {t(getElementDefinition(category).labelKey, { count })}
              </AppText>
              <AppText variant="label">{count}</AppText>
            </View>
          ))}
        </ScrollView>
      )}
      <View className="min-h-14 justify-center border-t border-border px-4">
        <AppText variant="label">{t('ifc.wholeModel')}</AppText>
        {counts && (
          <AppText variant="caption" tone="mutedForeground">
            {t('phases:elementCount', { count: sumBy(counts, row => row.count) })}
          </AppText>
        )}
      </View>
    </View>
  );
}
