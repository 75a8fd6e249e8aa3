import type { ModelReader } from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { getCurvePoint, offsetCurve, type Curve } from '#shared/domain/geometry';
import {
  createLineBand,
  findParallelNeighbour,
  listDatumBands,
} from '../dimensions/parallelNeighbours';
import { measureDimension } from '../overlay/dimensions';
import { SINGLE_LINE_SHAPE } from './lineShape';
import type { Shape, ShapeValue } from './Shape';
import { validateTypedLength } from './validateTypedLength';

/** The middle of the line has its length and angle. */
const SPACING_LABEL_RATIO = 0.75;

/** A line that also shows its distance from the nearest parallel grid or reference plane. */
export function createDatumLineShape(model: ModelReader): Shape {
  return {
    ...SINGLE_LINE_SHAPE,
    listValues: ([start, end], mmPerPoint) => [
      ...SINGLE_LINE_SHAPE.listValues([start, end], mmPerPoint),
      ...listSpacingValues(model, { start, end }),
    ],
  };
}

function listSpacingValues(model: ModelReader, line: Curve): ShapeValue[] {
  const neighbours = ([1, -1] as const).flatMap(
    side => findParallelNeighbour(createLineBand(line), listDatumBands(model), side) ?? [],
  );
  const neighbour = findMinimumBy(neighbours, candidate => candidate.clearDistance);
  if (!neighbour) {
    return [];
  }
  const { side, clearDistance } = neighbour;
  const distanceAlong = neighbour.start + SPACING_LABEL_RATIO * (neighbour.end - neighbour.start);
  const [start, end] = [0, side * clearDistance].map(offset =>
    getCurvePoint(line, distanceAlong, offset),
  );
  return [
    {
      ...measureDimension({ start, end }, 0),
      key: 'spacing',
      labelKey: 'datums:editor.spacing',
      applyValue: spacing => {
        validateTypedLength(spacing);
        const movedLine = offsetCurve(line, side * (clearDistance - spacing));
        return [movedLine.start, movedLine.end];
      },
    },
  ];
}
