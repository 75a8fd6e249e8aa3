import {
  getLevelElevation,
  type HostedElement,
  type Id,
  type ModelReader,
} from '#features/model/domain';
import { roundLength, type Bounds2, type Region } from '#shared/domain/geometry';
import { findRecess, getCutStrip } from '../../hosted/recess';
import { listRevealRecesses } from '../../hosted/reveals';
import { createCell, orientHalfPlane, splitRing, uniteCells, type Cell, type Span } from '../cells';
import { getSearchBounds, getWallShape, type WallShape } from '../joins';
import type { Strip } from '../joins/FacetedCurve';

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
function buildVoid(model: ModelReader, opening: HostedElement, projection = 0): Cell[] {
  const host = getWallShape(model, opening.hostWallId);
  const sillElevation = getLevelElevation(model, host.wall.levelId) + opening.sillHeight;
  const spans = [
    { minZ: roundLength(sillElevation), maxZ: roundLength(sillElevation + opening.height) },
  ];
  return buildWallVoid(
    host,
    [opening.offsetAlong - opening.width / 2, opening.offsetAlong + opening.width / 2],
    spans,
    getCutStrip(host.layout, findRecess(opening), projection),
  );
}

/** Returns the void in plan, along the facets of an arc, and extended by `projection` beyond each cut face. */
export function getVoidRegion(
  model: ModelReader,
  opening: HostedElement,
  projection: number,
): Region {
  return uniteCells(buildVoid(model, opening, projection))[0];
}

/** Returns the thickness of a wall, or `strip` of it, between two distances along it. */
export function buildWallVoid(
  { path, layout }: WallShape,
  [startDistance, endDistance]: readonly [number, number],
  spans: readonly Span[],
  strip: Strip = layout,
): Cell[] {
  const afterStart = path.getCrossLine(startDistance);
  const beforeEnd = orientHalfPlane(path.getCrossLine(endDistance), -1);
  return path.listFacets(strip, path.listStations(startDistance, endDistance)).flatMap(facet => {
    const clippedFacet = splitRing(facet, afterStart).inside;
    const ring = clippedFacet && splitRing(clippedFacet, beforeEnd).inside;
    return ring ? createCell(ring, spans) : [];
  });
}
