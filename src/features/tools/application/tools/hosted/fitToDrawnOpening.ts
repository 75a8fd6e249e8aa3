import { insertHostedElement, provideFillingType } from '#features/elements/application';
import type { Command, HostedElement } from '#features/model/domain';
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

/** Inserts `element` with a type of its width, in place of the plain opening that tracing has cut. */
export function fillDrawnOpening(host: ToolHost, element: HostedElement): Command {
  const { text } = host.getEnvironment();
  return transaction => {
    for (const { table, record } of transaction.model.listDependents(element.hostWallId)) {
      const isReplaced =
        table === 'elements' &&
        record.category === 'opening' &&
        !record.recess &&
        Math.abs(record.offsetAlong - element.offsetAlong) < record.width / 2;
      if (isReplaced) {
        transaction.deleteRecord(record.id);
      }
    }
    const typeId =
      element.typeId && provideFillingType(element.typeId, element.width, text)(transaction);
    insertHostedElement({ ...element, typeId })(transaction);
  };
}
