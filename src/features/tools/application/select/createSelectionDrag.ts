import { listHostedIds } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import {
  calculateBounds2,
  expandBounds2,
  getClosestCurvePoint,
  getCurveTangent,
  getDirection2,
  getLeftNormal,
  scale2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import { findClosestPoint, getToleranceMm } from '../../domain';
import { listChangedIds } from '../modify/previewEdit';
import { createMoveEdit } from '../modify/translationEdits';
import { listUnderlayLines } from '../snapPointer';
import type { ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { findPositionHandle } from './createHandleDrag';
import type { Drag } from './Drag';
import { findRecordCurve } from './selectionQueries';

/** A move this long reveals the neighbours that follow, and is too short to be refused. */
const PROBE_DISTANCE_MM = 5;

export function createSelectionDrag(
  host: ToolHost,
  ids: readonly Id[],
  pointer: ToolPointer,
): Drag {
  const origin = findOrigin(host, ids, pointer);
  const axis = ids.length === 1 ? findAxis(host, ids[0]) : undefined;
  const direction = axis ?? getDirection2(pointer.downPoint, pointer.point);
  const stretchedIds = listChangedIds(
    host,
    createMoveEdit(host, ids, scale2(direction, PROBE_DISTANCE_MM)),
  );
  const ignoredIds = [...ids, ...listHostedIds(host.editor, ids), ...stretchedIds];
  return {
    origin,
    getSnapOptions: () => ({ ignoredIds, anchor: origin, axis }),
    createEdit: ({ x, y }) => createMoveEdit(host, ids, { x: x - origin.x, y: y - origin.y }),
  };
}

/** Returns the corner or the point of a line by which the user took hold of the selection. */
function findOrigin(host: ToolHost, ids: readonly Id[], pointer: ToolPointer): Point2 {
  const { downPoint } = pointer;
  const radius = getToleranceMm('handle', pointer);
  const curves = host.view
    .getSnapCandidates(expandBounds2(calculateBounds2([downPoint]), radius))
    .concat(listUnderlayLines(host, { ...pointer, point: downPoint }))
    .filter(({ recordId }) => ids.includes(recordId))
    .map(({ curve }) => curve);
  const corners = curves.flatMap(({ start, end }) => [start, end]);
  const linePoints = curves.map(curve => getClosestCurvePoint(curve, downPoint));
  return (
    findClosestPoint(corners, downPoint, getToleranceMm('snap', pointer)) ??
    findClosestPoint(linePoints, downPoint, radius) ??
    downPoint
  );
}

/** A straight wall or datum moves sideways, so that its joins hold. */
function findAxis(host: ToolHost, id: Id): Vector2 | undefined {
  const curve = findRecordCurve(host, id);
  return curve && !curve.bulge && isPlanView(host.view.getView())
    ? getLeftNormal(getCurveTangent(curve, 0))
    : findPositionHandle(host, id)?.axis;
}
