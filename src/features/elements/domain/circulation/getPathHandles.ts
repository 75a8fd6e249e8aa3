import type { Handle, Railing } from '#features/model/domain';
import {
  calculateBulge,
  getPathCurves,
  isSamePoint2,
  type PathVertex,
} from '#shared/domain/geometry';
import { getBulgeHandlePoint } from '../baseLine';

/** Returns handles that move each vertex and bend each leg. The ends of a closed path move together. */
export function getPathHandles<Target extends Pick<Railing, 'path'>>(
  path: readonly PathVertex[],
  z: number,
): Handle<Target>[] {
  const vertexHandles = path.map((vertex, index): Handle<Target> => ({
    key: `vertex:${index}`,
    kind: 'point',
    position: { x: vertex.x, y: vertex.y, z },
    moveTo: (draft, { x, y }) => {
      draft.path = path.map(other => (isSamePoint2(other, vertex) ? { ...other, x, y } : other));
    },
  }));
  const bulgeHandles = getPathCurves(path).map((curve, index): Handle<Target> => ({
    key: `bulge:${index}`,
    kind: 'bulge',
    position: { ...getBulgeHandlePoint(curve), z },
    moveTo: (draft, position) => {
      const bulge = calculateBulge(curve.start, position, curve.end);
      draft.path = path.map(other => (other === path[index] ? { ...other, bulge } : other));
    },
  }));
  return [...vertexHandles, ...bulgeHandles];
}
