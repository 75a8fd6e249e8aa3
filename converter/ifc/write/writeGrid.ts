import { IFC4 } from 'web-ifc';
import type { Grid } from '#features/model/domain';
import { dot2, getDirection2, WORLD_FRAME } from '#shared/domain/geometry';
import type { EntityWriter, Reference } from './EntityWriter';
import type { ShapeWriter } from './ShapeWriter';
import { createLabel } from './stepValues';
import { writeCurve, writePlacement } from './writeGeometry';

/** Returns undefined unless `grids` run in two directions, which an IfcGrid requires. */
export function writeGrid(
  writer: EntityWriter,
  shapes: ShapeWriter,
  grids: readonly Grid[],
  storeyPlacement: Reference,
): Reference | undefined {
  const directions = grids.map(({ start, end }) => getDirection2(start, end));
  const isUAxis = directions.map(
    direction => Math.abs(dot2(direction, directions[0])) > Math.SQRT1_2,
  );
  if (isUAxis.every(Boolean)) {
    return undefined;
  }
  const curves = grids.map(grid => writeCurve(writer, grid));
  const axes = grids.map(({ name }, index) =>
    writer.writeEntity('IfcGridAxis', {
      AxisTag: createLabel(name),
      AxisCurve: curves[index],
      SameSense: new IFC4.IfcBoolean(true),
    }),
  );
  return writer.writeRoot(
    'IfcGrid',
    { key: 'grid' },
    {
      ObjectPlacement: writePlacement(writer, WORLD_FRAME, storeyPlacement),
      Representation: writer.writeEntity('IfcProductDefinitionShape', {
        Representations: [
          shapes.writeRepresentation('FootPrint', 'GeometricCurveSet', [
            writer.writeEntity('IfcGeometricCurveSet', { Elements: curves }),
          ]),
        ],
      }),
      UAxes: axes.filter((_, index) => isUAxis[index]),
      VAxes: axes.filter((_, index) => !isUAxis[index]),
    },
  );
}
