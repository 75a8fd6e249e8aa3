import type { SourceModel, SourcePart } from '#features/ifc/domain';
import { getLength2, type Curve } from '#shared/domain/geometry';

/** 100 km. The views that frame a larger model would exceed the length limit of a project. */
const MAXIMUM_DISTANCE_MM = 1e8;

/**
 * A georeferenced file often has a marker or a grid at its own origin, thousands of kilometres from
 * the building. These lose their shapes, so the import report lists them as unread.
 */
export function omitDistantShapes(source: SourceModel): SourceModel {
  return {
    ...source,
    products: source.products.map(product =>
      product.parts.some(isPartDistant) ? { ...product, parts: [], isDistant: true } : product,
    ),
    gridAxes: source.gridAxes.map(axis =>
      axis.curve && isCurveDistant(axis.curve)
        ? { ...axis, curve: undefined, isDistant: true }
        : axis,
    ),
  };
}

function isPartDistant({ matrix }: SourcePart): boolean {
  return Math.hypot(matrix[9], matrix[10], matrix[11]) > MAXIMUM_DISTANCE_MM;
}

function isCurveDistant({ start, end }: Curve): boolean {
  return Math.max(getLength2(start), getLength2(end)) > MAXIMUM_DISTANCE_MM;
}
