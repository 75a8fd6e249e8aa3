/** In the order of the palette. The label of each is `tools:groups.<name>`. */
export const TOOL_GROUPS = ['model', 'annotate', 'modify', 'view'] as const;
export type ToolGroup = (typeof TOOL_GROUPS)[number];

/** A tool stays active and takes pointer input. */
export type ToolId =
  | 'select'
  | 'wall'
  | 'door'
  | 'window'
  | 'opening'
  | 'room'
  | 'roomSeparator'
  | 'floor'
  | 'ceiling'
  | 'level'
  | 'grid'
  | 'referencePlane'
  | 'propertyLine'
  | 'measure'
  | 'section'
  | 'elevation';

/** An action runs at once. */
export type ActionId =
  | 'delete'
  | 'threeDView'
  | 'zoomToFit'
  | 'viewSettings'
  | 'hiddenLineStyle'
  | 'shadedStyle'
  | 'shortcuts';

/** The label of each is `tools:modes.<id>`. */
export type ToolModeId = 'line' | 'rectangle' | 'arc' | 'freehand' | 'enclosure';
