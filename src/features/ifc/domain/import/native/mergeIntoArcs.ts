import {
  calculateBulge,
  getCurveMidpoint,
  isSamePoint2,
  projectOntoCurve,
  type Curve,
} from '#shared/domain/geometry';
import { SHAPE_TOLERANCE_MM } from './isSameShape';

const MINIMUM_CHORD_COUNT = 4;

/** How far the middle of a chord may be from its arc. */
const CHORD_TOLERANCE_MM = 10;

/** Replaces each run of straight `edges` that are the chords of one arc by that arc. */
export function mergeIntoArcs(edges: readonly Curve[]): Curve[] {
  const curves: Curve[] = [];
  for (let startIndex = 0; startIndex < edges.length;) {
    let curve = edges[startIndex];
    let mergedCount = 1;
    for (let count = MINIMUM_CHORD_COUNT; startIndex + count <= edges.length; count++) {
      const arc = fitArc(edges.slice(startIndex, startIndex + count));
      if (!arc) {
        break;
      }
      curve = arc;
      mergedCount = count;
    }
    curves.push(curve);
    startIndex += mergedCount;
  }
  return curves;
}

function fitArc(chords: readonly Curve[]): Curve | undefined {
  const { start } = chords[0];
  const { end } = chords[chords.length - 1];
  if (isSamePoint2(start, end)) {
    return undefined;
  }
  const through = chords[Math.floor(chords.length / 2)].start;
  const arc = { start, end, bulge: calculateBulge(start, through, end) };
  const isChord = (chord: Curve, index: number): boolean =>
    isSamePoint2(chord.start, chords[index - 1]?.end ?? start) &&
    Math.abs(projectOntoCurve(arc, chord.start).leftOffset) <= SHAPE_TOLERANCE_MM &&
    Math.abs(projectOntoCurve(arc, getCurveMidpoint(chord)).leftOffset) <= CHORD_TOLERANCE_MM;
  // A bulge of 1 is a semicircle.
  return Math.abs(arc.bulge) <= 1 && chords.every(isChord) ? arc : undefined;
}
