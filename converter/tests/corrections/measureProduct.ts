import { sumBy } from '#shared/domain/collections';
import { applyMatrixToSolid, getSolidVolume, mergeBounds3 } from '#shared/domain/geometry';
import type { IfcFixture } from '../IfcFixture';
import { readSource } from '../importFixture';

/** Measures the first product of `file`. The corners of its bounds are in whole mm. */
export function measureProduct(file: IfcFixture | string) {
  const [{ parts }] = readSource(file).products;
  const solids = parts.map(({ mesh, matrix }) => applyMatrixToSolid(matrix, mesh.solid));
  const bounds = solids.map(solid => solid.bounds).reduce(mergeBounds3);
  const roundCoordinate = (value: number) => Math.round(value) + 0;
  return {
    volume: sumBy(solids, getSolidVolume),
    min: [bounds.minX, bounds.minY, bounds.minZ].map(roundCoordinate),
    max: [bounds.maxX, bounds.maxY, bounds.maxZ].map(roundCoordinate),
  };
}
