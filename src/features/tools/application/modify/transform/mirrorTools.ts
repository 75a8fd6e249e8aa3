import { copyRecords, transformRecords } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { createReflection, type Curve } from '#shared/domain/geometry';
import { SINGLE_LINE_SHAPE, type Shape } from '../../../domain';
import { startFigureTool } from '../../machines/figure/startFigureTool';
import { startStageTool } from '../../machines/stage/startStageTool';
import type { ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { drawPickedLine, listLinePicks } from '../linePicks';
import { findSceneCommand, previewEdit, type PendingEdit } from '../previewEdit';
import { requirePlanarSelection } from '../requireSelection';
import { createLineEditTool } from './createLineEditTool';

const AXIS_SHAPE: Shape = {
  ...SINGLE_LINE_SHAPE,
  promptKeys: ['tools:prompts.axisStart', 'tools:prompts.axisEnd'],
};

export const PICKED_MIRROR_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  modes: [{ id: 'withCopy' }, { id: 'withoutCopy' }],
  start: requirePlanarSelection((host, ids) =>
    startStageTool({
      getPresentation: () => ({ promptKey: 'tools:prompts.pickAxis' }),
      findTransition: pointer => {
        const axis = listLinePicks(host, pointer).find(({ curve }) => !curve.bulge);
        if (!axis) {
          return undefined;
        }
        const edit = createMirrorEdit(host, ids, axis.curve);
        return {
          getPreview: () => ({
            overlay: [...previewEdit(host, edit).overlay, drawPickedLine(axis)],
            previewCommand: findSceneCommand(host, edit),
          }),
          commit: () => {
            host.commitCommand(edit.command);
            return undefined;
          },
        };
      },
    }),
  ),
};

export const DRAWN_MIRROR_TOOL: ToolBehaviour = {
  ...PICKED_MIRROR_TOOL,
  start: requirePlanarSelection((host, ids) => {
    const createEdit = (axis: Curve): PendingEdit => createMirrorEdit(host, ids, axis);
    return startFigureTool(host, createLineEditTool(host, AXIS_SHAPE, createEdit));
  }),
};

function createMirrorEdit(host: ToolHost, ids: readonly Id[], { start, end }: Curve): PendingEdit {
  const plan = createReflection(start, end);
  const createCommand = host.getModeId() === 'withCopy' ? copyRecords : transformRecords;
  return { command: createCommand(ids, { plan, offsetZ: 0 }), ids, transforms: [plan] };
}
