import { sumBy } from '#shared/domain/collections';
import { PAINT_ORDER, type DisplayGroup } from '#shared/domain/display-list';

/** Skia strokes every visible segment again in each frame. About this many fit in one. */
const MAXIMUM_VECTOR_COST = 20_000;
/** A group with less screen area than this for each segment, in points², is drawn as an image. */
const MINIMUM_AREA_PER_SEGMENT = 100;
/** Of all images together, in points². At two pixels a point, they take 96 MB. */
const MAXIMUM_RASTER_AREA = 6e6;
const MAXIMUM_RASTER_SIDE = 1500;
/** A line of text costs about as much as this many segments. */
const TEXT_COST = 10;

const costsByGroup = new WeakMap<DisplayGroup, number>();

export function isUnderlayGroup({ paintOrder }: DisplayGroup): boolean {
  return paintOrder === PAINT_ORDER.underlayLine || paintOrder === PAINT_ORDER.underlayFill;
}

/** Returns the groups of a large underlay that are so dense at this zoom that an image is cheaper. */
export function selectRasterGroups(
  groups: readonly DisplayGroup[],
  mmPerPoint: number,
): Set<DisplayGroup> {
  const underlayGroups = groups.filter(isUnderlayGroup);
  if (sumBy(underlayGroups, getVectorCost) <= MAXIMUM_VECTOR_COST) {
    return new Set();
  }
  const candidates = underlayGroups
    .map(group => {
      const width = (group.bounds.maxX - group.bounds.minX) / mmPerPoint;
      const height = (group.bounds.maxY - group.bounds.minY) / mmPerPoint;
      const area = width * height;
      const side = Math.max(width, height);
      return { group, area, side, areaPerSegment: area / getVectorCost(group) };
    })
    .filter(
      ({ side, areaPerSegment }) =>
        side <= MAXIMUM_RASTER_SIDE && areaPerSegment < MINIMUM_AREA_PER_SEGMENT,
    )
    .sort((a, b) => a.areaPerSegment - b.areaPerSegment);

  const rasterGroups = new Set<DisplayGroup>();
  let totalArea = 0;
  for (const { group, area } of candidates) {
    totalArea += area;
    if (totalArea <= MAXIMUM_RASTER_AREA) {
      rasterGroups.add(group);
    }
  }
  return rasterGroups;
}

function getVectorCost(group: DisplayGroup): number {
  const cost =
    costsByGroup.get(group) ??
    sumBy(group.primitives, primitive =>
      primitive.kind === 'text' ? TEXT_COST : sumBy(primitive.contours, ({ length }) => length - 1),
    );
  costsByGroup.set(group, cost);
  return cost;
}
