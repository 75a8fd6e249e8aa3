import { listLevels, type Id, type ModelReader } from '#features/model/domain';
import { extrudeBounds, INFINITE_BOUNDS } from '#shared/domain/geometry';
import { collectInBatches, type Job } from '#shared/domain/job';
import { hasOffscreenShadowCasters } from '../realistic/sunlight/getShadowCaster';
import type { ViewSetup } from '../ViewSetup';
import { getSearchBounds } from './getSearchBounds';

const LEVELS_PER_STEP = 2;

/** Returns the elements that can appear in a view. No step searches the whole of a tall building. */
export function* listCandidateIds(model: ModelReader, setup: ViewSetup): Job<Id[]> {
  const bounds = hasOffscreenShadowCasters(setup.view)
    ? INFINITE_BOUNDS
    : getSearchBounds(setup, setup.projection.cropBounds);
  const stepElevations = listLevels(model)
    .map(level => level.elevation)
    .filter(elevation => bounds.minZ < elevation && elevation < bounds.maxZ)
    .filter((_elevation, index) => index % LEVELS_PER_STEP === LEVELS_PER_STEP - 1);

  const ids = new Set<Id>();
  let { minZ } = bounds;
  for (const maxZ of [...stepElevations, bounds.maxZ]) {
    model.searchElementIds(extrudeBounds(bounds, minZ, maxZ)).forEach(id => ids.add(id));
    minZ = maxZ;
    yield;
  }
  return yield* collectInBatches(ids.values());
}
