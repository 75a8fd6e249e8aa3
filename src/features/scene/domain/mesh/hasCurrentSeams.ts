import type { Id } from '#features/model/domain';
import { findAppearance } from '#features/views/domain';
import { listPairOverlaps } from '../edges/elementEdges';
import { hasSameOverlaps } from '../edges/findEdgeOverlaps';
import type { ElementMesh } from './buildElementMesh';
import type { MeshContext } from './MeshContext';

/** Tells whether the mesh of an unchanged element still has the right seams with one neighbour. */
export function hasCurrentSeams(
  { model, view }: MeshContext,
  { id, overlaps }: ElementMesh,
  neighbourId: Id,
): boolean {
  const appearance = findAppearance(model, view, model.getRecord('elements', id));
  return (
    appearance !== undefined &&
    hasSameOverlaps(
      overlaps.filter(overlap => overlap.otherElementId === neighbourId),
      listPairOverlaps(appearance.model, view, { id, neighbourId }),
    )
  );
}
