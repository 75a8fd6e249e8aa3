import { getLevelElevation, listLevels } from '#features/model/domain';
import type { CurtainWall, Id, ModelReader, Wall } from '#features/model/domain';
import {
  extrudeBounds,
  findArc,
  fitLoopToRing,
  getCurveLength,
  getCurveMidpoint,
  getRegionArea,
  INFINITE_BOUNDS,
  isPointInRing,
  offsetCurve,
  offsetRegions,
} from '#shared/domain/geometry';
import type { PathVertex, Ring } from '#shared/domain/geometry';
import { getFacadeLayout, SIDE_PROBE_DISTANCE_MM, type FacadeLayout } from './getFacadeLayout';
import { listBuildingRegions } from './listBuildingRegions';

interface BuildingOutline {
  /** The outer faces of the walls. */
  readonly loop: readonly PathVertex[];
  readonly ring: Ring;
  /** The top of its longest wall. */
  readonly topElevation: number;
}

/** Walls that project from the building, and are thinner than twice this, are not part of it. */
const PROJECTION_HALF_WIDTH_MM = 350;

/** The walls of a level start no higher above it than this. */
const BASE_SEARCH_HEIGHT_MM = 1500;

function listLevelWalls(model: ModelReader, levelId: Id): (Wall | CurtainWall)[] {
  const elevation = getLevelElevation(model, levelId);
  const bounds = extrudeBounds(INFINITE_BOUNDS, elevation, elevation + BASE_SEARCH_HEIGHT_MM);
  return model
    .searchElements(bounds, ['wall', 'curtainWall'])
    .filter(wall => wall.levelId === levelId);
}

function buildLevelOutlines(model: ModelReader, levelId: Id): BuildingOutline[] {
  const walls = listLevelWalls(model, levelId);
  const layouts = walls
    .map(wall => getFacadeLayout(wall, model))
    .sort((a, b) => getCurveLength(b.curve) - getCurveLength(a.curve));
  const circles = layouts.flatMap(({ curve, leftOffset, rightOffset }) =>
    [leftOffset, rightOffset].flatMap(offset => findArc(offsetCurve(curve, offset)) ?? []),
  );
  return offsetRegions(
    offsetRegions(listBuildingRegions(model, walls), -PROJECTION_HALF_WIDTH_MM),
    PROJECTION_HALF_WIDTH_MM,
  )
    .sort((a, b) => getRegionArea(b) - getRegionArea(a))
    .map(([ring]) => ({
      loop: fitLoopToRing(ring, circles),
      ring,
      topElevation: (layouts.find(layout => isWithin(layout, ring)) ?? layouts[0])
        .unattachedTopElevation,
    }));
}

/** Tests both sides of the centre line, because that of a curtain wall lies on `ring`. */
function isWithin({ curve, centreOffset }: FacadeLayout, ring: Ring): boolean {
  return [-SIDE_PROBE_DISTANCE_MM, SIDE_PROBE_DISTANCE_MM].some(offset =>
    isPointInRing(getCurveMidpoint(offsetCurve(curve, centreOffset + offset)), ring),
  );
}

/** Returns the largest accepted outline of the level, or else of the nearest level below with one. */
export function findBuildingOutline(
  model: ModelReader,
  levelId: Id,
  isAccepted: (outline: BuildingOutline) => boolean = () => true,
): BuildingOutline | undefined {
  const elevation = getLevelElevation(model, levelId);
  const levels = listLevels(model).filter(level => level.elevation <= elevation);
  for (const level of levels.reverse()) {
    const outline = model.derive(buildLevelOutlines, level.id).find(isAccepted);
    if (outline) {
      return outline;
    }
  }
  return undefined;
}
