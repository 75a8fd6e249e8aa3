import { expandBounds2 } from '#shared/domain/geometry';
import { createGlassParts, divideIntoColumns } from '../filling/FillingPart';
import type { FillingPart, FillingShape } from '../filling/FillingPart';
import { buildGarageDoorParts } from './buildGarageDoorParts';
import { buildSlidingDoorParts } from './buildSlidingDoorParts';

const LEAF_THICKNESS_MM = 44;
const STILE_WIDTH_MM = 110;

// Drawings have no line between flush faces of one material, so these two keep the leaves distinct.
const LEAF_GAP_MM = 2;
const FRAME_PROJECTION_MM = 10;

/** In mm. `backset` is the distance from the leaf's edge to the spindle. */
const HANDLE = { height: 1050, backset: 55 };
const PLATE = { width: 40, height: 170, thickness: 10 };
const LEVER = { length: 130, height: 20, projection: 50 };

export function buildDoorParts(shape: FillingShape): FillingPart[] {
  switch (shape.style.operation) {
    case 'sliding':
      return buildSlidingDoorParts(shape);
    case 'overhead':
      return buildGarageDoorParts(shape);
    default:
      return buildHingedDoorParts(shape);
  }
}

/** The leaves are flush with the face of the wall that the door opens to. */
function buildHingedDoorParts(shape: FillingShape): FillingPart[] {
  const { style, width, height, frameWidth, frameDepth } = shape;
  const maxZ = shape.wallThickness / 2;
  const outline = { minX: -width / 2, minY: 0, maxX: width / 2, maxY: height };
  const clearOpening = { ...expandBounds2(outline, -frameWidth), minY: 0 };
  const leaves = divideIntoColumns(clearOpening, style.leafCount, LEAF_GAP_MM).map(
    (leafOutline): FillingPart => ({
      role: 'leaf',
      slot: 'leaf',
      outline: leafOutline,
      minZ: maxZ - Math.min(LEAF_THICKNESS_MM, frameDepth),
      maxZ,
    }),
  );
  return [
    {
      role: 'frame',
      slot: 'frame',
      outline,
      holes: [clearOpening],
      minZ: maxZ - frameDepth,
      maxZ: maxZ + FRAME_PROJECTION_MM,
    },
    ...(style.slots.includes('glass') ? leaves.flatMap(glazeLeaf) : leaves),
    ...buildHandleParts(leaves[0]),
  ];
}

function glazeLeaf(leaf: FillingPart): FillingPart[] {
  const { minX, minY, maxX, maxY } = leaf.outline;
  const stileWidth = Math.min(STILE_WIDTH_MM, (maxX - minX) / 4, (maxY - minY) / 4);
  const hole = { ...expandBounds2(leaf.outline, -stileWidth), minY: minY + 2 * stileWidth };
  const glazedLeaf = { ...leaf, holes: [hole] };
  return [glazedLeaf, ...createGlassParts(glazedLeaf)];
}

/** Returns a plate and a lever on each side, or nothing if the leaf is too small for them. */
function buildHandleParts({ outline, minZ, maxZ }: FillingPart): FillingPart[] {
  if (Math.min(outline.maxX - outline.minX, outline.maxY) < 2 * PLATE.height) {
    return [];
  }
  const x = outline.maxX - HANDLE.backset;
  const y = Math.min(HANDLE.height, outline.maxY / 2);
  const plate = {
    minX: x - PLATE.width / 2,
    minY: y + PLATE.width - PLATE.height,
    maxX: x + PLATE.width / 2,
    maxY: y + PLATE.width,
  };
  const lever = expandBounds2(
    { minX: x - LEVER.length, minY: y, maxX: x, maxY: y },
    LEVER.height / 2,
  );
  return [
    { outline: plate, minZ: maxZ, maxZ: maxZ + PLATE.thickness },
    { outline: lever, minZ: maxZ + PLATE.thickness, maxZ: maxZ + LEVER.projection },
    { outline: plate, minZ: minZ - PLATE.thickness, maxZ: minZ },
    { outline: lever, minZ: minZ - LEVER.projection, maxZ: minZ - PLATE.thickness },
  ].map(box => ({ role: 'handle', slot: 'hardware', ...box }));
}
