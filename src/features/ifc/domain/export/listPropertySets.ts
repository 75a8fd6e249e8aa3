import { readPropertySets, type PropertySet } from '#features/elements/domain';
import { getFamilyType, getPhaseStatus } from '#features/model/domain';
import type { Element, Id, ModelReader, PhaseStatus, Wall } from '#features/model/domain';
import { mergePropertySets } from '../mergePropertySets';
import { omitBaseQuantities } from './baseQuantities';
import { findFamily } from './classifyElement';
import { deriveCommonProperties } from './deriveCommonProperties';
import { getElementMark } from './getAttributes';

type Property = PropertySet['properties'][number];

const STATUS_LABELS: Record<PhaseStatus, string> = {
  past: 'DEMOLISH',
  demolished: 'DEMOLISH',
  existing: 'EXISTING',
  temporary: 'TEMPORARY',
  new: 'NEW',
  future: 'NEW',
};

const OWN_SET_NAME = 'Lintel_Element';
const COMMON_SET_CLASSES =
  /^Ifc(Wall|CurtainWall|Door|Window|Slab|Covering|Roof|(Stair|Ramp)(Flight)?|Railing|Column|Beam|Member|Plate|Footing|Pile|BuildingElementProxy)$/;
const TYPE_COMMON_SET_CLASSES =
  /^Ifc(SanitaryTerminal|ElectricAppliance|AudioVisualAppliance|LightFixture|SpaceHeater)$/;

/** Returns the standard set that has the `Status` of the class, or else Lintel's own. */
function getCommonSetName(ifcClass: string): string {
  const name = ifcClass.replace(/^Ifc/, '');
  if (COMMON_SET_CLASSES.test(ifcClass)) {
    return `Pset_${name}Common`;
  }
  return TYPE_COMMON_SET_CLASSES.test(ifcClass) ? `Pset_${name}TypeCommon` : OWN_SET_NAME;
}

/** `keys` has the key in `params` for each property name. */
function listTextProperties({ params }: Element, keys: Record<string, string>): Property[] {
  return Object.entries(keys)
    .filter(([, key]) => params[key])
    .map(([name, key]) => [name, String(params[key])]);
}

function listCategorySets(model: ModelReader, element: Element): PropertySet[] {
  if (element.category === 'room') {
    const properties = listTextProperties(element, {
      FloorCovering: 'floorFinish',
      WallCovering: 'wallFinish',
      CeilingCovering: 'ceilingFinish',
    });
    return [{ name: 'Pset_SpaceCoveringRequirements', properties }];
  }
  // The importer rebuilds the same joins, leaves and swings from the following sets.
  if (element.category === 'wall') {
    const properties: Property[] = [
      ['startJoin', element.joinTypes[0]],
      ['endJoin', element.joinTypes[1]],
      ['isRoomBounding', element.isRoomBounding],
      ['isShapeInferred', isShapeInferred(element)],
    ];
    return [{ name: 'Lintel_Wall', properties }];
  }
  if (element.category === 'door' || element.category === 'window') {
    const family = findFamily(model, element);
    const properties: Property[] = [
      ['builderName', (family?.geometrySource === 'parametric' && family.builderName) || ''],
      ['isHandFlipped', element.isHandFlipped],
      ['isFacingFlipped', element.isFacingFlipped],
      ...Object.entries(getFamilyType(model, element.typeId).params),
    ];
    return [{ name: 'Lintel_Filling', properties }];
  }
  return [];
}

/** An import infers these fields from a mesh. The export does not store them. */
function isShapeInferred(wall: Wall): boolean {
  return Boolean(
    wall.profile || wall.endSkews || wall.shouldKeepOverlaps || wall.shouldIgnoreOtherVoids,
  );
}

function listImportedSets(model: ModelReader, element: Element): PropertySet[] {
  if (element.ifc) {
    return readPropertySets(model, element.ifc);
  }
  const source = findFamily(model, element)?.ifc;
  return source ? omitBaseQuantities(readPropertySets(model, source)) : [];
}

/** Returns the imported sets, updated with the model's values. `Status` is that in `phaseId`. */
export function listPropertySets(
  model: ModelReader,
  element: Element,
  ifcClass: string,
  phaseId: Id,
): PropertySet[] {
  const commonProperties: Property[] = [
    ['Status', STATUS_LABELS[getPhaseStatus(model, element, phaseId)]],
    ...listTextProperties(element, { FireRating: 'fireRating' }),
  ];
  // The source file is the authority on an imported element.
  if (!element.ifc) {
    commonProperties.push(...deriveCommonProperties(model, element));
  }
  if (element.typeId && !element.ifc) {
    commonProperties.push([
      'Reference',
      model.getRecord('elementTypes', element.typeId).name,
      'IfcIdentifier',
    ]);
  }
  const ownProperties: Property[] = [
    ['PhaseCreated', model.getRecord('phases', element.phaseCreatedId).name],
    ...listTextProperties(element, { Comments: 'comments' }),
  ];
  if (element.ifc?.tag) {
    const mark = getElementMark(element);
    ownProperties.push(['HasSourceTag', true], ...(mark ? [['Mark', mark] as const] : []));
  }
  if (element.phaseDemolishedId) {
    ownProperties.push([
      'PhaseDemolished',
      model.getRecord('phases', element.phaseDemolishedId).name,
    ]);
  }
  return mergePropertySets([
    ...listImportedSets(model, element).filter(set => set.name !== OWN_SET_NAME),
    { name: getCommonSetName(ifcClass), properties: commonProperties },
    { name: OWN_SET_NAME, properties: ownProperties },
    ...listCategorySets(model, element),
  ]);
}
