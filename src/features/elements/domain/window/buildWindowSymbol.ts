import type { Window } from '#features/model/domain';
import { createPolygon, createPolyline, type Primitive } from '#shared/domain/display-list';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';
import { createGlassParts, type FillingPart } from '../filling/FillingPart';
import { getFillingLayout, getSectionRings } from '../filling/getFillingLayout';
import { buildUncutSymbol, isOpeningCut } from '../hosted/buildUncutSymbol';
import { buildWindowParts } from './buildWindowParts';

/** Draws the frame and the glass. A plan draws the sill from its solid. */
export function buildWindowSymbol(window: Window, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  const layout = getFillingLayout(window, model);
  if (!isOpeningCut(layout.placement, cutElevation)) {
    return buildUncutSymbol(layout.placement, context);
  }
  if (layout.shape.style.isCutInPlan) {
    return [];
  }
  const stroke = createSymbolStroke(view, 'fine');
  if (view.detailLevel === 'coarse') {
    const { start, end } = layout.placement.centreLine;
    return [createPolyline([start, end], stroke)];
  }
  const parts = buildWindowParts(layout.shape);
  const hasSashes = view.detailLevel === 'fine' || layout.shape.style.operation === 'sliding';
  const visibleParts = hasSashes ? parts : removeSashes(parts);
  const rings = getSectionRings(layout, visibleParts, ['frame', 'leaf', 'glass']);
  return [createPolygon(rings, { stroke })];
}

function removeSashes(parts: readonly FillingPart[]): FillingPart[] {
  const frames = parts.filter(part => part.role === 'frame');
  return [...frames, ...frames.flatMap(createGlassParts)];
}
