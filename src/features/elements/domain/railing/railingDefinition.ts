import { getLevelElevation } from '#features/model/domain';
import type { ModelReader, Railing, RecordReader } from '#features/model/domain';
import {
  calculateBounds3,
  expandBounds2,
  extrudeBounds,
  getPathCurves,
  isClosedPath,
  isPlanFrame,
  isReflection,
  transformPath,
  type Bounds3,
} from '#shared/domain/geometry';
import { createCirculationError, validateLength } from '../circulation/circulationErrors';
import { CIRCULATION_LENGTH_RANGES, readCirculationType } from '../circulation/circulationFamilies';
import { getPathHandles } from '../circulation/getPathHandles';
import { validatePath } from '../circulation/validatePath';
import type { ElementDefinition } from '../ElementDefinition';
import { getBoundsIfValid } from '../roof/getBoundsIfValid';
import { OPPOSITE_LINES } from '../walkway/locationLines';
import { getWalkway } from '../walkway/walkwayOpenings';
import { buildRailingSolids } from './buildRailingSolids';
import { buildRailingSymbol, getRailingRegions, isRailingNearCut } from './buildRailingSymbol';
import { getHeightHandles } from './getHeightHandles';
import { listRailingSpans } from './listRailingSpans';
import { findRailingCurve, setRailingCurve } from './railingCurves';
import { RAILING_PARAMETERS } from './railingParameters';
import { listRuns } from './RailingSpan';

const MAXIMUM_TURN_DEGREES = 165;

export const railingDefinition: ElementDefinition<Railing> = {
  labelKey: 'elements:categories.railing',
  parameters: RAILING_PARAMETERS,
  validate: validateRailing,
  getBounds: (railing, records) => getBoundsIfValid(() => getRailingBounds(railing, records)),
  getHostId: railing => railing.hostId,
  getCurve: findRailingCurve,
  setCurve: setRailingCurve,
  getPlanRegions: getRailingRegions,
  buildPlanSymbol: buildRailingSymbol,
  buildPlanSolids: (railing, context) => (isRailingNearCut(railing, context) ? [] : undefined),
  buildSolids: (railing, { model }) =>
    buildRailingSolids(
      listRailingSpans(railing, model),
      railing.height,
      readCirculationType(model, railing.typeId),
    ),
  getPinnedPoints: (railing, records) => listRuns(listRailingSpans(railing, records)).flat(),
  getReferences: (railing, model) =>
    listRailingSpans(railing, model).map(({ curve }, index) => ({
      feature: `span:${index}`,
      kind: 'centreLine',
      curve,
    })),
  getHandles: (railing, model, viewFrame) =>
    isPlanFrame(viewFrame)
      ? getPathHandles(railing.path, getLevelElevation(model, railing.levelId))
      : getHeightHandles(railing, model),
  transform: (draft, { plan, offsetZ }, { transformedIds }) => {
    if (draft.hostId === null) {
      draft.path = transformPath(plan, draft.path);
      draft.baseOffset += offsetZ;
    } else if (!transformedIds.has(draft.hostId)) {
      throw createCirculationError(
        'railingFollowsHost',
        `railing "${draft.id}" cannot be transformed without host "${draft.hostId}"`,
      );
    } else if (isReflection(plan)) {
      draft.side = OPPOSITE_LINES[draft.side];
    }
  },
  updateFromDependencies: (railing, transaction) => {
    const host =
      railing.hostId !== null && transaction.model.findRecord('elements', railing.hostId);
    if (host) {
      transaction.updateRecord('elements', railing, draft => {
        draft.levelId = host.levelId;
      });
    }
  },
};

function getRailingBounds(railing: Railing, records: RecordReader): Bounds3 {
  const spans = listRailingSpans(railing, records);
  const bounds = calculateBounds3(listRuns(spans).flat());
  return extrudeBounds(
    expandBounds2(bounds, CIRCULATION_LENGTH_RANGES.postSize.maximum),
    spans[0]?.steps?.baseElevation ?? bounds.minZ,
    bounds.maxZ + railing.height,
  );
}

function validateRailing({ id, path, hostId, side, height }: Railing, model: ModelReader): void {
  validateLength('height', height);
  if (hostId === null) {
    const curves = getPathCurves(path);
    validatePath(isClosedPath(path) ? [...curves, curves[0]] : curves, MAXIMUM_TURN_DEGREES);
    return;
  }
  const isSideOccupied = model
    .listDependents(getWalkway(model, hostId).id)
    .some(
      ({ table, record }) =>
        table === 'elements' &&
        record.category === 'railing' &&
        record.id !== id &&
        record.side === side,
    );
  if (isSideOccupied) {
    throw createCirculationError(
      'railingAlreadyPlaced',
      `side "${side}" of host "${hostId}" already has a railing`,
    );
  }
}
