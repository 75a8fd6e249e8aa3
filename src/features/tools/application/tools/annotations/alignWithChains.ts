import {
  CHAIN_SPACING,
  layOutChain,
  resolveReferences,
  type ResolvedReference,
} from '#features/annotations/domain';
import type { AnnotationOf, Id } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import {
  addScaled2,
  calculateBounds2,
  cross2,
  expandBounds2,
  getLeftNormal,
  PARALLEL_TOLERANCE,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import { getToleranceMm } from '../../../domain';
import type { ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { getHostContext } from './createAnnotationTransition';

export function findChain(
  { editor }: ToolHost,
  id: Id | undefined,
): AnnotationOf<'dimension'> | undefined {
  const annotation = id ? editor.model.findRecord('annotations', id) : undefined;
  return annotation?.kind === 'dimension' && annotation.measure === 'aligned'
    ? annotation
    : undefined;
}

/** Snaps a new chain onto the line of a parallel one, or to the standard spacing beside it. */
export function alignWithChains(
  host: ToolHost,
  pointer: ToolPointer,
  references: readonly ResolvedReference[],
): Point2 {
  const { point } = pointer;
  const context = getHostContext(host);
  const direction = layOutChain(references, point)?.direction;
  if (!direction || !host.getEnvironment().settings.snapping) {
    return point;
  }
  const spacing = CHAIN_SPACING * context.view.scale;
  const tolerance = getToleranceMm('snap', pointer);
  const offsets = host.view
    .pickRecordsInBounds(expandBounds2(calculateBounds2([point]), spacing + tolerance), 'crossing')
    .flatMap(id => findChain(host, id) ?? [])
    .flatMap(
      ({ refs, geometry }) => layOutChain(resolveReferences(context, refs), geometry[0]) ?? [],
    )
    .filter(chain => Math.abs(cross2(direction, chain.direction)) < PARALLEL_TOLERANCE)
    .flatMap(({ origin }) =>
      [-spacing, 0, spacing].map(step => cross2(direction, subtract2(origin, point)) + step),
    )
    .filter(candidate => Math.abs(candidate) <= tolerance);
  const offset = findMinimumBy(offsets, Math.abs) ?? 0;
  return addScaled2(point, getLeftNormal(direction), offset);
}
