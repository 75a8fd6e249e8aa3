import type { Id, Sheet, SheetPlacement } from '#features/model/domain';
import { listScales } from '#features/views/domain';
import { getBoundsCentre2, subtract2, type Bounds2, type Point2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { clampCentre, findFreeCentre, getDrawingArea, getTitleBlockBounds } from '../domain';
import { createPlacement } from './placementCommands';
import type { SheetDrawer } from './SheetDrawer';

interface PlacementRequest {
  readonly sheet: Sheet;
  readonly viewId: Id;
  /** In paper mm. The default is the first free position. */
  readonly centre?: Point2;
}

/** Measures a view or schedule to position it. A view that exceeds the sheet gets a smaller scale. */
export function* preparePlacement(
  drawer: SheetDrawer,
  { sheet, viewId, centre }: PlacementRequest,
): Job<SheetPlacement> {
  const { model } = drawer.editor;
  const { format, layouts } = yield* drawer.drawSheet(sheet);
  const area = getDrawingArea(format);
  const placement = createPlacement(model, viewId);
  const naturalLayout = yield* drawer.layOutPlacement(sheet, placement);
  const minimumScale = placement.scale * Math.max(1, getSizeRatio(naturalLayout.bounds, area));
  const scale = model.findRecord('views', viewId)
    ? (listScales(model.getProject().units, placement.scale).find(value => value >= minimumScale) ??
      Math.ceil(minimumScale))
    : placement.scale;

  const { bounds } = yield* drawer.layOutPlacement(sheet, { ...placement, scale });
  const obstacles = [getTitleBlockBounds(format), ...layouts.map(layout => layout.bounds)];
  const target = centre
    ? clampCentre(centre, bounds, area)
    : findFreeCentre(bounds, area, obstacles);
  return { ...placement, scale, origin: subtract2(target, getBoundsCentre2(bounds)) };
}

function getSizeRatio(bounds: Bounds2, area: Bounds2): number {
  return Math.max(
    (bounds.maxX - bounds.minX) / (area.maxX - area.minX),
    (bounds.maxY - bounds.minY) / (area.maxY - area.minY),
  );
}
