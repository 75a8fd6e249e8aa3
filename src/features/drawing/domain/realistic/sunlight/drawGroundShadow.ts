import { createPolygon, type PathPrimitive } from '#shared/domain/display-list';
import {
  convertToLocalPoint,
  getBoundsCorners,
  INFINITE_BOUNDS,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Point3, Ring } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { clipLoop } from '../../projection/clipRing';
import type { Projection } from '../../projection/Projection';
import { projectPoint } from '../../projection/viewCoordinates';
import { findExaminedArea } from '../../tiles/findExaminedArea';
import { cropRings } from '../../graphics/clipRings';
import type { CasterIndex } from './CasterIndex';
import { getShadowFill, type Lighting } from './illumination';
import { convertToSunPlane, intersectSunRay } from './SunFrame';
import { traceShadow } from './traceShadow';

export interface Ground {
  readonly elevation: number;
  /** The part of the picture that it can cover. */
  readonly bounds: Bounds2;
}

/** The result also covers the ground that the model hides, so the model is painted over it. */
export function* drawGroundShadow(
  ground: Ground,
  projection: Projection,
  lighting: Lighting,
  casterIndex: CasterIndex,
): Job<PathPrimitive> {
  const { sunFrame } = casterIndex;
  const plane = { normal: WORLD_FRAME.zAxis, distance: ground.elevation };
  const sunPlane = convertToSunPlane(sunFrame, plane);
  const convertToViewFrame = (point: Point2): Point3 =>
    convertToLocalPoint(projection.frame, intersectSunRay(sunFrame, point, sunPlane));

  const rings: Ring[] = [];
  for (const tile of casterIndex.listTiles(INFINITE_BOUNDS)) {
    const bounds = findExaminedArea(tile.casters, tile.bounds, sunFrame.projection);
    if (bounds) {
      const receiver = { plane, rings: [getBoundsCorners(bounds)], bounds };
      const viewRings = (yield* traceShadow(receiver, [tile], sunFrame))
        .map(ring => clipLoop(ring.map(convertToViewFrame), -projection.nearDistance, 1))
        .map(loop => loop.map(point => projectPoint(projection, point)));
      rings.push(...cropRings(viewRings, ground.bounds));
    }
  }
  return createPolygon(rings, { fill: getShadowFill(plane.normal, lighting) });
}
