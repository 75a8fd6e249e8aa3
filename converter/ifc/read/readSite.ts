import { IFCGEOMETRICREPRESENTATIONCONTEXT, IFCSITE } from 'web-ifc';
import type { SourceModel } from '#features/ifc/domain';
import { convertToDegrees } from '#shared/domain/geometry';
import type { StepFile } from './StepFile';

export function readSite(file: StepFile): Pick<SourceModel, 'northAngle' | 'location'> {
  const [trueNorth] = file
    .listEntities(IFCGEOMETRICREPRESENTATIONCONTEXT)
    .flatMap(context => context.listEntities('TrueNorth'));
  const [x = 0, y = 1] = trueNorth?.listNumbers('DirectionRatios') ?? [];
  const location = file
    .listEntities(IFCSITE)
    .map(site => ({
      lat: convertCompoundAngle(site.listNumbers('RefLatitude')),
      lon: convertCompoundAngle(site.listNumbers('RefLongitude')),
    }))
    .find(
      ({ lat, lon }) => (lat !== 0 || lon !== 0) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
    );
  return { northAngle: convertToDegrees(Math.atan2(0 - x, y)), location };
}

function convertCompoundAngle(components: readonly number[]): number {
  const [degrees = 0, minutes = 0, seconds = 0, microseconds = 0] = components;
  return degrees + minutes / 60 + (seconds + microseconds / 1e6) / 3600;
}
