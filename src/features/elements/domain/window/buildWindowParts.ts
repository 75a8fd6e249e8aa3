import { expandBounds2, type Bounds2 } from '#shared/domain/geometry';
import { createGlassParts, divideIntoColumns } from '../filling/FillingPart';
import type { FillingPart, FillingShape } from '../filling/FillingPart';
import { buildSlidingSashes } from '../filling/slidingSashes';
import { buildGlazingBars } from './buildGlazingBars';

const SILL_PROJECTION_MM = 30;
const SILL_THICKNESS_MM = 25;
const SASH_DEPTH_RATIO = 2 / 3;
const HANDLE_LENGTH_MM = 120;
const HANDLE_PROJECTION_MM = 35;

/** The frame stands on the sill, on the wall's centre line. */
export function buildWindowParts(shape: FillingShape): FillingPart[] {
  const { style, width, height, frameWidth, frameDepth } = shape;
  const outline = { minX: -width / 2, minY: SILL_THICKNESS_MM, maxX: width / 2, maxY: height };
  const lightCount = style.operation === 'sliding' ? 1 : Math.max(1, style.leafCount);
  const lights = divideIntoColumns(expandBounds2(outline, -frameWidth), lightCount, frameWidth);
  const frame: FillingPart = {
    role: 'frame',
    slot: 'frame',
    outline,
    holes: lights,
    minZ: -frameDepth / 2,
    maxZ: frameDepth / 2,
  };
  const sashes = style.leafCount > 0 ? buildSashes(shape, frame, lights) : [];
  const panes = (sashes.length > 0 ? sashes : [frame]).flatMap(createGlassParts);
  return [
    buildSillPart(shape),
    frame,
    ...sashes,
    ...panes,
    ...panes.flatMap(pane => buildGlazingBars(pane, shape)),
    ...sashes.slice(0, 1).map(sash => buildHandlePart(sash, frameWidth)),
  ];
}

function buildSashes(
  { style, frameWidth }: FillingShape,
  frame: FillingPart,
  lights: readonly Bounds2[],
): FillingPart[] {
  if (style.operation === 'sliding') {
    return buildSlidingSashes(frame, lights[0], { slot: 'frame', stileWidth: frameWidth });
  }
  return lights.map((light): FillingPart => ({
    role: 'leaf',
    slot: 'frame',
    outline: light,
    holes: [expandBounds2(light, -frameWidth)],
    minZ: frame.minZ * SASH_DEPTH_RATIO,
    maxZ: frame.maxZ * SASH_DEPTH_RATIO,
  }));
}

function buildSillPart({ width, wallThickness }: FillingShape): FillingPart {
  const maxZ = wallThickness / 2 + SILL_PROJECTION_MM;
  const outline = { minX: -width / 2, minY: 0, maxX: width / 2, maxY: SILL_THICKNESS_MM };
  return { role: 'sill', slot: 'frame', outline, minZ: -maxZ, maxZ };
}

function buildHandlePart({ outline, maxZ }: FillingPart, stileWidth: number): FillingPart {
  const middleY = (outline.minY + outline.maxY) / 2;
  const length = Math.min(HANDLE_LENGTH_MM, middleY - outline.minY);
  return {
    role: 'handle',
    slot: 'hardware',
    outline: {
      minX: outline.maxX - (2 * stileWidth) / 3,
      minY: middleY - length / 2,
      maxX: outline.maxX - stileWidth / 3,
      maxY: middleY + length / 2,
    },
    minZ: maxZ,
    maxZ: maxZ + HANDLE_PROJECTION_MM,
  };
}
