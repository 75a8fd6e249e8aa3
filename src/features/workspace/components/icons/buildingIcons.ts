import { createPathIcon } from './createPathIcon';

export const WallIcon = createPathIcon('wall', 'M4 4h16v5H9v11H4z');
export const DoorIcon = createPathIcon('door', 'M2 19h4V6a13 13 0 0 1 13 13h3');
export const WindowIcon = createPathIcon('window', 'M6 3h12v14H6zM12 3v14M6 10h12M4 21h16');
export const OpeningIcon = createPathIcon('opening', 'M3 20V4h18v16h-5V9H8v11z');
export const RoomIcon = createPathIcon('room', 'M4 4h16v16H4zM9 10h6M10 14h4');
export const RoomSeparatorIcon = createPathIcon(
  'room-separator',
  'M3 4h18M3 20h18M12 4v2.5M12 10.5v3M12 17.5V20',
);
export const FloorIcon = createPathIcon('floor', 'M3 11l9-5 9 5-9 5zM3 11v3l9 5 9-5v-3');
export const CeilingIcon = createPathIcon('ceiling', 'M3 6h18M7 6v7M17 6v7M3 13h18v4H3zM12 13v4');
export const StairIcon = createPathIcon('stair', 'M3 20v-5h6v-5h6V5h6v15z');
export const RampIcon = createPathIcon('ramp', 'M2 19l15-8h5v8zM5 11l7-4M8.5 6l3.5 1-1 3.5');
export const RailingIcon = createPathIcon(
  'railing',
  'M2 6h20M4 6v14M20 6v14M4 16h16M9.3 6v10M14.7 6v10',
);
export const LevelIcon = createPathIcon('level', 'M3 17h6M12 17h9M12.5 9h8l-4 8z');
export const GridIcon = createPathIcon(
  'grid',
  'M7 2a3 3 0 1 0 0 6 3 3 0 0 0 0-6M17 2a3 3 0 1 0 0 6 3 3 0 0 0 0-6M7 8v14M17 8v14M2 16h20',
);
export const ReferencePlaneIcon = createPathIcon(
  'reference-plane',
  'M6 7l12-4v14L6 21zM2 12h1M9 12h2M14 12h1M21 12h1',
);
export const PropertyLineIcon = createPathIcon(
  'property-line',
  'M4 10V6l5-1M15 4l4-1 .8 6M20.4 15l.6 5h-5M9 20H4v-5M12 4.5h.01M20.1 12h.01M12.5 20h.01',
);
export const SectionIcon = createPathIcon(
  'section',
  'M7 10a4 4 0 1 0 0 8 4 4 0 0 0 0-8M4 7l3-3 3 3M11 14h3M17 14h5v-4',
);
export const ElevationIcon = createPathIcon(
  'elevation',
  'M2 20h20M5 20V10l7-6 7 6v10M10 11h4v4h-4z',
);
export const LineIcon = createPathIcon('line', 'M5 19L19 5');
export const ArcIcon = createPathIcon('arc', 'M5 19A14 14 0 0 1 19 5');
export const FreehandIcon = createPathIcon('freehand', 'M3 16c2-9 6-11 8-4s7 5 10-5');
export const MirrorIcon = createPathIcon('mirror', 'M12 3v18M8 7v10H2zM16 7v10h6z');
export const DrawnMirrorIcon = createPathIcon(
  'drawn-mirror',
  'M10.5 2h3v3h-3zM10.5 19h3v3h-3zM12 9v1M12 14v1M8 8v8H2zM16 8v8h6z',
);
export const TrimIcon = createPathIcon('trim', 'M3 10h11v11M14 6V5M14 2h.01M18 10h1M22 10h.01');
export const SplitIcon = createPathIcon('split', 'M2 9h6v6H2M22 9h-6v6h6M12 4v16');
export const OffsetIcon = createPathIcon(
  'offset',
  'M4 20v-6A10 10 0 0 1 14 4h6M11 20v-6a3 3 0 0 1 3-3h6',
);

export const CurtainWallIcon = createPathIcon(
  'curtain-wall',
  'M3 4h18v16H3zM9 4v16M15 4v16M3 9h18',
);
export const CurtainGridIcon = createPathIcon(
  'curtain-grid',
  'M8 5H4v14h4M16 5h4v14h-4M12 2v4M12 10v4M12 18v4',
);
export const CurtainPanelIcon = createPathIcon(
  'curtain-panel',
  'M6 2v20M18 2v20M2 5h20M2 19h20M9.5 12l3-3M11.5 15l3-3',
);
export const ColumnIcon = createPathIcon('column', 'M5 3h14M5 21h14M9 3v18M15 3v18');
export const BeamIcon = createPathIcon('beam', 'M2 6h20v5H2zM5 11v8M19 11v8');
export const FootingIcon = createPathIcon('footing', 'M9 3v11H3v6h18v-6h-6V3');
export const RebarIcon = createPathIcon('rebar', 'M8 2v20M16 2v20M5 7l14-2M5 13l14-2M5 19l14-2');
