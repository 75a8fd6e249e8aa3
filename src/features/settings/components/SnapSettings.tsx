import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '#shared/ui';
import { SNAP_KINDS, type SnapKind } from '../domain';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { SettingsSection } from './SettingsSection';

export function SnapSettings(): React.JSX.Element {
  const { t } = useTranslation('settings');
  const { snapping, disabledSnapKinds } = useSettings();
  const updateSettings = useUpdateSettings();

  function setSnapEnabled(kind: SnapKind, isEnabled: boolean): void {
    const otherKinds = disabledSnapKinds.filter(disabledKind => disabledKind !== kind);
    updateSettings({ disabledSnapKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <SettingsSection title={t('snapping')}>
      <SwitchRow
        label={t('snapping')}
        description={t('snappingDescription')}
        isOn={snapping}
        onChange={isOn => updateSettings({ snapping: isOn })}
      />
      {snapping && (
        <View className="border-t border-border pt-2">
          {SNAP_KINDS.map(kind => (
            <SwitchRow
              key={kind}
              label={t(`snapKinds.${kind}`)}
              isOn={!disabledSnapKinds.includes(kind)}
              onChange={isOn => setSnapEnabled(kind, isOn)}
            />
          ))}
        </View>
      )}
    </SettingsSection>
  );
}
