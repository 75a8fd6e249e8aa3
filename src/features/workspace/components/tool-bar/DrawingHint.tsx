import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isUnderlay } from '#features/model/domain';
import { useSettings, useUpdateSettings } from '#features/settings';
import { AppText, FloatingCard, IconButton, useIsCompactLayout } from '#shared/ui';
import {
  useSelectedIds,
  useToolState,
  useWorkspace,
  useWorkspaceState,
} from '../../hooks/WorkspaceContext';

/** Tells a new user how to draw in an empty project, until it is dismissed or a tool is chosen. */
export function DrawingHint(): React.JSX.Element | null {
  const { t } = useTranslation('workspace');
  const { isDrawingHintDismissed } = useSettings();
  const updateSettings = useUpdateSettings();
  const isCompact = useIsCompactLayout();
  const isToolActive = useToolState(state => state.toolId !== 'select');
  const hasSelection = useSelectedIds().length > 0;
  const hasElements = useStore(
    useWorkspace().editor.store,
    ({ document }) => document.elements.size > 0,
  );
  const hintKey = useStore(useWorkspace().editor.store, ({ document }) =>
    document.imports.some(record => isUnderlay(record) && record.kind !== 'image')
      ? 'traceHint'
      : 'hint',
  );
  const isDrawingOnlyLayout = useWorkspaceState(
    state => state.layoutMode === 'drawing' && state.pageId === undefined,
  );

  useEffect(() => {
    if (isToolActive && !isDrawingHintDismissed) {
      updateSettings({ isDrawingHintDismissed: true });
    }
  }, [isToolActive, isDrawingHintDismissed, updateSettings]);

  if (
    isDrawingHintDismissed ||
    hasElements ||
    isToolActive ||
    hasSelection ||
    !isDrawingOnlyLayout
  ) {
    return null;
  }
  return (
    <FloatingCard
      pointerEvents="box-none"
      className={`absolute w-[360px] flex-row items-start ${isCompact ? 'left-2 top-2 max-w-[58%]' : 'top-3 self-center'}`}
    >
      <View pointerEvents="none" className="flex-1 gap-0.5 py-2.5 pl-3">
        <AppText variant="label">{t(`${hintKey}.title`)}</AppText>
        <AppText variant="caption" tone="mutedForeground">
          {t(`${hintKey}.description`)}
        </AppText>
      </View>
      <IconButton
        label={t('hint.dismiss')}
        icon={X}
        tone="mutedForeground"
        onPress={() => updateSettings({ isDrawingHintDismissed: true })}
      />
    </FloatingCard>
  );
}
