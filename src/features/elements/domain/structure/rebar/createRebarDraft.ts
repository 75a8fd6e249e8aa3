import type { Id, Rebar, RecordReader } from '#features/model/domain';
import { getUnitSystem } from '#shared/domain/units';
import { createElementBase } from '../../createElementBase';
import { getDefaultTypeId } from '../../getDefaultTypeId';

const DEFAULT_LENGTHS_MM = {
  metric: { cover: 30, spacing: 200 },
  imperial: { cover: 38.1, spacing: 203.2 },
};

/** Returns a set of bars with default values, which has neither its final id nor its host yet. */
export function createRebarDraft(records: RecordReader, levelId: Id): Rebar {
  return {
    ...createElementBase(records, 'draft', levelId),
    ...DEFAULT_LENGTHS_MM[getUnitSystem(records.getProject().units)],
    category: 'rebar',
    typeId: getDefaultTypeId(records, 'rebar'),
    hostId: 'draft',
    shape: 'straight',
    distribution: 'spacing',
    count: 4,
    faces: 'both',
    isCrosswise: false,
  };
}
