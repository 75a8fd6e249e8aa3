import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SegmentedControl, useFontScale } from '#shared/ui';
import { useToolPalette } from '../../hooks/useToolPalette';
import { ToolButton } from './ToolButton';

const WIDTH = 196;

export function SidePalette(): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { selectItem, items, groups, activeGroup, setActiveGroup } = useToolPalette();
  return (
    <View
      role="toolbar"
      aria-label={t('tools')}
      style={{ width: WIDTH * useFontScale() }}
      className="gap-2 border-r border-border bg-card px-2 pt-2"
    >
      <SegmentedControl
        isGrid
        label={t('toolGroups')}
        choices={groups}
        value={activeGroup}
        onChange={setActiveGroup}
      />
      <ToolButton item={selectItem} className="min-h-11 flex-row justify-center" />
      <ScrollView
        className="border-t border-border"
        contentContainerClassName="flex-row flex-wrap py-2"
      >
        {items
          .filter(item => item.group === activeGroup)
          .map(item => (
            <ToolButton key={item.id} item={item} className="w-1/2 px-0.5 py-2" />
          ))}
      </ScrollView>
    </View>
  );
}
