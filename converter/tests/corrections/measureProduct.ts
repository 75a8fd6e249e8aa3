import { sumBy } from '#shared/domain/collections';
import { applyMatrixToSolid, getSolidVolume, mergeBounds3 } from '#shared/domain/geometry';
import { IfcFixture } from '../IfcFixture';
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

/** Extrudes the profile entity `text`, and measures the section of the result. */
export function measureProfile(text: string, file = new IfcFixture()) {
  const direction = file.addEntity('IFCDIRECTION((0.,0.,1.))');
  const solid = `IFCEXTRUDEDAREASOLID(${file.addEntity(text)},$,${direction},1000.)`;
  file.addProduct('IFCMEMBER', { items: [file.addEntity(solid)] });
  const { volume, min, max } = measureProduct(file);
  return { area: volume / (max[2] - min[2]), min: min.slice(0, 2), max: max.slice(0, 2) };
}
