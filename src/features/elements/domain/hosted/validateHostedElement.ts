import { canElementsCoexist, getElement } from '#features/model/domain';
import type { HostedElement, Id, ModelReader, Recess, Wall } from '#features/model/domain';
import { findArc, FULL_TURN, POINT_TOLERANCE_MM, type Bounds2 } from '#shared/domain/geometry';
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
import { findOpeningShape, getElevationBounds, getElevationRing } from './openingShape';
import { findRecess } from './recess';

const MINIMUM_RECESS_SIZE_MM = 1;
const MINIMUM_OPENING_SIZE_MM = 10;
const MINIMUM_FILLING_SIZE_MM = 200;

/** The top of the wall is measured this far to each side of a corner of a shaped opening. */
const CORNER_MARGIN_MM = 0.5;

/** A flat door or window cannot fill a larger part of an arc wall. */
const MAXIMUM_FILLING_SWEEP_ANGLE = FULL_TURN / 4;

export function validateHostedElement(element: HostedElement, model: ModelReader): void {
  if (findOpeningShape(element, model) && getHostLayout(element, model).curve.bulge) {
    throw createWallError('shapedOpeningInArc', `host "${element.hostWallId}" is an arc`);
  }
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
  const { minY: sillElevation, maxY: headElevation } = getElevationBounds(element, model);
  const arc = element.category === 'opening' ? undefined : findArc(host.curve);
  // A recess may run out through a sloped top, and through a corner beyond the base line's end.
  const isRecess = findRecess(element) !== undefined;
  const endMargin = isRecess ? host.thickness : 0;
  const wall = getElement(model, 'wall', element.hostWallId);
  const slopeClearances = listFitBounds(element, model).flatMap(bounds => [
    isRecess ? Infinity : getAttachmentClearance(wall, host, bounds, model),
    // A plain opening may cross the profile.
    element.category === 'opening' ? Infinity : getProfileClearance(wall, host, bounds),
  ]);
  const clearance = Math.min(
    endMargin + offsetAlong - width / 2,
    endMargin + host.length - offsetAlong - width / 2,
    sillElevation - host.baseElevation,
    host.topElevation - headElevation,
    ...slopeClearances,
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

/** Returns the parts of the elevation that must be inside the wall: a gable may cut the corners around a shape. */
function listFitBounds(element: HostedElement, model: ModelReader): Bounds2[] {
  if (!findOpeningShape(element, model)) {
    return [getElevationBounds(element, model)];
  }
  return getElevationRing(element, model).map(({ x, y }) => ({
    minX: x - CORNER_MARGIN_MM,
    maxX: x + CORNER_MARGIN_MM,
    minY: y,
    maxY: y,
  }));
}

/** Returns the vertical distance of `bounds`, in elevation, from the top and the base of the profile. */
function getProfileClearance(wall: Wall, host: WallLayout, bounds: Bounds2): number {
  if (!wall.profile) {
    return Infinity;
  }
  const { minX, maxX, minY, maxY } = bounds;
  const region = getWallBand(host, minX, maxX);
  const baseFaces = listProfileBasePlanes(wall, host).map(plane => ({ region, plane }));
  return Math.min(
    minY - getFaceBounds(baseFaces).maxZ,
    getFaceBounds(listProfileTopFaces(wall, host, minX, maxX)).minZ - maxY,
  );
}

/** Returns the vertical distance of `bounds`, in elevation, from the roofs or floors above. */
function getAttachmentClearance(
  wall: Wall,
  host: WallLayout,
  { minX, maxX, maxY }: Bounds2,
  model: ModelReader,
): number {
  return isTopAttached(wall)
    ? getFaceBounds(getWallTop(wall, host, model, getWallBand(host, minX, maxX))).minZ - maxY
    : Infinity;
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
