import { getWallLayout } from '#features/elements/domain';
import type { Command, Wall } from '#features/model/domain';
import { createTracedWall } from '#features/underlays/application';
import {
  chooseWallLine,
  extendAlongLayer,
  findDrawnNib,
  findOtherFace,
  listCollinearDistances,
  listShownUnderlays,
  searchViewLines,
  type UnderlayLine,
} from '#features/underlays/domain';
import type { Primitive } from '#shared/domain/display-list';
import {
  addScaled2,
  createBandRegion,
  getCurveLength,
  getCurvePoint,
  projectOntoCurve,
  sliceCurve,
  type Curve,
  type Point2,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { drawCurves, drawRegions, getToleranceMm } from '../../../domain';
import type { Transition } from '../../machines/stage/Stage';
import { startStageTool } from '../../machines/stage/startStageTool';
import type { ToolMode, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { createDrawnWallReader, createWallAsDrawn, type DrawnWallReader } from './drawnWalls';

/** In screen points. The label is beside the finger, because the magnifier is above it. */
const LABEL_OFFSET = { x: 36, y: 0 };
const LABEL_SIZE = 13;

/** The mode of the wall tool in which each contact on a line of an underlay makes a wall. */
export const TRACE_WALLS_MODE: ToolMode = {
  id: 'trace',
  isAvailable: ({ editor, view }) =>
    listShownUnderlays(editor.model, view.getView()).some(({ kind }) => kind !== 'image'),
  start: host => {
    const readDrawnWall = createDrawnWallReader(host);
    return startStageTool({
      getPresentation: () => ({ promptKey: 'underlays:prompts.trace' }),
      findTransition: pointer => findTraceTransition(host, pointer, readDrawnWall),
    });
  },
};

function findTraceTransition(
  host: ToolHost,
  pointer: ToolPointer,
  readDrawnWall: DrawnWallReader,
): Transition | undefined {
  const { model } = host.editor;
  const lines = listLinesAt(host, pointer, pointer.downPoint);
  const nib = findDrawnNib(model, lines, pointer.downPoint);
  const line = nib?.face ?? chooseWallLine(lines);
  if (!line) {
    return undefined;
  }
  const draggedLine = { ...line, curve: extendToPointer(host, line, pointer) };
  const face = { ...line, curve: extendAlongLayer(model, draggedLine) };
  const draft = host.getDraft('wall');
  // A drag to one side asks for the chosen type, whatever is drawn there.
  const draggedOffset = findDraggedOffset(face.curve, pointer);
  const otherFace =
    draggedOffset === undefined &&
    (nib?.otherFace ??
      findOtherFace(model, face, pointer.downPoint, getWallLayout(draft, model).thickness));

  if (!otherFace) {
    const wall = locateWall(draft, face.curve, draggedOffset, pointer);
    const { leftOffset, rightOffset } = getWallLayout(wall, model);
    return createTransition(
      host,
      createTracedWall(wall),
      drawBand(face.curve, leftOffset, rightOffset),
    );
  }

  const { offset } = otherFace;
  const { curve, thickness, locationLine = draft.locationLine } = readDrawnWall(face, otherFace);
  const wall = locateWall({ ...draft, locationLine }, curve, offset, pointer);
  return createTransition(host, createWallAsDrawn(host, wall, thickness, line.underlay), [
    ...drawBand(curve, Math.max(0, offset), Math.min(0, offset)),
    ...drawThicknessLabel(host, pointer.point, thickness),
  ]);
}

function createTransition(
  host: ToolHost,
  command: Command<unknown>,
  overlay: Primitive[],
): Transition {
  return {
    getPreview: () => ({ overlay, previewCommand: command }),
    commit: () => {
      host.commitCommand(command);
      return undefined;
    },
  };
}

function drawBand(curve: Curve, leftOffset: number, rightOffset: number): Primitive[] {
  return [
    ...drawRegions([createBandRegion(curve, leftOffset, rightOffset)]),
    ...drawCurves([curve], 'snap'),
  ];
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

/** `curve` is a face if `bodyOffset` tells on which side the wall lies, or else the location line. */
function locateWall(
  draft: Wall,
  curve: Curve,
  bodyOffset: number | undefined,
  pointer: ToolPointer,
): Wall {
  const wall: Wall = { ...draft, baseLine: [curve.start, curve.end], bulge: curve.bulge };
  if (bodyOffset === undefined && wall.locationLine === 'center') {
    return wall;
  }
  const isBodyLeft = (bodyOffset ?? projectOntoCurve(curve, pointer.point).leftOffset) > 0;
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

function drawThicknessLabel(host: ToolHost, point: Point2, thickness: number): Primitive[] {
  const { mmPerPoint, text } = host.getEnvironment();
  return layOutText({
    text: text.translate('underlays:drawnThickness', {
      thickness: text.formatLength(thickness),
    }),
    position: addScaled2(point, LABEL_OFFSET, mmPerPoint),
    size: LABEL_SIZE,
    scale: mmPerPoint,
    weight: 'semiBold',
  });
}
