import type { Curve } from '#shared/domain/geometry';
import { drawCurves, type Shape } from '../../../domain';
import { commitFigure } from '../../machines/figure/commitFigure';
import type { FigureTool } from '../../machines/figure/FigureContext';
import type { ToolHost } from '../../ToolHost';
import { findSceneCommand, previewEdit, type PendingEdit } from '../previewEdit';

/** Returns a tool whose line is the input of an edit: a displacement or a mirror axis. */
export function createLineEditTool(
  host: ToolHost,
  shape: Shape,
  createEdit: (line: Curve) => PendingEdit,
): FigureTool {
  return {
    getShape: () => shape,
    placeFigure: figure => commitFigure(host, figure, ([line]) => createEdit(line).command),
    drawPreview: ([line]) => [
      ...previewEdit(host, createEdit(line)).overlay,
      ...drawCurves([line], 'snap'),
    ],
    createPreviewCommand: ([line]) => findSceneCommand(host, createEdit(line)),
  };
}
