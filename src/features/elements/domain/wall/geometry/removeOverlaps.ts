import { getPhaseStatus, type ModelReader } from '#features/model/domain';
import { expandBounds2, isPointInBounds2 } from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import { subtractCell } from '../cells';
import { getEndJoin, isInsideWall, listJoinableWalls } from '../joins';
import type { EndJoins, LayerCells, WallShape } from '../joins';
import { getJoinedLayers } from './getJoinedLayers';
import { hasPrecedence } from './hasPrecedence';

interface OverlappingWall {
  readonly shape: WallShape;
  /** Not called if every layer of this wall yields. */
  readonly getLayers: () => LayerCells;
  /** True if it wins where layers of equal priority overlap. */
  readonly isPreferred: boolean;
  /** Undefined within one phase. Otherwise the older wall wins, whatever the layers. */
  readonly isOlder: boolean | undefined;
}

/** How far a join is expected to extend a wall: the longest mitre of a wall 300 mm thick. */
const JOIN_REACH_MM = 1500;

/** Covers the tolerance of `isInsideWall`, and the part of an arc beyond its facets. */
const BOUNDS_MARGIN_MM = 100;

/**
 * Gives each volume that several walls cover to one of them: to the layer of the highest priority,
 * and among equal layers to the wall that has precedence. This makes room for the layers of a
 * branch, cleans crossings, and keeps duplicate walls from counting twice.
 */
export function removeOverlaps(
  model: ModelReader,
  shape: WallShape,
  joinedLayers: LayerCells,
  area: Bounds2,
): LayerCells {
  if (shape.wall.shouldKeepOverlaps) {
    return joinedLayers;
  }
  const reach = expandBounds2(area, JOIN_REACH_MM);
  const neighbours = listJoinableWalls(model, shape, reach);
  const neighbourAreas = neighbours.map(({ bounds }) => expandBounds2(bounds, BOUNDS_MARGIN_MM));
  // The join of a distant end is not read, so that editing it does not rebuild this wall.
  const isRelevantEnd = (neighbour: WallShape, point: Point2): boolean =>
    isPointInBounds2(point, reach) ||
    neighbours.some(
      (other, index) =>
        isPointInBounds2(point, neighbourAreas[index]) &&
        other !== neighbour &&
        isInsideWall(other, point),
    );
  const ownJoins = [getEndJoin(model, shape.wall.id, 0), getEndJoin(model, shape.wall.id, 1)];

  return neighbours
    .filter(neighbour => !isDividedByCorner(shape, ownJoins, neighbour))
    .reduce((layers, neighbour) => {
      const { id, baseLine } = neighbour.wall;
      const status = getPhaseStatus(model, neighbour.wall, shape.wall.phaseCreatedId);
      return subtractWall(shape, layers, {
        shape: neighbour,
        getLayers: () =>
          getJoinedLayers(
            model,
            id,
            baseLine.map(point => isRelevantEnd(neighbour, point)),
          ),
        isPreferred: hasPrecedence(neighbour, shape, neighbours),
        isOlder: status === 'new' || status === 'temporary' ? undefined : status !== 'future',
      });
    }, joinedLayers);
}

/** Two straight walls that form a corner over their whole height cannot overlap anywhere. */
function isDividedByCorner(shape: WallShape, joins: EndJoins, neighbour: WallShape): boolean {
  return (
    !shape.path.isArc &&
    !neighbour.path.isArc &&
    joins.some(bands => bands.every(band => band.cornerNeighbour === neighbour))
  );
}

function subtractWall(shape: WallShape, layers: LayerCells, other: OverlappingWall): LayerCells {
  let otherLayers: LayerCells | undefined;
  return other.shape.shieldedPriorities.reduce((remainingLayers, otherPriority, otherIndex) => {
    const hasLowerPrecedence = (priority: number): boolean =>
      other.isOlder ??
      (priority < otherPriority || (priority === otherPriority && other.isPreferred));
    if (!shape.shieldedPriorities.some(hasLowerPrecedence)) {
      return remainingLayers;
    }
    otherLayers ??= other.getLayers();
    const otherCells = otherLayers[otherIndex];
    return remainingLayers.map((cells, layerIndex) =>
      hasLowerPrecedence(shape.shieldedPriorities[layerIndex])
        ? otherCells.reduce(subtractCell, cells)
        : cells,
    );
  }, layers);
}
