import type { Draft } from 'immer';
import type { Ramp, RecordReader } from '#features/model/domain';
import {
  convertCurvesToPath,
  findArc,
  FULL_TURN,
  getCurveLength,
  getPathCurves,
  sliceCurve,
} from '#shared/domain/geometry';
import { createCirculationError } from '../circulation/circulationErrors';
import { readCirculationType } from '../circulation/circulationFamilies';
import type { ElementDefinition } from '../ElementDefinition';
import { createWalkwayBehaviour } from '../walkway/createWalkwayBehaviour';
import { WALKWAY_PARAMETERS } from '../walkway/editing/walkwayParameters';
import { getWalkwayLayout } from '../walkway/getWalkwayLayout';
import { validateRangeLength } from '../walkway/listLegs';
import { buildRampSolids } from './buildRampSolids';
import { MINIMUM_RUN_LENGTH_MM, validateSlope } from './rampSlope';

export const rampDefinition: ElementDefinition<Ramp> = {
  ...createWalkwayBehaviour(),
  labelKey: 'elements:categories.ramp',
  parameters: [
    ...WALKWAY_PARAMETERS,
    {
      key: 'rampSlope',
      labelKey: 'stairs:parameters.slope',
      group: 'dimensions',
      kind: 'percentage',
      getValue: (ramp, model) => 100 * getWalkwayLayout(ramp, model).gradient,
      setValue: setRampSlope,
    },
  ],
  buildSolids: (ramp, { model }) =>
    buildRampSolids(getWalkwayLayout(ramp, model), readCirculationType(model, ramp.typeId)),
};

/** Keeps the rise, and lengthens or shortens the last leg. `slope` is in percent. */
function setRampSlope(draft: Draft<Ramp>, slope: number, records: RecordReader): void {
  validateSlope(slope);
  const { flights, gradient, baseElevation, topElevation } = getWalkwayLayout(draft, records);
  const rise = topElevation - baseElevation;
  const flight = flights[flights.length - 1];
  const endDistance = flight.endDistance + rise / (slope / 100) - rise / gradient;
  validateRangeLength({ ...flight, endDistance }, MINIMUM_RUN_LENGTH_MM);
  if (endDistance >= FULL_TURN * (findArc(flight.curve)?.radius ?? Infinity)) {
    throw createCirculationError(
      'arcTooLong',
      `slope ${slope} needs an arc of more than a full turn`,
    );
  }
  const curves = getPathCurves(draft.path);
  const lastCurve = curves[curves.length - 1];
  const length = (getCurveLength(lastCurve) * endDistance) / flight.endDistance;
  draft.path = convertCurvesToPath([...curves.slice(0, -1), sliceCurve(lastCurve, 0, length)]);
}
