import { createBeam } from '#features/elements/application';
import { createBeamDraft, readProfile } from '#features/elements/domain';
import { getFamilyType } from '#features/model/domain';
import type { ToolBehaviour } from '../../Tool';
import { startBandTool } from './startBandTool';

export const BEAM_TOOL: ToolBehaviour = {
  createDraft: createBeamDraft,
  modes: [{ id: 'line' }, { id: 'rectangle' }],
  start: host =>
    startBandTool(host, {
      createCommand: ({ start, end }) =>
        createBeam({ ...host.getDraft('beam'), baseLine: [start, end] }),
      getWidth: () => {
        const { model } = host.editor;
        return readProfile(getFamilyType(model, host.getDraft('beam').typeId), model).width;
      },
    }),
};
