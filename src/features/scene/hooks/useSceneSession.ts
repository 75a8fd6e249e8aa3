import { useCallback, useEffect, useState } from 'react';
import { useStableCallback } from '#features/canvas';
import type { Size } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import type { SceneSurface } from '#shared/application/ports';
import { useServices, type SceneViewportProps } from '#shared/services';
import { useThemeColours } from '#shared/ui';
import { createSceneStore, SceneSession, type SceneStore } from '../application';
import { createSkyLight, getSceneBudgetBytes } from '../domain';

const SKY_LIGHT = createSkyLight();

// In a small view, opaque edges of frames and layers merge into dark bands.
const SMALL_VIEW_SIZE_POINTS = 280;
const SMALL_VIEW_EDGE_OPACITY = 0.45;

interface SceneSessionInput {
  readonly editor: Editor;
  readonly viewId: Id;
  readonly size: Size;
  readonly isHidden: boolean;
  readonly isMemoryLow: boolean;
}

interface SceneSessionState {
  /** Absent until the renderer is ready, and after a failure. */
  readonly session: SceneSession | undefined;
  readonly store: SceneStore;
  /** Absent until the first update is shown. */
  readonly elementCount: number | undefined;
  readonly hasFailed: boolean;
  readonly clearFailure: () => void;
  readonly viewportProps: SceneViewportProps;
}

export function useSceneSession({
  editor,
  viewId,
  size,
  isHidden,
  isMemoryLow,
}: SceneSessionInput): SceneSessionState {
  const { primary, muted } = useThemeColours();
  const isSmall = Math.min(size.width, size.height) < SMALL_VIEW_SIZE_POINTS;
  const edgeOpacity = isSmall ? SMALL_VIEW_EDGE_OPACITY : 1;
  const { assetStore, deviceInfo } = useServices();
  const [store] = useState(createSceneStore);
  const [session, setSession] = useState<SceneSession>();
  const [elementCount, setElementCount] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);

  const onError = useCallback(
    (error: unknown) => {
      console.error(error);
      store.setState({ picture: undefined });
      setSession(undefined);
      setHasFailed(true);
    },
    [store],
  );
  const onReady = useStableCallback((surface: SceneSurface) => {
    setSession(
      new SceneSession({
        editor,
        viewId,
        surface,
        assetStore,
        store,
        budgetBytes: getSceneBudgetBytes(deviceInfo.getTotalMemoryBytes()),
        onElementCountChange: setElementCount,
        onError,
      }),
    );
  });

  useEffect(() => () => session?.dispose(), [session]);
  useEffect(() => session?.openView(viewId), [session, viewId]);
  useEffect(() => session?.builder.setMemoryLow(isMemoryLow), [session, isMemoryLow]);
  useEffect(() => session?.camera.setSize(size), [session, size]);
  useEffect(() => session?.setPaused(isHidden), [session, isHidden]);
  useEffect(
    () =>
      session?.builder.setAppearance({
        highlightColour: primary,
        groundColour: muted,
        edgeOpacity,
      }),
    [session, primary, muted, edgeOpacity],
  );

  return {
    session,
    store,
    elementCount,
    hasFailed,
    clearFailure: () => setHasFailed(false),
    viewportProps: { skyLight: SKY_LIGHT, onReady, onError },
  };
}
