import type { Derivation, ModelReader, ReadSet, SunSettings } from '#features/model/domain';
import type { DisplayGroup } from '#shared/domain/display-list';
import type { Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ElementSymbol } from '../elements/ElementSymbol';
import { buildViewElement, type ViewElement } from '../elements/ViewElement';
import { listDrawnBodies, type DrawnElements } from '../picking/DrawnElements';
import { getTileOptions } from '../tiles/getTileOptions';
import { TiledDrawing } from '../tiles/TiledDrawing';
import type { ViewSetup } from '../ViewSetup';
import { listRegionElementIds, type SunRays } from './listRegionElementIds';

export interface Sunlight {
  readonly sun: SunSettings;
  readonly rays: SunRays;
}

/** It refers to no solid. */
export interface DrawnRegion extends DrawnElements {
  readonly groups: readonly DisplayGroup[];
  readonly reads: ReadSet;
}

/** Draws `area` of a view through a temporary cache, so that its solids are freed afterwards. */
export function* drawRegion(
  model: ModelReader,
  setup: ViewSetup,
  area: Bounds2,
  sunlight: Sunlight | undefined,
): Job<DrawnRegion> {
  const reader = model.createTemporaryReader();
  const deriveElement: Derivation<ViewElement> = (records, id) =>
    buildViewElement(records, setup, id);
  const drawing = new TiledDrawing(setup, getTileOptions(setup.view, 'export'), area);
  const symbols: ElementSymbol[] = [];
  const sunRays = sunlight?.sun.hasShadows ? sunlight.rays : undefined;
  for (const id of yield* listRegionElementIds(reader, setup, area, sunRays)) {
    const element = yield* reader.readInSteps(() => reader.derive(deriveElement, id));
    drawing.setElement(id, element);
    if (element.symbol) {
      symbols.push(element.symbol);
    }
    yield;
  }
  const groups = yield* drawing.drawGroups('complete');
  if (sunlight) {
    groups.push(...(yield* drawing.drawSunlight(area, sunlight.sun, model.getProject())));
  }
  const bodies = yield* listDrawnBodies(drawing.findDrawnFaces(area) ?? [], setup.projection);
  return { groups, bodies, symbols, reads: yield* reader.collectReads() };
}
