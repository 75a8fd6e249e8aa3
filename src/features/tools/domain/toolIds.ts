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
  | 'move'
  | 'copy'
  | 'rotate'
  | 'mirror'
  | 'mirrorDrawn'
  | 'array'
  | 'scale'
  | 'align'
  | 'trim'
  | 'split'
  | 'offset'
  | 'paste'
  | 'section'
  | 'elevation';

/** An action runs at once. */
export type ActionId =
  | 'delete'
  | 'pin'
  | 'unpin'
  | 'createSimilar'
  | 'copyToClipboard'
  | 'copyToLevels'
  | 'selectAll'
  | 'threeDView'
  | 'zoomToFit'
  | 'viewSettings'
  | 'hideElements'
  | 'hideCategories'
  | 'showHidden'
  | 'hiddenLineStyle'
  | 'shadedStyle'
  | 'shortcuts';

/** The label of each is `tools:modes.<id>`. */
export type ToolModeId =
  | 'line'
  | 'rectangle'
  | 'arc'
  | 'freehand'
  | 'enclosure'
  | 'replaceSelection'
  | 'toggleSelection'
  | 'withCopy'
  | 'withoutCopy'
  | 'linear'
  | 'radial'
  | 'corner'
  | 'boundary'
  | 'levelOnly'
  | 'levelWithElements';
