import type { Wall } from '#features/model/domain';
import { getCurveMidpoint } from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve } from '../baseLine';
import { moveAbuttingEnds } from '../curtainWall/editing/wallAbutments';
import type { ElementDefinition } from '../ElementDefinition';
import { copyHostedParts } from '../structure/hostedParts';
import { moveWallFollowers } from '../wallFollowers/moveWallFollowers';
import { detachFromDeletedTops } from './attachment/wallAttachment';
import { getWallHandles } from './editing/getWallHandles';
import { transformWall } from './editing/transformWall';
import { updateWallNeighbours } from './editing/updateWallNeighbours';
import { completeWallSplit } from './editing/wallOpenings';
import { WALL_PARAMETERS } from './editing/wallParameters';
import { findWallAlteration } from './geometry/findWallAlteration';
import { getWallFootprint } from './geometry/getWallFootprint';
import { getWallSolids } from './geometry/getWallSolids';
import { getWallLayout } from './getWallLayout';
import { getWallReferences } from './getWallReferences';
import { calculateWallBounds } from './joins';
import { validateWall } from './validateWall';
import { createWallError } from './wallErrors';

export const wallDefinition: ElementDefinition<Wall> = {
  labelKey: 'elements:categories.wall',
  parameters: WALL_PARAMETERS,
  validate: validateWall,
  listWarnings: ({ id }, model) =>
    model.findRecord('elements', id) && getWallSolids(model, id).length === 0
      ? [createWallError('wallHidden', `wall "${id}" has no solids`)]
      : [],
  getBounds: (wall, records) => calculateWallBounds(getWallLayout(wall, records)),
  buildSolids: (wall, { model }) => getWallSolids(model, wall.id),
  getFootprint: (wall, model) => getWallFootprint(model, wall.id),
  findAlteration: findWallAlteration,
  getHandles: getWallHandles,
  getReferences: getWallReferences,
  getCurve: getBaseLineCurve,
  setCurve: setBaseLineCurve,
  transform: transformWall,
  updateFromDependencies: detachFromDeletedTops,
  updateNeighbours: (before, transaction, editedIds) => {
    updateWallNeighbours(before, transaction, editedIds);
    moveAbuttingEnds(before, transaction, editedIds);
  },
  updateSharedNeighbours: moveWallFollowers,
  completeSplit: (first, second, transaction) => {
    completeWallSplit(first, second, transaction);
    copyHostedParts(transaction, first.id, second.id);
  },
  getPinnedPoints: (wall, records) => {
    const { curve, baseElevation } = getWallLayout(wall, records);
    return [curve.start, getCurveMidpoint(curve), curve.end].map(point => ({
      ...point,
      z: baseElevation,
    }));
  },
};
