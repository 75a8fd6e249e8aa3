import isEqual from 'fast-deep-equal';
import { getPhaseStatus } from '#features/model/domain';
import type {
  Category,
  Element,
  Id,
  RecordChange,
  RecordReader,
  Transaction,
} from '#features/model/domain';
import { listHostedIds } from './commands/listHostedIds';

/** A part of these cannot be split off and demolished, as that of a wall can. */
const REPLACEABLE_CATEGORIES: readonly Category[] = ['roof', 'floor', 'ceiling'];

/** A committed edit that was made in `phaseId`, and reshaped elements of an earlier phase. */
export interface ExistingElementEdit {
  readonly phaseId: Id;
  readonly elementIds: readonly Id[];
  readonly recordChanges: readonly RecordChange[];
}

/**
 * Returns undefined unless the existing elements that changed are roofs, floors and ceilings, with
 * what they host. An edit that also moves existing walls or datums is a correction of the survey.
 */
export function findExistingElementEdit(
  source: Pick<Transaction, 'model' | 'definitions'>,
  phaseId: Id,
  recordChanges: readonly RecordChange[],
): ExistingElementEdit | undefined {
  if (recordChanges.some(({ table }) => table !== 'elements' && table !== 'annotations')) {
    return undefined;
  }
  const elements = recordChanges
    .filter(change => isExistingElementReshaped(source.model, change, phaseId))
    .map(change => change.after as Element);
  const elementIds = elements
    .filter(element => REPLACEABLE_CATEGORIES.includes(element.category))
    .map(element => element.id);
  const replaceableIds = new Set(elementIds.concat(listHostedIds(source, elementIds)));
  return elementIds.length > 0 && elements.every(({ id }) => replaceableIds.has(id))
    ? { phaseId, elementIds, recordChanges }
    : undefined;
}

function isExistingElementReshaped(
  records: RecordReader,
  { table, before, after }: RecordChange,
  phaseId: Id,
): boolean {
  if (table !== 'elements' || !before || !after) {
    return false;
  }
  const versions = [before, after] as Element[];
  return (
    versions.every(element => getPhaseStatus(records, element, phaseId) === 'existing') &&
    !isEqual(getShapeFields(versions[0]), getShapeFields(versions[1]))
  );
}

function getShapeFields(element: Element): object {
  return {
    ...element,
    phaseCreatedId: null,
    phaseDemolishedId: null,
    designOptionId: null,
    pinned: null,
    params: null,
    ifc: null,
    shouldFollowWalls: null,
  };
}
