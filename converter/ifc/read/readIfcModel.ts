import { IFCBUILDING, IFCBUILDINGSTOREY, IFCGRID, IFCPROJECT, IFCSITE, type IfcAPI } from 'web-ifc';
import { translatePart } from '#features/ifc/domain';
import type { SourceGridAxis, SourceModel, SourcePart } from '#features/ifc/domain';
import { getLength3, roundToStep, scale3, type Point3 } from '#shared/domain/geometry';
import { listPlacedProducts } from './corrections/listPlacedProducts';
import { orientOpeningFaces } from './corrections/orientOpeningFaces';
import { createProductReader } from './createProductReader';
import { FileUnits } from './FileUnits';
import { listProducts } from './listProducts';
import { omitDistantShapes } from './omitDistantShapes';
import { readCurve } from './readCurve';
import { readPlacement, type CoordinateSystem } from './readPlacement';
import { readProductParts } from './readProductParts';
import { readRelations } from './readRelations';
import { readSite } from './readSite';
import { readStepFile } from './readStepFile';
import { readDatumElevation, readStoreys } from './readStoreys';
import { discardAlternativeRepresentations } from './representations';
import type { StepEntity } from './StepFile';

/** Beyond 1 km, the single-precision coordinates of the renderers become visibly coarse. */
const MAXIMUM_ORIGIN_DISTANCE_MM = 1e6;
const ORIGIN_STEP_MM = 1000;

export function readIfcModel(
  api: IfcAPI,
  bytes: Uint8Array,
  onProgress?: (fraction: number) => void,
): SourceModel {
  return readStepFile(api, bytes, file => {
    const storeys = file.listEntities(IFCBUILDINGSTOREY);
    const grids = file.listEntities(IFCGRID);
    const datums = new Set([...storeys, ...grids]);
    const products = listProducts(file).filter(product => !datums.has(product));

    products.forEach(discardAlternativeRepresentations);
    orientOpeningFaces(file);
    const unitFactor = new FileUnits(file).lengthFactor;
    const listRelatingIds = readRelations(file);
    const partsById = readProductParts(listPlacedProducts(file, products), {
      file,
      unitFactor,
      listRelatingIds,
      onProgress,
    });
    const origin = selectOrigin(
      Array.from(partsById.values()).flat(),
      readDatumElevation(file, unitFactor),
    );
    const offset = scale3(origin, -1);
    const listParts = ({ id }: StepEntity): SourcePart[] => {
      const parts = partsById.get(id) ?? [];
      return getLength3(offset) > 0 ? parts.map(part => translatePart(part, offset)) : parts;
    };
    const system = { unitFactor, origin };
    const readProduct = createProductReader(file, system, listRelatingIds);
    return omitDistantShapes({
      ...readSite(file),
      origin,
      hasUnreadableText: file.hasUnreadableText,
      storeys: readStoreys(storeys, system),
      containers: [IFCPROJECT, IFCSITE, IFCBUILDING, IFCBUILDINGSTOREY]
        .flatMap(typeCode => file.listEntities(typeCode))
        .map(container => readProduct(container, [])),
      gridAxes: grids.flatMap(grid => readGridAxes(grid, system)),
      products: products.map(product => readProduct(product, listParts(product))),
    });
  });
}

/** Uses the median, because a georeferenced file often has a marker at its own origin. */
function selectOrigin(parts: readonly SourcePart[], datumElevation: number): Point3 {
  const selectCoordinate = (matrixIndex: number): number => {
    const coordinates = parts.map(part => part.matrix[matrixIndex]).sort((a, b) => a - b);
    const median = coordinates[Math.floor(coordinates.length / 2)] ?? 0;
    return Math.abs(median) > MAXIMUM_ORIGIN_DISTANCE_MM ? roundToStep(median, ORIGIN_STEP_MM) : 0;
  };
  return {
    x: selectCoordinate(9),
    y: selectCoordinate(10),
    z: datumElevation || selectCoordinate(11),
  };
}

/** A grid with lines in one direction has one unnamed axis for the other, which IFC requires. */
function isPlaceholder(axes: readonly StepEntity[]): boolean {
  return axes.length === 1 && axes[0].getText('AxisTag') === '';
}

function readGridAxes(grid: StepEntity, system: CoordinateSystem): SourceGridAxis[] {
  const placement = readPlacement(grid, system);
  return ['UAxes', 'VAxes', 'WAxes']
    .map(attribute => grid.listEntities(attribute))
    .flatMap(axes => (isPlaceholder(axes) ? [] : axes))
    .map(axis => ({
      name: axis.getText('AxisTag'),
      curve: readCurve(axis.findEntity('AxisCurve'), placement, system.unitFactor),
    }));
}
