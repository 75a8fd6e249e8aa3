import type { Command, Id, RecordReader, SheetPlacement } from '#features/model/domain';
import { isDrawingView, isPlanView, listPhaseLegend } from '#features/views/domain';
import { getBoundsCentre2, interpolate2 } from '#shared/domain/geometry';
import type { PlacementLayout } from '../domain';

/** Returns a placement of a view or schedule at its own scale, with every caption that suits it. */
export function createPlacement(records: RecordReader, viewId: Id): SheetPlacement {
  const view = records.findRecord('views', viewId);
  return {
    viewId,
    origin: { x: 0, y: 0 },
    scale: view?.scale ?? 1,
    hasTitle: view !== undefined,
    hasScaleBar: view !== undefined && isDrawingView(view),
    hasNorthArrow: view !== undefined && isPlanView(view),
    hasPhaseLegend:
      (view?.kind === 'plan' || view?.kind === 'section') &&
      listPhaseLegend(records, view).length > 0,
  };
}

export function addPlacement(sheetId: Id, placement: SheetPlacement): Command {
  return editPlacements(sheetId, placements => [...placements, placement]);
}

export function updatePlacement(
  sheetId: Id,
  viewId: Id,
  changes: Partial<SheetPlacement>,
): Command {
  return editPlacements(sheetId, placements =>
    placements.map(placement =>
      placement.viewId === viewId ? { ...placement, ...changes } : placement,
    ),
  );
}

/** The centre of the drawing stays where it is. */
export function setPlacementScale(
  sheetId: Id,
  { placement, contentBounds }: PlacementLayout,
  scale: number,
): Command {
  const origin = interpolate2(
    getBoundsCentre2(contentBounds),
    placement.origin,
    placement.scale / scale,
  );
  return updatePlacement(sheetId, placement.viewId, { origin, scale });
}

export function removePlacement(sheetId: Id, viewId: Id): Command {
  return editPlacements(sheetId, placements =>
    placements.filter(placement => placement.viewId !== viewId),
  );
}

function editPlacements(
  sheetId: Id,
  editList: (placements: readonly SheetPlacement[]) => SheetPlacement[],
): Command {
  return ({ model, putRecord }) => {
    const sheet = model.getRecord('sheets', sheetId);
    putRecord('sheets', { ...sheet, placements: editList(sheet.placements) });
  };
}
