import { createWallDraft } from '#features/elements/domain';
import { getLayeredType, listElementTypes, listPhases } from '#features/model/domain';
import type { Id, RecordReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { excludeItems, type ScanPlan } from './plan/ScanPlan';
import { squarePlan } from './plan/squaring';

const TYPICAL_PARTITION_THICKNESS_MM = 120;

/** What the user chooses before placing a scan. */
export interface ScanOptions {
  readonly excludedIds: readonly string[];
  readonly levelId: Id;
  readonly phaseId: Id;
  readonly wallTypeId: Id;
  readonly shouldSquare: boolean;
}

export function createDefaultScanOptions(records: RecordReader, levelId: Id): ScanOptions {
  return {
    excludedIds: [],
    levelId,
    phaseId: selectPhaseId(records),
    wallTypeId: findPlainWallTypeId(records) ?? createWallDraft(records, levelId).typeId,
    shouldSquare: true,
  };
}

/** A scan shows what already stands, but it can join only the walls that exist in its phase. */
function selectPhaseId(records: RecordReader): Id {
  const phases = listPhases(records);
  const walls = records.listRecords('elements').filter(element => element.category === 'wall');
  return (phases.find(({ id }) => walls.some(wall => wall.phaseCreatedId === id)) ?? phases[0]).id;
}

/** A scan shows nothing of a wall's construction, so a type of one layer assumes the least. */
function findPlainWallTypeId(records: RecordReader): Id | undefined {
  const plainTypes = listElementTypes(records, 'wall')
    .map(({ id }) => getLayeredType(records, id))
    .filter(({ layers }) => layers.length === 1);
  return findMinimumBy(plainTypes, ({ layers }) =>
    Math.abs(layers[0].thickness - TYPICAL_PARTITION_THICKNESS_MM),
  )?.id;
}

/** The type editor or an undo can delete a choice before the scan is placed. */
export function replaceDeletedChoices(records: RecordReader, options: ScanOptions): ScanOptions {
  const selectId = (key: 'phaseId' | 'wallTypeId'): Id =>
    records.locateRecord(options[key])
      ? options[key]
      : createDefaultScanOptions(records, options.levelId)[key];
  return { ...options, phaseId: selectId('phaseId'), wallTypeId: selectId('wallTypeId') };
}

export function applyScanOptions(plan: ScanPlan, options: ScanOptions): ScanPlan {
  const includedPlan = excludeItems(plan, options.excludedIds);
  return options.shouldSquare ? squarePlan(includedPlan) : includedPlan;
}

/** Returns the excluded ids after a change of `ids`. The openings of a wall follow it. */
export function setItemsIncluded(
  plan: ScanPlan,
  excludedIds: readonly string[],
  ids: readonly string[],
  isIncluded: boolean,
): string[] {
  const isChanged = (id?: string): boolean => id !== undefined && ids.includes(id);
  return plan.items
    .filter(item =>
      isChanged(item.id) || ('parentId' in item && isChanged(item.parentId))
        ? !isIncluded
        : excludedIds.includes(item.id),
    )
    .map(item => item.id);
}
