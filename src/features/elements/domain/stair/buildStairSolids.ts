import { offsetPath, tessellatePath, type Solid } from '#shared/domain/geometry';
import type { CirculationLengths, CirculationType } from '../circulation/circulationFamilies';
import { sweepRail } from '../circulation/sweepRail';
import type { ElementSolid } from '../ElementDefinition';
import { listRiserDistances } from '../walkway/curveRanges';
import { extrudeLanding } from '../walkway/geometry/extrudeLanding';
import { createBand, sweepStations } from '../walkway/geometry/sweepStations';
import type { WalkwayLayout } from '../walkway/WalkwayLayout';
import { listFlightStations } from './listFlightStations';

/** The distance of each stringer from the centre line, in widths of the stair. */
const STRINGER_OFFSET_RATIO = 0.35;

/** See `Carriage` for `floorUnderside`. */
export function buildStairSolids(
  layout: WalkwayLayout,
  { builderName, lengths, materialIds }: CirculationType,
  floorUnderside?: number,
): ElementSolid[] {
  if (builderName === 'monolithicStair') {
    return buildSlabs(layout, lengths, floorUnderside).map(solid => ({
      solid,
      materialId: materialIds.structure,
    }));
  }
  return [
    ...buildTreads(layout, lengths).map(solid => ({ solid, materialId: materialIds.treads })),
    ...buildStringers(layout, lengths, floorUnderside).map(solid => ({
      solid,
      materialId: materialIds.stringers,
    })),
  ];
}

function buildSlabs(
  layout: WalkwayLayout,
  { slabThickness }: CirculationLengths,
  floorUnderside?: number,
): Solid[] {
  const { flights, landings, width } = layout;
  const carriage = {
    treadThickness: 0,
    depth: getVerticalDepth(layout, slabThickness),
    floorUnderside,
  };
  return [
    ...flights.map(flight =>
      sweepStations(flight.curve, listFlightStations(layout, flight, carriage), createBand(width)),
    ),
    ...landings.map(landing => extrudeLanding(landing, width, carriage.depth)),
  ];
}

function buildTreads(
  { flights, landings, width, riserHeight }: WalkwayLayout,
  { treadThickness, nosing }: CirculationLengths,
): Solid[] {
  const treads = flights.flatMap(flight => {
    const distances = listRiserDistances(flight);
    return distances.slice(1).map((endDistance, index) => {
      const top = flight.baseElevation + (index + 1) * riserHeight;
      const stations = [distances[index] - nosing, endDistance].map(distance => ({
        distance,
        bottom: top - treadThickness,
        top,
      }));
      return sweepStations(flight.curve, stations, createBand(width));
    });
  });
  return [...treads, ...landings.map(landing => extrudeLanding(landing, width, treadThickness))];
}

function buildStringers(
  layout: WalkwayLayout,
  { treadThickness, stringerWidth, stringerDepth }: CirculationLengths,
  floorUnderside?: number,
): Solid[] {
  const carriage = {
    treadThickness,
    depth: getVerticalDepth(layout, stringerDepth),
    floorUnderside,
  };
  const profile = {
    width: stringerWidth,
    bottom: -treadThickness - carriage.depth,
    top: -treadThickness,
  };
  const distance = STRINGER_OFFSET_RATIO * layout.width;
  return [distance, -distance].flatMap(offset => [
    ...layout.flights.map(flight =>
      sweepStations(
        flight.curve,
        listFlightStations(layout, flight, carriage),
        createBand(stringerWidth, offset),
      ),
    ),
    ...layout.landings.map(({ curves, elevation }) =>
      sweepRail(
        tessellatePath(offsetPath(curves, offset)).map(point => ({ ...point, z: elevation })),
        profile,
      ),
    ),
  ]);
}

/** `thickness` is measured at right angles to the soffit. */
function getVerticalDepth({ gradient }: WalkwayLayout, thickness: number): number {
  return thickness * Math.hypot(1, gradient);
}
