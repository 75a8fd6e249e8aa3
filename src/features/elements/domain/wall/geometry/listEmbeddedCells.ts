import type { Column, CurtainWall, ModelReader } from '#features/model/domain';
import type { Bounds2 } from '#shared/domain/geometry';
import { findEmbeddedInterval } from '../../curtainWall/findEmbeddedInterval';
import { getColumnLayout } from '../../structure/column/getColumnLayout';
import { getVerticalExtent } from '../../verticalExtent';
import { createCell, type Cell } from '../cells';
import { getSearchBounds, type WallShape } from '../joins';
import { buildWallVoid } from './listOpeningCells';

/** Returns the voids of the curtain walls and the solid columns that stand in the wall. */
export function listEmbeddedCells(model: ModelReader, shape: WallShape, area: Bounds2): Cell[] {
  return model
    .searchElements(getSearchBounds(shape, area), ['curtainWall', 'column'])
    .flatMap(element => buildEmbeddedVoid(model, shape, element));
}

export function buildEmbeddedVoid(
  model: ModelReader,
  shape: WallShape,
  element: CurtainWall | Column,
): Cell[] {
  const { baseElevation, topElevation } = getVerticalExtent(element, model);
  const spans = [{ minZ: baseElevation, maxZ: topElevation }];
  if (element.category === 'column') {
    const { profile, outline } = getColumnLayout(element, model);
    return profile.isSolid ? [createCell(outline, spans)] : [];
  }
  const interval = findEmbeddedInterval(element, shape.layout);
  return interval ? buildWallVoid(shape, interval, spans) : [];
}
