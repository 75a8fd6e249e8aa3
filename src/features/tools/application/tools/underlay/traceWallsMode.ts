import { getWallLayout } from '#features/elements/domain';
import type { Wall } from '#features/model/domain';
import { createTracedWall } from '#features/underlays/application';
import {
  extendAlongLayer,
  findOtherFaceOffset,
  listCollinearDistances,
  listShownUnderlays,
  searchViewLines,
  type UnderlayLine,
} from '#features/underlays/domain';
import {
  createBandRegion,
  getCurveLength,
  getCurvePoint,
  projectOntoCurve,
  sliceCurve,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';
import { drawCurves, drawRegions, getToleranceMm } from '../../../domain';
import type { Transition } from '../../machines/stage/Stage';
import { startStageTool } from '../../machines/stage/startStageTool';
import type { ToolMode, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

/** Shorter lines are jambs, ticks and the chords of splines. */
const MINIMUM_LINE_LENGTH_MM = 100;

/** The mode of the wall tool in which each contact on a line of an underlay makes a wall. */
export const TRACE_WALLS_MODE: ToolMode = {
  id: 'trace',
  isAvailable: ({ editor, view }) =>
    listShownUnderlays(editor.model, view.getView()).some(({ kind }) => kind !== 'image'),
  start: host =>
    startStageTool({
      getPresentation: () => ({ promptKey: 'underlays:prompts.trace' }),
      findTransition: pointer => findTraceTransition(host, pointer),
    }),
};

function findTraceTransition(host: ToolHost, pointer: ToolPointer): Transition | undefined {
  const line = listLinesAt(host, pointer, pointer.downPoint).find(
    ({ curve }) => getCurveLength(curve) >= MINIMUM_LINE_LENGTH_MM,
  );
  if (!line) {
    return undefined;
  }
  const { model } = host.editor;
  const curve = extendAlongLayer(model, { ...line, curve: extendToPointer(host, line, pointer) });
  const wall = locateWall(host, { ...line, curve }, pointer);
  const command = createTracedWall(wall);
  return {
    getPreview: () => {
      const { leftOffset, rightOffset } = getWallLayout(wall, model);
      const band = createBandRegion(curve, leftOffset, rightOffset);
      return {
        overlay: [...drawRegions([band]), ...drawCurves([curve], 'snap')],
        previewCommand: command,
      };
    },
    commit: () => void host.commitCommand(command),
  };
}

function listLinesAt(host: ToolHost, pointer: ToolPointer, point: Point2): UnderlayLine[] {
  const radius = getToleranceMm('handle', pointer);
  return searchViewLines(host.editor.model, host.view.getView(), { point, radius });
}

/** A drag along `line` reaches to the pointer, and over a line that continues it there. */
function extendToPointer(host: ToolHost, line: UnderlayLine, pointer: ToolPointer): Curve {
  const { curve, layerIndex } = line;
  if (!pointer.isDrag) {
    return curve;
  }
  const { distanceAlong } = projectOntoCurve(curve, pointer.point);
  const lineDistances = listLinesAt(host, pointer, getCurvePoint(curve, distanceAlong))
    .filter(other => other.layerIndex === layerIndex)
    .flatMap(other => listCollinearDistances(curve, other.curve));
  const distances = lineDistances.length > 0 ? lineDistances : [distanceAlong];
  return sliceCurve(
    curve,
    Math.min(0, ...distances),
    Math.max(getCurveLength(curve), ...distances),
  );
}

/**
 * The line is a face if the drawing has the wall's other face, or if the user drags to one side.
 * A single line takes the draft's location line.
 */
function locateWall(host: ToolHost, line: UnderlayLine, pointer: ToolPointer): Wall {
  const { model } = host.editor;
  const { start, end, bulge } = line.curve;
  const wall: Wall = { ...host.getDraft('wall'), baseLine: [start, end], bulge };
  const { thickness } = getWallLayout(wall, model);
  const bodyOffset =
    findDraggedOffset(line.curve, pointer) ??
    findOtherFaceOffset(model, line, pointer.downPoint, thickness);
  if (bodyOffset === undefined && wall.locationLine === 'center') {
    return wall;
  }
  const isBodyLeft = (bodyOffset ?? projectOntoCurve(line.curve, pointer.point).leftOffset) > 0;
  return wall.locationLine === 'finishInt'
    ? { ...wall, flip: !isBodyLeft }
    : { ...wall, locationLine: 'finishExt', flip: isBodyLeft };
}

/** Returns the pointer's offset to the left, if the drag runs more across `curve` than along it. */
function findDraggedOffset(curve: Curve, pointer: ToolPointer): number | undefined {
  const down = projectOntoCurve(curve, pointer.downPoint);
  const { leftOffset, distanceAlong } = projectOntoCurve(curve, pointer.point);
  const isAcross =
    Math.abs(leftOffset - down.leftOffset) > Math.abs(distanceAlong - down.distanceAlong);
  return pointer.isDrag && isAcross ? leftOffset : undefined;
}
