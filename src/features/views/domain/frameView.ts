import type { View } from '#features/model/domain';
import { getMaximumBy } from '#shared/domain/collections';
import {
  add3,
  dot2,
  expandBounds2,
  getBoundsCentre2,
  getBoundsCorners,
  getDirection2,
  getLoopCurves,
  normalize3,
  scale3,
  subtract3,
} from '#shared/domain/geometry';
import type { Bounds3 } from '#shared/domain/geometry';
import { createGroundLine } from './sectionLine';
import { isSectionView } from './viewQueries';

const ELEVATION_MARGIN_MM = 4000;
const CAMERA_DISTANCE_RATIO = 2;

/** Moves an elevation of a template to its side of `bounds`, or aims its 3D view at them. */
export function frameView(view: View, bounds: Bounds3, groundElevation: number): View {
  if (isSectionView(view)) {
    const direction = getDirection2(...view.sectionLine);
    const sides = getLoopCurves(getBoundsCorners(expandBounds2(bounds, ELEVATION_MARGIN_MM)));
    const { start, end } = getMaximumBy(sides, side =>
      dot2(direction, getDirection2(side.start, side.end)),
    );
    const groundLine = createGroundLine([start, end]).map(({ x }) => ({ x, y: groundElevation }));
    return { ...view, sectionLine: [start, end], groundLine };
  }
  if (view.kind !== 'threeD') {
    return view;
  }
  const { minX, minY, minZ, maxX, maxY, maxZ } = bounds;
  const target = { ...getBoundsCentre2(bounds), z: (minZ + maxZ) / 2 };
  const distance = CAMERA_DISTANCE_RATIO * Math.hypot(maxX - minX, maxY - minY, maxZ - minZ);
  const offset = scale3(normalize3(subtract3(view.camera.eye, view.camera.target)), distance);
  return { ...view, camera: { ...view.camera, target, eye: add3(target, offset) } };
}
