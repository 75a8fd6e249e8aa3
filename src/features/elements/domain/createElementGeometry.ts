import { EMPTY_BOUNDS, mergeBounds3 } from '#shared/domain/geometry';
import type { ElementGeometry } from './ElementDefinition';

export function createElementGeometry(solids: ElementGeometry['solids']): ElementGeometry {
  return {
    solids,
    bounds: solids.map(({ solid }) => solid.bounds).reduce(mergeBounds3, EMPTY_BOUNDS),
  };
}
