import {
  addScaled2,
  getCurvePoint,
  getDirection2,
  getDistance2,
  intersectExtendedCurves,
  projectOntoCurve,
  roundToStep,
  type Point2,
} from '#shared/domain/geometry';
import { findAngleGuide } from './findAngleGuide';
import { findPointSnap } from './findPointSnap';
import { findExtensionGuide, listAlignmentGuides } from './inferredGuides';
import { findClosestPoint, listClosestLines } from './nearbyLines';
import type { Snap, SnapGuide, SnapLine, SnapQuery } from './Snap';

/** Two perpendicular guides, each within the tolerance, cross within this multiple of it. */
const CROSSING_TOLERANCE_FACTOR = 1.5;

/** Prefers a point of the model, then the crossing of two guides, then one guide, then a step. */
export function findSnap(query: SnapQuery): Snap {
  const lines = listClosestLines(query, query.point, query.toleranceMm);
  const pointSnap = findPointSnap(query, lines);
  if (pointSnap) {
    return pointSnap;
  }
  const [guide, ...otherGuides] = listGuides(query, lines);
  if (!guide) {
    return query.lengthStep > 0
      ? { point: roundFreePoint(query), causes: [{ name: 'lengthStep' }] }
      : { point: query.point, causes: [] };
  }
  for (const otherGuide of otherGuides) {
    const crossings = intersectExtendedCurves(guide.curve, otherGuide.curve);
    const point = findClosestPoint(
      crossings,
      query.point,
      query.toleranceMm * CROSSING_TOLERANCE_FACTOR,
    );
    if (point) {
      return { point, causes: [guide, otherGuide] };
    }
  }
  return { point: roundAlongGuide(query, guide), causes: [guide] };
}

/** Returns the guides within the tolerance, in descending priority. */
function listGuides(query: SnapQuery, lines: readonly SnapLine[]): SnapGuide[] {
  const angleGuide = findAngleGuide(query);
  const rightAngleGuide = angleGuide?.name === 'rightAngle' ? angleGuide : undefined;
  return [
    rightAngleGuide,
    ...listLineGuides(query, lines),
    findExtensionGuide(query),
    rightAngleGuide ? undefined : angleGuide,
    ...listAlignmentGuides(query, rightAngleGuide),
  ].filter(guide => guide !== undefined);
}

/** Drawn lines come before the centre and base lines inside a wall, which the user cannot see. */
function listLineGuides({ enabledKinds }: SnapQuery, lines: readonly SnapLine[]): SnapGuide[] {
  const isHidden = ({ kind }: SnapLine): boolean => kind === 'centreLine' || kind === 'baseLine';
  return [...lines.filter(line => !isHidden(line)), ...lines.filter(isHidden)].flatMap(
    ({ kind, curve }) => {
      const name = kind === 'datum' ? 'datum' : 'nearest';
      return enabledKinds.includes(name) ? { name, curve } : [];
    },
  );
}

function roundAlongGuide({ point, anchor, lengthStep }: SnapQuery, { curve }: SnapGuide): Point2 {
  const origin = anchor && !curve.bulge ? projectOntoCurve(curve, anchor).distanceAlong : 0;
  const { distanceAlong } = projectOntoCurve(curve, point);
  return getCurvePoint(curve, origin + roundToStep(distanceAlong - origin, lengthStep));
}

function roundFreePoint({ point, anchor, isOppositeCorner, lengthStep }: SnapQuery): Point2 {
  if (anchor && !isOppositeCorner) {
    return addScaled2(
      anchor,
      getDirection2(anchor, point),
      roundToStep(getDistance2(anchor, point), lengthStep),
    );
  }
  const { x, y } = anchor ?? { x: 0, y: 0 };
  return {
    x: x + roundToStep(point.x - x, lengthStep),
    y: y + roundToStep(point.y - y, lengthStep),
  };
}
