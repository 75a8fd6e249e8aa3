import { getPhaseOrder } from '#features/model/domain';
import type { Element, RecordReader, Transaction } from '#features/model/domain';
import { createRuleErrorFactory } from '#shared/domain/errors';

const PHASING_FIELDS = ['phaseCreatedId', 'phaseDemolishedId', 'designOptionId'] as const;
type PhasingField = (typeof PHASING_FIELDS)[number];

const createPhasingError = createRuleErrorFactory<'demolishedBeforeCreated' | 'existsWithoutHost'>(
  'phases',
);

/** Tells whether `field` lets `element` exist in a phase or option that does not have `host`. */
function isOutsideHostScope(
  records: RecordReader,
  element: Element,
  host: Element,
  field: PhasingField,
): boolean {
  if (element[field] === host[field]) {
    return false;
  }
  if (field === 'designOptionId') {
    return host.designOptionId !== null;
  }
  const isEarlier = getPhaseOrder(records, element[field]) < getPhaseOrder(records, host[field]);
  return field === 'phaseCreatedId' ? isEarlier : !isEarlier;
}

export function validatePhasing(
  records: RecordReader,
  element: Element,
  host: Element | undefined,
): void {
  const { id, phaseCreatedId, phaseDemolishedId } = element;
  if (
    phaseDemolishedId &&
    getPhaseOrder(records, phaseDemolishedId) < getPhaseOrder(records, phaseCreatedId)
  ) {
    throw createPhasingError(
      'demolishedBeforeCreated',
      `phaseDemolishedId of element "${id}" precedes its phaseCreatedId`,
    );
  }
  const field =
    host && PHASING_FIELDS.find(name => isOutsideHostScope(records, element, host, name));
  if (field) {
    throw createPhasingError(
      'existsWithoutHost',
      `${field} lets element "${id}" exist without its host "${host.id}"`,
    );
  }
}

/** A hosted element follows its host in each field that they shared, or that would now exceed it. */
export function followHostPhasing(transaction: Transaction, element: Element, host: Element): void {
  const { model, previous } = transaction;
  const previousHost = previous.findRecord('elements', host.id);
  const previousElement = previous.findRecord('elements', element.id);
  const isInheritedFromHost = (field: PhasingField): boolean =>
    element[field] === previousElement?.[field] && element[field] === previousHost?.[field];
  for (const field of PHASING_FIELDS) {
    if (
      element[field] !== host[field] &&
      (isInheritedFromHost(field) || isOutsideHostScope(model, element, host, field))
    ) {
      transaction.updateRecord('elements', element, draft =>
        Object.assign(draft, { [field]: host[field] }),
      );
    }
  }
}
