import type { Id, ModelReader } from '#features/model/domain';
import {
  EMPTY_BOUNDS,
  extrudeBounds,
  hasBoundsOverlap2,
  INFINITE_BOUNDS,
  intersectBounds2,
  expandBounds2,
  mergeBounds3,
} from '#shared/domain/geometry';
import type { Bounds2, Bounds3, Vector3 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { getElementReach, getSearchBounds } from '../elements/getSearchBounds';
import type { Projection } from '../projection/Projection';
import { projectBounds } from '../projection/viewBounds';
import { createSunFrame } from '../realistic/sunlight/SunFrame';
import { TILE_MARGIN_MM } from '../tiles/Tile';
import type { ViewSetup } from '../ViewSetup';

export interface SunRays {
  /** A unit vector towards the sun. */
  readonly direction: Vector3;
  /** The greatest height that a ray gains inside the model's bounds. */
  readonly rise: number;
}

export function createSunRays(direction: Vector3, modelBounds: Bounds3): SunRays {
  const length = Math.min(
    (modelBounds.maxX - modelBounds.minX) / Math.abs(direction.x),
    (modelBounds.maxY - modelBounds.minY) / Math.abs(direction.y),
  );
  return { direction, rise: Math.max(0, length * direction.z) };
}

/** Returns the elements that can appear in `area`, or cast a shadow along `sunRays` onto those. */
export function* listRegionElementIds(
  model: ModelReader,
  setup: ViewSetup,
  area: Bounds2,
  sunRays: SunRays | undefined,
): Job<Id[]> {
  const { projection } = setup;
  const outerArea = intersectBounds2(expandBounds2(area, TILE_MARGIN_MM), projection.cropBounds);
  if (!outerArea) {
    return [];
  }
  const searchBounds = getSearchBounds(setup, outerArea);
  const ids = yield* searchProjectedArea(model, searchBounds, projection, outerArea);
  if (!sunRays || ids.length === 0) {
    return ids;
  }

  let reach = EMPTY_BOUNDS;
  yield* runInBatches(ids, id => (reach = mergeBounds3(reach, getElementReach(model, id))));
  const minZ = Math.max(reach.minZ, searchBounds.minZ);
  const maxZ = Math.min(reach.maxZ, searchBounds.maxZ);
  const sunProjection = createSunFrame(sunRays.direction, projection.frame).projection;
  const sunArea = projectBounds(sunProjection, extrudeBounds(reach, minZ, maxZ)) ?? EMPTY_BOUNDS;
  const casterBounds = extrudeBounds(INFINITE_BOUNDS, minZ, maxZ + sunRays.rise);
  const casterIds = yield* searchProjectedArea(model, casterBounds, sunProjection, sunArea);
  return Array.from(new Set([...ids, ...casterIds]));
}

/** Returns the elements in `searchBounds` that `projection` can map into `area`. */
function* searchProjectedArea(
  model: ModelReader,
  searchBounds: Bounds3,
  projection: Projection,
  area: Bounds2,
): Job<Id[]> {
  // Only a search inside a derivation is recorded.
  const candidateIds = model.derive(reader => reader.searchElementIds(searchBounds), '');
  const ids: Id[] = [];
  yield* runInBatches(candidateIds, id => {
    const bounds = projectBounds(projection, getElementReach(model, id));
    if (bounds && hasBoundsOverlap2(bounds, area)) {
      ids.push(id);
    }
  });
  return ids;
}
