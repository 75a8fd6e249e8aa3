import { createLevel } from '#features/datums/application';
import { listLevels } from '#features/model/domain';
import { JOIN_TOLERANCE_MM, type Point2 } from '#shared/domain/geometry';
import {
  DIMENSION_OFFSET,
  drawCurves,
  measureDimension,
  type EditableValue,
  type Snap,
} from '../../domain';
import type { Placement } from '../machines/placement/placementMachine';
import { startPlacementTool } from '../machines/placement/startPlacementTool';
import { drawPointerSnap, snapPointer } from '../snapPointer';
import type { ToolBehaviour } from '../Tool';
import type { ToolHost } from '../ToolHost';

/** In screen points: wider than any canvas. */
const PREVIEW_HALF_LENGTH = 3000;

export const LEVEL_TOOL: ToolBehaviour = {
  start: host =>
    startPlacementTool(host, {
      promptKey: 'tools:prompts.level',
      findPlacement: pointer => {
        const snap = snapPointer(host, pointer);
        return createLevelPlacement(host, snap.point, snap);
      },
    }),
};

function createLevelPlacement(host: ToolHost, { x, y }: Point2, snap?: Snap): Placement {
  return {
    command: createLevel({ elevation: y, translate: host.getEnvironment().text.translate }),
    drawPreview: () => {
      const halfLength = PREVIEW_HALF_LENGTH * host.getEnvironment().mmPerPoint;
      const line = { start: { x: x - halfLength, y }, end: { x: x + halfLength, y } };
      return [...drawCurves([line]), ...drawPointerSnap(host, snap)];
    },
    listValues: () => listLevelValues(host, { x, y }),
  };
}

function listLevelValues(host: ToolHost, { x, y }: Point2): EditableValue<Placement>[] {
  const offset = DIMENSION_OFFSET * host.getEnvironment().mmPerPoint;
  const levelsBelow = listLevels(host.editor.model).filter(
    level => level.elevation < y - JOIN_TOLERANCE_MM,
  );
  return [
    {
      key: 'elevation',
      kind: 'length',
      labelKey: 'tools:values.elevation',
      value: y,
      position: null,
      applyValue: elevation => createLevelPlacement(host, { x, y: elevation }),
    },
    ...levelsBelow.slice(-1).map(({ elevation }) => ({
      ...measureDimension({ start: { x, y: elevation }, end: { x, y } }, offset),
      key: 'storeyHeight',
      labelKey: 'tools:values.storeyHeight',
      applyValue: (height: number) => createLevelPlacement(host, { x, y: elevation + height }),
    })),
  ];
}
