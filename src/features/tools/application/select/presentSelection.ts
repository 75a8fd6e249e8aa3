import { isEntryPinned } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { getCurveMidpoint, isPlanFrame, type Point2 } from '#shared/domain/geometry';
import {
  arrangeDimensions,
  drawArrowhead,
  drawBadge,
  drawHandle,
  findOutlineCentre,
} from '../../domain';
import type { DimensionContext, TemporaryDimension } from '../../domain';
import type { ToolHost } from '../ToolHost';
import { listTemporaryDimensions } from './dimensions/listTemporaryDimensions';
import {
  findRecordCurve,
  findSubjectId,
  listSelectedEntries,
  listViewHandles,
} from './selectionQueries';

export function createDimensionContext(host: ToolHost, focusPoint: Point2): DimensionContext {
  const { mmPerPoint } = host.getEnvironment();
  return { model: host.editor.model, frame: host.view.getFrame(), mmPerPoint, focusPoint };
}

/** Returns the handles, pins and temporary dimensions of the selection. */
export function presentSelection(
  host: ToolHost,
  focusPoint: Point2 | undefined,
): { overlay: Primitive[]; dimensions: TemporaryDimension[] } {
  const { mmPerPoint } = host.getEnvironment();
  const subjectId = findSubjectId(host);
  const handles = listViewHandles(host, subjectId);
  const context = createDimensionContext(host, focusPoint ?? handles[0]?.point ?? { x: 0, y: 0 });
  const dimensions = subjectId ? listTemporaryDimensions(context, subjectId) : [];
  const arrows = dimensions.flatMap(dimension => dimension.endArrows ?? []);
  const controlPoints = [...handles, ...arrows].map(control => control.point);
  return {
    overlay: [
      ...arrows.map(({ point, axis, isMoving }) =>
        drawArrowhead(point, axis, isMoving, mmPerPoint),
      ),
      ...handles.flatMap(handle => drawHandle(handle, mmPerPoint)),
      ...listPinPoints(host).flatMap(point => drawBadge('pin', point, mmPerPoint)),
    ],
    dimensions: arrangeDimensions(dimensions, controlPoints, mmPerPoint),
  };
}

function listPinPoints(host: ToolHost): Point2[] {
  return listSelectedEntries(host)
    .filter(isEntryPinned)
    .flatMap(({ record: { id } }) => {
      const centre = findOutlineCentre([host.view.getRecordOutline(id)]);
      const curve = isPlanFrame(host.view.getFrame()) ? findRecordCurve(host, id) : undefined;
      return centre && curve ? getCurveMidpoint(curve) : (centre ?? []);
    });
}
