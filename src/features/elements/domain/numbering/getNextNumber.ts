import {
  listLevels,
  MAXIMUM_LENGTH_MM,
  type ModelReader,
  type Element,
} from '#features/model/domain';
import { extrudeBounds } from '#shared/domain/geometry';

export type NumberedCategory = 'door' | 'window' | 'room';

/** Doors share one sequence with door panels, and windows with those in roofs and dormers. */
const SEQUENCE_CATEGORIES = {
  door: ['door', 'curtainWall'],
  window: ['window', 'roofWindow', 'dormer'],
  room: ['room'],
} as const;

const LIMIT_MM = 4 * MAXIMUM_LENGTH_MM;
const PLAN_LIMITS = { minX: -LIMIT_MM, minY: -LIMIT_MM, maxX: LIMIT_MM, maxY: LIMIT_MM };

/** Longer numbers are not exact as float64. */
const NUMBER_PATTERN = /^\d{1,15}$/;

/**
 * Returns the mark or room number after the highest one of `category`. The highest number is cached
 * for each storey, so an insertion reads only the storeys that have changed.
 */
export function getNextNumber(model: ModelReader, category: NumberedCategory): string {
  const elevations = [-LIMIT_MM, ...listLevels(model).map(level => level.elevation), LIMIT_MM];
  const highestNumbers = elevations
    .slice(1)
    .map((maxZ, index) =>
      model.derive(findHighestNumber, JSON.stringify([category, elevations[index], maxZ])),
    );
  return String(Math.max(...highestNumbers) + 1);
}

function findHighestNumber(model: ModelReader, key: string): number {
  const [category, minZ, maxZ]: [NumberedCategory, number, number] = JSON.parse(key);
  return model
    .searchAllScopes(extrudeBounds(PLAN_LIMITS, minZ, maxZ), SEQUENCE_CATEGORIES[category])
    .flatMap(listNumberTexts)
    .filter(text => NUMBER_PATTERN.test(text))
    .reduce((highestNumber, text) => Math.max(highestNumber, Number(text)), 0);
}

/** Returns the marks or the room number of `element`, if it takes part in a sequence. */
export function listNumberTexts(element: Element): string[] {
  switch (element.category) {
    case 'room':
      return [element.number];
    case 'door':
    case 'window':
      return [element.mark];
    case 'roofWindow':
    case 'dormer':
      return [String(element.params.mark ?? '')];
    case 'curtainWall':
      return element.panelOverrides.map(override => String(override.params?.mark ?? ''));
    default:
      return [];
  }
}
