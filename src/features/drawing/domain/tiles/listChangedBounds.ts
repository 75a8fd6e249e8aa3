import isEqual from 'fast-deep-equal';
import { groupBy } from '#shared/domain/collections';
import type { Bounds2, Ring } from '#shared/domain/geometry';
import type { ProjectedElement } from '../projection/projectElement';
import { isWallLayer, type FaceOwner, type ViewFace } from '../projection/ViewFace';

/**
 * Returns bounds outside which two versions of an element look the same. A long wall is rebuilt
 * whenever a wall that joins it moves, but most of its faces stay as they were.
 */
export function listChangedBounds(before: ProjectedElement, after: ProjectedElement): Bounds2[] {
  const { solids, bounds } = before.geometry;
  if (bounds.maxZ !== after.geometry.bounds.maxZ || !solids.every(isWallLayer)) {
    return [before.bounds, after.bounds];
  }
  const unmatchedFaces = new Set(listFaces(before));
  const candidatesByX = groupBy(listFaces(before), face => face.bounds.minX);
  listFaces(after).forEach(face => {
    const match = candidatesByX
      .get(face.bounds.minX)
      ?.find(candidate => isSameFace(candidate, face));
    if (match) {
      unmatchedFaces.delete(match);
    } else {
      unmatchedFaces.add(face);
    }
  });
  return Array.from(unmatchedFaces, face => face.bounds);
}

function listFaces(element: ProjectedElement): ViewFace[] {
  return element.getSolids().flatMap(solid => solid.getProjection().faces);
}

function isSameFace(a: ViewFace, b: ViewFace): boolean {
  return (
    a.offset === b.offset &&
    a.slopeX === b.slopeX &&
    a.slopeY === b.slopeY &&
    a.source?.isCurved === b.source?.isCurved &&
    a.rings.length === b.rings.length &&
    a.rings.every((ring, index) => isSameRing(ring, b.rings[index])) &&
    hasSameProperties(a.owner, b.owner)
  );
}

function isSameRing(a: Ring, b: Ring): boolean {
  return (
    a.length === b.length && a.every(({ x, y }, index) => x === b[index].x && y === b[index].y)
  );
}

function hasSameProperties(a: FaceOwner, b: FaceOwner): boolean {
  return (
    a.isContinuedAbove === b.isContinuedAbove &&
    a.part.materialId === b.part.materialId &&
    isEqual(a.part.layer, b.part.layer)
  );
}
