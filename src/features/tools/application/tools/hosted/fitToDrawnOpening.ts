import {
  findDrawnOpening,
  findDrawnSwing,
  listShownUnderlays,
  roundDrawnLength,
  type DrawnSwing,
} from '#features/underlays/domain';
import { offsetCurve } from '#shared/domain/geometry';
import type { WallPosition } from '../../../domain';
import { listEnabledSnapKinds } from '../../snapPointer';
import type { ToolHost } from '../../ToolHost';

interface DrawnFit extends Partial<DrawnSwing> {
  readonly distanceAlong: number;
  readonly drawnWidth: number;
  readonly snapName: 'drawnOpening';
}

/** A wall of an earlier phase is not fitted to, since an opening in it is new work. */
export function fitToDrawnOpening(
  host: ToolHost,
  { wall, layout, distanceAlong }: WallPosition,
): DrawnFit | undefined {
  const records = host.editor.model;
  const view = host.view.getView();
  const isSnapping = listEnabledSnapKinds(host).includes('endpoint');
  if (!isSnapping || wall.bulge || wall.phaseCreatedId !== view.phaseId) {
    return undefined;
  }
  const centreLine = offsetCurve(layout.curve, layout.centreOffset);
  for (const underlay of listShownUnderlays(records, view)) {
    const drawnWall = { records, underlay, centreLine, thickness: layout.thickness };
    const opening = findDrawnOpening(drawnWall, distanceAlong);
    if (opening) {
      return {
        ...findDrawnSwing(drawnWall, opening),
        distanceAlong: (opening.start + opening.end) / 2,
        drawnWidth: roundDrawnLength(opening.end - opening.start, host.getEnvironment().format),
        snapName: 'drawnOpening',
      };
    }
  }
  return undefined;
}
