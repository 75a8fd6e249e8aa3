import {
  getRealisticColour,
  getTextureMapping,
  type ElementSolid,
} from '#features/elements/domain';
import type { Id, Material } from '#features/model/domain';
import { createPolygon, createTexturePaint } from '#shared/domain/display-list';
import type { Fill, PathPrimitive } from '#shared/domain/display-list';
import { groupBy } from '#shared/domain/collections';
import type { Point3 } from '#shared/domain/geometry';
import { runInBatches, type Job } from '#shared/domain/job';
import { drawShadedFills } from '../../graphics/drawFills';
import { getPlaneDepth, unprojectPoint } from '../../projection/viewCoordinates';
import { isLayerEdge, type ViewFace } from '../../projection/ViewFace';
import type { ViewSetup } from '../../ViewSetup';
import { traceOutline } from '../../visibility/traceOutline';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { getTextureMatrix } from './getTextureMatrix';
import type { ViewTexture } from './viewTextures';

const FACES_PER_STEP = 20;

/** Faces over which one texture continues. */
interface TexturedArea {
  readonly members: VisibleFace[];
  readonly fill: Fill;
}

/** Fills `surfaces` with their textures or colours, as they look in full sunlight. */
export function* drawMaterialFills(
  surfaces: readonly VisibleFace[],
  setup: ViewSetup,
): Job<PathPrimitive[]> {
  const hasOverride = ({ face }: VisibleFace): boolean => face.owner.part.override !== undefined;
  const paths = yield* drawShadedFills(surfaces.filter(hasOverride), setup);
  const normalSurfaces = surfaces.filter(surface => !hasOverride(surface));
  for (const [materialId, members] of groupBy(normalSurfaces, ({ face }) =>
    getSurfaceMaterialId(face),
  )) {
    const material = setup.materials.get(materialId);
    const viewTexture = setup.textures.get(materialId);
    const colour = material ? getRealisticColour(material, viewTexture?.texture) : 'paper';
    // Without a plain fill beneath them, the paper would show between textured facets.
    const plainFaces = viewTexture ? members.filter(({ face }) => face.source?.isCurved) : members;
    if (plainFaces.length > 0) {
      yield;
      paths.push(createPolygon(traceOutline(plainFaces), { fill: { colour } }));
      yield;
    }
    if (material && viewTexture) {
      for (const area of yield* listTexturedAreas(members, material, viewTexture, setup)) {
        paths.push(createPolygon(traceOutline(area.members), { fill: area.fill }));
        yield;
      }
    }
  }
  return paths;
}

/** Insulation is never left bare at a reveal or a slab edge, so it shows a solid layer's material. */
function getSurfaceMaterialId(face: ViewFace): Id {
  const { part, geometry } = face.owner;
  const isCovered = isConcealedLayer(part) && isLayerEdge(face);
  const cover = isCovered ? geometry.solids.find(other => !isConcealedLayer(other)) : undefined;
  return (cover ?? part).materialId;
}

function isConcealedLayer({ layer }: ElementSolid): boolean {
  return layer?.function === 'insulation' || layer?.function === 'membrane';
}

function* listTexturedAreas(
  surfaces: readonly VisibleFace[],
  material: Material,
  { texture, image }: ViewTexture,
  { projection }: ViewSetup,
): Job<TexturedArea[]> {
  const colour = getRealisticColour(material, texture);
  const areas = new Map<string, TexturedArea>();

  function addSurface(surface: VisibleFace): void {
    const { face, borders } = surface;
    if (!face.source) {
      return;
    }
    const mapping = getTextureMapping(face.owner.part, face.source, material, texture);
    const key = [mapping.origin, mapping.uEdge, mapping.vEdge].map(formatPointKey).join();
    const area = areas.get(key);
    if (area) {
      area.members.push(surface);
      return;
    }
    const { start } = borders[0];
    const point = unprojectPoint(projection, start, getPlaneDepth(face, start));
    const matrix = getTextureMatrix(mapping, point, projection);
    const fill = { colour, texture: createTexturePaint(image, matrix, material.tint) };
    areas.set(key, { members: [surface], fill });
  }

  yield* runInBatches(surfaces, addSurface, FACES_PER_STEP);
  return Array.from(areas.values());
}

function formatPointKey({ x, y, z }: Point3): string {
  return `${Math.round(x)} ${Math.round(y)} ${Math.round(z)}`;
}
