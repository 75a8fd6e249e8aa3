import type { WalkwaySide } from '#features/model/domain';
import {
  createBandRegion,
  createRegion,
  findNearestCurve,
  projectOntoCurve,
  offsetPath,
  tessellatePath,
  weldRegions,
} from '#shared/domain/geometry';
import type { Curve, Point2, Region } from '#shared/domain/geometry';
import { listRangeCurves } from './curveRanges';
import type { Landing, WalkwayLayout } from './WalkwayLayout';

export function listCentreCurves({ flights, landings }: WalkwayLayout): Curve[] {
  return flights.flatMap((flight, index) => [
    ...listRangeCurves(flight),
    ...(landings[index]?.curves ?? []),
  ]);
}

/** Returns the right edge and the left edge. */
export function listLandingEdges({ curves }: Landing, width: number): Point2[][] {
  return [-width / 2, width / 2].map(offset => tessellatePath(offsetPath(curves, offset)));
}

export function getLandingRegion(landing: Landing, width: number): Region {
  const [right, left] = listLandingEdges(landing, width);
  return createRegion(right.concat(left.reverse()));
}

/** The regions overlap where a spiral exceeds a full turn. */
export function listPartRegions({ flights, landings, width }: WalkwayLayout): Region[] {
  return [
    ...flights
      .flatMap(listRangeCurves)
      .map(curve => createBandRegion(curve, width / 2, -width / 2)),
    ...landings.map(landing => getLandingRegion(landing, width)),
  ];
}

export function getFootprint(layout: WalkwayLayout): Region[] {
  return weldRegions(listPartRegions(layout));
}

export function findNearestSide(layout: WalkwayLayout, point: Point2): WalkwaySide {
  const curve = findNearestCurve(listCentreCurves(layout), point);
  return curve && projectOntoCurve(curve, point).leftOffset < 0 ? 'right' : 'left';
}
