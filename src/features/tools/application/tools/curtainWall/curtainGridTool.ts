import { addCurtainGridLine, removeCurtainGridLine } from '#features/elements/application';
import {
  DOOR_TRANSOM_HEIGHT_MM,
  findCellIndex,
  getCurtainWallSize,
  type GridAxis,
} from '#features/elements/domain';
import { findMinimumBy } from '#shared/domain/collections';
import type { ColourRole, Primitive } from '#shared/domain/display-list';
import { calculateBounds2, expandBounds2, isPlanFrame } from '#shared/domain/geometry';
import { DIMENSION_OFFSET, getToleranceMm, measureDimension } from '../../../domain';
import type { EditableValue } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { getEnabledLengthStep } from '../../snapPointer';
import type { RunningTool, ToolBehaviour, ToolPointer, ToolStarter } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { convertGridToViewPoint, drawGridArea, locateOnCurtainWall } from './locateOnCurtainWall';
import type { CurtainLocation } from './locateOnCurtainWall';

/** Half the width of the preview of a line, in screen points. */
const LINE_HALF_WIDTH = 2;

export const CURTAIN_GRID_TOOL: ToolBehaviour = {
  start: createAdditionStarter('u'),
  modes: [
    { id: 'addVerticalLine' },
    { id: 'addHorizontalLine', start: createAdditionStarter('v') },
    { id: 'removeGridLine', start: startRemoval },
  ],
};

interface GridLine extends CurtainLocation {
  readonly axis: GridAxis;
  readonly offset: number;
}

function drawGridLine(
  host: ToolHost,
  { wall, axis, offset }: GridLine,
  colour?: ColourRole,
): Primitive[] {
  const size = getCurtainWallSize(wall, host.editor.model);
  const ends = [{ u: 0, v: 0 }, size].map(end => ({ ...end, [axis]: offset }));
  const area = calculateBounds2(ends.map(({ u, v }) => ({ x: u, y: v })));
  return drawGridArea(
    host,
    wall,
    expandBounds2(area, LINE_HALF_WIDTH * host.getEnvironment().mmPerPoint),
    colour,
  );
}

function createAdditionStarter(axis: GridAxis): ToolStarter {
  return host =>
    startPlacementTool(host, {
      promptKey: 'curtainWalls:prompts.addLine',
      findPlacement: pointer => {
        const location = locateOnCurtainWall(host, pointer);
        return (
          location &&
          createAddition(host, {
            ...location,
            axis,
            offset: snapOffset(host, location, axis, pointer),
          })
        );
      },
    });
}

/** A line snaps to the middle of its cell, and otherwise to the length step. */
function snapOffset(
  host: ToolHost,
  { grid, position }: CurtainLocation,
  axis: GridAxis,
  pointer: ToolPointer,
): number {
  if (axis === 'v' && isPlanFrame(host.view.getFrame())) {
    return DOOR_TRANSOM_HEIGHT_MM;
  }
  const [before, after] = grid[axis].slice(findCellIndex(grid[axis], position[axis]));
  const middle = (before + after) / 2;
  const step = getEnabledLengthStep(host) || 1;
  return Math.abs(position[axis] - middle) < getToleranceMm('snap', pointer)
    ? middle
    : before + Math.round((position[axis] - before) / step) * step;
}

function createAddition(host: ToolHost, line: GridLine): Placement {
  const { wall, axis, offset } = line;
  return {
    command: addCurtainGridLine({ wallId: wall.id, axis, offset }),
    drawPreview: () => drawGridLine(host, line),
    listValues: () => listLineValues(host, line),
  };
}

function listLineValues(host: ToolHost, line: GridLine): EditableValue<Placement>[] {
  const { wall, grid, position, axis, offset } = line;
  const moveLine = (newOffset: number): Placement =>
    createAddition(host, { ...line, offset: newOffset });
  const isPlan = isPlanFrame(host.view.getFrame());
  if (isPlan && axis === 'v') {
    return [
      {
        key: 'height',
        kind: 'length',
        labelKey: 'elements:parameters.height',
        value: offset,
        position: null,
        applyValue: moveLine,
      },
    ];
  }
  const neighbourOffsets = grid[axis].slice(findCellIndex(grid[axis], position[axis]));
  return [1, -1].map((sign, index) => {
    const [start, end] = [neighbourOffsets[index], offset].map(value =>
      convertGridToViewPoint(host, wall, { ...position, [axis]: value }),
    );
    return {
      ...measureDimension(
        { start, end },
        isPlan ? sign * DIMENSION_OFFSET * host.getEnvironment().mmPerPoint : 0,
      ),
      key: sign > 0 ? 'distanceBefore' : 'distanceAfter',
      labelKey: 'curtainWalls:values.lineDistance',
      value: Math.abs(offset - neighbourOffsets[index]),
      applyValue: distance => moveLine(neighbourOffsets[index] + sign * distance),
    };
  });
}

function startRemoval(host: ToolHost): RunningTool {
  const axes: GridAxis[] = isPlanFrame(host.view.getFrame()) ? ['u'] : ['u', 'v'];
  const getDistance = ({ position, axis, offset }: GridLine): number =>
    Math.abs(position[axis] - offset);
  return startPlacementTool(host, {
    promptKey: 'curtainWalls:prompts.removeLine',
    findPlacement: pointer => {
      const location = locateOnCurtainWall(host, pointer);
      const nearbyLines = axes
        .flatMap(
          axis =>
            location?.grid[axis].slice(1, -1).map(offset => ({ ...location, axis, offset })) ?? [],
        )
        .filter(candidate => getDistance(candidate) <= getToleranceMm('handle', pointer));
      const line = findMinimumBy(nearbyLines, getDistance);
      return (
        line && {
          command: removeCurtainGridLine({ ...line, wallId: line.wall.id }),
          drawPreview: () => drawGridLine(host, line, 'error'),
        }
      );
    },
  });
}
