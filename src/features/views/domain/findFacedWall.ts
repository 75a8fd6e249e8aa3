import { getBaseLineCurve } from '#features/elements/domain';
import { getLevelElevation, type Id, type ModelReader, type Wall } from '#features/model/domain';
import {
  calculateBounds2,
  clamp,
  expandBounds2,
  extrudeBounds,
  getCurveDistance,
  getCurveLength,
  getCurveTangent,
  getLeftNormal,
  projectOntoCurve,
  scale2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';

/** A marker is previewed on each pointer move, so its neighbourhood is searched first. */
const SEARCH_RADII_MM = [4000, 20_000, Infinity];
const SEARCH_HEIGHT_MM = { minimum: 100, maximum: 2000 };

interface FacedWall {
  readonly wall: Wall;
  readonly distance: number;
  /** The wall's unit normal that points away from the viewer. */
  readonly viewDirection: Vector2;
  /** The part of `distance` along `viewDirection`. */
  readonly depth: number;
}

/** Returns the wall nearest to `point`. At a corner it is the one that is seen more frontally. */
export function findFacedWall(
  model: ModelReader,
  levelId: Id,
  point: Point2,
): FacedWall | undefined {
  const elevation = getLevelElevation(model, levelId);
  for (const radius of SEARCH_RADII_MM) {
    const bounds = extrudeBounds(
      expandBounds2(calculateBounds2([point]), radius),
      elevation + SEARCH_HEIGHT_MM.minimum,
      elevation + SEARCH_HEIGHT_MM.maximum,
    );
    const [nearestWall] = model
      .searchElements(bounds, ['wall'])
      .map(wall => measureWall(wall, point))
      .filter(({ distance }) => distance <= radius)
      .sort((a, b) => Math.round(a.distance - b.distance) || b.depth - a.depth);
    if (nearestWall) {
      return nearestWall;
    }
  }
  return undefined;
}

function measureWall(wall: Wall, point: Point2): FacedWall {
  const curve = getBaseLineCurve(wall);
  const { distanceAlong, leftOffset } = projectOntoCurve(curve, point);
  const tangent = getCurveTangent(curve, clamp(distanceAlong, 0, getCurveLength(curve)));
  return {
    wall,
    distance: getCurveDistance(curve, point),
    viewDirection: scale2(getLeftNormal(tangent), leftOffset > 0 ? -1 : 1),
    depth: Math.abs(leftOffset),
  };
}
