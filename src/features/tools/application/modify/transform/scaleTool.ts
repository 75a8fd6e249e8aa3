import { transformRecords } from '#features/editor/application';
import { createScaling, getDistance2, roundToStep } from '#shared/domain/geometry';
import { createToolError } from '../../../domain';
import type { ToolBehaviour } from '../../Tool';
import { requirePlanarSelection } from '../requireSelection';
import type { PivotInput, PivotValue } from './PivotTool';
import { createPivotContext, startPivotTool } from './startPivotTool';

const FACTOR_STEP = 0.05;

export const SCALE_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  start: requirePlanarSelection((host, ids) => {
    const context = createPivotContext(host, {
      startPromptKey: 'tools:prompts.scaleStart',
      endPromptKey: 'tools:prompts.scaleEnd',
      getDefaultAmount: () => 1,
      measureAmount: (centre, start, end) =>
        getDistance2(centre, end) / getDistance2(centre, start),
      roundAmount: factor => Math.max(FACTOR_STEP, roundToStep(factor, FACTOR_STEP)),
      listValues: listScaleValues,
      createEdit: ({ centre, amount }) => {
        const plan = createScaling(centre, amount);
        return { command: transformRecords(ids, { plan, offsetZ: 0 }), ids, transforms: [plan] };
      },
    });
    return startPivotTool(context, ids);
  }),
};

/** Returns the factor, and the new distance of the reference point from the centre. */
function listScaleValues(input: PivotInput): PivotValue[] {
  const { centre, start, amount } = input;
  const factorValue: PivotValue = {
    key: 'factor',
    kind: 'number',
    labelKey: 'tools:values.factor',
    value: amount,
    applyValue: factor => replaceFactor(input, factor),
  };
  if (!start) {
    return [factorValue];
  }
  const referenceLength = getDistance2(centre, start);
  const lengthValue: PivotValue = {
    key: 'length',
    kind: 'length',
    labelKey: 'tools:values.length',
    value: amount * referenceLength,
    applyValue: length => replaceFactor(input, length / referenceLength),
  };
  return [factorValue, lengthValue];
}

function replaceFactor(input: PivotInput, factor: number): PivotInput {
  if (factor <= 0) {
    throw createToolError('factorNotPositive', `factor must be greater than 0, received ${factor}`);
  }
  return { ...input, amount: factor };
}
