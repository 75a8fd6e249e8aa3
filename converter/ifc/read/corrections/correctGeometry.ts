import type { StepFile } from '../StepFile';
import { applyPointIndices } from './applyPointIndices';
import { convertBoxedHalfSpaces } from './convertBoxedHalfSpaces';
import { convertGridPlacements } from './convertGridPlacements';
import { convertMirroredProfiles } from './convertMirroredProfiles';
import { convertParametricProfiles } from './convertParametricProfiles';
import { refineSplineCurves } from './refineSplineCurves';
import { setDefaultOperatorAxes } from './setDefaultOperatorAxes';
import { setDefaultRefDirections } from './setDefaultRefDirections';
import { setDefaultScales } from './setDefaultScales';

/**
 * Rewrites, in web-ifc's copy of the file, the entities that it would give a wrong shape or none.
 * `bytes` is the content that `file` was opened from.
 */
export function correctGeometry(file: StepFile, bytes: Uint8Array): void {
  applyPointIndices(file, bytes);
  convertBoxedHalfSpaces(file);
  convertGridPlacements(file);
  convertMirroredProfiles(file);
  convertParametricProfiles(file);
  refineSplineCurves(file);
  setDefaultOperatorAxes(file);
  setDefaultRefDirections(file, bytes);
  setDefaultScales(file);
}
