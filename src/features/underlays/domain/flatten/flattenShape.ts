import type { Point3 } from '#shared/domain/geometry';
import { closePath } from './curves/arcs';
import {
  flattenArc,
  flattenEllipse,
  flattenSolid,
  projectPoints,
  removeRepeatedPoints,
} from './curves/flattenCurves';
import { flattenPolyline } from './curves/flattenPolyline';
import { tessellateSpline } from './curves/tessellateSpline';
import { listFaceEdges, listGridLines, listParallelLines } from './curves/wireframes';
import { createPathFigure, type Figure } from './Figure';
import { flattenLeader, flattenLinearDimension } from './flattenAnnotations';
import { flattenHatch } from './hatch/flattenHatch';
import type { DrawableShape } from './SourceShape';
import { flattenMtext } from './text/flattenMtext';
import { flattenText } from './text/flattenText';
import { composeTransforms, type Transform3 } from './transforms';

/** `transform` maps the coordinates of the block that contains `shape` to the world. */
export function flattenShape(shape: DrawableShape, transform: Transform3): Figure[] {
  switch (shape.kind) {
    case 'transformed':
      return flattenShape(shape.shape, composeTransforms(transform, shape.transform));
    case 'lines':
      return [
        createPathFigure(
          closePath(projectPoints(transform, shape.points), shape.isClosed ?? false),
        ),
      ];
    case 'point':
      return [createPathFigure(projectPoints(transform, [shape.position, shape.position]))];
    case 'polyline':
      return flattenPolyline(shape, transform);
    case 'arc':
      return [flattenArc(shape, transform)];
    case 'ellipse':
      return [flattenEllipse(shape, transform)];
    case 'spline':
      return [createPathFigure(tessellateSpline(shape, transform))];
    case 'solid':
      return [flattenSolid(shape, transform)];
    case 'faces':
      return flattenWireframe(listFaceEdges(shape), transform);
    case 'grid':
      return flattenWireframe(listGridLines(shape), transform);
    case 'multiline':
      return flattenWireframe(listParallelLines(shape), transform);
    case 'leader':
      return flattenLeader(shape, transform);
    case 'linearDimension':
      return flattenLinearDimension(shape, transform);
    case 'text':
      return flattenText(shape, transform);
    case 'mtext':
      return flattenMtext(shape, transform);
    case 'hatch':
      return flattenHatch(shape, transform);
  }
}

/** Leaves out vertical edges, which are points in plan. */
function flattenWireframe(lines: readonly (readonly Point3[])[], transform: Transform3): Figure[] {
  return lines
    .map(points => removeRepeatedPoints(projectPoints(transform, points)))
    .filter(points => points.length > 1)
    .map(createPathFigure);
}
