import type { FamilyType, RecordReader } from '#features/model/domain';
import { createPolygon, createPolylines } from '#shared/domain/display-list';
import type { Primitive } from '#shared/domain/display-list';
import type { Point2 } from '#shared/domain/geometry';
import { createSymbolStroke } from '../createSymbolStroke';
import { buildDoorParts } from '../door/buildDoorParts';
import type { ElementSolid } from '../ElementDefinition';
import { getSilhouette } from '../mesh/meshGeometry';
import { buildWindowParts } from '../window/buildWindowParts';
import {
  createFillingShape,
  getPartRegion,
  type FillingPart,
  type FillingShape,
} from './FillingPart';
import { buildImportedParts } from './importedFillings';
import { resolveFillingType } from './readFillingType';
import { createSlideArrow } from './slidingSashes';

const NOMINAL_WALL_THICKNESS_MM = 200;
const STROKE = createSymbolStroke({ scale: 100 }, 'fine');

/** Draws a type from the side that it opens to, in mm: x from its centre and y up from its sill. */
export function drawFillingElevation(type: FamilyType, records: RecordReader): Primitive[] {
  const values = resolveFillingType(type, records);
  const shape = createFillingShape(values, { ...values, wallThickness: NOMINAL_WALL_THICKNESS_MM });
  const importedParts = buildImportedParts(type, records, shape);
  if (importedParts) {
    return drawImportedParts(importedParts, records);
  }
  const parts = values.style.category === 'door' ? buildDoorParts(shape) : buildWindowParts(shape);
  const openingMarks = listOpeningMarks(shape, parts);
  const faces = parts
    .sort((a, b) => a.maxZ - b.maxZ)
    .map(part => {
      const assignment = type.materials.find(({ slot }) => slot === part.slot);
      const colour = assignment
        ? records.getRecord('materials', assignment.materialId).colour
        : 'paper';
      return createPolygon(getPartRegion(part), { stroke: STROKE, fill: { colour } });
    });
  return [...faces, createPolylines(openingMarks, { ...STROKE, opacity: 0.45 })];
}

function drawImportedParts(parts: ElementSolid[], records: RecordReader): Primitive[] {
  return parts
    .sort((a, b) => a.solid.bounds.maxZ - b.solid.bounds.maxZ)
    .flatMap(part => {
      const fill = { colour: records.getRecord('materials', part.materialId).colour };
      return getSilhouette(part).map(region => createPolygon(region, { stroke: STROKE, fill }));
    });
}

function listOpeningMarks(
  { style, width, height }: FillingShape,
  parts: readonly FillingPart[],
): Point2[][] {
  switch (style.operation) {
    case 'sliding':
      return createSlideArrow(width, height / 2);
    case 'overhead':
      return [];
    default:
      return parts.filter(part => part.role === 'leaf').map(getOpeningMark);
  }
}

/** Returns the triangle whose apex is at the hinge. A second leaf is hinged at the other jamb. */
function getOpeningMark({ outline, holes }: FillingPart, leafIndex: number): Point2[] {
  const { minX, minY, maxX, maxY } = holes?.[0] ?? outline;
  const [hingeX, latchX] = leafIndex === 0 ? [minX, maxX] : [maxX, minX];
  return [
    { x: latchX, y: minY },
    { x: hingeX, y: (minY + maxY) / 2 },
    { x: latchX, y: maxY },
  ];
}
