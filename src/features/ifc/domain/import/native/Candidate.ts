import { getGeometryOrEmpty, type ElementGeometry } from '#features/elements/domain';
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

/** Repeats the previous result while `input` is the same object. */
export function memoizeLast<Input, Result>(
  calculate: (input: Input) => Result,
): (input: Input) => Result {
  let last: { input: Input; result: Result } | undefined;
  return input => {
    if (!last || last.input !== input) {
      last = { input, result: calculate(input) };
    }
    return last.result;
  };
}

/** A candidate is tested in every round, mostly with the cached geometry of the round before. */
export function createShapeTest(elementId: Id, shape: SourceShape): Candidate['isMatch'] {
  const hasSourceShape = memoizeLast(({ solids }: ElementGeometry) =>
    isSameShape(
      solids.map(({ solid }) => solid),
      shape.solids,
    ),
  );
  return model => hasSourceShape(getGeometryOrEmpty(model, elementId));
}
