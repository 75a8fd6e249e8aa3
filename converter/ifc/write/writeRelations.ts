import type { IfcExportData } from '#features/ifc/domain';
import type { EntityWriter, Reference } from './EntityWriter';
import { createEnum } from './stepValues';

/** Writes voids, fillings and wall connections. `references` has each product by its key. */
export function writeRelations(
  writer: EntityWriter,
  { products, connections }: IfcExportData,
  references: Readonly<Record<string, Reference>>,
): void {
  for (const { key, voidedKey, fillingKey } of products) {
    if (voidedKey) {
      writer.writeRoot(
        'IfcRelVoidsElement',
        { key: `${key}/voids` },
        { RelatingBuildingElement: references[voidedKey], RelatedOpeningElement: references[key] },
      );
    }
    if (fillingKey) {
      writer.writeRoot(
        'IfcRelFillsElement',
        { key: `${key}/fills` },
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
