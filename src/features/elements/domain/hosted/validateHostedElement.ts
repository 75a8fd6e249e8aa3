import { canElementsCoexist, getElement, getLevelElevation } from '#features/model/domain';
import type { HostedElement, Id, ModelReader } from '#features/model/domain';
import { findArc, FULL_TURN, POINT_TOLERANCE_MM } from '#shared/domain/geometry';
import { createElementError } from '../elementErrors';
import { getFaceBounds } from '../roof/RoofFace';
import { validateMinimumSize } from '../sizeRules';
import { getWallBand } from '../wall/attachment/getWallBand';
import { getWallTop } from '../wall/attachment/getWallTop';
import { isTopAttached, type WallLayout } from '../wall/getWallLayout';
import { getHostLayout } from './getOpeningPlacement';
import { listHostedElements } from './listHostedElements';

const MINIMUM_OPENING_SIZE_MM = 10;
const MINIMUM_FILLING_SIZE_MM = 200;

/** A flat door or window cannot fill a larger part of an arc wall. */
const MAXIMUM_FILLING_SWEEP_ANGLE = FULL_TURN / 4;

export function validateHostedElement(element: HostedElement, model: ModelReader): void {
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

function validateFit(element: HostedElement, model: ModelReader): void {
  const { offsetAlong, width, height, sillHeight } = element;
  const host = getHostLayout(element, model);
  const sillElevation = getLevelElevation(model, element.levelId) + sillHeight;
  const arc = element.category === 'opening' ? undefined : findArc(host.curve);
  const clearance = Math.min(
    offsetAlong - width / 2,
    host.length - offsetAlong - width / 2,
    sillElevation - host.baseElevation,
    getLowestTop(element, host, model) - sillElevation - height,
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

/** Returns the lowest elevation of the wall's top over the opening. */
function getLowestTop(element: HostedElement, host: WallLayout, model: ModelReader): number {
  const { hostWallId, offsetAlong, width } = element;
  const wall = getElement(model, 'wall', hostWallId);
  if (!isTopAttached(wall)) {
    return host.topElevation;
  }
  const band = getWallBand(host, offsetAlong - width / 2, offsetAlong + width / 2);
  return getFaceBounds(getWallTop(wall, host, model, band)).minZ;
}

/** Returns the first two openings of the wall that overlap. Openings may touch. */
function findOverlappingIds(model: ModelReader, wallId: Id): Id[] | undefined {
  const openings = listHostedElements(model, wallId);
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
