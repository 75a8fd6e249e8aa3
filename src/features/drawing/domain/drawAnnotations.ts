import { buildAnnotationGraphics, listAnnotations } from '#features/annotations/domain';
import type { ModelReader, View } from '#features/model/domain';
import type { ViewGraphic } from '#features/views/domain';
import type { DisplayGroup, TextContext } from '#shared/domain/display-list';
import { getTotalArea } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { createDatumGroups } from './createDatumGroups';
import { setGraphicLayers, type LayerResolver } from './layers';

export function* drawAnnotations(
  model: ModelReader,
  view: View,
  text: TextContext,
  getLayer?: LayerResolver,
): Job<DisplayGroup[]> {
  const graphics: ViewGraphic[] = [];
  for (const annotation of listAnnotations(model, view.id)) {
    graphics.push(...buildAnnotationGraphics(annotation, { model, view, text }));
    yield;
  }
  return createAnnotationGroups(setGraphicLayers(graphics, getLayer), view.scale);
}

/** Smaller regions and labels are painted over larger ones, whatever the order of their creation. */
export function createAnnotationGroups(
  graphics: readonly ViewGraphic[],
  scale: number,
): DisplayGroup[] {
  const sortedGraphics = graphics
    .map(graphic => ({ graphic, area: getTotalArea(graphic.outline.regions) }))
    .sort((a, b) => b.area - a.area || (a.graphic.recordId < b.graphic.recordId ? -1 : 1))
    .map(({ graphic }) => graphic);
  return createDatumGroups(sortedGraphics, scale);
}
