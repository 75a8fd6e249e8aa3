import { isTagged } from '#features/annotations/domain';
import {
  createElementGeometry,
  getElementDefinition,
  getEmbeddingHostId,
} from '#features/elements/domain';
import type { ElementGeometry } from '#features/elements/domain';
import type { Element, Id, ModelReader, PlanView } from '#features/model/domain';
import {
  findAppearance,
  getStyledGeometry,
  isElementVisible,
  isPlanView,
  isSectionView,
  overrideSolids,
  type Appearance,
} from '#features/views/domain';
import { hasBoundsOverlap3 } from '#shared/domain/geometry';
import { overrideSymbol } from '../graphics/overrideGraphics';
import { projectElement, type ProjectedElement } from '../projection/projectElement';
import { getShownGeometry } from '../realistic/getShownGeometry';
import { getShadowCaster } from '../realistic/sunlight/getShadowCaster';
import { isSunlit, type ViewSetup } from '../ViewSetup';
import { createSymbol, drawFailureMarker, drawOverheadOutline } from './ElementSymbol';
import type { ElementSymbol } from './ElementSymbol';
import { getSearchBounds } from './getSearchBounds';
import { isContinuedAbove } from './isContinuedAbove';

/** What one element contributes to a view. It has neither part if it is hidden or out of range. */
export interface ViewElement {
  readonly body?: ProjectedElement;
  readonly symbol?: ElementSymbol;
  /** The solids that block the sun in a realistic view. */
  readonly shadowCaster?: ElementGeometry;
}

/** An element whose geometry or symbol throws is shown as a marker, which can still be selected. */
export function buildViewElement(records: ModelReader, setup: ViewSetup, id: Id): ViewElement {
  const { view } = setup;
  const element = records.findRecord('elements', id);
  const appearance = element && findAppearance(records, view, element);
  if (!appearance) {
    return {};
  }
  const { model, override } = appearance;
  try {
    const { body, symbol } = isPlanView(view)
      ? buildPlanElement(appearance, setup, view, element)
      : buildSpatialElement(appearance, setup, element);
    const viewElement = {
      body,
      symbol:
        symbol && override
          ? { ...symbol, primitives: overrideSymbol(symbol.primitives, override) }
          : symbol,
    };
    if (!isSunlit(setup)) {
      return viewElement;
    }
    const shadowCaster = getShadowCaster(appearance, setup, element, body?.geometry);
    return { ...viewElement, shadowCaster };
  } catch {
    const bounds = getElementDefinition(element.category).getBounds(element, model);
    return { symbol: createSymbol(id, drawFailureMarker(bounds, setup), [], setup) };
  }
}

/** An element inside a visible host has no visible surface, so only its cut symbol is drawn. */
function buildSpatialElement(
  appearance: Appearance,
  setup: ViewSetup,
  element: Element,
): ViewElement {
  const { model } = appearance;
  const { view, projection } = setup;
  const definition = getElementDefinition(element.category);
  const hostId = getEmbeddingHostId(element);
  if (!hostId || !isElementVisible(model, view, model.getRecord('elements', hostId))) {
    return { body: buildBody(appearance, setup, element) };
  }
  const primitives = isSectionView(view)
    ? definition.buildCutSymbol?.(element, { model, view, frame: projection.frame })
    : undefined;
  return { symbol: createSymbol(element.id, primitives ?? [], [], setup) };
}

function buildBody(
  appearance: Appearance,
  setup: ViewSetup,
  element: Element,
): ProjectedElement | undefined {
  const { view, projection } = setup;
  const elementId = element.id;
  const geometry = getShownGeometry(appearance, setup, element);
  const body = projectElement(projection, { elementId, geometry });
  const isAtCut = body?.bounds.nearestDepth === 0;
  return isAtCut && isSectionView(view) && isContinuedAbove(appearance.model, element, view)
    ? projectElement(projection, { elementId, geometry, isContinuedAbove: true })
    : body;
}

function buildPlanElement(
  appearance: Appearance,
  setup: ViewSetup,
  view: PlanView,
  element: Element,
): ViewElement {
  const { model, override } = appearance;
  const { projection, text } = setup;
  const definition = getElementDefinition(element.category);
  const searchBounds = getSearchBounds(setup, projection.cropBounds);
  if (!hasBoundsOverlap3(definition.getBounds(element, model), searchBounds)) {
    return {};
  }
  const context = { model, view, cutElevation: projection.frame.origin.z, text };
  const planSolids = definition.buildPlanSolids?.(element, context);
  const geometry = planSolids
    ? createElementGeometry(overrideSolids(planSolids, override))
    : getPlanGeometry(getStyledGeometry(appearance, element));
  const primitives =
    definition.buildPlanSymbol?.(element, context) ?? drawOverheadOutline(element, geometry, setup);
  const regions = primitives.length > 0 ? definition.getPlanRegions?.(element, model) : undefined;
  const symbol = createSymbol(element.id, primitives, regions ?? [], setup);
  if (symbol && definition.isSymbolReplacedByTag && isTagged(model, element.id, view.id)) {
    return { symbol: { ...symbol, primitives: [] } };
  }
  return {
    body:
      geometry.solids.length > 0
        ? projectElement(projection, { elementId: element.id, geometry })
        : undefined,
    symbol: symbol && { ...symbol, isBelowCut: definition.isSymbolBelowCut?.(element, context) },
  };
}

function getPlanGeometry(geometry: ElementGeometry): ElementGeometry {
  const solids = geometry.solids.filter(part => !part.isReplacedByPlanSymbol);
  return solids.length === geometry.solids.length ? geometry : { solids, bounds: geometry.bounds };
}
