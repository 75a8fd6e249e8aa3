import { getLevelElevation, type PropertyLine, type RoomSeparator } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getCurveMidpoint,
  getDistance2,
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
import { createElementError } from '../elementErrors';
import { COMMENTS_PARAMETER, LEVEL_PARAMETER, PINNED_PARAMETER } from '../parameters';

export type LineElement = RoomSeparator | PropertyLine;

const MINIMUM_LENGTH_MM = 10;

/** Lets a search that starts just above a level, to exclude the walls below it, find its lines. */
const BOUNDS_HEIGHT_MM = 10;

function validateLength({ baseLine: [start, end] }: LineElement): void {
  const length = getDistance2(start, end);
  if (length < MINIMUM_LENGTH_MM) {
    throw createElementError(
      'lineTooShort',
      `length must be at least ${MINIMUM_LENGTH_MM}, received ${length}`,
      { minimum: { lengthMm: MINIMUM_LENGTH_MM } },
    );
  }
}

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
    validate: validateLength,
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
