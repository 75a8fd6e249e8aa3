import type { CurtainWall, ModelReader, RecordReader, Wall } from '#features/model/domain';
import {
  calculateBounds2,
  cross2,
  dot2,
  expandBounds2,
  extrudeBounds,
  getCurveLength,
  getCurveTangent,
  getDirection2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../baseLine';
import { findEndIndex } from '../structure/findEndIndex';
import { getVerticalExtent } from '../verticalExtent';
import { getWallLayout } from '../wall/getWallLayout';
import { listGridPoints, readMullionProfiles } from './getCurtainGrid';

/** The cosine of 150°. At a sharper turn, a corner post would be longer than a bay. */
const MINIMUM_CORNER_COSINE = -0.866;

/** The sine of 15°. At a flatter angle, a wall runs beside the curtain wall and does not stop it. */
const MINIMUM_ABUTMENT_SINE = 0.26;

interface CurtainEnd {
  /** Where another curtain wall continues from this end: its first direction and its depth. */
  readonly corner?: { readonly direction: Vector2; readonly depth: number };
  /** From the end of the base line back to the face of a wall that it ends in. */
  readonly setback: number;
}

/** `outward` is the direction of the last bay, towards the end `point`. */
export function getCurtainEnd(
  model: ModelReader,
  wall: CurtainWall,
  point: Point2,
  outward: Vector2,
): CurtainEnd {
  const { baseElevation, topElevation } = getVerticalExtent(wall, model);
  const area = expandBounds2(calculateBounds2([point]), JOIN_TOLERANCE_MM);
  const neighbours = model
    .searchElements(
      extrudeBounds(area, baseElevation + JOIN_TOLERANCE_MM, topElevation - JOIN_TOLERANCE_MM),
      ['curtainWall', 'wall'],
    )
    .filter(other => other.id !== wall.id);
  const corners = neighbours
    .flatMap(other =>
      other.category === 'curtainWall' ? (findCorner(model, other, point) ?? []) : [],
    )
    .filter(({ direction }) => dot2(outward, direction) > MINIMUM_CORNER_COSINE);
  // Of three curtain walls at a point, the two in line share a post and the third stops at it.
  const corner =
    corners.length === 1
      ? corners[0]
      : corners.find(({ direction }) => isSamePoint2(direction, outward));
  const setbacks = corner ? [] : neighbours.map(other => getSetback(model, other, point, outward));
  return { corner, setback: Math.max(0, ...setbacks) };
}

function findCorner(
  records: RecordReader,
  other: CurtainWall,
  point: Point2,
): CurtainEnd['corner'] {
  const endIndex = findEndIndex(other, point);
  if (endIndex < 0) {
    return undefined;
  }
  const points = listGridPoints(other, records);
  const [first, second] = endIndex === 0 ? points : points.reverse();
  return {
    direction: getDirection2(first, second),
    depth: readMullionProfiles(other, records).border.depth,
  };
}

function getSetback(
  records: RecordReader,
  other: Wall | CurtainWall,
  point: Point2,
  outward: Vector2,
): number {
  const curve = getBaseLineCurve(other);
  const { centreOffset, thickness } =
    other.category === 'wall'
      ? getWallLayout(other, records)
      : { centreOffset: 0, thickness: readMullionProfiles(other, records).border.depth };
  const { distanceAlong, leftOffset } = projectOntoCurve(curve, point);
  const tangent = getCurveTangent(curve, distanceAlong);
  const sine = cross2(tangent, outward);
  const offset = leftOffset - centreOffset;
  if (
    Math.abs(offset) > thickness / 2 + JOIN_TOLERANCE_MM ||
    Math.abs(sine) < MINIMUM_ABUTMENT_SINE
  ) {
    return 0;
  }
  const setback = thickness / 2 / Math.abs(sine) + offset / sine;
  // A curtain wall that enters through the end of a wall would stop short of it, in the open.
  const isAlongFace = [distanceAlong, distanceAlong - setback * dot2(tangent, outward)].every(
    distance =>
      distance >= -JOIN_TOLERANCE_MM && distance <= getCurveLength(curve) + JOIN_TOLERANCE_MM,
  );
  return isAlongFace ? setback : 0;
}
