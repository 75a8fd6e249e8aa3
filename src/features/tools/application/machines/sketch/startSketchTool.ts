import { drawCurves, drawPoint } from '../../../domain';
import type { RunningTool, ToolPresentation } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { getModeShape } from '../figure/shapeModes';
import { startFigureTool } from '../figure/startFigureTool';
import { runMachine } from '../runMachine';
import { SketchHistory } from './SketchHistory';
import { sketchMachine, type SketchContext, type SketchTool } from './sketchMachine';

export function startSketchTool(host: ToolHost, tool: SketchTool): RunningTool {
  const sketch = new SketchHistory();
  const figureTool = startFigureTool(host, {
    getShape: () => getModeShape(host),
    getSnapOptions: () => ({
      extraLines: sketch.listCurves().map(curve => ({ kind: 'edge', curve })),
    }),
    placeFigure: figure => sketch.addFigure(figure),
  });
  return runMachine(sketchMachine, { host, tool, sketch, figureTool }, ({ context }) =>
    presentSketch(context),
  );
}

function presentSketch({ host, sketch, figureTool, faultPoints }: SketchContext): ToolPresentation {
  const figure = figureTool.getPresentation();
  const hasFigures = sketch.figures.length > 0;
  return {
    ...figure,
    promptKey: hasFigures && !figure.canCancel ? 'tools:prompts.finishSketch' : figure.promptKey,
    overlay: [
      ...drawCurves(sketch.listCurves()),
      ...faultPoints.map(point => drawPoint(point, host.getEnvironment().mmPerPoint, 'error')),
      ...(figure.overlay ?? []),
    ],
    canCancel: figure.canCancel || hasFigures,
    canFinish: hasFigures,
    canUndo: figure.canUndo || sketch.canUndo,
    canRedo: sketch.canRedo,
  };
}
