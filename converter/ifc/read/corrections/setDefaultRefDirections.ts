import { IFCAXIS2PLACEMENT3D } from 'web-ifc';
import type { StepFile } from '../StepFile';
import { hasTextMatch } from './hasTextMatch';
import { createDirection, findDirection, isAlongXAxis } from './vectorEntities';

/** A placement that has an `Axis` and no `RefDirection`. */
const AXIS_ONLY_PATTERN = /IFCAXIS2PLACEMENT3D[^,]*,\s*#[^,]*,\s*\$/;

/** web-ifc takes the x axis for an unset `RefDirection`, even where that is parallel to `Axis`. */
export function setDefaultRefDirections(file: StepFile, bytes: Uint8Array): void {
  if (!hasTextMatch(bytes, AXIS_ONLY_PATTERN)) {
    return;
  }
  file.visitEntities(file.listIds(IFCAXIS2PLACEMENT3D), placement => {
    const axis = placement.findEntity('RefDirection')
      ? undefined
      : findDirection(placement, 'Axis');
    if (axis && isAlongXAxis(axis)) {
      placement.writeAttributes({ RefDirection: createDirection([0, 1, 0]) });
    }
  });
}
