import { getElement, getLevelElevation } from '#features/model/domain';
import type { HostedElement, RecordReader } from '#features/model/domain';
import { findArc, getCurvePoint, offsetCurve, tessellateCurve } from '#shared/domain/geometry';
import type { Curve, Ring } from '#shared/domain/geometry';
import { getWallLayout, type WallLayout } from '../wall/getWallLayout';

/** The position of the rough opening of a door, a window or a wall opening. */
export interface OpeningPlacement {
  readonly host: WallLayout;
  /** The host's centre line between the jambs, in the direction of its base line. */
  readonly centreLine: Curve;
  readonly sillElevation: number;
  readonly headElevation: number;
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
  };
}

/** Returns the opening in plan, counterclockwise, extended by `projection` beyond both faces. */
export function getOpeningRing({ host, centreLine }: OpeningPlacement, projection = 0): Ring {
  const offset = host.thickness / 2 + projection;
  return tessellateCurve(offsetCurve(centreLine, -offset)).concat(
    tessellateCurve(offsetCurve(centreLine, offset)).reverse(),
  );
}
