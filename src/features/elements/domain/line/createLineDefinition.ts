import { getLevelElevation, type PropertyLine, type RoomSeparator } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getCurveMidpoint,
  isPlanFrame,
  tessellateCurve,
  transformCurve,
} from '#shared/domain/geometry';
import {
  ANGLE_PARAMETER,
  getBaseLineCurve,
  getBaseLineHandles,
  LENGTH_PARAMETER,
  setBaseLineCurve,
} from '../baseLine';
import type { ElementDefinition } from '../ElementDefinition';
import { COMMENTS_PARAMETER, LEVEL_PARAMETER, PINNED_PARAMETER } from '../parameters';
import { validateChordLength } from '../sizeRules';

export type LineElement = RoomSeparator | PropertyLine;

export const MINIMUM_LINE_LENGTH_MM = 10;

/** Lets a search that starts just above a level, to exclude the walls below it, find its lines. */
const BOUNDS_HEIGHT_MM = 10;

/** Defines a line or arc that lies on its level and has no solids. */
export function createLineDefinition<Target extends LineElement>(
  appearance: Pick<ElementDefinition<Target>, 'labelKey' | 'buildPlanSymbol'>,
): ElementDefinition<Target> {
  return {
    ...appearance,
    parameters: [
      LEVEL_PARAMETER,
      PINNED_PARAMETER,
      LENGTH_PARAMETER,
      ANGLE_PARAMETER,
      COMMENTS_PARAMETER,
    ],
    validate: line => validateChordLength(line.baseLine, MINIMUM_LINE_LENGTH_MM),
    getCurve: getBaseLineCurve,
    setCurve: setBaseLineCurve,
    transform: (draft, { plan }) =>
      setBaseLineCurve(draft, transformCurve(plan, getBaseLineCurve(draft))),
    getReferences: line => [
      { feature: 'baseLine', kind: 'baseLine', curve: getBaseLineCurve(line) },
    ],
    getHandles: (line, model, viewFrame) =>
      isPlanFrame(viewFrame)
        ? getBaseLineHandles(line, getLevelElevation(model, line.levelId))
        : [],
    getBounds: (line, records) => {
      const elevation = getLevelElevation(records, line.levelId);
      const bounds = calculateBounds2(tessellateCurve(getBaseLineCurve(line)));
      return extrudeBounds(bounds, elevation, elevation + BOUNDS_HEIGHT_MM);
    },
    getPinnedPoints: (line, records) => [
      ...line.baseLine,
      { ...getCurveMidpoint(getBaseLineCurve(line)), z: getLevelElevation(records, line.levelId) },
    ],
  };
}
