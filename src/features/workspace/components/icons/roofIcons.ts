import { createPathIcon } from './createPathIcon';

export const ROOF_TOOL_ICONS = {
  roof: createPathIcon('roof', 'M2 17L7 7h10l5 10zM7 7l4 10'),
  extrusionRoof: createPathIcon('extrusion-roof', 'M2 19a6 6 0 0 1 12 0l8-7a6 6 0 0 0-10-4.5l-8 7'),
  dormer: createPathIcon('dormer', 'M2 20L5 4h14l3 16zM9 16v-4l3-3 3 3v4z'),
  roofWindow: createPathIcon('roof-window', 'M2 19L7 5h15l-5 14zM9 15l2-6h4l-2 6z'),
  roofEdges: createPathIcon('roof-edges', 'M21 19H3L18 6M12 19a9 9 0 0 0-2.2-5.9'),
  attachWalls: createPathIcon('attach-walls', 'M3 9l18-6M7 21V8M17 21V5M12 18v-7M10 13l2-2 2 2'),
  editSketch: createPathIcon('edit-sketch', 'M12 5H4v15h15v-7M11 13l1-4 7-7 3 3-7 7z'),
};

export const SKETCH_MODE_ICONS = {
  buildingOutline: createPathIcon('building-outline', 'M4 4h9v7h7v9H4zM9 15h.01'),
  pickWalls: createPathIcon('pick-walls', 'M3 4h18v4H3zM10 12l9 3.5-4 1.5-1.5 4z'),
  moveEdge: createPathIcon(
    'move-edge',
    'M12 3v18M8 12H2M4.5 9.5L2 12l2.5 2.5M16 12h6M19.5 9.5L22 12l-2.5 2.5',
  ),
  eraseEdge: createPathIcon('erase-edge', 'M3 15L14 4l7 7-9 9H8zM8 10l7 7M12 20h9'),
  slope: ROOF_TOOL_ICONS.roofEdges,
  overhang: createPathIcon('overhang', 'M3 13L21 3M14 7v14M3 17v4M3 19h11'),
};
