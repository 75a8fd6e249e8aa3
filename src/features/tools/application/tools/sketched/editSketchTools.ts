import { getFootprintEdges, validateSketch, type Slab } from '#features/elements/domain';
import type { Command, FootprintRoof } from '#features/model/domain';
import { getLoopCurves } from '#shared/domain/geometry';
import { findSketchedElement, type ToolId } from '../../../domain';
import { SKETCH_MODES } from '../../machines/sketch/edgeEditors';
import { startSketchTool } from '../../machines/sketch/startSketchTool';
import { pickElement } from '../../pickElement';
import { listSelectedEntries } from '../../select/selectionQueries';
import type { RunningTool, ToolBehaviour, ToolMode } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { createRoofSketch } from './roofSketch';
import { createSlabSketch } from './slabSketch';

type SketchedElement = Slab | FootprintRoof;

export const EDIT_SKETCH_TOOL = createEditTool(
  'editSketch',
  ['floor', 'ceiling', 'roof'],
  [{ id: 'moveEdge' }, ...SKETCH_MODES.filter(mode => mode.id !== 'moveEdge')],
);

export const ROOF_EDGES_TOOL = createEditTool(
  'roofEdges',
  ['roof'],
  [{ id: 'slope' }, { id: 'overhang' }],
);

/** The tool edits the selected element. Without one, it restarts once the user has tapped one. */
function createEditTool(
  toolId: ToolId,
  categories: readonly SketchedElement['category'][],
  modes: readonly ToolMode[],
): ToolBehaviour {
  const findElement = (host: ToolHost): SketchedElement | undefined => {
    const element = findSketchedElement(listSelectedEntries(host));
    return element && categories.includes(element.category) ? element : undefined;
  };
  const startPicking = (host: ToolHost): RunningTool => ({
    getPresentation: () => ({ promptKey: `tools:prompts.${toolId}` }),
    sendEvent: event => {
      const element = event.type === 'up' && pickElement(host, event.pointer, categories);
      if (element) {
        host.editor.setSelection([element.id]);
        host.activateTool(toolId);
      }
    },
  });
  return {
    shouldKeepSelection: true,
    modes,
    start: host => {
      const element = findElement(host);
      return element
        ? restartOnChange(host, toolId, startEditing(host, element))
        : startPicking(host);
    },
  };
}

/** A sketch without edits of its own follows an undo or a change of the element's properties. */
function restartOnChange(host: ToolHost, toolId: ToolId, tool: RunningTool): RunningTool {
  return {
    ...tool,
    sendEvent: event => {
      if (event.type === 'modelChanged' && !tool.getPresentation().canCancel) {
        host.activateTool(toolId);
      } else {
        tool.sendEvent(event);
      }
    },
  };
}

function startEditing(host: ToolHost, element: SketchedElement): RunningTool {
  const onCommit = (): void => host.activateTool('select');
  if (element.category === 'roof') {
    const initialEdges = getFootprintEdges(element).flat();
    const tool = createRoofSketch(
      host,
      () => element,
      ({ id, boundary, slopes, overhangs, shouldTrimEaves }) =>
        updateSketch({
          id,
          boundary,
          slopes,
          overhangs,
          ...(shouldTrimEaves && { shouldTrimEaves }),
        }),
    );
    return startSketchTool(host, { ...tool, initialEdges, onCommit });
  }
  const initialEdges = element.boundary.flatMap(getLoopCurves);
  const tool = createSlabSketch(
    host,
    () => element,
    ({ id, boundary }) => updateSketch({ id, boundary }),
  );
  return startSketchTool(host, { ...tool, initialEdges, onCommit });
}

/** Keeps the properties that were edited during the sketch. Does nothing if the element is gone. */
function updateSketch(
  fields: Pick<FootprintRoof, 'id' | 'boundary'> &
    Partial<Pick<FootprintRoof, 'slopes' | 'overhangs' | 'shouldTrimEaves'>>,
): Command {
  return ({ model, putRecord }) => {
    validateSketch(fields.boundary);
    const element = model.findRecord('elements', fields.id);
    if (element) {
      putRecord('elements', { ...element, ...fields });
    }
  };
}
