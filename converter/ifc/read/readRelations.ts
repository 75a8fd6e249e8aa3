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

export type RelationRole = keyof typeof RELATIONSHIPS;

/** Returns the ids of the entities that have `role` for `entity`. */
export type RelationLookup = (
  entity: StepEntity | undefined,
  role: RelationRole,
) => readonly number[];

export function readRelations(file: StepFile): RelationLookup {
  const idsByRole: Record<string, Map<number | undefined, number[]>> = {};
  for (const [role, [typeCode, relatedName, relatingName]] of Object.entries(RELATIONSHIPS)) {
    const idsByRelatedId = new Map<number | undefined, number[]>();
    file.visitEntities(file.listIds(typeCode), relationship => {
      const relatingIds = relationship.listIds(relatingName);
      for (const relatedId of relationship.listIds(relatedName)) {
        const ids = idsByRelatedId.get(relatedId) ?? [];
        ids.push(...relatingIds);
        idsByRelatedId.set(relatedId, ids);
      }
    });
    idsByRole[role] = idsByRelatedId;
  }
  return (entity, role) => idsByRole[role].get(entity?.id) ?? [];
}
