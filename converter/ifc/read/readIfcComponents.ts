import { IFCTYPEPRODUCT, type IfcAPI } from 'web-ifc';
import type { ImportedComponent } from '#features/elements/domain';
import { UNSTYLED_COLOUR, type SourceProduct } from '#features/ifc/domain';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { createProductReader } from './createProductReader';
import { FileUnits } from './FileUnits';
import { PartReader } from './PartReader';
import { readStepFile } from './readStepFile';
import { isBodyRepresentation } from './representations';
import { readIfcModel } from './readIfcModel';

const NON_COMPONENT_CLASSES = ['IfcOpeningElement', 'IfcSpace', 'IfcSite'];

/** Returns the types that have a shape or, if there are none, the products that have one. */
export function readIfcComponents(api: IfcAPI, bytes: Uint8Array): ImportedComponent[] {
  const types = readTypes(api, bytes).filter(isComponent);
  const products = types.length > 0 ? types : readIfcModel(api, bytes).products.filter(isComponent);
  return products.map(({ name, typeName, ifcClass, parts }) => ({
    name: name || typeName || ifcClass,
    className: ifcClass.replace(/(Type|Style)$/, ''),
    parts: parts.map(part => ({ ...part, colour: part.colour ?? UNSTYLED_COLOUR })),
  }));
}

function isComponent({ parts, ifcClass }: SourceProduct): boolean {
  return parts.length > 0 && !NON_COMPONENT_CLASSES.includes(ifcClass);
}

function readTypes(api: IfcAPI, bytes: Uint8Array): SourceProduct[] {
  return readStepFile(api, bytes, file => {
    const unitFactor = new FileUnits(file).lengthFactor;
    const partReader = new PartReader(file, unitFactor);
    const readProduct = createProductReader(file, { unitFactor, origin: WORLD_FRAME.origin });
    return file.listEntities(IFCTYPEPRODUCT).map(type => {
      const bodyMaps = type
        .listEntities('RepresentationMaps')
        .filter(map => map.listEntities('MappedRepresentation').some(isBodyRepresentation));
      // A type can have a body for each view, and one for each way that it is mirrored.
      const bodies = Array.from(partReader.readParts(bodyMaps).values());
      return readProduct(type, bodies.find(parts => parts.length > 0) ?? []);
    });
  });
}
