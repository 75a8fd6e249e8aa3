import { getRepresentedCategory, type ComponentBuilderName } from '#features/elements/domain';
import type {
  ComponentFamily,
  Element,
  RecordReader,
  RepresentedCategory,
} from '#features/model/domain';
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

export function classifyElement(records: RecordReader, element: Element): ExportedClass {
  const category = getRepresentedCategory(element);
  const family = element.category === 'component' ? findFamily(records, element) : undefined;
  const [ifcClass, predefinedType] =
    COMPONENT_CLASSES[family?.builderName ?? ''] ?? CATEGORY_CLASSES[category];
  // The deprecated `…Case` subclasses restrict the geometry in ways that an edit can violate.
  const importedClass = (element.ifc?.className ?? family?.ifcClassName)?.replace(
    /(Standard|Elemented)Case$/,
    '',
  );
  if (!importedClass || importedClass === ifcClass) {
    return { ifcClass, predefinedType };
  }
  const isRoofSlab = importedClass === 'IfcSlab' && category === 'roof';
  return { ifcClass: importedClass, predefinedType: isRoofSlab ? 'ROOF' : undefined };
}
