import { drawCurves, drawPoint } from '../../../domain';
import type { RunningTool, ToolPresentation } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { runMachine } from '../runMachine';
import { SketchHistory } from './SketchHistory';
import { sketchMachine, type SketchContext } from './sketchMachine';
import type { SketchTool } from './SketchTool';
import { startSketchInput } from './startSketchInput';

export function startSketchTool(host: ToolHost, tool: SketchTool): RunningTool {
  const sketch = new SketchHistory(tool.initialEdges);
  const inputTool = startSketchInput(host, tool, sketch);
  const runningTool = runMachine(sketchMachine, { host, tool, sketch, inputTool }, ({ context }) =>
    presentSketch(context),
  );
  return { ...runningTool, hasUnfinishedSketch: () => sketch.isEdited };
}

function presentSketch(context: SketchContext): ToolPresentation {
  const { host, tool, sketch, inputTool, faultPoints } = context;
  const input = inputTool.getPresentation();
  const modeId = host.getModeId();
  const hasEdges = sketch.edges.length > 0;
  const isIdle = hasEdges && !input.canCancel;
  const isDrawing = !modeId || !tool.editors[modeId];
  const result = hasEdges ? tool.getResult(sketch.edges) : undefined;
  const { finishPromptKey = 'tools:prompts.finishSketch' } = tool;
  return {
    ...input,
    promptKey: isIdle && isDrawing ? finishPromptKey : input.promptKey,
    overlay: [
      ...(result?.overlay ?? []),
      ...drawCurves(sketch.edges),
      ...faultPoints.map(point => drawPoint(point, host.getEnvironment().mmPerPoint, 'error')),
      ...(input.overlay ?? []),
    ],
    values: [...(input.values ?? []), ...((isIdle && tool.listValues?.(sketch.edges)) || [])],
    previewCommand: result?.faultPoints.length === 0 ? result.command : undefined,
    canCancel: input.canCancel || sketch.isEdited,
    canFinish: hasEdges,
    canUndo: input.canUndo || sketch.canUndo,
    canRedo: sketch.canRedo,
  };
}
