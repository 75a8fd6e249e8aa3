import { calculateBounds2, convertToLocalPoint, dot3 } from '#shared/domain/geometry';
import type { Point3, Solid } from '#shared/domain/geometry';
import { chainSegments, type Chains } from '../chainSegments';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { createVertex, type Vertex } from '../Vertex';
import type { Projection } from './Projection';
import { projectPoint } from './viewCoordinates';

/**
 * Intersects a solid with the near plane, in view coordinates. Vertices on the plane count as
 * beyond it. A closed solid gives only rings; an open mesh can give polylines.
 */
export function cutSolid({ vertices, faces }: Solid, projection: Projection): Chains {
  const { origin, zAxis } = projection.frame;
  const planeDistance = dot3(zAxis, origin) - projection.nearDistance + DRAWING_TOLERANCE_MM;
  const { x, y, z } = zAxis;
  const isInFront = vertices.map(
    vertex => x * vertex.x + y * vertex.y + z * vertex.z > planeDistance,
  );
  const crossingsByEdge = new Map<number, Vertex>();

  // The two faces of an edge get the same object, by which `chainSegments` links them.
  function getCrossing(frontIndex: number, backIndex: number): Vertex {
    const edgeKey = frontIndex * vertices.length + backIndex;
    let crossing = crossingsByEdge.get(edgeKey);
    if (!crossing) {
      crossing = intersectEdge(vertices[frontIndex], vertices[backIndex], projection);
      crossingsByEdge.set(edgeKey, crossing);
    }
    return crossing;
  }

  const starts: Vertex[] = [];
  const ends: Vertex[] = [];
  let segmentCount = 0;
  for (const { loops } of faces) {
    const firstIndex = segmentCount;
    for (const loop of loops) {
      let previous = loop[loop.length - 1];
      let isPreviousInFront = isInFront[previous];
      for (const current of loop) {
        if (isInFront[current] !== isPreviousInFront) {
          if (isPreviousInFront) {
            starts[segmentCount++] = getCrossing(previous, current);
          } else {
            ends[ends.length] = getCrossing(current, previous);
          }
          isPreviousInFront = !isPreviousInFront;
        }
        previous = current;
      }
    }
    if (segmentCount - firstIndex > 1) {
      sortFaceCrossings(starts, ends, firstIndex);
    }
  }
  return chainSegments(starts.map((start, index) => ({ start, end: ends[index] })));
}

function intersectEdge(frontVertex: Point3, backVertex: Point3, projection: Projection): Vertex {
  const front = convertToLocalPoint(projection.frame, frontVertex);
  const back = convertToLocalPoint(projection.frame, backVertex);
  const z = -projection.nearDistance;
  const ratio = back.z > z ? 1 : (front.z - z) / (front.z - back.z);
  const { x, y } = projectPoint(projection, {
    x: front.x + (back.x - front.x) * ratio,
    y: front.y + (back.y - front.y) * ratio,
    z,
  });
  return createVertex(x, y);
}

/** The crossings of one face are collinear, and starts alternate with ends along their line. */
function sortFaceCrossings(starts: Vertex[], ends: Vertex[], firstIndex: number): void {
  const faceStarts = starts.splice(firstIndex);
  const faceEnds = ends.splice(firstIndex);
  const { minX, minY, maxX, maxY } = calculateBounds2(faceStarts.concat(faceEnds));
  const axis = maxX - minX > maxY - minY ? 'x' : 'y';
  starts.push(...faceStarts.sort((a, b) => a[axis] - b[axis]));
  ends.push(...faceEnds.sort((a, b) => a[axis] - b[axis]));
}
