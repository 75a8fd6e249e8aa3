import type { LucideIcon } from 'lucide-react-native';
import AlignStartVertical from 'lucide-react-native/icons/align-start-vertical';
import Armchair from 'lucide-react-native/icons/armchair';
import Box from 'lucide-react-native/icons/box';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Contrast from 'lucide-react-native/icons/contrast';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeClosed from 'lucide-react-native/icons/eye-closed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hammer from 'lucide-react-native/icons/hammer';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Move from 'lucide-react-native/icons/move';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Pipette from 'lucide-react-native/icons/pipette';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Ruler from 'lucide-react-native/icons/ruler';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import Scaling from 'lucide-react-native/icons/scaling';
import Scan from 'lucide-react-native/icons/scan';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';
import SquareStack from 'lucide-react-native/icons/square-stack';
import Trash2 from 'lucide-react-native/icons/trash';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sun from 'lucide-react-native/icons/sun';
import Video from 'lucide-react-native/icons/video';
import type { ActionId, ToolId, ToolModeId } from '#features/tools/domain';
import { ANNOTATION_ICONS } from './annotationIcons';
import * as icons from './buildingIcons';
import { ROOF_TOOL_ICONS, SKETCH_MODE_ICONS } from './roofIcons';

export const TOOL_ICONS: Record<ToolId | ActionId, LucideIcon> = {
  select: MousePointer2,
  placeScan: ScanLine,
  wall: icons.WallIcon,
  door: icons.DoorIcon,
  window: icons.WindowIcon,
  opening: icons.OpeningIcon,
  room: icons.RoomIcon,
  roomSeparator: icons.RoomSeparatorIcon,
  floor: icons.FloorIcon,
  ceiling: icons.CeilingIcon,
  ...ROOF_TOOL_ICONS,
  stair: icons.StairIcon,
  ramp: icons.RampIcon,
  railing: icons.RailingIcon,
  curtainWall: icons.CurtainWallIcon,
  curtainGrid: icons.CurtainGridIcon,
  curtainPanel: icons.CurtainPanelIcon,
  column: icons.ColumnIcon,
  beam: icons.BeamIcon,
  footing: icons.FootingIcon,
  rebar: icons.RebarIcon,
  component: Armchair,
  level: icons.LevelIcon,
  grid: icons.GridIcon,
  referencePlane: icons.ReferencePlaneIcon,
  propertyLine: icons.PropertyLineIcon,
  ...ANNOTATION_ICONS,
  measure: Ruler,
  section: icons.SectionIcon,
  elevation: icons.ElevationIcon,
  move: Move,
  copy: Copy,
  rotate: RotateCcw,
  mirror: icons.MirrorIcon,
  mirrorDrawn: icons.DrawnMirrorIcon,
  array: LayoutGrid,
  scale: Scaling,
  calibrate: RulerDimensionLine,
  align: AlignStartVertical,
  trim: icons.TrimIcon,
  split: icons.SplitIcon,
  offset: icons.OffsetIcon,
  paste: ClipboardPaste,
  pin: Pin,
  unpin: PinOff,
  demolish: Hammer,
  createSimilar: Pipette,
  copyToClipboard: ClipboardCopy,
  copyToLevels: Layers,
  selectAll: SquareDashedMousePointer,
  delete: Trash2,
  threeDView: Box,
  zoomToFit: Scan,
  viewSettings: SlidersHorizontal,
  hideElements: EyeOff,
  hideCategories: EyeClosed,
  showHidden: Eye,
  hiddenLineStyle: SquareStack,
  shadedStyle: Contrast,
  realisticStyle: MountainSnow,
  camera: Video,
  sectionBox: PackageOpen,
  sun: Sun,
  shortcuts: Keyboard,
};

/** A mode without an icon shows its name. */
export const MODE_ICONS: Partial<Record<ToolModeId, LucideIcon>> = {
  line: icons.LineIcon,
  rectangle: RectangleHorizontal,
  arc: icons.ArcIcon,
  freehand: icons.FreehandIcon,
  onWalkway: icons.StairIcon,
  enclosure: PaintBucket,
  ...SKETCH_MODE_ICONS,
};
