import {
  calculateBounds3,
  convertToLocalPoint,
  getRingPerimeter,
  getSignedArea,
  hasBoundsOverlap2,
  subtractRegions,
} from '#shared/domain/geometry';
import type { Bounds3, Point2, Point3, Ring } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { DRAWING_TOLERANCE_MM } from '../../drawingTolerance';
import type { Projection } from '../../projection/Projection';
import { getPlaneDepth, projectPoint, unprojectPoint } from '../../projection/viewCoordinates';
import type { DepthPlane } from '../../projection/viewCoordinates';
import type { ViewFace } from '../../projection/ViewFace';
import { traceOutline } from '../../visibility/traceOutline';
import type { SunlitTile } from './ShadowMap';

interface Projections {
  readonly view: Projection;
  readonly sun: Projection;
}

/** Visible faces in one plane of the model, in view coordinates. */
interface PlaneSurface {
  readonly planeKey: string;
  /** Any one of the faces. */
  readonly plane: ViewFace;
  readonly rings: readonly Ring[];
}

/** A surface together with its position in the frame of the sun's projection. */
export interface ShadowReceiver extends PlaneSurface {
  readonly mapRings: readonly Ring[];
  readonly mapBounds: Bounds3;
}

export function createShadowReceiver(
  { planeKey, plane, rings }: PlaneSurface,
  { view, sun }: Projections,
): ShadowReceiver {
  const mapRings = rings.map(ring => ring.map(point => convertPoint(point, plane, view, sun)));
  return { planeKey, plane, rings, mapRings, mapBounds: calculateBounds3(mapRings.flat()) };
}

/** Subtracts what the sun sees of a plane from what the view sees, and returns view coordinates. */
export function* findShadow(
  { planeKey, rings, mapRings, mapBounds }: ShadowReceiver,
  sunlitTiles: readonly SunlitTile[],
  { view, sun }: Projections,
): Job<readonly Ring[]> {
  const litFacesByTile = sunlitTiles
    .map(tile => tile.facesByPlane.get(planeKey) ?? [])
    .map(faces => faces.filter(({ face }) => hasBoundsOverlap2(face.bounds, mapBounds)))
    .filter(faces => faces.length > 0);
  if (litFacesByTile.length === 0) {
    return rings;
  }
  const litRegions = litFacesByTile.map(traceOutline);
  yield;
  const litPlane = litFacesByTile[0][0].face;
  return subtractRegions([mapRings], litRegions)
    .flat()
    .filter(ring => !isSliver(ring))
    .map(ring => ring.map(point => projectPoint(view, convertPoint(point, litPlane, sun, view))));
}

/** Converts a point of `plane`, as `source` shows it, to the frame of `target`. */
function convertPoint(
  point: Point2,
  plane: DepthPlane,
  source: Projection,
  target: Projection,
): Point3 {
  return convertToLocalPoint(
    target.frame,
    unprojectPoint(source, point, getPlaneDepth(plane, point)),
  );
}

/** The two views place a common edge differently, within the tolerance. */
function isSliver(ring: Ring): boolean {
  return Math.abs(getSignedArea(ring)) < DRAWING_TOLERANCE_MM * getRingPerimeter(ring);
}
