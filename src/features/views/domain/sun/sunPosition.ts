import { getPosition } from 'suncalc';
import type { Project, SunSettings } from '#features/model/domain';
import { convertToRadians, type Vector3 } from '#shared/domain/geometry';

const DEGREES_PER_HOUR = 15;
const MS_PER_MINUTE = 60_000;

type Site = Pick<Project, 'location' | 'northAngle'>;

interface SunPosition {
  /** Degrees clockwise from true north. */
  readonly azimuth: number;
  /** Degrees above the horizon; negative at night. */
  readonly altitude: number;
}

/** Without an offset of its own, a view uses the nautical time zone of the project's longitude. */
export function getUtcOffsetMinutes(sun: SunSettings, { location }: Site): number {
  return sun.utcOffsetMinutes ?? 60 * Math.round(location.lon / DEGREES_PER_HOUR);
}

export function calculateSunPosition(sun: SunSettings, site: Site): SunPosition {
  const utcMinutes = sun.minuteOfDay - getUtcOffsetMinutes(sun, site);
  const instant = new Date(Date.parse(sun.date) + utcMinutes * MS_PER_MINUTE);
  return getPosition(instant, site.location.lat, site.location.lon);
}

/** Returns the unit vector towards the sun in model coordinates. Its z is negative at night. */
export function calculateSunDirection(sun: SunSettings, site: Site): Vector3 {
  const position = calculateSunPosition(sun, site);
  const bearing = convertToRadians(position.azimuth - site.northAngle);
  const altitude = convertToRadians(position.altitude);
  return {
    x: Math.cos(altitude) * Math.sin(bearing),
    y: Math.cos(altitude) * Math.cos(bearing),
    z: Math.sin(altitude),
  };
}
