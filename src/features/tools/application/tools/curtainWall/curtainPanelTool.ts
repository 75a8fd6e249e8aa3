import { setCurtainPanel } from '#features/elements/application';
import { listCells, type PanelKind } from '#features/elements/domain';
import { mergeBounds2 } from '#shared/domain/geometry';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import type { ToolBehaviour, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { drawGridArea, locateOnCurtainWall } from './locateOnCurtainWall';

const PANEL_KINDS: readonly PanelKind[] = ['doorPanel', 'solidPanel', 'glassPanel', 'emptyPanel'];

export const CURTAIN_PANEL_TOOL: ToolBehaviour = {
  modes: PANEL_KINDS.map(id => ({ id })),
  start: host =>
    startPlacementTool(host, {
      promptKey: 'curtainWalls:prompts.panel',
      findPlacement: pointer => {
        const kind = PANEL_KINDS.find(id => id === host.getModeId());
        return kind && findPanelPlacement(host, pointer, kind);
      },
    }),
};

export function findPanelPlacement(
  host: ToolHost,
  pointer: ToolPointer,
  kind: PanelKind,
): Placement | undefined {
  const location = locateOnCurtainWall(host, { ...pointer, point: pointer.downPoint });
  if (!location) {
    return undefined;
  }
  const { wall, grid, position } = location;
  const end = pointer.isDrag ? locateOnCurtainWall(host, pointer) : undefined;
  const endPosition = end?.wall === wall ? end.position : position;
  return {
    command: setCurtainPanel({ wallId: wall.id, position, endPosition, kind }),
    drawPreview: () =>
      drawGridArea(host, wall, listCells(grid, position, endPosition).reduce(mergeBounds2)),
  };
}
