import { getLevelElevation } from '#features/model/domain';
import type { CameraView, Command, Id, RecordReader } from '#features/model/domain';
import type { Translate } from '#shared/domain/display-list';
import type { Point2 } from '#shared/domain/geometry';
import { createSequentialName } from '#shared/domain/naming';
import { createCameraView, createViewBase, getCameraView } from '../domain';

const EYE_HEIGHT_MM = 1600;

/** The vertical angle of a 24 mm lens. */
const DEFAULT_FOV = 53;

interface CameraInput {
  readonly levelId: Id;
  readonly eye: Point2;
  readonly target: Point2;
  readonly translate: Translate;
}

/** The camera looks horizontally, so that vertical edges stay vertical in the picture. */
export function createCamera({ levelId, eye, target, translate }: CameraInput): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const z = getLevelElevation(model, levelId) + EYE_HEIGHT_MM;
    const view = createCameraView({
      ...createViewBase(model, createId()),
      kind: 'camera',
      name: createCameraName(model, translate),
      style: 'realistic',
      camera: {
        eye: { x: eye.x, y: eye.y, z },
        target: { x: target.x, y: target.y, z },
        fov: DEFAULT_FOV,
        projection: 'perspective',
      },
    });
    putRecord('views', view);
    return view.id;
  };
}

/** Creates a camera with the position, style, sun and section box of a 3D view or camera. */
export function saveAsCamera(viewId: Id, translate: Translate): Command<Id> {
  return ({ model, createId, putRecord }) => {
    const id = createId();
    putRecord('views', {
      ...getCameraView(model, viewId),
      id,
      kind: 'camera',
      name: createCameraName(model, translate),
      isFramingAutomatic: false,
    });
    return id;
  };
}

export function updateCameraView(viewId: Id, fields: Partial<CameraView>): Command {
  return ({ model, putRecord }) =>
    putRecord('views', { ...getCameraView(model, viewId), ...fields });
}

function createCameraName(records: RecordReader, translate: Translate): string {
  return createSequentialName(`${translate('tools:names.camera')} 1`, records.listRecords('views'));
}
