import { getLevelElevation } from '#features/model/domain';
import type { Id, ModelReader, Transaction, Wall } from '#features/model/domain';
import { calculateBounds2, extrudeBounds, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import { listHostedElements } from '../../hosted/listHostedElements';
import { createRoofError } from '../../roof/roofErrors';
import { getFaceBounds } from '../../roof/RoofFace';
import { getWallLayout } from '../getWallLayout';
import { getWallBand } from './getWallBand';
import { listFacesAbove } from './topFaces';

/**
 * Returns the lowest roof or floor over the wall, with the others of its category and level.
 * Throws a `RuleError` if there is none.
 */
export function getIdsAboveWall(model: ModelReader, wall: Wall): Id[] {
  const layout = getWallLayout(wall, model);
  const { length, baseElevation } = layout;
  const band = getWallBand(
    layout,
    JOIN_TOLERANCE_MM,
    length - JOIN_TOLERANCE_MM,
    -JOIN_TOLERANCE_MM,
  );
  const elements = model
    .searchElements(extrudeBounds(calculateBounds2(band[0]), baseElevation, Infinity), [
      'roof',
      'floor',
    ])
    .map(element => ({ element, faces: listFacesAbove(element, model, band, baseElevation) }))
    .filter(({ faces }) => faces.length > 0)
    .sort((a, b) => getFaceBounds(a.faces).minZ - getFaceBounds(b.faces).minZ)
    .map(({ element }) => element);
  if (elements.length === 0) {
    throw createRoofError('nothingAboveWall', `no roof or floor is above wall "${wall.id}"`);
  }
  const [{ category, levelId }] = elements;
  return elements
    .filter(element => element.category === category && element.levelId === levelId)
    .map(element => element.id);
}

/** A wall whose roof or floor was deleted stays high enough for its openings. */
export function detachFromDeletedTops(wall: Wall, transaction: Transaction): void {
  const { model } = transaction;
  const remainingIds = wall.attachedTopIds?.filter(id => model.findRecord('elements', id));
  if (remainingIds?.length === wall.attachedTopIds?.length) {
    return;
  }
  const detachedWall = { ...wall, attachedTopIds: remainingIds };
  const { baseElevation, topElevation } = getWallLayout(detachedWall, model);
  const headHeights = listHostedElements(model, wall.id).map(
    ({ sillHeight, height }) => sillHeight + height,
  );
  const headElevation = getLevelElevation(model, wall.levelId) + Math.max(...headHeights);
  transaction.putRecord(
    'elements',
    headElevation > topElevation
      ? {
          ...detachedWall,
          topConstraint: { kind: 'height' },
          height: headElevation - baseElevation,
        }
      : detachedWall,
  );
}
