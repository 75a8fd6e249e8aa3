import { readPropertySets } from '#features/elements/domain';
import type { Element, IfcEntity, ModelReader } from '#features/model/domain';
import { mergePropertySets } from '../mergePropertySets';
import { getExportedClassName } from './classifyElement';
import type { ExportedProduct } from './IfcExportData';

export type ImportedFields = Omit<ExportedProduct, 'key' | 'storeyKey' | 'placement' | 'bodyIndex'>;

export function getImportedAttributes(entity: IfcEntity | undefined): Record<string, string> {
  return {
    Description: entity?.description ?? '',
    ObjectType: entity?.objectType ?? '',
    Tag: entity?.tag ?? '',
  };
}

/** Describes an assembly or an opening that has no element, as its source file had it. */
export function describeImportedEntity(model: ModelReader, entity: IfcEntity): ImportedFields {
  return {
    globalId: entity.guid ?? undefined,
    name: entity.name,
    ifcClass: getExportedClassName(entity.className),
    predefinedType: entity.predefinedType,
    attributes: getImportedAttributes(entity),
    propertySets: mergePropertySets(readPropertySets(model, entity)),
  };
}

/** Returns none for a boundary that has lost vertices, because any of its holes may be closed. */
export function listRemainingOpenings(element: Element): IfcEntity[] {
  const { openings = [], boundaryVertexCount = 0 } = element.ifc ?? {};
  const hasLostVertices =
    'boundary' in element && element.boundary.flat().length < boundaryVertexCount;
  return hasLostVertices ? [] : openings;
}
