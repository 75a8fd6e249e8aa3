import { getLevelElevation } from '#features/model/domain';
import type {
  LeafSwing,
  MeshElement,
  MeshInstance,
  RecordReader,
  Reference,
} from '#features/model/domain';
import {
  addZ,
  calculateBounds3,
  convertFrameToMatrix,
  convertToWorldPoint,
  createRegion,
  dot2,
  getDistance2,
  getLeftNormal,
  multiplyMatrices,
  PARALLEL_TOLERANCE,
  scale2,
  uniteRegions,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Bounds3, Frame3, Point2, Point3, Region } from '#shared/domain/geometry';
import type { ElementInstance, ElementSolid } from '../ElementDefinition';
import { getPlacementAxis } from '../placement/pointPlacement';
import { getPrototype, placeInstance } from '../prototypes';
import { buildInstanceSolid } from './meshInstances';

/** Their parts are frames, panes and boards, which a heavy cut line would fill. */
const SLENDER_CATEGORIES = [
  'component',
  'curtainWall',
  'door',
  'railing',
  'rebar',
  'roofWindow',
  'window',
];

const MINIMUM_REFERENCE_LENGTH_MM = 50;

/** Left-handed if the element is mirrored. */
function getMeshFrame(element: MeshElement, records: RecordReader): Frame3 {
  const axis = getPlacementAxis(element);
  const z = getLevelElevation(records, element.levelId) + element.heightOffset;
  return {
    origin: addZ(element.point, z),
    xAxis: addZ(axis, 0),
    yAxis: addZ(scale2(getLeftNormal(axis), element.isMirrored ? -1 : 1), 0),
    zAxis: WORLD_FRAME.zAxis,
  };
}

/** Returns the corners of the local bounds in model coordinates. */
export function listMeshCorners(element: MeshElement, records: RecordReader): Point3[] {
  const frame = getMeshFrame(element, records);
  const { minX, minY, minZ, maxX, maxY, maxZ } = element.localBounds;
  return [minX, maxX].flatMap(x =>
    [minY, maxY].flatMap(y => [minZ, maxZ].map(z => convertToWorldPoint(frame, { x, y, z }))),
  );
}

export function getMeshBounds(element: MeshElement, records: RecordReader): Bounds3 {
  return calculateBounds3(listMeshCorners(element, records));
}

/** Returns the element's instances with matrices that map to model coordinates. */
export function listWorldInstances(element: MeshElement, records: RecordReader): MeshInstance[] {
  return placeMeshes(element, getMeshFrame(element, records));
}

function placeMeshes(element: MeshElement, frame: Frame3): MeshInstance[] {
  const placement = convertFrameToMatrix(frame);
  return element.instances.map(instance => ({
    ...instance,
    matrix: multiplyMatrices(placement, instance.matrix),
  }));
}

export function listWorldSwings(element: MeshElement, records: RecordReader): LeafSwing[] {
  const convertPoint = (point: Point2): Point2 =>
    convertToWorldPoint(getMeshFrame(element, records), addZ(point, 0));
  return (element.swings ?? []).map(({ hinge, closedLatch, openLatch }) => ({
    hinge: convertPoint(hinge),
    closedLatch: convertPoint(closedLatch),
    openLatch: convertPoint(openLatch),
  }));
}

/** Undefined for an element without meshes. */
export function findMeshInstance(
  element: MeshElement,
  records: RecordReader,
): ElementInstance | undefined {
  if (element.instances.length === 0) {
    return undefined;
  }
  const frame = getMeshFrame(element, records);
  const parameters = {
    instances: placeMeshes(element, { ...frame, origin: WORLD_FRAME.origin }),
    isSlender: SLENDER_CATEGORIES.includes(element.representedCategory),
  };
  // Chunks are immutable, so their ids in `parameters` identify the other meshes.
  const firstChunk = records.getRecord('chunks', element.instances[0].chunkIds[0]);
  const prototype = getPrototype(firstChunk, parameters, ({ instances, isSlender }) =>
    instances.map(instance => ({ ...buildInstanceSolid(records, instance), isSlender })),
  );
  return { prototype, offset: frame.origin };
}

export function buildMeshSolids(element: MeshElement, records: RecordReader): ElementSolid[] {
  const instance = findMeshInstance(element, records);
  return instance ? placeInstance(instance) : [];
}

/** Returns the plan lines of the flat vertical faces. Small parts would only clutter the snaps. */
export function getMeshReferences(element: MeshElement, records: RecordReader): Reference[] {
  if (SLENDER_CATEGORIES.includes(element.representedCategory)) {
    return [];
  }
  return buildMeshSolids(element, records).flatMap(({ solid: { faces, vertices } }, solidIndex) =>
    faces.flatMap(({ loops, normal, isCurved }, faceIndex): Reference[] => {
      if (isCurved || Math.abs(normal.z) > PARALLEL_TOLERANCE) {
        return [];
      }
      const direction = getLeftNormal(normal);
      const points = loops[0]
        .map(index => ({ x: vertices[index].x, y: vertices[index].y }))
        .sort((a, b) => dot2(a, direction) - dot2(b, direction));
      const curve = { start: points[0], end: points[points.length - 1] };
      return getDistance2(curve.start, curve.end) < MINIMUM_REFERENCE_LENGTH_MM
        ? []
        : [{ feature: `face:${solidIndex}:${faceIndex}`, kind: 'edge', curve }];
    }),
  );
}

/** Returns the area that a solid covers in plan. */
export function getSilhouette({ solid, isOpen }: ElementSolid): Region[] {
  return uniteRegions(
    solid.faces
      .filter(({ normal }) => (isOpen ? Math.abs(normal.z) : normal.z) > PARALLEL_TOLERANCE)
      .map(({ loops }) => loops.map(loop => loop.map(index => solid.vertices[index])))
      .map(([outerRing, ...holes]) => createRegion(outerRing, holes)),
  );
}
