import { add2, addScaled2, dot2, getDirection2, isSamePoint2 } from '#shared/domain/geometry';
import { JOIN_TOLERANCE_MM, type PathVertex, type Point2 } from '#shared/domain/geometry';
import { findSketchFault } from './validateSketch';

const RETRACTION_STEP_MM = 0.1;
const MAXIMUM_STEP_COUNT = 100;

/**
 * A space touches itself where the corner of an island meets a wall, which a sketch must not do.
 * Returns `loops` with a gap of a fraction of a millimetre at each such corner.
 */
export function separateTouchingCorners(loops: PathVertex[][]): PathVertex[][] {
  let sketch = loops;
  for (let stepIndex = 0; stepIndex < MAXIMUM_STEP_COUNT; stepIndex++) {
    const fault = findSketchFault(sketch);
    if (fault?.code !== 'sketchCrossesItself' || !fault.point) {
      break;
    }
    sketch = retractSharpestCorner(sketch, fault.point);
  }
  return sketch;
}

function retractSharpestCorner(sketch: PathVertex[][], point: Point2): PathVertex[][] {
  const [corner] = sketch
    .flatMap(loop =>
      loop.map((vertex, index) => ({
        vertex,
        backward: getDirection2(vertex, loop[(index + loop.length - 1) % loop.length]),
        forward: getDirection2(vertex, loop[(index + 1) % loop.length]),
      })),
    )
    .filter(({ vertex }) => isSamePoint2(vertex, point, 2 * JOIN_TOLERANCE_MM))
    .sort((a, b) => dot2(b.backward, b.forward) - dot2(a.backward, a.forward));
  if (!corner) {
    return sketch;
  }
  const bisector = getDirection2({ x: 0, y: 0 }, add2(corner.backward, corner.forward));
  const position = addScaled2(corner.vertex, bisector, RETRACTION_STEP_MM);
  return sketch.map(loop =>
    loop.map(vertex => (vertex === corner.vertex ? { ...vertex, ...position } : vertex)),
  );
}
