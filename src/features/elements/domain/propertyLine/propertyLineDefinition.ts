import type { PropertyLine } from '#features/model/domain';
import {
  createPolyline,
  DASH_PATTERNS,
  TEXT_SIZES,
  type Primitive,
} from '#shared/domain/display-list';
import {
  addScaled2,
  convertToRadians,
  createUnitVector,
  getCurveLength,
  getCurveMidpoint,
  getLeftNormal,
  tessellateCurve,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { getBaseLineAngle, getBaseLineCurve } from '../baseLine';
import { createSymbolStroke } from '../createSymbolStroke';
import type { PlanSymbolContext } from '../ElementDefinition';
import { createLineDefinition } from '../line/createLineDefinition';

/** In paper mm, from the line to the middle of a label. */
const LABEL_OFFSET = 2.2;

/** Formats degrees, minutes and seconds as a survey does, without trailing zero parts. */
function formatSexagesimalAngle(angle: number): string {
  const totalSeconds = Math.round(angle * 3600);
  const degrees = Math.floor(totalSeconds / 3600) % 360;
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  const minutesText = minutes > 0 || seconds > 0 ? ` ${minutes}'` : '';
  const secondsText = seconds > 0 ? ` ${seconds}"` : '';
  return `${degrees}°${minutesText}${secondsText}`;
}

/** Draws the line with its length above it and its angle below it. */
function buildPropertyLineSymbol(
  line: PropertyLine,
  { view, text }: PlanSymbolContext,
): Primitive[] {
  if (view.kind === 'ceilingPlan') {
    return [];
  }
  const curve = getBaseLineCurve(line);
  const angle = getBaseLineAngle(line);
  // Text reads from the bottom or the right of the sheet.
  const rotation = convertToRadians(angle > 90 && angle <= 270 ? angle - 180 : angle);
  const upDirection = getLeftNormal(createUnitVector(rotation));
  const createLabel = (label: string, offset: number): Primitive[] =>
    layOutText({
      text: label,
      position: addScaled2(getCurveMidpoint(curve), upDirection, offset * view.scale),
      size: TEXT_SIZES.normal,
      scale: view.scale,
      rotation,
      alignment: 'centre',
      verticalAlignment: 'middle',
    });
  return [
    createPolyline(
      tessellateCurve(curve),
      createSymbolStroke(view, 'visible', DASH_PATTERNS.centreLine),
    ),
    ...createLabel(text.formatLength(getCurveLength(curve)), LABEL_OFFSET),
    ...createLabel(formatSexagesimalAngle(angle), -LABEL_OFFSET),
  ];
}

export const propertyLineDefinition = createLineDefinition<PropertyLine>({
  labelKey: 'elements:categories.propertyLine',
  buildPlanSymbol: buildPropertyLineSymbol,
});
