import type { Id } from '#features/model/domain';
import { createPolyline, type Primitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  expandBounds2,
  getCurveDistance,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import { getToleranceMm } from '../../domain';
import {
  findHostId,
  findRecordCurve,
  getSelectedIds,
  isInViewPlane,
} from '../select/selectionQueries';
import { listUnderlayLines } from '../snapPointer';
import type { ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';

/** Reaches a line of a thick wall from any point inside it, at any zoom. */
const MINIMUM_LINE_RADIUS_MM = 150;
const PICKED_LINE_WIDTH = 3;

/** A line of the record `id`, and the point at which the user picked it. */
export interface LinePick {
  readonly id: Id;
  readonly curve: Curve;
  readonly point: Point2;
}

/** Returns the faces, centre lines, edges and datums at the pointer, the closest first. */
export function listLinePicks(host: ToolHost, pointer: ToolPointer): LinePick[] {
  const { point } = pointer;
  const radius = Math.max(getToleranceMm('handle', pointer), MINIMUM_LINE_RADIUS_MM);
  const getDistance = ({ curve }: LinePick): number => getCurveDistance(curve, point);
  return host.view
    .getSnapCandidates(expandBounds2(calculateBounds2([point]), radius))
    .concat(listUnderlayLines(host, pointer))
    .map(({ recordId, curve }) => ({ id: recordId, curve, point }))
    .filter(pick => getDistance(pick) <= radius)
    .sort((a, b) => getDistance(a) - getDistance(b));
}

/** Returns the records at the pointer that can be trimmed. An opening stands for its wall. */
export function listCurvePicks(host: ToolHost, pointer: ToolPointer): LinePick[] {
  const { point } = pointer;
  return host.view.pickRecords(point, getToleranceMm('handle', pointer)).flatMap(pickedId => {
    const id = findHostId(host, pickedId) ?? pickedId;
    const curve = findRecordCurve(host, id, point);
    return curve && isInViewPlane(host, id) ? { id, curve, point } : [];
  });
}

/** Where several records meet, a selected one is the one that the user means. */
export function choosePick(host: ToolHost, picks: readonly LinePick[]): LinePick | undefined {
  return picks.find(({ id }) => getSelectedIds(host).includes(id)) ?? picks[0];
}

export function drawPickedLine({ curve }: LinePick): Primitive {
  return createPolyline(tessellateCurve(curve), { colour: 'snap', width: PICKED_LINE_WIDTH });
}
