import { getElement } from '#features/model/domain';
import type { HostedElement, Id, Transaction, Wall } from '#features/model/domain';
import {
  getCurveLength,
  getCurvePoint,
  isSamePoint2,
  POINT_TOLERANCE_MM,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { listHostedElements } from '../../hosted/listHostedElements';
import { findOpeningShape } from '../../hosted/openingShape';
import { findRecess } from '../../hosted/recess';
import { shiftProfile } from '../profile/profileEdits';
import { createWallError } from '../wallErrors';

/** Keeps the openings of a wall where they were before its base line changed. */
export function preserveOpeningPositions(
  transaction: Transaction,
  before: Wall,
  skippedIds?: ReadonlySet<Id>,
): void {
  const previousCurve = getBaseLineCurve(before);
  const curve = getBaseLineCurve(getElement(transaction.model, 'wall', before.id));
  listHostedElements(transaction.model, before.id)
    .filter(opening => !skippedIds?.has(opening.id))
    .forEach(opening =>
      transaction.updateRecord('elements', opening, draft => {
        draft.offsetAlong = convertDistanceAlong(opening.offsetAlong, previousCurve, curve);
      }),
    );
}

/** If only one end has moved, a position keeps its distance from the other end. */
function convertDistanceAlong(distanceAlong: number, previousCurve: Curve, curve: Curve): number {
  const isStartFixed = isSamePoint2(previousCurve.start, curve.start);
  if (isStartFixed === isSamePoint2(previousCurve.end, curve.end)) {
    return projectOntoCurve(curve, getCurvePoint(previousCurve, distanceAlong)).distanceAlong;
  }
  return isStartFixed
    ? distanceAlong
    : distanceAlong + getCurveLength(curve) - getCurveLength(previousCurve);
}

/** Throws a `RuleError` unless `opening` is a rectangular recess. */
function splitOpening(
  opening: HostedElement,
  splitDistance: number,
  secondWallId: Id,
  transaction: Transaction,
): void {
  if (!findRecess(opening) || findOpeningShape(opening, transaction.model)) {
    throw createWallError(
      'splitAtOpening',
      `split at ${splitDistance} crosses opening "${opening.id}"`,
    );
  }
  const secondWidth = opening.offsetAlong + opening.width / 2 - splitDistance;
  transaction.updateRecord('elements', opening, draft => {
    draft.width -= secondWidth;
    draft.offsetAlong -= secondWidth / 2;
  });
  transaction.putRecord('elements', {
    ...opening,
    id: transaction.createId(),
    ifc: undefined,
    hostWallId: secondWallId,
    offsetAlong: secondWidth / 2,
    width: secondWidth,
  });
}

/** Moves the openings beyond the split to the second part, and joins the two parts. */
export function completeWallSplit(first: Wall, second: Wall, transaction: Transaction): void {
  const splitDistance = getCurveLength(getBaseLineCurve(first));
  for (const opening of listHostedElements(transaction.model, first.id)) {
    if (Math.abs(opening.offsetAlong - splitDistance) < opening.width / 2 - POINT_TOLERANCE_MM) {
      splitOpening(opening, splitDistance, second.id, transaction);
    } else if (opening.offsetAlong > splitDistance) {
      transaction.updateRecord('elements', opening, draft => {
        draft.hostWallId = second.id;
        draft.offsetAlong -= splitDistance;
      });
    }
  }
  transaction.updateRecord('elements', first, draft => {
    draft.joinTypes[1] = 'automatic';
  });
  transaction.updateRecord('elements', second, draft => {
    draft.joinTypes[0] = 'automatic';
    shiftProfile(draft, -splitDistance);
  });
}
