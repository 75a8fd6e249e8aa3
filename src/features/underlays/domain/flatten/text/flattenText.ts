import { getDistance2, getVectorAngle, subtract2, type Point3 } from '#shared/domain/geometry';
import { FONT_METRICS } from '#shared/domain/text';
import type { Figure } from '../Figure';
import type { TextShape } from '../SourceShape';
import {
  composeTransforms,
  createPlacement,
  getObjectFrame,
  projectTransform,
  type Transform3,
} from '../transforms';
import { calculateFontSize, measureRun, placeTextRuns, type PositionedRun } from './placeTextRuns';
import { replacePercentCodes } from './specialCharacters';

const HORIZONTAL_ALIGNMENTS = { aligned: 3, middle: 4, fit: 5 };

/** The share of the width that is left of the anchor, by horizontal alignment. */
const WIDTH_RATIOS = [0, 0.5, 1, 0, 0.5, 0];

/** The height of the anchor above the baseline in em, by vertical alignment. */
const ANCHOR_HEIGHTS = [
  0,
  -FONT_METRICS.descent,
  FONT_METRICS.capHeight / 2,
  FONT_METRICS.capHeight,
];

interface AnchoredRun {
  readonly run: PositionedRun;
  readonly anchor: Point3;
  readonly rotation: number;
}

export function flattenText(shape: TextShape, transform: Transform3): Figure[] {
  const text = replacePercentCodes(shape.text);
  const { aligned, fit } = HORIZONTAL_ALIGNMENTS;
  const isBetweenPoints =
    [aligned, fit].includes(shape.horizontalAlignment) &&
    getDistance2(shape.position, shape.alignmentPoint) > 0;
  const { run, anchor, rotation } = isBetweenPoints
    ? fitBetweenPoints(shape, text)
    : alignAtPoint(shape, text);
  const scale = { x: shape.isBackward ? -1 : 1, y: shape.isUpsideDown ? -1 : 1, z: 1 };
  const placement = createPlacement(anchor, rotation, scale);
  const plane = composeTransforms(transform, getObjectFrame(shape.normal), placement);
  return placeTextRuns([run], projectTransform(plane));
}

function alignAtPoint(shape: TextShape, text: string): AnchoredRun {
  const { horizontalAlignment, verticalAlignment, rotation } = shape;
  const size = calculateFontSize(shape.height, shape.widthFactor);
  const anchorHeight =
    horizontalAlignment === HORIZONTAL_ALIGNMENTS.middle
      ? FONT_METRICS.capHeight / 2
      : (ANCHOR_HEIGHTS[verticalAlignment] ?? 0);
  const position = {
    x: -measureRun({ text, size }) * (WIDTH_RATIOS[horizontalAlignment] ?? 0),
    y: -anchorHeight * size,
  };
  const isAtBaselineStart = horizontalAlignment === 0 && verticalAlignment === 0;
  const anchor = isAtBaselineStart ? shape.position : shape.alignmentPoint;
  return { run: { text, size, position }, anchor, rotation };
}

function fitBetweenPoints(shape: TextShape, text: string): AnchoredRun {
  const width = getDistance2(shape.position, shape.alignmentPoint);
  const hasFixedHeight = shape.horizontalAlignment === HORIZONTAL_ALIGNMENTS.fit;
  const maximumSize = hasFixedHeight ? calculateFontSize(shape.height, 1) : Infinity;
  const size = Math.min(width / measureRun({ text, size: 1 }), maximumSize);
  return {
    run: { text, size, position: { x: (width - measureRun({ text, size })) / 2, y: 0 } },
    anchor: shape.position,
    rotation: getVectorAngle(subtract2(shape.alignmentPoint, shape.position)),
  };
}
