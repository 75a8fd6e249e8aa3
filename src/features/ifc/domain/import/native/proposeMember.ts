import { createFamilyType } from '#features/elements/domain';
import type { Beam, Column, ElementBase, Id, ModelReader } from '#features/model/domain';
import {
  add2,
  calculateBounds2,
  convertToDegrees,
  dot2,
  getBoundsCentre2,
  getBoundsCorners,
  getLeftNormal,
  getVectorAngle,
  scale2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { ImportContext } from '../ImportContext';
import type { SourceProduct } from '../SourceModel';
import { createShapeTest, type Candidate } from './Candidate';
import { hasCurvedFace, SHAPE_TOLERANCE_MM } from './isSameShape';
import { listProfileFits, type ProfileFit } from './listProfileFits';
import { buildSourceShape, getMainDirection, type SourceShape } from './sourceShape';

interface Member {
  readonly base: ElementBase;
  readonly shape: SourceShape;
  readonly levelElevation: number;
  /** Only a floor can notch a member, or take volume from it. */
  readonly isNearFloor: boolean;
  /** Returns a type for each profile that can have the vertices `section`. */
  readonly addTypes: (section: readonly Point2[]) => Id[];
}

/** Proposes a vertical column or a horizontal beam. `model` has the floors. */
export function proposeMember(
  product: SourceProduct,
  context: ImportContext,
  model: ModelReader,
): Candidate | undefined {
  const shape = buildSourceShape(product);
  const member: Member = {
    base: context.createBase(product),
    shape,
    levelElevation: context.getLevel(product).elevation,
    isNearFloor: model.searchElements(shape.bounds, ['floor']).length > 0,
    addTypes: section =>
      addProfileTypes(product, listProfileFits(section, hasCurvedFace(shape.solids)), context),
  };
  const direction = getMainDirection(member.shape);
  const elements =
    context.index.getCategory(product) === 'column'
      ? [direction, getLeftNormal(direction)].flatMap(xAxis => listColumns(member, xAxis))
      : listBeams(member, direction);
  if (elements.length === 0) {
    return undefined;
  }
  return {
    products: [product],
    variants: elements.flatMap(element =>
      member.isNearFloor ? [[element], [{ shouldKeepOverlaps: true, ...element }]] : [[element]],
    ),
    isMatch: createShapeTest(member.base.id, member.shape),
  };
}

function listColumns({ base, shape, levelElevation, addTypes }: Member, xAxis: Vector2): Column[] {
  const { minZ, maxZ } = shape.bounds;
  // The edge of a floor can notch the top, so the profile is read from the base.
  const section = shape.vertices
    .filter(({ z }) => z < minZ + SHAPE_TOLERANCE_MM)
    .map(point => convertToAxes(xAxis, point));
  return addTypes(section).map(typeId => ({
    category: 'column',
    ...base,
    typeId,
    point: convertFromAxes(xAxis, getBoundsCentre2(calculateBounds2(section))),
    rotation: convertToDegrees(getVectorAngle(xAxis)),
    baseOffset: minZ - levelElevation,
    height: maxZ - minZ,
    topConstraint: { kind: 'height' },
    isRoomBounding: true,
  }));
}

function listBeams(member: Member, direction: Vector2): Beam[] {
  const { base, shape, levelElevation, isNearFloor, addTypes } = member;
  const planPoints = shape.vertices.map(point => convertToAxes(direction, point));
  const { minX, maxX, minY, maxY } = calculateBounds2(planPoints);
  const [start, end] = [minX, maxX].map(x =>
    convertFromAxes(direction, { x, y: (minY + maxY) / 2 }),
  );
  const section = shape.vertices.map(({ z }, index) => ({ x: planPoints[index].y, y: z }));
  // A rectangular beam that the edge of a floor notches consists of several solids.
  const sections =
    isNearFloor && shape.solids.length > 1
      ? [section, getBoundsCorners(calculateBounds2(section))]
      : [section];
  return Array.from(new Set(sections.flatMap(addTypes))).map(typeId => ({
    category: 'beam',
    ...base,
    typeId,
    baseLine: [start, end],
    height: shape.bounds.maxZ - levelElevation,
    topConstraint: { kind: 'height' },
    startOffset: 0,
    endOffset: 0,
  }));
}

function convertToAxes(xAxis: Vector2, point: Point2): Point2 {
  return { x: dot2(xAxis, point), y: dot2(getLeftNormal(xAxis), point) };
}

function convertFromAxes(xAxis: Vector2, { x, y }: Point2): Point2 {
  return add2(scale2(xAxis, x), scale2(getLeftNormal(xAxis), y));
}

function addProfileTypes(
  product: SourceProduct,
  fits: readonly ProfileFit[],
  { index, library, records }: ImportContext,
): Id[] {
  const families = records
    .listRecords('families')
    .filter(({ category }) => category === index.getCategory(product));
  const [{ colour, opacity }] = product.parts;
  return fits.flatMap(({ builderName, params }) => {
    const family = families.find(candidate => candidate.builderName === builderName);
    if (!family) {
      return [];
    }
    const name = product.typeName || `${family.name} ${Object.values(params).join(' × ')}`;
    const body = library.addMaterial({ name: product.materialName, colour, opacity });
    return library.addType(
      createFamilyType({ id: 'draft', name, family, params, materialIdsBySlot: { body } }),
      product.typeGlobalId,
    );
  });
}
