import {
  Hatch,
  Insert,
  ProxyEntity,
  SpatialFilter,
  TableEntity,
  UnknownEntity,
} from '@node-projects/acad-ts';
import type { CadDictionary, Color, Entity } from '@node-projects/acad-ts';
import { convertIndexedColour, convertTrueColour } from '#features/underlays/domain/flatten';
import type { SourceColour, SourceEntity, SourceShape } from '#features/underlays/domain/flatten';
import type { Ring } from '#shared/domain/geometry';
import { decodeEscapes } from '../decodeEscapes';
import { createClipBoundary, createGraphicsInsert, UNSUPPORTED_SHAPE } from '../sharedShapes';
import { convertAnnotation, type EntityContext } from './convertAnnotation';
import { convertCurve, convertSurface } from './convertGeometry';
import { convertHatch } from './convertHatch';
import { convertProxyGraphics } from './convertProxyGraphics';

export function convertColour(colour: Color): SourceColour {
  return colour.isTrueColor
    ? convertTrueColour(colour.trueColor)
    : convertIndexedColour(colour.index);
}

export function convertEntity(entity: Entity, context: EntityContext): SourceEntity {
  return {
    type: entity.objectName || 'ACAD_PROXY_ENTITY',
    layerName: decodeEscapes(entity.layer.name),
    colour: convertColour(entity.bookColor?.color ?? entity.color),
    lineType: entity.lineType.name,
    lineTypeScale: entity.lineTypeScale,
    lineWeight: entity.lineWeight,
    shapes: entity.isInvisible ? [] : [convertShapes(entity, context)].flat(),
    // The patch in patches/ stops acad-ts from applying the reference's transform to these.
    attributes:
      entity instanceof Insert && !entity.isInvisible
        ? Array.from(entity.attributes, attribute => convertEntity(attribute, context))
        : undefined,
  };
}

function convertShapes(entity: Entity, context: EntityContext): SourceShape | SourceShape[] {
  if (entity instanceof TableEntity) {
    return createGraphicsInsert(
      entity.block?.name ?? '',
      entity.insertPoint,
      entity.horizontalDirection,
    );
  }
  if (entity instanceof Insert) {
    return convertInsert(entity);
  }
  if (entity instanceof UnknownEntity || entity instanceof ProxyEntity) {
    return convertProxyGraphics(entity.proxyGeometries);
  }
  if (entity instanceof Hatch) {
    return convertHatch(entity);
  }
  return (
    convertCurve(entity) ??
    convertSurface(entity) ??
    convertAnnotation(entity, context) ??
    UNSUPPORTED_SHAPE
  );
}

function convertInsert(insert: Insert): SourceShape {
  return {
    kind: 'insert',
    blockName: insert.block?.name ?? '',
    position: insert.insertPoint,
    normal: insert.normal,
    rotation: insert.rotation,
    scale: { x: insert.xScale, y: insert.yScale, z: insert.zScale },
    array: {
      columnCount: Math.max(1, insert.columnCount),
      rowCount: Math.max(1, insert.rowCount),
      spacing: { x: insert.columnSpacing, y: insert.rowSpacing },
    },
    clipBoundary: findClipBoundary(insert),
  };
}

function findClipBoundary(insert: Insert): Ring | undefined {
  const filter = insert.xDictionary?.getEntry<CadDictionary>('ACAD_FILTER')?.getEntry('SPATIAL');
  // `displayBoundary` is DXF group 71, which switches the clipping on.
  if (!(filter instanceof SpatialFilter) || !filter.displayBoundary) {
    return undefined;
  }
  const [[a, c, e], [b, d, f]] = [0, 1].map(row =>
    [0, 1, 3].map(column => filter.inverseInsertTransform.get(row, column)),
  );
  return createClipBoundary(filter.boundaryPoints, { a, b, c, d, e, f });
}
