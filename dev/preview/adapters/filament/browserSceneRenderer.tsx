import { useEffect, useRef } from 'react';
import type { SceneRenderer, SceneViewportProps } from '#shared/services';
import { createBrowserSceneSurface, type BrowserSceneSurface } from './createBrowserSceneSurface';
import { loadFilament } from './loadFilament';

/** `objectFit` keeps the last frame undistorted until the frame for a new size is drawn. */
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

function BrowserViewport({ skyLight, onReady, onError }: SceneViewportProps): React.JSX.Element {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    let surface: BrowserSceneSurface | undefined;
    loadFilament()
      .then(filament => {
        if (canvasRef.current) {
          surface = createBrowserSceneSurface(filament, canvasRef.current, skyLight);
          onReady(surface);
        }
      })
      .catch(onError);
    return () => surface?.dispose();
  }, [skyLight, onReady, onError]);

  return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
}

export const browserSceneRenderer: SceneRenderer = { Viewport: BrowserViewport };
