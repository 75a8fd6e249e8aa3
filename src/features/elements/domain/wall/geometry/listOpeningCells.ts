import {
  getLevelElevation,
  type HostedElement,
  type Id,
  type ModelReader,
  type Recess,
} from '#features/model/domain';
import { roundLength, type Bounds2 } from '#shared/domain/geometry';
import { findRecess, getCutStrip } from '../../hosted/recess';
import { listRevealRecesses } from '../../hosted/reveals';
import { createCell, orientHalfPlane, splitRing, type Cell, type Span } from '../cells';
import { getSearchBounds, getWallShape, type WallShape } from '../joins';

/**
 * Returns the voids of the openings within `area`, in this wall and in walls that it joins.
 * A recess or reveal cuts only its host.
 */
export function listOpeningCells(model: ModelReader, shape: WallShape, area: Bounds2): Cell[] {
  const { id, shouldIgnoreOtherVoids } = shape.wall;
  return model
    .searchElements(getSearchBounds(shape, area), ['door', 'window', 'opening'])
    .filter(
      opening => opening.hostWallId === id || !(shouldIgnoreOtherVoids || findRecess(opening)),
    )
    .flatMap(opening => {
      const recesses = opening.hostWallId === id ? listRevealRecesses(opening, model) : [];
      return model
        .derive(buildOpeningVoid, opening.id)
        .concat(recesses.flatMap(recess => buildVoid(model, recess)));
    });
}

function buildOpeningVoid(model: ModelReader, openingId: Id): Cell[] {
  return buildVoid(model, model.getRecord('elements', openingId) as HostedElement);
}

/** The jambs of an opening in an arc wall are radial. */
function buildVoid(model: ModelReader, opening: HostedElement): Cell[] {
  const host = getWallShape(model, opening.hostWallId);
  const sillElevation = getLevelElevation(model, host.wall.levelId) + opening.sillHeight;
  const spans = [
    { minZ: roundLength(sillElevation), maxZ: roundLength(sillElevation + opening.height) },
  ];
  return buildWallVoid(
    host,
    [opening.offsetAlong - opening.width / 2, opening.offsetAlong + opening.width / 2],
    spans,
    findRecess(opening),
  );
}

/** Returns the thickness of a wall, or the depth of `recess`, between two distances along it. */
export function buildWallVoid(
  { path, layout }: WallShape,
  [startDistance, endDistance]: readonly [number, number],
  spans: readonly Span[],
  recess?: Recess,
): Cell[] {
  const strip = getCutStrip(layout, recess);
  const afterStart = path.getCrossLine(startDistance);
  const beforeEnd = orientHalfPlane(path.getCrossLine(endDistance), -1);
  return path.listFacets(strip, path.listStations(startDistance, endDistance)).flatMap(facet => {
    const clippedFacet = splitRing(facet, afterStart).inside;
    const ring = clippedFacet && splitRing(clippedFacet, beforeEnd).inside;
    return ring ? createCell(ring, spans) : [];
  });
}
