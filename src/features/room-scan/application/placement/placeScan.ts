import { createLevel } from '#features/datums/application';
import { runInScope } from '#features/editor/application';
import { findLevelAbove, type Command, type RecordReader } from '#features/model/domain';
import { sumBy } from '#shared/domain/collections';
import type { TextContext, Translate } from '#shared/domain/display-list';
import { getRegionArea, getTotalArea, intersectRegions } from '#shared/domain/geometry';
import type { Region } from '#shared/domain/geometry';
import {
  applyScanOptions,
  createScanError,
  getPoseTransform,
  listFaces,
  listFloors,
  splitIntoStoreys,
  transformPlan,
} from '../../domain';
import type { PlanFloor, ScanOptions, ScanPlan, ScanPose } from '../../domain';
import { placeFloors } from './placeFloors';
import { placeFurniture } from './placeFurniture';
import { placeOpenings } from './placeOpenings';
import { closeOutline, listScannedSpaces, placeRoom } from './placeRooms';
import { placeWalls } from './placeWalls';
import type { StoreyContext } from './StoreyContext';

/** A reviewed scan that lacks only its position. */
export interface PendingScan {
  readonly plan: ScanPlan;
  readonly options: ScanOptions;
  /** The built-in families. */
  readonly library: RecordReader;
}

/** The text of each is `roomScan:notes.<name>`. */
const NOTE_NAMES = [
  'sharedWalls',
  'unhostedOpenings',
  'omittedFloors',
  'unknownObjects',
  'openStoreys',
] as const;

/** How often each thing happened that the user should know about. */
export type StoreyReport = Readonly<Record<(typeof NOTE_NAMES)[number], number>>;

/** Each further storey of the scan goes on the next level up, which is created if necessary. */
export function placeScan(
  { plan, options, library }: PendingScan,
  pose: ScanPose,
  text: TextContext,
): Command<StoreyReport[]> {
  const transform = getPoseTransform(pose);
  const { wallTypeId, phaseId } = options;
  const placeStoreys: Command<StoreyReport[]> = transaction => {
    const reports: StoreyReport[] = [];
    let { levelId } = options;
    splitIntoStoreys(plan).forEach((storey, index) => {
      if (index > 0) {
        levelId = findLevelAbove(transaction.model, levelId)?.id ?? createLevel(text)(transaction);
      }
      const included = transformPlan(applyScanOptions(storey, options), transform);
      if (included.items.length > 0) {
        const context = { transaction, plan: included, levelId, wallTypeId, library, text };
        reports.push(placeStorey(context, listFloors(transformPlan(storey, transform))));
      }
    });
    if (reports.length === 0) {
      throw createScanError('emptyScan', 'plan has no included items');
    }
    return reports;
  };
  return transaction =>
    runInScope({ ...transaction.model.scope, phaseId }, placeStoreys)(transaction);
}

/** `scannedFloors` include those that the user excluded, which still show where a room ends. */
function placeStorey(context: StoreyContext, scannedFloors: readonly PlanFloor[]): StoreyReport {
  const walls = placeWalls(context);
  const unhostedOpenings = placeOpenings(context);
  scannedFloors.forEach(floor => closeOutline(context, floor.outline));
  const spaces = listScannedSpaces(context);
  spaces.forEach(space => placeRoom(context, space));

  const floors = listFloors(context.plan).map(floor => [floor.outline]);
  // Scans from before iOS 17 have no floors.
  const flooredSpaces = spaces.filter(
    space => scannedFloors.length === 0 || isMostlyCovered(space, floors),
  );
  const omittedFloors = placeFloors(context, [...floors, ...flooredSpaces], walls);
  const unknownObjects = placeFurniture(context);
  return {
    sharedWalls: walls.sharedIds.length,
    unhostedOpenings,
    omittedFloors,
    unknownObjects,
    openStoreys: listFaces(context.plan).length > 0 && spaces.length === 0 ? 1 : 0,
  };
}

function isMostlyCovered(space: Region, floors: readonly Region[]): boolean {
  return getTotalArea(intersectRegions([space], floors)) > getRegionArea(space) / 2;
}

/** Returns one sentence for each kind of note in `reports`. */
export function describeScanReports(
  reports: readonly StoreyReport[],
  translate: Translate,
): string[] {
  return NOTE_NAMES.flatMap(name => {
    const total = sumBy(reports, report => report[name]);
    return total > 0 ? translate(`roomScan:notes.${name}`, { total }) : [];
  });
}
