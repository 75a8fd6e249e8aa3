import type { Id } from '#features/model/domain';
import {
  add3,
  dot3,
  isPointInRegion,
  PARALLEL_TOLERANCE,
  scale3,
  subtract3,
} from '#shared/domain/geometry';
import type { Bounds3, Face, Point3, Solid } from '#shared/domain/geometry';
import type { ElementMesh } from '../mesh/buildElementMesh';
import { projectOntoFace } from '../mesh/projectOntoFace';
import { getBoundsCentre } from '../sceneCoordinates';
import type { Ray } from './cameraProjection';

interface Hit {
  readonly id: Id;
  readonly distance: number;
}

/** Returns the element that `ray` enters first, or what it meets inside a translucent one. */
export function pickElement(meshes: readonly ElementMesh[], ray: Ray): Id | undefined {
  const selectableMeshes = meshes.filter(
    ({ geometry }) => geometry.solids[0].override?.style !== 'dimmed',
  );
  const id = findNearestHit(selectableMeshes, ray)?.id;
  const embeddedMeshes = meshes.filter(mesh => mesh.embeddingHostId === id);
  return id && (findNearestHit(embeddedMeshes, ray)?.id ?? id);
}

/** Returns the point at which `ray` first meets the model. */
export function pickPoint(meshes: readonly ElementMesh[], ray: Ray): Point3 | undefined {
  const hit = findNearestHit(meshes, ray);
  return hit && add3(ray.origin, scale3(ray.direction, hit.distance));
}

function findNearestHit(meshes: readonly ElementMesh[], ray: Ray): Hit | undefined {
  let nearestHit: Hit | undefined;
  for (const { id, geometry, offset } of meshes.filter(mesh => isNearRay(mesh.bounds, ray))) {
    const localRay = { ...ray, origin: subtract3(ray.origin, offset) };
    for (const { solid } of geometry.solids) {
      const distance = intersectSolid(solid, localRay);
      if (distance < (nearestHit?.distance ?? Infinity)) {
        nearestHit = { id, distance };
      }
    }
  }
  return nearestHit;
}

/** Tells whether the line of `ray` meets the sphere around `bounds`. */
function isNearRay(bounds: Bounds3, ray: Ray): boolean {
  const centre = getBoundsCentre(bounds);
  const radius = subtract3({ x: bounds.maxX, y: bounds.maxY, z: bounds.maxZ }, centre);
  const offset = subtract3(centre, ray.origin);
  return dot3(offset, offset) - dot3(offset, ray.direction) ** 2 <= dot3(radius, radius);
}

/** Returns the distance along `ray`, or Infinity for a miss. */
function intersectSolid({ faces, vertices }: Solid, ray: Ray): number {
  return faces.reduce(
    (distance, face) => Math.min(distance, intersectFace(face, vertices, ray)),
    Infinity,
  );
}

function intersectFace(face: Face, vertices: readonly Point3[], ray: Ray): number {
  const cosine = dot3(face.normal, ray.direction);
  if (cosine > -PARALLEL_TOLERANCE) {
    return Infinity;
  }
  const distance = dot3(face.normal, subtract3(vertices[face.loops[0][0]], ray.origin)) / cosine;
  const point = projectOntoFace(add3(ray.origin, scale3(ray.direction, distance)), face);
  const region = face.loops.map(loop => loop.map(index => projectOntoFace(vertices[index], face)));
  return distance >= ray.minimumDistance && isPointInRegion(point, region) ? distance : Infinity;
}
