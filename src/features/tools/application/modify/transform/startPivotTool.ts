import type { Id } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { isSamePoint2, type Point2 } from '#shared/domain/geometry';
import {
  DIMENSION_OFFSET,
  drawBadge,
  drawCurves,
  findOutlineCentre,
  getToleranceMm,
} from '../../../domain';
import type { EditableValue, Snap, SnapName } from '../../../domain';
import { applyTypedValue } from '../../machines/applyTypedValue';
import { LastEdit } from '../../machines/stage/LastEdit';
import type { Stage, Transition } from '../../machines/stage/Stage';
import { startStageTool } from '../../machines/stage/startStageTool';
import { drawPointerSnap, listEnabledSnapKinds, snapPointer } from '../../snapPointer';
import type { RunningTool, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { findSceneCommand, previewEdit } from '../previewEdit';
import type { PivotInput, PivotTool } from './PivotTool';

const AIMED_SNAP_NAMES: readonly SnapName[] = [
  'endpoint',
  'midpoint',
  'intersection',
  'perpendicular',
  'rightAngle',
];

interface PivotContext {
  readonly host: ToolHost;
  readonly tool: PivotTool;
  readonly lastEdit: LastEdit<PivotInput>;
}

export function createPivotContext(host: ToolHost, tool: PivotTool): PivotContext {
  const lastEdit = new LastEdit<PivotInput>(host, {
    createCommand: input => tool.createEdit(input).command,
    listValues: input => listCanvasValues(host, tool, input),
  });
  return { host, tool, lastEdit };
}

/** The centre starts in the middle of the records. It can be dragged, or tapped and then placed. */
export function startPivotTool(context: PivotContext, ids: readonly Id[]): RunningTool {
  const centre = findOutlineCentre(ids.map(id => context.host.view.getRecordOutline(id)));
  return startStageTool(centre ? createPivotStage(context, centre) : createCentreStage(context));
}

function createPivotStage(context: PivotContext, centre: Point2, start?: Snap): Stage {
  const { host, tool, lastEdit } = context;
  const listBarValues = (): EditableValue<PivotInput>[] =>
    tool
      .listValues({ centre, start: start?.point, amount: tool.getDefaultAmount() })
      .map(value => ({ ...value, position: null }));
  return {
    getPresentation: () => ({
      promptKey: start ? tool.endPromptKey : tool.startPromptKey,
      overlay: drawPivot(host, centre, start ? [start] : []),
      values: [...(start ? [] : lastEdit.listValues()), ...listBarValues()],
      canCancel: start !== undefined,
    }),
    findTransition: pointer =>
      start
        ? createEndTransition(context, centre, start, pointer)
        : findFirstTransition(context, centre, pointer),
    applyValue: event => {
      lastEdit.applyValue(event);
      const input = applyTypedValue(host, listBarValues(), event);
      return input && lastEdit.commitInput(input) ? createPivotStage(context, centre) : undefined;
    },
    cancel: () => createPivotStage(context, centre),
  };
}

function createPlacedCentreStage(context: PivotContext, centre: Point2): Stage {
  const { host, tool, lastEdit } = context;
  const stage = createPivotStage(context, centre);
  const promptKey = tool.defaultPromptKey;
  if (!promptKey) {
    return stage;
  }
  const getInput = (): PivotInput => ({ centre, amount: tool.getDefaultAmount() });
  return {
    ...stage,
    getPresentation: () => ({
      ...stage.getPresentation(),
      promptKey,
      overlay: [
        ...previewEdit(host, tool.createEdit(getInput())).overlay,
        ...drawPivot(host, centre, []),
      ],
      canFinish: true,
    }),
    // A hovering pointer would replace the preview.
    findTransition: pointer =>
      pointer.phase === 'hover' ? undefined : stage.findTransition(pointer),
    complete: () => (lastEdit.commitInput(getInput()) ? stage : undefined),
  };
}

function createCentreStage(context: PivotContext, previousCentre?: Point2): Stage {
  return {
    getPresentation: () => ({
      promptKey: 'tools:prompts.centre',
      canCancel: previousCentre !== undefined,
    }),
    findTransition: pointer => createCentreTransition(context, pointer),
    cancel: previousCentre && (() => createPivotStage(context, previousCentre)),
  };
}

function findFirstTransition(
  context: PivotContext,
  centre: Point2,
  pointer: ToolPointer,
): Transition | undefined {
  const { host } = context;
  if (isSamePoint2(pointer.downPoint, centre, getToleranceMm('handle', pointer))) {
    return pointer.isDrag
      ? createCentreTransition(context, pointer)
      : { commit: () => createCentreStage(context, centre) };
  }
  const start = snapPointer(host, { ...pointer, point: pointer.downPoint }, { anchor: centre });
  return pointer.isDrag
    ? createEndTransition(context, centre, start, pointer)
    : {
        getPreview: () => ({
          overlay: [...drawPivot(host, centre, [start]), ...drawPointerSnap(host, start)],
        }),
        commit: () => createPivotStage(context, centre, start),
      };
}

function createCentreTransition(context: PivotContext, pointer: ToolPointer): Transition {
  const { host } = context;
  const snap = snapPointer(host, pointer);
  return {
    getPreview: () => ({
      overlay: [...drawPivot(host, snap.point, []), ...drawPointerSnap(host, snap)],
    }),
    commit: () => createPlacedCentreStage(context, snap.point),
  };
}

function createEndTransition(
  context: PivotContext,
  centre: Point2,
  start: Snap,
  pointer: ToolPointer,
): Transition | undefined {
  const { host, tool, lastEdit } = context;
  const end = snapPointer(host, pointer, { anchor: centre });
  if (isSamePoint2(start.point, centre) || isSamePoint2(end.point, centre)) {
    return undefined;
  }
  const amount = tool.measureAmount(centre, start.point, end.point);
  const isExact =
    listEnabledSnapKinds(host).length === 0 ||
    [start, end].every(({ causes }) => causes.some(({ name }) => AIMED_SNAP_NAMES.includes(name)));
  const input = { centre, start: start.point, amount: isExact ? amount : tool.roundAmount(amount) };
  return {
    getPreview: () => {
      const edit = tool.createEdit(input);
      return {
        overlay: [
          ...previewEdit(host, edit).overlay,
          ...drawPivot(host, centre, [start, end]),
          ...drawPointerSnap(host, end),
        ],
        values: listCanvasValues(host, tool, input),
        previewCommand: findSceneCommand(host, edit),
      };
    },
    commit: () => (lastEdit.commitInput(input) ? createPivotStage(context, centre) : undefined),
  };
}

function listCanvasValues(
  host: ToolHost,
  tool: PivotTool,
  input: PivotInput,
): EditableValue<PivotInput>[] {
  const { x, y } = input.centre;
  const position = { x, y: y - DIMENSION_OFFSET * host.getEnvironment().mmPerPoint };
  return tool.listValues(input).map(value => ({ ...value, position }));
}

function drawPivot(host: ToolHost, centre: Point2, rayEnds: readonly Snap[]): Primitive[] {
  const rays = rayEnds.map(({ point }) => ({ start: centre, end: point }));
  return [
    ...drawCurves(rays, 'snap'),
    ...drawBadge('crosshair', centre, host.getEnvironment().mmPerPoint),
  ];
}
