import type { ElementBase, Phase } from '#features/model/domain';
import type { ProductIndex } from './ProductIndex';
import { findPropertyValue } from './productProperties';
import type { SourceProduct } from './SourceModel';

const STATUS_SET_PATTERN = /^(Pset_\w+Common|Lintel_Element)$/;
const STATUSES = ['NEW', 'EXISTING', 'DEMOLISH', 'TEMPORARY'] as const;

type Status = (typeof STATUSES)[number];

function findStatus(product: SourceProduct | undefined): Status | undefined {
  const value = product && findPropertyValue(product, 'Status', STATUS_SET_PATTERN);
  return STATUSES.find(status => status === String(value).toUpperCase());
}

/**
 * Maps the IFC status to the first and last of `phases`. A product without one has that of its host
 * or assembly, and a hosted product neither precedes nor outlasts its host.
 */
export function getLifetime(
  product: SourceProduct,
  index: ProductIndex,
  phases: readonly Phase[],
): Pick<ElementBase, 'phaseCreatedId' | 'phaseDemolishedId'> {
  const directHost = index.findHost(product);
  const host = directHost && (index.findHost(directHost) ?? directHost);
  const hostStatus = host && (findStatus(host) ?? findStatus(index.findParent(host)) ?? 'NEW');
  const status = findStatus(product) ?? hostStatus ?? findStatus(index.findParent(product));
  const statuses = [status, hostStatus ?? status];
  const isExisting = statuses.every(value => value === 'EXISTING' || value === 'DEMOLISH');
  const isDemolished = statuses.some(value => value === 'DEMOLISH' || value === 'TEMPORARY');
  const lastPhase = phases[phases.length - 1];
  return {
    phaseCreatedId: isExisting ? phases[0].id : lastPhase.id,
    phaseDemolishedId: isDemolished ? lastPhase.id : null,
  };
}
