import type { Wall } from '#features/model/domain';
import {
  addScaled2,
  clipRegionsToPositiveZ,
  createSlopedPlane,
  getDirection2,
  getLeftNormal,
  scale2,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { SlopedPlane } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { FACE_TOLERANCE_MM, type RoofFace } from '../../roof/RoofFace';
import { getWallBand } from '../attachment/getWallBand';
import { isTopRaised, type WallLayout } from '../getWallLayout';

/** Returns the top of the profile between two distances. A wall that is raised to a roof has none. */
export function listProfileTopFaces(
  wall: Wall,
  layout: WallLayout,
  startDistance: number,
  endDistance: number,
): RoofFace[] {
  const segments = wall.profile && !isTopRaised(wall) ? wall.profile.topSegments : [];
  return segments.flatMap((segment, index) => {
    const start = index === 0 ? startDistance : Math.max(startDistance, segment.start);
    const end = Math.min(endDistance, segments[index + 1]?.start ?? Infinity);
    if (end - start < FACE_TOLERANCE_MM) {
      return [];
    }
    const planes = segment.planes.map(plane =>
      placePlane(plane, layout, layout.unattachedTopElevation),
    );
    return planes.flatMap(plane =>
      planes
        .filter(other => other !== plane)
        .map(other =>
          segment.isValley ? subtractPlanes(plane, other) : subtractPlanes(other, plane),
        )
        .reduce(clipRegionsToPositiveZ, [getWallBand(layout, start, end)])
        .filter(region => !isSliver(region[0]))
        .map(region => ({ region, plane })),
    );
  });
}

export function listProfileBasePlanes({ profile }: Wall, layout: WallLayout): SlopedPlane[] {
  return profile?.basePlanes.map(plane => placePlane(plane, layout, layout.baseElevation)) ?? [];
}

/** Converts `plane` from the wall's frame at `elevation` to model coordinates. */
function placePlane(
  { gradient, originZ }: SlopedPlane,
  { curve, centreOffset }: WallLayout,
  elevation: number,
): SlopedPlane {
  const xAxis = getDirection2(curve.start, curve.end);
  const yAxis = getLeftNormal(xAxis);
  return createSlopedPlane(
    addScaled2(curve.start, yAxis, centreOffset),
    elevation + originZ,
    addScaled2(scale2(xAxis, gradient.x), yAxis, gradient.y),
  );
}
