import type { ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  INFINITE_BOUNDS,
  mergeBounds2,
} from '#shared/domain/geometry';
import type { Bounds2 } from '#shared/domain/geometry';
import { getPlanBounds, getPoseTransform, IDENTITY_POSE, transformPlan } from '../../domain';
import type { ScanPose } from '../../domain';
import type { PendingScan } from '../placement/placeScan';
import { listModelWalls } from '../placement/StoreyContext';

const CLEARANCE_MM = 1500;

interface PlacementProposal {
  readonly pose: ScanPose;
  /** Shows the scan together with the walls of its level. */
  readonly viewBounds: Bounds2;
}

/** The scan starts at the project's origin, or to the right of the walls that its level has. */
export function proposePlacement(
  model: ModelReader,
  { plan, options }: PendingScan,
): PlacementProposal {
  const walls = listModelWalls(model, options.levelId, INFINITE_BOUNDS);
  const wallBounds = calculateBounds2(walls.flatMap(({ curve }) => [curve.start, curve.end]));
  const { minX, minY } = getPlanBounds(plan);
  const origin = {
    x: Math.round(wallBounds.maxX + CLEARANCE_MM - minX),
    y: Math.round(wallBounds.minY - minY),
  };
  const pose = walls.length > 0 ? { ...IDENTITY_POSE, origin } : IDENTITY_POSE;
  const scanBounds = getPlanBounds(transformPlan(plan, getPoseTransform(pose)));
  return { pose, viewBounds: expandBounds2(mergeBounds2(wallBounds, scanBounds), CLEARANCE_MM) };
}
