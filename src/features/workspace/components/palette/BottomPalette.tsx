import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SegmentedControl, Select, useIsShortWindow, useLayoutWidth } from '#shared/ui';
import { useToolPalette } from '../../hooks/useToolPalette';
import { ToolButton } from './ToolButton';

const GROUP_ROW_MINIMUM_WIDTH = 350;

/** A phone in landscape or with large text has no room for the row of groups, so it has a menu. */
export function BottomPalette(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { selectItem, items, groups, activeGroup, setActiveGroup } = useToolPalette();
  const isShort = useIsShortWindow();
  const hasGroupRow = useLayoutWidth() >= GROUP_ROW_MINIMUM_WIDTH;
  const sizeClass = isShort ? 'h-11 flex-row px-3' : 'h-[60px] min-w-16 justify-center px-2';
  const groupProps = {
    label: t('toolGroups'),
    choices: groups,
    value: activeGroup,
    onChange: setActiveGroup,
  };
  return (
    <View role="toolbar" aria-label={t('tools')} className="gap-1.5">
      <View className="flex-row gap-1">
        <ToolButton item={selectItem} className={sizeClass} />
        {isShort ? (
          <View className="min-w-36">
            <Select {...groupProps} />
          </View>
        ) : (
          <View className="my-2 w-px bg-border" />
        )}
        <ScrollView key={activeGroup} horizontal showsHorizontalScrollIndicator={false}>
          {items
            .filter(item => item.group === activeGroup)
            .map(item => (
              <ToolButton key={item.id} item={item} className={sizeClass} />
            ))}
        </ScrollView>
      </View>
      {!isShort &&
        (hasGroupRow ? <SegmentedControl {...groupProps} /> : <Select {...groupProps} />)}
    </View>
  );
}
