import { IFCBUILDING, IFCBUILDINGSTOREY } from 'web-ifc';
import type { SourceStorey } from '#features/ifc/domain';
import { getMinimumBy } from '#shared/domain/collections';
import { POINT_TOLERANCE_MM, roundLength, WORLD_FRAME } from '#shared/domain/geometry';
import { readPlacement, type CoordinateSystem } from './readPlacement';
import type { StepEntity, StepFile } from './StepFile';

/** Geometry follows the placement of a storey. `Elevation` applies where placements say nothing. */
export function readStoreys(
  storeys: readonly StepEntity[],
  system: CoordinateSystem,
): SourceStorey[] {
  const elevations = storeys.map(storey => readPlacement(storey, system).origin.z);
  const isPlacementShared = storeys.length > 1 && new Set(elevations).size === 1;
  return storeys.map((storey, index) => {
    const isPlaced = !isPlacementShared && storey.findEntity('ObjectPlacement') !== undefined;
    const offset = isPlaced ? 0 : (storey.findNumber('Elevation') ?? 0) * system.unitFactor;
    return {
      id: storey.id,
      name: storey.getText('Name') || storey.getText('LongName'),
      elevation: elevations[index] + offset,
    };
  });
}

/**
 * Returns the world z of the building's ±0, in mm. It follows from the `Elevation` of the storeys or
 * from the building's placement. Exporters misuse both, so the candidate nearest to a storey is taken.
 */
export function readDatumElevation(file: StepFile, unitFactor: number): number {
  const storeys = file.listEntities(IFCBUILDINGSTOREY);
  if (storeys.length === 0) {
    return 0;
  }
  const system = { unitFactor, origin: WORLD_FRAME.origin };
  const elevations = readStoreys(storeys, system).map(({ elevation }) => elevation);
  const storeyDatums = storeys.flatMap((storey, index) => {
    const statedElevation = storey.findNumber('Elevation');
    return statedElevation === undefined ? [] : elevations[index] - statedElevation * unitFactor;
  });
  const isDatumShared = storeyDatums.every(z => Math.abs(z - storeyDatums[0]) < POINT_TOLERANCE_MM);
  const buildingDatums = file
    .listEntities(IFCBUILDING)
    .map(building => readPlacement(building, system).origin.z);
  const candidates = [...(isDatumShared ? storeyDatums : []), 0, ...buildingDatums];
  const getStoreyDistance = (datum: number): number =>
    Math.round(Math.min(...elevations.map(elevation => Math.abs(elevation - datum))));
  const datum = getMinimumBy(candidates, getStoreyDistance);
  return Math.abs(datum) < POINT_TOLERANCE_MM ? 0 : roundLength(datum);
}
