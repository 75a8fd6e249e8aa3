import { createPolylines } from '#shared/domain/display-list';
import {
  addScaled2,
  convertToDegrees,
  createUnitVector,
  findArc,
  FULL_TURN,
  getCurveMidpoint,
  getCurveTangent,
  getDirection2,
  getDistance2,
  getLeftNormal,
  getVectorAngle,
  intersectExtendedCurves,
  isSamePoint2,
  normalizeAngle,
  scale2,
  subtract2,
  tessellateCurve,
} from '#shared/domain/geometry';
import type { Curve, Point2 } from '#shared/domain/geometry';
import type { PaperStyle } from '../AnnotationContext';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { createLabel, getReadingDirection, measureLabel } from '../graphics/createLabel';
import { drawTerminator, getStyleStroke } from '../graphics/strokes';
import {
  getClosestReferencePoint,
  isPointCurve,
  type ResolvedReference,
} from '../references/resolveReferences';
import { getExtensionLine, LABEL_GAP } from './drawChain';

/** In paper mm. It takes a label that is wider than its arc past the extension lines. */
const NARROW_ANGLE_LABEL_GAP = 2;

interface AngleLayout {
  readonly vertex: Point2;
  /** Counterclockwise, from the first of `references` to the second. */
  readonly arc: Curve;
  readonly sweepAngle: number;
  readonly references: readonly ResolvedReference[];
}

/** Measures the one of the four angles between two straight lines that contains `position`. */
export function layOutAngle(
  references: readonly ResolvedReference[],
  position: Point2,
): AngleLayout | undefined {
  const lines = references.filter(({ curve }) => !findArc(curve) && !isPointCurve(curve));
  const [vertex] =
    lines.length === 2 ? intersectExtendedCurves(lines[0].curve, lines[1].curve) : [];
  if (!vertex || isSamePoint2(vertex, position)) {
    return undefined;
  }
  const positionAngle = getVectorAngle(subtract2(position, vertex));
  const rays = lines
    .flatMap(reference =>
      [0, Math.PI].map(turn => ({
        reference,
        angle: normalizeAngle(
          getVectorAngle(getCurveTangent(reference.curve, 0)) + turn - positionAngle,
        ),
      })),
    )
    .sort((a, b) => a.angle - b.angle);
  const [first, second] = [rays[rays.length - 1], rays[0]];
  const sweepAngle = FULL_TURN - first.angle + second.angle;
  const [start, end] = [first, second].map(({ angle }) =>
    addScaled2(vertex, createUnitVector(positionAngle + angle), getDistance2(vertex, position)),
  );
  return {
    vertex,
    sweepAngle,
    arc: { start, end, bulge: Math.tan(sweepAngle / 4) },
    references: [first.reference, second.reference],
  };
}

export function drawAngle(
  { vertex, arc, sweepAngle, references }: AngleLayout,
  formatValue: (degrees: number) => string,
  { style, scale }: PaperStyle,
): AnnotationFigure {
  // A short mark cannot show which lines an angle is between.
  const paper = { style: { ...style, hasExtensionLines: true }, scale };
  const ends = [arc.start, arc.end];
  const rays = ends.map(end => getDirection2(vertex, end));
  const extensionLines = ends.map((end, index) =>
    getExtensionLine(end, getClosestReferencePoint(references[index], end), rays[index], paper),
  );
  const text = formatValue(convertToDegrees(sweepAngle));
  const { width, height } = measureLabel(text, paper);
  const gap =
    width < sweepAngle * getDistance2(vertex, arc.start) ? LABEL_GAP : NARROW_ANGLE_LABEL_GAP;
  const middle = getCurveMidpoint(arc);
  const outwards = getDirection2(vertex, middle);
  const position = addScaled2(middle, outwards, gap * scale + height / 2);
  const rotation = getVectorAngle(getReadingDirection(getLeftNormal(outwards)));
  return {
    lines: [
      createPolylines([tessellateCurve(arc), ...extensionLines], getStyleStroke(style)),
      drawTerminator(arc.start, scale2(getLeftNormal(rays[0]), -1), paper),
      drawTerminator(arc.end, getLeftNormal(rays[1]), paper),
    ],
    labels: [createLabel({ text, position, rotation }, paper)],
  };
}
