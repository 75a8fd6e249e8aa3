import { sumBy } from '#shared/domain/collections';
import { getSolidVolume } from '#shared/domain/geometry';
import type { ElementSolid } from './ElementDefinition';

/** Returns the volume in mm³. */
export function sumSolidVolumes(solids: readonly ElementSolid[]): number {
  return sumBy(solids, ({ solid }) => getSolidVolume(solid));
}
