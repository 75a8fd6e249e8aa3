import {
  calculateBounds2,
  convertToLocalPoint,
  getRingPerimeter,
  getSignedArea,
  hasBoundsOverlap2,
  subtractRegions,
} from '#shared/domain/geometry';
import type { Bounds2, Ring } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { DRAWING_TOLERANCE_MM } from '../../drawingTolerance';
import type { Projection } from '../../projection/Projection';
import { getPlaneDepth, projectPoint, unprojectPoint } from '../../projection/viewCoordinates';
import type { DepthPlane } from '../../projection/viewCoordinates';
import { traceOutline } from '../../visibility/traceOutline';
import type { ShadowMap } from './ShadowMap';

/** The visible part of one plane of the model. */
interface ShadowReceiver {
  readonly planeKey: string;
  readonly plane: DepthPlane;
  readonly rings: readonly Ring[];
}

interface Shadow {
  /** In view coordinates. */
  readonly rings: readonly Ring[];
  /** The part of the shadow map that decides `rings`. */
  readonly mapBounds: Bounds2;
}

/** Subtracts what the sun sees of a plane from what the view sees of it. */
export function* findShadow(
  { planeKey, plane, rings }: ShadowReceiver,
  projection: Projection,
  shadowMap: ShadowMap,
): Job<Shadow> {
  const receiverRings = reprojectRings(rings, plane, projection, shadowMap.projection);
  const mapBounds = calculateBounds2(receiverRings.flat());
  const litFacesByTile = (yield* shadowMap.listSunlitTiles(mapBounds))
    .map(tile => tile.facesByPlane.get(planeKey) ?? [])
    .map(faces => faces.filter(({ face }) => hasBoundsOverlap2(face.bounds, mapBounds)))
    .filter(faces => faces.length > 0);
  if (litFacesByTile.length === 0) {
    return { rings, mapBounds };
  }
  const litRegions = litFacesByTile.map(traceOutline);
  yield;
  const shadowRings = subtractRegions([receiverRings], litRegions)
    .flat()
    .filter(ring => !isSliver(ring));
  const litPlane = litFacesByTile[0][0].face;
  return {
    rings: reprojectRings(shadowRings, litPlane, shadowMap.projection, projection),
    mapBounds,
  };
}

/** `rings` and `plane` are in the coordinates of `source`. */
function reprojectRings(
  rings: readonly Ring[],
  plane: DepthPlane,
  source: Projection,
  target: Projection,
): Ring[] {
  return rings.map(ring =>
    ring.map(point => {
      const modelPoint = unprojectPoint(source, point, getPlaneDepth(plane, point));
      return projectPoint(target, convertToLocalPoint(target.frame, modelPoint));
    }),
  );
}

/** The two views place a common edge differently, within the tolerance. */
function isSliver(ring: Ring): boolean {
  return Math.abs(getSignedArea(ring)) < DRAWING_TOLERANCE_MM * getRingPerimeter(ring);
}
