import type { ScanItem } from '#shared/application/ports';
import { findMinimumBy, groupBy } from '#shared/domain/collections';
import {
  createRotation,
  createTranslation,
  getDistance2,
  getSignedArea,
  scale2,
} from '#shared/domain/geometry';
import { MM_PER_METRE } from '#shared/domain/units';
import type { ScanContent } from '../roomPlan/parseRoomPlanJson';
import { MINIMUM_FACE_LENGTH_MM } from '../scanTolerances';
import { getFloorOutline, getItemCurve, projectWorldPoint } from './itemGeometry';
import { listFaces, listItemPoints, transformPlan, type PlanItem, type ScanPlan } from './ScanPlan';
import { findMainAngle } from './squaring';

/** The measured floor drifts by up to 90 mm within one house. */
const FLOOR_CONTACT_TOLERANCE_MM = 120;
const MINIMUM_HEIGHT_MM = 10;
const MINIMUM_FLOOR_AREA_MM2 = 10_000;

/** Returns the plan with its main walls along the axes and its lower left corner at the origin. */
export function createScanPlan({ items, sections }: ScanContent): ScanPlan {
  const planItems = Array.from(groupBy(items, item => item.storey).values()).flatMap(
    storeyItems => {
      const floorElevation = findFloorElevation(storeyItems);
      return storeyItems.map(item => projectItem(item, floorElevation));
    },
  );
  const plan = {
    items: planItems.filter(hasExtent),
    sections: sections.map(({ centre, ...rest }) => ({
      ...rest,
      point: projectWorldPoint(centre),
    })),
  };
  const mainAngle = findMainAngle(listFaces(plan).map(face => face.curve));
  return moveToOrigin(transformPlan(plan, createRotation({ x: 0, y: 0 }, -mainAngle)));
}

function getBottomElevation({ type, transform, dimensions }: ScanItem): number {
  return (transform[13] - (type === 'floor' ? 0 : dimensions.h / 2)) * MM_PER_METRE;
}

/** The median over the floors, or else over the walls, or else over all items. */
function findFloorElevation(items: readonly ScanItem[]): number {
  const [references = items] = ['floor', 'wall']
    .map(type => items.filter(item => item.type === type))
    .filter(candidates => candidates.length > 0);
  const elevations = references.map(getBottomElevation).sort((a, b) => a - b);
  return elevations[Math.floor((elevations.length - 1) / 2)];
}

function projectItem(item: ScanItem, floorElevation: number): PlanItem {
  const { id, type, confidence, storey, dimensions } = item;
  if (type === 'floor') {
    return { id, type, confidence, storey, outline: getFloorOutline(item) };
  }
  const bottom = getBottomElevation(item) - floorElevation;
  const fields = {
    id,
    confidence,
    storey,
    curve: getItemCurve(item),
    bottom: bottom < FLOOR_CONTACT_TOLERANCE_MM ? 0 : Math.round(bottom),
  };
  const height = dimensions.h * MM_PER_METRE;
  if (type === 'furniture') {
    const top = fields.bottom + Math.max(Math.round(height), MINIMUM_HEIGHT_MM);
    return { ...fields, type, top, subtype: item.subtype, depth: dimensions.d * MM_PER_METRE };
  }
  return { ...fields, type, top: Math.round(bottom + height), parentId: item.parentId };
}

function hasExtent(item: PlanItem): boolean {
  return item.type === 'floor'
    ? getSignedArea(item.outline) >= MINIMUM_FLOOR_AREA_MM2
    : getDistance2(item.curve.start, item.curve.end) >= MINIMUM_FACE_LENGTH_MM &&
        item.top - item.bottom >= MINIMUM_HEIGHT_MM;
}

function moveToOrigin(plan: ScanPlan): ScanPlan {
  const corners = listFaces(plan).flatMap(({ curve }) => [curve.start, curve.end]);
  const points = corners.length > 0 ? corners : plan.items.flatMap(listItemPoints);
  const origin = findMinimumBy(points, ({ x, y }) => x + y);
  return origin ? transformPlan(plan, createTranslation(scale2(origin, -1))) : plan;
}
