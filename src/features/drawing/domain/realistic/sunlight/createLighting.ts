import type { Project, View } from '#features/model/domain';
import { calculateSunDirection, isCameraView, isPlanView } from '#features/views/domain';
import { isPointInBounds2, type Bounds3 } from '#shared/domain/geometry';
import type { Lighting } from './illumination';

/** Rooms are mostly in shade, so views of them are exposed for it, as a photograph would be. */
const CONTRASTS = { exterior: 1, plan: 0.8, cutaway: 0.7, section: 0.4, interior: 0.4 };

/** `isEyeCovered` is true if `isAboveEye` holds for any element. */
export function createLighting(view: View, project: Project, isEyeCovered: boolean): Lighting {
  const direction = calculateSunDirection(view.sun, project);
  return {
    // A ceiling plan is a view in a mirror on the floor, which reflects the sun as well.
    sunDirection: view.kind === 'ceilingPlan' ? { ...direction, z: -direction.z } : direction,
    isSunUp: direction.z > 0,
    hasShadows: view.sun.hasShadows,
    contrast: CONTRASTS[getSubject(view, isEyeCovered)],
  };
}

function getSubject(view: View, isEyeCovered: boolean): keyof typeof CONTRASTS {
  if (isPlanView(view)) {
    return 'plan';
  }
  if (!isCameraView(view)) {
    return view.kind === 'section' ? 'section' : 'exterior';
  }
  if (view.sectionBox) {
    return 'cutaway';
  }
  return isEyeCovered ? 'interior' : 'exterior';
}

export function isAboveEye(view: View, bounds: Bounds3): boolean {
  if (!isCameraView(view) || view.camera.projection !== 'perspective') {
    return false;
  }
  return bounds.maxZ > view.camera.eye.z && isPointInBounds2(view.camera.eye, bounds);
}
