import { createLineElement, createRoom } from '#features/elements/application';
import { findEnclosure, getBaseLineCurve } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  findInteriorPoint,
  getCurveLength,
  getCurvePoint,
  getRegionArea,
  isBoundsInside2,
  isPointInRegion,
  isPointInRegions,
} from '#shared/domain/geometry';
import type { Region, Ring } from '#shared/domain/geometry';
import { getPlanBounds, listFaces, listOpenEdges, type WallBand } from '../../domain';
import { listModelWalls, type StoreyContext } from './StoreyContext';

/** Clears every shift that merging and squaring give a face. */
const PROBE_DISTANCE_MM = 200;
/** A smaller enclosure is a duct or a gap between walls. */
const MINIMUM_ROOM_AREA_MM2 = 500_000;
/** An enclosure that reaches further beyond the scan is a space around it. */
const MAXIMUM_OVERREACH_MM = 600;

const SECTION_LABELS = ['livingRoom', 'diningRoom', 'kitchen', 'bedroom', 'bathroom'];

/** Bounds the sides of a scanned floor that have no wall with room separators. */
export function closeOutline({ transaction, levelId }: StoreyContext, outline: Ring): void {
  const { model } = transaction;
  const bounds = calculateBounds2(outline);
  const elevation = getLevelElevation(model, levelId);
  const searchBounds = extrudeBounds(
    expandBounds2(bounds, PROBE_DISTANCE_MM),
    elevation,
    elevation,
  );
  const separators = model
    .searchElements(searchBounds, ['roomSeparator'])
    .map((line): WallBand => ({ curve: getBaseLineCurve(line), leftOffset: 0, rightOffset: 0 }));
  const boundaries = [...listModelWalls(model, levelId, bounds), ...separators];
  for (const { start, end } of listOpenEdges(outline, boundaries)) {
    createLineElement({ category: 'roomSeparator', levelId, baseLine: [start, end] })(transaction);
  }
}

/** Returns the enclosures in front of the scanned faces. */
export function listScannedSpaces({ transaction, plan, levelId }: StoreyContext): Region[] {
  const spaces: Region[] = [];
  for (const { curve } of listFaces(plan)) {
    const probe = getCurvePoint(curve, getCurveLength(curve) / 2, -PROBE_DISTANCE_MM);
    const isKnown = isPointInRegions(probe, spaces);
    const enclosure = isKnown ? undefined : findEnclosure(transaction.model, levelId, probe);
    if (enclosure) {
      spaces.push(enclosure.region);
    }
  }
  const limit = expandBounds2(getPlanBounds(plan), MAXIMUM_OVERREACH_MM);
  return spaces.filter(
    space =>
      getRegionArea(space) >= MINIMUM_ROOM_AREA_MM2 &&
      isBoundsInside2(calculateBounds2(space[0]), limit),
  );
}

/** Does nothing if `space` has a room. */
export function placeRoom(context: StoreyContext, space: Region): void {
  const { transaction, levelId } = context;
  const elevation = getLevelElevation(transaction.model, levelId);
  const hasRoom = transaction.model
    .searchAllScopes(extrudeBounds(calculateBounds2(space[0]), elevation, elevation), ['room'])
    .some(room => room.levelId === levelId && isPointInRegion(room.point, space));
  const point = findInteriorPoint(space);
  if (point && !hasRoom) {
    createRoom({ levelId, point, name: getRoomName(context, space) })(transaction);
  }
}

function getRoomName({ plan, text }: StoreyContext, space: Region): string {
  const names = SECTION_LABELS.filter(label =>
    plan.sections.some(section => section.label === label && isPointInRegion(section.point, space)),
  ).map(label => text.translate(`roomScan:rooms.${label}`));
  return names.join(' / ') || text.translate('elements:categories.room', { count: 1 });
}
