import type { ElementGeometry, ElementSolid } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { PARALLEL_TOLERANCE, type Bounds2, type Face, type Ring } from '#shared/domain/geometry';
import type { DepthPlane } from './viewCoordinates';

export interface ElementBody {
  readonly elementId: Id;
  readonly geometry: ElementGeometry;
  /** True for a wall on which another wall stands at the cut. */
  readonly isContinuedAbove?: boolean;
}

/** The solid that a face belongs to. */
export interface FaceOwner extends ElementBody {
  readonly part: ElementSolid;
}

export interface Outline {
  /** Filled by the even-odd rule. */
  readonly rings: readonly Ring[];
  readonly bounds: Bounds2;
}

/** A planar polygon in view coordinates: a face beyond the cut, or the cut through a solid. */
export interface ViewFace extends DepthPlane, Outline {
  readonly owner: FaceOwner;
  /** Absent for a cut. */
  readonly source: Face | undefined;
  readonly nearestDepth: number;
}

export function isCutFace(face: ViewFace | undefined): boolean {
  return face !== undefined && face.source === undefined;
}

export function isWallLayer({ layer }: ElementSolid): boolean {
  return layer?.centreLine !== undefined;
}

export function isSlabLayer({ layer }: ElementSolid): boolean {
  return layer !== undefined && layer.centreLine === undefined;
}

/** Tells whether `face` is the top or bottom of a wall layer, or the side of a slab layer. */
export function isLayerEdge({ source, owner: { part } }: ViewFace): boolean {
  const isVertical = source !== undefined && Math.abs(source.normal.z) < PARALLEL_TOLERANCE;
  return isVertical ? isSlabLayer(part) : isWallLayer(part);
}
