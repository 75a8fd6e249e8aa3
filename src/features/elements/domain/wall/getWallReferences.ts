import type { ModelReader, Reference, Wall } from '#features/model/domain';
import { offsetCurve, POINT_TOLERANCE_MM, sliceCurve, type Curve } from '#shared/domain/geometry';
import { getSignedDistance, type Cell } from './cells';
import { getJoinedLayers } from './geometry/getJoinedLayers';
import { getWallShape, type WallShape } from './joins';

/** The faces are named by their side of the base line, so a dimension stays when a wall is flipped. */
export function getWallReferences(wall: Wall, model: ModelReader): Reference[] {
  const shape = getWallShape(model, wall.id);
  const { curve, length, leftOffset, rightOffset, centreOffset } = shape.layout;
  const layers = getJoinedLayers(model, wall.id);
  const leftCells = layers[wall.flip ? layers.length - 1 : 0];
  const rightCells = layers[wall.flip ? 0 : layers.length - 1];
  const getCrossLine = (distanceAlong: number): Curve => ({
    start: shape.path.getPoint(distanceAlong, rightOffset),
    end: shape.path.getPoint(distanceAlong, leftOffset),
  });
  return [
    { feature: 'baseLine', kind: 'baseLine', curve },
    { feature: 'centreLine', kind: 'centreLine', curve: offsetCurve(curve, centreOffset) },
    { feature: 'leftFace', kind: 'face', curve: getJoinedFace(shape, leftCells, leftOffset) },
    { feature: 'rightFace', kind: 'face', curve: getJoinedFace(shape, rightCells, rightOffset) },
    { feature: 'start', kind: 'end', curve: getCrossLine(0) },
    { feature: 'end', kind: 'end', curve: getCrossLine(length) },
  ];
}

/** Returns the face at `offset` between the corners that the joins give to its layer. */
function getJoinedFace({ layout, path }: WallShape, cells: readonly Cell[], offset: number): Curve {
  let minDistance = Infinity;
  let maxDistance = -Infinity;
  cells.forEach(({ ring }) =>
    ring.forEach(point => {
      const { distanceAlong } = path.projectPoint(point);
      const faceLine = path.getFacetLine(distanceAlong, offset);
      if (Math.abs(getSignedDistance(faceLine, point)) <= POINT_TOLERANCE_MM) {
        minDistance = Math.min(minDistance, distanceAlong);
        maxDistance = Math.max(maxDistance, distanceAlong);
      }
    }),
  );
  // Joins can consume the whole face of a short wall.
  const isPresent = maxDistance - minDistance > POINT_TOLERANCE_MM;
  return offsetCurve(
    isPresent ? sliceCurve(layout.curve, minDistance, maxDistance) : layout.curve,
    offset,
  );
}
