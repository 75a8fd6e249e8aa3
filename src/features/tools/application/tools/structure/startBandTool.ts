import type { Command, Id } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { createBandRegion, type Curve } from '#shared/domain/geometry';
import { drawRegions } from '../../../domain';
import { commitFigure, repeatForCurves } from '../../machines/figure/commitFigure';
import { getModeShape } from '../../machines/figure/shapeModes';
import { startFigureTool } from '../../machines/figure/startFigureTool';
import type { RunningTool } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

interface BandTool {
  createCommand(curve: Curve): Command<Id>;
  getWidth(): number;
}

/** Draws chained elements that are centred on their base lines. */
export function startBandTool(host: ToolHost, { createCommand, getWidth }: BandTool): RunningTool {
  const createFigureCommand = repeatForCurves(createCommand);
  return startFigureTool(host, {
    getShape: () => getModeShape(host),
    getSnapOptions: () => ({ isBaseLinePreferred: true }),
    placeFigure: figure => commitFigure(host, figure, createFigureCommand),
    createPreviewCommand: createFigureCommand,
    drawPreview: curves => drawBands(curves, getWidth()),
  });
}

export function drawBands(curves: readonly Curve[], width: number): Primitive[] {
  return drawRegions(curves.map(curve => createBandRegion(curve, width / 2, -width / 2)));
}
