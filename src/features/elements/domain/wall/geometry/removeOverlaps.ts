import type { ModelReader } from '#features/model/domain';
import {
  calculateBounds2,
  expandBounds2,
  extrudeBounds,
  hasBoundsOverlap2,
} from '#shared/domain/geometry';
import type { Bounds3, Point2 } from '#shared/domain/geometry';
import { subtractCell } from '../cells';
import { buildJoinedLayers, getEndJoin, isInsideWall, listJoinableWalls } from '../joins';
import type { LayerCells, WallShape } from '../joins';
import { hasPrecedence } from './hasPrecedence';

/** How far a join is expected to extend a wall: the longest mitre of a wall 300 mm thick. */
const JOIN_REACH_MM = 1500;

/**
 * Gives each volume that several walls cover to one of them: to the layer of the highest priority,
 * and among equal layers to the wall that has precedence. This makes room for the layers of a
 * branch, cleans crossings, and keeps duplicate walls from counting twice.
 */
export function removeOverlaps(
  model: ModelReader,
  shape: WallShape,
  joinedLayers: LayerCells,
  bounds: Bounds3,
): LayerCells {
  const reach = extrudeBounds(expandBounds2(bounds, JOIN_REACH_MM), bounds.minZ, bounds.maxZ);
  const neighbours = listJoinableWalls(model, shape.wall, reach);
  // The join of a distant end is not read, so that editing it does not rebuild this wall.
  const isRelevantEnd = (neighbour: WallShape, point: Point2): boolean =>
    hasBoundsOverlap2(reach, calculateBounds2([point])) ||
    neighbours.concat(shape).some(other => other !== neighbour && isInsideWall(other, point));

  const priorities = getShieldedPriorities(shape);
  return neighbours.reduce((layers, neighbour) => {
    const joins = neighbour.wall.baseLine.map((point, endIndex) =>
      isRelevantEnd(neighbour, point) ? getEndJoin(model, neighbour.wall.id, endIndex) : [],
    );
    const neighbourLayers = buildJoinedLayers(neighbour, joins);
    const neighbourPriorities = getShieldedPriorities(neighbour);
    const isTieLost = hasPrecedence(neighbour, shape, neighbours);
    return layers.map((cells, layerIndex) =>
      neighbourLayers.reduce((remainingCells, neighbourCells, neighbourIndex) => {
        const difference = neighbourPriorities[neighbourIndex] - priorities[layerIndex];
        return difference > 0 || (difference === 0 && isTieLost)
          ? neighbourCells.reduce(subtractCell, remainingCells)
          : remainingCells;
      }, cells),
    );
  }, joinedLayers);
}

/** A layer between two higher ones, such as a cavity, yields only to what passes one of them. */
function getShieldedPriorities({ priorities }: WallShape): number[] {
  return priorities.map((_priority, index) =>
    Math.min(Math.max(...priorities.slice(0, index + 1)), Math.max(...priorities.slice(index))),
  );
}
