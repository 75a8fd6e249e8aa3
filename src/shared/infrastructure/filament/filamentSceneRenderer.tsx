import { useEffect, useMemo } from 'react';
import { FilamentScene, FilamentView, useFilamentContext } from 'react-native-filament';
import type { SceneRenderer, SceneViewportProps } from '#shared/services';
import { createFrameLoop } from './createFrameLoop';
import { FilamentSceneSurface } from './FilamentSceneSurface';

function SurfaceView({ skyLight, onReady, onError }: SceneViewportProps): React.JSX.Element {
  const context = useFilamentContext();
  const { requestFrames, countFrame } = useMemo(() => createFrameLoop(context), [context]);

  useEffect(() => {
    const { workletContext, ...filament } = context;
    const surface = new FilamentSceneSurface({ filament, workletContext, requestFrames, onError });
    surface.setSkyLight(skyLight).catch(onError);
    onReady(surface);
    return () => surface.dispose();
  }, [context, requestFrames, skyLight, onReady, onError]);

  return <FilamentView enableTransparentRendering renderCallback={countFrame} />;
}

function FilamentViewport(props: SceneViewportProps): React.JSX.Element {
  return (
    <FilamentScene>
      <SurfaceView {...props} />
    </FilamentScene>
  );
}

export const filamentSceneRenderer: SceneRenderer = { Viewport: FilamentViewport };
