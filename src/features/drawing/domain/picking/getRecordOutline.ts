import { buildAnnotationGraphics } from '#features/annotations/domain';
import { buildDatumGraphics } from '#features/datums/domain';
import type { Id, ModelReader, View } from '#features/model/domain';
import { findUnderlay, getUnderlayOutline } from '#features/underlays/domain';
import type { RecordOutline, ViewGraphic } from '#features/views/domain';
import type { Primitive, TextContext } from '#shared/domain/display-list';
import { EMPTY_BOUNDS } from '#shared/domain/geometry';
import type { ElementSymbol } from '../elements/ElementSymbol';
import { buildViewElement, type ViewElement } from '../elements/ViewElement';
import { createViewSetup } from '../ViewSetup';
import { getSilhouette } from '../visibility/getSilhouette';

const EMPTY_OUTLINE: RecordOutline = { regions: [], polylines: [] };

/** Needs no drawing, so `model` can be that of a transaction preview. */
export function getRecordOutline(
  model: ModelReader,
  view: View,
  recordId: Id,
  text: TextContext,
): RecordOutline {
  if (model.findRecord('elements', recordId)) {
    return getElementOutline(buildViewElement(model, createViewSetup(model, view, text), recordId));
  }
  const annotation = model.findRecord('annotations', recordId);
  if (annotation) {
    return getGraphicsOutline(buildAnnotationGraphics(annotation, { model, view, text }), recordId);
  }
  const underlay = findUnderlay(model, recordId);
  if (underlay) {
    return getUnderlayOutline(underlay, view);
  }
  // The view's own outline is its crop box and ground line, which the preview may have edited.
  const currentView = model.findRecord('views', view.id) ?? view;
  const graphics = buildDatumGraphics({
    model,
    view: currentView,
    text,
    contentBounds: EMPTY_BOUNDS,
  });
  return getGraphicsOutline(graphics, recordId);
}

/** Includes the parts that other elements hide. */
export function getElementOutline({ body, symbol }: ViewElement): RecordOutline {
  const { regions, polylines } = symbol ? getSymbolOutline(symbol) : EMPTY_OUTLINE;
  return { regions: regions.length === 0 && body ? getSilhouette(body) : regions, polylines };
}

export function getSymbolOutline({ regions, primitives }: ElementSymbol): RecordOutline {
  return { regions, polylines: primitives.flatMap(listStrokedPolylines) };
}

function listStrokedPolylines(primitive: Primitive): RecordOutline['polylines'] {
  if (primitive.kind !== 'path' || !primitive.stroke) {
    return [];
  }
  return primitive.isClosed
    ? primitive.contours.map(ring => ring.concat(ring[0]))
    : primitive.contours;
}

export function getGraphicsOutline(graphics: readonly ViewGraphic[], recordId: Id): RecordOutline {
  const outlines = graphics
    .filter(graphic => graphic.recordId === recordId)
    .map(graphic => graphic.outline);
  return {
    regions: outlines.flatMap(outline => outline.regions),
    polylines: outlines.flatMap(outline => outline.polylines),
  };
}
