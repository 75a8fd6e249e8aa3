import { createRotation, type Point2, type Transform2 } from '#shared/domain/geometry';

/** Where a scan lies in the model. */
export interface ScanPose {
  /** A point of the scan, in its own coordinates. */
  readonly anchor: Point2;
  /** The position of `anchor` in the model. */
  readonly origin: Point2;
  /** Counterclockwise about `anchor`, in radians. */
  readonly rotation: number;
}

export const IDENTITY_POSE: ScanPose = {
  anchor: { x: 0, y: 0 },
  origin: { x: 0, y: 0 },
  rotation: 0,
};

export function getPoseTransform({ anchor, origin, rotation }: ScanPose): Transform2 {
  const transform = createRotation(anchor, rotation);
  return {
    ...transform,
    e: transform.e + origin.x - anchor.x,
    f: transform.f + origin.y - anchor.y,
  };
}
