import { isTagged } from '#features/annotations/domain';
import {
  createElementGeometry,
  getElementDefinition,
  getElementGeometry,
  getEmbeddingHostId,
} from '#features/elements/domain';
import type { ElementGeometry } from '#features/elements/domain';
import type { Element, Id, ModelReader, PlanView } from '#features/model/domain';
import { isElementVisible, isPlanView, isSectionView } from '#features/views/domain';
import { hasBoundsOverlap3 } from '#shared/domain/geometry';
import { projectElement, type ProjectedElement } from '../projection/projectElement';
import { getShownGeometry } from '../realistic/getShownGeometry';
import { getShadowCaster } from '../realistic/sunlight/getShadowCaster';
import { isSunlit, type ViewSetup } from '../ViewSetup';
import { createSymbol, drawFailureMarker, drawOverheadOutline } from './ElementSymbol';
import type { ElementSymbol } from './ElementSymbol';
import { getSearchBounds } from './getSearchBounds';
import { isContinuedAbove } from './isContinuedAbove';

/** Small, because building an element can include building its geometry. */
export const ELEMENTS_PER_STEP = 1;

/** What one element contributes to a view. It has neither part if it is hidden or out of range. */
export interface ViewElement {
  readonly body?: ProjectedElement;
  readonly symbol?: ElementSymbol;
  /** The solids that block the sun in a realistic view. */
  readonly shadowCaster?: ElementGeometry;
}

/** An element whose geometry or symbol throws is shown as a marker, which can still be selected. */
export function buildViewElement(model: ModelReader, setup: ViewSetup, id: Id): ViewElement {
  const { view } = setup;
  const element = model.findRecord('elements', id);
  if (!element || !isElementVisible(model, view, element)) {
    return {};
  }
  try {
    const viewElement = isPlanView(view)
      ? buildPlanElement(model, setup, view, element)
      : buildSpatialElement(model, setup, element);
    if (!isSunlit(setup)) {
      return viewElement;
    }
    const shadowCaster = getShadowCaster(model, setup, element, viewElement.body?.geometry);
    return { ...viewElement, shadowCaster };
  } catch {
    const bounds = getElementDefinition(element.category).getBounds(element, model);
    return { symbol: createSymbol(id, drawFailureMarker(bounds, setup), [], setup) };
  }
}

/** An element inside a visible host has no visible surface, so only its cut symbol is drawn. */
function buildSpatialElement(model: ModelReader, setup: ViewSetup, element: Element): ViewElement {
  const { view, projection } = setup;
  const definition = getElementDefinition(element.category);
  const hostId = getEmbeddingHostId(element);
  if (!hostId || !isElementVisible(model, view, model.getRecord('elements', hostId))) {
    return { body: buildBody(model, setup, element) };
  }
  const primitives = isSectionView(view)
    ? definition.buildCutSymbol?.(element, { model, view, frame: projection.frame })
    : undefined;
  return { symbol: createSymbol(element.id, primitives ?? [], [], setup) };
}

function buildBody(
  model: ModelReader,
  setup: ViewSetup,
  element: Element,
): ProjectedElement | undefined {
  const { view, projection } = setup;
  const elementId = element.id;
  const geometry = getShownGeometry(model, setup, elementId);
  const body = projectElement(projection, { elementId, geometry });
  const isAtCut = body?.bounds.nearestDepth === 0;
  return isAtCut && isSectionView(view) && isContinuedAbove(model, element, view)
    ? projectElement(projection, { elementId, geometry, isContinuedAbove: true })
    : body;
}

function buildPlanElement(
  model: ModelReader,
  setup: ViewSetup,
  view: PlanView,
  element: Element,
): ViewElement {
  const { projection, text } = setup;
  const definition = getElementDefinition(element.category);
  const searchBounds = getSearchBounds(setup, projection.cropBounds);
  if (!hasBoundsOverlap3(definition.getBounds(element, model), searchBounds)) {
    return {};
  }
  const context = { model, view, cutElevation: projection.frame.origin.z, text };
  const planSolids = definition.buildPlanSolids?.(element, context);
  const geometry = planSolids
    ? createElementGeometry(planSolids)
    : getPlanGeometry(model, element.id);
  const primitives =
    definition.buildPlanSymbol?.(element, context) ??
    drawOverheadOutline(element.id, geometry, setup);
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

function getPlanGeometry(model: ModelReader, id: Id): ElementGeometry {
  const geometry = getElementGeometry(model, id);
  const solids = geometry.solids.filter(part => !part.isReplacedByPlanSymbol);
  return solids.length === geometry.solids.length ? geometry : { solids, bounds: geometry.bounds };
}
