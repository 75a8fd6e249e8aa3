import { IFCGRIDPLACEMENT } from 'web-ifc';
import type { StepEntity, StepFile } from '../StepFile';

/**
 * Omits the products on a placement that `convertGridPlacements` could not resolve. Without a shape
 * they are listed in the import report, instead of appearing at the origin.
 */
export function listPlacedProducts(
  file: StepFile,
  products: readonly StepEntity[],
): readonly StepEntity[] {
  const hasGridPlacements = file.listIds(IFCGRIDPLACEMENT).length > 0;
  return hasGridPlacements ? products.filter(product => !hasGridPlacement(product)) : products;
}

function hasGridPlacement(product: StepEntity): boolean {
  // A set visits the entities that are added during iteration, and each only once.
  const placements = new Set(product.listEntities('ObjectPlacement'));
  for (const placement of placements) {
    if (placement.getClassName() === 'IfcGridPlacement') {
      return true;
    }
    placement.listEntities('PlacementRelTo').forEach(parent => placements.add(parent));
  }
  return false;
}
