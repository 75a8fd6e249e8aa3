import type { Category, Id, WallLine } from '#features/model/domain';
import { getGeometryOrEmpty } from '#features/elements/domain';
import { getViewFrame } from '#features/views/domain';
import {
  convertToLocalPoint,
  dot2,
  getDirection2,
  getNearestTangent,
  intersectCurves,
  type Curve,
} from '#shared/domain/geometry';
import type { AnnotationContext } from '../AnnotationContext';
import { listPickableReferences } from '../references/listPickableReferences';
import { isPointCurve, type ResolvedReference } from '../references/resolveReferences';

const CROSSED_CATEGORIES: Record<AnnotationContext['view']['kind'], readonly Category[]> = {
  plan: ['wall', 'curtainWall'],
  ceilingPlan: ['wall', 'curtainWall'],
  section: ['wall', 'curtainWall', 'floor', 'ceiling'],
  elevation: ['door', 'window', 'opening'],
};

interface CrossingInput {
  readonly stroke: Curve;
  /** The records that the view shows near the stroke. */
  readonly visibleIds: readonly Id[];
  readonly wallLine: WallLine;
}

/** Returns the crossed lines of elements, or else the crossed grids. */
export function listCrossedReferences(
  context: AnnotationContext,
  { stroke, visibleIds, wallLine }: CrossingInput,
): ResolvedReference[] {
  const crossedLines = filterCrossedLines(
    stroke,
    visibleIds.flatMap(id => listMeasuredLines(context, id, wallLine)),
  );
  if (crossedLines.length > 0) {
    return crossedLines;
  }
  const gridLines = visibleIds
    .filter(id => context.model.findRecord('grids', id))
    .flatMap(id => listPickableReferences(context, id, wallLine));
  return filterCrossedLines(stroke, gridLines);
}

/** The line that is most nearly square to the stroke is first, so that it straightens the chain. */
function filterCrossedLines(
  stroke: Curve,
  lines: readonly ResolvedReference[],
): ResolvedReference[] {
  const direction = getDirection2(stroke.start, stroke.end);
  return lines
    .flatMap(reference => {
      const { curve } = reference;
      const [crossing] = isPointCurve(curve) ? [] : intersectCurves(stroke, curve);
      const tangent = crossing && getNearestTangent(curve, crossing);
      return tangent ? { reference, skew: Math.abs(dot2(tangent, direction)) } : [];
    })
    .sort((a, b) => a.skew - b.skew)
    .map(({ reference }) => reference);
}

function listMeasuredLines(
  context: AnnotationContext,
  id: Id,
  wallLine: WallLine,
): ResolvedReference[] {
  const { model, view } = context;
  if (view.kind === 'elevation' && model.findRecord('levels', id)) {
    return listPickableReferences(context, id, wallLine);
  }
  const category = model.findRecord('elements', id)?.category;
  if (
    !category ||
    !CROSSED_CATEGORIES[view.kind].includes(category) ||
    (view.kind === 'section' && !isCut(context, id))
  ) {
    return [];
  }
  return listPickableReferences(context, id, wallLine).filter(
    ({ kind }) =>
      kind === 'face' || kind === 'jamb' || (category === 'wall' && kind === 'centreLine'),
  );
}

function isCut({ model, view }: AnnotationContext, id: Id): boolean {
  const frame = getViewFrame(view, model);
  const depths = getGeometryOrEmpty(model, id).solids.flatMap(({ solid }) =>
    solid.vertices.map(vertex => convertToLocalPoint(frame, vertex).z),
  );
  return depths.some(depth => depth > 0) && depths.some(depth => depth < 0);
}
