import type { CameraView, RecordReader } from '#features/model/domain';
import { getGroundElevation } from '#features/views/domain';
import { roundToStep, type Bounds3, type Point3 } from '#shared/domain/geometry';
import { getBoundsCentre } from '../sceneCoordinates';

/** The ground moves and grows in steps, so that most edits leave it as it is. */
const SIZE_STEP_MM = 2000;

/** Keeps the ground from coinciding with the model's faces. */
const CLEARANCE_MM = 5;

export interface Ground {
  /** `plain` and `lawn` are discs under the model. A `landscape` is a lawn up to the horizon. */
  readonly kind: 'plain' | 'lawn' | 'landscape';
  readonly centre: Point3;
  /** A sphere of this radius about `centre` contains the model and its shadow. */
  readonly radius: number;
}

/** A model in a section box stands on plain ground, which hides none of its cut foundations. */
export function getGroundKind({ style, sectionBox, camera }: CameraView): Ground['kind'] {
  if (style !== 'realistic' || sectionBox) {
    return 'plain';
  }
  return camera.projection === 'perspective' ? 'landscape' : 'lawn';
}

export function calculateGround(bounds: Bounds3, view: CameraView, records: RecordReader): Ground {
  const kind = getGroundKind(view);
  const { x, y } = getBoundsCentre(bounds);
  const z = kind === 'plain' ? bounds.minZ : Math.max(bounds.minZ, getGroundElevation(records));
  const diagonal = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
  const height = bounds.maxZ - bounds.minZ;
  return {
    kind,
    centre: {
      x: roundToStep(x, SIZE_STEP_MM),
      y: roundToStep(y, SIZE_STEP_MM),
      z: z - CLEARANCE_MM,
    },
    radius: roundToStep(diagonal + 1.5 * height, SIZE_STEP_MM) + SIZE_STEP_MM,
  };
}
