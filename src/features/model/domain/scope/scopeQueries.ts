import type { ModelReader } from '../derivation';
import type { RecordReader } from '../document';
import type { ElementBase, Id } from '../schema';
import { getPhaseOrder, getPhaseStatus, type PhaseStatus } from './phaseStatus';
import type { Scope } from './Scope';

const STATUSES_BY_STAGE: Record<NonNullable<Scope['stage']> | 'end', readonly PhaseStatus[]> = {
  start: ['existing', 'demolished'],
  cleared: ['existing'],
  temporary: ['existing', 'temporary'],
  end: ['existing', 'new'],
};

/** Returns the options that `scope` names, at most one of each set. */
export function listChosenOptionIds(records: RecordReader, scope: Scope): Id[] {
  const { editedOptionId, designOptionIds = [] } = scope;
  if (!editedOptionId && designOptionIds.length === 0) {
    return [];
  }
  const options = (editedOptionId ? [editedOptionId, ...designOptionIds] : designOptionIds).flatMap(
    id => records.findRecord('designOptions', id) ?? [],
  );
  return options
    .filter((option, index) => index === options.findIndex(({ set }) => set === option.set))
    .map(option => option.id);
}

/** The main model, whose `optionId` is null, is in every scope. */
export function isOptionInScope(records: RecordReader, optionId: Id | null, scope: Scope): boolean {
  if (optionId === null) {
    return true;
  }
  const { set, primary } = records.getRecord('designOptions', optionId);
  const chosenId = listChosenOptionIds(records, scope).find(
    id => records.getRecord('designOptions', id).set === set,
  );
  return chosenId ? chosenId === optionId : primary;
}

export function isElementInScope(records: RecordReader, element: ElementBase): boolean {
  const { phaseId, stage = 'end' } = records.scope;
  const isStanding = phaseId
    ? STATUSES_BY_STAGE[stage].includes(getPhaseStatus(records, element, phaseId))
    : element.phaseDemolishedId === null;
  return isStanding && isOptionInScope(records, element.designOptionId, records.scope);
}

/** Returns `model` if `element` exists in its scope, and otherwise the nearest scope that has it. */
export function selectElementScope(model: ModelReader, element: ElementBase): ModelReader {
  if (isElementInScope(model, element)) {
    return model;
  }
  const { phaseCreatedId, phaseDemolishedId, designOptionId } = element;
  const chosenIds = listChosenOptionIds(model, model.scope);
  const designOptionIds = designOptionId ? [designOptionId, ...chosenIds] : chosenIds;
  if (phaseDemolishedId) {
    const stage = phaseDemolishedId === phaseCreatedId ? 'temporary' : 'start';
    return model.selectScope({ phaseId: phaseDemolishedId, stage, designOptionIds });
  }
  const { phaseId } = model.scope;
  const isFuture = phaseId && getPhaseStatus(model, element, phaseId) === 'future';
  return model.selectScope({ phaseId: isFuture ? phaseCreatedId : phaseId, designOptionIds });
}

/** Within a phase, demolition comes first, then temporary works, and then construction. */
function getLifespan(
  records: RecordReader,
  { phaseCreatedId, phaseDemolishedId }: ElementBase,
): { start: number; end: number } {
  const order = getPhaseOrder(records, phaseCreatedId);
  return phaseCreatedId === phaseDemolishedId
    ? { start: order, end: order + 0.5 }
    : { start: order + 0.5, end: getPhaseOrder(records, phaseDemolishedId) };
}

/** Tells whether some scope has both elements. */
export function canElementsCoexist(records: RecordReader, a: ElementBase, b: ElementBase): boolean {
  const [optionA, optionB] = [a, b].map(({ designOptionId }) =>
    designOptionId ? records.getRecord('designOptions', designOptionId) : undefined,
  );
  const [spanA, spanB] = [getLifespan(records, a), getLifespan(records, b)];
  return (
    (optionA === optionB || optionA?.set !== optionB?.set) &&
    spanA.start < spanB.end &&
    spanB.start < spanA.end
  );
}
