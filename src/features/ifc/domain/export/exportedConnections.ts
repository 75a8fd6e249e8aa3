import { listWallConnections } from '#features/elements/domain';
import type { Id, ModelReader } from '#features/model/domain';
import type { ExportedConnection } from './IfcExportData';

const END_POSITIONS = ['ATSTART', 'ATEND'] as const;

export function listConnections(model: ModelReader, wallId: Id): ExportedConnection[] {
  return listWallConnections(model, wallId).map(({ endIndex, otherWallId, otherEndIndex }) => ({
    keys: [otherWallId, wallId],
    positions: [
      otherEndIndex === undefined ? 'ATPATH' : END_POSITIONS[otherEndIndex],
      END_POSITIONS[endIndex],
    ],
  }));
}

/** Both walls of a corner list it, and their connections have the same key. */
export function getConnectionKey({ keys, positions }: ExportedConnection): string {
  return [keys[0] + positions[0], keys[1] + positions[1]].sort().join();
}
