import { listFaces, type ScanPlan } from '../plan/ScanPlan';
import { mergeCollinearFaces, mergeOpposedPieces } from './mergeCollinearFaces';
import { mergePartitions } from './mergePartitions';
import { removeCornerFragments } from './removeCornerFragments';
import type { ScannedWall } from './ScannedWall';

/** Returns each wall of one storey once, however many faces of it were scanned. Ends are not joined. */
export function listScannedWalls(plan: ScanPlan): ScannedWall[] {
  const faces = removeCornerFragments(mergeCollinearFaces(listFaces(plan)));
  return mergeOpposedPieces(mergePartitions(faces));
}
