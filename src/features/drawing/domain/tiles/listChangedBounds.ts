import isEqual from 'fast-deep-equal';
import type { View } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import { groupBy, hasSameItems } from '#shared/domain/collections';
import { calculateBounds2, getDirection2, isSamePoint2 } from '#shared/domain/geometry';
import type { Bounds2, Point2 } from '#shared/domain/geometry';
import type { ProjectedElement } from '../projection/projectElement';
import { isWallLayer, type FaceOwner, type ViewFace } from '../projection/ViewFace';

/** Covers only rounding errors, in mm for points and in radians for directions. */
const ROUNDING_TOLERANCE = 1e-8;

interface Corner {
  readonly face: ViewFace;
  readonly previous: Point2;
  readonly point: Point2;
  readonly next: Point2;
}

/**
 * Returns bounds outside which two versions of an element look the same. Two sets of polygons
 * differ only within the convex hull of the corners that they do not have in common.
 */
export function listChangedBounds(
  before: ProjectedElement,
  after: ProjectedElement,
  view: View,
): Bounds2[] {
  const { solids, bounds } = before.geometry;
  const hasSamePrecedence =
    before.isContinuedAbove === after.isContinuedAbove &&
    bounds.maxZ === after.geometry.bounds.maxZ;
  if (hasSamePrecedence && hasSameItems(solids, after.geometry.solids)) {
    return [];
  }
  if (!hasSamePrecedence || !solids.every(isWallLayer)) {
    return [before.bounds, after.bounds];
  }
  const corners = listUnmatchedCorners(
    listOwnCorners(before, after),
    listOwnCorners(after, before),
  );
  // Only in a plan is the pattern of a layer independent of the outline of its face.
  return isPlanView(view)
    ? [calculateBounds2(corners.map(corner => corner.point))]
    : Array.from(new Set(corners.map(corner => corner.face.bounds)));
}

/** Skips the solids that `otherVersion` shares, without projecting them. */
function listOwnCorners(version: ProjectedElement, otherVersion: ProjectedElement): Corner[] {
  return version
    .getSolids()
    .filter(({ part }) => !otherVersion.geometry.solids.includes(part))
    .flatMap(solid => solid.getProjection().faces)
    .flatMap(face =>
      face.rings.flatMap(ring =>
        ring.map((point, index) => ({
          face,
          previous: ring[(index + ring.length - 1) % ring.length],
          point,
          next: ring[(index + 1) % ring.length],
        })),
      ),
    );
}

function listUnmatchedCorners(corners: Corner[], otherCorners: Corner[]): Corner[] {
  const getKey = ({ point }: Corner): number => Math.round(point.x + Math.PI * point.y);
  const candidatesByKey = groupBy(corners, getKey);
  const unmatchedCorners = new Set(corners);
  for (const corner of otherCorners) {
    const match = candidatesByKey
      .get(getKey(corner))
      ?.find(candidate => unmatchedCorners.has(candidate) && isSameCorner(candidate, corner));
    if (match) {
      unmatchedCorners.delete(match);
    } else {
      unmatchedCorners.add(corner);
    }
  }
  return Array.from(unmatchedCorners);
}

function isSameCorner(a: Corner, b: Corner): boolean {
  const hasSameDirection = (side: 'previous' | 'next'): boolean =>
    isSamePoint2(a[side], b[side], ROUNDING_TOLERANCE) ||
    isSamePoint2(
      getDirection2(a.point, a[side]),
      getDirection2(b.point, b[side]),
      ROUNDING_TOLERANCE,
    );
  return (
    isSameSurface(a.face, b.face) &&
    isSamePoint2(a.point, b.point, ROUNDING_TOLERANCE) &&
    hasSameDirection('previous') &&
    hasSameDirection('next')
  );
}

function isSameSurface(a: ViewFace, b: ViewFace): boolean {
  return (
    a.offset === b.offset &&
    a.slopeX === b.slopeX &&
    a.slopeY === b.slopeY &&
    a.source?.isCurved === b.source?.isCurved &&
    isSameLayer(a.owner, b.owner)
  );
}

/** Stretching a straight layer does not move its pattern. */
function isSameLayer({ part: a }: FaceOwner, { part: b }: FaceOwner): boolean {
  const isStraight = !a.layer?.centreLine?.bulge && !b.layer?.centreLine?.bulge;
  return (
    a.materialId === b.materialId &&
    a.override?.key === b.override?.key &&
    a.layer?.function === b.layer?.function &&
    a.layer?.thickness === b.layer?.thickness &&
    (isStraight || isEqual(a.layer, b.layer))
  );
}
