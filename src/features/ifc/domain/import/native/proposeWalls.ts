import { getElementGeometry, getRepresentedCategory } from '#features/elements/domain';
import type { Element, Id, ModelReader, Wall } from '#features/model/domain';
import {
  BoundsIndex,
  expandBounds2,
  extrudeBounds,
  POINT_TOLERANCE_MM,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import type { ImportContext } from '../ImportContext';
import { findStoredParameters } from '../productProperties';
import type { SourceProduct } from '../SourceModel';
import { addLayeredType } from './addLayeredType';
import { createShapeTest, memoizeLast, type Candidate } from './Candidate';
import { SHAPE_TOLERANCE_MM } from './isSameShape';
import { listWallOpenings } from './listWallOpenings';
import { listWallPaths, type WallPath } from './listWallPaths';
import { measureWall, type MeasuredWall } from './measureWall';
import type { SourceShape } from './sourceShape';

/** The z of the normals of faces that slope by 0.6° to 89°. */
const SLOPED_NORMAL_Z = { minimum: 0.02, maximum: 0.99995 };

/** `model` has the roofs and floors that the walls may be attached to. */
export function proposeWalls(
  products: readonly SourceProduct[],
  context: ImportContext,
  model: ModelReader,
): Candidate[] {
  const walls = products.flatMap(product => measureWall(product) ?? []);
  const wallIndex = new BoundsIndex<MeasuredWall>();
  walls.forEach(wall => wallIndex.set(wall, wall.shape.bounds));
  return walls.map(wall => proposeWall(wall, listWallPaths(wall, wallIndex), context, model));
}

function proposeWall(
  measuredWall: MeasuredWall,
  paths: readonly WallPath[],
  context: ImportContext,
  model: ModelReader,
): Candidate {
  const { product, shape, thickness } = measuredWall;
  const { minZ, maxZ } = shape.bounds;
  const level = context.getLevel(product);
  const topLevel = context.levels.find(
    ({ elevation }) =>
      elevation > level.elevation && Math.abs(elevation - maxZ) < POINT_TOLERANCE_MM,
  );
  const fields = {
    category: 'wall',
    ...context.createBase(product),
    typeId: addLayeredType(context.library, product, { category: 'wall', thickness }),
    baseOffset: minZ - level.elevation,
    height: maxZ - minZ,
    topConstraint: topLevel
      ? { kind: 'level', levelId: topLevel.id, offset: 0 }
      : { kind: 'height' },
    flip: !product.isLayerSenseNegative,
    isRoomBounding: findStoredParameters(product, 'Wall')?.isRoomBounding !== false,
  } satisfies Partial<Wall>;
  const openings = listWallOpenings(measuredWall, fields, context);

  // Most paths have the same curve, and their variants share the openings.
  const placeOpenings = memoizeLast((curve: Curve) =>
    openings.map(({ element, centre }) => ({
      ...element,
      offsetAlong: projectOntoCurve(curve, centre).distanceAlong,
    })),
  );

  function createVariant({ curve, ...path }: WallPath, attachedTopIds: Id[]): Element[] {
    const { start, end, bulge } = curve;
    return [
      { baseLine: [start, end], attachedTopIds, ...fields, ...path, ...(bulge ? { bulge } : {}) },
      ...placeOpenings(curve),
    ];
  }

  const attachments = listAttachments(shape, model);
  return {
    products: [product, ...openings.flatMap(({ filling }) => filling ?? [])],
    variants: paths.flatMap(path => attachments.map(ids => createVariant(path, ids))),
    isMatch: createShapeTest(fields.id, shape),
  };
}

/** Returns the alternative values of `attachedTopIds`. */
function listAttachments({ solids, bounds }: SourceShape, model: ModelReader): Id[][] {
  const interior = extrudeBounds(
    expandBounds2(bounds, -SHAPE_TOLERANCE_MM),
    bounds.minZ + SHAPE_TOLERANCE_MM,
    bounds.maxZ - SHAPE_TOLERANCE_MM,
  );
  const hasSlopedTop = solids.some(({ faces }) =>
    faces.some(
      ({ normal }) => normal.z > SLOPED_NORMAL_Z.minimum && normal.z < SLOPED_NORMAL_Z.maximum,
    ),
  );
  if (hasSlopedTop) {
    const roofs = model
      .searchElements(interior)
      .filter(element => getRepresentedCategory(element) === 'roof');
    return [roofs.map(({ id }) => id)];
  }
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
  return steppingIds.length > 0 ? [steppingIds, []] : [[]];
}
