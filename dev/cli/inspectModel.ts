import {
  findEnclosure,
  getElementGeometry,
  getRepresentedCategory,
  listCountedCategories,
  sumSolidVolumes,
} from '#features/elements/domain';
import {
  isElementInScope,
  listLevels,
  type Element,
  type ModelReader,
} from '#features/model/domain';
import { listUnderlays } from '#features/underlays/domain';
import { listSortedViews } from '#features/workspace/domain';
import { groupBy } from '#shared/domain/collections';
import { EMPTY_BOUNDS, isEmptyBounds, mergeBounds3, roundLength } from '#shared/domain/geometry';
import { MM_PER_METRE } from '#shared/domain/units';
import { inspectUnderlay } from './inspectUnderlay';

/** Returns the summary that `cli inspect` prints. */
export function inspectModel(model: ModelReader, importReport: readonly string[] = []): object {
  const elements = model.listRecords('elements');
  // Demolished walls and those of other design options are not part of the finished building.
  const walls = elements.filter(
    element => getRepresentedCategory(element) === 'wall' && isElementInScope(model, element),
  );
  return {
    levels: listLevels(model).map(({ name, elevation }) => ({ name, elevationMm: elevation })),
    elementCounts: countByCategory(model, elements),
    meshElementCounts: countByCategory(
      model,
      elements.filter(({ category }) => category === 'mesh'),
    ),
    boundsMm: calculateBounds(model, elements),
    wallVolumeM3: calculateVolumeM3(model, walls),
    rooms: elements
      .filter(element => element.category === 'room')
      .sort((a, b) => a.number.localeCompare(b.number, 'en', { numeric: true }))
      .map(({ name, levelId, point }) => {
        const enclosure = findEnclosure(model, levelId, point);
        return { name, areaM2: enclosure ? enclosure.area / MM_PER_METRE ** 2 : null };
      }),
    views: listSortedViews(model).map(({ name, kind }) => ({ name, kind })),
    underlays: listUnderlays(model).map(underlay => inspectUnderlay(model, underlay)),
    importReport,
  };
}

function countByCategory(model: ModelReader, elements: readonly Element[]): Record<string, number> {
  const groups = groupBy(
    elements.flatMap(element => listCountedCategories(element, model)).sort(),
    category => category,
  );
  return Object.fromEntries(Array.from(groups, ([category, group]) => [category, group.length]));
}

/** Heights are those of the IFC file, in which the building's ±0 can be raised. */
function calculateBounds(model: ModelReader, elements: readonly Element[]): object | null {
  const bounds = elements
    .map(({ id }) => getElementGeometry(model, id).bounds)
    .reduce(mergeBounds3, EMPTY_BOUNDS);
  const datumElevation = model.getProject().originOffset?.z ?? 0;
  return isEmptyBounds(bounds)
    ? null
    : {
        min: [bounds.minX, bounds.minY, bounds.minZ + datumElevation].map(roundLength),
        max: [bounds.maxX, bounds.maxY, bounds.maxZ + datumElevation].map(roundLength),
      };
}

function calculateVolumeM3(model: ModelReader, elements: readonly Element[]): number {
  const solids = elements.flatMap(({ id }) => getElementGeometry(model, id).solids);
  return sumSolidVolumes(solids) / MM_PER_METRE ** 3;
}
