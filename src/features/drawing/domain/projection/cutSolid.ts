import { calculateBounds2, convertToLocalPoint, dot3 } from '#shared/domain/geometry';
import type { Point2, Point3, Solid } from '#shared/domain/geometry';
import { chainSegments, type Chains, type Segment } from '../chainSegments';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import type { Projection } from './Projection';
import { projectPoint } from './viewCoordinates';

/**
 * Intersects a solid with the near plane, in view coordinates. Vertices on the plane count as
 * beyond it. A closed solid gives only rings; an open mesh can give polylines.
 */
export function cutSolid({ vertices, faces }: Solid, projection: Projection): Chains {
  const { origin, zAxis } = projection.frame;
  const planeDistance = dot3(zAxis, origin) - projection.nearDistance + DRAWING_TOLERANCE_MM;
  const isInFront = vertices.map(vertex => dot3(zAxis, vertex) > planeDistance);
  const crossingsByEdge = new Map<number, Point2>();

  // The two faces of an edge get the same object, by which `chainSegments` links them.
  function getCrossing(frontIndex: number, backIndex: number): Point2 {
    const edgeKey = frontIndex * vertices.length + backIndex;
    let crossing = crossingsByEdge.get(edgeKey);
    if (!crossing) {
      crossing = intersectEdge(vertices[frontIndex], vertices[backIndex], projection);
      crossingsByEdge.set(edgeKey, crossing);
    }
    return crossing;
  }

  const segments: Segment[] = [];
  const starts: Point2[] = [];
  const ends: Point2[] = [];
  faces.forEach(({ loops }) => {
    for (let loopIndex = 0; loopIndex < loops.length; loopIndex++) {
      const loop = loops[loopIndex];
      let previous = loop[loop.length - 1];
      for (let index = 0; index < loop.length; index++) {
        const current = loop[index];
        if (isInFront[previous] && !isInFront[current]) {
          starts.push(getCrossing(previous, current));
        } else if (isInFront[current] && !isInFront[previous]) {
          ends.push(getCrossing(current, previous));
        }
        previous = current;
      }
    }
    if (starts.length > 0) {
      addFaceSegments(starts, ends, segments);
      starts.length = 0;
      ends.length = 0;
    }
  });
  return chainSegments(segments);
}

function intersectEdge(frontVertex: Point3, backVertex: Point3, projection: Projection): Point2 {
  const front = convertToLocalPoint(projection.frame, frontVertex);
  const back = convertToLocalPoint(projection.frame, backVertex);
  const z = -projection.nearDistance;
  const ratio = back.z > z ? 1 : (front.z - z) / (front.z - back.z);
  return projectPoint(projection, {
    x: front.x + (back.x - front.x) * ratio,
    y: front.y + (back.y - front.y) * ratio,
    z,
  });
}

/** The crossings of one face are collinear, and starts alternate with ends along their line. */
function addFaceSegments(starts: Point2[], ends: Point2[], segments: Segment[]): void {
  if (starts.length > 1) {
    const { minX, minY, maxX, maxY } = calculateBounds2(starts.concat(ends));
    const axis = maxX - minX > maxY - minY ? 'x' : 'y';
    starts.sort((a, b) => a[axis] - b[axis]);
    ends.sort((a, b) => a[axis] - b[axis]);
  }
  for (let index = 0; index < starts.length; index++) {
    segments.push({ start: starts[index], end: ends[index] });
  }
}
