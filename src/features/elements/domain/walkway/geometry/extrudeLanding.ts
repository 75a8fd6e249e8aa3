import { extrudeRegion, type Solid } from '#shared/domain/geometry';
import type { Landing } from '../WalkwayLayout';
import { getLandingRegion } from '../walkwayOutline';

export function extrudeLanding(landing: Landing, width: number, thickness: number): Solid {
  return extrudeRegion(getLandingRegion(landing, width), {
    minZ: landing.elevation - thickness,
    maxZ: landing.elevation,
    // Hides the joint of two legs that continue each other. Corners stay visible by their angle.
    isCurvedEdge: () => true,
  });
}
