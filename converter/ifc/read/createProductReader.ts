import { IFCBUILDINGSTOREY } from 'web-ifc';
import type { SourcePart, SourceProduct } from '#features/ifc/domain';
import { roundLength } from '#shared/domain/geometry';
import { FileUnits } from './FileUnits';
import { isShapeIncomplete } from './isShapeIncomplete';
import { PropertyReader } from './PropertyReader';
import { readCurve } from './readCurve';
import { readMaterialColours, readMaterialFields } from './readMaterials';
import { readPlacement, type CoordinateSystem } from './readPlacement';
import type { RelationLookup, RelationRole } from './readRelations';
import { getIdentifier, isBodyRepresentation, listRepresentations } from './representations';
import type { StepEntity, StepFile } from './StepFile';

type ProductReader = (product: StepEntity, parts: readonly SourcePart[]) => SourceProduct;

const OWNER_ROLES = ['container', 'parent', 'filledOpening', 'voidedElement'] as const;

export function createProductReader(
  file: StepFile,
  system: CoordinateSystem,
  listRelatingIds: RelationLookup,
): ProductReader {
  const propertyReader = new PropertyReader(file, new FileUnits(file));
  const materialColours = readMaterialColours(file);
  const storeys = new Set(file.listEntities(IFCBUILDINGSTOREY));

  function findRelating(
    entity: StepEntity | undefined,
    role: RelationRole,
  ): StepEntity | undefined {
    const ids = listRelatingIds(entity, role);
    return ids.length > 0 ? file.getEntity(ids[0]) : undefined;
  }

  function findStorey(product: StepEntity): StepEntity | undefined {
    // A set visits the entities that are added during iteration, and each only once.
    const owners = new Set([product]);
    for (const owner of owners) {
      if (storeys.has(owner)) {
        return owner;
      }
      for (const role of OWNER_ROLES) {
        listRelatingIds(owner, role).forEach(id => owners.add(file.getEntity(id)));
      }
    }
    return undefined;
  }

  return (product, parts) => {
    const type = findRelating(product, 'type');
    const host = findRelating(product, 'voidedElement') ?? findRelating(product, 'filledOpening');
    const material = findRelating(product, 'material') ?? findRelating(type, 'material');
    const getTypedText = (name: string): string =>
      [product.getText(name), type?.getText(name)].find(text => text && text !== 'NOTDEFINED') ??
      '';
    const ifcClass = getProductClass(product);
    const placement = readPlacement(product, system);
    const [width, height] = ['OverallWidth', 'OverallHeight'].map(name =>
      roundLength((product.findNumber(name) ?? 0) * system.unitFactor),
    );
    const axis = ifcClass.startsWith('IfcWall') ? findAxisCurve(product) : undefined;
    return {
      id: product.id,
      ifcClass,
      predefinedType: getTypedText('PredefinedType'),
      operationType: getTypedText('OperationType'),
      globalId: product.getText('GlobalId'),
      name: product.getText('Name'),
      longName: product.getText('LongName'),
      description: product.getText('Description'),
      objectType: product.getText('ObjectType'),
      tag: product.getText('Tag'),
      typeName: type?.getText('Name') || product.getText('ObjectType'),
      typeClass: type?.getClassName(),
      typeGlobalId: type?.getText('GlobalId'),
      storeyId: findStorey(product)?.id,
      parentId: findRelating(product, 'parent')?.id,
      hostId: host?.id,
      placement,
      overallSize: width && height ? { width, height } : undefined,
      axis: readCurve(axis, placement, system.unitFactor),
      ...readMaterialFields(material, materialColours, system.unitFactor),
      propertySets: propertyReader.readSets(
        (type ?? product)
          .listIds('HasPropertySets')
          .concat(listRelatingIds(product, 'propertySet')),
      ),
      hasBody: parts.length > 0 || listRepresentations(product).some(isBodyRepresentation),
      parts,
      isIncomplete: isShapeIncomplete(product, parts),
    };
  };
}

/** web-ifc has no class name for a product that the file refers to and does not define. */
function getProductClass(product: StepEntity): string {
  const className = product.getClassName();
  return className.startsWith('Ifc') ? className : 'IfcProduct';
}

function findAxisCurve(product: StepEntity): StepEntity | undefined {
  return listRepresentations(product)
    .find(representation => getIdentifier(representation) === 'axis')
    ?.findEntity('Items');
}
