import {
  IFCRELAGGREGATES,
  IFCRELASSOCIATESMATERIAL,
  IFCRELCONTAINEDINSPATIALSTRUCTURE,
  IFCRELDEFINESBYPROPERTIES,
  IFCRELDEFINESBYTYPE,
  IFCRELFILLSELEMENT,
  IFCRELVOIDSELEMENT,
} from 'web-ifc';
import type { StepEntity, StepFile } from './StepFile';

/** The class of each relationship, its related attribute and its relating attribute. */
const RELATIONSHIPS = {
  parent: [IFCRELAGGREGATES, 'RelatedObjects', 'RelatingObject'],
  container: [IFCRELCONTAINEDINSPATIALSTRUCTURE, 'RelatedElements', 'RelatingStructure'],
  type: [IFCRELDEFINESBYTYPE, 'RelatedObjects', 'RelatingType'],
  material: [IFCRELASSOCIATESMATERIAL, 'RelatedObjects', 'RelatingMaterial'],
  propertySet: [IFCRELDEFINESBYPROPERTIES, 'RelatedObjects', 'RelatingPropertyDefinition'],
  voidedElement: [IFCRELVOIDSELEMENT, 'RelatedOpeningElement', 'RelatingBuildingElement'],
  filledOpening: [IFCRELFILLSELEMENT, 'RelatedBuildingElement', 'RelatingOpeningElement'],
} as const;

/** Returns the entities that have `role` for `entity`. */
export type RelationLookup = (
  entity: StepEntity | undefined,
  role: keyof typeof RELATIONSHIPS,
) => readonly StepEntity[];

export function readRelations(file: StepFile): RelationLookup {
  const relatingEntities = new Map<string, StepEntity[]>();
  for (const [role, [typeCode, relatedName, relatingName]] of Object.entries(RELATIONSHIPS)) {
    for (const relationship of file.listEntities(typeCode)) {
      const entities = relationship.listEntities(relatingName);
      for (const { id } of relationship.listEntities(relatedName)) {
        const key = `${role} ${id}`;
        relatingEntities.set(key, relatingEntities.get(key)?.concat(entities) ?? entities);
      }
    }
  }
  return (entity, role) => relatingEntities.get(`${role} ${entity?.id}`) ?? [];
}
