import { getOpeningPlacement, listHostedElements } from '#features/elements/domain';
import type { Id, ModelReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  convertToRadians,
  dot2,
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  getDirection2,
  getDistance2,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { getPlanBounds, listOpenings, type ScanPlan } from '../../domain';
import { listModelWalls } from '../placement/StoreyContext';

const MINIMUM_PARALLEL_COSINE = Math.cos(convertToRadians(5));

interface DoorAlignment {
  /** The centre of a scanned door. */
  readonly source: Point2;
  /** The centre of a door of the model, on the face that the scanned room adjoins. */
  readonly target: Point2;
}

/** Two rooms that share a door meet there. `plan` is in model coordinates. */
export function findDoorAlignment(
  model: ModelReader,
  levelId: Id,
  plan: ScanPlan,
  toleranceMm: number,
): DoorAlignment | undefined {
  const modelDoors = listModelWalls(model, levelId, getPlanBounds(plan))
    .flatMap(wall => listHostedElements(model, wall.id))
    .filter(element => element.category !== 'window')
    .map(element => getOpeningPlacement(element, model));
  const alignments = listOpenings(plan)
    .filter(opening => opening.type !== 'window')
    .flatMap(({ curve }) =>
      modelDoors.flatMap(({ centreLine, host }) => {
        const cosine = dot2(
          getDirection2(curve.start, curve.end),
          getDirection2(centreLine.start, centreLine.end),
        );
        const faceOffset = (-Math.sign(cosine) * host.thickness) / 2;
        const source = getCurveMidpoint(curve);
        const target = getCurvePoint(centreLine, getCurveLength(centreLine) / 2, faceOffset);
        const isNear = getDistance2(source, target) <= toleranceMm;
        return isNear && Math.abs(cosine) >= MINIMUM_PARALLEL_COSINE ? { source, target } : [];
      }),
    );
  return findMinimumBy(alignments, ({ source, target }) => getDistance2(source, target));
}
