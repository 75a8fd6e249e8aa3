import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Size } from '#features/canvas/domain';
import type { Camera, CameraView } from '#features/model/domain';
import type { Vector3 } from '#shared/domain/geometry';
import type { LevelOutline } from '../domain';

/** What the sky behind the surface and the controls above it must agree with. */
interface ScenePicture {
  readonly view: CameraView;
  /** True while the surface still shows the previous style. */
  readonly isStylePending: boolean;
  readonly camera: Camera;
  readonly size: Size;
  readonly sunDirection: Vector3;
  readonly levelOutlines: readonly LevelOutline[];
}

export type SceneStore = StoreApi<{
  /** Absent while the scene is empty. It changes on every step of a gesture. */
  readonly picture?: ScenePicture;
  /** See `SceneBuilder.isHeldBack`. */
  readonly isHeldBack?: boolean;
  /** Of the running update, from 0 to 1. */
  readonly progress?: number;
}>;

export function createSceneStore(): SceneStore {
  return createStore(() => ({}));
}
