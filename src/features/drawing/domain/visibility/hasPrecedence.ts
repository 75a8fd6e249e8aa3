import type { ElementSolid } from '#features/elements/domain';
import { layerFunctionSchema } from '#features/model/domain';
import { isRemoval } from '#features/views/domain';
import { getBoundsArea } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { isCutFace, isSlabLayer, isWallLayer } from '../projection/ViewFace';
import type { FaceOwner, ViewFace } from '../projection/ViewFace';

/**
 * Tells whether `face` is shown where it overlaps the coplanar `otherFace`: a cut before a surface,
 * then what remains before what is demolished, then by layer priority, then slabs
 * before other solids before walls, then the smaller face.
 */
export function hasPrecedence(face: ViewFace, otherFace: ViewFace): boolean {
  if (isCutFace(face) !== isCutFace(otherFace)) {
    return isCutFace(face);
  }
  const { owner } = face;
  const otherOwner = otherFace.owner;
  if (
    owner.part.override !== otherOwner.part.override &&
    isRemoval(owner.part.override) !== isRemoval(otherOwner.part.override)
  ) {
    return isRemoval(otherOwner.part.override);
  }
  const rankDifference =
    getOverlapRank(owner, otherOwner) - getOverlapRank(otherOwner, owner) ||
    getKindRank(owner.part) - getKindRank(otherOwner.part) ||
    getSizeRank(face) - getSizeRank(otherFace);
  return rankDifference === 0 ? owner.elementId < otherOwner.elementId : rankDifference < 0;
}

/** A wall that ends within a slab stops at its structure and does not reappear in its finishes. */
function getOverlapRank({ part, geometry }: FaceOwner, other: FaceOwner): number {
  const isOtherEndingInSlab =
    isSlabLayer(part) &&
    !isSlabLayer(other.part) &&
    !other.isContinuedAbove &&
    other.geometry.bounds.maxZ <= geometry.bounds.maxZ + DRAWING_TOLERANCE_MM;
  if (!isOtherEndingInSlab) {
    return getLayerRank(part);
  }
  const { minZ } = part.solid.bounds;
  return Math.min(
    ...geometry.solids.filter(({ solid }) => solid.bounds.minZ <= minZ).map(getLayerRank),
  );
}

function getLayerRank({ layer }: ElementSolid): number {
  return layerFunctionSchema.options.indexOf(layer?.function ?? 'structure');
}

function getKindRank(part: ElementSolid): number {
  if (isSlabLayer(part)) {
    return 0;
  }
  return isWallLayer(part) ? 2 : 1;
}

/** A rafter that lies within an imported roof is shown. Layers are ranked by their function alone. */
function getSizeRank({ owner, bounds }: ViewFace): number {
  return owner.part.layer ? 0 : Math.round(getBoundsArea(bounds));
}
