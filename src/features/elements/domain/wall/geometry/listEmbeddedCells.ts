import type { Beam, Column, CurtainWall, ModelReader } from '#features/model/domain';
import type { Bounds2 } from '#shared/domain/geometry';
import { findEmbeddedInterval } from '../../curtainWall/findEmbeddedInterval';
import { getBeamExtent } from '../../structure/beam/getBeamLayout';
import { getBeamShape } from '../../structure/beam/getBeamShape';
import { getColumnLayout } from '../../structure/column/getColumnLayout';
import { getVerticalExtent } from '../../verticalExtent';
import { createCell, type Cell } from '../cells';
import { getSearchBounds, type WallShape } from '../joins';
import { buildWallVoid } from './listOpeningCells';

/** Returns the voids of the curtain walls and the solid columns and beams that stand in the wall. */
export function listEmbeddedCells(model: ModelReader, shape: WallShape, area: Bounds2): Cell[] {
  return model
    .searchElements(getSearchBounds(shape, area), ['curtainWall', 'column', 'beam'])
    .flatMap(element => buildEmbeddedVoid(model, shape, element));
}

export function buildEmbeddedVoid(
  model: ModelReader,
  shape: WallShape,
  element: CurtainWall | Column | Beam,
): Cell[] {
  if (element.category === 'beam') {
    return shape.wall.shouldKeepOverlaps ? [] : buildBeamVoid(model, element);
  }
  const { baseElevation, topElevation } = getVerticalExtent(element, model);
  const spans = [{ minZ: baseElevation, maxZ: topElevation }];
  if (element.category === 'column') {
    const { profile, outline } = getColumnLayout(element, model);
    return profile.isSolid && !shape.wall.shouldIgnoreOtherVoids
      ? [createCell(outline, spans)]
      : [];
  }
  const interval = findEmbeddedInterval(element, shape.layout);
  return interval ? buildWallVoid(shape, interval, spans) : [];
}

/** A cell has a level top and base, so only a level beam of rectangular section has a void. */
function buildBeamVoid(model: ModelReader, beam: Beam): Cell[] {
  const { layout, band, isCast } = getBeamShape(model, beam.id);
  const { baseElevation, topElevation } = getBeamExtent(layout, beam.baseLine);
  const spans = [{ minZ: baseElevation, maxZ: topElevation }];
  return isCast && beam.startOffset === beam.endOffset
    ? band.map(([ring]) => createCell(ring, spans))
    : [];
}
