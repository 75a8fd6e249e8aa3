import {
  findBuildingOutline,
  getFacadeLayout,
  getPanelKind,
  getSketchRegions,
} from '#features/elements/domain';
import { getElement, getLevelElevation, listLevels } from '#features/model/domain';
import type { CurtainWall, Element, Id, ModelReader, Wall } from '#features/model/domain';
import { getGroundElevation } from '#features/views/domain';
import { getCurvePoint, isPointInRegions, isPointInRing } from '#shared/domain/geometry';
import type { Point2, Region } from '#shared/domain/geometry';
import { listLevelElements } from './levelContent';

/** A raised ground floor is at most this high above the ground. */
const MAXIMUM_PLINTH_HEIGHT_MM = 1500;

/** It clears the wall in which a curtain wall is embedded. */
const OUTDOOR_PROBE_MM = 500;

/** A shallower floor in front of a door is its doorstep. */
const MINIMUM_TERRACE_DEPTH_MM = 1250;

/** Tells whether `element` makes sense only on the ground, so that an upper storey does not repeat it. */
export function isGroundElement(model: ModelReader, element: Element): boolean {
  switch (element.category) {
    case 'footing':
    case 'propertyLine':
      return true;
    case 'door':
      return isEntrance(model, getElement(model, 'wall', element.hostWallId), element.offsetAlong);
    case 'component':
      return isOnGround(model, element.levelId, element.point);
    case 'stair':
    case 'ramp':
      return isOnGround(model, element.levelId, element.path[0]);
    default:
      return false;
  }
}

export function isEntrancePanel(
  model: ModelReader,
  wall: CurtainWall,
  { u, panelTypeId }: CurtainWall['panelOverrides'][number],
): boolean {
  const type = model.getRecord('elementTypes', panelTypeId);
  return (
    type.kind === 'family' &&
    getPanelKind(type, model) === 'doorPanel' &&
    isEntrance(model, wall, u)
  );
}

function isEntrance(model: ModelReader, wall: Wall | CurtainWall, distanceAlong: number): boolean {
  const { levelId } = wall;
  const { curve, leftOffset, rightOffset } = getFacadeLayout(wall, model);
  const leadsToGround = (faceOffset: number, sideSign: number): boolean => {
    const getPoint = (distance: number): Point2 =>
      getCurvePoint(curve, distanceAlong, faceOffset + sideSign * distance);
    return (
      isOutsideGroundStorey(model, levelId, getPoint(OUTDOOR_PROBE_MM)) &&
      !isOnFloor(model, levelId, getPoint(MINIMUM_TERRACE_DEPTH_MM))
    );
  };
  return leadsToGround(leftOffset, 1) || leadsToGround(rightOffset, -1);
}

function isOnGround(model: ModelReader, levelId: Id, point: Point2): boolean {
  return isOutsideGroundStorey(model, levelId, point) && !isOnFloor(model, levelId, point);
}

/** False on an upper storey, and where no walls enclose a building. */
function isOutsideGroundStorey(model: ModelReader, levelId: Id, point: Point2): boolean {
  return (
    model.derive(isGroundLevel, levelId) &&
    findBuildingOutline(model, levelId) !== undefined &&
    !findBuildingOutline(model, levelId, ({ ring }) => isPointInRing(point, ring))
  );
}

function isGroundLevel(model: ModelReader, levelId: Id): boolean {
  const groundElevation = Math.max(getGroundElevation(model), listLevels(model)[0].elevation);
  return getLevelElevation(model, levelId) <= groundElevation + MAXIMUM_PLINTH_HEIGHT_MM;
}

function isOnFloor(model: ModelReader, levelId: Id, point: Point2): boolean {
  return isPointInRegions(point, model.derive(listFloorRegions, levelId));
}

function listFloorRegions(model: ModelReader, levelId: Id): Region[] {
  return listLevelElements(model, levelId).flatMap(element =>
    element.category === 'floor' ? getSketchRegions(element.boundary) : [],
  );
}
