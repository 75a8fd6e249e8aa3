import type { Camera, RecordReader, View } from '#features/model/domain';
import { getSectionRange, getViewFrame } from '#features/views/domain';
import { convertToRadians, getLength3, INFINITE_BOUNDS, subtract3 } from '#shared/domain/geometry';
import type { Bounds2, Frame3 } from '#shared/domain/geometry';

const PERSPECTIVE_NEAR_DISTANCE_MM = 100;
const PERSPECTIVE_ASPECT_RATIO = 3 / 2;

/** The volume that a view shows, and how it maps to the picture. */
export interface Projection {
  readonly frame: Frame3;
  /** From the frame's origin along the line of sight. Solids are cut at `nearDistance`. */
  readonly nearDistance: number;
  readonly farDistance: number;
  /** In view coordinates; infinite where nothing limits the picture. */
  readonly cropBounds: Bounds2;
  /** The distance at which a perspective is true to size; absent for a parallel projection. */
  readonly focalLength?: number;
}

export function createProjection(view: View, records: RecordReader): Projection {
  const projection: Projection = {
    frame: getViewFrame(view, records),
    nearDistance: 0,
    farDistance: Infinity,
    cropBounds: view.cropBox ?? getDefaultCropBounds(view),
  };
  switch (view.kind) {
    case 'plan':
      return { ...projection, farDistance: view.viewRange.cut - view.viewRange.bottom };
    case 'ceilingPlan':
      return { ...projection, farDistance: view.viewRange.top - view.viewRange.cut };
    case 'section':
    case 'elevation':
      return { ...projection, farDistance: view.farClip ?? Infinity };
    case 'threeD':
    case 'camera':
      return view.camera.projection === 'perspective'
        ? createPerspective(projection.frame, view.camera, view.cropBox)
        : { ...projection, nearDistance: -Infinity };
  }
}

function getDefaultCropBounds(view: View): Bounds2 {
  return view.kind === 'section'
    ? { ...INFINITE_BOUNDS, ...getSectionRange(view.sectionLine) }
    : INFINITE_BOUNDS;
}

function createPerspective(frame: Frame3, camera: Camera, cropBox: Bounds2 | null): Projection {
  const focalLength = getLength3(subtract3(camera.target, camera.eye));
  const maxY = focalLength * Math.tan(convertToRadians(camera.fov) / 2);
  const maxX = maxY * PERSPECTIVE_ASPECT_RATIO;
  return {
    frame,
    nearDistance: PERSPECTIVE_NEAR_DISTANCE_MM,
    farDistance: Infinity,
    cropBounds: cropBox ?? { minX: -maxX, minY: -maxY, maxX, maxY },
    focalLength,
  };
}
