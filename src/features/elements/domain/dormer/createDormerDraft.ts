import { getTotalThickness, listElementTypes } from '#features/model/domain';
import type { Dormer, Id, RecordReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { getUnitSystem, MM_PER_INCH } from '#shared/domain/units';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';

const DEFAULT_SIZES_MM = {
  metric: { width: 1600, height: 1200, overhang: 150 },
  imperial: { width: 64 * MM_PER_INCH, height: 48 * MM_PER_INCH, overhang: 6 * MM_PER_INCH },
};

/** In degrees. */
export const DEFAULT_DORMER_SLOPES: Record<Dormer['shape'], number> = {
  gable: 35,
  hip: 35,
  shed: 10,
};

/** Returns a dormer with default values, which has no final id, host or position yet. */
export function createDormerDraft(
  records: RecordReader,
  levelId: Id,
  shape: Dormer['shape'] = 'gable',
): Dormer {
  return {
    ...createElementBase(records, 'draft', levelId),
    category: 'dormer',
    hostId: 'draft',
    shape,
    point: { x: 0, y: 0 },
    ...DEFAULT_SIZES_MM[getUnitSystem(records.getProject().units)],
    slope: DEFAULT_DORMER_SLOPES[shape],
    wallTypeId: findThinnestInsulatedWallTypeId(records) ?? getDefaultTypeId(records, 'wall'),
    windowTypeId: getDefaultTypeId(records, 'window'),
  };
}

function findThinnestInsulatedWallTypeId(records: RecordReader): Id | undefined {
  const insulatedTypes = listElementTypes(records, 'wall')
    .filter(type => type.kind === 'layered')
    .filter(type => type.layers.some(layer => layer.function === 'insulation'));
  return findMinimumBy(insulatedTypes, getTotalThickness)?.id;
}
