import type { View } from '#features/model/domain';
import { MODIFY_ENTRIES } from './modify/modifyEntries';
import { SELECT_TOOL } from './select/selectTool';
import type { ToolEntry, ToolTableEntry } from './Tool';
import { ANNOTATE_ENTRIES } from './tools/annotations/annotateEntries';
import { CAMERA_TOOL } from './tools/cameraTool';
import { RAILING_TOOL } from './tools/circulation/railingTool';
import { RAMP_TOOL, STAIR_TOOL } from './tools/circulation/walkwayTools';
import { COMPONENT_TOOL } from './tools/component/componentTool';
import { CURTAIN_GRID_TOOL } from './tools/curtainWall/curtainGridTool';
import { CURTAIN_PANEL_TOOL } from './tools/curtainWall/curtainPanelTool';
import { CURTAIN_WALL_TOOL } from './tools/curtainWall/curtainWallTool';
import { ELEVATION_TOOL } from './tools/elevationTool';
import { createSlabTool, ROOM_TOOL } from './tools/enclosureTools';
import { createHostedTool } from './tools/hosted/createHostedTool';
import { LEVEL_TOOL } from './tools/levelTool';
import {
  GRID_TOOL,
  PROPERTY_LINE_TOOL,
  REFERENCE_PLANE_TOOL,
  ROOM_SEPARATOR_TOOL,
  SECTION_TOOL,
} from './tools/lineTools';
import { createRoofElementTool } from './tools/roofElementTool';
import { EXTRUSION_ROOF_TOOL } from './tools/sketched/extrusionRoofTool';
import { ROOF_TOOL } from './tools/sketched/roofTool';
import { BEAM_TOOL } from './tools/structure/beamTool';
import { COLUMN_TOOL } from './tools/structure/columnTool';
import { FOOTING_TOOL } from './tools/structure/footingTool';
import { REBAR_TOOL } from './tools/structure/rebarTool';
import {
  hideSelectedCategories,
  hideSelection,
  showHiddenElements,
} from './tools/visibilityActions';
import { WALL_TOOL } from './tools/wallTool';
import {
  ALL_VIEWS,
  defineGroup,
  defineRequest,
  DRAWING_VIEWS,
  PLAN_VIEWS,
  VERTICAL_VIEWS,
} from './toolTableRows';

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
  ...defineGroup('model', [
    { id: 'wall', shortcut: 'WA', viewKinds: PLAN_VIEWS, tool: WALL_TOOL },
    { id: 'curtainWall', shortcut: 'CW', viewKinds: PLAN_VIEWS, tool: CURTAIN_WALL_TOOL },
    { id: 'door', shortcut: 'DR', viewKinds: DRAWING_VIEWS, tool: createHostedTool('door') },
    { id: 'window', shortcut: 'WN', viewKinds: DRAWING_VIEWS, tool: createHostedTool('window') },
    { id: 'opening', shortcut: 'WO', viewKinds: DRAWING_VIEWS, tool: createHostedTool('opening') },
    { id: 'room', shortcut: 'RM', viewKinds: ['plan'], tool: ROOM_TOOL },
    { id: 'floor', shortcut: 'SB', viewKinds: ['plan'], tool: createSlabTool('floor') },
    { id: 'ceiling', shortcut: 'CE', viewKinds: PLAN_VIEWS, tool: createSlabTool('ceiling') },
    { id: 'roof', shortcut: 'RF', viewKinds: PLAN_VIEWS, tool: ROOF_TOOL },
    {
      id: 'dormer',
      shortcut: 'DO',
      viewKinds: DRAWING_VIEWS,
      tool: createRoofElementTool('dormer'),
    },
    { id: 'stair', shortcut: 'TS', viewKinds: ['plan'], tool: STAIR_TOOL },
    { id: 'ramp', shortcut: 'AM', viewKinds: ['plan'], tool: RAMP_TOOL },
    { id: 'railing', shortcut: 'RI', viewKinds: ['plan'], tool: RAILING_TOOL },
    { id: 'column', shortcut: 'CL', viewKinds: PLAN_VIEWS, tool: COLUMN_TOOL },
    { id: 'beam', shortcut: 'BM', viewKinds: PLAN_VIEWS, tool: BEAM_TOOL },
    { id: 'footing', shortcut: 'FT', viewKinds: DRAWING_VIEWS, tool: FOOTING_TOOL },
    { id: 'rebar', shortcut: 'BA', viewKinds: DRAWING_VIEWS, tool: REBAR_TOOL },
    { id: 'component', shortcut: 'CM', viewKinds: PLAN_VIEWS, tool: COMPONENT_TOOL },
    { id: 'level', shortcut: 'LL', viewKinds: VERTICAL_VIEWS, tool: LEVEL_TOOL },
    { id: 'grid', shortcut: 'GR', viewKinds: PLAN_VIEWS, tool: GRID_TOOL },
    { id: 'referencePlane', shortcut: 'RP', viewKinds: PLAN_VIEWS, tool: REFERENCE_PLANE_TOOL },
    { id: 'roomSeparator', shortcut: 'RS', viewKinds: ['plan'], tool: ROOM_SEPARATOR_TOOL },
    { id: 'roofWindow', viewKinds: DRAWING_VIEWS, tool: createRoofElementTool('roofWindow') },
    { id: 'extrusionRoof', shortcut: 'RX', viewKinds: VERTICAL_VIEWS, tool: EXTRUSION_ROOF_TOOL },
    { id: 'curtainGrid', viewKinds: DRAWING_VIEWS, tool: CURTAIN_GRID_TOOL },
    { id: 'curtainPanel', viewKinds: DRAWING_VIEWS, tool: CURTAIN_PANEL_TOOL },
    { id: 'propertyLine', viewKinds: ['plan'], tool: PROPERTY_LINE_TOOL },
  ]),
  ...ANNOTATE_ENTRIES,
  ...MODIFY_ENTRIES,
  ...defineGroup('view', [
    { id: 'section', shortcut: 'VS', viewKinds: PLAN_VIEWS, tool: SECTION_TOOL },
    { id: 'elevation', shortcut: 'VE', viewKinds: PLAN_VIEWS, tool: ELEVATION_TOOL },
    { id: 'camera', shortcut: 'VC', viewKinds: ['plan'], tool: CAMERA_TOOL },
    defineRequest('threeDView', '3D', { type: 'openThreeDView' }),
    defineRequest('sectionBox', 'BX', { type: 'editSectionBox' }),
    defineRequest('zoomToFit', 'ZF', { type: 'zoomToFit' }),
    defineRequest('viewSettings', 'VG', { type: 'showViewSettings' }),
    {
      id: 'hideElements',
      shortcut: 'EH',
      viewKinds: ALL_VIEWS,
      isSelectionRequired: true,
      run: hideSelection,
    },
    {
      id: 'hideCategories',
      shortcut: 'VH',
      viewKinds: ALL_VIEWS,
      isSelectionRequired: true,
      run: hideSelectedCategories,
    },
    { id: 'showHidden', shortcut: 'EU', viewKinds: ALL_VIEWS, run: showHiddenElements },
    defineRequest('hiddenLineStyle', 'HL', { type: 'setViewStyle', style: 'hidden' }),
    defineRequest('shadedStyle', 'SD', { type: 'setViewStyle', style: 'shaded' }),
    defineRequest('realisticStyle', 'RV', { type: 'setViewStyle', style: 'realistic' }),
    defineRequest('sun', 'SU', { type: 'showSun' }),
    defineRequest('shortcuts', 'KS', { type: 'showShortcuts' }),
  ]),
];

export function listToolEntries(viewKind: View['kind']): ToolTableEntry[] {
  return TOOL_TABLE.filter(entry => entry.viewKinds.includes(viewKind));
}
