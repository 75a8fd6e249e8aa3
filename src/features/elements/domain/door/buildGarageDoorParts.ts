import { expandBounds2 } from '#shared/domain/geometry';
import type { FillingPart, FillingShape } from '../filling/FillingPart';

const SECTION_HEIGHT_MM = 525;
const SECTION_THICKNESS_MM = 42;
const GROOVE_HEIGHT_MM = 16;

/** A sectional door at the face of the wall that it opens to. Grooves separate its sections. */
export function buildGarageDoorParts(shape: FillingShape): FillingPart[] {
  const { width, height, frameWidth, frameDepth } = shape;
  const maxZ = shape.wallThickness / 2;
  const thickness = Math.min(SECTION_THICKNESS_MM, frameDepth);
  const outline = { minX: -width / 2, minY: 0, maxX: width / 2, maxY: height };
  const opening = { ...expandBounds2(outline, -frameWidth), minY: 0 };
  const sectionCount = Math.max(1, Math.round(opening.maxY / SECTION_HEIGHT_MM));
  const pitch = (opening.maxY + GROOVE_HEIGHT_MM) / sectionCount;
  const createStrip = (minY: number, maxY: number, inset: number): FillingPart => ({
    role: 'leaf',
    slot: 'leaf',
    outline: { ...opening, minY, maxY },
    minZ: maxZ - thickness + inset,
    maxZ: maxZ - inset,
  });
  const bottoms = Array.from({ length: sectionCount }, (_value, index) => index * pitch);
  return [
    { role: 'frame', slot: 'frame', outline, holes: [opening], minZ: maxZ - frameDepth, maxZ },
    ...bottoms.map(y => createStrip(y, y + pitch - GROOVE_HEIGHT_MM, thickness / 10)),
    ...bottoms.slice(1).map(y => createStrip(y - GROOVE_HEIGHT_MM, y, thickness / 3)),
  ];
}
