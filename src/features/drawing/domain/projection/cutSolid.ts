import { calculateBounds2, interpolate2 } from '#shared/domain/geometry';
import type { Face, Point2, Point3 } from '#shared/domain/geometry';
import { chainSegments, type Chains, type Segment } from '../chainSegments';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';

/**
 * Intersects a solid with the plane at `cutZ`. `vertices` are in the view's frame. Vertices on the
 * plane count as beyond it. A closed solid gives only rings; an open mesh can give polylines.
 */
export function cutSolid(
  vertices: readonly Point3[],
  faces: readonly Face[],
  cutZ: number,
): Chains {
  const isInFront = vertices.map(vertex => vertex.z > cutZ + DRAWING_TOLERANCE_MM);
  const crossingsByEdge = new Map<number, Point2>();

  // The two faces of an edge get the same object, by which `chainSegments` links them.
  function getCrossing(frontIndex: number, backIndex: number): Point2 {
    const edgeKey = frontIndex * vertices.length + backIndex;
    let crossing = crossingsByEdge.get(edgeKey);
    if (!crossing) {
      crossing = intersectEdge(vertices[frontIndex], vertices[backIndex], cutZ);
      crossingsByEdge.set(edgeKey, crossing);
    }
    return crossing;
  }

  const segments: Segment[] = [];
  faces.forEach(({ loops }) => {
    const starts: Point2[] = [];
    const ends: Point2[] = [];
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
    addFaceSegments(starts, ends, segments);
  });
  return chainSegments(segments);
}

function intersectEdge(front: Point3, back: Point3, cutZ: number): Point2 {
  return interpolate2(front, back, back.z > cutZ ? 1 : (front.z - cutZ) / (front.z - back.z));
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
