import { findBuildingOutline } from '#features/elements/domain';
import {
  getCurveMidpoint,
  getLoopCurves,
  isPointInRing,
  JOIN_TOLERANCE_MM,
} from '#shared/domain/geometry';
import { createToolError, findClosestEdge, type SketchEdges } from '../../../domain';
import { getRoofLevelId } from '../../getWorkLevelId';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

/** Adds the outer faces of the building around `point`, unless the sketch already has one of them. */
export function addBuildingOutline(
  { editor: { model }, view, reportRefusal }: ToolHost,
  edges: SketchEdges,
  { point, phase }: ToolPointer,
): SketchEdges | undefined {
  const levelId = getRoofLevelId(view.getView(), model);
  const outline = findBuildingOutline(model, levelId, ({ ring }) => isPointInRing(point, ring));
  if (!outline) {
    if (phase === 'up' && edges.length === 0) {
      reportRefusal(
        createToolError('buildingNotFound', `no walls enclose point (${point.x}, ${point.y})`),
      );
    }
    return undefined;
  }
  const curves = getLoopCurves(outline.loop);
  return curves.some(curve => findClosestEdge(edges, getCurveMidpoint(curve), JOIN_TOLERANCE_MM))
    ? undefined
    : [...edges, ...curves.map(curve => ({ ...curve, wallTopElevation: outline.topElevation }))];
}
