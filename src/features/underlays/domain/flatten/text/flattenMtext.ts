import { getMaximumBy, sumBy } from '#shared/domain/collections';
import { clamp, cross3, getLength3, normalize3 } from '#shared/domain/geometry';
import type { Figure } from '../Figure';
import type { MtextShape } from '../SourceShape';
import {
  composeTransforms,
  getObjectFrame,
  projectTransform,
  type Transform3,
} from '../transforms';
import { parseMtext, type MtextSpan } from './parseMtext';
import { measureRun, placeTextRuns, type PositionedRun } from './placeTextRuns';
import { convertSpanToRun, measureSpans, wrapParagraph } from './wrapParagraph';

/** The distance between baselines in cap heights, at a line spacing factor of 1. */
const LINE_PITCH = 5 / 3;

export function flattenMtext(shape: MtextShape, transform: Transform3): Figure[] {
  const { xAxis: defaultAxis, zAxis } = getObjectFrame(shape.normal);
  const xAxis = getLength3(shape.direction) > 0 ? normalize3(shape.direction) : defaultAxis;
  const frame = { origin: shape.position, xAxis, yAxis: cross3(zAxis, xAxis), zAxis };
  return placeTextRuns(layOutMtext(shape), projectTransform(composeTransforms(transform, frame)));
}

function layOutMtext(shape: MtextShape): PositionedRun[] {
  const { text, height, widthFactor, wrapWidth } = shape;
  const lines = parseMtext(text, { height, widthFactor }).flatMap(paragraph =>
    wrapParagraph(paragraph, wrapWidth),
  );
  const attachmentIndex = clamp(shape.attachment, 1, 9) - 1;
  const horizontalRatio = (attachmentIndex % 3) / 2;
  const verticalRatio = Math.floor(attachmentIndex / 3) / 2;
  const pitch = LINE_PITCH * (shape.lineSpacing > 0 ? shape.lineSpacing : 1);
  const boxWidth = wrapWidth > 0 ? wrapWidth : measureSpans(getMaximumBy(lines, measureSpans));
  const boxHeight = getLineHeight(lines[0]) + pitch * sumBy(lines.slice(1), getLineHeight);

  let y = boxHeight * verticalRatio;
  return lines.flatMap((line, lineIndex) => {
    const { alignmentRatio = horizontalRatio } = line[line.length - 1].format;
    let x = (boxWidth - measureSpans(line)) * alignmentRatio - boxWidth * horizontalRatio;
    y -= getLineHeight(line) * (lineIndex === 0 ? 1 : pitch);
    return line.map(convertSpanToRun).map(run => {
      const position = { x, y };
      x += measureRun(run);
      return { ...run, position };
    });
  });
}

function getLineHeight(line: readonly MtextSpan[]): number {
  return getMaximumBy(line, span => span.format.height).format.height;
}
