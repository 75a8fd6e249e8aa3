import { getElement, getLevelElevation } from '#features/model/domain';
import type { HostedElement, Recess, RecordReader } from '#features/model/domain';
import { findArc, getCurvePoint, offsetCurve, tessellateCurve } from '#shared/domain/geometry';
import type { Curve, Ring } from '#shared/domain/geometry';
import { getWallLayout, type WallLayout } from '../wall/getWallLayout';
import { findRecess, getCutStrip } from './recess';

/** The position of the rough opening of a door, a window or a wall opening. */
export interface OpeningPlacement {
  readonly host: WallLayout;
  /** The host's centre line between the jambs, in the direction of its base line. */
  readonly centreLine: Curve;
  readonly sillElevation: number;
  readonly headElevation: number;
  readonly recess?: Recess;
}

export function getHostLayout(
  element: Pick<HostedElement, 'hostWallId'>,
  records: RecordReader,
): WallLayout {
  return getWallLayout(getElement(records, 'wall', element.hostWallId), records);
}

export function getOpeningPlacement(
  element: HostedElement,
  records: RecordReader,
): OpeningPlacement {
  const { offsetAlong, width } = element;
  const host = getHostLayout(element, records);
  const arc = findArc(host.curve);
  const sillElevation = getLevelElevation(records, element.levelId) + element.sillHeight;
  return {
    host,
    centreLine: {
      start: getCurvePoint(host.curve, offsetAlong - width / 2, host.centreOffset),
      end: getCurvePoint(host.curve, offsetAlong + width / 2, host.centreOffset),
      bulge: arc && Math.tan((Math.sign(arc.sweepAngle) * width) / arc.radius / 4),
    },
    sillElevation,
    headElevation: sillElevation + element.height,
    recess: findRecess(element),
  };
}

/** Returns the opening in plan, counterclockwise, extended by `projection` beyond each cut face. */
export function getOpeningRing(
  { host, centreLine, recess }: OpeningPlacement,
  projection = 0,
): Ring {
  const offset = host.thickness / 2;
  const { leftOffset, rightOffset } = getCutStrip(
    { leftOffset: offset, rightOffset: -offset },
    recess,
    projection,
  );
  return tessellateCurve(offsetCurve(centreLine, rightOffset)).concat(
    tessellateCurve(offsetCurve(centreLine, leftOffset)).reverse(),
  );
}
