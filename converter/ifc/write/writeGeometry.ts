import { IFC4 } from 'web-ifc';
import type { ExportedExtrusion, ExportedFaceSet } from '#features/ifc/domain';
import { findArc, getLength3, normalize3 } from '#shared/domain/geometry';
import type { Curve, Frame3, Point2, Point3 } from '#shared/domain/geometry';
import type { EntityWriter, Reference } from './EntityWriter';
import { createEnum, createReal } from './stepValues';

function listCoordinates(point: Point2 | Point3): IFC4.IfcReal[] {
  return ('z' in point ? [point.x, point.y, point.z] : [point.x, point.y]).map(createReal);
}

export function writePoint(writer: EntityWriter, point: Point2 | Point3): Reference {
  return writer.writeShared('IfcCartesianPoint', { Coordinates: listCoordinates(point) });
}

export function writeDirection(writer: EntityWriter, vector: Point2 | Point3): Reference {
  return writer.writeShared('IfcDirection', { DirectionRatios: listCoordinates(vector) });
}

export function writeFrame(writer: EntityWriter, { origin, xAxis, zAxis }: Frame3): Reference {
  return writer.writeShared('IfcAxis2Placement3D', {
    Location: writePoint(writer, origin),
    Axis: writeDirection(writer, zAxis),
    RefDirection: writeDirection(writer, xAxis),
  });
}

export function writePlacement(writer: EntityWriter, frame: Frame3, parent?: Reference): Reference {
  return writer.writeEntity('IfcLocalPlacement', {
    PlacementRelTo: parent,
    RelativePlacement: writeFrame(writer, frame),
  });
}

function writePolyline(writer: EntityWriter, points: readonly Point2[]): Reference {
  return writer.writeEntity('IfcPolyline', {
    Points: points.map(({ x, y }) => writePoint(writer, { x, y })),
  });
}

export function writeCurve(writer: EntityWriter, curve: Curve): Reference {
  const arc = findArc(curve);
  if (!arc) {
    return writePolyline(writer, [curve.start, curve.end]);
  }
  return writer.writeEntity('IfcTrimmedCurve', {
    BasisCurve: writer.writeEntity('IfcCircle', {
      Position: writer.writeEntity('IfcAxis2Placement2D', {
        Location: writePoint(writer, arc.centre),
      }),
      Radius: createReal(arc.radius),
    }),
    Trim1: [writePoint(writer, curve.start)],
    Trim2: [writePoint(writer, curve.end)],
    SenseAgreement: new IFC4.IfcBoolean(arc.sweepAngle > 0),
    MasterRepresentation: createEnum('CARTESIAN'),
  });
}

export function writeExtrusion(
  writer: EntityWriter,
  { frame, profile, vector }: ExportedExtrusion,
): Reference {
  const [outline, ...holes] = profile.map(ring => writePolyline(writer, [...ring, ring[0]]));
  return writer.writeEntity('IfcExtrudedAreaSolid', {
    SweptArea: writer.writeEntity(
      holes.length > 0 ? 'IfcArbitraryProfileDefWithVoids' : 'IfcArbitraryClosedProfileDef',
      { ProfileType: createEnum('AREA'), OuterCurve: outline, InnerCurves: holes },
    ),
    Position: writeFrame(writer, frame),
    ExtrudedDirection: writeDirection(writer, normalize3(vector)),
    Depth: createReal(getLength3(vector)),
  });
}

export function writeFaceSet(
  writer: EntityWriter,
  { points, faces, isClosed }: ExportedFaceSet,
): Reference {
  const createIndices = (loop: readonly number[]): IFC4.IfcPositiveInteger[] =>
    loop.map(index => new IFC4.IfcPositiveInteger(index + 1));
  const attributes = {
    Coordinates: writer.writeEntity('IfcCartesianPointList3D', {
      CoordList: points.map(point => point.map(createReal)),
    }),
    Closed: new IFC4.IfcBoolean(isClosed),
  };
  if (faces.every(loops => loops.length === 1 && loops[0].length === 3)) {
    return writer.writeEntity('IfcTriangulatedFaceSet', {
      ...attributes,
      CoordIndex: faces.map(([triangle]) => createIndices(triangle)),
    });
  }
  return writer.writeEntity('IfcPolygonalFaceSet', {
    ...attributes,
    Faces: faces.map(([outline, ...holes]) =>
      writer.writeEntity(
        holes.length > 0 ? 'IfcIndexedPolygonalFaceWithVoids' : 'IfcIndexedPolygonalFace',
        { CoordIndex: createIndices(outline), InnerCoordIndices: holes.map(createIndices) },
      ),
    ),
  });
}
