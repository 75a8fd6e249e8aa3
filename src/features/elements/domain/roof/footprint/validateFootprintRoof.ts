import { createModelError, type FootprintRoof } from '#features/model/domain';
import { validateSketch } from '../../sketch/validateSketch';
import { createRoofError } from '../roofErrors';

const MINIMUM_SLOPE = 1;
const MAXIMUM_SLOPE = 85;
const MAXIMUM_OVERHANG_MM = 10_000;

/** `slope` is in degrees. */
export function validateRoofSlope(slope: number): void {
  if (slope < MINIMUM_SLOPE || slope > MAXIMUM_SLOPE) {
    throw createRoofError(
      'slopeOutOfRange',
      `slope must be from ${MINIMUM_SLOPE} to ${MAXIMUM_SLOPE}, received ${slope}`,
      { minimum: MINIMUM_SLOPE, maximum: MAXIMUM_SLOPE },
    );
  }
}

export function validateOverhang(overhang: number): void {
  if (overhang < 0 || overhang > MAXIMUM_OVERHANG_MM) {
    throw createRoofError(
      'overhangOutOfRange',
      `overhang must be from 0 to ${MAXIMUM_OVERHANG_MM}, received ${overhang}`,
      { maximum: { lengthMm: MAXIMUM_OVERHANG_MM } },
    );
  }
}

export function validateFootprintRoof(roof: FootprintRoof): void {
  const { boundary, slopes, overhangs } = roof;
  validateSketch(boundary);
  const hasValuePerEdge = boundary.every(
    ({ length }, index) => slopes[index]?.length === length && overhangs[index]?.length === length,
  );
  if (!hasValuePerEdge) {
    throw createModelError(
      'valueOutOfRange',
      `slopes and overhangs of roof "${roof.id}" must have one value for each edge`,
    );
  }
  [roof.slope, ...slopes.flat()].filter(slope => slope !== null).forEach(validateRoofSlope);
  [roof.overhang, ...overhangs.flat()].forEach(validateOverhang);
}
