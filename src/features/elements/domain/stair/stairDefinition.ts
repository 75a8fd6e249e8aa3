import type { RecordReader, Stair } from '#features/model/domain';
import type { RuleError } from '#shared/domain/errors';
import { roundLength } from '#shared/domain/geometry';
import { createCirculationError } from '../circulation/circulationErrors';
import { readCirculationType } from '../circulation/circulationFamilies';
import type { ElementDefinition } from '../ElementDefinition';
import { createLengthFieldParameter, createQuantityParameter } from '../parameters';
import { createWalkwayBehaviour } from '../walkway/createWalkwayBehaviour';
import { WALKWAY_PARAMETERS } from '../walkway/editing/walkwayParameters';
import { getWalkwayLayout } from '../walkway/getWalkwayLayout';
import { getExtentHeight } from '../verticalExtent';
import { buildStairSolids } from './buildStairSolids';
import { findFloorUnderside } from './findFloorUnderside';
import { calculateRiserCount } from './riserCounts';

export const stairDefinition: ElementDefinition<Stair> = {
  ...createWalkwayBehaviour(),
  labelKey: 'elements:categories.stair',
  parameters: [
    ...WALKWAY_PARAMETERS,
    createLengthFieldParameter('tread', 'dimensions'),
    createLengthFieldParameter('riser', 'dimensions'),
    { ...createQuantityParameter('riserCount', 'integer', getRiserCount), isToolOption: true },
    { ...createQuantityParameter('riserHeight', 'length', getRiserHeight), isToolOption: true },
  ],
  listWarnings: listRiserWarnings,
  buildSolids: (stair, { model }) => {
    const layout = getWalkwayLayout(stair, model);
    return buildStairSolids(
      layout,
      readCirculationType(model, stair.typeId),
      findFloorUnderside(layout, model),
    );
  },
};

/** A tool's draft is not validated, so its rise or its target riser can be 0. */
function getRiserCount(stair: Stair, records: RecordReader): number {
  const count = calculateRiserCount(getExtentHeight(stair, records), stair.riser);
  return Number.isFinite(count) && count > 0 ? count : 1;
}

function getRiserHeight(stair: Stair, records: RecordReader): number {
  return getExtentHeight(stair, records) / getRiserCount(stair, records);
}

function listRiserWarnings(stair: Stair, records: RecordReader): RuleError[] {
  const { minimum, maximum } = records.getProject().riserRange;
  const riserHeight = roundLength(getRiserHeight(stair, records));
  if (minimum <= riserHeight && riserHeight <= maximum) {
    return [];
  }
  return [
    createCirculationError(
      'riserOutsideProjectRange',
      `riserHeight ${riserHeight} is outside riserRange ${minimum} to ${maximum}`,
      {
        height: { lengthMm: riserHeight },
        minimum: { lengthMm: minimum },
        maximum: { lengthMm: maximum },
      },
    ),
  ];
}
