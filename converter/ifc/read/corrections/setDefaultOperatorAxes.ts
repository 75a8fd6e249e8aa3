import {
  IFCCARTESIANTRANSFORMATIONOPERATOR2D,
  IFCCARTESIANTRANSFORMATIONOPERATOR3D,
} from 'web-ifc';
import {
  cross3,
  dot3,
  normalize3,
  PARALLEL_TOLERANCE,
  scale3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { StepEntity, StepFile } from '../StepFile';
import { createDirection, findDirection, isAlongXAxis } from './vectorEntities';

const AXIS_NAMES = ['Axis1', 'Axis2', 'Axis3'];

/**
 * web-ifc takes a world axis for each unset axis of an operator, which shears the shape.
 * The schema's function `IfcBaseAxis` makes it perpendicular to the others.
 */
export function setDefaultOperatorAxes(file: StepFile): void {
  file.visitEntities(file.listIds(IFCCARTESIANTRANSFORMATIONOPERATOR2D), completeAxes2);
  file.visitEntities(file.listIds(IFCCARTESIANTRANSFORMATIONOPERATOR3D), completeAxes3);
}

function completeAxes2(operator: StepEntity): void {
  const [xAxis, yAxis] = AXIS_NAMES.map(name => findDirection(operator, name));
  if (xAxis && !yAxis) {
    operator.writeAttributes({ Axis2: createDirection([-xAxis.y, xAxis.x]) });
  } else if (yAxis && !xAxis) {
    operator.writeAttributes({ Axis1: createDirection([yAxis.y, -yAxis.x]) });
  }
}

function completeAxes3(operator: StepEntity): void {
  const axisCount = AXIS_NAMES.flatMap(name => operator.listIds(name)).length;
  if (axisCount === 0 || axisCount === AXIS_NAMES.length) {
    return;
  }
  const zAxis = findDirection(operator, 'Axis3') ?? WORLD_FRAME.zAxis;
  const defaultXAxis = isAlongXAxis(zAxis) ? WORLD_FRAME.yAxis : WORLD_FRAME.xAxis;
  const yAxis = normalize3(cross3(zAxis, findDirection(operator, 'Axis1') ?? defaultXAxis));
  const isMirrored =
    dot3(yAxis, findDirection(operator, 'Axis2') ?? WORLD_FRAME.yAxis) < -PARALLEL_TOLERANCE;
  const axes = [cross3(yAxis, zAxis), scale3(yAxis, isMirrored ? -1 : 1), zAxis];
  const [Axis1, Axis2, Axis3] = axes.map(({ x, y, z }) => createDirection([x, y, z]));
  operator.writeAttributes({ Axis1, Axis2, Axis3 });
}
