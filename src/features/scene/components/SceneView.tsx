import { useEffect, useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useLayoutSize } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import type { Command, Id, Level } from '#features/model/domain';
import { useServices } from '#shared/services';
import type { NavigationMode } from '../application';
import type { StandardDirection } from '../domain';
import { useMemoryLimit } from '../hooks/useMemoryLimit';
import { useSceneGestures } from '../hooks/useSceneGestures';
import { useSceneSession } from '../hooks/useSceneSession';
import { HeldBackNotice } from './HeldBackNotice';
import { LevelLabels } from './LevelLabels';
import { MemoryNotice } from './MemoryNotice';
import { SceneStatus } from './SceneStatus';
import { SectionBoxOverlay } from './SectionBoxOverlay';
import { SkyBackground } from './SkyBackground';

const MINIMUM_NOTICE_HEIGHT_POINTS = 160;

export interface SceneViewHandle {
  /** Frames the model. A 3D view then keeps it in frame until the user navigates. */
  zoomToFit(direction?: StandardDirection): void;
  /** Shows what `command` would build, until the next call or edit. It only queues the work. */
  setPreviewCommand(command: Command<unknown> | undefined): void;
  /** Writes the camera on screen to the view's record. Call it before copying or exporting that. */
  storeCamera(): void;
}

interface SceneViewProps {
  /** Must not change while the view is mounted. */
  readonly editor: Editor;
  /** A view of kind `threeD` or `camera`. */
  readonly viewId: Id;
  /** A hidden view does no work, and catches up when it is shown. */
  readonly isHidden?: boolean;
  /** An inset is too small for labels and notices. */
  readonly isInset?: boolean;
  readonly navigationMode?: NavigationMode;
  readonly hasBoxHandles?: boolean;
  readonly isTogglingSelection?: boolean;
  readonly renderLevelLabel?: (level: Level) => ReactNode;
  /** Limits the view to one level. It is offered when the whole model does not fit in memory. */
  readonly onShowLevel?: () => void;
  readonly ref?: Ref<SceneViewHandle>;
}

/** The live 3D view. Mount it once for each open project and only resize it: Filament leaks. */
export function SceneView({
  editor,
  viewId,
  isHidden = false,
  isInset = false,
  navigationMode = 'orbit',
  hasBoxHandles = false,
  isTogglingSelection = false,
  renderLevelLabel,
  onShowLevel,
  ref,
}: SceneViewProps): React.JSX.Element {
  const { t } = useTranslation('scene');
  const { Viewport } = useServices().sceneRenderer;
  const [size, onLayout] = useLayoutSize();
  const memoryLimit = useMemoryLimit(editor);
  const isMemoryLow = memoryLimit.cause !== undefined;
  const isRealistic = useStore(
    editor.store,
    ({ document }) => document.views.get(viewId)?.style === 'realistic',
  );
  const { session, store, elementCount, hasFailed, clearFailure, viewportProps } = useSceneSession({
    editor,
    viewId,
    size,
    isHidden,
    isMemoryLow,
  });
  const isHeldBack = useStore(store, state => state.isHeldBack);
  const gesture = useSceneGestures(editor, session, isTogglingSelection);

  useEffect(
    () => session?.navigator.setOptions({ mode: navigationMode, hasBoxHandles }),
    [session, navigationMode, hasBoxHandles],
  );
  useImperativeHandle(ref, () => ({
    zoomToFit: direction => {
      session?.camera.zoomToFit(direction);
      session?.recorder.storeCamera();
    },
    setPreviewCommand: command => session?.builder.setPreviewCommand(command),
    storeCamera: () => session?.recorder.storeCamera(),
  }));

  return (
    <View className="flex-1 overflow-hidden" aria-hidden={isHidden}>
      <SkyBackground store={store} />
      {!hasFailed && <Viewport {...viewportProps} />}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('label', { count: elementCount ?? 0 })}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={onLayout}
        />
      </GestureDetector>
      {hasBoxHandles && <SectionBoxOverlay store={store} />}
      {!isInset && renderLevelLabel && <LevelLabels store={store} renderLabel={renderLevelLabel} />}
      {!isInset && isMemoryLow && isRealistic && <MemoryNotice {...memoryLimit} />}
      {isHeldBack && !hasFailed ? (
        <HeldBackNotice
          isBrief={isInset && size.height < MINIMUM_NOTICE_HEIGHT_POINTS}
          onShowLevel={onShowLevel}
        />
      ) : (
        <SceneStatus
          store={store}
          elementCount={elementCount}
          hasFailed={hasFailed}
          onRetry={clearFailure}
        />
      )}
    </View>
  );
}
