import { IFC4 } from 'web-ifc';
import type { Grid } from '#features/model/domain';
import {
  addScaled2,
  dot2,
  getDirection2,
  getLeftNormal,
  subtract2,
  WORLD_FRAME,
  type Curve,
} from '#shared/domain/geometry';
import type { EntityWriter, Reference } from './EntityWriter';
import type { ShapeWriter } from './ShapeWriter';
import { createLabel } from './stepValues';
import { writeCurve, writePlacement } from './writeGeometry';

type Axis = Curve & { readonly name?: string };

const CROSS_AXIS_OVERHANG_MM = 1000;

/** An IfcGrid needs axes in two directions, so parallel lines get an unnamed one across them. */
function createCrossAxis(grids: readonly Grid[]): Axis {
  const [{ start, end }] = grids;
  const normal = getLeftNormal(getDirection2(start, end));
  const offsets = grids.map(grid => dot2(subtract2(grid.start, start), normal));
  return {
    start: addScaled2(start, normal, Math.min(...offsets) - CROSS_AXIS_OVERHANG_MM),
    end: addScaled2(start, normal, Math.max(...offsets) + CROSS_AXIS_OVERHANG_MM),
  };
}

export function writeGrid(
  writer: EntityWriter,
  shapes: ShapeWriter,
  grids: readonly Grid[],
  storeyPlacement: Reference,
): Reference | undefined {
  if (grids.length === 0) {
    return undefined;
  }
  const uDirection = getDirection2(grids[0].start, grids[0].end);
  const isUAxis = ({ start, end }: Axis): boolean =>
    Math.abs(dot2(getDirection2(start, end), uDirection)) > Math.SQRT1_2;
  const lines: readonly Axis[] = grids.every(isUAxis) ? [...grids, createCrossAxis(grids)] : grids;
  const curves = lines.map(line => writeCurve(writer, line));
  const axes = lines.map(({ name }, index) =>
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
      UAxes: axes.filter((_, index) => isUAxis(lines[index])),
      VAxes: axes.filter((_, index) => !isUAxis(lines[index])),
    },
  );
}
