import type { Draft } from 'immer';
import type { Floor, Handle } from '#features/model/domain';
import {
  calculateBounds2,
  calculateBulge,
  findArc,
  getBoundsCentre2,
  getCurveMidpoint,
  getDirection2,
  getLeftNormal,
  getLoopCurves,
  intersectExtendedCurves,
  offsetCurve,
  projectOntoCurve,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { getBulgeHandlePoint } from '../baseLine';

type SketchRecord = Pick<Floor, 'boundary'>;

/** Returns handles that move each vertex and each straight edge, and that bend each edge. */
export function getSketchHandles<Target extends SketchRecord>(
  record: Target,
  z: number,
): Handle<Target>[] {
  return record.boundary.flatMap((loop, loopIndex) => {
    const curves = getLoopCurves(loop);
    const moveVertex = (draft: Draft<Target>, index: number, { x, y }: Point2): void => {
      Object.assign(draft.boundary[loopIndex][index % loop.length], { x, y });
    };

    return curves.flatMap((curve, index): Handle<Target>[] => {
      const { start, end } = curve;
      const isArc = findArc(curve) !== undefined;
      const midpoint = getCurveMidpoint(curve);
      const vertexHandle: Handle<Target> = {
        key: `vertex:${loopIndex}:${index}`,
        kind: 'point',
        position: { ...start, z },
        moveTo: (draft, position) => moveVertex(draft, index, position),
      };
      const bulgeHandle: Handle<Target> = {
        key: `bulge:${loopIndex}:${index}`,
        kind: 'bulge',
        position: { ...getBulgeHandlePoint(curve), z },
        moveTo: (draft, position) => {
          draft.boundary[loopIndex][index].bulge = calculateBulge(start, position, end);
        },
      };
      const edgeHandle: Handle<Target> = {
        key: `edge:${loopIndex}:${index}`,
        kind: 'edge',
        position: { ...midpoint, z },
        direction: { ...getLeftNormal(getDirection2(start, end)), z: 0 },
        moveTo: (draft, position) => {
          const edge = offsetCurve(curve, projectOntoCurve(curve, position).leftOffset);
          const previous = curves[(index + loop.length - 1) % loop.length];
          const next = curves[(index + 1) % loop.length];
          moveVertex(draft, index, findCorner(edge, previous) ?? edge.start);
          moveVertex(draft, index + 1, findCorner(edge, next) ?? edge.end);
        },
      };
      return isArc ? [vertexHandle, bulgeHandle] : [vertexHandle, edgeHandle, bulgeHandle];
    });
  });
}

export function getSketchHeightHandle<Target extends SketchRecord & Pick<Floor, 'heightOffset'>>(
  record: Target,
  elevation: number,
): Handle<Target> {
  const bounds = calculateBounds2(record.boundary.flat());
  return {
    key: 'height',
    kind: 'edge',
    position: { ...getBoundsCentre2(bounds), z: elevation },
    direction: WORLD_FRAME.zAxis,
    moveTo: (draft, position) => {
      draft.heightOffset = record.heightOffset + position.z - elevation;
    },
  };
}

/** A straight neighbour of a moved edge keeps its direction. */
function findCorner(edge: Curve, neighbour: Curve): Point2 | undefined {
  return findArc(neighbour) ? undefined : intersectExtendedCurves(edge, neighbour)[0];
}
