import { drawCurves, type SketchEdges } from '../../../domain';
import type { RunningTool, ToolEvent, ToolPresentation } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { getModeShape } from '../figure/shapeModes';
import { startFigureTool } from '../figure/startFigureTool';
import type { SketchHistory } from './SketchHistory';
import type { EdgeEditor, SketchTool } from './SketchTool';

/** Changes `sketch` by drawing figures, or with the edge editor of the current mode. */
export function startSketchInput(
  host: ToolHost,
  tool: SketchTool,
  sketch: SketchHistory,
): RunningTool {
  const figureTool = startFigureTool(host, {
    getShape: () => getModeShape(host),
    getSnapOptions: () => ({ extraLines: sketch.edges.map(curve => ({ kind: 'edge', curve })) }),
    placeFigure: figure => sketch.addFigure(figure),
  });
  let previewEdges: SketchEdges | undefined;
  let hasContact = false;

  function findEditor(): EdgeEditor | undefined {
    const modeId = host.getModeId();
    return modeId ? tool.editors[modeId] : undefined;
  }

  function sendEvent(event: ToolEvent): void {
    const editor = findEditor();
    const isLifted = hasContact && event.type === 'up';
    hasContact = event.type === 'down' || (hasContact && event.type === 'move');
    previewEdges = undefined;
    if (!editor || !('pointer' in event)) {
      figureTool.sendEvent(event);
    } else if (hasContact || event.type === 'hover') {
      previewEdges = editor.applyPointer(sketch.edges, event.pointer);
    } else if (isLifted) {
      const edges = editor.applyPointer(sketch.edges, event.pointer);
      if (edges) {
        sketch.addVersion(edges);
      }
    }
  }

  function presentEditor({ promptKey, emptyPromptKey = promptKey }: EdgeEditor): ToolPresentation {
    const edges = previewEdges ?? sketch.edges;
    const addedEdges = edges.filter(edge => !sketch.edges.includes(edge));
    const removedEdges = sketch.edges.filter(edge => !edges.includes(edge));
    const overlay =
      addedEdges.length > 0 ? drawCurves(addedEdges, 'snap') : drawCurves(removedEdges, 'error');
    return {
      promptKey: sketch.edges.length > 0 ? promptKey : emptyPromptKey,
      overlay,
      canCancel: hasContact,
    };
  }

  return {
    sendEvent,
    getPresentation: () => {
      const editor = findEditor();
      return editor ? presentEditor(editor) : figureTool.getPresentation();
    },
  };
}
