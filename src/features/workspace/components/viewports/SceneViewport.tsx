import Maximize2 from 'lucide-react-native/icons/maximize-2';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Id } from '#features/model/domain';
import { SceneView } from '#features/scene';
import { IconButton, useIsCompactLayout, useIsPhoneWidth, useIsShortWindow } from '#shared/ui';
import { fitSectionBoxToLevel } from '../../application';
import { useToolState, useWorkspace, useWorkspaceState } from '../../hooks/WorkspaceContext';
import { SceneControls } from '../scene/SceneControls';
import { SceneLevelLabel } from '../scene/SceneLevelLabel';

/** Stays mounted in every layout and changes only its style, because remounting Filament leaks. */
export function SceneViewport({ viewId }: { viewId: Id }): React.JSX.Element {
  const { t } = useTranslation('workspace');
  const { editor, tools, store, sceneRef } = useWorkspace();
  const layoutMode = useWorkspaceState(state => state.layoutMode);
  const isInset = layoutMode === 'drawing';
  const isHidden = useWorkspaceState(
    state => state.pageId !== undefined || (isInset && !state.isInsetVisible),
  );
  const navigationMode = useWorkspaceState(state => state.navigationMode);
  const hasBoxHandles = useWorkspaceState(state => !isInset && state.viewPanel === 'sectionBox');
  const isTogglingSelection = useToolState(state => state.modeId === 'toggleSelection');
  const isKeypadOpen = useToolState(state => state.entry !== null);
  const layoutClasses = {
    drawing: `absolute rounded-card border ${useInsetPositionClass()}`,
    split: 'flex-1 border-l border-t',
    scene: 'absolute inset-0',
  };

  useEffect(
    () =>
      tools.store.subscribe((state, previous) => {
        if (state.previewCommand !== previous.previewCommand) {
          sceneRef.current?.setPreviewCommand(state.previewCommand);
        }
      }),
    [tools, sceneRef],
  );

  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      pointerEvents={isHidden ? 'none' : 'auto'}
      className={`overflow-hidden border-border bg-card ${layoutClasses[layoutMode]} ${isHidden ? 'opacity-0' : ''}`}
    >
      <SceneView
        ref={sceneRef}
        editor={editor}
        viewId={viewId}
        isHidden={isHidden}
        isInset={isInset}
        navigationMode={isInset ? 'orbit' : navigationMode}
        hasBoxHandles={hasBoxHandles}
        isTogglingSelection={isTogglingSelection}
        renderLevelLabel={level => <SceneLevelLabel level={level} />}
        onShowLevel={() => fitSectionBoxToLevel(store, editor, viewId)}
      />
      {!isInset && !isKeypadOpen && <SceneControls viewId={viewId} />}
      {isInset && !isHidden && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 top-0 flex-row justify-between"
        >
          <InsetButton
            label={t('inset.hide')}
            icon={X}
            onPress={() => store.setState({ isInsetVisible: false })}
          />
          <InsetButton
            label={t('inset.enlarge')}
            icon={Maximize2}
            onPress={() => store.setState({ layoutMode: 'scene' })}
          />
        </View>
      )}
    </View>
  );
}

/** Its background keeps the icon legible over a camera's picture. */
function InsetButton(props: React.ComponentProps<typeof IconButton>): React.JSX.Element {
  return (
    <View>
      <View className="absolute inset-1.5 rounded-full bg-card opacity-80" />
      <IconButton {...props} />
    </View>
  );
}

function useInsetPositionClass(): string {
  const isCompact = useIsCompactLayout();
  const isNarrow = useIsPhoneWidth();
  const isShort = useIsShortWindow();
  if (!isCompact) {
    return 'bottom-3 right-3 h-[208px] w-[300px] max-w-[38%] xl:max-w-[32%]';
  }
  return isNarrow || isShort
    ? 'right-2 top-2 h-[104px] w-[136px]'
    : 'right-2 top-2 h-[180px] w-[260px]';
}
