import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useThemeColours } from '#shared/ui';

export function DrawingIndicator(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  return (
    <View pointerEvents="none" className="absolute left-4 top-24">
      <ActivityIndicator aria-label={t('drawing')} color={useThemeColours().mutedForeground} />
    </View>
  );
}
