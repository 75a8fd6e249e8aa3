import { IFC4, IFCCARTESIANTRANSFORMATIONOPERATOR2D, IFCMAPPEDITEM } from 'web-ifc';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { readPoint } from '../readCurve';
import type { StepEntity, StepFile } from '../StepFile';
import { replaceEntities } from './replaceEntities';
import { createDirection, createPoint, findDirection } from './vectorEntities';

/** web-ifc ignores a 2D operator that maps a solid. The equal 3D operator keeps its heights. */
export function convertPlanarOperators(file: StepFile): void {
  replaceEntities(file, {
    typeCodes: [IFCCARTESIANTRANSFORMATIONOPERATOR2D],
    referrerTypeCodes: [IFCMAPPEDITEM],
    createReplacement: createSpatialOperator,
  });
}

function createSpatialOperator(
  operator: StepEntity,
): IFC4.IfcCartesianTransformationOperator3DnonUniform {
  const [xAxis, yAxis, zAxis] = [
    findDirection(operator, 'Axis1') ?? WORLD_FRAME.xAxis,
    findDirection(operator, 'Axis2') ?? WORLD_FRAME.yAxis,
    WORLD_FRAME.zAxis,
  ].map(({ x, y, z }) => createDirection([x, y, z]));
  const { x, y } = readPoint(operator.findEntity('LocalOrigin'));
  const scale = operator.findNumber('Scale') ?? 1;
  return new IFC4.IfcCartesianTransformationOperator3DnonUniform(
    xAxis,
    yAxis,
    createPoint([x, y, 0]),
    new IFC4.IfcReal(scale),
    zAxis,
    new IFC4.IfcReal(operator.findNumber('Scale2') ?? scale),
    new IFC4.IfcReal(1),
  );
}
