import { getPatternFrame } from '#features/elements/domain';
import {
  convertToLocalPoint,
  convertToWorldPoint,
  createTranslation,
  dot3,
} from '#shared/domain/geometry';
import type { Frame3, Point2, Region, Transform2 } from '#shared/domain/geometry';
import { createSurfacePatternLines } from '#shared/domain/patterns';
import type { SurfacePattern, SurfacePatternInput } from '#shared/domain/patterns';
import type { Projection } from '../projection/Projection';
import { getPlaneDepth, projectPoint, unprojectPoint } from '../projection/viewCoordinates';
import { isLayerEdge, type ViewFace } from '../projection/ViewFace';
import type { ViewSetup } from '../ViewSetup';

export function hasSurfacePattern(face: ViewFace, setup: ViewSetup): boolean {
  return getPattern(face, setup) !== 'none' && !isLayerEdge(face);
}

/** `regions` are the parts of `face` to cover. */
export function drawSurfacePattern(
  face: ViewFace,
  regions: Region[],
  setup: ViewSetup,
): Point2[][] {
  if (!face.source) {
    return [];
  }
  const { projection } = setup;
  const patternFrame = getPatternFrame(face.owner.part, face.source);
  const input = { pattern: getPattern(face, setup), regions, scale: setup.view.scale };
  return projection.focalLength
    ? drawInPerspective(input, face, patternFrame, projection)
    : createSurfacePatternLines({
        ...input,
        transform: getPlaneTransform(patternFrame, projection.frame),
      });
}

function getPattern({ owner }: ViewFace, { materials }: ViewSetup): SurfacePattern {
  return materials.get(owner.part.materialId)?.surfacePattern ?? 'none';
}

function getPlaneTransform(planeFrame: Frame3, viewFrame: Frame3): Transform2 {
  const origin = convertToLocalPoint(viewFrame, planeFrame.origin);
  return {
    a: dot3(planeFrame.xAxis, viewFrame.xAxis),
    b: dot3(planeFrame.xAxis, viewFrame.yAxis),
    c: dot3(planeFrame.yAxis, viewFrame.xAxis),
    d: dot3(planeFrame.yAxis, viewFrame.yAxis),
    e: origin.x,
    f: origin.y,
  };
}

/** A perspective is not affine, so the pattern is generated on the face and then projected. */
function drawInPerspective(
  input: Omit<SurfacePatternInput, 'transform'>,
  face: ViewFace,
  patternFrame: Frame3,
  projection: Projection,
): Point2[][] {
  const convertToPlanePoint = (point: Point2): Point2 =>
    convertToLocalPoint(
      patternFrame,
      unprojectPoint(projection, point, getPlaneDepth(face, point)),
    );
  const convertToViewPoint = ({ x, y }: Point2): Point2 =>
    projectPoint(
      projection,
      convertToLocalPoint(projection.frame, convertToWorldPoint(patternFrame, { x, y, z: 0 })),
    );
  const regions = input.regions.map(region => region.map(ring => ring.map(convertToPlanePoint)));
  const transform = createTranslation({ x: 0, y: 0 });
  return createSurfacePatternLines({ ...input, regions, transform }).map(line =>
    line.map(convertToViewPoint),
  );
}
