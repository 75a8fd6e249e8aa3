import {
  Arc,
  Circle,
  Ellipse,
  Face3D,
  Line,
  LwPolyline,
  Mesh,
  MLine,
  Point,
  PolyfaceMesh,
  PolygonMesh,
  Polyline,
  Solid,
  Spline,
  Vertex,
  type Entity,
} from '@node-projects/acad-ts';
import type { SourceShape } from '#features/underlays/domain/flatten';
import { FULL_TURN } from '#shared/domain/geometry';
import { convertPolyline } from '../convertPolyline';
import { hasFlag } from '../hasFlag';
import { CLOSED_MULTILINE_FLAG, createFace } from '../sharedShapes';

/** By knot parametrization: chord, square root and uniform. */
const CHORD_EXPONENTS = [1, 0.5, 0];

export function convertCurve(entity: Entity): SourceShape | undefined {
  if (entity instanceof Line) {
    return { kind: 'lines', points: [entity.startPoint, entity.endPoint] };
  }
  if (entity instanceof Point) {
    return { kind: 'point', position: entity.location };
  }
  if (entity instanceof Circle) {
    const { center: centre, radius, normal } = entity;
    const [startAngle, endAngle] =
      entity instanceof Arc ? [entity.startAngle, entity.endAngle] : [0, FULL_TURN];
    return { kind: 'arc', centre, radius, normal, startAngle, endAngle };
  }
  if (entity instanceof Ellipse) {
    const { center: centre, majorAxisEndPoint: majorAxis, radiusRatio: axisRatio } = entity;
    const { normal, startParameter, endParameter } = entity;
    return { kind: 'ellipse', centre, majorAxis, axisRatio, normal, startParameter, endParameter };
  }
  if (entity instanceof Spline) {
    const { degree, controlPoints, knots, weights } = entity;
    const { fitPoints, startTangent, endTangent, isClosed } = entity;
    const chordExponent = CHORD_EXPONENTS[entity.knotParametrization];
    const fitData = { fitPoints, startTangent, endTangent, isClosed, chordExponent };
    return { kind: 'spline', degree, controlPoints, knots, weights, ...fitData };
  }
  if (entity instanceof LwPolyline) {
    return convertLightweightPolyline(entity);
  }
  if (entity instanceof Polyline) {
    return convertVertexPolyline(entity);
  }
  return entity instanceof MLine ? convertMultiline(entity) : undefined;
}

export function convertSurface(entity: Entity): SourceShape | undefined {
  if (entity instanceof Solid || entity instanceof Face3D) {
    const corners = [
      entity.firstCorner,
      entity.secondCorner,
      entity.thirdCorner,
      entity.fourthCorner,
    ];
    return entity instanceof Solid
      ? { kind: 'solid', corners, normal: entity.normal }
      : createFace(corners, entity.flags);
  }
  if (entity instanceof Mesh) {
    const faces = entity.faces.map(face => face.map(index => index + 1));
    return { kind: 'faces', vertices: entity.vertices, faces };
  }
  return undefined;
}

function convertLightweightPolyline(polyline: LwPolyline): SourceShape {
  const { normal, elevation, isClosed, constantWidth } = polyline;
  const vertices = polyline.vertices.map(({ location: { x, y }, bulge, startWidth, endWidth }) => ({
    x,
    y,
    bulge,
    startWidth: startWidth || constantWidth,
    endWidth: endWidth || constantWidth,
  }));
  return { kind: 'polyline', normal, elevation, isClosed, vertices };
}

function convertVertexPolyline(polyline: Polyline): SourceShape {
  const faces = polyline instanceof PolyfaceMesh ? Array.from(polyline.faces) : [];
  const mesh = polyline instanceof PolygonMesh ? polyline : undefined;
  return convertPolyline({
    flags: polyline.flags,
    normal: polyline.normal,
    elevation: polyline.elevation,
    vertices: Array.from(polyline.vertices)
      .filter(vertex => vertex instanceof Vertex)
      .map(({ location: { x, y, z }, bulge, startWidth, endWidth, flags }) => {
        return { x, y, z, bulge, startWidth, endWidth, flags };
      }),
    faces: faces.map(face => [face.index1, face.index2, face.index3, face.index4]),
    columnCount: mesh?.nVertexCount ?? 0,
    smoothColumnCount: mesh?.nSmoothSurfaceDensity ?? 0,
  });
}

function convertMultiline({ vertices, flags }: MLine): SourceShape {
  return {
    kind: 'multiline',
    vertices: vertices.map(({ position, miter, segments }) => ({
      position,
      mitre: miter,
      offsets: segments.map(({ parameters }) => parameters[0] ?? 0),
    })),
    isClosed: hasFlag(flags, CLOSED_MULTILINE_FLAG),
  };
}
