import { findBuildingOutline } from '#features/elements/domain';
import {
  getCurveMidpoint,
  getLoopCurves,
  isPointInRing,
  JOIN_TOLERANCE_MM,
  type Point2,
} from '#shared/domain/geometry';
import { findClosestEdge, type SketchEdges } from '../../../domain';
import { getWorkLevelId } from '../../getWorkLevelId';
import type { ToolHost } from '../../ToolHost';

/** Adds the outer faces of the building around `point`, unless the sketch already has one of them. */
export function addBuildingOutline(
  { editor: { model }, view }: ToolHost,
  edges: SketchEdges,
  point: Point2,
): SketchEdges | undefined {
  const levelId = getWorkLevelId(view.getView(), model);
  const outline = findBuildingOutline(model, levelId, ({ ring }) => isPointInRing(point, ring));
  if (!outline) {
    return undefined;
  }
  const curves = getLoopCurves(outline.loop);
  return curves.some(curve => findClosestEdge(edges, getCurveMidpoint(curve), JOIN_TOLERANCE_MM))
    ? undefined
    : [...edges, ...curves.map(curve => ({ ...curve, wallTopElevation: outline.topElevation }))];
}
