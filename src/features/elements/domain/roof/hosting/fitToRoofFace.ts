import type { ModelReader, RoofHostedElement } from '#features/model/domain';
import { ignoreRuleError } from '#shared/domain/errors';
import {
  add2,
  getCurvePoint,
  getPlaneZ,
  isPointInRegion,
  subtract2,
} from '#shared/domain/geometry';
import type { Point3 } from '#shared/domain/geometry';
import { getRoofSite } from './getRoofSite';
import { validateRoofOpening } from './roofHostedBehaviour';
import { getRoofOpening } from './roofOpenings';

interface RoofFit {
  readonly element: RoofHostedElement;
  /** The opening, on the top of the roof. Empty if the element cannot be built. */
  readonly outline: readonly Point3[];
  readonly isValid: boolean;
}

const SHIFT_STEP_MM = 100;

/** Distances up the slope, the smallest first: 0, -100, 100, -200, … */
const SHIFTS_MM = Array.from(
  { length: 121 },
  (_value, index) => (index % 2 === 0 ? 1 : -1) * Math.ceil(index / 2) * SHIFT_STEP_MM,
);

const HEIGHT_RATIOS = [1, 0.75, 0.5];

/** Slides an element along the slope, and then lowers it, until it lies within its face. */
export function fitToRoofFace(draft: RoofHostedElement, model: ModelReader): RoofFit {
  for (const ratio of HEIGHT_RATIOS) {
    const element = ignoreRuleError(() =>
      slideOntoFace({ ...draft, height: ratio * draft.height }, model),
    );
    if (element) {
      return { element, outline: getOutline(element, model), isValid: true };
    }
  }
  return {
    element: draft,
    outline: ignoreRuleError(() => getOutline(draft, model)) ?? [],
    isValid: false,
  };
}

/** Throws a `RuleError` if no position is valid. */
function slideOntoFace(element: RoofHostedElement, model: ModelReader): RoofHostedElement {
  const { face, axis } = getRoofSite(element, model);
  const { ring } = getRoofOpening(element, model);
  const isInside = (distance: number): boolean => {
    const offset = subtract2(getCurvePoint(axis, 0, distance), element.point);
    return ring.every(point => isPointInRegion(add2(point, offset), face.region));
  };
  const shift = SHIFTS_MM.find(
    distance => isInside(distance - SHIFT_STEP_MM) && isInside(distance + SHIFT_STEP_MM),
  );
  const movedElement = { ...element, point: getCurvePoint(axis, 0, shift) };
  validateRoofOpening(movedElement, model);
  return movedElement;
}

function getOutline(element: RoofHostedElement, model: ModelReader): Point3[] {
  const { topPlane } = getRoofSite(element, model);
  return getRoofOpening(element, model).ring.map(point => ({
    ...point,
    z: getPlaneZ(topPlane, point),
  }));
}
