import type { RecordReader, Sheet, SheetPlacement } from '#features/model/domain';
import { formatScale, getViewNumber, isDrawingView, listPhaseLegend } from '#features/views/domain';
import {
  createCircle,
  createDisplayGroup,
  createPolyline,
  PAINT_ORDER,
  TEXT_SIZES,
} from '#shared/domain/display-list';
import type { DisplayGroup, Primitive, Translate } from '#shared/domain/display-list';
import { layOutText } from '#shared/domain/text';
import { drawNorthArrow } from './drawNorthArrow';
import { drawPhaseLegend } from './drawPhaseLegend';
import { drawScaleBar } from './drawScaleBar';

/** In paper mm. */
const BUBBLE_RADIUS = 5;
const TEXT_START_X = 12;
const NAME_SIZE = 4.2;
const RULE_CLEARANCE = 1.6;
const SCALE_BAR_GAP = 5;
const NORTH_ARROW_OFFSET = 11;
const LEGEND_GAP = 6;
const STROKE = { colour: 'ink', width: 0.35 } as const;

export interface CaptionContext {
  readonly records: RecordReader;
  readonly sheet: Sheet;
  readonly translate: Translate;
}

/** Draws a view's title, scale bar, north arrow and legend in paper mm, to the right of the origin. */
export function drawCaption(
  { viewId, scale, hasTitle, hasScaleBar, hasNorthArrow, hasPhaseLegend }: SheetPlacement,
  { records, sheet, translate }: CaptionContext,
): DisplayGroup | undefined {
  const view = records.findRecord('views', viewId);
  const { units, northAngle } = records.getProject();
  const primitives: Primitive[] = [];
  const createGroup = (): DisplayGroup => createDisplayGroup(PAINT_ORDER.annotation, primitives, 1);
  const getEndX = (): number => Math.max(0, createGroup().bounds.maxX);

  if (view && hasTitle) {
    const scaleLabel = isDrawingView(view)
      ? formatScale(scale, units)
      : translate('sheets:notToScale');
    primitives.push(...drawTitle(getViewNumber(records, sheet, viewId), view.name, scaleLabel));
  }
  if (hasScaleBar) {
    const topLeft = { x: getEndX() + SCALE_BAR_GAP, y: -RULE_CLEARANCE };
    primitives.push(...drawScaleBar(topLeft, scale, units));
  }
  if (view && hasTitle) {
    const rule = [2 * BUBBLE_RADIUS, getEndX()].map(x => ({ x, y: 0 }));
    primitives.push(createPolyline(rule, STROKE));
  }
  if (hasNorthArrow) {
    const centre = { x: getEndX() + NORTH_ARROW_OFFSET, y: 0 };
    primitives.push(...drawNorthArrow(centre, northAngle, translate('sheets:northLetter')));
  }
  if (view && hasPhaseLegend) {
    const entries = listPhaseLegend(records, view);
    primitives.push(...drawPhaseLegend(getEndX() + LEGEND_GAP, entries, translate));
  }
  return primitives.length > 0 ? createGroup() : undefined;
}

function drawTitle(viewNumber: number, name: string, scaleLabel: string): Primitive[] {
  const centre = { x: BUBBLE_RADIUS, y: 0 };
  const style = { size: NAME_SIZE, scale: 1, weight: 'semiBold' } as const;
  return [
    createCircle(centre, BUBBLE_RADIUS, { stroke: STROKE }),
    ...layOutText({
      ...style,
      text: String(viewNumber),
      position: centre,
      alignment: 'centre',
      verticalAlignment: 'middle',
    }),
    ...layOutText({ ...style, text: name, position: { x: TEXT_START_X, y: RULE_CLEARANCE } }),
    ...layOutText({
      text: scaleLabel,
      position: { x: TEXT_START_X, y: -RULE_CLEARANCE },
      size: TEXT_SIZES.normal,
      scale: 1,
      verticalAlignment: 'top',
    }),
  ];
}
