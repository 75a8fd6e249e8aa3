import memoizeOne from 'memoize-one';
import {
  findUnmergedWallSolids,
  getGeometryOrEmpty,
  type ElementGeometry,
} from '#features/elements/domain';
import {
  selectElementScope,
  type Element,
  type Id,
  type ModelReader,
} from '#features/model/domain';
import type { Solid } from '#shared/domain/geometry';
import type { SourceProduct } from '../SourceModel';
import { isSameShape, type ShapeComparison } from './isSameShape';
import type { SourceShape } from './sourceShape';

/** A proposal to replace products with native elements. */
export interface Candidate {
  /** The main product, then the doors and windows that become native with it. */
  readonly products: readonly SourceProduct[];
  /** Alternative sets of elements, the preferred one first. Each is read after the previous fails. */
  readonly variants: Iterable<readonly Element[]>;
  /** Tests the variant that is in `model` against the source. */
  readonly isMatch: (model: ModelReader) => boolean;
}

/** A candidate is tested in every round, mostly with the cached geometry of the round before. */
export function createShapeTest(
  elementId: Id,
  shape: SourceShape,
  isSame: ShapeComparison = isSameShape,
): Candidate['isMatch'] {
  const hasSourceShape = memoizeOne(({ solids }: ElementGeometry) =>
    isSame(
      solids.map(({ solid }) => solid),
      shape.solids,
    ),
  );
  return model => hasSourceShape(getGeometryOrEmpty(model, elementId));
}

/** Saves merging the cells of a wall, since `isSameShape` ignores the faces between solids. */
export function createWallShapeTest(
  wallId: Id,
  shape: SourceShape,
  isSame: ShapeComparison,
): Candidate['isMatch'] {
  const testGeometry = createShapeTest(wallId, shape, isSame);
  const hasSourceShape = memoizeOne((solids: Solid[]) => isSame(solids, shape.solids));
  return model => {
    const wallModel = selectElementScope(model, model.getRecord('elements', wallId));
    try {
      const solids = findUnmergedWallSolids(wallModel, wallId);
      return solids ? hasSourceShape(solids) : testGeometry(model);
    } catch {
      // As with `getGeometryOrEmpty`, a wall that cannot be built matches nothing.
      return false;
    }
  };
}
