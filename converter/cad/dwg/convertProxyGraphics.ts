import {
  GraphicsType,
  ProxyCircle,
  ProxyCircularArc,
  ProxyModelTransform,
  ProxyPolygon,
  ProxyPolyline,
  ProxyShell,
} from '@node-projects/acad-ts';
import type { IProxyGeometry, Matrix4 } from '@node-projects/acad-ts';
import { composeTransforms, getObjectFrame } from '#features/underlays/domain/flatten';
import type { DrawableShape, SourceShape, Transform3 } from '#features/underlays/domain/flatten';
import {
  convertToLocalPoint,
  FULL_TURN,
  getVectorAngle,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import { UNSUPPORTED_SHAPE } from '../sharedShapes';

/** Visible graphics that acad-ts does not decode, or that have no conversion here. */
const UNSUPPORTED_TYPES = [
  GraphicsType.CirclePt3,
  GraphicsType.CircularArc3Pt,
  GraphicsType.LwPolyine,
  GraphicsType.Mesh,
  GraphicsType.Text,
  GraphicsType.Text2,
  GraphicsType.UnicodeText,
  GraphicsType.UnicodeText2,
];

/** Converts the picture that a program saves with a custom object, such as a wall or a door. */
export function convertProxyGraphics(geometries: readonly IProxyGeometry[]): SourceShape[] {
  const shapes: SourceShape[] = [];
  const transforms: Transform3[] = [];
  for (const geometry of geometries) {
    const shape = convertProxyGeometry(geometry);
    if (shape) {
      shapes.push({
        kind: 'transformed',
        shape,
        transform: composeTransforms(WORLD_FRAME, ...transforms),
      });
    } else if (geometry instanceof ProxyModelTransform) {
      transforms.push(convertMatrix(geometry.matrix));
    } else if (geometry.graphicsType === GraphicsType.PopModelTransform) {
      transforms.pop();
    }
  }
  const isComplete =
    shapes.length > 0 &&
    !geometries.some(({ graphicsType }) => UNSUPPORTED_TYPES.includes(graphicsType));
  return isComplete ? shapes : [...shapes, UNSUPPORTED_SHAPE];
}

function convertProxyGeometry(geometry: IProxyGeometry): DrawableShape | undefined {
  if (geometry instanceof ProxyPolyline) {
    return { kind: 'lines', points: geometry.points, isClosed: geometry instanceof ProxyPolygon };
  }
  if (geometry instanceof ProxyShell) {
    const faces = geometry.faces.map(face => face.map(index => index + 1));
    return { kind: 'faces', vertices: geometry.vertices, faces };
  }
  return geometry instanceof ProxyCircle || geometry instanceof ProxyCircularArc
    ? convertArc(geometry)
    : undefined;
}

function convertArc(arc: ProxyCircle | ProxyCircularArc): DrawableShape {
  const { normal, radius } = arc;
  const frame = getObjectFrame(normal);
  const isCircle = arc instanceof ProxyCircle;
  const startAngle = isCircle
    ? 0
    : getVectorAngle(convertToLocalPoint(frame, arc.startVectorDirection));
  const endAngle = startAngle + (isCircle ? FULL_TURN : arc.sweepAngle);
  return {
    kind: 'arc',
    normal,
    radius,
    centre: convertToLocalPoint(frame, arc.center),
    startAngle,
    endAngle,
  };
}

function convertMatrix(matrix: Matrix4): Transform3 {
  const [xAxis, yAxis, zAxis, origin] = [0, 1, 2, 3].map(column => ({
    x: matrix.get(0, column),
    y: matrix.get(1, column),
    z: matrix.get(2, column),
  }));
  return { origin, xAxis, yAxis, zAxis };
}
