import { IFC4 } from 'web-ifc';
import type { IfcExportData } from '#features/ifc/domain';
import { convertToRadians, WORLD_FRAME } from '#shared/domain/geometry';
import type { EntityWriter, Reference } from './EntityWriter';
import { createEnum, createLabel, createReal } from './stepValues';
import { writeDirection, writeFrame, writePlacement } from './writeGeometry';
import { writeProperties } from './writeProperties';

export type Contexts = Record<'Body' | 'Axis' | 'FootPrint', Reference>;

export interface WrittenStorey {
  readonly key: string;
  readonly reference: Reference;
  readonly placement: Reference;
  readonly elevation: number;
}

const PRECISION_MM = 0.001;
const UNITS = [
  ['LENGTHUNIT', 'METRE', 'MILLI'],
  ['AREAUNIT', 'SQUARE_METRE'],
  ['VOLUMEUNIT', 'CUBIC_METRE'],
  ['PLANEANGLEUNIT', 'RADIAN'],
  ['MASSUNIT', 'GRAM', 'KILO'],
  ['TIMEUNIT', 'SECOND'],
  ['THERMODYNAMICTEMPERATUREUNIT', 'DEGREE_CELSIUS'],
];

/** Returns degrees, minutes, seconds and millionths of a second, all with the same sign. */
function createCompoundAngle(degrees: number): IFC4.IfcInteger[] {
  const millionths = Math.round(degrees * 3600e6);
  return [millionths / 3600e6, (millionths / 60e6) % 60, (millionths / 1e6) % 60, millionths % 1e6]
    .map(Math.trunc)
    .map(value => new IFC4.IfcInteger(value));
}

function writeModelContext(writer: EntityWriter, northAngle: number): Reference {
  const radians = convertToRadians(northAngle);
  return writer.writeEntity('IfcGeometricRepresentationContext', {
    ContextType: createLabel('Model'),
    CoordinateSpaceDimension: new IFC4.IfcDimensionCount(3),
    Precision: createReal(PRECISION_MM),
    WorldCoordinateSystem: writeFrame(writer, WORLD_FRAME),
    TrueNorth: writeDirection(writer, { x: 0 - Math.sin(radians), y: Math.cos(radians) }),
  });
}

export function writeProject(
  writer: EntityWriter,
  data: IfcExportData,
): { project: Reference; contexts: Contexts } {
  const context = writeModelContext(writer, data.project.northAngle);
  const writeSubContext = (identifier: string, targetView: string): Reference =>
    writer.writeEntity('IfcGeometricRepresentationSubContext', {
      ContextIdentifier: createLabel(identifier),
      ContextType: createLabel('Model'),
      ParentContext: context,
      TargetView: createEnum(targetView),
    });
  const units = UNITS.map(unit => {
    const [UnitType, Name, Prefix] = unit.map(createEnum);
    return writer.writeEntity('IfcSIUnit', { UnitType, Name, Prefix });
  });
  return {
    project: writer.writeRoot('IfcProject', data.project, {
      Phase: createLabel(data.phaseName),
      RepresentationContexts: [context],
      UnitsInContext: writer.writeEntity('IfcUnitAssignment', { Units: units }),
    }),
    contexts: {
      Body: writeSubContext('Body', 'MODEL_VIEW'),
      Axis: writeSubContext('Axis', 'GRAPH_VIEW'),
      FootPrint: writeSubContext('FootPrint', 'MODEL_VIEW'),
    },
  };
}

export function writeAggregation(
  writer: EntityWriter,
  key: string,
  whole: Reference,
  parts: Reference[],
): void {
  if (parts.length > 0) {
    const attributes = { RelatingObject: whole, RelatedObjects: parts };
    writer.writeRoot('IfcRelAggregates', { key: `${key}/parts` }, attributes);
  }
}

/** Writes the site, the building and its storeys. */
export function writeSpatialStructure(
  writer: EntityWriter,
  data: IfcExportData,
  project: Reference,
): WrittenStorey[] {
  const { location } = data.project;
  const CompositionType = createEnum('ELEMENT');
  const sitePlacement = writePlacement(writer, { ...WORLD_FRAME, origin: data.origin });
  const site = writer.writeRoot('IfcSite', data.site, {
    ObjectPlacement: sitePlacement,
    CompositionType,
    RefLatitude: createCompoundAngle(location.lat),
    RefLongitude: createCompoundAngle(location.lon),
  });
  const buildingPlacement = writePlacement(writer, WORLD_FRAME, sitePlacement);
  const building = writer.writeRoot('IfcBuilding', data.building, {
    ObjectPlacement: buildingPlacement,
    CompositionType,
  });
  const storeys = data.storeys.map(storey => {
    const { key, elevation } = storey;
    const frame = { ...WORLD_FRAME, origin: { x: 0, y: 0, z: elevation } };
    const placement = writePlacement(writer, frame, buildingPlacement);
    const reference = writer.writeRoot('IfcBuildingStorey', storey, {
      ObjectPlacement: placement,
      CompositionType,
      Elevation: createReal(elevation),
    });
    writeProperties(writer, storey, reference);
    return { key, reference, placement, elevation };
  });
  const storeyReferences = storeys.map(storey => storey.reference);
  writeProperties(writer, data.project, project);
  writeProperties(writer, data.site, site);
  writeProperties(writer, data.building, building);
  writeAggregation(writer, 'project', project, [site]);
  writeAggregation(writer, 'site', site, [building]);
  writeAggregation(writer, 'building', building, storeyReferences);
  return storeys;
}
