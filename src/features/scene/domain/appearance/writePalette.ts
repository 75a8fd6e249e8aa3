import type { Material } from '#features/model/domain';
import type { ScenePalette } from '#shared/application/ports';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { UNLIT_MATERIAL, writeGlb } from '../glb/writeGlb';
import { createMeshPart, getMaterialNodeName, NODE_NAMES } from '../mesh/MeshPart';
import { WHITE_RADIANCE } from './daylight';
import { invertToneMapping } from './invertToneMapping';

export interface SceneAppearance {
  readonly highlightColour: string;
  readonly groundColour: string;
  readonly edgeOpacity: number;
}

// These lie on the model's own colours, so they do not follow the theme.
const EDGE_COLOUR = '#40454E';
const HIGHLIGHT_SURFACE_COLOUR = '#5AA7F8';

const SELECTION_OPACITY = 0.9;
const PREVIEW_OPACITY = 0.45;
/** Below 1, so that highlighted edges are drawn after the plain edges that they cover. */
const HIGHLIGHT_EDGE_OPACITY = 0.99;
const TRANSLUCENT_HOST_COLOUR = '#B8BCC0';
const TRANSLUCENT_HOST_OPACITY = 0.35;

const GROUND_OPACITY = 0.85;

/** Filament creates a material only for a node that has geometry. */
const { origin, xAxis, yAxis, zAxis } = WORLD_FRAME;
const TRIANGLE = { points: [origin, xAxis, yAxis], normals: [zAxis, zAxis, zAxis] };

export function writePalette(
  materials: readonly Material[],
  appearance: SceneAppearance,
): ScenePalette {
  const gltfMaterials = {
    [NODE_NAMES.edges]: createUnlitMaterial(EDGE_COLOUR, appearance.edgeOpacity),
    [NODE_NAMES.highlightEdges]: createUnlitMaterial(
      appearance.highlightColour,
      HIGHLIGHT_EDGE_OPACITY,
    ),
    [NODE_NAMES.selection]: createMaterial(HIGHLIGHT_SURFACE_COLOUR, SELECTION_OPACITY),
    [NODE_NAMES.preview]: createMaterial(HIGHLIGHT_SURFACE_COLOUR, PREVIEW_OPACITY),
    [NODE_NAMES.translucent]: createMaterial(TRANSLUCENT_HOST_COLOUR, TRANSLUCENT_HOST_OPACITY),
    [NODE_NAMES.ground]: createMaterial(appearance.groundColour, GROUND_OPACITY),
  };
  for (const { id, colour, opacity } of materials) {
    gltfMaterials[getMaterialNodeName(id)] = createMaterial(colour, opacity);
  }
  const nodes = Object.entries(gltfMaterials).map(([name, material]) => ({
    name,
    material,
    parts: [createMeshPart(name, TRIANGLE, origin)],
  }));
  const opaqueMaterials = materials.filter(({ opacity }) => opacity === 1);
  return {
    glb: writeGlb(nodes),
    shadowCasterNames: opaqueMaterials.map(({ id }) => getMaterialNodeName(id)),
    overlayNames: [
      NODE_NAMES.edges,
      NODE_NAMES.highlightEdges,
      NODE_NAMES.selection,
      NODE_NAMES.preview,
    ],
  };
}

function createMaterial(colour: string, opacity: number, whiteRadiance = WHITE_RADIANCE): object {
  const radiance = invertToneMapping(colour);
  const divisor = Math.max(whiteRadiance, ...radiance);
  return {
    alphaMode: opacity < 1 ? 'BLEND' : 'OPAQUE',
    pbrMetallicRoughness: {
      baseColorFactor: [...radiance.map(channel => channel / divisor), opacity],
      metallicFactor: 0,
      roughnessFactor: 1,
    },
  };
}

function createUnlitMaterial(colour: string, opacity: number): object {
  return { ...createMaterial(colour, opacity, 1), ...UNLIT_MATERIAL };
}
