import type { Door, RecordReader, Window } from '#features/model/domain';
import {
  dot2,
  findArc,
  getBoundsCorners,
  getDirection2,
  getDistance2,
  interpolate2,
  scale2,
  subtract2,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Ring } from '#shared/domain/geometry';
import { getOpeningPlacement, type OpeningPlacement } from '../hosted/getOpeningPlacement';
import { createFillingShape, getPartSections } from './FillingPart';
import type { FillingPart, FillingShape } from './FillingPart';
import { readFillingType } from './readFillingType';

export type Filling = Door | Window;

/** Maps the coordinates of `FillingPart` to the model. In an arc wall, x runs along the chord. */
export interface FillingLayout {
  readonly placement: OpeningPlacement;
  readonly shape: FillingShape;
  /** Right-handed, so the hand needs `xSign` as well. */
  readonly frame: Frame3;
  readonly xSign: 1 | -1;
  /** Widths grow by this ratio per mm of z, so that the frame meets the radial jambs of an arc. */
  readonly taper: number;
}

export function getFillingLayout(filling: Filling, records: RecordReader): FillingLayout {
  const placement = getOpeningPlacement(filling, records);
  const { start, end } = placement.centreLine;
  const arc = findArc(placement.centreLine);
  const origin = interpolate2(start, end, 0.5);
  const xAxis = scale2(getDirection2(start, end), filling.isFacingFlipped ? 1 : -1);
  const zAxis = { x: xAxis.y, y: -xAxis.x, z: 0 };
  return {
    placement,
    shape: createFillingShape(readFillingType(records, filling.typeId), {
      width: getDistance2(start, end),
      height: filling.height,
      wallThickness: placement.host.thickness * Math.cos((arc?.sweepAngle ?? 0) / 2),
    }),
    frame: {
      origin: { x: origin.x, y: origin.y, z: placement.sillElevation },
      xAxis: { x: xAxis.x, y: xAxis.y, z: 0 },
      yAxis: WORLD_FRAME.zAxis,
      zAxis,
    },
    xSign: filling.isFacingFlipped === filling.isHandFlipped ? -1 : 1,
    taper: arc ? 1 / dot2(subtract2(origin, arc.centre), zAxis) : 0,
  };
}

/** Does not apply the taper. */
export function convertToPlanPoint({ frame, xSign }: FillingLayout, x: number, z: number): Point2 {
  return {
    x: frame.origin.x + frame.xAxis.x * x * xSign + frame.zAxis.x * z,
    y: frame.origin.y + frame.xAxis.y * x * xSign + frame.zAxis.y * z,
  };
}

/** Returns the horizontal cut through the parts that have one of `roles`, in model coordinates. */
export function getSectionRings(
  layout: FillingLayout,
  parts: readonly FillingPart[],
  roles: readonly FillingPart['role'][],
): Ring[] {
  return parts
    .filter(part => roles.includes(part.role))
    .flatMap(getPartSections)
    .map(section =>
      getBoundsCorners(section).map(({ x, y: z }) =>
        convertToPlanPoint(layout, x * (1 + layout.taper * z), z),
      ),
    );
}
