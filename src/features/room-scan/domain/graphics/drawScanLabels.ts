import {
  createCircle,
  createDisplayGroup,
  PAINT_ORDER,
  type Primitive,
  type TextContext,
} from '#shared/domain/display-list';
import {
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  getVectorAngle,
  hasBoundsOverlap2,
  subtract2,
  type Bounds2,
  type Curve,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { getItemNameKey } from '../furnitureFamilies';
import { listFaces, listFurniture, type PlanFurniture, type ScanPlan } from '../plan/ScanPlan';

/** In screen points. */
const TEXT_SIZE = 11;
const BADGE_RADIUS = 9;
const LABEL_CLEARANCE = 13;
const BADGE_GAP = 4;

/** A wall that is vertical but for noise gets text that reads upwards. */
const VERTICAL_SLOPE = 0.1;

const CENTRED_TEXT = { size: TEXT_SIZE, alignment: 'centre', verticalAlignment: 'middle' } as const;

interface LabelContext {
  readonly text: TextContext;
  readonly mmPerPoint: number;
  readonly wallThickness: number;
}

/** Draws the number and length of each wall and the name of the furniture, where they fit. */
export function drawScanLabels(plan: ScanPlan, context: LabelContext): Primitive[] {
  const labels = listFaces(plan).map(({ curve }, index) =>
    drawWallLabel(curve, index + 1, context),
  );
  const getLabelBounds = (label: readonly Primitive[]): Bounds2 =>
    createDisplayGroup(PAINT_ORDER.symbol, label, context.mmPerPoint).bounds;
  for (const item of listFurniture(plan)) {
    const name = drawFurnitureName(item, context);
    const bounds = getLabelBounds(name);
    if (!labels.some(label => hasBoundsOverlap2(getLabelBounds(label), bounds))) {
      labels.push(name);
    }
  }
  return labels.flat();
}

function drawFurnitureName(item: PlanFurniture, context: LabelContext): Primitive[] {
  const scale = context.mmPerPoint;
  const text = context.text.translate(getItemNameKey(item), { count: 1 });
  if (item.depth < TEXT_SIZE * scale || measureLabel(text, context) > getCurveLength(item.curve)) {
    return [];
  }
  const position = getCurveMidpoint(item.curve);
  const rotation = getReadingAngle(item.curve);
  return layOutText({ ...CENTRED_TEXT, text, position, rotation, scale, colour: 'muted' });
}

function drawWallLabel(curve: Curve, wallNumber: number, context: LabelContext): Primitive[] {
  const { text, mmPerPoint: scale, wallThickness } = context;
  const length = getCurveLength(curve);
  const badgeWidth = 2 * BADGE_RADIUS * scale;
  if (length < badgeWidth) {
    return [];
  }
  const lengthText = text.formatLength(Math.round(length));
  const textWidth = measureLabel(lengthText, context) + 2 * BADGE_GAP * scale;
  const hasLength = textWidth + 2 * badgeWidth < length;
  const offset = wallThickness + LABEL_CLEARANCE * scale;
  const readingSign = isReadForwards(curve) ? 1 : -1;
  const badgeShift = hasLength ? -readingSign * textWidth : 0;
  const centre = getCurvePoint(curve, (length + badgeShift) / 2, offset);
  return [
    createCircle(centre, badgeWidth / 2, { fill: { colour: 'accent', opacity: 0.18 } }),
    ...layOutText({
      ...CENTRED_TEXT,
      text: String(wallNumber),
      position: centre,
      scale,
      weight: 'semiBold',
    }),
    ...layOutText({
      ...CENTRED_TEXT,
      text: hasLength ? lengthText : '',
      position: getCurvePoint(curve, (length + readingSign * badgeWidth) / 2, offset),
      rotation: getReadingAngle(curve),
      scale,
    }),
  ];
}

function measureLabel(label: string, { text, mmPerPoint }: LabelContext): number {
  return text.measureText(label, 'Inter-Regular') * TEXT_SIZE * mmPerPoint;
}

function isReadForwards({ start, end }: Curve): boolean {
  return end.x - start.x + VERTICAL_SLOPE * (end.y - start.y) > 0;
}

function getReadingAngle(curve: Curve): number {
  const { start, end } = curve;
  return getVectorAngle(isReadForwards(curve) ? subtract2(end, start) : subtract2(start, end));
}
