import { mirrorShape } from '#features/elements/domain';
import type { Door, Id } from '#features/model/domain';
import {
  addZ,
  cross2,
  dot2,
  getCurvePoint,
  getCurveTangent,
  getDirection2,
  getLeftNormal,
  interpolate2,
  invertFrame,
  multiplyMatrices,
  scale2,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Bounds2, Curve, Frame3 } from '#shared/domain/geometry';
import type { ImportContext } from '../ImportContext';
import { countHingedLeaves } from '../listDoorSwings';
import { findStoredParameters, getMark } from '../productProperties';
import type { SourceProduct } from '../SourceModel';
import { roundMeasuredSize } from './addLayeredType';
import { addParametricFillingType } from './addParametricFillingType';
import type { MeasuredWall } from './measureWall';
import type { WallVoid } from './wallVoids';

type Flips = Pick<Door, 'isHandFlipped' | 'isFacingFlipped'>;

interface FillingFields extends Flips {
  readonly category: 'door' | 'window';
  readonly typeId: Id;
  readonly mark: string;
}

/** The plan symbol of a door, by its count of hinged leaves. */
const SYMBOL_BUILDER_NAMES = [null, 'singleDoor', 'doubleDoor'];

/** Returns the fields of a hosted element with the shape of `product`. */
export function fitFilling(
  product: SourceProduct,
  { centreLine, thickness, shape }: MeasuredWall,
  { outline: opening, shape: openingShape }: WallVoid,
  context: ImportContext,
): FillingFields | undefined {
  const category = context.index.getCategory(product);
  if (category !== 'door' && category !== 'window') {
    return undefined;
  }
  const fields = { category, mark: getMark(product), ...getFlips(product, centreLine, opening) };
  const parametricTypeId =
    !openingShape && addParametricFillingType(product, centreLine, opening, context);
  if (parametricTypeId) {
    return { ...fields, typeId: parametricTypeId };
  }
  const toOpening = invertFrame(getFillingFrame(centreLine, opening, fields));
  const meshes = context
    .addMeshes(product)
    .map(mesh => ({ ...mesh, matrix: multiplyMatrices(toOpening, mesh.matrix) }));
  if (meshes.length === 0) {
    return undefined;
  }
  const width = roundMeasuredSize(opening.maxX - opening.minX);
  const height = roundMeasuredSize(opening.maxY - opening.minY);
  const typeId = context.fillingFamilies.addType({
    category,
    name: product.typeName || `${product.ifcClass} ${width} × ${height}`,
    typeGlobalId: product.typeGlobalId,
    builderName:
      category === 'door' ? SYMBOL_BUILDER_NAMES[countHingedLeaves(product.operationType)] : null,
    size: { width, height, wallThickness: roundMeasuredSize(thickness) },
    sillHeight: roundMeasuredSize(opening.minY - shape.bounds.minZ),
    meshes,
    shape: openingShape && fields.isHandFlipped ? mirrorShape(openingShape) : openingShape,
  });
  return { ...fields, typeId };
}

/** An IFC door opens towards its y axis, and a left-hand one has its hinge at the lower x. */
function getFlips(product: SourceProduct, centreLine: Curve, opening: Bounds2): Flips {
  const stored = findStoredParameters(product, 'Filling');
  const { xAxis, yAxis } = product.placement;
  const tangent = getCurveTangent(centreLine, (opening.minX + opening.maxX) / 2);
  const isAlongWall = dot2(xAxis, tangent) > 0;
  return {
    isHandFlipped: Boolean(
      stored?.isHandFlipped ?? isAlongWall === product.operationType.endsWith('RIGHT'),
    ),
    isFacingFlipped: Boolean(stored?.isFacingFlipped ?? cross2(tangent, yAxis) < 0),
  };
}

/** x runs from the centre away from the hinge, y up from the sill, and z to the opening side. */
function getFillingFrame(centreLine: Curve, opening: Bounds2, flips: Flips): Frame3 {
  const [start, end] = [opening.minX, opening.maxX].map(x => getCurvePoint(centreLine, x));
  const direction = getDirection2(start, end);
  return {
    origin: addZ(interpolate2(start, end, 0.5), opening.minY),
    xAxis: addZ(scale2(direction, flips.isHandFlipped ? -1 : 1), 0),
    yAxis: WORLD_FRAME.zAxis,
    zAxis: addZ(scale2(getLeftNormal(direction), flips.isFacingFlipped ? -1 : 1), 0),
  };
}
