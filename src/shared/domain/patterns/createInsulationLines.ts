import { findArc, getDirection2, projectOntoCurve, reverseCurve } from '../geometry';
import type { Curve, Point2, Region } from '../geometry';
import { clipPolyline } from './clipPolyline';
import type { LayerBand } from './findLayerBand';
import { MAXIMUM_SEGMENT_COUNT } from './LineFamily';

/** One period of a wave, in layer thicknesses: x runs along the centre line and y to its left. */
interface Wave {
  /** In paper mm. In a thinner layer the lines of this wave would merge. */
  readonly minimumThickness: number;
  readonly period: number;
  readonly points: readonly Point2[];
}

/** Less than half, so that the wave does not touch the faces of the layer. */
const AMPLITUDE = 0.47;
const LOOP_PERIOD = 0.56;
const LOOP_RADIUS = 0.24;
/** In radians. More than a half turn, so that each loop narrows towards its base. */
const LOOP_SWEEP_ANGLE = 4;

/** In descending order of detail. */
const WAVES: readonly Wave[] = [
  { minimumThickness: 4, period: LOOP_PERIOD, points: createLoopPair(16) },
  { minimumThickness: 1.8, period: LOOP_PERIOD, points: createLoopPair(6) },
  {
    minimumThickness: 0.45,
    period: 1.1,
    points: [
      { x: 0, y: AMPLITUDE },
      { x: 0.55, y: -AMPLITUDE },
    ],
  },
];

function createLoopPair(chordCount: number): Point2[] {
  const angles = Array.from(
    { length: chordCount + 1 },
    (_, index) => LOOP_SWEEP_ANGLE * (index / chordCount - 0.5),
  );
  const leftLoop = angles.map(angle => ({
    x: LOOP_RADIUS * Math.sin(angle),
    y: AMPLITUDE - LOOP_RADIUS * (1 - Math.cos(angle)),
  }));
  return [...leftLoop, ...leftLoop.map(({ x, y }) => ({ x: x + LOOP_PERIOD / 2, y: -y }))];
}

/** Returns the batt insulation symbol along `band`, clipped to `region`. */
export function createInsulationLines(region: Region, band: LayerBand, scale: number): Point2[][] {
  const { thickness } = band;
  const wave = WAVES.find(({ minimumThickness }) => thickness / scale >= minimumThickness);
  if (!wave) {
    return [];
  }
  const period = wave.period * thickness;
  const centreLine = orientCurve(band.centreLine);
  const phase = projectOntoCurve(centreLine, { x: 0, y: 0 }).distanceAlong;
  const distances = region[0].map(point => projectOntoCurve(centreLine, point).distanceAlong);
  const firstIndex = Math.floor((Math.min(...distances) - phase) / period) - 1;
  const lastIndex = Math.ceil((Math.max(...distances) - phase) / period);
  const segmentCount = (lastIndex - firstIndex) * wave.points.length;
  if (segmentCount > MAXIMUM_SEGMENT_COUNT) {
    return [];
  }

  const getPoint = createCurveMapping(centreLine);
  const polyline: Point2[] = [];
  for (let periodIndex = firstIndex; periodIndex <= lastIndex; periodIndex++) {
    for (let pointIndex = 0; pointIndex < wave.points.length; pointIndex++) {
      const { x, y } = wave.points[pointIndex];
      polyline.push(getPoint(phase + periodIndex * period + x * thickness, y * thickness));
    }
  }
  return clipPolyline(polyline, region);
}

/** Collinear layers get the same wave whichever way each was drawn. */
function orientCurve(curve: Curve): Curve {
  const { x, y } = getDirection2(curve.start, curve.end);
  return 2 * x + y < 0 ? reverseCurve(curve) : curve;
}

/** Equivalent to `getCurvePoint`, without solving the curve again for each point. */
function createCurveMapping(curve: Curve): (distanceAlong: number, leftOffset: number) => Point2 {
  const arc = findArc(curve);
  if (!arc) {
    const { x: startX, y: startY } = curve.start;
    const { x, y } = getDirection2(curve.start, curve.end);
    return (distanceAlong, leftOffset) => ({
      x: startX + x * distanceAlong - y * leftOffset,
      y: startY + y * distanceAlong + x * leftOffset,
    });
  }
  const turnSign = Math.sign(arc.sweepAngle);
  return (distanceAlong, leftOffset) => {
    const angle = arc.startAngle + (turnSign * distanceAlong) / arc.radius;
    const radius = arc.radius - turnSign * leftOffset;
    return {
      x: arc.centre.x + radius * Math.cos(angle),
      y: arc.centre.y + radius * Math.sin(angle),
    };
  };
}
