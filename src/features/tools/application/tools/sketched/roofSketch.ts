import memoizeOne from 'memoize-one';
import { getRoofFaces } from '#features/elements/domain';
import type { Command, FootprintRoof, RecordReader } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { ignoreRuleError } from '#shared/domain/errors';
import { drawRegions, updateEdge, type SketchEdge, type SketchEdges } from '../../../domain';
import { createEdgeEditors, findTappedEdge } from '../../machines/sketch/edgeEditors';
import { getLoopResult } from '../../machines/sketch/getLoopResult';
import type { EdgeEditor, SketchTool } from '../../machines/sketch/SketchTool';
import type { ToolHost } from '../../ToolHost';
import { addBuildingOutline } from './addBuildingOutline';
import { listRoofEdgeValues } from './listRoofEdgeValues';
import { readRoofSketch, type RoofSketchEdge } from './readRoofSketch';

/** Configures the sketch of a footprint roof. `createCommand` gets it with the new edges. */
export function createRoofSketch(
  host: ToolHost,
  getTemplate: () => FootprintRoof,
  createCommand: (roof: FootprintRoof, edges: SketchEdges) => Command<unknown>,
): SketchTool {
  const readSketch = memoizeOne(readRoofSketch);
  const getResult = memoizeOne((edges: SketchEdges, template: FootprintRoof) => {
    const { roof } = readSketch(edges, template);
    const overlay = drawRoofFaces(roof, host.editor.model);
    return { ...getLoopResult(edges, () => createCommand(roof, edges)), overlay };
  });

  function createToggle(
    promptKey: string,
    getFields: (values: Pick<RoofSketchEdge, 'slope' | 'overhang'>) => Partial<SketchEdge>,
  ): EdgeEditor {
    return {
      promptKey,
      applyPointer: (edges, pointer) => {
        const edge = findTappedEdge(edges, pointer);
        const { roof, roofEdges } = readSketch(edges, getTemplate());
        const values = roofEdges.find(other => other.edge === edge) ?? { ...roof, ...edge };
        return edge && updateEdge(edges, edge, getFields(values));
      },
    };
  }

  const slope = createToggle('tools:prompts.roofSlope', values => ({
    slope: values.slope === null ? getTemplate().slope : null,
  }));
  const overhang = createToggle('tools:prompts.roofOverhang', values => ({
    overhang: values.overhang === 0 ? getTemplate().overhang : 0,
  }));
  const buildingOutline: EdgeEditor = {
    promptKey: slope.promptKey,
    emptyPromptKey: 'tools:prompts.buildingOutline',
    applyPointer: (edges, pointer) =>
      slope.applyPointer(edges, pointer) ?? addBuildingOutline(host, edges, pointer),
  };
  return {
    editors: { ...createEdgeEditors(host, true), slope, overhang, buildingOutline },
    getResult: edges => getResult(edges, getTemplate()),
    listValues: edges =>
      listRoofEdgeValues(host, edges, readSketch(edges, getTemplate()).roofEdges),
  };
}

function drawRoofFaces(roof: FootprintRoof, records: RecordReader): Primitive[] {
  const faces = ignoreRuleError(() => getRoofFaces(roof, records)) ?? [];
  return drawRegions(
    faces.map(face => face.region),
    'muted',
  );
}
