import { listHostedIds, moveHandle } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import {
  add3,
  createTranslation,
  getDirection2,
  isSamePoint2,
  projectOntoCurve,
  subtract2,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { getToleranceMm, type SnapOptions, type ViewHandle } from '../../domain';
import { convertToModelOffset } from '../modify/translationEdits';
import type { ToolHost } from '../ToolHost';
import type { Drag } from './Drag';
import { findRecordCurve, listViewHandles } from './selectionQueries';

export function createHandleDrag(host: ToolHost, id: Id, handle: ViewHandle): Drag {
  const ignoredIds = [id, ...listHostedIds(host.editor, [id])];
  const curve = handle.axis ? undefined : findRecordCurve(host, id);
  const isRigidMove = findPositionHandle(host, id) !== undefined;
  return {
    origin: handle.point,
    getSnapOptions: (point, pointer) => ({
      ignoredIds,
      anchor: handle.point,
      axis: handle.axis,
      ...(curve && getCurveSnapOptions(curve, handle, point, getToleranceMm('snap', pointer))),
    }),
    createEdit: target => {
      const offset = subtract2(target, handle.point);
      const position = add3(handle.position, convertToModelOffset(host, offset));
      return {
        command: moveHandle({
          id,
          handleKey: handle.key,
          position,
          viewFrame: host.view.getFrame(),
        }),
        ids: [id],
        transforms: [createTranslation(isRigidMove ? offset : { x: 0, y: 0 })],
      };
    },
  };
}

/** A record's only draggable handle moves all of it, like that of a level or of a door in plan. */
export function findPositionHandle(host: ToolHost, id: Id): ViewHandle | undefined {
  const handles = listViewHandles(host, id).filter(handle => handle.kind !== 'flip');
  return handles.length === 1 ? handles[0] : undefined;
}

/**
 * An end snaps as if it were drawn from the opposite end. Near the chord, an end keeps the chord's
 * direction and a bulge handle straightens the curve.
 */
function getCurveSnapOptions(
  { start, end }: Curve,
  handle: ViewHandle,
  point: Point2,
  toleranceMm: number,
): SnapOptions {
  const isNearChord = Math.abs(projectOntoCurve({ start, end }, point).leftOffset) <= toleranceMm;
  if (handle.kind === 'bulge' && !isNearChord) {
    return {};
  }
  return {
    anchor: isSamePoint2(handle.point, start) ? end : start,
    axis: isNearChord ? getDirection2(start, end) : undefined,
    isBaseLinePreferred: true,
  };
}
