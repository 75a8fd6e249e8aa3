import {
  createLinearArray,
  createRadialArray,
  validateArrayCount,
} from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import {
  convertToRadians,
  createRotation,
  createTranslation,
  scale2,
  subtract2,
  type Curve,
} from '#shared/domain/geometry';
import { SINGLE_LINE_SHAPE, type Figure, type Shape } from '../../../domain';
import type { PlacedFigure } from '../../machines/figure/FigureContext';
import { startFigureTool } from '../../machines/figure/startFigureTool';
import { LastEdit } from '../../machines/stage/LastEdit';
import { listPlanarIds } from '../../select/selectionQueries';
import type { RunningTool, ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { addBarValue } from '../addBarValue';
import type { PendingEdit } from '../previewEdit';
import { requirePlanarSelection, requireSelection } from '../requireSelection';
import { convertToModelOffset } from '../translationEdits';
import { createLineEditTool } from './createLineEditTool';
import { ANGLE_PIVOT } from './rotateTool';
import { createPivotContext, startPivotTool } from './startPivotTool';

const DEFAULT_COUNT = 3;
const FULL_TURN_DEGREES = 360;
const COUNT_LABEL = { key: 'count', kind: 'number', labelKey: 'tools:values.count' } as const;

const STEP_SHAPE: Shape = {
  ...SINGLE_LINE_SHAPE,
  promptKeys: ['tools:prompts.basePoint', 'tools:prompts.arrayStep'],
};

/** The count includes the original. Changing it also corrects the array that was just made. */
export const ARRAY_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  modes: [{ id: 'linear' }, { id: 'radial', start: requirePlanarSelection(startRadialArray) }],
  hasModes: host => isPlanView(host.view.getView()) || listPlanarIds(host).length > 0,
  start: requireSelection(startLinearArray),
};

function startLinearArray(host: ToolHost, ids: readonly Id[]): RunningTool {
  let count = DEFAULT_COUNT;

  function createEdit({ start, end }: Curve): PendingEdit {
    const step = subtract2(end, start);
    return {
      command: createLinearArray({
        ids,
        count,
        step: convertToModelOffset(host, step),
        viewStep: step,
      }),
      ids,
      transforms: listCopyIndexes(count).map(index => createTranslation(scale2(step, index))),
    };
  }

  const lastEdit = new LastEdit<Figure>(host, {
    createCommand: ({ points: [start, end] }) => createEdit({ start, end }).command,
  });
  const createPlacedFigure = (figure: Figure): PlacedFigure => ({
    ...figure,
    isCurrent: () => lastEdit.findInput() === figure,
    replaceWith: newFigure =>
      lastEdit.replaceInput(newFigure) ? createPlacedFigure(newFigure) : undefined,
  });
  const tool = startFigureTool(host, {
    ...createLineEditTool(host, STEP_SHAPE, createEdit),
    placeFigure: figure => (lastEdit.commitInput(figure) ? createPlacedFigure(figure) : undefined),
  });

  function setCount(newCount: number): void {
    validateArrayCount(newCount);
    const previousCount = count;
    const figure = lastEdit.findInput();
    count = newCount;
    if (figure && !lastEdit.replaceInput(figure)) {
      count = previousCount;
    }
  }

  return addBarValue(host, tool, () => ({ ...COUNT_LABEL, value: count, applyValue: setCount }));
}

function startRadialArray(host: ToolHost, ids: readonly Id[]): RunningTool {
  let count = DEFAULT_COUNT;
  const context = createPivotContext(host, {
    ...ANGLE_PIVOT,
    defaultPromptKey: 'tools:prompts.fullCircle',
    getDefaultAmount: () => FULL_TURN_DEGREES / count,
    createEdit: ({ centre, amount }) => ({
      command: createRadialArray({ ids, count, centre, stepAngle: amount }),
      ids,
      transforms: listCopyIndexes(count).map(index =>
        createRotation(centre, convertToRadians(amount * index)),
      ),
    }),
  });

  /** An array that fills the circle still fills it with the new count. */
  function setCount(newCount: number): void {
    validateArrayCount(newCount);
    const previousCount = count;
    const input = context.lastEdit.findInput();
    count = newCount;
    if (input) {
      const isFullCircle = input.amount === FULL_TURN_DEGREES / previousCount;
      const amount = isFullCircle ? FULL_TURN_DEGREES / newCount : input.amount;
      count = context.lastEdit.replaceInput({ ...input, amount }) ? newCount : previousCount;
    }
  }

  return addBarValue(host, startPivotTool(context, ids), () => ({
    ...COUNT_LABEL,
    value: count,
    applyValue: setCount,
  }));
}

/** The original has index 0. */
function listCopyIndexes(count: number): number[] {
  return Array.from({ length: count - 1 }, (_value, index) => index + 1);
}
