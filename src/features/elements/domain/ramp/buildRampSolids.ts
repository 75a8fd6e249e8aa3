import type { CirculationType } from '../circulation/circulationFamilies';
import type { ElementSolid } from '../ElementDefinition';
import { extrudeLanding } from '../walkway/geometry/extrudeLanding';
import { clampBottom, createBand, sweepStations } from '../walkway/geometry/sweepStations';
import type { WalkwayLayout } from '../walkway/WalkwayLayout';

/** No part reaches below the base, so a solid ramp is a slab that is as deep as its rise. */
export function buildRampSolids(
  layout: WalkwayLayout,
  { builderName, lengths, materialIds }: CirculationType,
): ElementSolid[] {
  const { width, baseElevation, topElevation, gradient } = layout;
  const depth =
    builderName === 'solidRamp'
      ? topElevation - baseElevation
      : lengths.slabThickness * Math.hypot(1, gradient);
  const flights = layout.flights.map(flight => {
    const stations = [
      {
        distance: flight.startDistance,
        bottom: flight.baseElevation - depth,
        top: flight.baseElevation,
      },
      {
        distance: flight.endDistance,
        bottom: flight.topElevation - depth,
        top: flight.topElevation,
      },
    ];
    return sweepStations(flight.curve, clampBottom(stations, baseElevation), createBand(width));
  });
  const landings = layout.landings.map(landing =>
    extrudeLanding(landing, width, Math.min(depth, landing.elevation - baseElevation)),
  );
  return [...flights, ...landings].map(solid => ({ solid, materialId: materialIds.structure }));
}
