import { sumBy } from '#shared/domain/collections';
import { getLineWidth, PAINT_ORDER } from '#shared/domain/display-list';
import { getDistance2, getSegmentDistance } from '#shared/domain/geometry';

/** `layerName` is a key of `PAINT_ORDER`. */
export function listGroups(displayList, layerName) {
  return displayList.groups.filter(group => group.paintOrder === PAINT_ORDER[layerName]);
}

export function listPaths(displayList, layerName) {
  return listGroups(displayList, layerName)
    .flatMap(group => group.primitives)
    .filter(primitive => primitive.kind === 'path');
}

export function listContours(displayList, layerName) {
  return listPaths(displayList, layerName).flatMap(path => path.contours);
}

export function listSegments(paths) {
  return paths
    .flatMap(({ contours, isClosed }) =>
      contours.map(points => (isClosed ? [...points, points[0]] : points)),
    )
    .flatMap(points => points.slice(1).map((end, index) => ({ start: points[index], end })));
}

export function getPathLength(paths) {
  return sumBy(listSegments(paths), ({ start, end }) => getDistance2(start, end));
}

/** Returns the length of the cut outlines and visible edges, or of those of one line weight. */
export function getLineLength(displayList, weight) {
  const width = weight && getLineWidth(weight, displayList.scale);
  return getPathLength(
    listPaths(displayList, 'cutLine').filter(path => !weight || path.stroke.width === width),
  );
}

export function getDistanceToLines(displayList, point) {
  const segments = listSegments(listPaths(displayList, 'cutLine'));
  return Math.min(...segments.map(({ start, end }) => getSegmentDistance(point, start, end)));
}
