import type { Project, View } from '#features/model/domain';
import { calculateSunDirection, isCameraView, isPlanView } from '#features/views/domain';
import { calculateBounds3, hasBoundsOverlap3, type Bounds3 } from '#shared/domain/geometry';
import type { Lighting } from './illumination';

/** Rooms are mostly in shade, so views of them are exposed for it, as a photograph would be. */
const CONTRASTS = { exterior: 1, plan: 0.8, section: 0.45, interior: 0.5 };

/** `modelBounds` are those of the solids that cast shadows in `view`. */
export function createLighting(view: View, project: Project, modelBounds: Bounds3): Lighting {
  const direction = calculateSunDirection(view.sun, project);
  return {
    // A ceiling plan is a view in a mirror on the floor, which reflects the sun as well.
    sunDirection: view.kind === 'ceilingPlan' ? { ...direction, z: -direction.z } : direction,
    isSunUp: direction.z > 0,
    hasShadows: view.sun.hasShadows,
    contrast: CONTRASTS[getSubject(view, modelBounds)],
  };
}

function getSubject(view: View, modelBounds: Bounds3): keyof typeof CONTRASTS {
  if (isPlanView(view)) {
    return 'plan';
  }
  if (!isCameraView(view)) {
    return view.kind === 'section' ? 'section' : 'exterior';
  }
  const { eye, projection } = view.camera;
  const isInside =
    projection === 'perspective' && hasBoundsOverlap3(calculateBounds3([eye]), modelBounds);
  return isInside ? 'interior' : 'exterior';
}
