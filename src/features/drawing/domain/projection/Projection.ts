import type { CameraView, RecordReader, View } from '#features/model/domain';
import { getSectionRange, getViewFrame } from '#features/views/domain';
import { convertToRadians, getLength3, INFINITE_BOUNDS, subtract3 } from '#shared/domain/geometry';
import type { Bounds2, Frame3 } from '#shared/domain/geometry';

const PERSPECTIVE_NEAR_DISTANCE_MM = 100;

/** The volume that a view shows, and how it maps to the picture. */
export interface Projection {
  readonly frame: Frame3;
  /** From the frame's origin along the line of sight. Solids are cut at `nearDistance`. */
  readonly nearDistance: number;
  readonly farDistance: number;
  /** In view coordinates; infinite where nothing limits the picture. */
  readonly cropBounds: Bounds2;
  /** The distance at which a perspective is true to size; undefined for a parallel projection. */
  readonly focalLength: number | undefined;
}

export function createProjection(view: View, records: RecordReader): Projection {
  const projection: Projection = {
    frame: getViewFrame(view, records),
    nearDistance: 0,
    farDistance: Infinity,
    cropBounds: view.cropBox ?? getDefaultCropBounds(view),
    focalLength: undefined,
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
      return createCameraProjection(projection.frame, view);
  }
}

function getDefaultCropBounds(view: View): Bounds2 {
  return view.kind === 'section'
    ? { ...INFINITE_BOUNDS, ...getSectionRange(view.sectionLine) }
    : INFINITE_BOUNDS;
}

/** The picture is the one on screen. An axonometric that frames the model has no limits. */
function createCameraProjection(frame: Frame3, view: CameraView): Projection {
  const { camera, cropBox } = view;
  const targetDistance = getLength3(subtract3(camera.target, camera.eye));
  const maxY = targetDistance * Math.tan(convertToRadians(camera.fov) / 2);
  const maxX = maxY * view.aspectRatio;
  const screenBounds = { minX: -maxX, minY: -maxY, maxX, maxY };
  if (camera.projection === 'axonometric') {
    const cropBounds = cropBox ?? (view.isFramingAutomatic ? INFINITE_BOUNDS : screenBounds);
    return {
      frame,
      nearDistance: -Infinity,
      farDistance: Infinity,
      cropBounds,
      focalLength: undefined,
    };
  }
  return {
    frame,
    nearDistance: PERSPECTIVE_NEAR_DISTANCE_MM,
    farDistance: Infinity,
    cropBounds: cropBox ?? screenBounds,
    focalLength: targetDistance,
  };
}
