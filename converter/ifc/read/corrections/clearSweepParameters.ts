import { IFCSWEPTDISKSOLID } from 'web-ifc';
import type { StepFile } from '../StepFile';

const BOUNDED_CURVE_CLASSES = ['IfcPolyline', 'IfcIndexedPolyCurve', 'IfcCompositeCurve'];

/**
 * For a whole directrix, exporters write an `EndParam` of 1, its segment count or its length.
 * web-ifc would cut the bar short there, so a sweep from the start runs to the end.
 */
export function clearSweepParameters(file: StepFile): void {
  file.visitEntities(file.listIds(IFCSWEPTDISKSOLID), solid => {
    const className = solid.findEntity('Directrix')?.getClassName() ?? '';
    if (solid.findNumber('StartParam') === 0 && BOUNDED_CURVE_CLASSES.includes(className)) {
      solid.writeAttributes({ StartParam: null, EndParam: null });
    }
  });
}
