import { createFootprintRoof } from '#features/elements/application';
import { createFootprintRoofDraft } from '#features/elements/domain';
import { getLevelElevation } from '#features/model/domain';
import type { FootprintRoof, ModelReader } from '#features/model/domain';
import type { SketchEdges } from '../../../domain';
import { getRoofLevelId } from '../../getWorkLevelId';
import { SKETCH_MODES } from '../../machines/sketch/edgeEditors';
import { startSketchTool } from '../../machines/sketch/startSketchTool';
import type { ToolBehaviour } from '../../Tool';
import { createRoofSketch } from './roofSketch';

export const ROOF_TOOL: ToolBehaviour = {
  createDraft: (model, levelId) => ({
    ...createFootprintRoofDraft(model, levelId),
    shouldFollowWalls: true,
  }),
  getLevelId: getRoofLevelId,
  modes: [
    { id: 'buildingOutline' },
    ...SKETCH_MODES.filter(mode => mode.id !== 'moveEdge'),
    { id: 'slope' },
    { id: 'overhang' },
  ],
  start: host =>
    startSketchTool(
      host,
      createRoofSketch(
        host,
        () => host.getDraft('roof') as FootprintRoof,
        (roof, edges) =>
          createFootprintRoof({
            ...roof,
            heightOffset: getHeightOffset(host.editor.model, roof, edges),
          }),
      ),
    ),
};

/** A roof rests on the walls that it was taken from, unless the user has set its height. */
function getHeightOffset(model: ModelReader, roof: FootprintRoof, edges: SketchEdges): number {
  const wallTops = edges.flatMap(edge => edge.wallTopElevation ?? []);
  const isDefault =
    roof.heightOffset === createFootprintRoofDraft(model, roof.levelId).heightOffset;
  return isDefault && wallTops.length > 0
    ? Math.min(...wallTops) - getLevelElevation(model, roof.levelId)
    : roof.heightOffset;
}
