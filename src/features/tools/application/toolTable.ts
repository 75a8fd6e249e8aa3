import type { View } from '#features/model/domain';
import type { ToolEntry, ToolTableEntry } from './Tool';
import { deleteSelection } from './tools/deleteSelection';
import { SELECT_TOOL } from './tools/selectTool';
import { ALL_VIEWS, defineGroup, defineRequest } from './toolTableRows';

export const SELECT_ENTRY: ToolEntry = {
  id: 'select',
  group: 'modify',
  labelKey: 'tools:names.select',
  shortcut: 'MD',
  viewKinds: ALL_VIEWS,
  tool: SELECT_TOOL,
};

/** Drives the palette, the dispatch of shortcuts and their list under Help. */
export const TOOL_TABLE: readonly ToolTableEntry[] = [
  SELECT_ENTRY,
  ...defineGroup('modify', [
    {
      id: 'delete',
      shortcut: 'DE',
      viewKinds: ALL_VIEWS,
      isSelectionRequired: true,
      run: deleteSelection,
    },
  ]),
  ...defineGroup('view', [
    defineRequest('threeDView', '3D', { type: 'openThreeDView' }),
    defineRequest('zoomToFit', 'ZF', { type: 'zoomToFit' }),
    defineRequest('viewSettings', 'VG', { type: 'showViewSettings' }),
    defineRequest('hiddenLineStyle', 'HL', { type: 'setViewStyle', style: 'hidden' }),
    defineRequest('shadedStyle', 'SD', { type: 'setViewStyle', style: 'shaded' }),
    defineRequest('shortcuts', 'KS', { type: 'showShortcuts' }),
  ]),
];

export function listToolEntries(viewKind: View['kind']): ToolTableEntry[] {
  return TOOL_TABLE.filter(entry => entry.viewKinds.includes(viewKind));
}
