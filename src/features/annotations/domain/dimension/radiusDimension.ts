import {
  addScaled2,
  dot2,
  findArc,
  getClosestCurvePoint,
  getDirection2,
  getLeftNormal,
  getVectorAngle,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { PaperStyle } from '../AnnotationContext';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { createLabel, getReadingDirection, measureLabel } from '../graphics/createLabel';
import { ARROW_LENGTH, drawLeader } from '../graphics/strokes';
import type { ResolvedReference } from '../references/resolveReferences';
import { LABEL_GAP } from './drawChain';

interface RadiusLayout {
  readonly radius: number;
  /** The point of the arc that the arrow touches. */
  readonly tip: Point2;
  readonly outwards: Vector2;
  /** From `tip` to the end of the line, negative towards the centre. */
  readonly offset: number;
}

export function layOutRadius(
  [reference]: readonly ResolvedReference[],
  position: Point2,
): RadiusLayout | undefined {
  const arc = reference && findArc(reference.curve);
  if (!arc) {
    return undefined;
  }
  const tip = getClosestCurvePoint(reference.curve, position);
  const outwards = getDirection2(arc.centre, tip);
  return { radius: arc.radius, tip, outwards, offset: dot2(subtract2(position, tip), outwards) };
}

/** The line is always long enough to carry the arrow and the label. */
export function drawRadius(
  { radius, tip, outwards, offset }: RadiusLayout,
  formatValue: (radius: number) => string,
  paper: PaperStyle,
): AnnotationFigure {
  const text = formatValue(radius);
  const { width, height } = measureLabel(text, paper);
  const sign = offset < 0 ? -1 : 1;
  const length = Math.max(Math.abs(offset), width + ARROW_LENGTH * paper.scale);
  const direction = getReadingDirection(outwards);
  const position = addScaled2(
    addScaled2(tip, outwards, sign * (length - width / 2)),
    getLeftNormal(direction),
    LABEL_GAP * paper.scale + height / 2,
  );
  return {
    lines: drawLeader([tip, addScaled2(tip, outwards, sign * length)], paper, 'arrow'),
    labels: [createLabel({ text, position, rotation: getVectorAngle(direction) }, paper)],
  };
}
