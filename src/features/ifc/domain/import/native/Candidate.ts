import { getElementGeometry, type ElementGeometry } from '#features/elements/domain';
import type { Element, Id, ModelReader } from '#features/model/domain';
import type { SourceProduct } from '../SourceModel';
import { isSameShape } from './isSameShape';
import type { SourceShape } from './sourceShape';

/** A proposal to replace products with native elements. */
export interface Candidate {
  /** The main product, then the doors and windows that become native with it. */
  readonly products: readonly SourceProduct[];
  /** Alternative sets of elements, the preferred one first. */
  readonly variants: readonly (readonly Element[])[];
  /** Tests the variant that is in `model` against the source. */
  readonly isMatch: (model: ModelReader) => boolean;
}

export function createShapeTest(elementId: Id, shape: SourceShape): Candidate['isMatch'] {
  let testedGeometry: ElementGeometry | undefined;
  let isMatch = false;
  return model => {
    const geometry = getElementGeometry(model, elementId);
    if (geometry !== testedGeometry) {
      const solids = geometry.solids.map(({ solid }) => solid);
      testedGeometry = geometry;
      isMatch = isSameShape(solids, shape.solids);
    }
    return isMatch;
  };
}
