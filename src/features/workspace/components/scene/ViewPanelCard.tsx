import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  AppText,
  FloatingCard,
  IconButton,
  useIsCompactLayout,
  useIsShortWindow,
} from '#shared/ui';
import { useWorkspace } from '../../hooks/WorkspaceContext';

interface ViewPanelCardProps {
  title: string;
  caption: string;
  action?: ReactNode;
  isWide?: boolean;
  children: ReactNode;
}

/** Floats in a corner and leaves the view usable, so that each change shows at once. */
export function ViewPanelCard({
  title,
  caption,
  action,
  isWide = false,
  children,
}: ViewPanelCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const areaClass = useIsCompactLayout() ? 'inset-2' : 'bottom-[70px] left-3 right-[72px] top-3';
  // A phone in landscape has no height above the card, so the model must show beside it.
  const isBesideModel = useIsShortWindow();
  const widthClass = isWide ? 'max-w-[780px]' : 'max-w-[380px]';
  return (
    <View pointerEvents="box-none" className={`absolute justify-end ${areaClass}`}>
      <FloatingCard
        role="group"
        aria-label={title}
        className={`max-h-full w-full ${isBesideModel ? 'max-w-[356px]' : widthClass}`}
      >
        <View className="flex-row items-center py-1.5 pl-4 pr-1.5">
          <View className="flex-1">
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="mutedForeground">
              {caption}
            </AppText>
          </View>
          {action}
          <IconButton
            label={t('actions.close')}
            icon={X}
            tone="mutedForeground"
            onPress={() => store.setState({ viewPanel: undefined })}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerClassName="px-4 pb-3 pt-1"
        >
          {children}
        </ScrollView>
      </FloatingCard>
    </View>
  );
}
