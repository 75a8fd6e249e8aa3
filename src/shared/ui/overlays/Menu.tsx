import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { FlatList, Pressable, ScrollView, View } from 'react-native';
import type { Point2 } from '#shared/domain/geometry';
import { AppText, Icon } from '../content';
import { AnchoredCard } from './AnchoredCard';
import { runAfterOverlayCloses } from './overlayQueue';
import { Popover } from './Popover';

/** A longer menu, such as the views of a tall building, renders only the rows near the visible ones. */
const MAXIMUM_UNVIRTUALIZED_COUNT = 80;
const INITIAL_ROW_COUNT = 30;

export interface MenuItem {
  readonly label: string;
  readonly onPress: () => void;
  readonly description?: string;
  readonly icon?: LucideIcon;
  /** A picture before the label, such as a material swatch. */
  readonly preview?: ReactNode;
  readonly isChecked?: boolean;
  readonly isDestructive?: boolean;
  /** Puts a divider above the item, unless it is the first. */
  readonly isGroupStart?: boolean;
}

interface MenuProps {
  items: readonly MenuItem[];
  renderTrigger: (openMenu: () => void) => ReactNode;
  width?: number;
}

export function Menu({ items, ...popoverProps }: MenuProps): React.JSX.Element {
  return <Popover {...popoverProps} renderContent={closeMenu => renderRows(items, closeMenu)} />;
}

interface ContextMenuProps {
  items: readonly MenuItem[];
  /** In window coordinates. */
  position: Point2;
  onClose: () => void;
}

export function ContextMenu({ items, position, onClose }: ContextMenuProps): React.JSX.Element {
  return (
    <AnchoredCard anchor={{ ...position, width: 0, height: 0 }} onClose={onClose}>
      {renderRows(items, onClose)}
    </AnchoredCard>
  );
}

function renderRows(items: readonly MenuItem[], onClose: () => void): ReactNode {
  const renderItem = ({ item, index }: { item: MenuItem; index: number }): React.JSX.Element => (
    <Fragment key={index}>
      {item.isGroupStart && index > 0 && <View className="mx-3 my-1 h-px bg-border" />}
      <MenuRow item={item} onClose={onClose} />
    </Fragment>
  );
  return items.length > MAXIMUM_UNVIRTUALIZED_COUNT ? (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="p-1.5"
    />
  ) : (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="p-1.5">
      {items.map((item, index) => renderItem({ item, index }))}
    </ScrollView>
  );
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): React.JSX.Element {
  const tone = item.isDestructive ? 'error' : 'foreground';
  return (
    <Pressable
      role="menuitem"
      aria-label={item.label}
      aria-checked={item.isChecked}
      onPress={() => {
        onClose();
        runAfterOverlayCloses(item.onPress);
      }}
      className="min-h-11 flex-row items-center gap-3 rounded-control px-3 py-1.5 active:bg-muted"
    >
      {item.icon && <Icon icon={item.icon} tone={tone} size={18} />}
      {item.preview}
      <View className="flex-1">
        <AppText variant="label" tone={tone}>
          {item.label}
        </AppText>
        {item.description !== undefined && (
          <AppText variant="caption" tone="mutedForeground">
            {item.description}
          </AppText>
        )}
      </View>
      {item.isChecked && <Icon icon={Check} tone="link" size={18} />}
    </Pressable>
  );
}
