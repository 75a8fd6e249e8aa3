import type { View } from '#features/model/domain';
import type { LineWeight } from '#shared/domain/display-list';
import { COPLANAR_MINIMUM_COSINE, dot3, isSmoothEdge, type Face } from '#shared/domain/geometry';
import { DRAWING_TOLERANCE_MM } from '../drawingTolerance';
import { isCutFace, isLayerEdge, type ViewFace } from '../projection/ViewFace';
import type { Border, VisibleFace } from '../visibility/VisibleFace';
import { getCutWeight } from './getCutWeight';
import { isHalftone } from './overrideGraphics';

/** The cosine of 8°. The last facet of an arc differs from its tangent by at most 7.5°. */
const TANGENT_MINIMUM_COSINE = 0.99;

const WEIGHT_RANKS: Record<LineWeight, number> = { fine: 1, visible: 2, cut: 3 };

export interface LineContext {
  readonly view: View;
  /** By index of the visible face; undefined for a face that is not a cut. */
  readonly cutWeights: readonly (LineWeight | undefined)[];
}

export function createLineContext(visibleFaces: readonly VisibleFace[], view: View): LineContext {
  const cutWeights = visibleFaces.map(({ face }) =>
    isCutFace(face) ? getCutWeight(face, view.scale) : undefined,
  );
  return { view, cutWeights };
}

/**
 * Returns the weight of the line that `visibleFace` draws along `border`, if any. Of the two faces
 * at a border only one draws it: the heavier cut, or else the nearer surface.
 */
export function selectLineWeight(
  visibleFace: VisibleFace,
  border: Border,
  { view, cutWeights }: LineContext,
): LineWeight | undefined {
  const { neighbour } = border;
  const cutWeight = cutWeights[visibleFace.index];
  if (!neighbour) {
    return border.isOnPerimeter ? undefined : (cutWeight ?? getOutlineWeight(visibleFace.face));
  }
  const neighbourWeight = cutWeights[neighbour.index];
  if (cutWeight !== neighbourWeight) {
    return getWeightRank(cutWeight) > getWeightRank(neighbourWeight) ? cutWeight : undefined;
  }
  if (!cutWeight) {
    return selectSurfaceLineWeight(visibleFace, neighbour, border);
  }
  const { override } = visibleFace.face.owner.part;
  if (override?.key !== neighbour.face.owner.part.override?.key) {
    return isMoreProminent(visibleFace, neighbour) ? cutWeight : undefined;
  }
  const isFilledSolid =
    override !== undefined || (cutWeight === 'cut' && view.detailLevel === 'coarse');
  const isLayerLine = !isFilledSolid && !hasSameMaterial(visibleFace.face, neighbour.face);
  return isLayerLine && isFirstOfPair(visibleFace, neighbour) ? 'fine' : undefined;
}

function getOutlineWeight(face: ViewFace): LineWeight {
  return face.owner.part.isSlender ? 'fine' : 'visible';
}

function getWeightRank(weight: LineWeight | undefined): number {
  return weight ? WEIGHT_RANKS[weight] : 0;
}

function selectSurfaceLineWeight(
  visibleFace: VisibleFace,
  neighbour: VisibleFace,
  border: Border,
): LineWeight | undefined {
  const { face } = visibleFace;
  const otherFace = neighbour.face;
  const depthGap = getDepthGap(face, otherFace, border);
  if (depthGap !== undefined) {
    return depthGap < 0 ? getEdgeWeight(face, otherFace) : undefined;
  }
  if (face.owner.part.override?.key !== otherFace.owner.part.override?.key) {
    return isMoreProminent(visibleFace, neighbour) ? getEdgeWeight(face, otherFace) : undefined;
  }
  if (!isFirstOfPair(visibleFace, neighbour)) {
    return undefined;
  }
  if (!face.source || !otherFace.source || !isFlushJoint(face.source, otherFace.source)) {
    return getEdgeWeight(face, otherFace);
  }
  return hasSameMaterial(face, otherFace) || isLayerJoint(face, otherFace) ? undefined : 'fine';
}

function getEdgeWeight(face: ViewFace, { owner: otherOwner }: ViewFace): LineWeight {
  const { owner } = face;
  const isInternalDetail =
    owner !== otherOwner && owner.elementId === otherOwner.elementId && !owner.part.layer;
  return isInternalDetail ? 'fine' : getOutlineWeight(face);
}

/** Layers are outlined only where they are cut, so a jamb or the top of a wall is one surface. */
function isLayerJoint(a: ViewFace, b: ViewFace): boolean {
  return a.owner.elementId === b.owner.elementId
    ? a.owner.part.layer !== undefined
    : isLayerEdge(a) && isLayerEdge(b);
}

/** New and demolished work keeps its whole outline where it meets something that is greyed. */
function isMoreProminent(a: VisibleFace, b: VisibleFace): boolean {
  const [overrideA, overrideB] = [a.face.owner.part.override, b.face.owner.part.override];
  return isHalftone(overrideA) === isHalftone(overrideB)
    ? (overrideA?.key ?? '') < (overrideB?.key ?? '')
    : isHalftone(overrideB);
}

function hasSameMaterial(a: ViewFace, b: ViewFace): boolean {
  return a.owner === b.owner || a.owner.part.materialId === b.owner.part.materialId;
}

/** Ordering by material gives the pieces of one line the same direction, so that they are linked. */
function isFirstOfPair(a: VisibleFace, b: VisibleFace): boolean {
  return hasSameMaterial(a.face, b.face)
    ? a.index < b.index
    : a.face.owner.part.materialId < b.face.owner.part.materialId;
}

/** Returns how far `a` is behind `b` at the middle of a border, or undefined if they touch along it. */
function getDepthGap(a: ViewFace, b: ViewFace, { start, end }: Border): number | undefined {
  const slopeX = a.slopeX - b.slopeX;
  const slopeY = a.slopeY - b.slopeY;
  const offset = a.offset - b.offset;
  const startGap = slopeX * start.x + slopeY * start.y + offset;
  const endGap = slopeX * end.x + slopeY * end.y + offset;
  const { abs } = Math;
  // A point can be off by the tolerance, which changes the depth of a steep face by much more.
  const steepness = abs(a.slopeX) + abs(a.slopeY) + abs(b.slopeX) + abs(b.slopeY);
  const limit = DRAWING_TOLERANCE_MM * (1 + steepness);
  return abs(startGap) <= limit && abs(endGap) <= limit ? undefined : (startGap + endGap) / 2;
}

/** Across two solids, an arc can continue a plane, and the normals can be opposite. */
function isFlushJoint(a: Face, b: Face): boolean {
  const minimumCosine = a.isCurved || b.isCurved ? TANGENT_MINIMUM_COSINE : COPLANAR_MINIMUM_COSINE;
  return Math.abs(dot3(a.normal, b.normal)) > minimumCosine || isSmoothEdge(a, b);
}
