import isEqual from 'fast-deep-equal';
import { findDefinition } from '#features/model/domain';
import type {
  AnnotationOf,
  AnnotationReference,
  Id,
  RecordSplit,
  Transaction,
} from '#features/model/domain';
import {
  add2,
  getDistance2,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  subtract2,
  type Vector2,
} from '#shared/domain/geometry';
import { isPlanView } from '#features/views/domain';
import { followDependencies, isUnedited } from '../annotationBehaviour';
import { getAnnotationContext } from '../AnnotationContext';
import { createAnnotationError } from '../annotationErrors';
import { getClosestReferencePoint, resolveReferences } from '../references/resolveReferences';
import { mirrorReference } from '../references/wallLines';

type Dimension = AnnotationOf<'dimension'>;

const MINIMUM_REFERENCE_COUNTS = { aligned: 2, angle: 2, radius: 1 };

export function validateReferenceCount({ id, measure, refs }: Dimension): void {
  if (refs.length < MINIMUM_REFERENCE_COUNTS[measure]) {
    throw createAnnotationError(
      'nothingToMeasure',
      `dimension "${id}" needs ${MINIMUM_REFERENCE_COUNTS[measure]} refs, received ${refs.length}`,
    );
  }
}

/** The values need no update, since they are measured when the dimension is drawn. */
export function updateDimension(dimension: Dimension, transaction: Transaction): void {
  const isKept = followDependencies(
    dimension,
    transaction,
    MINIMUM_REFERENCE_COUNTS[dimension.measure],
  );
  if (!isKept || !isUnedited(dimension, transaction)) {
    return;
  }
  const offset = dimension.pinned ? undefined : findCommonOffset(dimension, transaction);
  const refs = dimension.refs.map(reference =>
    isMirrored(reference.elementId, transaction) ? mirrorReference(reference) : reference,
  );
  if (offset || !isEqual(refs, dimension.refs)) {
    const geometry = offset ? [add2(dimension.geometry[0], offset)] : dimension.geometry;
    transaction.putRecord('annotations', { ...dimension, refs, geometry });
  }
}

/** Only a reflection both moves a wall and flips it. */
function isMirrored(id: Id, { model, previous }: Transaction): boolean {
  const before = previous.findRecord('elements', id);
  const after = model.findRecord('elements', id);
  return (
    before?.category === 'wall' &&
    after?.category === 'wall' &&
    before.flip !== after.flip &&
    !isEqual(before.baseLine, after.baseLine)
  );
}

/** Returns the offset by which everything that a dimension in plan measures has moved, if any. */
function findCommonOffset(dimension: Dimension, transaction: Transaction): Vector2 | undefined {
  if (!isPlanView(getAnnotationContext(transaction.model, dimension).view)) {
    return undefined;
  }
  const [offset, ...others] = dimension.refs.flatMap(({ elementId }) =>
    listPointOffsets(elementId, transaction),
  );
  const isMoved = offset && !isSamePoint2(offset, { x: 0, y: 0 });
  return isMoved && others.every(other => isSamePoint2(other, offset)) ? offset : undefined;
}

function listPointOffsets(id: Id, { model, previous, definitions }: Transaction): Vector2[] {
  const [before, after] = [previous, model].map(records => {
    const entry = records.locateRecord(id);
    return (
      (entry && findDefinition(definitions, entry)?.getPinnedPoints?.(entry.record, records)) ?? []
    );
  });
  return after.slice(0, before.length).map((point, index) => subtract2(point, before[index]));
}

/** Each reference goes to the part that is nearer to the dimension line, and the end to the second. */
export function updateDimensionAfterSplit(
  dimension: Dimension,
  { original, secondId }: RecordSplit,
  transaction: Transaction,
): void {
  const context = getAnnotationContext(transaction.model, dimension);
  const [position] = dimension.geometry;

  function isOnSecondPart(reference: AnnotationReference): boolean {
    if (/(start|end)$/.test(reference.feature)) {
      return reference.feature.endsWith('end');
    }
    const [firstDistance, secondDistance] = [original.id, secondId].map(elementId => {
      const [part] = resolveReferences(context, [{ ...reference, elementId }]);
      return part ? getDistance2(getClosestReferencePoint(part, position), position) : Infinity;
    });
    return secondDistance < firstDistance - JOIN_TOLERANCE_MM;
  }

  const refs = dimension.refs.map(reference =>
    reference.elementId === original.id && isOnSecondPart(reference)
      ? { ...reference, elementId: secondId }
      : reference,
  );
  transaction.putRecord('annotations', { ...dimension, refs });
}
