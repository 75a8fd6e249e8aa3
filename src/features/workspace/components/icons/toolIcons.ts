import {
  Box,
  Contrast,
  Keyboard,
  MousePointer2,
  PaintBucket,
  RectangleHorizontal,
  Ruler,
  Scan,
  SlidersHorizontal,
  SquareStack,
  Trash2,
  type LucideIcon,
} from 'lucide-react-native';
import type { ActionId, ToolId, ToolModeId } from '#features/tools/domain';
import * as icons from './buildingIcons';

export const TOOL_ICONS: Record<ToolId | ActionId, LucideIcon> = {
  select: MousePointer2,
  wall: icons.WallIcon,
  door: icons.DoorIcon,
  window: icons.WindowIcon,
  opening: icons.OpeningIcon,
  room: icons.RoomIcon,
  roomSeparator: icons.RoomSeparatorIcon,
  floor: icons.FloorIcon,
  ceiling: icons.CeilingIcon,
  level: icons.LevelIcon,
  grid: icons.GridIcon,
  referencePlane: icons.ReferencePlaneIcon,
  propertyLine: icons.PropertyLineIcon,
  measure: Ruler,
  section: icons.SectionIcon,
  elevation: icons.ElevationIcon,
  delete: Trash2,
  threeDView: Box,
  zoomToFit: Scan,
  viewSettings: SlidersHorizontal,
  hiddenLineStyle: SquareStack,
  shadedStyle: Contrast,
  shortcuts: Keyboard,
};

export const MODE_ICONS: Record<ToolModeId, LucideIcon> = {
  line: icons.LineIcon,
  rectangle: RectangleHorizontal,
  arc: icons.ArcIcon,
  freehand: icons.FreehandIcon,
  enclosure: PaintBucket,
};
