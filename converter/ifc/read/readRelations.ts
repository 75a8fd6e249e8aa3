import {
  IFCRELAGGREGATES,
  IFCRELASSOCIATESMATERIAL,
  IFCRELCONTAINEDINSPATIALSTRUCTURE,
  IFCRELDEFINESBYPROPERTIES,
  IFCRELDEFINESBYTYPE,
  IFCRELFILLSELEMENT,
  IFCRELVOIDSELEMENT,
} from 'web-ifc';
import { StepEntity, type StepFile } from './StepFile';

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
    const addRelation = (relatedId: number, relatingIds: readonly number[]): void => {
      const ids = idsByRelatedId.get(relatedId) ?? [];
      ids.push(...relatingIds);
      idsByRelatedId.set(relatedId, ids);
    };
    for (const id of file.listIds(typeCode)) {
      const assignment = file.propertyLines.assignments.get(id);
      if (assignment) {
        addRelation(assignment.objectId, [assignment.setId]);
      } else {
        const relationship = new StepEntity(file, id);
        const relatingIds = relationship.listIds(relatingName);
        relationship.listIds(relatedName).forEach(relatedId => addRelation(relatedId, relatingIds));
      }
    }
    idsByRole[role] = idsByRelatedId;
  }
  return (entity, role) => idsByRole[role].get(entity?.id) ?? [];
}
