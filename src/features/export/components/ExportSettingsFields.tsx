import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, SectionLabel, SegmentedControl } from '#shared/ui';
import { PNG_RESOLUTIONS } from '../domain';
import type { ExportDialogModel } from '../hooks/useExportDialog';

export function ExportSettingsFields({ model }: { model: ExportDialogModel }): React.JSX.Element {
  const { t } = useTranslation('fileExport');
  const { format, settings, pixelSize, sizeErrorMessage, updateSettings } = model;
  return (
    <>
      <View className="gap-2">
        <SectionLabel>{t('format')}</SectionLabel>
        <SegmentedControl
          label={t('format')}
          choices={model.formats.map(value => ({ value, label: value.toUpperCase() }))}
          value={format}
          onChange={model.setFormat}
        />
        <AppText variant="caption" tone="mutedForeground">
          {t(`formatDescriptions.${format}`)}
        </AppText>
        {format !== 'pdf' && format !== 'ifc' && model.scope.ids.length > 1 && (
          <AppText variant="caption" tone="mutedForeground">
            {t('archiveNote')}
          </AppText>
        )}
      </View>
      {format === 'png' && (
        <View className="gap-2">
          <SectionLabel>{t('resolution')}</SectionLabel>
          <SegmentedControl
            label={t('resolution')}
            choices={PNG_RESOLUTIONS.map(value => ({ value, label: t('dotsPerInch', { value }) }))}
            value={settings.dotsPerInch}
            onChange={dotsPerInch => updateSettings({ dotsPerInch })}
          />
          {pixelSize && (
            <AppText variant="caption" tone="mutedForeground">
              {t('pixelSize', { ...pixelSize })}
            </AppText>
          )}
          {sizeErrorMessage !== undefined && (
            <AppText role="alert" variant="captionStrong" tone="error">
              {sizeErrorMessage}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}
