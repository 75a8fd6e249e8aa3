import { createPolygon, type Primitive } from '#shared/domain/display-list';
import { getBoundsCorners, type Point2 } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import { MM_PER_INCH, type LengthUnit } from '#shared/domain/units';

/** In paper mm. */
const MAXIMUM_LENGTH = 50;
const BAR_HEIGHT = 1.1;
const LABEL_SIZE = 1.8;
const LABEL_OFFSET = 3.2;
const STROKE = { colour: 'ink', width: 0.13 } as const;

/** The largest unit is first. */
const METRIC_UNITS = [
  { unitLength: 1000, symbol: ' m' },
  { unitLength: 1, symbol: ' mm' },
];
const IMPERIAL_UNITS = [
  { unitLength: 12 * MM_PER_INCH, symbol: "'" },
  { unitLength: MM_PER_INCH, symbol: '"' },
];

/** Draws a bar of 1, 2 or 5 times a power of ten units. `topLeft` is in paper mm. */
export function drawScaleBar(topLeft: Point2, scale: number, units: LengthUnit): Primitive[] {
  const [largeUnit, smallUnit] = units === 'ft-in' ? IMPERIAL_UNITS : METRIC_UNITS;
  const modelLength = MAXIMUM_LENGTH * scale;
  const { unitLength, symbol } = modelLength >= largeUnit.unitLength ? largeUnit : smallUnit;
  const magnitude = 10 ** Math.floor(Math.log10(modelLength / unitLength));
  const digit = [5, 2].find(value => value * magnitude * unitLength <= modelLength) ?? 1;
  const segmentCount = digit === 2 ? 4 : 5;
  const unitCount = digit * magnitude;
  const values = Array.from(
    { length: segmentCount + 1 },
    (_, index) => (unitCount * index) / segmentCount,
  );
  const getX = (value: number): number => topLeft.x + (value * unitLength) / scale;

  const segments = values.slice(1).map((value, index) => {
    const bounds = {
      minX: getX(values[index]),
      minY: topLeft.y - BAR_HEIGHT,
      maxX: getX(value),
      maxY: topLeft.y,
    };
    const colour = index % 2 === 0 ? 'ink' : 'paper';
    return createPolygon([getBoundsCorners(bounds)], { stroke: STROKE, fill: { colour } });
  });
  const labels = values.filter(Number.isInteger).flatMap(value =>
    layOutText({
      text: value === unitCount ? `${value}${symbol}` : String(value),
      position: { x: getX(value), y: topLeft.y - LABEL_OFFSET },
      size: LABEL_SIZE,
      scale: 1,
      alignment: 'centre',
    }),
  );
  return [...segments, ...labels];
}
