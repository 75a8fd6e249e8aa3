import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LENGTH_UNITS } from '#shared/domain/units';
import { LANGUAGE_NAMES, LANGUAGES } from '#shared/i18n';
import { AppText, Button, Screen, SegmentedControl, Select, SwitchRow } from '#shared/ui';
import { SettingsRow, SettingsSection } from '../components/SettingsSection';
import { SnapSettings } from '../components/SnapSettings';
import { THEME_PREFERENCES } from '../domain';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';

export function SettingsScreen(): React.JSX.Element {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <ScrollView contentContainerClassName="w-full max-w-3xl gap-7 self-center px-4 pb-10">
        <SettingsSection title={t('general')}>
          <SettingsRow label={t('language')}>
            <Select
              label={t('language')}
              choices={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
              value={settings.language}
              onChange={language => updateSettings({ language })}
            />
          </SettingsRow>
          <SettingsRow label={t('theme')}>
            <SegmentedControl
              label={t('theme')}
              choices={THEME_PREFERENCES.map(value => ({ value, label: t(`themes.${value}`) }))}
              value={settings.theme}
              onChange={theme => updateSettings({ theme })}
            />
          </SettingsRow>
          <SettingsRow label={t('units')}>
            <SegmentedControl
              label={t('units')}
              choices={LENGTH_UNITS.map(value => ({ value, label: t(`common:units.${value}`) }))}
              value={settings.units}
              onChange={units => updateSettings({ units })}
            />
          </SettingsRow>
        </SettingsSection>
        <SettingsSection title={t('stylus')}>
          <SwitchRow
            label={t('stylusOnly')}
            description={t('stylusOnlyDescription')}
            isOn={settings.stylusOnly}
            onChange={stylusOnly => updateSettings({ stylusOnly })}
          />
        </SettingsSection>
        <SnapSettings />
        <Button label={t('about:title')} icon={Info} onPress={() => navigation.navigate('About')} />
        <AppText variant="caption" tone="mutedForeground" className="text-center">
          {t('privacy')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}
