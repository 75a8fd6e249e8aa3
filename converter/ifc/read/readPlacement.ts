import { scale3, subtract3, WORLD_FRAME } from '#shared/domain/geometry';
import type { Frame3, Point3, Vector3 } from '#shared/domain/geometry';
import type { StepEntity } from './StepFile';

/** Maps the coordinates of a file to those of the model. */
export interface CoordinateSystem {
  /** Millimetres per length unit. */
  readonly unitFactor: number;
  /** In millimetres. */
  readonly origin: Point3;
}

export function readPlacement(
  product: StepEntity,
  { unitFactor, origin }: CoordinateSystem,
): Frame3 {
  const placement = product.findEntity('ObjectPlacement');
  if (!placement) {
    return { ...WORLD_FRAME, origin: subtract3(WORLD_FRAME.origin, origin) };
  }
  const matrix = product.file.api.GetWorldTransformMatrix(product.file.modelId, placement.id);
  const getColumn = (offset: number): Vector3 => ({
    x: matrix[offset],
    y: matrix[offset + 1],
    z: matrix[offset + 2],
  });
  return {
    xAxis: getColumn(0),
    yAxis: getColumn(4),
    zAxis: getColumn(8),
    origin: subtract3(scale3(getColumn(12), unitFactor), origin),
  };
}
