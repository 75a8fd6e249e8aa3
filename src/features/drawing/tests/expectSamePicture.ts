import { groupBy, sumBy } from '#shared/domain/collections';
import { getDistance2 } from '#shared/domain/geometry';
import { getPathLength, listSegments } from './measureDrawing';

/** Length and first moments do not depend on how paths are divided or ordered, but on position. */
function measurePaths(paths) {
  const getMoment = axis =>
    sumBy(
      listSegments(paths),
      ({ start, end }) => (getDistance2(start, end) * (start[axis] + end[axis])) / 20_000,
    );
  return [getPathLength(paths), getMoment('x'), getMoment('y')];
}

function describePicture({ groups }, convertMeasure) {
  const primitives = groups.flatMap(group => group.primitives);
  const pathsByPaint = groupBy(
    primitives.filter(({ kind }) => kind === 'path'),
    ({ stroke, fill }) => JSON.stringify({ stroke, fill }),
  );
  return {
    texts: primitives.filter(({ kind }) => kind === 'text'),
    measures: new Map(
      Array.from(pathsByPaint, ([paint, paths]) => [
        paint,
        measurePaths(paths).map(convertMeasure),
      ]),
    ),
  };
}

export function expectSamePicture(displayList, expectedDisplayList) {
  expect(describePicture(displayList, measure => measure)).toEqual(
    describePicture(expectedDisplayList, measure => expect.closeTo(measure, -1)),
  );
}
