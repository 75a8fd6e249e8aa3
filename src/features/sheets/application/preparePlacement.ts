import type { Id, Sheet, SheetPlacement } from '#features/model/domain';
import { listScales } from '#features/views/domain';
import { getBoundsCentre2, subtract2, type Bounds2, type Point2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { clampCentre, findFreeCentre, getDrawingArea, getTitleBlockBounds } from '../domain';
import { createPlacement } from './placementCommands';
import type { SheetDrawer } from './SheetDrawer';

/** In paper mm. A schedule that is higher than the sheet starts where this much is free. */
const FIRST_PART_HEIGHT = 60;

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
  const isView = model.findRecord('views', viewId) !== undefined;
  const scale = isView
    ? (listScales(model.getProject().units, placement.scale).find(value => value >= minimumScale) ??
      Math.ceil(minimumScale))
    : placement.scale;

  const { bounds: wholeBounds } = yield* drawer.layOutPlacement(sheet, { ...placement, scale });
  const isSplit = !isView && wholeBounds.maxY - wholeBounds.minY > area.maxY - area.minY;
  const bounds = isSplit ? { ...wholeBounds, minY: -FIRST_PART_HEIGHT } : wholeBounds;
  const obstacles = [getTitleBlockBounds(format), ...layouts.flatMap(layout => layout.partBounds)];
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
