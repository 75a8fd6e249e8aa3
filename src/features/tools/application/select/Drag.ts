import { add2, addScaled2, dot2, subtract2 } from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import type { Snap } from '../../domain';
import type { PendingEdit } from '../modify/previewEdit';
import { snapPointer, type PointerSnapOptions } from '../snapPointer';
import type { ToolPointer } from '../Tool';
import type { ToolHost } from '../ToolHost';

/** A handle or a selection that follows the pointer. Points are in view coordinates. */
export interface Drag {
  /** The point of the dragged records that snaps. */
  readonly origin: Point2;
  getSnapOptions(point: Point2, pointer: ToolPointer): PointerSnapOptions;
  createEdit(target: Point2): PendingEdit;
}

/** The origin keeps its offset from the pointer, so that it neither jumps nor hides below a finger. */
export function snapDrag(host: ToolHost, drag: Drag, pointer: ToolPointer): Snap {
  const point = add2(drag.origin, subtract2(pointer.point, pointer.downPoint));
  const options = drag.getSnapOptions(point, pointer);
  const snap = snapPointer(host, { ...pointer, point: projectOntoAxis(point, options) }, options);
  // The guide along a fixed axis always applies, so naming it would tell the user nothing.
  const causes = snap.causes.filter(({ name }) => !options.axis || name !== 'rightAngle');
  return { point: projectOntoAxis(snap.point, options), causes };
}

function projectOntoAxis(point: Point2, { anchor, axis }: PointerSnapOptions): Point2 {
  return anchor && axis ? addScaled2(anchor, axis, dot2(subtract2(point, anchor), axis)) : point;
}
