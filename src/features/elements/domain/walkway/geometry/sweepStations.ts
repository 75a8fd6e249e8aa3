import {
  createRegion,
  extrudeRegion,
  findArc,
  FULL_TURN,
  getCurvePoint,
  getDirection2,
  getSegmentDistance,
  isSamePoint2,
  LENGTH_PRECISION_MM,
  loftSections,
  POINT_TOLERANCE_MM,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Arc, Curve, Solid } from '#shared/domain/geometry';

/** The elevations of a solid at a distance along a curve. Two at one distance form a step. */
export interface Station {
  readonly distance: number;
  readonly bottom: number;
  readonly top: number;
}

/** Both are offsets to the left of the curve. */
export interface Band {
  readonly leftOffset: number;
  readonly rightOffset: number;
}

const MAXIMUM_FACET_ANGLE = FULL_TURN / 48;

/** Keeps the facets of a helical surface so nearly coplanar that it is drawn as one surface. */
const MAXIMUM_FACET_RADIUS_RATIO = 1.5;

export function createBand(width: number, centreOffset = 0): Band {
  return { leftOffset: centreOffset + width / 2, rightOffset: centreOffset - width / 2 };
}

/** Returns the solid that has the longitudinal section `stations` across the whole of `band`. */
export function sweepStations(curve: Curve, stations: readonly Station[], band: Band): Solid {
  const arc = findArc(curve);
  if (!arc) {
    return extrudeStations(curve, stations, band);
  }
  const sections = subdivideStations(stations, MAXIMUM_FACET_ANGLE * arc.radius).map(
    ({ distance, bottom, top }) => ({
      left: getCurvePoint(curve, distance, band.leftOffset),
      right: getCurvePoint(curve, distance, band.rightOffset),
      bottom,
      top,
    }),
  );
  return loftSections(sections, listWidthRatios(arc, band));
}

/** Raises the bottom to `elevation` where it is lower. The bottom must not descend. */
export function clampBottom(stations: readonly Station[], elevation: number): Station[] {
  return stations.flatMap((station, index) => {
    const next = stations[index + 1];
    const clamped = { ...station, bottom: Math.max(station.bottom, elevation) };
    const isCrossing =
      next &&
      station.bottom < elevation - POINT_TOLERANCE_MM &&
      next.bottom > elevation + POINT_TOLERANCE_MM;
    return isCrossing
      ? [
          clamped,
          interpolateStations(
            station,
            next,
            (elevation - station.bottom) / (next.bottom - station.bottom),
          ),
        ]
      : [clamped];
  });
}

function extrudeStations({ start, end }: Curve, stations: readonly Station[], band: Band): Solid {
  const { x, y } = getDirection2(start, end);
  const outline = [
    ...stations.map(({ distance, bottom }) => ({ x: distance, y: bottom })),
    ...stations.map(({ distance, top }) => ({ x: distance, y: top })).reverse(),
  ].filter((point, index, ring) => !isSamePoint2(point, ring[(index + 1) % ring.length]));
  const corners = outline.filter((point, index, { length }) => {
    const [previous, next] = [
      outline[(index + length - 1) % length],
      outline[(index + 1) % length],
    ];
    return getSegmentDistance(point, previous, next) > LENGTH_PRECISION_MM;
  });
  return extrudeRegion(createRegion(corners), {
    frame: {
      origin: { ...start, z: 0 },
      xAxis: { x, y, z: 0 },
      yAxis: WORLD_FRAME.zAxis,
      zAxis: { x: y, y: -x, z: 0 },
    },
    minZ: -band.leftOffset,
    maxZ: -band.rightOffset,
  });
}

function subdivideStations(stations: readonly Station[], maximumLength: number): Station[] {
  return stations.flatMap((station, index) => {
    const next = stations[index + 1] ?? station;
    const count = Math.max(1, Math.ceil((next.distance - station.distance) / maximumLength));
    return Array.from({ length: count }, (_, step) =>
      interpolateStations(station, next, step / count),
    );
  });
}

function interpolateStations(start: Station, end: Station, ratio: number): Station {
  const getValue = (key: keyof Station): number => start[key] + (end[key] - start[key]) * ratio;
  return { distance: getValue('distance'), bottom: getValue('bottom'), top: getValue('top') };
}

function listWidthRatios({ radius, sweepAngle }: Arc, { leftOffset, rightOffset }: Band): number[] {
  const [right, left] = [rightOffset, leftOffset].map(
    offset => radius - Math.sign(sweepAngle) * offset,
  );
  const count = Math.ceil(Math.abs(Math.log(left / right)) / Math.log(MAXIMUM_FACET_RADIUS_RATIO));
  return Array.from(
    { length: count + 1 },
    (_, index) => (right * (left / right) ** (index / count) - right) / (left - right),
  );
}
