import { LINE_WEIGHTS } from '#features/underlays/domain/flatten';
import type { SourceEntity, SourceShape } from '#features/underlays/domain/flatten';
import type { Point3 } from '#shared/domain/geometry';
import { createFace, createGraphicsInsert, UNSUPPORTED_SHAPE } from '../sharedShapes';
import type { DxfRecord } from './DxfRecord';
import { readColour } from './DxfTables';
import type { EntityContext } from './EntityContext';
import { readDimension, readLeader, readMultileader } from './readAnnotations';
import {
  readArc,
  readEllipse,
  readLightweightPolyline,
  readMesh,
  readMultiline,
  readPolyline,
  readSpline,
} from './readCurves';
import { readHatch } from './readHatch';
import { readAttribute, readAttributeDefinition, readMtext, readText } from './readText';

export interface DxfEntity extends SourceEntity {
  readonly isInPaperSpace: boolean;
}

type ShapeReader = (record: DxfRecord, context: EntityContext) => SourceShape | SourceShape[];

const SHAPE_READERS: Record<string, ShapeReader | undefined> = {
  '3DFACE': record => createFace(readCorners(record), record.getNumber(70)),
  ACAD_TABLE: record =>
    createGraphicsInsert(record.getText(2), record.getPoint(10), record.getPoint(11)),
  ARC: readArc,
  ARC_DIMENSION: readDimension,
  ATTDEF: readAttributeDefinition,
  ATTRIB: readAttribute,
  CIRCLE: readArc,
  DIMENSION: readDimension,
  ELLIPSE: readEllipse,
  HATCH: readHatch,
  INSERT: readInsert,
  LARGE_RADIAL_DIMENSION: readDimension,
  LEADER: readLeader,
  LINE: record => ({ kind: 'lines', points: [record.getPoint(10), record.getPoint(11)] }),
  LWPOLYLINE: readLightweightPolyline,
  MESH: readMesh,
  MLEADER: readMultileader,
  MLINE: readMultiline,
  MTEXT: readMtext,
  MULTILEADER: readMultileader,
  POINT: record => ({ kind: 'point', position: record.getPoint(10) }),
  POLYLINE: readPolyline,
  SOLID: readSolid,
  SPLINE: readSpline,
  TEXT: record => readText(record),
  TRACE: readSolid,
};

export function readEntity(record: DxfRecord, context: EntityContext): DxfEntity {
  const type = record.type.toUpperCase();
  const isInvisible = record.getNumber(60) === 1;
  return {
    type,
    layerName: record.getText(8, '0'),
    colour: readColour(record),
    lineType: record.getText(6, 'BYLAYER'),
    lineTypeScale: record.getNumber(48, 1),
    lineWeight: record.getNumber(370, LINE_WEIGHTS.byLayer),
    isInPaperSpace: record.getNumber(67) === 1,
    shapes: isInvisible ? [] : [SHAPE_READERS[type]?.(record, context) ?? UNSUPPORTED_SHAPE].flat(),
    attributes:
      type === 'INSERT' && !isInvisible
        ? context.children.map(child => readEntity(child, { ...context, children: [] }))
        : undefined,
  };
}

/** A triangle can omit its fourth corner. */
function readCorners(record: DxfRecord): Point3[] {
  return [10, 11, 12, record.hasGroup(13) ? 13 : 12].map(code => record.getPoint(code));
}

function readSolid(record: DxfRecord): SourceShape {
  return { kind: 'solid', corners: readCorners(record), normal: record.getNormal() };
}

function readInsert(record: DxfRecord, { tables }: EntityContext): SourceShape {
  // CAD programs read a scale or a count of 0 as 1.
  const [x, y, z, columnCount, rowCount] = [41, 42, 43, 70, 71].map(
    code => record.getNumber(code) || 1,
  );
  return {
    kind: 'insert',
    blockName: record.getText(2),
    position: record.getPoint(10),
    normal: record.getNormal(),
    rotation: record.getAngle(50),
    scale: { x, y, z },
    array: {
      columnCount: Math.max(1, columnCount),
      rowCount: Math.max(1, rowCount),
      spacing: { x: record.getNumber(44), y: record.getNumber(45) },
    },
    clipBoundary: tables.findClipBoundary(record.getText(5)),
  };
}
