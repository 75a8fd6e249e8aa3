import {
  IFC4,
  IFCBOOLEANRESULT,
  IFCCSGSOLID,
  IFCSHAPEREPRESENTATION,
  IFCSTYLEDITEM,
  IFCSWEPTDISKSOLIDPOLYGONAL,
} from 'web-ifc';
import {
  add3,
  getLength3,
  normalize3,
  scale3,
  subtract3,
  type Point3,
} from '#shared/domain/geometry';
import type { StepFile } from '../StepFile';
import { CurveTessellator } from './CurveTessellator';
import { replaceEntities } from './replaceEntities';
import { isStraightArc, tessellateArc3 } from './tessellateArc3';

/** web-ifc lacks the polygonal swept disk, which is a swept disk with a fillet at each bend. */
export function convertPolygonalSweptDisks(file: StepFile): void {
  const tessellator = new CurveTessellator(file);
  replaceEntities(file, {
    typeCodes: [IFCSWEPTDISKSOLIDPOLYGONAL],
    referrerTypeCodes: [IFCSHAPEREPRESENTATION, IFCSTYLEDITEM, IFCBOOLEANRESULT, IFCCSGSOLID],
    createReplacement: solid => {
      const points = tessellator.listPoints(solid.findEntity('Directrix'));
      const filletRadius = (solid.findNumber('FilletRadius') ?? 0) * tessellator.units.lengthFactor;
      const directrix = tessellator.createPolyline(roundBends(points, filletRadius));
      const { Radius, InnerRadius } = file.api.GetLine(file.modelId, solid.id);
      return directrix && new IFC4.IfcSweptDiskSolid(directrix, Radius, InnerRadius, null, null);
    },
  });
}

/** A fillet that does not fit is reduced to an end edge, or to half of an inner edge. */
function roundBends(points: readonly Point3[], radius: number): Point3[] {
  const lastIndex = points.length - 1;
  return points.flatMap((corner, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    if (radius <= 0 || !previous || !next || isStraightArc([previous, corner, next])) {
      return [corner];
    }
    const edges = [subtract3(previous, corner), subtract3(next, corner)];
    const [backward, forward] = edges.map(normalize3);
    const bisector = add3(backward, forward);
    const halfAngle = Math.acos(getLength3(bisector) / 2);
    const tangentLength = Math.min(
      radius / Math.tan(halfAngle),
      getLength3(edges[0]) / (index === 1 ? 1 : 2),
      getLength3(edges[1]) / (index === lastIndex - 1 ? 1 : 2),
    );
    const apexDistance = (tangentLength * (1 - Math.sin(halfAngle))) / Math.cos(halfAngle);
    return tessellateArc3([
      add3(corner, scale3(backward, tangentLength)),
      add3(corner, scale3(normalize3(bisector), apexDistance)),
      add3(corner, scale3(forward, tangentLength)),
    ]);
  });
}
