import { createPolygon, type PathPrimitive } from '#shared/domain/display-list';
import {
  add3,
  convertToLocalPoint,
  INFINITE_BOUNDS,
  scale3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Bounds2, Point2, Point3, Ring } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { clipLoop } from '../../projection/clipLoop';
import type { Projection } from '../../projection/Projection';
import { projectPoint, unprojectPoint } from '../../projection/viewCoordinates';
import { traceOutline } from '../../visibility/traceOutline';
import { cropRings } from '../clipRings';
import { getShadowFill, type Lighting } from './illumination';
import type { ShadowMap } from './ShadowMap';

export interface Ground {
  readonly elevation: number;
  /** The part of the picture that it can cover. */
  readonly bounds: Bounds2;
}

/** Projects the model's silhouette from the sun onto the ground. The model is painted over it. */
export function* drawGroundShadow(
  { elevation, bounds }: Ground,
  projection: Projection,
  lighting: Lighting,
  shadowMap: ShadowMap,
): Job<PathPrimitive> {
  const { sunDirection } = lighting;

  function convertToViewFrame(mapPoint: Point2): Point3 {
    const rayPoint = unprojectPoint(shadowMap.projection, mapPoint, 0);
    const distance = (elevation - rayPoint.z) / sunDirection.z;
    return convertToLocalPoint(projection.frame, add3(rayPoint, scale3(sunDirection, distance)));
  }

  const rings: Ring[] = [];
  for (const tile of yield* shadowMap.listSunlitTiles(INFINITE_BOUNDS)) {
    const groundRings = cropRings(traceOutline(tile.faces), tile.bounds)
      .map(ring => clipLoop(ring.map(convertToViewFrame), -projection.nearDistance, 1))
      .map(loop => loop.map(point => projectPoint(projection, point)));
    rings.push(...cropRings(groundRings, bounds));
    yield;
  }
  return createPolygon(rings, { fill: getShadowFill(WORLD_FRAME.zAxis, lighting) });
}
