import { listLevels } from '#features/model/domain';
import type { CameraView, Id, Level, RecordReader } from '#features/model/domain';
import {
  expandBounds2,
  getBoundsCorners,
  type Bounds3,
  type Point3,
} from '#shared/domain/geometry';
import { createMeshPart, NODE_NAMES, type MeshPart } from '../mesh/MeshPart';

const MARGIN_MM = 800;

export interface LevelOutline {
  readonly level: Level;
  readonly corners: readonly Point3[];
}

/** Returns a rectangle around `bounds` for each level that `view` shows. */
export function listLevelOutlines(
  records: RecordReader,
  { shouldShowLevels, sectionBox }: CameraView,
  bounds: Bounds3,
): LevelOutline[] {
  if (!shouldShowLevels) {
    return [];
  }
  const corners = getBoundsCorners(expandBounds2(bounds, MARGIN_MM));
  return listLevels(records)
    .filter(
      ({ elevation }) =>
        !sectionBox || (sectionBox.minZ <= elevation && elevation <= sectionBox.maxZ),
    )
    .map(level => ({ level, corners: corners.map(corner => ({ ...corner, z: level.elevation })) }));
}

export function buildLevelPart(
  { level, corners }: LevelOutline,
  selectedIds: readonly Id[],
  origin: Point3,
): MeshPart {
  const nodeName = selectedIds.includes(level.id) ? NODE_NAMES.highlightEdges : NODE_NAMES.levels;
  const points = corners.flatMap((corner, index) => [
    corner,
    corners[(index + 1) % corners.length],
  ]);
  return createMeshPart(nodeName, { points }, origin);
}
