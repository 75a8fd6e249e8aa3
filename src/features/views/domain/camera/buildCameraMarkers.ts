import type { CameraView, PlanView, RecordReader } from '#features/model/domain';
import {
  createPolygon,
  createPolyline,
  getLineWidth,
  PAINT_ORDER,
} from '#shared/domain/display-list';
import {
  convertToRadians,
  getCurvePoint,
  isPointInBounds2,
  isSamePoint2,
  type Point2,
} from '#shared/domain/geometry';
import type { ViewGraphic } from '../graphics/ViewGraphic';
import { isCameraView } from '../viewQueries';
import { getCameraLevel } from './cameraParameters';

/** In paper mm from the eye: along the line of sight, and to its left. */
const BODY_OUTLINE = [
  [0, 1.2],
  [-1.4, 0.5],
  [-1.4, 1.3],
  [-4.6, 1.3],
  [-4.6, -1.3],
  [-1.4, -1.3],
  [-1.4, -0.5],
  [0, -1.2],
];
const RAY_LENGTH = 7;

/** Returns the markers of the cameras that stand on the level of `plan`. */
export function buildCameraMarkers(plan: PlanView, records: RecordReader): ViewGraphic[] {
  return records
    .listRecords('views')
    .filter(isCameraView)
    .filter(
      ({ kind, camera }) =>
        kind === 'camera' &&
        camera.projection === 'perspective' &&
        getCameraLevel(camera, records).id === plan.levelId &&
        !isSamePoint2(camera.eye, camera.target) &&
        (!plan.cropBox || isPointInBounds2(camera.eye, plan.cropBox)),
    )
    .map(view => buildCameraMarker(view, plan.scale));
}

function buildCameraMarker({ id, camera, aspectRatio }: CameraView, scale: number): ViewGraphic {
  const getPoint = ([along, left]: readonly number[]): Point2 =>
    getCurvePoint({ start: camera.eye, end: camera.target }, along * scale, left * scale);
  const halfAngle = Math.atan(aspectRatio * Math.tan(convertToRadians(camera.fov) / 2));
  const [leftEnd, rightEnd] = [halfAngle, -halfAngle].map(angle =>
    getPoint([RAY_LENGTH * Math.cos(angle), RAY_LENGTH * Math.sin(angle)]),
  );
  const rays = [leftEnd, getPoint([0, 0]), rightEnd];
  const body = [BODY_OUTLINE.map(getPoint)];
  return {
    recordId: id,
    paintOrder: PAINT_ORDER.cameraMarker,
    primitives: [
      createPolyline(rays, { colour: 'muted', width: getLineWidth('fine', scale) }),
      createPolygon(body, { fill: { colour: 'muted' } }),
    ],
    outline: { regions: [body], polylines: [rays] },
    snapCandidates: [],
  };
}
