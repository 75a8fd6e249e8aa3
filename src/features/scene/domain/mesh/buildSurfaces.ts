import {
  getTextureCoordinates,
  getTextureMapping,
  type ElementSolid,
  type GraphicOverride,
} from '#features/elements/domain';
import type { Id, Material, Texture } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import { reverseFace, type Point2, type Point3 } from '#shared/domain/geometry';
import type { MeshContext } from './MeshContext';
import {
  createMeshPart,
  getCapNodeName,
  getColourNodeName,
  getMaterialNodeName,
  NODE_NAMES,
} from './MeshPart';
import type { MeshPart } from './MeshPart';
import { triangulateFace, triangulateSolids } from './triangulateSolids';

const OVERRIDE_NODE_NAMES: Partial<Record<GraphicOverride['style'], string>> = {
  existing: NODE_NAMES.existing,
  demolished: NODE_NAMES.demolished,
  temporary: NODE_NAMES.temporary,
  dimmed: NODE_NAMES.translucent,
};

/** Returns one part for each material, and for a cut element another for its caps. */
export function buildSurfaces(
  elementSolids: readonly ElementSolid[],
  context: MeshContext,
  { isTranslucent, isCut }: { isTranslucent: boolean; isCut: boolean },
): MeshPart[] {
  const { origin } = context;
  const solids = elementSolids.map(addBackFaces);
  if (isTranslucent) {
    return [buildPlainPart(NODE_NAMES.translucent, solids, origin)];
  }
  return Array.from(groupBy(solids, part => findOverrideNodeName(part, context))).flatMap(
    ([nodeName, group]) =>
      nodeName
        ? buildPlainPart(nodeName, group, origin)
        : buildMaterialSurfaces(group, context, isCut),
  );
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

function buildMaterialSurfaces(
  solids: readonly ElementSolid[],
  context: MeshContext,
  isCut: boolean,
): MeshPart[] {
  const { origin } = context;
  return Array.from(groupBy(solids, part => part.materialId)).flatMap(([materialId, group]) =>
    isCut
      ? [
          buildMaterialPart(materialId, selectFaces(group, { isCut: false }), context),
          buildPlainPart(getCapNodeName(materialId), selectFaces(group, { isCut: true }), origin),
        ]
      : buildMaterialPart(materialId, group, context),
  );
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
): MeshPart {
  return createMeshPart(nodeName, triangulateSolids(parts.map(part => part.solid)), origin);
}

function buildMaterialPart(
  materialId: Id,
  parts: readonly ElementSolid[],
  { model, view, origin }: MeshContext,
): MeshPart {
  const meshPart = buildPlainPart(getMaterialNodeName(materialId), parts, origin);
  const material = model.getRecord('materials', materialId);
  if (view.style !== 'realistic' || !material.textureId) {
    return meshPart;
  }
  const texture = model.getRecord('textures', material.textureId);
  const coordinates = parts.flatMap(part => listTextureCoordinates(part, material, texture));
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
