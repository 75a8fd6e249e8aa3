import { validateOverhang, validateRoofSlope } from '#features/elements/domain';
import { getCurveLength, getCurvePoint } from '#shared/domain/geometry';
import { updateEdge, type EditableValue, type SketchEdges } from '../../../domain';
import type { ToolHost } from '../../ToolHost';
import type { RoofSketchEdge } from './readRoofSketch';

/** In screen points. The label leaves its edge free to be tapped. */
const LABEL_INSET = 56;

/** A gable is shown and typed as this slope, in degrees. */
const GABLE_SLOPE = 90;

/** Returns the overhang of each edge in the overhang mode, and otherwise its slope. */
export function listRoofEdgeValues(
  host: ToolHost,
  edges: SketchEdges,
  roofEdges: readonly RoofSketchEdge[],
): EditableValue<SketchEdges>[] {
  const inset = LABEL_INSET * host.getEnvironment().mmPerPoint;
  const isFlat = roofEdges.every(({ slope }) => slope === null);
  return roofEdges.map(({ edge, curve, slope, overhang }): EditableValue<SketchEdges> => {
    const position = getCurvePoint(curve, getCurveLength(curve) / 2, inset);
    if (host.getModeId() === 'overhang') {
      return {
        key: `overhang:${edges.indexOf(edge)}`,
        kind: 'length',
        labelKey: 'elements:parameters.overhang',
        value: overhang,
        position,
        applyValue: value => {
          validateOverhang(value);
          return updateEdge(edges, edge, { overhang: value });
        },
      };
    }
    return {
      key: `slope:${edges.indexOf(edge)}`,
      kind: 'angle',
      labelKey: 'roofs:parameters.slope',
      value: isFlat ? 0 : (slope ?? GABLE_SLOPE),
      position,
      applyValue: value => updateEdge(edges, edge, { slope: parseSlope(value) }),
    };
  });
}

function parseSlope(degrees: number): number | null {
  if (degrees === GABLE_SLOPE || degrees === 0) {
    return null;
  }
  validateRoofSlope(degrees);
  return degrees;
}
