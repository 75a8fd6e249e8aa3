import { isElementInScope, type ModelReader, type Wall } from '#features/model/domain';
import { getBoundsCorners, POINT_TOLERANCE_MM, projectOntoCurve } from '#shared/domain/geometry';
import type { Curve, Region } from '#shared/domain/geometry';
import type { WallLayerLayout } from '../wall/getWallLayout';
import { getOpeningPlacement } from './getOpeningPlacement';
import { listHostedElements } from './listHostedElements';
import { findRecess, getCutStrip } from './recess';
import { listRevealRecesses } from './reveals';

/** Returns the recesses that cut into `layer`. x runs along `curve`, and y is the elevation. */
export function listRecessRegions(
  model: ModelReader,
  wall: Wall,
  layer: WallLayerLayout,
  curve: Curve,
): Region[] {
  return listHostedElements(model, wall.id)
    .filter(element => isElementInScope(model, element))
    .flatMap(element => (findRecess(element) ? element : listRevealRecesses(element, model)))
    .map(element => getOpeningPlacement(element, model))
    .filter(({ host, recess }) => {
      const { leftOffset, rightOffset } = getCutStrip(host, recess);
      return (
        Math.min(leftOffset - layer.rightOffset, layer.leftOffset - rightOffset) >
        POINT_TOLERANCE_MM
      );
    })
    .map(({ centreLine: { start, end }, sillElevation, headElevation }) => {
      const [minX, maxX] = [start, end].map(point => projectOntoCurve(curve, point).distanceAlong);
      return [getBoundsCorners({ minX, maxX, minY: sillElevation, maxY: headElevation })];
    });
}
