import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, FloatingCard } from '#shared/ui';
import { useSelectedIds, useToolState } from '../../hooks/WorkspaceContext';
import { BarValues } from '../values/ValueButtons';
import { CanvasWarnings } from './CanvasWarnings';
import { SelectionControls } from './SelectionControls';
import { ToolControls } from './ToolControls';

/** The bar of the wide layout. It is absent while nothing is selected and no tool is active. */
export function FloatingToolBar(): React.JSX.Element | null {
  const { t } = useTranslation('workspace');
  const toolId = useToolState(state => state.toolId);
  const promptKey = useToolState(state => state.promptKey);
  const hasSelection = useSelectedIds().length > 0;
  if (toolId === 'select' && !hasSelection) {
    return null;
  }
  return (
    <View pointerEvents="box-none" className="absolute inset-x-3 top-3 items-center gap-1">
      {toolId === 'select' ? (
        <FloatingCard
          role="toolbar"
          aria-label={t('selection')}
          className="max-w-full flex-row p-1.5"
        >
          <SelectionControls />
        </FloatingCard>
      ) : (
        // The fixed width keeps the buttons still while the prompt changes.
        <FloatingCard
          role="toolbar"
          aria-label={t('activeTool')}
          className="w-full max-w-[720px] flex-row flex-wrap items-center justify-end gap-2 p-1.5 pl-4"
        >
          <View className="grow basis-32 flex-row flex-wrap items-center gap-x-3">
            <AppText variant="strong">{t(`tools:names.${toolId}`)}</AppText>
            <AppText aria-live="polite" tone="mutedForeground" className="shrink">
              {t(promptKey)}
            </AppText>
          </View>
          <View className="max-w-full flex-row gap-2">
            <ToolControls />
          </View>
        </FloatingCard>
      )}
      <BarValues />
      <CanvasWarnings />
    </View>
  );
}
