import type { Level } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import { createSequentialName } from '#shared/domain/naming';

const FLOOR_NAME_KEYS = ['groundFloor', 'firstFloor', 'secondFloor', 'thirdFloor', 'fourthFloor'];

/**
 * Names a new level at `elevation` after the level below it, as "Level 3" follows "Level 2" and
 * "Second floor" follows "First floor". Other levels are numbered. `levels` ascend by elevation.
 */
export function createLevelName(
  levels: readonly Level[],
  elevation: number,
  translate: Translate,
): string {
  const numberedNames = Array.from({ length: levels.length + 1 }, (_, index) =>
    translate('datums:levelName', { number: index + 1 }),
  );
  const floorNames = FLOOR_NAME_KEYS.map(key => translate(`templates:levels.${key}`));
  const nameBelow = levels.filter(level => level.elevation < elevation).pop()?.name ?? '';
  const series = [numberedNames, floorNames].find(names => names.includes(nameBelow));
  const nextName = series?.[series.indexOf(nameBelow) + 1];
  return nextName && !levels.some(({ name }) => name === nextName)
    ? nextName
    : createSequentialName(numberedNames[levels.length], levels);
}
