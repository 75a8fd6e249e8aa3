import type { RecordReader, View } from '#features/model/domain';
import { getGroundElevation, isCameraView } from '#features/views/domain';

/** Keeps paving whose top is level with the ground. */
const GROUND_CLEARANCE_MM = 5;

/** Returns the elevation below which `view` shows nothing, if it looks down on opaque ground. */
export function findOpaqueGroundElevation(records: RecordReader, view: View): number | undefined {
  if (view.style !== 'realistic' || !isCameraView(view) || view.sectionBox) {
    return undefined;
  }
  const elevation = getGroundElevation(records) - GROUND_CLEARANCE_MM;
  return view.camera.eye.z > elevation ? elevation : undefined;
}
