import { getLevelElevation, type RecordReader, type Roof } from '#features/model/domain';
import { isPointInRegion, type Point2 } from '#shared/domain/geometry';
import { buildExtrusionFaces, validateExtrusionRoof } from './extrusion/extrusionGeometry';
import { buildFootprintFaces } from './footprint/buildFootprintFaces';
import { validateFootprintRoof } from './footprint/validateFootprintRoof';
import type { RoofFace } from './RoofFace';

/**
 * The bounds of a roof and of its walls need the faces, and bounds cannot use derivations. Records
 * are immutable, so an entry is valid for as long as its key exists.
 */
const localFacesByRoof = new WeakMap<Roof, readonly RoofFace[]>();

function buildLocalFaces(roof: Roof): RoofFace[] {
  if (roof.shape === 'footprint') {
    validateFootprintRoof(roof);
    return buildFootprintFaces(roof);
  }
  validateExtrusionRoof(roof);
  return buildExtrusionFaces(roof);
}

/**
 * Returns the underside, without the openings of dormers and roof windows. `roof` must not be an
 * Immer draft. Throws a `RuleError` if it is invalid.
 */
export function getRoofFaces(roof: Roof, records: RecordReader): RoofFace[] {
  const localFaces = localFacesByRoof.get(roof) ?? buildLocalFaces(roof);
  localFacesByRoof.set(roof, localFaces);
  return raiseLocalFaces(localFaces, roof, records);
}

/** Moves faces that were built at a z of 0 to the height of `roof`. */
export function raiseLocalFaces(
  localFaces: readonly RoofFace[],
  roof: Roof,
  records: RecordReader,
): RoofFace[] {
  const baseZ =
    getLevelElevation(records, roof.levelId) + (roof.shape === 'footprint' ? roof.heightOffset : 0);
  return localFaces.map(({ region, plane, isCurved }) => ({
    region,
    plane: { gradient: plane.gradient, originZ: plane.originZ + baseZ },
    isCurved,
  }));
}

export function findRoofFace(
  roof: Roof,
  records: RecordReader,
  point: Point2,
): RoofFace | undefined {
  return getRoofFaces(roof, records).find(face => isPointInRegion(point, face.region));
}
