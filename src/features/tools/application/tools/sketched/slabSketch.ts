import memoizeOne from 'memoize-one';
import type { Slab } from '#features/elements/domain';
import type { Command } from '#features/model/domain';
import type { SketchEdges } from '../../../domain';
import { createEdgeEditors } from '../../machines/sketch/edgeEditors';
import { getLoopResult } from '../../machines/sketch/getLoopResult';
import type { EdgeEditor, SketchTool } from '../../machines/sketch/SketchTool';
import type { ToolHost } from '../../ToolHost';
import { addBuildingOutline } from './addBuildingOutline';

/** Configures the sketch of a floor or ceiling. `createCommand` gets it with the new boundary. */
export function createSlabSketch(
  host: ToolHost,
  getSlab: () => Slab,
  createCommand: (slab: Slab) => Command<unknown>,
): SketchTool {
  const getResult = memoizeOne((edges: SketchEdges, slab: Slab) =>
    getLoopResult(edges, boundary => createCommand({ ...slab, boundary })),
  );
  const buildingOutline: EdgeEditor = {
    promptKey: 'tools:prompts.finishSketch',
    emptyPromptKey: 'tools:prompts.buildingOutline',
    applyPointer: (edges, pointer) => addBuildingOutline(host, edges, pointer),
  };
  return {
    editors: { ...createEdgeEditors(host), buildingOutline },
    getResult: edges => getResult(edges, getSlab()),
  };
}
