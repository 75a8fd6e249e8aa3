import { JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { listRiserDistances } from '../walkway/curveRanges';
import { clampBottom, type Station } from '../walkway/geometry/sweepStations';
import type { Flight, WalkwayLayout } from '../walkway/WalkwayLayout';

/** The stepped member that carries a stair: its slab, or one of its stringers. */
interface Carriage {
  /** How far it lies below the walking surface. */
  readonly treadThickness: number;
  /** Measured vertically below the inner corners of its steps, and at a landing. */
  readonly depth: number;
  /** The elevation of the underside of the floor that the stair arrives at. */
  readonly floorUnderside: number | undefined;
}

export function listFlightStations(
  layout: WalkwayLayout,
  flight: Flight,
  carriage: Carriage,
): Station[] {
  const { flights, riserHeight, gradient } = layout;
  const { treadThickness, depth, floorUnderside } = carriage;
  const baseElevation = flight.baseElevation - treadThickness;
  const getSoffit = (distance: number): number =>
    baseElevation - depth + gradient * (distance - flight.startDistance);
  const createStep = (distances: readonly number[], top: number): Station[] =>
    distances.map(distance => ({ distance, bottom: getSoffit(distance), top }));

  const riserDistances = listRiserDistances(flight);
  const stations = riserDistances
    .slice(1)
    .flatMap((distance, index) =>
      createStep([riserDistances[index], distance], baseElevation + (index + 1) * riserHeight),
    );

  // The soffit continues beyond the last riser until it meets the landing or floor that bears it.
  const underside =
    flight === flights[flights.length - 1]
      ? floorUnderside
      : flight.topElevation - treadThickness - depth;
  if (underside !== undefined && underside > layout.baseElevation + JOIN_TOLERANCE_MM) {
    const bearingLength = Math.min(
      (underside - getSoffit(flight.endDistance)) / gradient,
      layout.width / 2,
    );
    if (bearingLength > JOIN_TOLERANCE_MM) {
      const lastDistance = riserDistances[riserDistances.length - 1];
      stations.push(...createStep([lastDistance, lastDistance + bearingLength], underside));
    }
  }
  // A tread that is thicker than a riser puts the first step below the base.
  const lowestTop = Math.min(...stations.map(({ top }) => top));
  const footElevation = Math.min(layout.baseElevation, lowestTop - JOIN_TOLERANCE_MM);
  return flight === flights[0] ? clampBottom(stations, footElevation) : stations;
}
