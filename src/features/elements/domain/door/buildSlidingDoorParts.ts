import { expandBounds2 } from '#shared/domain/geometry';
import { createGlassParts, type FillingPart, type FillingShape } from '../filling/FillingPart';
import { buildSlidingSashes } from '../filling/slidingSashes';

const STILE_WIDTH_MM = 70;
const PULL_PROJECTION_MM = 35;

/** The frame is on the wall's centre line. */
export function buildSlidingDoorParts({
  width,
  height,
  frameWidth,
  frameDepth,
}: FillingShape): FillingPart[] {
  const outline = { minX: -width / 2, minY: 0, maxX: width / 2, maxY: height };
  const opening = { ...expandBounds2(outline, -frameWidth), minY: 0 };
  const frame: FillingPart = {
    role: 'frame',
    slot: 'frame',
    outline,
    holes: [opening],
    minZ: -frameDepth / 2,
    maxZ: frameDepth / 2,
  };
  const stileWidth = Math.min(STILE_WIDTH_MM, width / 10, height / 10);
  const leaves = buildSlidingSashes(frame, opening, { slot: 'leaf', stileWidth });
  const pull: FillingPart = {
    role: 'handle',
    slot: 'hardware',
    outline: {
      minX: opening.minX + stileWidth / 3,
      minY: 0.43 * height,
      maxX: opening.minX + (2 * stileWidth) / 3,
      maxY: 0.57 * height,
    },
    minZ: leaves[0].maxZ,
    maxZ: leaves[0].maxZ + PULL_PROJECTION_MM,
  };
  return [frame, ...leaves, ...leaves.flatMap(createGlassParts), pull];
}
