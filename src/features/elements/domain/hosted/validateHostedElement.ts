import { canElementsCoexist, getElement, getLevelElevation } from '#features/model/domain';
import type { HostedElement, Id, ModelReader, Recess } from '#features/model/domain';
import { findArc, FULL_TURN, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import { createElementError } from '../elementErrors';
import { getFaceBounds } from '../roof/RoofFace';
import { validateMinimumSize } from '../sizeRules';
import { getWallBand } from '../wall/attachment/getWallBand';
import { getWallTop } from '../wall/attachment/getWallTop';
import { isTopAttached, type WallLayout } from '../wall/getWallLayout';
import { listProfileBasePlanes, listProfileTopFaces } from '../wall/profile/profileFaces';
import { createWallError } from '../wall/wallErrors';
import { getHostLayout } from './getOpeningPlacement';
import { listHostedElements } from './listHostedElements';
import { findRecess } from './recess';

const MINIMUM_RECESS_SIZE_MM = 1;
const MINIMUM_OPENING_SIZE_MM = 10;
const MINIMUM_FILLING_SIZE_MM = 200;

/** A flat door or window cannot fill a larger part of an arc wall. */
const MAXIMUM_FILLING_SWEEP_ANGLE = FULL_TURN / 4;

export function validateHostedElement(element: HostedElement, model: ModelReader): void {
  const recess = findRecess(element);
  if (recess) {
    validateRecess(element, recess, model);
    return;
  }
  validateMinimumSize(
    element,
    element.category === 'opening' ? MINIMUM_OPENING_SIZE_MM : MINIMUM_FILLING_SIZE_MM,
  );
  validateFit(element, model);
  const overlappingIds = model.derive(findOverlappingIds, element.hostWallId);
  if (overlappingIds?.includes(element.id)) {
    throw createElementError('openingsOverlap', `openings ${overlappingIds.join(' and ')} overlap`);
  }
}

/** A recess may overlap other openings, as a reveal surrounds its window. */
function validateRecess(element: HostedElement, { depth }: Recess, model: ModelReader): void {
  validateMinimumSize(element, MINIMUM_RECESS_SIZE_MM);
  const maximumDepth = getHostLayout(element, model).thickness - MINIMUM_RECESS_SIZE_MM;
  if (depth < MINIMUM_RECESS_SIZE_MM || depth > maximumDepth) {
    throw createWallError(
      'recessDepthOutOfRange',
      `depth must be between ${MINIMUM_RECESS_SIZE_MM} and ${maximumDepth}, received ${depth}`,
      { minimum: { lengthMm: MINIMUM_RECESS_SIZE_MM }, maximum: { lengthMm: maximumDepth } },
    );
  }
  validateFit(element, model);
}

function validateFit(element: HostedElement, model: ModelReader): void {
  const { offsetAlong, width, height, sillHeight } = element;
  const host = getHostLayout(element, model);
  const sillElevation = getLevelElevation(model, element.levelId) + sillHeight;
  const arc = element.category === 'opening' ? undefined : findArc(host.curve);
  // A recess may run out through a sloped top, and through a corner beyond the base line's end.
  const isRecess = findRecess(element) !== undefined;
  const endMargin = isRecess ? host.thickness : 0;
  const topElevation = isRecess ? host.topElevation : getLowestTop(element, host, model);
  const clearance = Math.min(
    endMargin + offsetAlong - width / 2,
    endMargin + host.length - offsetAlong - width / 2,
    sillElevation - host.baseElevation,
    topElevation - sillElevation - height,
    getProfileClearance(element, host, sillElevation, model),
    arc ? arc.radius * MAXIMUM_FILLING_SWEEP_ANGLE - width : Infinity,
  );
  if (clearance < -POINT_TOLERANCE_MM) {
    throw createElementError(
      'openingDoesNotFit',
      `opening of ${width} x ${height} at offsetAlong ${offsetAlong} and sillHeight ${sillHeight} ` +
        `exceeds wall "${element.hostWallId}" by ${-clearance}`,
    );
  }
}

/** Returns the vertical distance of a door or window from the profile. A plain opening may cross it. */
function getProfileClearance(
  element: HostedElement,
  host: WallLayout,
  sillElevation: number,
  model: ModelReader,
): number {
  const { hostWallId, offsetAlong, width, height } = element;
  const wall = getElement(model, 'wall', hostWallId);
  if (!wall.profile || element.category === 'opening') {
    return Infinity;
  }
  const [start, end] = [offsetAlong - width / 2, offsetAlong + width / 2];
  const region = getWallBand(host, start, end);
  const baseFaces = listProfileBasePlanes(wall, host).map(plane => ({ region, plane }));
  return Math.min(
    sillElevation - getFaceBounds(baseFaces).maxZ,
    getFaceBounds(listProfileTopFaces(wall, host, start, end)).minZ - sillElevation - height,
  );
}

/** Returns the lowest elevation of the wall's top over the opening. */
function getLowestTop(element: HostedElement, host: WallLayout, model: ModelReader): number {
  const { hostWallId, offsetAlong, width } = element;
  const wall = getElement(model, 'wall', hostWallId);
  if (!isTopAttached(wall)) {
    return host.topElevation;
  }
  const band = getWallBand(host, offsetAlong - width / 2, offsetAlong + width / 2);
  return Math.min(host.topElevation, getFaceBounds(getWallTop(wall, host, model, band)).minZ);
}

/** Returns the first two openings of the wall that overlap. Openings may touch. */
function findOverlappingIds(model: ModelReader, wallId: Id): Id[] | undefined {
  const openings = listHostedElements(model, wallId).filter(element => !findRecess(element));
  for (const opening of openings) {
    const other = openings.find(
      candidate =>
        candidate !== opening &&
        hasOverlap(candidate, opening) &&
        canElementsCoexist(model, candidate, opening),
    );
    if (other) {
      return [opening.id, other.id];
    }
  }
  return undefined;
}

function hasOverlap(a: HostedElement, b: HostedElement): boolean {
  return (
    Math.abs(a.offsetAlong - b.offsetAlong) < (a.width + b.width) / 2 - POINT_TOLERANCE_MM &&
    a.sillHeight < b.sillHeight + b.height - POINT_TOLERANCE_MM &&
    b.sillHeight < a.sillHeight + a.height - POINT_TOLERANCE_MM
  );
}
