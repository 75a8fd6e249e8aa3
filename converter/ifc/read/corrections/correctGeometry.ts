import type { StepFile } from '../StepFile';
import { applyPointIndices } from './applyPointIndices';
import { clearSweepParameters } from './clearSweepParameters';
import { convertBoxedHalfSpaces } from './convertBoxedHalfSpaces';
import { convertCentreLineProfiles } from './convertCentreLineProfiles';
import { convertGridPlacements } from './convertGridPlacements';
import { convertMirroredProfiles } from './convertMirroredProfiles';
import { convertMisreadCurves } from './convertMisreadCurves';
import { convertParametricProfiles } from './convertParametricProfiles';
import { convertPlanarOperators } from './convertPlanarOperators';
import { convertPolygonalSweptDisks } from './convertPolygonalSweptDisks';
import { refineSplineCurves } from './refineSplineCurves';
import { reverseCurveSegments } from './reverseCurveSegments';
import { setDefaultOperatorAxes } from './setDefaultOperatorAxes';
import { setDefaultRefDirections } from './setDefaultRefDirections';
import { setDefaultScales } from './setDefaultScales';

/**
 * Rewrites, in web-ifc's copy of the file, the entities that it would give a wrong shape or none.
 * `bytes` is the content that `file` was opened from.
 */
export function correctGeometry(file: StepFile, bytes: Uint8Array): void {
  applyPointIndices(file, bytes);
  clearSweepParameters(file);
  convertBoxedHalfSpaces(file);
  convertCentreLineProfiles(file);
  convertGridPlacements(file);
  convertMirroredProfiles(file);
  convertMisreadCurves(file, bytes);
  convertParametricProfiles(file);
  convertPolygonalSweptDisks(file);
  refineSplineCurves(file);
  // After `convertMisreadCurves`, whose polylines can be reversed segments.
  reverseCurveSegments(file);
  setDefaultOperatorAxes(file);
  // After `setDefaultOperatorAxes`, which completes the axes that this copies.
  convertPlanarOperators(file);
  setDefaultRefDirections(file, bytes);
  setDefaultScales(file);
}
