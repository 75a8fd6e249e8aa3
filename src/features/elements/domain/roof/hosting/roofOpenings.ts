import { getElement } from '#features/model/domain';
import type { Id, ModelReader, RecordReader, RoofHostedElement } from '#features/model/domain';
import { createRegion, isPointInRegion, subtractRegions } from '#shared/domain/geometry';
import type { Region, Ring } from '#shared/domain/geometry';
import { getDormerLayout } from '../../dormer/getDormerLayout';
import { getRoofWindowLayout } from '../../roofWindow/getRoofWindowLayout';
import { getRoofFaces } from '../getRoofFaces';
import { getFaceBounds, type RoofFace } from '../RoofFace';

/** The hole that a dormer or a roof window cuts in the underside of one roof face. */
interface RoofOpening {
  readonly elementId: Id;
  /** Clockwise. */
  readonly ring: Ring;
  readonly isSquareCut: boolean;
  /** The faces of a dormer's roof, which meet the host in valleys. */
  readonly joinedFaces: readonly RoofFace[];
}

export function getRoofOpening(element: RoofHostedElement, records: RecordReader): RoofOpening {
  const elementId = element.id;
  if (element.category === 'roofWindow') {
    const ring = getRoofWindowLayout(element, records).ring.slice().reverse();
    return { elementId, ring, isSquareCut: true, joinedFaces: [] };
  }
  const { ring, faces } = getDormerLayout(element, records);
  return { elementId, ring: ring.slice().reverse(), isSquareCut: false, joinedFaces: faces };
}

/** The roof's dependents include its walls, whose edits must not rebuild it. */
function buildRoofOpenings(model: ModelReader, roofId: Id): RoofOpening[] {
  const bounds = getFaceBounds(getRoofFaces(getElement(model, 'roof', roofId), model));
  return model
    .searchElements(bounds, ['dormer', 'roofWindow'])
    .filter(element => element.hostId === roofId)
    .map(element => getRoofOpening(element, model));
}

/** Cached. */
export function listRoofOpenings(model: ModelReader, roofId: Id): readonly RoofOpening[] {
  return model.derive(buildRoofOpenings, roofId);
}

/** An opening that lies within one face becomes a hole of it that is identical to its `ring`. */
export function cutRoofFaces(
  faces: readonly RoofFace[],
  openings: readonly RoofOpening[],
): RoofFace[] {
  const rings = openings.map(opening => opening.ring);
  const isWithin = (ring: Ring, region: Region): boolean =>
    ring.every(point => isPointInRegion(point, region));
  const notches = rings
    .filter(ring => !faces.some(face => isWithin(ring, face.region)))
    .map(ring => createRegion(ring));
  return faces.flatMap(face => {
    const region = [...face.region, ...rings.filter(ring => isWithin(ring, face.region))];
    const regions = notches.length > 0 ? subtractRegions([region], notches) : [region];
    return regions.map(cutRegion => ({ ...face, region: cutRegion }));
  });
}
