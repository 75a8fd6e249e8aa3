import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import Animated, { SlideInLeft } from 'react-native-reanimated';
import { AppText, IconButton, useFontScale } from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';
import { BrowserTree } from './BrowserTree';

const WIDTH = 320;
const ENTERING_ANIMATION = SlideInLeft.duration(180);

export function BrowserPanel(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { store } = useWorkspace();
  const width = Math.min(WIDTH * useFontScale(), useWindowDimensions().width);
  const closePanel = (): void => store.setState({ isBrowserOpen: false });
  return (
    <View className="absolute inset-0 flex-row bg-scrim/20">
      <Animated.View entering={ENTERING_ANIMATION}>
        <View
          role="navigation"
          aria-label={t('browser.title')}
          style={{ width }}
          className="flex-1 border-r border-border bg-card px-2"
        >
          <View className="flex-row items-center pl-3 pt-1.5">
            <AppText role="heading" variant="heading" className="flex-1">
              {t('browser.title')}
            </AppText>
            <IconButton
              label={t('common:actions.close')}
              icon={X}
              tone="mutedForeground"
              onPress={closePanel}
            />
          </View>
          <BrowserTree />
        </View>
      </Animated.View>
      <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={closePanel} />
    </View>
  );
}
