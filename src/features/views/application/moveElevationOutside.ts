import type { Command, Id } from '#features/model/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { calculateModelBounds, frameView, isSectionView } from '../domain';

/** Moves an elevation in front of the whole building. A level ground line takes its new width. */
export function moveElevationOutside(viewId: Id): Command {
  return ({ model, putRecord }) => {
    const view = model.getRecord('views', viewId);
    if (!isSectionView(view)) {
      throw new TypeError(`view "${viewId}" must be an elevation, received "${view.kind}"`);
    }
    const { groundLine } = view;
    const isGroundLevel = new Set(groundLine.map(point => point.y)).size === 1;
    const movedView = frameView(
      view,
      calculateModelBounds(model, WORLD_FRAME),
      groundLine[0]?.y ?? 0,
    );
    putRecord('views', { ...movedView, ...(!isGroundLevel && { groundLine }) });
  };
}
