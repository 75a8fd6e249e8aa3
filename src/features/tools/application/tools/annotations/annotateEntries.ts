import { defineGroup, DRAWING_VIEWS, PLAN_VIEWS } from '../../toolTableRows';
import { MEASURE_TOOL } from '../measureTool';
import { FACADE_DIMENSION_TOOL, STROKE_DIMENSION_TOOL } from './automaticDimensionTools';
import { DETAIL_LINE_TOOL, FILLED_REGION_TOOL } from './detailTools';
import { SPOT_ELEVATION_TOOL, TEXT_TOOL } from './noteTools';
import {
  ANGLE_DIMENSION_TOOL,
  DIMENSION_TOOL,
  RADIUS_DIMENSION_TOOL,
} from './pickedDimensionTools';
import { TAG_TOOL, tagAll } from './tagTools';

export const ANNOTATE_ENTRIES = defineGroup('annotate', [
  { id: 'dimension', shortcut: 'DI', viewKinds: DRAWING_VIEWS, tool: DIMENSION_TOOL },
  { id: 'strokeDimension', shortcut: 'DQ', viewKinds: DRAWING_VIEWS, tool: STROKE_DIMENSION_TOOL },
  { id: 'facadeDimension', shortcut: 'DF', viewKinds: PLAN_VIEWS, tool: FACADE_DIMENSION_TOOL },
  { id: 'angleDimension', viewKinds: DRAWING_VIEWS, tool: ANGLE_DIMENSION_TOOL },
  { id: 'radiusDimension', viewKinds: DRAWING_VIEWS, tool: RADIUS_DIMENSION_TOOL },
  { id: 'spotElevation', shortcut: 'EL', viewKinds: DRAWING_VIEWS, tool: SPOT_ELEVATION_TOOL },
  { id: 'tag', shortcut: 'TG', viewKinds: DRAWING_VIEWS, tool: TAG_TOOL },
  { id: 'tagAll', shortcut: 'TA', viewKinds: DRAWING_VIEWS, run: tagAll },
  { id: 'text', shortcut: 'TX', viewKinds: DRAWING_VIEWS, tool: TEXT_TOOL },
  { id: 'detailLine', shortcut: 'DL', viewKinds: DRAWING_VIEWS, tool: DETAIL_LINE_TOOL },
  { id: 'filledRegion', shortcut: 'FI', viewKinds: DRAWING_VIEWS, tool: FILLED_REGION_TOOL },
  { id: 'measure', viewKinds: DRAWING_VIEWS, tool: MEASURE_TOOL },
]);
