import { drawCurves, drawPoint, type ToolValue } from '../../../domain';
import { drawPointerSnap } from '../../snapPointer';
import type { RunningTool, ToolPresentation } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { runMachine } from '../runMachine';
import type { FigureContext, FigureTool } from './FigureContext';
import { figureMachine } from './figureMachine';
import { getPreviewPoints } from './figurePoints';
import { findMissingValue, listLastValues, listPreviewValues } from './figureSteps';

export function startFigureTool(host: ToolHost, tool: FigureTool): RunningTool {
  return runMachine(figureMachine, { host, tool }, snapshot =>
    presentFigure(snapshot.context, snapshot.matches('previewing')),
  );
}

function presentFigure(context: FigureContext, hasContact: boolean): ToolPresentation {
  const { host, tool, points, cursor, figures, typedValues } = context;
  const shape = tool.getShape();
  const previewPoints = getPreviewPoints(context);
  const pickedPoints = previewPoints.slice(0, -1);
  const previewValues = listPreviewValues(context, previewPoints);
  const missingValue = findMissingValue(previewValues);
  const curves =
    pickedPoints.length > 0 && !missingValue ? shape.createCurves(previewPoints) : undefined;
  return {
    promptKey: shape.promptKeys[pickedPoints.length],
    overlay: [
      ...(curves ? (tool.drawPreview ?? drawCurves)(curves) : []),
      ...pickedPoints.map(point => drawPoint(point, host.getEnvironment().mmPerPoint)),
      ...drawPointerSnap(host, cursor?.snap),
    ],
    values: hasContact
      ? previewValues
      : combineValues(context, previewValues, curves !== undefined),
    missingValueKey: Object.keys(typedValues).length > 0 ? missingValue?.key : undefined,
    previewCommand: curves && tool.createPreviewCommand?.(curves),
    canCancel: points.length > 0 || hasContact,
    canFinish: points.length > 0 && figures.length > 0,
    canUndo: points.length > (figures.length > 0 ? 1 : 0),
  };
}

/** Until the next figure has a size, the last one has the canvas and the next is typed in the bar. */
function combineValues(
  context: FigureContext,
  previewValues: ToolValue[],
  hasPreview: boolean,
): ToolValue[] {
  const lastValues = listLastValues(context);
  if (lastValues.length === 0) {
    return previewValues;
  }
  if (hasPreview) {
    // The labels of a preview move with a hovering stylus, which therefore cannot tap them.
    const isRepeatedInBar = context.cursor?.isStylusHovering;
    return [...previewValues.map(value => ({ ...value, isRepeatedInBar })), ...lastValues];
  }
  return [
    ...lastValues,
    ...previewValues.map(value => ({ ...value, position: null, dimension: undefined })),
  ];
}
