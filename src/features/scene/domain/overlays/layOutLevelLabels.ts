import type { Size } from '#features/canvas/domain';
import type { Camera, Level } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { projectPoint } from '../camera/cameraProjection';
import type { LevelOutline } from './levelOutlines';

// In screen points.
export const LEVEL_LABEL_HEIGHT = 44;
const CORNER_OFFSET = 96;
const EDGE_MARGIN = 8;

interface LevelLabel {
  readonly level: Level;
  /** The middle of the label's left side. */
  readonly x: number;
  readonly y: number;
}

/**
 * Puts each label at the leftmost corner of its outline. `outlines` run from the lowest level. A
 * label moves up to clear the one below, and is left out if that would take it off its outline.
 */
export function layOutLevelLabels(
  outlines: readonly LevelOutline[],
  camera: Camera,
  size: Size,
): LevelLabel[] {
  const labels: LevelLabel[] = [];
  let maximumY = Infinity;
  for (const { level, corners } of outlines) {
    const projectedCorners = corners.flatMap(point => projectPoint(camera, size, point) ?? []);
    const corner = findMinimumBy(projectedCorners, point => point.x);
    if (corner && corner.y - maximumY < LEVEL_LABEL_HEIGHT) {
      const y = Math.min(corner.y, maximumY);
      labels.push({ level, x: Math.max(EDGE_MARGIN, corner.x - CORNER_OFFSET), y });
      maximumY = y - LEVEL_LABEL_HEIGHT;
    }
  }
  return labels;
}
