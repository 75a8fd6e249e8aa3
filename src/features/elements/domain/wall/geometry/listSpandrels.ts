import { isElementInScope, type Id, type ModelReader } from '#features/model/domain';
import {
  getBoundsCorners,
  hasBoundsOverlap2,
  POINT_TOLERANCE_MM,
  roundLength,
  subtractRegions,
} from '#shared/domain/geometry';
import type { Bounds2, Region, Ring, Solid } from '#shared/domain/geometry';
import { listHostedElements } from '../../hosted/listHostedElements';
import { findOpeningShape, getElevationBounds, getElevationRing } from '../../hosted/openingShape';
import { findRecess, getCutStrip } from '../../hosted/recess';
import { listRevealRecesses } from '../../hosted/reveals';
import { simplifyRegions } from '../../roof/RoofFace';
import { getWallShape } from '../joins';
import type { Strip } from '../joins/FacetedCurve';
import { extrudeAcrossWall } from './extrudeAcrossWall';

/** A part of a layer between a shaped opening and its bounding rectangle. */
export interface Spandrel {
  readonly layerIndex: number;
  readonly solid: Solid;
}

interface Hole extends Strip {
  readonly isShaped: boolean;
  readonly bounds: Bounds2;
  readonly ring: Ring;
}

/**
 * Cells have level tops, so each opening removes its bounding rectangle from them. This returns
 * the corners that a round, arched or imported shape leaves, before the wall's top is cut.
 */
export function listSpandrels(model: ModelReader, wallId: Id): Spandrel[] {
  const holes = listHolesAtShapes(model, wallId);
  if (holes.length === 0) {
    return [];
  }
  const { layout } = getWallShape(model, wallId);
  return layout.layers.flatMap((layer, layerIndex) =>
    splitStrip(layer, holes).flatMap(strip =>
      listSpandrelRegions(holes, (strip.leftOffset + strip.rightOffset) / 2).map(region => ({
        layerIndex,
        solid: extrudeAcrossWall(layout, region, strip),
      })),
    ),
  );
}

/** Returns the shaped openings, and the recesses that overlap them. */
function listHolesAtShapes(model: ModelReader, wallId: Id): Hole[] {
  const elements = listHostedElements(model, wallId).filter(element =>
    isElementInScope(model, element),
  );
  const shapedBounds = elements
    .filter(element => findOpeningShape(element, model))
    .map(element => getElevationBounds(element, model));
  if (shapedBounds.length === 0) {
    return [];
  }
  const { layout } = getWallShape(model, wallId);
  return elements
    .flatMap(element => [element, ...listRevealRecesses(element, model)])
    .map(element => ({
      ...getCutStrip(layout, findRecess(element)),
      isShaped: findOpeningShape(element, model) !== undefined,
      bounds: getElevationBounds(element, model),
      ring: getElevationRing(element, model),
    }))
    .filter(hole => shapedBounds.some(bounds => hasBoundsOverlap2(bounds, hole.bounds)));
}

/** Splits `layer` at the back of each recess. */
function splitStrip(layer: Strip, holes: readonly Hole[]): Strip[] {
  const innerOffsets = holes
    .flatMap(({ leftOffset, rightOffset }) => [leftOffset, rightOffset].map(roundLength))
    .filter(
      offset =>
        Math.min(layer.leftOffset - offset, offset - layer.rightOffset) > POINT_TOLERANCE_MM,
    );
  const offsets = [layer.rightOffset, ...new Set(innerOffsets), layer.leftOffset].sort(
    (a, b) => a - b,
  );
  return offsets.slice(1).map((leftOffset, index) => ({ leftOffset, rightOffset: offsets[index] }));
}

function listSpandrelRegions(allHoles: readonly Hole[], offset: number): Region[] {
  const holes = allHoles.filter(hole => hole.rightOffset < offset && offset < hole.leftOffset);
  const regions = subtractRegions(
    holes.filter(hole => hole.isShaped).map(hole => [getBoundsCorners(hole.bounds)]),
    holes.map(hole => [hole.ring]),
  );
  return simplifyRegions(regions, POINT_TOLERANCE_MM);
}
