import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLayoutSize } from '#features/canvas';
import type { ToolModeId } from '#features/tools/domain';
import { IconButton, Menu, SegmentedControl } from '#shared/ui';
import { useToolState, useWorkspace } from '../../hooks/WorkspaceContext';
import { MODE_ICONS } from '../icons/toolIcons';

/** Modes that do not fit scroll, and a menu beside them then lists all of them by name. */
export function ToolModeControl({ modeId }: { modeId: ToolModeId }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { tools } = useWorkspace();
  const modeIds = useToolState(state => state.modeIds);
  const scrollRef = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = width > 0 && Math.floor(contentWidth) > Math.ceil(width);
  const modeCentreX = ((modeIds.indexOf(modeId) + 0.5) / modeIds.length) * contentWidth;
  const choices = modeIds.map(value => ({
    value,
    label: t(`tools:modes.${value}`),
    icon: MODE_ICONS[value],
  }));

  useEffect(() => {
    if (isOverflowing) {
      scrollRef.current?.scrollTo({ x: modeCentreX - width / 2, animated: false });
    }
  }, [isOverflowing, modeCentreX, width]);

  return (
    <View className="shrink flex-row overflow-hidden rounded-control bg-muted">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={handleLayout}
        onContentSizeChange={nextWidth => setContentWidth(nextWidth)}
      >
        <SegmentedControl
          label={t('toolModes')}
          choices={choices}
          value={modeId}
          onChange={tools.setMode}
        />
      </ScrollView>
      {isOverflowing && (
        <View className="border-l border-card">
          <Menu
            items={choices.map(({ value, label, icon }) => ({
              label,
              icon,
              isChecked: value === modeId,
              onPress: () => tools.setMode(value),
            }))}
            renderTrigger={openMenu => (
              <IconButton label={t('allToolModes')} icon={ChevronDown} onPress={openMenu} />
            )}
          />
        </View>
      )}
    </View>
  );
}
