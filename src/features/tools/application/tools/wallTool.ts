import { createVisibleWalls } from '#features/elements/application';
import { createWallDraft, getWallLayout } from '#features/elements/domain';
import { createBandRegion, type Point2 } from '#shared/domain/geometry';
import {
  createWallLineShape,
  drawRegions,
  findClosestPoint,
  fitStroke,
  getToleranceMm,
  listWallsAt,
  type JoinTarget,
} from '../../domain';
import { commitFigure, type CurveCommandFactory } from '../machines/figure/commitFigure';
import { getModeShape, SHAPE_MODES } from '../machines/figure/shapeModes';
import { startFigureTool } from '../machines/figure/startFigureTool';
import { startStrokeTool } from '../machines/startStrokeTool';
import { getEnabledLengthStep } from '../snapPointer';
import type { RunningTool, ToolBehaviour } from '../Tool';
import type { ToolHost } from '../ToolHost';
import { TRACE_WALLS_MODE } from './underlay/traceWallsMode';

export const WALL_TOOL: ToolBehaviour = {
  start: startWallFigures,
  modes: [TRACE_WALLS_MODE, ...SHAPE_MODES, { id: 'freehand', start: startFreehandWalls }],
  createDraft: createWallDraft,
};

function createWallFactory(host: ToolHost): CurveCommandFactory {
  const draft = host.getDraft('wall');
  return curves =>
    createVisibleWalls(
      curves.map(({ start, end, bulge }) => ({ ...draft, baseLine: [start, end], bulge })),
    );
}

function startWallFigures(host: ToolHost): RunningTool {
  const { model } = host.editor;
  return startFigureTool(host, {
    getShape: () => getModeShape(host, createWallLineShape(model, host.view.getView())),
    getSnapOptions: () => ({ isBaseLinePreferred: true }),
    placeFigure: figure => commitFigure(host, figure, createWallFactory(host)),
    createPreviewCommand: curves => createWallFactory(host)(curves),
    drawPreview: curves => {
      const { leftOffset, rightOffset } = getWallLayout(host.getDraft('wall'), model);
      return drawRegions(curves.map(curve => createBandRegion(curve, leftOffset, rightOffset)));
    },
  });
}

function startFreehandWalls(host: ToolHost): RunningTool {
  return startStrokeTool({
    promptKey: 'tools:prompts.freehand',
    commitStroke: (points, pointer) => {
      const curves = fitStroke(points, {
        mmPerPoint: pointer.mmPerPoint,
        lengthStep: getEnabledLengthStep(host),
        findJoinTarget: point =>
          findJoinTarget(host, point, getToleranceMm('freehandJoin', pointer)),
      });
      host.commitCommand(createWallFactory(host)(curves));
    },
  });
}

function findJoinTarget(
  host: ToolHost,
  point: Point2,
  toleranceMm: number,
): JoinTarget | undefined {
  const [position] = listWallsAt(host.editor.model, host.view.getView(), point, toleranceMm);
  return (
    position && {
      baseLine: position.layout.curve,
      endpoint: findClosestPoint(position.wall.baseLine, point, toleranceMm),
    }
  );
}
