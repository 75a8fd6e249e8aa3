import { transformRecords } from '#features/editor/application';
import {
  convertToDegrees,
  convertToRadians,
  createRotation,
  cross2,
  dot2,
  roundToStep,
  subtract2,
} from '#shared/domain/geometry';
import type { ToolBehaviour } from '../../Tool';
import { requirePlanarSelection } from '../requireSelection';
import type { PivotTool } from './PivotTool';
import { createPivotContext, startPivotTool } from './startPivotTool';

/** In degrees. */
const COARSE_STEP = 15;
const COARSE_STEP_TOLERANCE = 3;

/** The part of a `PivotTool` whose amount is a counterclockwise angle. */
export const ANGLE_PIVOT: Omit<PivotTool, 'createEdit'> = {
  startPromptKey: 'tools:prompts.rotationStart',
  endPromptKey: 'tools:prompts.rotationEnd',
  getDefaultAmount: () => 90,
  measureAmount: (centre, start, end) => {
    const [from, to] = [subtract2(start, centre), subtract2(end, centre)];
    return convertToDegrees(Math.atan2(cross2(from, to), dot2(from, to)));
  },
  roundAmount: angle => {
    const coarseAngle = roundToStep(angle, COARSE_STEP);
    return Math.abs(coarseAngle - angle) <= COARSE_STEP_TOLERANCE ? coarseAngle : Math.round(angle);
  },
  listValues: input => [
    {
      key: 'angle',
      kind: 'angle',
      labelKey: 'tools:values.angle',
      value: input.amount,
      applyValue: amount => ({ ...input, amount }),
    },
  ],
};

export const ROTATE_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  start: requirePlanarSelection((host, ids) => {
    const context = createPivotContext(host, {
      ...ANGLE_PIVOT,
      createEdit: ({ centre, amount }) => {
        const plan = createRotation(centre, convertToRadians(amount));
        return { command: transformRecords(ids, { plan, offsetZ: 0 }), ids, transforms: [plan] };
      },
    });
    return startPivotTool(context, ids);
  }),
};
