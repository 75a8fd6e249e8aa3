import {
  getRepresentedCategory,
  readFillingType,
  type ComponentBuilderName,
} from '#features/elements/domain';
import type {
  ComponentFamily,
  Element,
  IfcEntity,
  MeshElement,
  RecordReader,
  RepresentedCategory,
} from '#features/model/domain';
import { cross2, subtract2 } from '#shared/domain/geometry';
import type { ExportedClass } from './IfcExportData';

type ClassRow = readonly [ifcClass: string, predefinedType?: string];

const PROXY: ClassRow = ['IfcBuildingElementProxy'];

const CATEGORY_CLASSES: Record<RepresentedCategory, ClassRow> = {
  wall: ['IfcWall'],
  curtainWall: ['IfcCurtainWall'],
  door: ['IfcDoor', 'DOOR'],
  window: ['IfcWindow', 'WINDOW'],
  opening: ['IfcOpeningElement', 'OPENING'],
  floor: ['IfcSlab', 'FLOOR'],
  ceiling: ['IfcCovering', 'CEILING'],
  roof: ['IfcRoof'],
  dormer: ['IfcRoof'],
  roofWindow: ['IfcWindow', 'SKYLIGHT'],
  stair: ['IfcStair'],
  ramp: ['IfcRamp'],
  railing: ['IfcRailing'],
  column: ['IfcColumn', 'COLUMN'],
  beam: ['IfcBeam', 'BEAM'],
  footing: ['IfcFooting'],
  rebar: ['IfcReinforcingBar'],
  component: PROXY,
  room: ['IfcSpace', 'SPACE'],
  roomSeparator: PROXY,
  propertyLine: PROXY,
};

const COMPONENT_CLASSES: Readonly<Record<string, ClassRow | undefined>> = {
  sofa: ['IfcFurniture', 'SOFA'],
  chair: ['IfcFurniture', 'CHAIR'],
  table: ['IfcFurniture', 'TABLE'],
  roundTable: ['IfcFurniture', 'TABLE'],
  diningSet: ['IfcFurniture', 'TABLE'],
  desk: ['IfcFurniture', 'DESK'],
  bed: ['IfcFurniture', 'BED'],
  storage: ['IfcFurniture'],
  bookcase: ['IfcFurniture', 'SHELF'],
  television: ['IfcAudioVisualAppliance', 'DISPLAY'],
  wallTelevision: ['IfcAudioVisualAppliance', 'DISPLAY'],
  fireplace: ['IfcSpaceHeater'],
  kitchenUnit: ['IfcFurniture'],
  wallCabinet: ['IfcFurniture'],
  sink: ['IfcSanitaryTerminal', 'SINK'],
  stove: ['IfcElectricAppliance', 'ELECTRICCOOKER'],
  oven: ['IfcElectricAppliance', 'ELECTRICCOOKER'],
  refrigerator: ['IfcElectricAppliance', 'REFRIGERATOR'],
  dishwasher: ['IfcElectricAppliance', 'DISHWASHER'],
  washer: ['IfcElectricAppliance', 'WASHINGMACHINE'],
  toilet: ['IfcSanitaryTerminal', 'TOILETPAN'],
  washbasin: ['IfcSanitaryTerminal', 'WASHHANDBASIN'],
  bath: ['IfcSanitaryTerminal', 'BATH'],
  shower: ['IfcSanitaryTerminal', 'SHOWER'],
  ceilingLight: ['IfcLightFixture'],
  pendantLight: ['IfcLightFixture'],
  tree: ['IfcGeographicElement'],
} satisfies Record<ComponentBuilderName, ClassRow>;

export function findFamily(
  records: RecordReader,
  { typeId }: Element,
): ComponentFamily | undefined {
  const type = typeId ? records.getRecord('elementTypes', typeId) : undefined;
  return type?.kind === 'family' ? records.getRecord('families', type.familyId) : undefined;
}

/** A placed component has the source of its family. */
export function findSourceEntity(records: RecordReader, element: Element): IfcEntity | undefined {
  return element.ifc ?? findFamily(records, element)?.ifc;
}

/** A left-hand door has its hinge at the origin of its placement. */
export function getSwingOperation(leafCount: number, isRightHand: boolean): string {
  if (leafCount > 1) {
    return 'DOUBLE_DOOR_SINGLE_SWING';
  }
  return isRightHand ? 'SINGLE_SWING_RIGHT' : 'SINGLE_SWING_LEFT';
}

function findOperationType(records: RecordReader, element: Element): string | undefined {
  if (element.category === 'mesh') {
    return findMeshOperationType(element);
  }
  if (element.category !== 'door') {
    return undefined;
  }
  const { style } = readFillingType(records, element.typeId);
  const isRightHand = element.isHandFlipped !== element.isFacingFlipped;
  if (style.isCutInPlan) {
    return element.ifc?.operationType?.replace(/(LEFT|RIGHT)$/, isRightHand ? 'RIGHT' : 'LEFT');
  }
  switch (style.operation) {
    case 'overhead':
      return 'ROLLINGUP';
    case 'sliding':
      return isRightHand ? 'SLIDING_TO_LEFT' : 'SLIDING_TO_RIGHT';
    default:
      return getSwingOperation(style.leafCount, isRightHand);
  }
}

function findMeshOperationType({ swings, isMirrored, ifc }: MeshElement): string | undefined {
  if (!swings?.length) {
    return ifc?.operationType;
  }
  const [{ hinge, closedLatch, openLatch }] = swings;
  const isClockwise = cross2(subtract2(closedLatch, hinge), subtract2(openLatch, hinge)) < 0;
  return getSwingOperation(swings.length, isClockwise !== isMirrored);
}

export function classifyElement(records: RecordReader, element: Element): ExportedClass {
  const { ifcClass, predefinedType } = selectClass(records, element);
  return {
    ifcClass,
    predefinedType: findSourceEntity(records, element)?.predefinedType ?? predefinedType,
    operationType: ifcClass === 'IfcDoor' ? findOperationType(records, element) : undefined,
  };
}

/** The deprecated `…Case` subclasses restrict the geometry in ways that an edit can violate. */
export function getExportedClassName(importedClass: string): string {
  return importedClass === 'IfcOpeningStandardCase'
    ? 'IfcOpeningElement'
    : importedClass.replace(/(Standard|Elemented)Case$/, '');
}

function selectClass(records: RecordReader, element: Element): ExportedClass {
  const category = getRepresentedCategory(element);
  const family = element.category === 'component' ? findFamily(records, element) : undefined;
  const [ifcClass, predefinedType] =
    COMPONENT_CLASSES[family?.builderName ?? ''] ?? CATEGORY_CLASSES[category];
  const importedClass = getExportedClassName(
    element.ifc?.specificClassName ?? element.ifc?.className ?? family?.ifcClassName ?? '',
  );
  if (!importedClass || importedClass === ifcClass) {
    return { ifcClass, predefinedType };
  }
  // The file has one site, so the shape of an imported one becomes an element in it.
  if (importedClass === 'IfcSite') {
    return { ifcClass: 'IfcGeographicElement', predefinedType: 'TERRAIN' };
  }
  const isRoofSlab = importedClass === 'IfcSlab' && category === 'roof';
  return { ifcClass: importedClass, predefinedType: isRoofSlab ? 'ROOF' : undefined };
}
