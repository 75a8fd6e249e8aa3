import { getElementGeometry } from '#features/elements/domain';
import {
  getCurveLength,
  getCurvePoint,
  getLoopCurves,
  getPlaneZ,
  isPointInRegion,
} from '#shared/domain/geometry';
import { listRoofFaces } from '#test/builders/roofs';

const SAMPLE_OFFSET_MM = 0.3;
const TRIM_THICKNESS_MM = 2;
const MINIMUM_STEP_MM = 3;

function listUpwardFaces(model, roofId) {
  const { solids } = getElementGeometry(model, roofId);
  return solids
    .filter(({ layer }) => layer?.thickness > TRIM_THICKNESS_MM)
    .flatMap(({ solid: { vertices, faces } }) =>
      faces
        .filter(({ normal }) => normal.z > 0.01)
        .map(({ loops, normal }) => {
          const { x, y, z } = vertices[loops[0][0]];
          const gradient = { x: -normal.x / normal.z, y: -normal.y / normal.z };
          return {
            region: loops.map(loop => loop.map(index => vertices[index])),
            plane: { gradient, originZ: z - gradient.x * x - gradient.y * y },
          };
        }),
    );
}

function getStepHeight(faces, points) {
  const [leftZ, rightZ] = points.map(point =>
    Math.max(
      ...faces
        .filter(({ region }) => isPointInRegion(point, region))
        .map(({ plane }) => getPlaneZ(plane, point)),
    ),
  );
  return Math.abs(leftZ - rightZ);
}

/** Samples both sides of each edge, and returns where the top has a step. */
export function listTopSteps(model, roofId) {
  const upwardFaces = listUpwardFaces(model, roofId);
  const underside = listRoofFaces(model, roofId);
  return upwardFaces
    .flatMap(({ region }) => region.flatMap(getLoopCurves))
    .filter(edge => getCurveLength(edge) > MINIMUM_STEP_MM)
    .map(edge =>
      [1, -1].map(sign => getCurvePoint(edge, getCurveLength(edge) / 2, sign * SAMPLE_OFFSET_MM)),
    )
    .filter(points =>
      points.every(point => underside.some(({ region }) => isPointInRegion(point, region))),
    )
    .map(points => ({ point: points[0], height: getStepHeight(upwardFaces, points) }))
    .filter(({ height }) => height > MINIMUM_STEP_MM);
}
