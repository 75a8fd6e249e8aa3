import { getFamilyType, type Beam, type RecordReader } from '#features/model/domain';
import {
  addZ,
  createBandRegion,
  createSlopedPlane,
  cross3,
  getCurveLength,
  getDirection2,
  getLeftNormal,
  getPlaneZ,
  normalize3,
  offsetPlane,
  roundLength,
  scale2,
  sliceCurve,
} from '#shared/domain/geometry';
import type { Curve, Frame3, Point2, Region, SlopedPlane, Vector2 } from '#shared/domain/geometry';
import { getBaseLineCurve } from '../../baseLine';
import { getVerticalExtent, type VerticalExtent } from '../../verticalExtent';
import { readProfile, type Profile } from '../profile/readProfile';

/** A beam's position and size before it is cut back. */
export interface BeamLayout {
  readonly curve: Curve;
  /** In plan. */
  readonly length: number;
  readonly direction: Vector2;
  readonly profile: Profile;
  readonly top: SlopedPlane;
  readonly bottom: SlopedPlane;
  /** Its origin is the centre of the profile below the start, and its z axis runs along the beam. */
  readonly frame: Frame3;
}

export function getBeamLayout(beam: Beam, records: RecordReader): BeamLayout {
  const curve = getBaseLineCurve(beam);
  const length = getCurveLength(curve);
  const direction = getDirection2(curve.start, curve.end);
  const profile = readProfile(getFamilyType(records, beam.typeId), records);
  const startElevation = getVerticalExtent(beam, records).topElevation + beam.startOffset;
  const slope = (beam.endOffset - beam.startOffset) / (length || 1);
  const top = createSlopedPlane(curve.start, startElevation, scale2(direction, slope));
  const xAxis = addZ(getLeftNormal(direction), 0);
  const zAxis = normalize3(addZ(direction, slope));
  const origin = {
    ...curve.start,
    z: getPlaneZ(offsetPlane(top, -profile.depth / 2), curve.start),
  };
  return {
    curve,
    length,
    direction,
    profile,
    top,
    bottom: offsetPlane(top, -profile.depth),
    frame: { origin, xAxis, yAxis: cross3(zAxis, xAxis), zAxis },
  };
}

/** Returns the beam in plan, continued beyond both ends by `extension`. */
export function getBeamBand({ curve, length, profile }: BeamLayout, extension = 0): Region {
  return createBandRegion(
    sliceCurve(curve, -extension, length + extension),
    profile.width / 2,
    -profile.width / 2,
  );
}

export function getBeamExtent(
  { top, bottom }: BeamLayout,
  points: readonly Point2[],
): VerticalExtent {
  return {
    baseElevation: roundLength(Math.min(...points.map(point => getPlaneZ(bottom, point)))),
    topElevation: roundLength(Math.max(...points.map(point => getPlaneZ(top, point)))),
  };
}

/** Tests the middle of the beam's depth at `point`, so a beam that rests on a support is outside. */
export function isBeamWithinExtent(
  layout: BeamLayout,
  point: Point2,
  extent: VerticalExtent,
): boolean {
  const centreElevation = (getPlaneZ(layout.top, point) + getPlaneZ(layout.bottom, point)) / 2;
  return extent.baseElevation < centreElevation && centreElevation < extent.topElevation;
}
