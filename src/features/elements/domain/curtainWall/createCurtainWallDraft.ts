import type { CurtainWall, Id, RecordReader } from '#features/model/domain';
import { getUnitSystem } from '#shared/domain/units';
import { createElementBase } from '../createElementBase';
import { getDefaultTypeId } from '../getDefaultTypeId';
import { createStoreyTop } from '../verticalExtent';

const DEFAULT_SPACINGS_MM = {
  metric: { gridU: 1500, gridV: 3000 },
  imperial: { gridU: 1524, gridV: 3048 },
};

/** Returns a curtain wall with default values, which has no final id or base line yet. */
export function createCurtainWallDraft(records: RecordReader, levelId: Id): CurtainWall {
  const mullionTypeId = getDefaultTypeId(records, 'mullion');
  return {
    ...createElementBase(records, 'draft', levelId),
    ...createStoreyTop(records, levelId),
    ...DEFAULT_SPACINGS_MM[getUnitSystem(records.getProject().units)],
    category: 'curtainWall',
    baseLine: [
      { x: 0, y: 0 },
      { x: 0, y: 0 },
    ],
    baseOffset: 0,
    flip: false,
    isRoomBounding: true,
    gridEdits: {
      u: { addedOffsets: [], removedOffsets: [] },
      v: { addedOffsets: [], removedOffsets: [] },
    },
    panelTypeId: getDefaultTypeId(records, 'curtainPanel'),
    mullionTypeId,
    borderMullionTypeId: mullionTypeId,
    panelOverrides: [],
  };
}
