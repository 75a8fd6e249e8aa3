import { clamp, isEmptyBounds, type Bounds2, type Point2 } from '#shared/domain/geometry';
import type { NavigationStep } from './gestures/GestureEffect';

/** The zoom limits, in view mm per screen point. */
export const MINIMUM_MM_PER_POINT = 0.1;
export const MAXIMUM_MM_PER_POINT = 2000;

const EMPTY_VIEW_BOUNDS: Bounds2 = { minX: -5000, minY: -3000, maxX: 15_000, maxY: 11_000 };
const MINIMUM_FITTED_EXTENT_MM = 3000;
const FIT_MARGIN = 16;

export interface Viewport {
  /** The view coordinates at the centre of the canvas. */
  readonly centreX: number;
  readonly centreY: number;
  readonly mmPerPoint: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The edges of the canvas that floating controls cover, in screen points. */
export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** A position is in screen points from the top left corner of the canvas, y down. */
export function convertToPosition(point: Point2, viewport: Viewport, size: Size): Point2 {
  'worklet';
  return {
    x: size.width / 2 + (point.x - viewport.centreX) / viewport.mmPerPoint,
    y: size.height / 2 - (point.y - viewport.centreY) / viewport.mmPerPoint,
  };
}

export function convertToViewPoint(position: Point2, viewport: Viewport, size: Size): Point2 {
  'worklet';
  return {
    x: viewport.centreX + (position.x - size.width / 2) * viewport.mmPerPoint,
    y: viewport.centreY - (position.y - size.height / 2) * viewport.mmPerPoint,
  };
}

/** Keeps the view point under the moving focus, also when the zoom reaches a limit. */
export function navigateViewport(
  viewport: Viewport,
  { focus, translation, scale }: Omit<NavigationStep, 'source'>,
  size: Size,
): Viewport {
  'worklet';
  const previousFocus = { x: focus.x - translation.x, y: focus.y - translation.y };
  const focusPoint = convertToViewPoint(previousFocus, viewport, size);
  const mmPerPoint = Math.min(
    MAXIMUM_MM_PER_POINT,
    Math.max(MINIMUM_MM_PER_POINT, viewport.mmPerPoint / scale),
  );
  return {
    centreX: focusPoint.x - (focus.x - size.width / 2) * mmPerPoint,
    centreY: focusPoint.y + (focus.y - size.height / 2) * mmPerPoint,
    mmPerPoint,
  };
}

/** Returns the viewport that centres `drawingBounds` in the area inside `insets`. */
export function fitViewport(drawingBounds: Bounds2, size: Size, insets: Insets): Viewport {
  const bounds = isEmptyBounds(drawingBounds) ? EMPTY_VIEW_BOUNDS : drawingBounds;
  const mmPerPoint = clamp(
    Math.max(
      getFittedZoom(bounds.maxX - bounds.minX, size.width, insets.left + insets.right),
      getFittedZoom(bounds.maxY - bounds.minY, size.height, insets.top + insets.bottom),
    ),
    MINIMUM_MM_PER_POINT,
    MAXIMUM_MM_PER_POINT,
  );
  return {
    centreX: (bounds.minX + bounds.maxX - (insets.left - insets.right) * mmPerPoint) / 2,
    centreY: (bounds.minY + bounds.maxY + (insets.top - insets.bottom) * mmPerPoint) / 2,
    mmPerPoint,
  };
}

/** The drawing gets at least a third of `canvasLength`, however large `insetLength` is. */
function getFittedZoom(extentMm: number, canvasLength: number, insetLength: number): number {
  const availableLength = Math.max(canvasLength - insetLength - 2 * FIT_MARGIN, canvasLength / 3);
  return Math.max(extentMm, MINIMUM_FITTED_EXTENT_MM) / availableLength;
}
