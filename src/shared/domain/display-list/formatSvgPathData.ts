import type { Point2 } from '../geometry';
import type { PathPrimitive } from './displayList';

/** Rounds to 0.001, which is far below a pixel for both paper mm and screen points. */
export function roundSvgNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Returns the `d` attribute of `path`. `projectPoint` maps view coordinates to SVG user units. */
export function formatSvgPathData(
  { contours, isClosed }: Pick<PathPrimitive, 'contours' | 'isClosed'>,
  projectPoint: (point: Point2) => Point2,
): string {
  function formatContour(points: readonly Point2[]): string {
    let text = '';
    for (const point of points) {
      const { x, y } = projectPoint(point);
      text += (text ? 'L' : 'M') + roundSvgNumber(x) + ' ' + roundSvgNumber(y);
    }
    return isClosed ? text + 'Z' : text;
  }
  return contours.map(points => (points.length > 1 ? formatContour(points) : '')).join('');
}
