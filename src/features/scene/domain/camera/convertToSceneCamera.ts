import type { Size } from '#features/canvas/domain';
import type { Camera } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import type { SceneCamera } from '#shared/application/ports';
import { add3, dot3, scale3, subtract3, type Point3 } from '#shared/domain/geometry';
import type { Ground } from '../appearance/ground';
import { convertToSceneDirection, convertToScenePoint, METRES_PER_MM } from '../sceneCoordinates';
import { getHalfFovTangent, getMmPerPoint, getTargetDistance } from './cameraProjection';

/** Filament's lens projection assumes a sensor that is 24 mm high. */
const SENSOR_HALF_HEIGHT_MM = 12;
const MINIMUM_NEAR_MM = 100;

/** A line needs about a pixel of depth to clear the sloping faces beside it. */
const OVERLAY_OFFSET_POINTS = 2;
/** Less than a thin wall, so that the edges behind one stay hidden. */
const MAXIMUM_OVERLAY_OFFSET_MM = 80;

interface SceneCameraOptions {
  readonly size: Size;
  readonly ground: Ground;
  readonly origin: Point3;
}

/** Near and far enclose the ground tightly, because the one shadow map spans that range. */
export function convertToSceneCamera(
  camera: Camera,
  { size, ground, origin }: SceneCameraOptions,
): SceneCamera {
  const { yAxis, zAxis } = getCameraFrame(camera);
  const groundDepth = dot3(subtract3(camera.eye, ground.centre), zAxis);
  // An axonometric eye moves out of the model, which does not change the picture.
  const depth = camera.projection === 'perspective' ? groundDepth : ground.radius + MINIMUM_NEAR_MM;
  const eye = add3(camera.eye, scale3(zAxis, depth - groundDepth));
  const near = Math.max(MINIMUM_NEAR_MM, depth - ground.radius);
  return {
    eye: convertToScenePoint(eye, origin),
    target: convertToScenePoint(subtract3(eye, scale3(zAxis, ground.radius)), origin),
    up: convertToSceneDirection(yAxis),
    near: near * METRES_PER_MM,
    far: (near + 2 * ground.radius) * METRES_PER_MM,
    aspectRatio: size.width / size.height,
    projection: calculateProjection(camera, size),
    overlayTransform: calculateOverlayTransform(camera, size, origin),
  };
}

function calculateProjection(camera: Camera, size: Size): SceneCamera['projection'] {
  if (camera.projection === 'perspective') {
    return {
      kind: 'perspective',
      focalLengthMm: SENSOR_HALF_HEIGHT_MM / getHalfFovTangent(camera),
    };
  }
  const metresPerPoint = getMmPerPoint(camera, size) * METRES_PER_MM;
  return {
    kind: 'orthographic',
    halfWidth: (metresPerPoint * size.width) / 2,
    halfHeight: (metresPerPoint * size.height) / 2,
  };
}

function calculateOverlayTransform(
  camera: Camera,
  size: Size,
  origin: Point3,
): SceneCamera['overlayTransform'] {
  const offset = Math.min(
    OVERLAY_OFFSET_POINTS * getMmPerPoint(camera, size),
    MAXIMUM_OVERLAY_OFFSET_MM,
  );
  const fraction = offset / getTargetDistance(camera);
  const isPerspective = camera.projection === 'perspective';
  // A perspective scales about the eye. Parallel rays need only a translation along them.
  const direction = subtract3(camera.eye, isPerspective ? origin : camera.target);
  return {
    scale: isPerspective ? 1 - fraction : 1,
    translation: convertToSceneDirection(scale3(direction, fraction * METRES_PER_MM)),
  };
}
