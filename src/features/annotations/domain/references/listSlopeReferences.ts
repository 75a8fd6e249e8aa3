import type { ElementSolid } from '#features/elements/domain';
import type { Reference, SectionView } from '#features/model/domain';
import { getSectionFrame } from '#features/views/domain';
import { groupBy } from '#shared/domain/collections';
import { dot2, dot3, POINT_TOLERANCE_MM, type Point2, type Vector2 } from '#shared/domain/geometry';

/** Unit normals that agree to this many steps are the same. */
const NORMAL_STEP_COUNT = 10_000;

interface SlopedFace {
  readonly normal: Vector2;
  readonly points: readonly Point2[];
}

/** Returns the outer line of each pitch that the view sees edge-on, as on a roof or a ramp. */
export function listSlopeReferences(
  solids: readonly ElementSolid[],
  view: SectionView,
): Reference[] {
  const { xAxis, zAxis } = getSectionFrame(view);
  const countSteps = (component: number): number => Math.round(component * NORMAL_STEP_COUNT);
  const slopedFaces = solids.flatMap(({ solid: { vertices, faces } }) =>
    faces
      .filter(
        ({ normal, isCurved }) =>
          !isCurved &&
          countSteps(normal.z) > 0 &&
          countSteps(dot3(normal, zAxis)) === 0 &&
          countSteps(dot3(normal, xAxis)) !== 0,
      )
      .map(({ normal, loops }): SlopedFace => ({
        normal: { x: dot3(normal, xAxis), y: normal.z },
        points: loops[0].map(index => ({ x: dot3(vertices[index], xAxis), y: vertices[index].z })),
      })),
  );
  const pitches = groupBy(
    slopedFaces.sort((a, b) => a.normal.x - b.normal.x),
    face => countSteps(face.normal.x),
  );
  return Array.from(pitches.values(), (faces, index) => {
    const [{ normal }] = faces;
    const points = faces.flatMap(face => face.points);
    const outerDistance = points.reduce(
      (distance, point) => Math.max(distance, dot2(normal, point)),
      -Infinity,
    );
    const outerPoints = points
      .filter(point => dot2(normal, point) >= outerDistance - POINT_TOLERANCE_MM)
      .sort((a, b) => a.x - b.x);
    return {
      feature: `slope:${index}`,
      kind: 'edge',
      curve: { start: outerPoints[0], end: outerPoints[outerPoints.length - 1] },
    };
  });
}
