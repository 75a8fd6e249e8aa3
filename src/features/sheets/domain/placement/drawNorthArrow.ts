import {
  createCircle,
  createPolygon,
  TEXT_SIZES,
  type Primitive,
} from '#shared/domain/display-list';
import {
  addScaled2,
  convertToRadians,
  createUnitVector,
  type Point2,
} from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';

/** In paper mm. */
const RADIUS = 4.5;
const LETTER_DISTANCE = 6.3;
const STROKE = { colour: 'ink', width: 0.18 } as const;
const BARB_ANGLE = 145;

/** `northAngle` is in degrees, counterclockwise from the top of the sheet. */
export function drawNorthArrow(centre: Point2, northAngle: number, letter: string): Primitive[] {
  const getPoint = (angle: number, distance: number): Point2 =>
    addScaled2(centre, createUnitVector(convertToRadians(90 + northAngle + angle)), distance);
  const spine = [getPoint(0, RADIUS), getPoint(180, RADIUS / 3)];
  return [
    createCircle(centre, RADIUS, { stroke: STROKE }),
    createPolygon([[...spine, getPoint(BARB_ANGLE, RADIUS)]], {
      stroke: STROKE,
      fill: { colour: 'ink' },
    }),
    createPolygon([[...spine, getPoint(-BARB_ANGLE, RADIUS)]], { stroke: STROKE }),
    ...layOutText({
      text: letter,
      position: getPoint(0, LETTER_DISTANCE),
      size: TEXT_SIZES.normal,
      scale: 1,
      weight: 'semiBold',
      alignment: 'centre',
      verticalAlignment: 'middle',
    }),
  ];
}
