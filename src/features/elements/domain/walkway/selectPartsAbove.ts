import { JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { getRangeLength } from './curveRanges';
import type { WalkwayLayout } from './WalkwayLayout';

/**
 * Returns the landings and the parts of flights whose pitch line is above `elevation`. That line
 * joins the front edges of the treads, which project from their risers by `nosing`.
 */
export function selectPartsAbove(
  layout: WalkwayLayout,
  elevation: number,
  nosing: number,
): WalkwayLayout {
  const { riserHeight, gradient } = layout;
  const flights = layout.flights
    .filter(flight => flight.topElevation > elevation)
    .map(flight => {
      const clearLength = (elevation - flight.baseElevation - riserHeight) / gradient - nosing;
      return { ...flight, startDistance: flight.startDistance + Math.max(0, clearLength) };
    })
    .filter(flight => getRangeLength(flight) > JOIN_TOLERANCE_MM);
  return {
    ...layout,
    flights,
    landings: layout.landings.filter(landing => landing.elevation > elevation),
  };
}
