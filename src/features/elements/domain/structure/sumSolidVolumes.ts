import { sumBy } from '#shared/domain/collections';
import { getSolidVolume } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';

export function sumSolidVolumes(solids: readonly ElementSolid[]): number {
  return sumBy(solids, ({ solid }) => getSolidVolume(solid));
}
