import type { Id } from '#features/model/domain';
import type { ViewGraphic } from '#features/views/domain';
import {
  getBoundsCentre2,
  hasBoundsOverlap2,
  isBoundsInside2,
  isPointInBounds2,
  type Bounds2,
} from '#shared/domain/geometry';
import type { ViewElement } from '../elements/ViewElement';
import { getVisibleRegions, type VisibleFace } from '../visibility/VisibleFace';
import { hasBorderInBounds, type DrawnElements } from './DrawnElements';
import {
  findNearbyElements,
  probeFacesAtPoint,
  probeVisibleFaces,
  type ElementSource,
} from './ElementSource';
import { getSymbolOutline } from './getRecordOutline';
import { isOutlineSelected, type SelectionMode } from './outlineQueries';

/** See `ViewContext.pickRecordsInBounds`. The view's own crop box and ground line are left out. */
export function pickRecordsInBounds(
  source: ElementSource,
  graphics: readonly ViewGraphic[],
  bounds: Bounds2,
  mode: SelectionMode,
): Id[] {
  const drawnElements = source.findDrawnElements(bounds);
  const elementIds = drawnElements
    ? pickDrawnElements(source, drawnElements, bounds, mode)
    : listCrossedElementIds(source, bounds).filter(
        id => mode === 'crossing' || isElementInBounds(source.getViewElement(id), bounds),
      );
  const graphicIds = graphics
    .filter(
      ({ recordId, outline }) =>
        recordId !== source.setup.view.id && isOutlineSelected(outline, bounds, mode),
    )
    .map(graphic => graphic.recordId);
  return Array.from(new Set([...elementIds.sort(), ...graphicIds]));
}

function pickDrawnElements(
  source: ElementSource,
  drawnElements: readonly DrawnElements[],
  bounds: Bounds2,
  mode: SelectionMode,
): Id[] {
  const ids = drawnElements
    .flatMap(({ bodies, symbols }) => [
      ...bodies.filter(body =>
        mode === 'window' ? isBoundsInside2(body.bounds, bounds) : hasBorderInBounds(body, bounds),
      ),
      ...symbols.filter(symbol => isOutlineSelected(getSymbolOutline(symbol), bounds, mode)),
    ])
    .map(({ id }) => id);
  if (mode === 'crossing' && ids.length === 0) {
    // A rectangle without a border lies within one face, or within none.
    const faces = probeFacesAtPoint(source, getBoundsCentre2(bounds));
    return faces.map(({ face }) => face.owner.elementId);
  }
  return ids.filter(id => source.model.findRecord('elements', id));
}

function listCrossedElementIds(source: ElementSource, bounds: Bounds2): Id[] {
  const ids = new Set<Id>();
  const visibleFaces = source.findDrawnFaces(bounds)?.flat() ?? probeVisibleFaces(source, bounds);
  for (const visibleFace of visibleFaces) {
    const { elementId } = visibleFace.face.owner;
    if (!ids.has(elementId) && isFaceCrossed(visibleFace, bounds)) {
      ids.add(elementId);
    }
  }
  for (const { element, symbol } of findNearbyElements(source, bounds)) {
    if (symbol && isOutlineSelected(getSymbolOutline(symbol), bounds, 'crossing')) {
      ids.add(element.id);
    }
  }
  return Array.from(ids);
}

function isFaceCrossed(visibleFace: VisibleFace, bounds: Bounds2): boolean {
  return (
    hasBoundsOverlap2(visibleFace.face.bounds, bounds) &&
    (visibleFace.borders.some(border => isPointInBounds2(border.start, bounds)) ||
      isOutlineSelected(
        { regions: getVisibleRegions(visibleFace), polylines: [] },
        bounds,
        'crossing',
      ))
  );
}

function isElementInBounds({ body, symbol }: ViewElement, bounds: Bounds2): boolean {
  const isInside = (part: { readonly bounds: Bounds2 }): boolean =>
    isBoundsInside2(part.bounds, bounds);
  // The bounds of a body are conservative, while those of its faces are exact.
  const isBodyInside =
    !body ||
    isInside(body) ||
    body.getSolids().every(solid => solid.getProjection().faces.every(isInside));
  return isBodyInside && (!symbol || isInside(symbol));
}
