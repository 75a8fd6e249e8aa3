import type { ComponentType } from 'react';
import type { SceneSurface, SkyLight } from '#shared/application/ports';

export interface SceneViewportProps {
  /** Set once, because the device library leaks each indirect light that it replaces. */
  readonly skyLight: SkyLight;
  /** Called once. The surface is valid until the viewport unmounts. */
  readonly onReady: (surface: SceneSurface) => void;
  readonly onError: (error: unknown) => void;
}

export interface SceneRenderer {
  /** A transparent view that fills its parent. Its props must keep their identity. */
  readonly Viewport: ComponentType<SceneViewportProps>;
}
