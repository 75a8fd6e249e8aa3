import { createColumn, createColumnsAtGrids } from '#features/elements/application';
import {
  createColumnDraft,
  getColumnLayout,
  listGridIntersections,
} from '#features/elements/domain';
import type { Column } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { drawRegions, type Snap } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { startPickSetTool } from '../../machines/startPickSetTool';
import { drawPointerSnap, snapPointer } from '../../snapPointer';
import type { RunningTool, ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

export const COLUMN_TOOL: ToolBehaviour = {
  createDraft: createColumnDraft,
  shouldKeepSelection: true,
  modes: [{ id: 'oneByOne' }, { id: 'atGrids', start: startAtGrids }],
  start: host =>
    startPlacementTool(host, {
      promptKey: 'structure:prompts.column',
      hasSolids: true,
      findPlacement: pointer => {
        const snap = snapPointer(host, pointer, { isBaseLinePreferred: true });
        return createColumnPlacement(host, { ...host.getDraft('column'), point: snap.point }, snap);
      },
    }),
};

function drawColumn(host: ToolHost, column: Column): Primitive[] {
  return drawRegions([[getColumnLayout(column, host.editor.model).outline]]);
}

function createColumnPlacement(host: ToolHost, column: Column, snap: Snap): Placement {
  return {
    command: createColumn(column),
    drawPreview: () => [...drawColumn(host, column), ...drawPointerSnap(host, snap)],
    listValues: () => [
      {
        key: 'rotation',
        kind: 'angle',
        labelKey: 'elements:parameters.rotation',
        value: column.rotation,
        position: null,
        applyValue: rotation => createColumnPlacement(host, { ...column, rotation }, snap),
      },
    ],
  };
}

function startAtGrids(host: ToolHost): RunningTool {
  const { model } = host.editor;
  return startPickSetTool(host, {
    promptKey: 'structure:prompts.grids',
    isPickable: id => model.findRecord('grids', id) !== undefined,
    createCommand: gridIds => createColumnsAtGrids({ ...host.getDraft('column'), gridIds }),
    drawPreview: gridIds =>
      listGridIntersections(gridIds.map(id => model.getRecord('grids', id))).flatMap(point =>
        drawColumn(host, { ...host.getDraft('column'), point }),
      ),
  });
}
