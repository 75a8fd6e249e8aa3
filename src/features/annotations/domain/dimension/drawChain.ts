import { createPolylines, type PathPrimitive } from '#shared/domain/display-list';
import {
  addScaled2,
  cross2,
  getDirection2,
  getDistance2,
  getLeftNormal,
  getVectorAngle,
  scale2,
  subtract2,
} from '#shared/domain/geometry';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import type { PaperStyle } from '../AnnotationContext';
import type { AnnotationFigure } from '../AnnotationDefinition';
import { createLabel, measureLabel } from '../graphics/createLabel';
import { ARROW_LENGTH, drawTerminator, getStyleStroke } from '../graphics/strokes';
import { getClosestReferencePoint } from '../references/resolveReferences';
import type { Chain } from './layOutChain';
import { placeChainLabels, type LabelRow } from './placeChainLabels';

/** In paper mm. */
const OVERSHOOT = 1.4;
const EXTENSION_GAP = 1.5;
const LABEL_CLEARANCE = 0.08;
const END_LABEL_GAP = 0.6;
export const LABEL_GAP = 0.25;

export function drawChain(
  chain: Chain,
  formatValue: (length: number) => string,
  paper: PaperStyle,
): AnnotationFigure {
  const { origin, direction, stations } = chain;
  const { style, scale } = paper;
  const normal = getLeftNormal(direction);
  const getPoint = (distance: number, offset = 0): Point2 =>
    addScaled2(addScaled2(origin, direction, distance), normal, offset);

  const segments = stations.slice(1).map(({ distance: end }, index) => {
    const start = stations[index].distance;
    const text = formatValue(end - start);
    const { width, height } = measureLabel(text, paper);
    return { start, end, text, height, width: width + 2 * LABEL_CLEARANCE * scale };
  });
  const leaders: Point2[][] = [];
  const placements = placeChainLabels(
    segments,
    listOverflowRows(chain, paper),
    END_LABEL_GAP * scale,
  );
  const labels = placements.map(({ row, distance }, index) => {
    const { start, end, text, height } = segments[index];
    const position = getPoint(distance, getRowOffset(row, height, scale));
    if (row === 'raised' || (row === 'below' && distance > end)) {
      leaders.push([
        getPoint((start + end) / 2),
        addScaled2(position, normal, row === 'below' ? height / 2 : -height / 2),
      ]);
    }
    return createLabel({ text, position, rotation: getVectorAngle(direction) }, paper);
  });

  const overshoot = style.terminator === 'tick' ? OVERSHOOT * scale : 0;
  const line = [
    getPoint(segments[0].start - overshoot),
    getPoint(segments[segments.length - 1].end + overshoot),
  ];
  const extensionLines = stations.map(({ reference, point }) =>
    getExtensionLine(point, getClosestReferencePoint(reference, point), normal, paper),
  );
  return {
    lines: [createPolylines([line, ...extensionLines, ...leaders], getStyleStroke(style))],
    marks: drawTerminators(chain, paper),
    labels,
  };
}

/** Returns the line through `point` that leads to `source`, or a short mark along `axis`. */
export function getExtensionLine(
  point: Point2,
  source: Point2,
  axis: Vector2,
  { style, scale }: PaperStyle,
): Point2[] {
  if (
    !style.hasExtensionLines ||
    getDistance2(point, source) <= (OVERSHOOT + EXTENSION_GAP) * scale
  ) {
    return [-1, 1].map(sign => addScaled2(point, axis, sign * OVERSHOOT * scale));
  }
  const outwards = getDirection2(source, point);
  return [
    addScaled2(source, outwards, EXTENSION_GAP * scale),
    addScaled2(point, outwards, OVERSHOOT * scale),
  ];
}

/** Extension lines would run through the labels on their side. */
function listOverflowRows({ direction, stations }: Chain, { style }: PaperStyle): LabelRow[] {
  const sourceOffset = stations
    .map(({ reference, point }) =>
      cross2(direction, subtract2(getClosestReferencePoint(reference, point), point)),
    )
    .reduce((sum, offset) => sum + offset);
  if (!style.hasExtensionLines || Math.round(sourceOffset) === 0) {
    return ['below', 'raised'];
  }
  return sourceOffset > 0 ? ['below'] : ['raised'];
}

function getRowOffset(row: LabelRow, labelHeight: number, scale: number): number {
  const offsets = {
    inline: LABEL_GAP * scale + labelHeight / 2,
    raised: LABEL_GAP * scale + 1.5 * labelHeight,
    below: -OVERSHOOT * scale - labelHeight / 2,
  };
  return offsets[row];
}

/** A segment that has no room for two arrows gets dots. */
function drawTerminators({ direction, stations }: Chain, paper: PaperStyle): PathPrimitive[] {
  if (paper.style.terminator !== 'arrow') {
    return stations.map(({ point }) => drawTerminator(point, direction, paper));
  }
  return stations.slice(1).flatMap((end, index) => {
    const start = stations[index];
    const terminator =
      end.distance - start.distance > 2 * ARROW_LENGTH * paper.scale ? 'arrow' : 'dot';
    return [
      drawTerminator(start.point, scale2(direction, -1), paper, terminator),
      drawTerminator(end.point, direction, paper, terminator),
    ];
  });
}
