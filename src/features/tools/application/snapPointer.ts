import type { PointerInput } from '#features/canvas/domain';
import type { Id } from '#features/model/domain';
import { SNAP_KINDS, type SnapKind } from '#features/settings/domain';
import type { Primitive } from '#shared/domain/display-list';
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
  pointer: Omit<PointerInput, 'phase'>,
  options: PointerSnapOptions = {},
): Snap {
  const { ignoredIds } = options;
  return findSnap({
    ...options,
    point: pointer.point,
    mmPerPoint: pointer.mmPerPoint,
    toleranceMm: Math.min(getToleranceMm('snap', pointer), MAXIMUM_SNAP_TOLERANCE_MM),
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

export function drawPointerSnap(host: ToolHost, snap: Snap | undefined): Primitive[] {
  const { mmPerPoint, text } = host.getEnvironment();
  return snap ? drawSnap(snap, mmPerPoint, text.translate) : [];
}
