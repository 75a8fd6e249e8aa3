import { createCircle, type Primitive, type TextContext } from '#shared/domain/display-list';
import {
  getCurveLength,
  getCurveMidpoint,
  getCurvePoint,
  getVectorAngle,
  subtract2,
  type Curve,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { getItemNameKey } from '../furnitureFamilies';
import { listFaces, listFurniture, type ScanPlan } from '../plan/ScanPlan';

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
  const { text, mmPerPoint: scale } = context;
  const names = listFurniture(plan).flatMap(item => {
    const name = text.translate(getItemNameKey(item), { count: 1 });
    const canFit =
      item.bottom === 0 &&
      item.depth > TEXT_SIZE * scale &&
      measureLabel(name, context) < getCurveLength(item.curve);
    const position = getCurveMidpoint(item.curve);
    const rotation = getReadingAngle(item.curve);
    return canFit
      ? layOutText({ ...CENTRED_TEXT, text: name, position, rotation, scale, colour: 'muted' })
      : [];
  });
  return [
    ...names,
    ...listFaces(plan).flatMap(({ curve }, index) => drawWallLabel(curve, index + 1, context)),
  ];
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
