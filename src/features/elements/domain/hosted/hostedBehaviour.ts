import type { HostedElement, ModelReader, Reference, Transaction } from '#features/model/domain';
import {
  calculateBounds2,
  extrudeBounds,
  getCurveMidpoint,
  getCurvePoint,
} from '#shared/domain/geometry';
import type { ElementDefinition } from '../ElementDefinition';
import { getHostLayout, getOpeningPlacement, getOpeningRing } from './getOpeningPlacement';
import { findRecess, getCutStrip } from './recess';
import { transformHostedElement } from './transformHostedElement';
import { validateHostedElement } from './validateHostedElement';

/** Covers the handles and sills that project from the wall's faces. */
const BOUNDS_PROJECTION_MM = 80;

export function followHost(element: HostedElement, transaction: Transaction): void {
  const host = transaction.model.findRecord('elements', element.hostWallId);
  if (!host) {
    transaction.deleteRecord(element.id);
  } else if (host.levelId !== element.levelId) {
    transaction.updateRecord('elements', element, draft => {
      draft.levelId = host.levelId;
    });
  }
}

function getHostedReferences(element: HostedElement, model: ModelReader): Reference[] {
  const host = getHostLayout(element, model);
  const { leftOffset, rightOffset } = getCutStrip(host, findRecess(element));
  const createReference = (
    feature: string,
    kind: Reference['kind'],
    offset: number,
  ): Reference => ({
    feature,
    kind,
    curve: {
      start: getCurvePoint(host.curve, element.offsetAlong + offset, rightOffset),
      end: getCurvePoint(host.curve, element.offsetAlong + offset, leftOffset),
    },
  });
  return [
    createReference('startJamb', 'jamb', -element.width / 2),
    createReference('centreLine', 'centreLine', 0),
    createReference('endJamb', 'jamb', element.width / 2),
  ];
}

/** The part of a definition that doors, windows and wall openings share. */
export const HOSTED_BEHAVIOUR: Omit<
  ElementDefinition<HostedElement>,
  'labelKey' | 'parameters' | 'getHandles'
> = {
  validate: validateHostedElement,
  updateFromDependencies: followHost,
  transform: transformHostedElement,
  getHostId: element => element.hostWallId,
  getReferences: getHostedReferences,
  getPlanRegions: (element, model) => [[getOpeningRing(getOpeningPlacement(element, model))]],
  getBounds: (element, records) => {
    const placement = getOpeningPlacement(element, records);
    const bounds = calculateBounds2(getOpeningRing(placement, BOUNDS_PROJECTION_MM));
    return extrudeBounds(bounds, placement.sillElevation, placement.headElevation);
  },
  getPinnedPoints: (element, records) => {
    const { centreLine, sillElevation } = getOpeningPlacement(element, records);
    return [{ ...getCurveMidpoint(centreLine), z: sillElevation }];
  },
};
