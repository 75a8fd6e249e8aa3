import { ATTACH_WALLS_TOOL } from '../tools/attachWallsTool';
import { deleteSelection } from '../tools/deleteSelection';
import { DEMOLISH_TOOL } from '../tools/demolishTool';
import { EDIT_SKETCH_TOOL, ROOF_EDGES_TOOL } from '../tools/sketched/editSketchTools';
import { CALIBRATE_TOOL } from '../tools/underlay/calibrateTool';
import { ALL_VIEWS, defineGroup, DRAWING_VIEWS, PLAN_VIEWS } from '../toolTableRows';
import { ALIGN_TOOL } from './curve/alignTool';
import { OFFSET_TOOL } from './curve/offsetTool';
import { SPLIT_TOOL } from './curve/splitTool';
import { TRIM_TOOL } from './curve/trimTool';
import { PASTE_TOOL } from './pasteTool';
import {
  copySelectionToClipboard,
  createSimilar,
  pinSelection,
  requestCopyToLevels,
  selectAll,
  unpinSelection,
} from './selectionCommands';
import { ARRAY_TOOL } from './transform/arrayTool';
import { COPY_TOOL } from './transform/copyTool';
import { DRAWN_MIRROR_TOOL, PICKED_MIRROR_TOOL } from './transform/mirrorTools';
import { MOVE_TOOL } from './transform/moveTool';
import { ROTATE_TOOL } from './transform/rotateTool';
import { SCALE_TOOL } from './transform/scaleTool';

const SELECTION_ACTION = { viewKinds: ALL_VIEWS, isSelectionRequired: true };

export const MODIFY_ENTRIES = defineGroup('modify', [
  { id: 'move', shortcut: 'MV', viewKinds: DRAWING_VIEWS, tool: MOVE_TOOL },
  { id: 'copy', shortcut: 'CO', viewKinds: DRAWING_VIEWS, tool: COPY_TOOL },
  { id: 'rotate', shortcut: 'RO', viewKinds: DRAWING_VIEWS, tool: ROTATE_TOOL },
  { id: 'array', shortcut: 'AR', viewKinds: DRAWING_VIEWS, tool: ARRAY_TOOL },
  { id: 'mirror', shortcut: 'MM', viewKinds: DRAWING_VIEWS, tool: PICKED_MIRROR_TOOL },
  { id: 'mirrorDrawn', shortcut: 'DM', viewKinds: DRAWING_VIEWS, tool: DRAWN_MIRROR_TOOL },
  { id: 'align', shortcut: 'AL', viewKinds: DRAWING_VIEWS, tool: ALIGN_TOOL },
  { id: 'trim', shortcut: 'TR', viewKinds: DRAWING_VIEWS, tool: TRIM_TOOL },
  { id: 'split', shortcut: 'SL', viewKinds: DRAWING_VIEWS, tool: SPLIT_TOOL },
  { id: 'offset', shortcut: 'OF', viewKinds: DRAWING_VIEWS, tool: OFFSET_TOOL },
  { id: 'scale', shortcut: 'RE', viewKinds: DRAWING_VIEWS, tool: SCALE_TOOL },
  { id: 'calibrate', viewKinds: PLAN_VIEWS, tool: CALIBRATE_TOOL },
  { id: 'editSketch', viewKinds: PLAN_VIEWS, tool: EDIT_SKETCH_TOOL },
  { id: 'roofEdges', viewKinds: PLAN_VIEWS, tool: ROOF_EDGES_TOOL },
  { id: 'attachWalls', viewKinds: DRAWING_VIEWS, tool: ATTACH_WALLS_TOOL },
  { id: 'demolish', shortcut: 'DX', viewKinds: DRAWING_VIEWS, tool: DEMOLISH_TOOL },
  { id: 'delete', shortcut: 'DE', ...SELECTION_ACTION, run: deleteSelection },
  { id: 'pin', shortcut: 'PN', ...SELECTION_ACTION, run: pinSelection },
  { id: 'unpin', shortcut: 'UP', ...SELECTION_ACTION, run: unpinSelection },
  { id: 'copyToClipboard', ...SELECTION_ACTION, run: copySelectionToClipboard },
  { id: 'paste', viewKinds: PLAN_VIEWS, tool: PASTE_TOOL },
  { id: 'copyToLevels', ...SELECTION_ACTION, run: requestCopyToLevels },
  { id: 'createSimilar', shortcut: 'CS', ...SELECTION_ACTION, run: createSimilar },
  { id: 'selectAll', viewKinds: DRAWING_VIEWS, run: selectAll },
]);
