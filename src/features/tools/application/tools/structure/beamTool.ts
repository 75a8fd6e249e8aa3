import { createBeam, createBeamsAtGrids } from '#features/elements/application';
import { createBeamDraft, listFreeSpans, readProfile } from '#features/elements/domain';
import { getFamilyType } from '#features/model/domain';
import { startPickSetTool } from '../../machines/startPickSetTool';
import type { RunningTool, ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { drawBands, startBandTool } from './startBandTool';

export const BEAM_TOOL: ToolBehaviour = {
  createDraft: createBeamDraft,
  shouldKeepSelection: true,
  modes: [{ id: 'line' }, { id: 'rectangle' }, { id: 'atGrids', start: startAtGrids }],
  start: host =>
    startBandTool(host, {
      createCommand: ({ start, end }) =>
        createBeam({ ...host.getDraft('beam'), baseLine: [start, end] }),
      getWidth: () => getBeamWidth(host),
    }),
};

function getBeamWidth(host: ToolHost): number {
  const { model } = host.editor;
  return readProfile(getFamilyType(model, host.getDraft('beam').typeId), model).width;
}

function startAtGrids(host: ToolHost): RunningTool {
  const { model } = host.editor;
  return startPickSetTool(host, {
    promptKey: 'structure:prompts.grids',
    isPickable: id => model.findRecord('grids', id) !== undefined,
    createCommand: gridIds => createBeamsAtGrids(host.getDraft('beam'), gridIds),
    drawPreview: gridIds => {
      const grids = gridIds.map(id => model.getRecord('grids', id));
      return drawBands(listFreeSpans(model, host.getDraft('beam'), grids), getBeamWidth(host));
    },
  });
}
