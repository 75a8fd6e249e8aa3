import type { CurtainWall, RecordReader, Reference } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  getCurveMidpoint,
  getCurvePoint,
  tessellateCurve,
} from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import type { ElementDefinition } from '../ElementDefinition';
import { validateChordLength } from '../sizeRules';
import { getBandReferences } from '../structure/getBandReferences';
import { validateExtentHeight } from '../structure/validateSize';
import { getVerticalExtent } from '../verticalExtent';
import { buildCurtainSolids } from './buildCurtainSolids';
import { createCurtainWallError } from './curtainWallErrors';
import { CURTAIN_WALL_PARAMETERS } from './editing/curtainWallParameters';
import { getCurtainHandles } from './editing/getCurtainHandles';
import { setCurtainCurve, transformCurtainWall } from './editing/gridEdits';
import { moveJoinedEnds } from './editing/moveJoinedEnds';
import { moveAbuttingEnds } from './editing/wallAbutments';
import {
  getCurtainGrid,
  getCurtainWallSize,
  getMinimumCellSize,
  readMullionProfiles,
  validateCellCount,
} from './getCurtainGrid';
import { renumberCopiedDoors, restoreDoorMarks } from './panels/doorMarks';
import { drawDoorSwings } from './panels/drawDoorSwings';

function validateCurtainWall(wall: CurtainWall, records: RecordReader): void {
  const minimum = getMinimumCellSize(wall, records);
  validateChordLength(wall.baseLine, minimum);
  validateExtentHeight(wall, records, minimum);
  // Equal cells can be as small as half the maximum spacing.
  const minimumSpacing = 2 * minimum;
  if (Math.min(wall.gridU, wall.gridV) < minimumSpacing) {
    throw createCurtainWallError(
      'spacingTooSmall',
      `gridU and gridV must be at least ${minimumSpacing}, received ${wall.gridU} and ${wall.gridV}`,
      { minimum: { lengthMm: minimumSpacing } },
    );
  }
  validateCellCount(wall, getCurtainWallSize(wall, records));
}

export function getCurtainWallDepth(wall: CurtainWall, records: RecordReader): number {
  const { interior, border } = readMullionProfiles(wall, records);
  return Math.max(interior.depth, border.depth);
}

export const curtainWallDefinition: ElementDefinition<CurtainWall> = {
  labelKey: 'elements:categories.curtainWall',
  parameters: CURTAIN_WALL_PARAMETERS,
  validate: validateCurtainWall,
  buildSolids: (wall, { model }) => buildCurtainSolids(wall, model),
  buildPlanSymbol: drawDoorSwings,
  getHandles: getCurtainHandles,
  getCurve: getBaseLineCurve,
  setCurve: setCurtainCurve,
  transform: transformCurtainWall,
  updateNeighbours: (before, transaction, editedIds) => {
    moveJoinedEnds(before, transaction, editedIds);
    moveAbuttingEnds(before, transaction, editedIds);
  },
  initializeCopy: renumberCopiedDoors,
  completeSplit: restoreDoorMarks,
  getBounds: (wall, records) => {
    const { baseElevation, topElevation } = getVerticalExtent(wall, records);
    const area = calculateBounds2(tessellateCurve(getBaseLineCurve(wall)));
    return extrudeBounds(
      expandBounds2(area, getCurtainWallDepth(wall, records) / 2),
      baseElevation,
      topElevation,
    );
  },
  getReferences: (wall, model) => {
    const curve = getBaseLineCurve(wall);
    const depth = getCurtainWallDepth(wall, model);
    const gridLines = getCurtainGrid(wall, model).u.map((offset, index): Reference => ({
      feature: `gridLine:${index}`,
      kind: 'jamb',
      curve: {
        start: getCurvePoint(curve, offset, -depth / 2),
        end: getCurvePoint(curve, offset, depth / 2),
      },
    }));
    return [...getBandReferences(curve, depth), ...gridLines];
  },
  getPinnedPoints: (wall, records) => [
    ...wall.baseLine,
    {
      ...getCurveMidpoint(getBaseLineCurve(wall)),
      z: getVerticalExtent(wall, records).baseElevation,
    },
  ],
};
