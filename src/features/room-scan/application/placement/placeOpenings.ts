import { insertHostedElement } from '#features/elements/application';
import { getWallLayout, listHostedElements, readFillingType } from '#features/elements/domain';
import {
  findViolation,
  getElement,
  getFamilyType,
  getLevelElevation,
  listElementTypes,
} from '#features/model/domain';
import type { HostedElement, Id, RecordReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  convertToRadians,
  dot2,
  getCurveMidpoint,
  getNearestTangent,
  type Curve,
} from '#shared/domain/geometry';
import {
  fitOpening,
  getBandDistance,
  getPlanBounds,
  isSameOpening,
  listOpenings,
  projectInterval,
  SCAN_JOIN_TOLERANCE_MM,
} from '../../domain';
import type { ModelWall, PlanOpening, WallRectangle } from '../../domain';
import { listModelWalls, type StoreyContext } from './StoreyContext';

const MINIMUM_HOST_COSINE = Math.cos(convertToRadians(25));

/** A scan does not tell how a door or window opens, so it gets one of these. */
const PLAIN_FAMILIES = ['singleDoor', 'doubleDoor', 'casementWindow', 'doubleCasementWindow'];

/** Returns the number of doors, windows and openings that no wall could take. */
export function placeOpenings(context: StoreyContext): number {
  const { transaction, plan, levelId } = context;
  const walls = listModelWalls(transaction.model, levelId, getPlanBounds(plan));
  let unhostedCount = 0;
  for (const opening of listOpenings(plan)) {
    const host = findHost(opening.curve, walls);
    const isHosted = host !== undefined && placeInWall(context, opening, host);
    unhostedCount += isHosted ? 0 : 1;
  }
  return unhostedCount;
}

function getDirectionCosine(curve: Curve, wall: ModelWall): number {
  const centre = getCurveMidpoint(curve);
  return dot2(getNearestTangent(curve, centre), getNearestTangent(wall.curve, centre));
}

/** Merging has replaced the scanner's walls, so the host is found by position. */
function findHost(curve: Curve, walls: readonly ModelWall[]): ModelWall | undefined {
  const getGap = (wall: ModelWall): number => getBandDistance(wall, getCurveMidpoint(curve));
  const candidates = walls.filter(
    wall =>
      getGap(wall) <= SCAN_JOIN_TOLERANCE_MM &&
      Math.abs(getDirectionCosine(curve, wall)) >= MINIMUM_HOST_COSINE,
  );
  return findMinimumBy(candidates, getGap);
}

/** Returns true if `host` now has the opening, which may come from a scan of its other side. */
function placeInWall(context: StoreyContext, opening: PlanOpening, host: ModelWall): boolean {
  const { transaction } = context;
  const { model } = transaction;
  const wall = getElement(model, 'wall', host.id);
  const { length, baseElevation, topElevation } = getWallLayout(wall, model);
  const hostElevation = getLevelElevation(model, wall.levelId);
  const floorHeight = getLevelElevation(model, context.levelId) - hostElevation;
  const { start, end } = projectInterval(host.curve, opening.curve);
  const measured = {
    minX: start,
    maxX: start + Math.round(end - start),
    minY: floorHeight + opening.bottom,
    maxY: floorHeight + opening.top,
  };
  const neighbours = listHostedElements(model, host.id).map(getWallRectangle);
  if (neighbours.some(neighbour => isSameOpening(neighbour, measured))) {
    return true;
  }
  const [minY, maxY] = [baseElevation - hostElevation, topElevation - hostElevation];
  const fitted = fitOpening(measured, { minX: 0, maxX: length, minY, maxY }, neighbours);
  return fitted !== undefined && insertOpening(context, opening, host, fitted);
}

/** Returns false if a rule refuses the opening, as under a sloping roof or on a tight arc. */
function insertOpening(
  { transaction }: StoreyContext,
  { type: category, curve }: PlanOpening,
  host: ModelWall,
  { minX, maxX, minY, maxY }: WallRectangle,
): boolean {
  const { model } = transaction;
  const size = { width: maxX - minX, height: maxY - minY };
  const fillingFields = category !== 'opening' && {
    typeId: findNearestTypeId(model, category, size.width),
    isFacingFlipped: getDirectionCosine(curve, host) > 0,
  };
  const id = insertHostedElement({
    category,
    hostWallId: host.id,
    offsetAlong: (minX + maxX) / 2,
    sillHeight: minY,
    ...size,
    ...fillingFields,
  })(transaction);
  const isValid = findViolation(model, transaction.definitions, id) === undefined;
  if (!isValid) {
    transaction.deleteRecord(id);
  }
  return isValid;
}

function getWallRectangle({
  offsetAlong,
  width,
  sillHeight,
  height,
}: HostedElement): WallRectangle {
  const [minX, maxX] = [offsetAlong - width / 2, offsetAlong + width / 2];
  return { minX, maxX, minY: sillHeight, maxY: sillHeight + height };
}

function findNearestTypeId(
  records: RecordReader,
  category: 'door' | 'window',
  width: number,
): Id | undefined {
  const plainTypes = listElementTypes(records, category).filter(({ id }) => {
    const family = records.getRecord('families', getFamilyType(records, id).familyId);
    return PLAIN_FAMILIES.some(name => name === family.builderName);
  });
  return findMinimumBy(plainTypes, ({ id }) => Math.abs(readFillingType(records, id).width - width))
    ?.id;
}
