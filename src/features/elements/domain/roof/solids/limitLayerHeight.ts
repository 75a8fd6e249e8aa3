import {
  clipRegionsToPositiveZ,
  getPlaneZ,
  getSlopeFactor,
  offsetPlane,
  subtractPlanes,
} from '#shared/domain/geometry';
import type { Region, SlopedPlane } from '#shared/domain/geometry';
import { FACE_TOLERANCE_MM, type RoofFace } from '../RoofFace';
import { overlayFaces, type OffsetSurface } from './overlayFaces';

/**
 * A shallow face that just reaches a steeper one continues over it, so two nearby surfaces can
 * differ widely. Clamps `top` to the heights that the layer has on the shallowest and the steepest
 * face, which keeps it continuous and above `bottom`.
 */
export function limitLayerHeight(bottom: OffsetSurface, top: OffsetSurface): OffsetSurface {
  const heights = bottom.faces.map(
    face => (top.offset - bottom.offset) * getSlopeFactor(face.plane),
  );
  const [minHeight, maxHeight] = [Math.min(...heights), Math.max(...heights)];
  const parts = overlayFaces(bottom, top).map(({ region, plane, topPlane, isCurved }) => {
    const { gradient, originZ } = offsetPlane(plane, bottom.offset);
    const lowest = { gradient, originZ: originZ + minHeight };
    const highest = { gradient, originZ: originZ + maxHeight };
    const actual = offsetPlane(topPlane, top.offset);
    const isInRange =
      !isAnywhereAbove(lowest, actual, region) && !isAnywhereAbove(actual, highest, region);
    return { region, isCurved, lowest, highest, actual, isInRange };
  });
  if (parts.every(part => part.isInRange)) {
    return top;
  }
  const faces = parts.flatMap(({ region, isCurved, lowest, highest, actual, isInRange }) => {
    const createFaces = (plane: SlopedPlane, regions: readonly Region[]): RoofFace[] =>
      regions.map(part => ({ region: part, plane: offsetPlane(plane, -top.offset), isCurved }));
    return isInRange
      ? createFaces(actual, [region])
      : [
          ...createFaces(lowest, clipAbove(lowest, actual, [region])),
          ...createFaces(highest, clipAbove(actual, highest, [region])),
          ...createFaces(actual, clipAbove(actual, lowest, clipAbove(highest, actual, [region]))),
        ];
  });
  return { offset: top.offset, faces };
}

function isAnywhereAbove(upper: SlopedPlane, lower: SlopedPlane, [ring]: Region): boolean {
  return ring.some(point => getPlaneZ(upper, point) - getPlaneZ(lower, point) > FACE_TOLERANCE_MM);
}

/** Returns the parts of `regions` where `upper` is above `lower`. */
function clipAbove(upper: SlopedPlane, lower: SlopedPlane, regions: readonly Region[]): Region[] {
  return clipRegionsToPositiveZ(regions, subtractPlanes(upper, lower));
}
