import { IFCPRODUCT, IFCRELCONTAINEDINSPATIALSTRUCTURE, InheritanceDef } from 'web-ifc';
import type { StepEntity, StepFile } from './StepFile';

type SubtypeCodes = Record<number, number[]>;

/** Exporters write classes that their declared schema lacks, such as IfcSlabStandardCase in IFC4X3. */
const PRODUCT_TYPE_CODES = new Set(
  Object.values<SubtypeCodes>(InheritanceDef).flatMap(subtypeCodes => subtypeCodes[IFCPRODUCT]),
);

/** Includes those that a storey contains and the file lacks, so that the report can count them. */
export function listProducts(file: StepFile): StepEntity[] {
  const definedProducts = [IFCPRODUCT, ...PRODUCT_TYPE_CODES].flatMap(typeCode =>
    file.listEntities(typeCode),
  );
  const containedProducts = file
    .listEntities(IFCRELCONTAINEDINSPATIALSTRUCTURE)
    .flatMap(relationship => relationship.listEntities('RelatedElements'));
  return Array.from(new Set([...definedProducts, ...containedProducts]));
}
