import { listFaces, type ScanPlan } from '../plan/ScanPlan';
import { mergeCollinearFaces } from './mergeCollinearFaces';
import { mergePartitions } from './mergePartitions';
import type { ScannedWall } from './ScannedWall';

/** Returns each wall of one storey once, however many faces of it were scanned. Ends are not joined. */
export function listScannedWalls(plan: ScanPlan): ScannedWall[] {
  return mergePartitions(mergeCollinearFaces(listFaces(plan)));
}
