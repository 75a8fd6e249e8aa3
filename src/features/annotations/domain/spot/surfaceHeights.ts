import { getGeometryOrEmpty } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import type { Id, ModelReader, PlanView, SectionView } from '#features/model/domain';
import { getSectionFrame } from '#features/views/domain';
import {
  calculateBounds2,
  convertToLocalPoint,
  convertToWorldPoint,
  extrudeBounds,
  getLoopCurves,
  JOIN_TOLERANCE_MM,
  listFaceElevations,
  PARALLEL_TOLERANCE,
  POINT_TOLERANCE_MM,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { findShownElement } from '../references/findShownElement';

/** Returns the elevations at which the vertical line through `point` meets the element's faces. */
function listFaceHeights(model: ModelReader, elementId: Id, point: Point2): number[] {
  return getGeometryOrEmpty(model, elementId).solids.flatMap(({ solid }) => {
    const faces = solid.faces.filter(({ normal }) => Math.abs(normal.z) > PARALLEL_TOLERANCE);
    return listFaceElevations(solid, faces, point);
  });
}

/** Returns the elevation of the surface that a plan shows at `point`, or else that of its level. */
export function getPlanElevation(model: ModelReader, view: PlanView, point: Point2): number {
  const levelElevation = getLevelElevation(model, view.levelId);
  const { bottom, cut, top } = view.viewRange;
  const [minZ, maxZ] = (view.kind === 'plan' ? [bottom, cut] : [cut, top]).map(
    height => levelElevation + height,
  );
  const heights = model
    .searchElements(extrudeBounds(calculateBounds2([point]), minZ, maxZ))
    .filter(
      element =>
        element.category !== 'component' &&
        !('hostWallId' in element) &&
        findShownElement({ model, view }, element.id),
    )
    .flatMap(({ id }) => listFaceHeights(model, id, point))
    .filter(z => z >= minZ - POINT_TOLERANCE_MM && z <= maxZ + POINT_TOLERANCE_MM);
  if (heights.length === 0) {
    return levelElevation;
  }
  return view.kind === 'plan' ? Math.max(...heights) : Math.min(...heights);
}

/** Returns the edges of an element in the coordinates of a section or elevation. */
export function listProjectedEdges(model: ModelReader, view: SectionView, elementId: Id): Curve[] {
  const frame = getSectionFrame(view);
  return getGeometryOrEmpty(model, elementId).solids.flatMap(({ solid: { vertices, faces } }) => {
    const points = vertices.map(vertex => convertToLocalPoint(frame, vertex));
    return faces
      .flatMap(face => face.loops)
      .flatMap(loop => getLoopCurves(loop.map(index => points[index])));
  });
}

/** Returns the elevations at which the vertical line at `x` meets straight lines of a view. */
export function listLineHeights(lines: readonly Curve[], x: number): number[] {
  return lines
    .filter(({ start, end }) => Math.abs(end.x - start.x) > POINT_TOLERANCE_MM)
    .filter(
      ({ start, end }) =>
        x >= Math.min(start.x, end.x) - POINT_TOLERANCE_MM &&
        x <= Math.max(start.x, end.x) + POINT_TOLERANCE_MM,
    )
    .map(({ start, end }) => start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x));
}

/** Returns the distinct elevations of an element's edges and cut faces at `x`, the highest first. */
export function listEdgeHeights(
  model: ModelReader,
  view: SectionView,
  elementId: Id,
  x: number,
): number[] {
  const cutPoint = convertToWorldPoint(getSectionFrame(view), { x, y: 0, z: 0 });
  return [
    ...listLineHeights(listProjectedEdges(model, view, elementId), x),
    ...listFaceHeights(model, elementId, cutPoint),
  ]
    .sort((a, b) => b - a)
    .filter(
      (height, index, heights) => index === 0 || heights[index - 1] - height > JOIN_TOLERANCE_MM,
    );
}
