import { createPolygon } from '#shared/domain/display-list';
import {
  add2,
  createRotation,
  tessellateLoop,
  transformPoint,
  type PathVertex,
  type Vector2,
} from '#shared/domain/geometry';
import type { PaperStyle } from '../AnnotationContext';
import { createLabel, measureLabel, type Label, type LabelLayout } from '../graphics/createLabel';
import { getStyleStroke } from '../graphics/strokes';

type TagShape = 'pill' | 'hexagon' | 'rectangle';

export const MARK_SHAPES = { door: 'pill', window: 'hexagon' } as const;

/** In em. */
const HALF_HEIGHT = 0.7;
const MINIMUM_HALF_WIDTHS = { pill: 0.9, hexagon: 0.95, rectangle: 0.7 };
const END_PADDINGS = { pill: 0.2, hexagon: 0.3, rectangle: 0.1 };

/** Returns half of the width and the height of a frame around `text`, in view mm. */
export function getFrameExtent(text: string, shape: TagShape, paper: PaperStyle): Vector2 {
  const emSize = paper.style.textSize * paper.scale;
  const x = measureLabel(text, paper).width / 2 + END_PADDINGS[shape] * emSize;
  return { x: Math.max(x, MINIMUM_HALF_WIDTHS[shape] * emSize), y: HALF_HEIGHT * emSize };
}

/** Returns one line of text in an opaque frame, centred on its position. */
export function createFramedLabel(layout: LabelLayout, shape: TagShape, paper: PaperStyle): Label {
  const { style, scale } = paper;
  const rotation = createRotation(layout.position, layout.rotation ?? 0);
  const rightEnd = getRightEnd(shape, getFrameExtent(layout.text, shape, paper));
  const leftEnd = rightEnd.map(({ x, y, bulge }) => ({ x: -x, y: -y, bulge }));
  const ring = tessellateLoop([...rightEnd, ...leftEnd]).map(point =>
    transformPoint(rotation, add2(layout.position, point)),
  );
  const frame = createPolygon([ring], { stroke: getStyleStroke(style), fill: { colour: 'paper' } });
  const { primitives } = createLabel(layout, { style: { ...style, isMasking: false }, scale });
  return { primitives: [frame, ...primitives], ring };
}

function getRightEnd(shape: TagShape, { x, y }: Vector2): PathVertex[] {
  switch (shape) {
    case 'pill':
      return [
        { x: x - y, y: -y, bulge: 1 },
        { x: x - y, y },
      ];
    case 'hexagon':
      return [
        { x: x - y / Math.sqrt(3), y: -y },
        { x, y: 0 },
        { x: x - y / Math.sqrt(3), y },
      ];
    case 'rectangle':
      return [
        { x, y: -y },
        { x, y },
      ];
  }
}
