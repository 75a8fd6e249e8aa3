import { createPolyline, createPolylines } from '#shared/domain/display-list';
import type { Primitive, Translate } from '#shared/domain/display-list';
import { addScaled2, getDirection2, type Point2 } from '#shared/domain/geometry';
import { layOutText } from '#shared/domain/text';
import type { Snap, SnapName } from '../snapping/Snap';

/** In screen points. The label is above the point, where the hand does not cover it. */
const MARKER_RADIUS = 6;
const GUIDE_OVERSHOOT = 48;
const LABEL_OFFSET = { x: 14, y: 14 };
const LABEL_SIZE = 11;

/** Polylines within the square from -1 to 1. */
type Marker = readonly (readonly (readonly [x: number, y: number])[])[];

// prettier-ignore
const SHAPES = {
  square: [[[-1, -1], [1, -1], [1, 1], [-1, 1], [-1, -1]]],
  triangle: [[[-1, -1], [1, -1], [0, 1], [-1, -1]]],
  diamond: [[[-1, 0], [0, -1], [1, 0], [0, 1], [-1, 0]]],
  hourglass: [[[-1, -1], [1, -1], [-1, 1], [1, 1], [-1, -1]]],
  cross: [[[-1, -1], [1, 1]], [[-1, 1], [1, -1]]],
  plus: [[[-1, 0], [1, 0]], [[0, -1], [0, 1]]],
  rightAngle: [[[-1, 1], [-1, -1], [1, -1]], [[-1, 0], [0, 0], [0, -1]]],
} satisfies Record<string, Marker>;

const MARKERS: Record<SnapName, Marker> = {
  endpoint: SHAPES.square,
  drawnOpening: SHAPES.square,
  midpoint: SHAPES.triangle,
  intersection: SHAPES.cross,
  perpendicular: SHAPES.rightAngle,
  nearest: SHAPES.hourglass,
  datum: SHAPES.diamond,
  origin: SHAPES.diamond,
  extension: SHAPES.plus,
  alignment: SHAPES.plus,
  rightAngle: SHAPES.plus,
  angleStep: SHAPES.plus,
  lengthStep: SHAPES.plus,
};

/** Draws the marker, the label and the dashed guides of `snap`. */
export function drawSnap(
  { point, causes }: Snap,
  mmPerPoint: number,
  translate: Translate,
): Primitive[] {
  if (causes.length === 0) {
    return [];
  }
  const names = Array.from(new Set(causes.map(cause => cause.name)));
  return [
    ...causes.flatMap(({ source }) => (source ? drawGuide(source, point, mmPerPoint) : [])),
    drawMarker(causes.length > 1 ? SHAPES.cross : MARKERS[names[0]], point, mmPerPoint),
    ...layOutText({
      text: names.map(name => translate(`tools:snaps.${name}`)).join(' · '),
      position: addScaled2(point, LABEL_OFFSET, mmPerPoint),
      size: LABEL_SIZE,
      scale: mmPerPoint,
      weight: 'semiBold',
      colour: 'snap',
    }),
  ];
}

function drawGuide(source: Point2, point: Point2, mmPerPoint: number): Primitive[] {
  const end = addScaled2(point, getDirection2(source, point), GUIDE_OVERSHOOT * mmPerPoint);
  return [
    createPolyline([source, end], { colour: 'snap', width: 1, dashes: [4, 4] }),
    drawMarker(SHAPES.square, source, mmPerPoint),
  ];
}

function drawMarker(marker: Marker, centre: Point2, mmPerPoint: number): Primitive {
  const contours = marker.map(contour =>
    contour.map(([x, y]) => addScaled2(centre, { x, y }, MARKER_RADIUS * mmPerPoint)),
  );
  return createPolylines(contours, { colour: 'snap', width: 2 });
}
