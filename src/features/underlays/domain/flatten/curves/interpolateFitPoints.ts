import { add3, getLength3, scale3, subtract3 } from '#shared/domain/geometry';
import type { Vector3 } from '#shared/domain/geometry';
import type { SplineShape } from '../SourceShape';
import { closePath } from './arcs';

export type Nurbs = Pick<SplineShape, 'degree' | 'controlPoints' | 'knots' | 'weights'>;

type FitData = Pick<
  SplineShape,
  'fitPoints' | 'startTangent' | 'endTangent' | 'isClosed' | 'chordExponent'
>;

/** `length` is an interval of the parameter, and `direction` the mean derivative over it. */
interface Chord {
  readonly direction: Vector3;
  readonly length: number;
}

/** Each iteration at least halves the error of the tangents. */
const ITERATION_COUNT = 30;

/** Returns the cubic spline through the fit points. */
export function interpolateFitPoints(data: FitData): Nurbs {
  const points = closePath(data.fitPoints, data.isClosed ?? false).filter(
    (point, index, all) => index === 0 || getLength3(subtract3(point, all[index - 1])) > 0,
  );
  const chords = points.slice(1).map((point, index): Chord => {
    const vector = subtract3(point, points[index]);
    const length = getLength3(vector) ** (data.chordExponent ?? 1);
    return { direction: scale3(vector, 1 / length), length };
  });
  const tangents = chords.length > 0 ? solveTangents(chords, data) : [];
  const bezierPoints = chords.flatMap(({ length }, index) => [
    add3(points[index], scale3(tangents[index], length / 3)),
    add3(points[index + 1], scale3(tangents[index + 1], -length / 3)),
    points[index + 1],
  ]);
  return {
    degree: 3,
    controlPoints: [...points.slice(0, 1), ...bezierPoints],
    knots: [0, ...points.flatMap((_, index) => [index, index, index]), chords.length],
    weights: [],
  };
}

/** Solves for continuous curvature by Gauss-Seidel iteration, which also covers a closed curve. */
function solveTangents(chords: readonly Chord[], data: FitData): Vector3[] {
  const lastIndex = chords.length;
  const firstChord = chords[0];
  const lastChord = chords[lastIndex - 1];
  const tangents = [...chords, lastChord].map(chord => chord.direction);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    tangents[0] = data.isClosed
      ? calculateInnerTangent(lastChord, firstChord, tangents[lastIndex - 1], tangents[1])
      : calculateEndTangent(firstChord, tangents[1], data.startTangent);
    tangents[lastIndex] = data.isClosed
      ? tangents[0]
      : calculateEndTangent(lastChord, tangents[lastIndex - 1], data.endTangent);
    for (let index = 1; index < lastIndex; index++) {
      tangents[index] = calculateInnerTangent(
        chords[index - 1],
        chords[index],
        tangents[index - 1],
        tangents[index + 1],
      );
    }
  }
  return tangents;
}

/** Without `statedTangent`, the end has no curvature. */
function calculateEndTangent(
  chord: Chord,
  otherTangent: Vector3,
  statedTangent?: Vector3,
): Vector3 {
  return statedTangent && getLength3(statedTangent) > 0
    ? statedTangent
    : scale3(subtract3(scale3(chord.direction, 3), otherTangent), 0.5);
}

function calculateInnerTangent(
  previous: Chord,
  next: Chord,
  previousTangent: Vector3,
  nextTangent: Vector3,
): Vector3 {
  const previousShare = next.length / (previous.length + next.length);
  return add3(
    scale3(calculateEndTangent(previous, previousTangent), previousShare),
    scale3(calculateEndTangent(next, nextTangent), 1 - previousShare),
  );
}
