import type { Component } from '#features/model/domain';
import { createPolygon, DASH_PATTERNS, type Primitive } from '#shared/domain/display-list';
import { createRegion, subtractRegions } from '#shared/domain/geometry';
import { createSymbolStroke } from '../../createSymbolStroke';
import type { PlanSymbolContext } from '../../ElementDefinition';
import { buildComponentRings, getComponentSilhouette } from '../componentGeometry';
import { getPlanAppearance } from './getPlanAppearance';
import { listCoveringRegions } from './listCoveringRegions';

export function buildComponentSymbol(
  component: Component,
  context: PlanSymbolContext,
): Primitive[] {
  const { model, view } = context;
  const stroke = createSymbolStroke(view, 'fine');
  switch (getPlanAppearance(component, context)) {
    case 'opaque': {
      const covers = view.kind === 'plan' ? listCoveringRegions(component, context) : [];
      return buildComponentRings(component, model)
        .map(ring =>
          covers.length > 0 ? subtractRegions([createRegion(ring)], covers).flat() : [ring],
        )
        .filter(contours => contours.length > 0)
        .map(contours => createPolygon(contours, { stroke, fill: { colour: 'paper' } }));
    }
    case 'transparent':
      return [createPolygon(buildComponentRings(component, model), { stroke })];
    case 'dashed': {
      const outline = getComponentSilhouette(component, model).flat();
      return [createPolygon(outline, { stroke: { ...stroke, dashes: DASH_PATTERNS.dashed } })];
    }
    default:
      return [];
  }
}
