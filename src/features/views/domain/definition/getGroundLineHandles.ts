import type { Handle, SectionView } from '#features/model/domain';
import {
  clamp,
  convertToLocalPoint,
  convertToWorldPoint,
  interpolate2,
  isSamePoint2,
} from '#shared/domain/geometry';
import type { Frame3, Point2 } from '#shared/domain/geometry';

/** In paper mm. */
const MERGE_DISTANCE = 1;

/** A handle on each vertex moves it, and one in the middle of each edge inserts a vertex. */
export function getGroundLineHandles(view: SectionView, frame: Frame3): Handle<SectionView>[] {
  const { groundLine } = view;

  function createHandle(
    kind: 'point' | 'edge',
    points: Point2[],
    index: number,
  ): Handle<SectionView> {
    return {
      key: `ground.${kind}.${index}`,
      kind,
      position: convertToWorldPoint(frame, { ...points[index], z: 0 }),
      moveTo: (draft, position) => {
        const target = convertToLocalPoint(frame, position);
        draft.groundLine = moveVertex(points, index, target, MERGE_DISTANCE * view.scale);
      },
    };
  }

  const vertexHandles = groundLine.map((_, index) => createHandle('point', groundLine, index));
  const edgeHandles = groundLine.slice(1).map((end, startIndex) => {
    const points = [...groundLine];
    points.splice(startIndex + 1, 0, interpolate2(groundLine[startIndex], end, 0.5));
    return createHandle('edge', points, startIndex + 1);
  });
  return [...vertexHandles, ...edgeHandles];
}

/** The vertex stays between its neighbours, and is removed if it is moved onto one of them. */
function moveVertex(
  points: Point2[],
  index: number,
  target: Point2,
  mergeDistance: number,
): Point2[] {
  const x = clamp(target.x, points[index - 1]?.x ?? -Infinity, points[index + 1]?.x ?? Infinity);
  const vertex = { x, y: target.y };
  const otherPoints = points.filter((_, otherIndex) => otherIndex !== index);
  const isMerged =
    otherPoints.length >= 2 &&
    otherPoints.some(point => isSamePoint2(point, vertex, mergeDistance));
  return isMerged
    ? otherPoints
    : points.map((point, otherIndex) => (otherIndex === index ? vertex : point));
}
