import { ARC_SHAPE, LINE_SHAPE, RECTANGLE_SHAPE, type Shape } from '../../../domain';
import type { ToolMode } from '../../Tool';
import type { ToolHost } from '../../ToolHost';

export const SHAPE_MODES: readonly ToolMode[] = [
  { id: 'line' },
  { id: 'rectangle' },
  { id: 'arc' },
];

export function getModeShape(host: ToolHost, lineShape = LINE_SHAPE): Shape {
  switch (host.getModeId()) {
    case 'rectangle':
      return RECTANGLE_SHAPE;
    case 'arc':
      return ARC_SHAPE;
    default:
      return lineShape;
  }
}
