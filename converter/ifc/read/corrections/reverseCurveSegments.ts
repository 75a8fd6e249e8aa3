import { IFC4, IFCCOMPOSITECURVE, type IfcLineObject } from 'web-ifc';
import type { StepEntity, StepFile } from '../StepFile';
import { CurveTessellator } from './CurveTessellator';

/** The id of a line that web-ifc has yet to add. */
const NEW_LINE_ID = -1;

/** web-ifc applies `SameSense` only to a trimmed curve. Any other reversed one tangles its outline. */
export function reverseCurveSegments(file: StepFile): void {
  const tessellator = new CurveTessellator(file);

  function createReversedCurve(curve: StepEntity): IfcLineObject | undefined {
    const className = curve.getClassName();
    if (className === 'IfcTrimmedCurve') {
      return undefined;
    }
    return className.endsWith('BSplineCurveWithKnots')
      ? createReversedSpline(curve)
      : tessellator.createPolyline(tessellator.listPoints(curve).reverse());
  }

  file.visitEntities(listJoinedSegmentIds(file), segment => {
    const isReversed = segment.listValues('SameSense')[0] === false;
    const curve = isReversed ? segment.findEntity('ParentCurve') : undefined;
    const reversedCurve = curve && createReversedCurve(curve);
    if (reversedCurve) {
      segment.writeAttributes({ SameSense: new IFC4.IfcBoolean(true), ParentCurve: reversedCurve });
    }
  });
}

/** Omits a curve's only segment, which cannot tangle. Archicad reverses one in each space boundary. */
function listJoinedSegmentIds(file: StepFile): number[] {
  const idsByCurve: number[][] = [];
  file.visitEntities(file.listIds(IFCCOMPOSITECURVE), curve => {
    idsByCurve.push(curve.listIds('Segments'));
  });
  return idsByCurve.filter(ids => ids.length > 1).flat();
}

/** Returns a copy, because the outline of a neighbour can share `spline` in its own sense. */
function createReversedSpline(spline: StepEntity): IfcLineObject {
  const line = spline.file.api.GetLine(spline.file.modelId, spline.id);
  const knots = spline.listNumbers('Knots').reverse();
  line.expressID = NEW_LINE_ID;
  line.Knots = knots.map(knot => new IFC4.IfcParameterValue(knots[0] - knot));
  line.KnotMultiplicities.reverse();
  line.ControlPointsList.reverse();
  line.WeightsData?.reverse();
  return line;
}
