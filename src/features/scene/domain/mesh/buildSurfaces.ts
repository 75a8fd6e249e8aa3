import isEqual from 'fast-deep-equal';
import {
  getTextureCoordinates,
  getTextureMapping,
  type ElementInstance,
  type ElementSolid,
  type GraphicOverride,
} from '#features/elements/domain';
import type { Id, Material, Texture } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import {
  reverseFace,
  scale3,
  subtract3,
  translateSolid,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Point2, Point3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { convertToScenePoint } from '../sceneCoordinates';
import { getPrototypePart } from './getPrototypePart';
import type { MeshContext } from './MeshContext';
import {
  createMeshPart,
  getCapNodeName,
  getColourNodeName,
  getMaterialNodeName,
  NODE_NAMES,
  translateMeshPart,
} from './MeshPart';
import type { MeshPart } from './MeshPart';
import { triangulateFace, triangulateSolids } from './triangulateSolids';

const OVERRIDE_NODE_NAMES: Partial<Record<GraphicOverride['style'], string>> = {
  existing: NODE_NAMES.existing,
  demolished: NODE_NAMES.demolished,
  temporary: NODE_NAMES.temporary,
  dimmed: NODE_NAMES.translucent,
};

/** New work in the place of a demolished element would flicker against coplanar faces. */
const DEMOLISHED_INSET_MM = 2;

/** The solids of an element that have one material or override, and their triangles. */
export interface Surface {
  readonly nodeName: string;
  readonly solids: readonly ElementSolid[];
  /** One part, and in a cut element another for the caps of a material. */
  readonly parts: readonly MeshPart[];
}

interface SurfaceOptions {
  readonly isTranslucent: boolean;
  readonly isCut: boolean;
  /** Present if the solids are in the coordinates of its prototype. */
  readonly instance: ElementInstance | undefined;
  /** They must have the same origin, offset and texture mapping. */
  readonly previousSurfaces: readonly Surface[];
}

/** Builds one surface a step, and keeps each previous one whose solids are unchanged. */
export function* buildSurfaces(
  elementSolids: readonly ElementSolid[],
  context: MeshContext,
  options: SurfaceOptions,
): Job<Surface[]> {
  const { isTranslucent, previousSurfaces } = options;
  const groups = groupBy(elementSolids, part =>
    isTranslucent
      ? NODE_NAMES.translucent
      : (findOverrideNodeName(part, context) ?? getMaterialNodeName(part.materialId)),
  );
  const surfaces: Surface[] = [];
  for (const [nodeName, solids] of groups) {
    const previous = findSurface(previousSurfaces, nodeName);
    if (previous && isEqual(previous.solids, solids)) {
      surfaces.push(previous);
    } else {
      const parts = buildParts(nodeName, solids, context, options);
      surfaces.push({ nodeName, solids, parts });
      yield;
    }
  }
  return surfaces;
}

function findSurface(surfaces: readonly Surface[], nodeName: string): Surface | undefined {
  return surfaces.find(surface => surface.nodeName === nodeName);
}

/** The renderer culls back faces, and an open mesh shows both of its sides. */
function addBackFaces(part: ElementSolid): ElementSolid {
  const { solid, isOpen } = part;
  return isOpen
    ? { ...part, solid: { ...solid, faces: solid.faces.concat(solid.faces.map(reverseFace)) } }
    : part;
}

/** Glass stays transparent in an existing element. */
function findOverrideNodeName(
  { override, materialId }: ElementSolid,
  { model }: MeshContext,
): string | undefined {
  if (override?.colour) {
    return getColourNodeName(override.colour);
  }
  const isExistingGlass =
    override?.style === 'existing' && model.getRecord('materials', materialId).opacity < 1;
  return override && !isExistingGlass ? OVERRIDE_NODE_NAMES[override.style] : undefined;
}

function buildParts(
  nodeName: string,
  solids: readonly ElementSolid[],
  context: MeshContext,
  options: SurfaceOptions,
): MeshPart[] {
  const { origin } = context;
  const { materialId } = solids[0];
  if (nodeName !== getMaterialNodeName(materialId)) {
    return [buildPlainPart(nodeName, solids, origin, options)];
  }
  return options.isCut
    ? [
        buildMaterialPart(materialId, selectFaces(solids, { isCut: false }), context, options),
        buildPlainPart(
          getCapNodeName(materialId),
          selectFaces(solids, { isCut: true }),
          origin,
          options,
        ),
      ]
    : [buildMaterialPart(materialId, solids, context, options)];
}

function selectFaces(
  parts: readonly ElementSolid[],
  { isCut }: { isCut: boolean },
): ElementSolid[] {
  return parts.map(part => {
    const faces = part.solid.faces.filter(face => Boolean(face.isCut) === isCut);
    return { ...part, solid: { ...part.solid, faces } };
  });
}

function buildPlainPart(
  nodeName: string,
  parts: readonly ElementSolid[],
  origin: Point3,
  { instance, isCut }: SurfaceOptions,
): MeshPart {
  const buildPart = (localOrigin: Point3): MeshPart => {
    const { points, normals } = triangulateSolids(parts.map(part => addBackFaces(part).solid));
    const shownPoints =
      nodeName === NODE_NAMES.demolished
        ? points.map((point, index) =>
            subtract3(point, scale3(normals[index], DEMOLISHED_INSET_MM)),
          )
        : points;
    return createMeshPart(nodeName, { points: shownPoints, normals }, localOrigin);
  };
  if (!instance) {
    return buildPart(origin);
  }
  const { prototype, offset } = instance;
  if (isCut) {
    return buildPart(subtract3(origin, offset));
  }
  const part = getPrototypePart(prototype, nodeName, parts, () => buildPart(WORLD_FRAME.origin));
  return translateMeshPart(part, convertToScenePoint(offset, origin));
}

function buildMaterialPart(
  materialId: Id,
  parts: readonly ElementSolid[],
  { model, view, origin }: MeshContext,
  options: SurfaceOptions,
): MeshPart {
  const meshPart = buildPlainPart(getMaterialNodeName(materialId), parts, origin, options);
  const material = model.getRecord('materials', materialId);
  if (view.style !== 'realistic' || !material.textureId) {
    return meshPart;
  }
  const texture = model.getRecord('textures', material.textureId);
  // Textures are anchored to the model's origin, so each instance has its own coordinates.
  const offset = options.instance?.offset;
  const coordinates = parts
    .map(part =>
      addBackFaces(offset ? { ...part, solid: translateSolid(part.solid, offset) } : part),
    )
    .flatMap(part => listTextureCoordinates(part, material, texture));
  return {
    ...meshPart,
    textureCoordinates: Float32Array.from(coordinates.flatMap(({ x, y }) => [x, y])),
  };
}

/** In the vertex order of `triangulateSolids`. Whole repeats are dropped, for float32 precision. */
function listTextureCoordinates(
  part: ElementSolid,
  material: Material,
  texture: Texture,
): Point2[] {
  const { faces, vertices } = part.solid;
  return faces.flatMap(face => {
    const mapping = getTextureMapping(part, face, material, texture);
    const points = triangulateFace(face, vertices).map(index =>
      getTextureCoordinates(mapping, vertices[index]),
    );
    return points.map(({ x, y }) => ({
      x: x - Math.floor(points[0].x),
      y: y - Math.floor(points[0].y),
    }));
  });
}
