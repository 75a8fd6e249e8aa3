import { createDisplayGroup, getLineWidth, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup, PathPrimitive, Primitive } from '#shared/domain/display-list';

const UNDERLAY_OPACITY = 0.55;

/** Keeps only the lines of `primitives`, in grey. They lie above shaded floors and below cuts. */
export function createUnderlayGroup(primitives: readonly Primitive[], scale: number): DisplayGroup {
  const maximumWidth = getLineWidth('visible', scale);
  const paths = primitives.flatMap((primitive): PathPrimitive[] => {
    if (primitive.kind !== 'path' || !primitive.stroke) {
      return [];
    }
    const { stroke } = primitive;
    const width = Math.min(stroke.width, maximumWidth);
    return [
      {
        ...primitive,
        fill: undefined,
        stroke: { ...stroke, width, colour: 'muted', opacity: UNDERLAY_OPACITY },
      },
    ];
  });
  return createDisplayGroup(PAINT_ORDER.visibleLine, paths, scale);
}
