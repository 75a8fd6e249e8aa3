import type { Point2 } from '../geometry';
import type { PathPrimitive } from './displayList';

/** Rounds to 0.001, which is far below a pixel for both paper mm and screen points. */
export function roundSvgNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Returns the `d` attribute of `path`. `projectPoint` maps view coordinates to SVG user units. */
export function formatSvgPathData(
  { contours, isClosed }: PathPrimitive,
  projectPoint: (point: Point2) => Point2,
): string {
  function formatPoint(point: Point2): string {
    const { x, y } = projectPoint(point);
    return `${roundSvgNumber(x)} ${roundSvgNumber(y)}`;
  }
  return contours
    .filter(contour => contour.length > 1)
    .map(contour => `M${contour.map(formatPoint).join('L')}${isClosed ? 'Z' : ''}`)
    .join('');
}
