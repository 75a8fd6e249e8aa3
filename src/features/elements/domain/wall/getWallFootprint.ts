import { getElement, type Id, type ModelReader } from '#features/model/domain';
import { offsetCurve, tessellateCurve, type Curve, type Region } from '#shared/domain/geometry';
import { getWallLayout } from './getWallLayout';

export function createStrip(curve: Curve, rightOffset: number, leftOffset: number): Region {
  const rightPoints = tessellateCurve(offsetCurve(curve, rightOffset));
  return [rightPoints.concat(tessellateCurve(offsetCurve(curve, leftOffset)).reverse())];
}

function buildWallFootprint(model: ModelReader, wallId: Id): Region[] {
  const layout = getWallLayout(getElement(model, 'wall', wallId), model);
  return [createStrip(layout.curve, layout.rightOffset, layout.leftOffset)];
}

/** Cached. The area that the joined wall covers in plan at any height, without its openings. */
export function getWallFootprint(model: ModelReader, wallId: Id): readonly Region[] {
  return model.derive(buildWallFootprint, wallId);
}
