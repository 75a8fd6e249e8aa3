import X from 'lucide-react-native/icons/x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommandRunner } from '#features/editor';
import type { Id } from '#features/model/domain';
import { moveElevationOutside } from '#features/views/application';
import { isBuildingBeyondElevation } from '#features/views/domain';
import {
  AppText,
  Button,
  FloatingCard,
  IconButton,
  useIsCompactLayout,
  useJobResult,
} from '#shared/ui';
import { getActiveViewId } from '../../application';
import {
  useLiveModel,
  useSelectedIds,
  useToolState,
  useWorkspace,
  useWorkspaceState,
} from '../../hooks/WorkspaceContext';

/** Offers to move an elevation that cuts the building, or whose ground line ends under it. */
export function ElevationNotice(): React.JSX.Element | null {
  const { t } = useTranslation('workspace');
  const { editor } = useWorkspace();
  const { runCommand } = useCommandRunner(editor);
  const [dismissedViewIds, setDismissedViewIds] = useState<readonly Id[]>([]);
  const isCompact = useIsCompactLayout();
  const model = useLiveModel();
  const view = model.getRecord('views', useWorkspaceState(getActiveViewId));
  const isToolActive = useToolState(state => state.toolId !== 'select');
  const hasSelection = useSelectedIds().length > 0;
  const isPageOpen = useWorkspaceState(state => state.pageId !== undefined);

  const isHidden = isToolActive || hasSelection || isPageOpen || dismissedViewIds.includes(view.id);
  const createJob = useCallback(
    () => model.readInSteps(() => (isBuildingBeyondElevation(model, view) ? view : undefined)),
    [model, view],
  );
  const exceededView = useJobResult(isHidden || view.kind !== 'elevation' ? undefined : createJob, {
    version: editor.store.getState().document,
  });
  if (isHidden || exceededView !== view) {
    return null;
  }
  return (
    <FloatingCard
      className={`absolute w-[360px] ${isCompact ? 'left-2 top-2 max-w-[58%]' : 'top-3 self-center'}`}
    >
      <View className="flex-row items-center">
        <AppText role="alert" variant="label" className="flex-1 py-2.5 pl-3">
          {t('elevationNotice.title')}
        </AppText>
        <IconButton
          label={t('hint.dismiss')}
          icon={X}
          tone="mutedForeground"
          onPress={() => setDismissedViewIds([...dismissedViewIds, view.id])}
        />
      </View>
      <View className="px-3 pb-3">
        <Button
          label={t('elevationNotice.move')}
          onPress={() => runCommand(moveElevationOutside(view.id))}
        />
      </View>
    </FloatingCard>
  );
}
