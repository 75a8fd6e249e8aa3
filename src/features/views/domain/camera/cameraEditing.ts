import type { Draft } from 'immer';
import type { Camera, CameraView, Handle, ModelTransform, View } from '#features/model/domain';
import { transformPoint } from '#shared/domain/geometry';
import { isCameraView } from '../viewQueries';

const CAMERA_POINTS = ['eye', 'target'] as const;

/** Returns the handles of a camera's marker in a plan that is cut at elevation `z`. */
export function getCameraHandles({ camera }: CameraView, z: number): Handle<View>[] {
  return CAMERA_POINTS.map(key => ({
    key,
    kind: 'point',
    position: { ...camera[key], z },
    moveTo: (draft, { x, y }) => {
      if (isCameraView(draft)) {
        draft.camera[key] = { x, y, z: camera[key].z };
      }
    },
  }));
}

export function transformCamera(camera: Draft<Camera>, { plan, offsetZ }: ModelTransform): void {
  for (const key of CAMERA_POINTS) {
    camera[key] = { ...transformPoint(plan, camera[key]), z: camera[key].z + offsetZ };
  }
}
