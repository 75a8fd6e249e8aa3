import type { Beam, ModelReader, RecordReader } from '#features/model/domain';
import {
  calculateBounds2,
  dot2,
  extrudeBounds,
  getDirection2,
  getVectorAngle,
  isPointInRegion,
  isPointInRegions,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  normalizeAngle,
  PARALLEL_TOLERANCE,
  scale2,
} from '#shared/domain/geometry';
import type { Region, Vector2 } from '#shared/domain/geometry';
import { getColumnLayout } from '../column/getColumnLayout';
import { findEndIndex } from '../findEndIndex';
import { getBeamBand, getBeamExtent, getBeamLayout, isBeamWithinExtent } from './getBeamLayout';
import type { BeamLayout } from './getBeamLayout';

/** The cosine of 150°. At a sharper turn, a mitre would be a long spike. */
const MINIMUM_MITRE_COSINE = -0.866;

interface BeamJoins {
  /** The outlines of the columns and beams at which the beam is cut back. */
  readonly supports: readonly Region[];
  /** For the start and the end: the unit normal, out of the beam, of a mitre with the next beam. */
  readonly mitreNormals: readonly (Vector2 | undefined)[];
}

export function getBeamJoins(beam: Beam, layout: BeamLayout, model: ModelReader): BeamJoins {
  const { baseElevation, topElevation } = getBeamExtent(layout, beam.baseLine);
  const bounds = extrudeBounds(
    calculateBounds2(getBeamBand(layout)[0]),
    baseElevation + JOIN_TOLERANCE_MM,
    topElevation - JOIN_TOLERANCE_MM,
  );
  const columnOutlines = model
    .searchElements(bounds, ['column'])

    .map(column => getColumnLayout(column, model))
    .filter(column => isBeamWithinExtent(layout, column.frame.origin, column))
    .map(column => [column.outline]);
  const otherBeams = model.searchElements(bounds, ['beam']).filter(other => other.id !== beam.id);
  const ends = beam.baseLine.map((point, endIndex) =>
    isPointInRegions(point, columnOutlines) ? {} : joinEnd(layout, endIndex, otherBeams, model),
  );
  return {
    supports: [...columnOutlines, ...ends.flatMap(({ support }) => (support ? [support] : []))],
    mitreNormals: ends.map(end => end.mitreNormal),
  };
}

interface EndJoin {
  readonly support?: Region;
  readonly mitreNormal?: Vector2;
}

/** An end stops at a beam that passes it, and is mitred with a single beam that ends there. */
function joinEnd(
  layout: BeamLayout,
  endIndex: number,
  otherBeams: readonly Beam[],
  records: RecordReader,
): EndJoin {
  const point = endIndex === 0 ? layout.curve.start : layout.curve.end;
  const outward = scale2(layout.direction, endIndex === 0 ? -1 : 1);
  const neighbours = otherBeams
    .map(other => ({ ...getBeamLayout(other, records), endIndex: findEndIndex(other, point) }))
    .filter(other => isBeamWithinExtent(layout, point, getBeamExtent(other, [point])));
  const arms = neighbours
    .filter(other => other.endIndex >= 0)
    .map(other => ({ other, direction: scale2(other.direction, other.endIndex === 0 ? 1 : -1) }));

  const passingBeam = neighbours.find(
    other =>
      other.endIndex < 0 &&
      isPointInRegion(point, getBeamBand(other)) &&
      !isEndingIn(other, layout),
  );
  if (passingBeam) {
    return { support: getBeamBand(passingBeam) };
  }
  const hasArm = (direction: Vector2): boolean =>
    arms.some(arm => isSamePoint2(arm.direction, direction));
  // Of two pairs of beams that cross, the one at the smaller angle continues.
  const continuedArm = arms.find(
    ({ direction }) =>
      hasArm(scale2(direction, -1)) &&
      (!hasArm(outward) || getLineAngle(direction) < getLineAngle(outward)),
  );
  if (continuedArm) {
    return { support: getBeamBand(continuedArm.other, layout.profile.width) };
  }
  return arms.length === 1 && dot2(outward, arms[0].direction) > MINIMUM_MITRE_COSINE
    ? { mitreNormal: getDirection2(scale2(outward, -1), arms[0].direction) }
    : {};
}

/** Opposite directions have the same angle, in [0, π). */
function getLineAngle(direction: Vector2): number {
  return normalizeAngle(2 * getVectorAngle(direction) + PARALLEL_TOLERANCE) / 2;
}

/** Two beams that end in each other would both be cut back, which leaves a gap. */
function isEndingIn({ curve }: BeamLayout, other: BeamLayout): boolean {
  return [curve.start, curve.end].some(point => isPointInRegion(point, getBeamBand(other)));
}
