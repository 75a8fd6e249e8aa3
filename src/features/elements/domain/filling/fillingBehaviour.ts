import type { Transaction } from '#features/model/domain';
import { mergeBounds3 } from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { followHost, HOSTED_BEHAVIOUR } from '../hosted/hostedBehaviour';
import { HOSTED_PARAMETERS } from '../hosted/hostedParameters';
import { listRevealRecesses } from '../hosted/reveals';
import { validateHostedElement } from '../hosted/validateHostedElement';
import { takeCopyNumber } from '../numbering/takeCopyNumber';
import {
  COMMENTS_PARAMETER,
  createBooleanFieldParameter,
  createTextFieldParameter,
  FIRE_RATING_PARAMETER,
} from '../parameters';
import type { Filling } from './getFillingLayout';
import { findImportedBounds } from './importedFillings';
import { readFillingType } from './readFillingType';

/** A width or height follows an edit of the type unless the element overrides it. */
function followTypeSize(filling: Filling, transaction: Transaction): void {
  const { model, previous } = transaction;
  const previousType = previous.findRecord('elementTypes', filling.typeId);
  const type = model.findRecord('elementTypes', filling.typeId);
  if (!previousType || !type || previousType === type) {
    return;
  }
  const previousSize = readFillingType(previous, filling.typeId);
  const size = readFillingType(model, filling.typeId);
  transaction.updateRecord('elements', filling, draft => {
    draft.width = draft.width === previousSize.width ? size.width : draft.width;
    draft.height = draft.height === previousSize.height ? size.height : draft.height;
  });
}

/** The part of a definition that doors and windows share. */
export const FILLING_BEHAVIOUR: Omit<ElementDefinition<Filling>, 'labelKey' | 'getHandles'> = {
  ...HOSTED_BEHAVIOUR,
  parameters: [
    ...HOSTED_PARAMETERS,
    { ...createBooleanFieldParameter('isHandFlipped'), isToolOption: true },
    createBooleanFieldParameter('isFacingFlipped'),
    createTextFieldParameter('mark'),
    FIRE_RATING_PARAMETER,
    COMMENTS_PARAMETER,
  ],
  validate: (filling, model) => {
    // Refuses a family that this version cannot build.
    readFillingType(model, filling.typeId);
    validateHostedElement(filling, model);
  },
  getBounds: (filling, records) => {
    const bounds = [filling, ...listRevealRecesses(filling, records)]
      .map(element => HOSTED_BEHAVIOUR.getBounds(element, records))
      .reduce(mergeBounds3);
    const importedBounds = findImportedBounds(filling, records);
    return importedBounds ? mergeBounds3(bounds, importedBounds) : bounds;
  },
  updateFromDependencies: (filling, transaction) => {
    followTypeSize(filling, transaction);
    followHost(filling, transaction);
  },
  initializeCopy: (draft, transaction) => {
    draft.mark = takeCopyNumber(transaction, draft.category);
    draft.reveals?.forEach(reveal => delete reveal.guid);
  },
  applyType: (draft, model) => {
    const { width, height, sillHeight } = readFillingType(model, draft.typeId);
    const isPlaced = model.findRecord('elements', draft.id) !== undefined;
    draft.width = width;
    draft.height = height;
    draft.sillHeight = isPlaced ? draft.sillHeight : sillHeight;
  },
};
