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
  const relatingByRole: Record<string, Map<StepEntity | undefined, StepEntity[]>> = {};
  for (const [role, [typeCode, relatedName, relatingName]] of Object.entries(RELATIONSHIPS)) {
    const relatingEntities = new Map<StepEntity | undefined, StepEntity[]>();
    for (const relationship of file.listEntities(typeCode)) {
      const entities = relationship.listEntities(relatingName);
      for (const related of relationship.listEntities(relatedName)) {
        relatingEntities.set(related, relatingEntities.get(related)?.concat(entities) ?? entities);
      }
      relationship.releaseAttributes();
    }
    relatingByRole[role] = relatingEntities;
  }
  return (entity, role) => relatingByRole[role].get(entity) ?? [];
}
