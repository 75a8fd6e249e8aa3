import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { SheetThumbnail } from '#features/sheets';
import { formatSheetName } from '#features/sheets/domain';
import { AppText, Icon, SectionLabel, SegmentedControl } from '#shared/ui';
import { EXPORT_SCOPES, type ExportScope } from '../hooks/useExportScope';

export function ExportScopeFields({ scope }: { scope: ExportScope }): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  return (
    <View className="gap-2">
      <SectionLabel>{t('scope')}</SectionLabel>
      <SegmentedControl
        label={t('scope')}
        choices={EXPORT_SCOPES.map(value => ({ value, label: t(`scopes.${value}`) }))}
        value={scope.name}
        onChange={scope.setName}
      />
      {scope.name === 'sheets' && (
        <View>
          {scope.sheets.map(sheet => {
            const isChosen = scope.ids.includes(sheet.id);
            return (
              <Pressable
                key={sheet.id}
                role="checkbox"
                aria-label={formatSheetName(sheet)}
                aria-checked={isChosen}
                onPress={() => scope.toggleSheet(sheet.id)}
                className="min-h-11 flex-row items-center gap-3 active:opacity-60"
              >
                <Icon
                  icon={isChosen ? SquareCheck : Square}
                  tone={isChosen ? 'link' : 'mutedForeground'}
                />
                <AppText variant="label" numberOfLines={2} className="flex-1 py-1">
                  {formatSheetName(sheet)}
                </AppText>
                <SheetThumbnail sheetId={sheet.id} />
                <AppText variant="caption" tone="mutedForeground">
                  {sheet.size}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      )}
    </View>
  );
}
