import { createHostedRailing, createOrExtendRailing } from '#features/elements/application';
import {
  createRailingDraft,
  findNearestSide,
  getRailingRegions,
  getWalkwayLayout,
} from '#features/elements/domain';
import { convertCurvesToPath } from '#shared/domain/geometry';
import { drawRegions } from '../../../domain';
import { commitFigure, type CurveCommandFactory } from '../../machines/figure/commitFigure';
import { getModeShape, SHAPE_MODES } from '../../machines/figure/shapeModes';
import { startFigureTool } from '../../machines/figure/startFigureTool';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { pickElement } from '../../pickElement';
import type { RunningTool, ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

export const RAILING_TOOL: ToolBehaviour = {
  start: startRailingPath,
  modes: [...SHAPE_MODES, { id: 'onWalkway', start: startHostedRailing }],
  createDraft: createRailingDraft,
};

function startRailingPath(host: ToolHost): RunningTool {
  const createCommand: CurveCommandFactory = curves =>
    createOrExtendRailing({ ...host.getDraft('railing'), path: convertCurvesToPath(curves) });
  return startFigureTool(host, {
    getShape: () => getModeShape(host),
    placeFigure: figure => commitFigure(host, figure, createCommand),
    createPreviewCommand: createCommand,
  });
}

function startHostedRailing(host: ToolHost): RunningTool {
  const { model } = host.editor;
  return startPlacementTool(host, {
    promptKey: 'stairs:prompts.side',
    hasSolids: true,
    findPlacement: pointer => {
      const walkway = pickElement(host, pointer, ['stair', 'ramp']);
      if (!walkway) {
        return undefined;
      }
      const side = findNearestSide(getWalkwayLayout(walkway, model), pointer.point);
      const railing = { ...host.getDraft('railing'), hostId: walkway.id, side };
      return {
        command: createHostedRailing(railing),
        drawPreview: () => drawRegions(getRailingRegions(railing, model)),
      };
    },
  });
}
