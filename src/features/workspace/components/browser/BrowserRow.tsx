import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText, Icon, IconButton, Menu, type MenuItem } from '#shared/ui';

interface BrowserRowProps {
  name: string;
  detail: string;
  icon: LucideIcon;
  thumbnail?: ReactNode;
  isActive?: boolean;
  menuItems: readonly MenuItem[];
  onOpen: () => void;
  /** Called by a swipe to the left and by the menu. */
  onDelete: () => void;
}

export function BrowserRow({
  name,
  detail,
  icon,
  thumbnail,
  isActive = false,
  menuItems,
  onOpen,
  onDelete,
}: BrowserRowProps): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The row follows the pointer, so a swipe ends on it and can also count as a press.
  const isSwipingRef = useRef(false);
  const tone = isActive ? 'accentForeground' : 'foreground';
  const detailTone = isActive ? 'accentForeground' : 'mutedForeground';
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
    >
      <View className={`flex-row rounded-control ${isActive ? 'bg-accent' : 'bg-card'}`}>
        <Pressable
          role="button"
          aria-label={name}
          aria-selected={isActive}
          onPress={() => {
            if (!isSwipingRef.current) {
              onOpen();
            }
          }}
          className="min-h-11 flex-1 flex-row items-center gap-3 pl-3 active:opacity-60"
        >
          <Icon icon={icon} tone={detailTone} size={18} />
          <AppText variant="label" tone={tone} numberOfLines={2} className="flex-1 py-1">
            {name}
          </AppText>
          {thumbnail}
          <AppText variant="caption" tone={detailTone}>
            {detail}
          </AppText>
        </Pressable>
        <Menu
          items={[
            ...menuItems,
            {
              label: t('common:actions.delete'),
              icon: Trash2,
              isDestructive: true,
              onPress: onDelete,
            },
          ]}
          renderTrigger={openMenu => (
            <IconButton
              label={t('browser.actionsFor', { name })}
              icon={Ellipsis}
              tone={detailTone}
              onPress={openMenu}
            />
          )}
        />
      </View>
    </Swipeable>
  );
}

function renderDeleteAction(): React.JSX.Element {
  return (
    <View className="m-0.5 w-20 items-center justify-center rounded-control bg-destructive">
      <Icon icon={Trash2} tone="destructiveForeground" />
    </View>
  );
}
