import {
  HatchBoundaryPathArc,
  HatchBoundaryPathEllipse,
  HatchBoundaryPathLine,
  HatchBoundaryPathPolyline,
} from '@node-projects/acad-ts';
import type { Hatch, HatchBoundaryPathEdge, HatchBoundaryPathSpline } from '@node-projects/acad-ts';
import type { HatchEdge, HatchShape } from '#features/underlays/domain/flatten';

export function convertHatch(hatch: Hatch): HatchShape {
  return {
    kind: 'hatch',
    normal: hatch.normal,
    elevation: hatch.elevation,
    isSolid: hatch.isSolid,
    islandStyle: hatch.style,
    loops: hatch.paths.map(({ edges }) => edges.map(convertEdge)),
    patternLines: hatch.pattern.lines.map(({ angle, basePoint, offset, dashLengths }) => ({
      angle,
      origin: basePoint,
      offset,
      lengths: dashLengths,
    })),
  };
}

function convertEdge(edge: HatchBoundaryPathEdge): HatchEdge {
  if (edge instanceof HatchBoundaryPathLine) {
    return { kind: 'path', vertices: [edge.start, edge.end] };
  }
  if (edge instanceof HatchBoundaryPathPolyline) {
    const { bulges } = edge;
    const vertices = edge.vertices.map(({ x, y }, index) => ({ x, y, bulge: bulges[index] }));
    return { kind: 'path', vertices: [...vertices, ...vertices.slice(0, 1)] };
  }
  if (edge instanceof HatchBoundaryPathArc || edge instanceof HatchBoundaryPathEllipse) {
    const isCircular = edge instanceof HatchBoundaryPathArc;
    return {
      kind: 'arc',
      centre: edge.center,
      majorAxis: isCircular ? { x: edge.radius, y: 0 } : edge.majorAxisEndPoint,
      axisRatio: isCircular ? 1 : edge.minorToMajorRatio,
      startParameter: edge.startAngle,
      endParameter: edge.endAngle,
      isClockwise: !edge.counterClockWise,
    };
  }
  const { degree, knots, weights, isRational, controlPoints, fitPoints } =
    edge as HatchBoundaryPathSpline;
  return {
    kind: 'spline',
    degree,
    knots,
    weights: isRational ? weights : [],
    // acad-ts keeps the weight of a control point in z.
    controlPoints: controlPoints.map(({ x, y }) => ({ x, y, z: 0 })),
    fitPoints: fitPoints.map(({ x, y }) => ({ x, y, z: 0 })),
  };
}
