import type { CameraView } from '#features/model/domain';
import { createCameraView, createViewBase } from '#features/views/domain';
import type { Job } from '#shared/domain/job';
import type { SampleHouse } from './SampleHouse';

/** The name of each is at `sample:cameras.<key>`. */
const CAMERAS: Record<string, Pick<CameraView, 'camera'> & Partial<CameraView>> = {
  garden: {
    camera: {
      eye: { x: 19_500, y: -16_000, z: 2000 },
      target: { x: 7600, y: 2000, z: 2900 },
      fov: 42,
      projection: 'perspective',
    },
    sun: { date: '2026-08-21', minuteOfDay: 14 * 60, utcOffsetMinutes: null, hasShadows: true },
  },
  interior: {
    camera: {
      eye: { x: 4300, y: 5000, z: 1350 },
      target: { x: 1000, y: 1000, z: 1050 },
      fov: 60,
      projection: 'perspective',
    },
    sun: {
      date: '2026-08-21',
      minuteOfDay: 16 * 60 + 30,
      utcOffsetMinutes: null,
      hasShadows: true,
    },
  },
  cutaway: {
    camera: {
      eye: { x: 24_000, y: -16_000, z: 19_000 },
      target: { x: 5400, y: 3600, z: 1500 },
      fov: 29,
      projection: 'axonometric',
    },
    sectionBox: { minX: -800, minY: -3400, minZ: -500, maxX: 10_200, maxY: 9000, maxZ: 4500 },
  },
};

export function* buildCameras({ groundFloor, translate }: SampleHouse): Job<void> {
  for (const [key, fields] of Object.entries(CAMERAS)) {
    groundFloor.runCommand(({ model, createId, putRecord }) => {
      const view = createCameraView({
        ...createViewBase(model, createId()),
        kind: 'camera',
        name: translate(`sample:cameras.${key}`),
        style: 'realistic',
        ...fields,
      });
      putRecord('views', view);
    });
    yield;
  }
}
