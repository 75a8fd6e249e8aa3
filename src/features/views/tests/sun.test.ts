import { convertToDegrees, convertToRadians } from '#shared/domain/geometry';
import {
  calculateSunDirection,
  calculateSunPosition,
  getDayIndex,
  replaceDayIndex,
} from '../domain';

const TOLERANCE_DEGREES = 0.5;

// Golden is the worked example of NREL's Solar Position Algorithm, for 30 s later than here.
// The other two are JPL Horizons values, as recorded in the test fixtures of suncalc.
const GOLDEN = {
  city: 'Golden',
  location: { lat: 39.742476, lon: -105.1786 },
  sun: { date: '2003-10-17', minuteOfDay: 12 * 60 + 30, utcOffsetMinutes: -7 * 60 },
  expected: { azimuth: 194.34024, altitude: 90 - 50.11162 },
};
const TROMSO = {
  city: 'Tromsø',
  location: { lat: 69.6489, lon: 18.95508 },
  sun: { date: '2026-06-21', minuteOfDay: 20 * 60, utcOffsetMinutes: 2 * 60 },
  expected: { azimuth: 295.288396, altitude: 15.823824 },
};
const MELBOURNE = {
  city: 'Melbourne',
  location: { lat: -37.814, lon: 144.96332 },
  sun: { date: '2026-03-20', minuteOfDay: 11 * 60, utcOffsetMinutes: 11 * 60 },
  expected: { azimuth: 50.991355, altitude: 39.37084 },
};

/** Returns the shadow of a 1 m post: its length in mm, and its bearing clockwise from the y axis. */
function measurePostShadow({ sun, location }, northAngle) {
  const { x, y, z } = calculateSunDirection(sun, { location, northAngle });
  return {
    length: (1000 * Math.hypot(x, y)) / z,
    bearing: (convertToDegrees(Math.atan2(-x, -y)) + 360) % 360,
  };
}

describe('calculateSunPosition', () => {
  it.each([GOLDEN, TROMSO, MELBOURNE])(
    'matches the published position in $city',
    ({ sun, location, expected }) => {
      const { azimuth, altitude } = calculateSunPosition(sun, { location, northAngle: 0 });

      expect(Math.abs(azimuth - expected.azimuth)).toBeLessThan(TOLERANCE_DEGREES);
      expect(Math.abs(altitude - expected.altitude)).toBeLessThan(TOLERANCE_DEGREES);
    },
  );

  it('takes the time zone from the longitude if the view has none', () => {
    const site = { location: GOLDEN.location, northAngle: 0 };

    const position = calculateSunPosition({ ...GOLDEN.sun, utcOffsetMinutes: null }, site);

    expect(position).toEqual(calculateSunPosition(GOLDEN.sun, site));
  });
});

describe('the shadow of a 1 m post', () => {
  const { azimuth, altitude } = MELBOURNE.expected;

  it('is as long as the cotangent of the altitude', () => {
    const expectedLength = 1000 / Math.tan(convertToRadians(altitude));

    expect(measurePostShadow(MELBOURNE, 0).length).toBeCloseTo(expectedLength, -1);
  });

  it('points away from the sun', () => {
    expect(measurePostShadow(MELBOURNE, 0).bearing).toBeCloseTo(azimuth + 180, 1);
  });

  it('turns counterclockwise with the north angle', () => {
    expect(measurePostShadow(MELBOURNE, 30).bearing).toBeCloseTo(azimuth + 180 - 30, 1);
  });
});

describe('the day of the year', () => {
  it('counts from the first of January', () => {
    expect(getDayIndex('2026-03-01')).toBe(31 + 28);
  });

  it('includes a leap day', () => {
    expect(replaceDayIndex('2028-06-21', 31 + 28)).toBe('2028-02-29');
  });
});
