import { getSolidVolume } from '#shared/domain/geometry';
import type { ElementSolid } from '../ElementDefinition';

export function sumSolidVolumes(solids: readonly ElementSolid[]): number {
  return solids.reduce((volume, { solid }) => volume + getSolidVolume(solid), 0);
}
