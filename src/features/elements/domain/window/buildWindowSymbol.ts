import type { Window } from '#features/model/domain';
import { createPolygon, createPolyline, type Primitive } from '#shared/domain/display-list';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';
import { createGlassParts, type FillingPart } from '../filling/FillingPart';
import { getFillingLayout, getSectionRings, type FillingLayout } from '../filling/getFillingLayout';
import { buildUncutSymbol, isOpeningCut } from '../hosted/buildUncutSymbol';
import { getOpeningRing } from '../hosted/getOpeningPlacement';
import { buildWindowParts, SILL_PROJECTION_MM } from './buildWindowParts';

export function buildWindowSymbol(window: Window, context: PlanSymbolContext): Primitive[] {
  const { model, view, cutElevation } = context;
  const layout = getFillingLayout(window, model);
  if (!isOpeningCut(layout.placement, cutElevation)) {
    return buildUncutSymbol(layout.placement, context);
  }
  const glazing = drawGlazing(layout, view);
  if (view.kind === 'ceilingPlan') {
    return [glazing];
  }
  const sillProjection = view.detailLevel === 'fine' ? SILL_PROJECTION_MM : 0;
  const sillRing = getOpeningRing(layout.placement, sillProjection);
  return [createPolygon([sillRing], { stroke: createSymbolStroke(view, 'fine') }), glazing];
}

function drawGlazing(layout: FillingLayout, view: PlanSymbolContext['view']): Primitive {
  const stroke = createSymbolStroke(view, 'fine');
  if (view.detailLevel === 'coarse') {
    const { start, end } = layout.placement.centreLine;
    return createPolyline([start, end], stroke);
  }
  const parts = buildWindowParts(layout.shape);
  const visibleParts = view.detailLevel === 'fine' ? parts : removeSashes(parts);
  return createPolygon(getSectionRings(layout, visibleParts, ['frame', 'leaf', 'glass']), {
    stroke,
  });
}

function removeSashes(parts: readonly FillingPart[]): FillingPart[] {
  const frames = parts.filter(part => part.role === 'frame');
  return [...frames, ...frames.flatMap(createGlassParts)];
}
