import { sumBy } from '#shared/domain/collections';
import {
  add2,
  calculateBounds2,
  calculateBounds3,
  findArc,
  isSamePoint2,
  offsetCurve,
  projectOntoCurve,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Bounds2, Curve, Point3 } from '#shared/domain/geometry';
import { findStoredParameters } from '../productProperties';
import type { SourceProduct } from '../SourceModel';
import { SHAPE_TOLERANCE_MM } from './isSameShape';
import { buildSourceShape, getMainDirection, type SourceShape } from './sourceShape';

export interface MeasuredWall {
  readonly product: SourceProduct;
  readonly shape: SourceShape;
  /** Between the middles of the end faces, in the direction of the product's axis. */
  readonly centreLine: Curve;
  /** `centreLine`, extended to the outermost corner of each end. */
  readonly fullCentreLine: Curve;
  /** From the product's axis to `centreLine`, measured to the left. */
  readonly centreOffset: number;
  readonly thickness: number;
  /** For the start and the end: true if both faces of the wall end at the same distance. */
  readonly isEndSquare: readonly [boolean, boolean];
  /** For the start and the end: how far the left face extends beyond the right one. */
  readonly leftExtensions: readonly [number, number];
}

type WallFaces = Pick<MeasuredWall, 'thickness' | 'centreOffset'>;

/** The resulting x runs along `curve`, y to its left and z up. */
export function convertToWallPoints(curve: Curve, points: readonly Point3[]): Point3[] {
  return points.map(point => {
    const { distanceAlong, leftOffset } = projectOntoCurve(curve, point);
    return { x: distanceAlong, y: leftOffset, z: point.z };
  });
}

/** Returns the bounds of `points` in elevation: x runs along `curve`, and y is the elevation. */
export function measureElevation(curve: Curve, points: readonly Point3[]): Bounds2 {
  const { minX, maxX, minZ, maxZ } = calculateBounds3(convertToWallPoints(curve, points));
  return { minX, maxX, minY: minZ, maxY: maxZ };
}

/** Undefined for a shape without length or thickness. */
export function measureWall(product: SourceProduct): MeasuredWall | undefined {
  const shape = buildSourceShape(product);
  const axis = selectAxis(product, shape);
  const points = convertToWallPoints(axis, shape.vertices);
  const bounds = calculateBounds2(points);
  const { minX, maxX } = bounds;
  const storedFaces = findStoredFaces(product);
  const { thickness, centreOffset } = storedFaces ?? measureFaces(product, axis, bounds);
  const { minY, maxY } = storedFaces
    ? { minY: centreOffset - thickness / 2, maxY: centreOffset + thickness / 2 }
    : bounds;
  const faceDepth = axis.bulge ? thickness / 4 : SHAPE_TOLERANCE_MM;
  const left = calculateBounds2(points.filter(({ y }) => y > maxY - faceDepth));
  const right = calculateBounds2(points.filter(({ y }) => y < minY + faceDepth));
  const startDistance = (left.minX + right.minX) / 2;
  const endDistance = (left.maxX + right.maxX) / 2;
  if (!(Math.min(thickness, endDistance - startDistance) > SHAPE_TOLERANCE_MM)) {
    return undefined;
  }
  return {
    product,
    shape,
    centreLine: offsetCurve(sliceCurve(axis, startDistance, endDistance), centreOffset),
    fullCentreLine: offsetCurve(sliceCurve(axis, minX, maxX), centreOffset),
    centreOffset,
    thickness,
    leftExtensions: [right.minX - left.minX, left.maxX - right.maxX],
    isEndSquare: [
      Math.abs(left.minX - right.minX) < SHAPE_TOLERANCE_MM,
      Math.abs(left.maxX - right.maxX) < SHAPE_TOLERANCE_MM,
    ],
  };
}

/** Our export states the faces exactly, while its body can reach past them in an acute join. */
function findStoredFaces(product: SourceProduct): WallFaces | undefined {
  const { axis, layers, layerOffset, isLayerSenseNegative } = product;
  if (!axis || layers.length === 0 || !findStoredParameters(product, 'Wall')) {
    return undefined;
  }
  const thickness = sumBy(layers, layer => layer.thickness);
  return {
    thickness,
    centreOffset: layerOffset + (isLayerSenseNegative ? -thickness : thickness) / 2,
  };
}

/** The chords of an arc lie inside it, so only its outer face is measured exactly. */
function measureFaces({ layers }: SourceProduct, axis: Curve, { minY, maxY }: Bounds2): WallFaces {
  const arc = findArc(axis);
  const thickness = (arc && sumBy(layers, layer => layer.thickness)) || maxY - minY;
  const centreOffset = arc && arc.sweepAngle < 0 ? maxY - thickness / 2 : minY + thickness / 2;
  return { thickness, centreOffset };
}

function selectAxis({ axis, placement }: SourceProduct, shape: SourceShape): Curve {
  if (axis && !isSamePoint2(axis.start, axis.end)) {
    return axis;
  }
  const start = shape.vertices[0] ?? placement.origin;
  return { start, end: add2(start, getMainDirection(shape)) };
}
