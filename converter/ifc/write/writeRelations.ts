import type { IfcExportData } from '#features/ifc/domain';
import { groupBy } from '#shared/domain/collections';
import type { EntityWriter, Reference } from './EntityWriter';
import { createEnum } from './stepValues';
import { writeAggregation } from './writeSpatialStructure';

/** Writes aggregations, voids, fillings and wall connections. `references` has each product by its key. */
export function writeRelations(
  writer: EntityWriter,
  { products, connections }: IfcExportData,
  references: Readonly<Record<string, Reference>>,
): void {
  for (const [parentKey, parts] of groupBy(products, product => product.parentKey)) {
    if (parentKey) {
      const partReferences = parts.map(({ key }) => references[key]);
      writeAggregation(writer, parentKey, references[parentKey], partReferences);
    }
  }
  for (const { key, voidedKey, fillingKeys = [] } of products) {
    if (voidedKey) {
      writer.writeRoot(
        'IfcRelVoidsElement',
        { key: `${key}/voids` },
        { RelatingBuildingElement: references[voidedKey], RelatedOpeningElement: references[key] },
      );
    }
    for (const fillingKey of fillingKeys) {
      writer.writeRoot(
        'IfcRelFillsElement',
        { key: `${fillingKey}/opening/fills` },
        { RelatingOpeningElement: references[key], RelatedBuildingElement: references[fillingKey] },
      );
    }
  }
  for (const { keys, positions } of connections) {
    writer.writeRoot(
      'IfcRelConnectsPathElements',
      { key: [...keys, ...positions].join('/') },
      {
        RelatingElement: references[keys[0]],
        RelatedElement: references[keys[1]],
        RelatingPriorities: [],
        RelatedPriorities: [],
        RelatingConnectionType: createEnum(positions[0]),
        RelatedConnectionType: createEnum(positions[1]),
      },
    );
  }
}
