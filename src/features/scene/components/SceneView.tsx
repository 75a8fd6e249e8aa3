import { useImperativeHandle, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayoutSize } from '#features/canvas';
import type { Editor } from '#features/editor/application';
import type { Camera, Command, Id } from '#features/model/domain';
import { useServices } from '#shared/services';
import { useCameraReport } from '../hooks/useCameraReport';
import { useSceneGestures } from '../hooks/useSceneGestures';
import { useSceneSession } from '../hooks/useSceneSession';
import { SceneStatus } from './SceneStatus';
import { SkyBackground } from './SkyBackground';

export interface SceneViewHandle {
  /** Frames the model, and keeps it in frame until the user navigates. */
  zoomToFit(): void;
  /** Shows what `command` would build, until the next call or edit. It only queues the work. */
  setPreviewCommand(command: Command<unknown> | undefined): void;
  /** Returns the camera on screen, or undefined before the renderer is ready. */
  getCamera(): Camera | undefined;
}

interface SceneViewProps {
  /** Must not change while the view is mounted. */
  readonly editor: Editor;
  /** A view of kind `threeD` or `camera`. */
  readonly viewId: Id;
  /** A hidden view does no work, and catches up when it is shown. */
  readonly isHidden?: boolean;
  /** Called when a navigation gesture ends, and after `zoomToFit`. */
  readonly onCameraChange?: (camera: Camera) => void;
  readonly ref?: Ref<SceneViewHandle>;
}

/** The live 3D view. Mount it once for each open project and only resize it: Filament leaks. */
export function SceneView({
  editor,
  viewId,
  isHidden = false,
  onCameraChange,
  ref,
}: SceneViewProps): React.JSX.Element {
  const { t } = useTranslation('scene');
  const { Viewport } = useServices().sceneRenderer;
  const [size, onLayout] = useLayoutSize();
  const { session, elementCount, hasFailed, clearFailure, viewportProps } = useSceneSession({
    editor,
    viewId,
    size,
    isHidden,
  });
  const reportCamera = useCameraReport(session, onCameraChange);
  const gesture = useSceneGestures(editor, session, reportCamera);

  useImperativeHandle(ref, () => ({
    zoomToFit: () => {
      session?.camera.zoomToFit();
      reportCamera();
    },
    setPreviewCommand: command => session?.builder.setPreviewCommand(command),
    getCamera: () => session?.camera.getCamera(),
  }));

  return (
    <View className="flex-1 overflow-hidden" aria-hidden={isHidden}>
      <SkyBackground />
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
      <SceneStatus elementCount={elementCount} hasFailed={hasFailed} onRetry={clearFailure} />
    </View>
  );
}
