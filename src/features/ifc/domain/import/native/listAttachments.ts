import {
  getElementGeometry,
  getRepresentedCategory,
  getUnderside,
} from '#features/elements/domain';
import type { ModelReader, Wall } from '#features/model/domain';
import { expandBounds2, extrudeBounds, type Bounds3, type Point3 } from '#shared/domain/geometry';
import { isSlopedFace, SHAPE_TOLERANCE_MM } from './isSameShape';
import { isOnPlane } from './measureProfile';
import type { SourceShape } from './sourceShape';

export type WallTop = Pick<Wall, 'attachedTopIds' | 'isHeightLimited' | 'profile'>;

export const UNATTACHED: WallTop = { attachedTopIds: [] };

export function hasSlopedFace({ solids }: SourceShape): boolean {
  return solids.some(({ faces, vertices }) => faces.some(face => isSlopedFace(face, vertices)));
}

/** Returns the ways in which roofs or floors may shape the top of a wall. */
export function listAttachments(shape: SourceShape, model: ModelReader): WallTop[] {
  const { bounds } = shape;
  const interior = extrudeBounds(
    expandBounds2(bounds, -SHAPE_TOLERANCE_MM),
    bounds.minZ + SHAPE_TOLERANCE_MM,
    bounds.maxZ - SHAPE_TOLERANCE_MM,
  );
  return hasSlopedFace(shape)
    ? listRoofAttachments(shape, interior, model)
    : listFloorAttachments(shape, interior, model);
}

/** Empty unless a slope of the wall lies in the underside of a roof. */
function listRoofAttachments(shape: SourceShape, interior: Bounds3, model: ModelReader): WallTop[] {
  const roofs = model
    .searchElements(interior)
    .filter(element => getRepresentedCategory(element) === 'roof');
  const isUnderRoof = listSlopedTops(shape).some(outline =>
    roofs.some(roof => getUnderside(roof, model).some(({ plane }) => isOnPlane(outline, plane))),
  );
  const attachedTopIds = roofs.map(({ id }) => id);
  const limitedTops = hasLevelTop(shape) ? [{ attachedTopIds, isHeightLimited: true }] : [];
  return isUnderRoof ? [{ attachedTopIds }, ...limitedTops] : [];
}

function hasLevelTop({ solids, bounds }: SourceShape): boolean {
  return solids.some(({ faces, vertices }) =>
    faces.some(({ loops }) =>
      loops[0].every(index => vertices[index].z > bounds.maxZ - SHAPE_TOLERANCE_MM),
    ),
  );
}

function listSlopedTops({ solids }: SourceShape): Point3[][] {
  return solids.flatMap(({ faces, vertices }) =>
    faces
      .filter(face => face.normal.z > 0 && isSlopedFace(face, vertices))
      .map(({ loops }) => loops[0].map(index => vertices[index])),
  );
}

function listFloorAttachments(
  { solids, bounds }: SourceShape,
  interior: Bounds3,
  model: ModelReader,
): WallTop[] {
  const floors = model.searchElements({ ...interior, minZ: (bounds.minZ + bounds.maxZ) / 2 }, [
    'floor',
  ]);
  const steppingIds = floors
    .map(({ id }) => id)
    .filter(id => {
      const { minZ } = getElementGeometry(model, id).bounds;
      return solids.some(({ vertices }) =>
        vertices.some(({ z }) => Math.abs(z - minZ) < SHAPE_TOLERANCE_MM),
      );
    });
  return steppingIds.length > 0 ? [{ attachedTopIds: steppingIds }, UNATTACHED] : [UNATTACHED];
}
