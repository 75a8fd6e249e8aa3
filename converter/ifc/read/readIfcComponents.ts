import { IFCRELDEFINESBYTYPE, IFCTYPEPRODUCT, type IfcAPI } from 'web-ifc';
import type { ImportedComponent } from '#features/elements/domain';
import { listSourceSets, UNSTYLED_COLOUR, type SourceProduct } from '#features/ifc/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { createProductReader } from './createProductReader';
import { FileUnits } from './FileUnits';
import { PartReader } from './PartReader';
import { readRelations } from './readRelations';
import { readStepFile } from './readStepFile';
import { isBodyRepresentation } from './representations';
import { readIfcModel } from './readIfcModel';
import type { StepEntity, StepFile } from './StepFile';

const NON_COMPONENT_CLASSES = ['IfcOpeningElement', 'IfcSpace', 'IfcSite'];

/** Returns the types that have a shape or, if there are none, the products that have one. */
export function readIfcComponents(api: IfcAPI, bytes: Uint8Array): ImportedComponent[] {
  const types = readTypes(api, bytes).filter(isComponent);
  const products = types.length > 0 ? types : readIfcModel(api, bytes).products.filter(isComponent);
  return removeDuplicates(products).map(product => describeComponent(product, types.length > 0));
}

function describeComponent(product: SourceProduct, isType: boolean): ImportedComponent {
  const { name, typeName, ifcClass, parts } = product;
  return {
    name: name || typeName || ifcClass,
    className: ifcClass.replace(/(Type|Style)$/, ''),
    attributes: {
      typeGuid: isType ? product.globalId : product.typeGlobalId,
      description: product.description || undefined,
      predefinedType: product.predefinedType || undefined,
    },
    propertySets: listSourceSets(product),
    parts: parts.map(part => ({ ...part, colour: part.colour ?? UNSTYLED_COLOUR })),
  };
}

function isComponent({ parts, ifcClass }: SourceProduct): boolean {
  return parts.length > 0 && !NON_COMPONENT_CLASSES.includes(ifcClass);
}

function removeDuplicates(products: readonly SourceProduct[]): SourceProduct[] {
  const productsByKey = new Map<string, SourceProduct>();
  for (const product of products) {
    const key = getProductKey(product);
    if (!productsByKey.has(key)) {
      productsByKey.set(key, product);
    }
  }
  return Array.from(productsByKey.values());
}

/** Equal for the copies of a type that Revit writes for each mirrored or edited occurrence. */
function getProductKey({ name, ifcClass, parts }: SourceProduct): string {
  const partKeys = parts.map(({ colour, mesh }) => {
    const { minX, minY, minZ, maxX, maxY, maxZ } = mesh.solid.bounds;
    const sizes = [maxX - minX, maxY - minY, maxZ - minZ].map(Math.round);
    return [colour, mesh.solid.vertices.length, ...sizes].join();
  });
  return [name, ifcClass, ...partKeys.sort()].join(';');
}

/** Revit names a type "800 mm", and only its occurrences "Cabinet:800 mm:157200". */
function readQualifiedNames(file: StepFile): Map<StepEntity, string> {
  const names = new Map<StepEntity, string>();
  for (const relationship of file.listEntities(IFCRELDEFINESBYTYPE)) {
    const occurrenceName = relationship.listEntities('RelatedObjects')[0]?.getText('Name') ?? '';
    const [familyName, typeName] = occurrenceName.split(':');
    for (const type of relationship.listEntities('RelatingType')) {
      if (typeName === type.getText('Name') && typeName !== familyName) {
        names.set(type, `${familyName} ${typeName}`);
      }
    }
  }
  return names;
}

function readTypes(api: IfcAPI, bytes: Uint8Array): SourceProduct[] {
  return readStepFile(api, bytes, file => {
    const unitFactor = new FileUnits(file).lengthFactor;
    const partReader = new PartReader(file, unitFactor);
    const qualifiedNames = readQualifiedNames(file);
    const readProduct = createProductReader(
      file,
      { unitFactor, origin: WORLD_FRAME.origin },
      readRelations(file),
    );
    return file.listEntities(IFCTYPEPRODUCT).map(type => {
      const bodyMaps = type
        .listEntities('RepresentationMaps')
        .filter(map => map.listEntities('MappedRepresentation').some(isBodyRepresentation));
      // A type can have a body for each view, and one for each way that it is mirrored.
      const bodies = Array.from(partReader.readParts(bodyMaps).values());
      const product = readProduct(type, bodies.find(parts => parts.length > 0) ?? []);
      return { ...product, name: qualifiedNames.get(type) ?? product.name };
    });
  });
}
