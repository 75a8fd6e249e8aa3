import type { PointerInput } from '#features/canvas/domain';
import type { Id } from '#features/model/domain';
import { SNAP_KINDS, type SnapKind } from '#features/settings/domain';
import { searchViewLines } from '#features/underlays/domain';
import type { SnapCandidate } from '#features/views/domain';
import type { Primitive } from '#shared/domain/display-list';
import type { Point2 } from '#shared/domain/geometry';
import {
  drawSnap,
  findSnap,
  getLengthStep,
  getToleranceMm,
  listVisibleLines,
  MAXIMUM_SNAP_TOLERANCE_MM,
} from '../domain';
import type { Snap, SnapOptions } from '../domain';
import type { ToolHost } from './ToolHost';

type SnapPointer = Omit<PointerInput, 'phase'>;

const UNDERLAY_LINE_COUNT = 12;
const DRAWN_SNAP_KINDS: readonly SnapKind[] = [
  'endpoint',
  'midpoint',
  'intersection',
  'perpendicular',
  'nearest',
];

export interface PointerSnapOptions extends SnapOptions {
  /** Records that must not attract the pointer, such as those being dragged. */
  readonly ignoredIds?: readonly Id[];
}

export function listEnabledSnapKinds(host: ToolHost): SnapKind[] {
  const { snapping, disabledSnapKinds } = host.getEnvironment().settings;
  return SNAP_KINDS.filter(kind => snapping && !disabledSnapKinds.includes(kind));
}

/** Returns the step in mm for the current zoom and units, or 0 if there is none. */
export function getEnabledLengthStep(host: ToolHost): number {
  const { mmPerPoint, format } = host.getEnvironment();
  return listEnabledSnapKinds(host).includes('lengthStep')
    ? getLengthStep(mmPerPoint, format.units)
    : 0;
}

export function snapPointer(
  host: ToolHost,
  pointer: SnapPointer,
  options: PointerSnapOptions = {},
): Snap {
  const { ignoredIds, extraLines = [] } = options;
  return findSnap({
    ...options,
    extraLines: extraLines.concat(listUnderlayLines(host, pointer, ignoredIds)),
    point: pointer.point,
    mmPerPoint: pointer.mmPerPoint,
    toleranceMm: getSnapToleranceMm(pointer),
    lengthStep: getEnabledLengthStep(host),
    enabledKinds: listEnabledSnapKinds(host),
    origin: 'levelId' in host.view.getView() ? { x: 0, y: 0 } : undefined,
    listVisibleLines: line => listVisibleLines(host.editor.model, line),
    listLines: bounds => {
      const candidates = host.view.getSnapCandidates(bounds);
      return ignoredIds
        ? candidates.filter(({ recordId }) => !ignoredIds.includes(recordId))
        : candidates;
    },
  });
}

/** Snaps only to what underlays draw. A step or a guide would falsify a point of a photo. */
export function snapToUnderlays(host: ToolHost, pointer: SnapPointer, anchor?: Point2): Snap {
  const lines = listUnderlayLines(host, pointer);
  return findSnap({
    anchor,
    point: pointer.point,
    mmPerPoint: pointer.mmPerPoint,
    toleranceMm: getSnapToleranceMm(pointer),
    lengthStep: 0,
    enabledKinds: listEnabledSnapKinds(host).filter(kind => DRAWN_SNAP_KINDS.includes(kind)),
    listVisibleLines: line => [line],
    listLines: () => lines,
  });
}

/** Returns only lines at the pointer: guides from every line of a drawing would cover the plan. */
export function listUnderlayLines(
  { editor, view }: ToolHost,
  pointer: SnapPointer,
  ignoredIds: readonly Id[] = [],
): SnapCandidate[] {
  const query = { point: pointer.point, radius: getSnapToleranceMm(pointer) };
  return searchViewLines(editor.model, view.getView(), query)
    .filter(({ underlay }) => !ignoredIds.includes(underlay.id))
    .slice(0, UNDERLAY_LINE_COUNT)
    .map(({ underlay, curve }) => ({ recordId: underlay.id, feature: '', kind: 'edge', curve }));
}

function getSnapToleranceMm(pointer: SnapPointer): number {
  return Math.min(getToleranceMm('snap', pointer), MAXIMUM_SNAP_TOLERANCE_MM);
}

export function drawPointerSnap(host: ToolHost, snap: Snap | undefined): Primitive[] {
  const { mmPerPoint, text } = host.getEnvironment();
  return snap ? drawSnap(snap, mmPerPoint, text.translate) : [];
}
