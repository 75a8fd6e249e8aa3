import memoizeOne from 'memoize-one';
import type {
  Element,
  HostedElement,
  ModelReader,
  Wall,
  WallProfile,
} from '#features/model/domain';
import {
  BoundsIndex,
  findArc,
  getCurvePoint,
  POINT_TOLERANCE_MM,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import type { ImportContext } from '../ImportContext';
import { findStoredParameters } from '../productProperties';
import type { SourceProduct } from '../SourceModel';
import { addLayeredType } from './addLayeredType';
import { attachReveals } from './attachReveals';
import { createWallShapeTest, type Candidate } from './Candidate';
import { hasSameExtent, hasSameFacets, isSameShape, type ShapeComparison } from './isSameShape';
import { hasSlopedFace, listAttachments, UNATTACHED, type WallTop } from './listAttachments';
import { createInferredOpening, listWallOpenings } from './listWallOpenings';
import { listInferredShapePaths, listWallPaths, type WallPath } from './listWallPaths';
import { measureProfile, placeProfile } from './measureProfile';
import { omitSlopesWithin } from './measureVoidShape';
import { measureWall, type MeasuredWall } from './measureWall';
import { inferVoids, type WallVoid } from './wallVoids';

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
  const declaredElements = openings.map(({ element }) => element);

  function placeOpening(element: HostedElement, curve: Curve): HostedElement {
    const centre = getCurvePoint(measuredWall.centreLine, element.offsetAlong);
    // The jambs in an arc are radial, and a width is measured along the base line.
    const [radius, centreRadius] = [curve, measuredWall.centreLine].map(
      line => findArc(line)?.radius ?? 1,
    );
    return {
      ...element,
      offsetAlong: projectOntoCurve(curve, centre).distanceAlong,
      width: (element.width * radius) / centreRadius,
    };
  }

  // Most paths have the same curve, and their variants share the openings.
  const placeOpenings = memoizeOne((elements: readonly HostedElement[], curve: Curve) =>
    attachReveals(elements, thickness).map(element => placeOpening(element, curve)),
  );

  function createVariant(
    { curve, ...path }: WallPath,
    top: WallTop,
    hostedElements: readonly HostedElement[],
  ): Element[] {
    const { start, end, bulge } = curve;
    return [
      { baseLine: [start, end], ...top, ...fields, ...path, ...(bulge ? { bulge } : {}) },
      ...placeOpenings(hostedElements, curve),
    ];
  }

  const shapedOutlines = openings.flatMap(opening => (opening.shape ? opening.outline : []));
  const hasShapedOpening = shapedOutlines.length > 0;
  const plainWall = hasShapedOpening
    ? omitSlopesWithin(measuredWall, shapedOutlines)
    : measuredWall;
  const getDetails = memoizeOne(() => inferDetails(plainWall, openings));

  function* generateVariants(): Generator<Element[]> {
    const attachments = listAttachments(plainWall.shape, model);
    for (const path of paths) {
      for (const attachment of attachments) {
        // A floor can cause a void, but a roof cannot.
        const isUncut =
          path.shouldIgnoreOtherVoids && (attachment === UNATTACHED || getDetails()?.profile);
        if (!isUncut || !getDetails()?.voids.length) {
          yield createVariant(path, attachment, declaredElements);
        }
      }
    }
    // A roof, a floor or a neighbour may give the wall its shape, so those variants come first.
    yield* generateInferredVariants(attachments);
  }

  /** These have the profile and the voids that the body shows. */
  function* generateInferredVariants(attachments: readonly WallTop[]): Generator<Element[]> {
    const details = getDetails();
    if (!details) {
      return;
    }
    const { profile, voids } = details;
    if (!profile && voids.length === 0 && !openings.some(({ recess }) => recess)) {
      return;
    }
    const hostedElements = declaredElements.concat(
      voids.map(wallVoid => createInferredOpening(wallVoid, fields, context)),
    );
    const untriedAttachments = voids.length > 0 ? attachments : [];
    for (const path of listInferredShapePaths(measuredWall, paths)) {
      const tops = profile
        ? [...untriedAttachments, { profile: placeProfile(profile, measuredWall, path.curve) }]
        : [UNATTACHED];
      yield* tops.map(top => createVariant(path, top, hostedElements));
    }
  }

  return {
    products: [product, ...openings.flatMap(({ filling }) => filling ?? [])],
    variants: generateVariants(),
    isMatch: createWallShapeTest(fields.id, shape, selectComparison(product, hasShapedOpening)),
  };
}

function selectComparison(product: SourceProduct, hasShapedOpening: boolean): ShapeComparison {
  // A shaped opening has the facets of its source, so they need no tolerance.
  const isSame = hasShapedOpening ? hasSameFacets : isSameShape;
  return findStoredParameters(product, 'Wall')?.isShapeInferred === false
    ? (rebuilt, source) => hasSameExtent(rebuilt, source) || isSame(rebuilt, source)
    : isSame;
}

/** Undefined for a sloped wall whose profile cannot be measured. */
function inferDetails(
  wall: MeasuredWall,
  declaredVoids: readonly WallVoid[],
): { profile?: WallProfile; voids: WallVoid[] } | undefined {
  if (!hasSlopedFace(wall.shape)) {
    return { voids: inferVoids(wall, declaredVoids) };
  }
  const profile = measureProfile(wall);
  return profile && { profile, voids: inferVoids(wall, declaredVoids, profile) };
}
