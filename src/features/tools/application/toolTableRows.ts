import type { View } from '#features/model/domain';
import type { ActionId, ToolGroup } from '../domain';
import type { ActionEntry, ToolEntry, ToolTableEntry } from './Tool';
import type { WorkspaceRequest } from './ToolHost';

type Row = Omit<ToolEntry, 'group' | 'labelKey'> | Omit<ActionEntry, 'group' | 'labelKey'>;

export const PLAN_VIEWS: readonly View['kind'][] = ['plan', 'ceilingPlan'];
export const VERTICAL_VIEWS: readonly View['kind'][] = ['section', 'elevation'];
export const DRAWING_VIEWS: readonly View['kind'][] = [...PLAN_VIEWS, ...VERTICAL_VIEWS];
export const ALL_VIEWS: readonly View['kind'][] = [...DRAWING_VIEWS, 'threeD', 'camera'];

export function defineGroup(group: ToolGroup, rows: readonly Row[]): ToolTableEntry[] {
  return rows.map(row => ({ ...row, group, labelKey: `tools:names.${row.id}` }));
}

/** Returns the row of an action that the workspace performs. */
export function defineRequest(id: ActionId, shortcut: string, request: WorkspaceRequest): Row {
  return { id, shortcut, viewKinds: ALL_VIEWS, run: host => host.sendRequest(request) };
}
