import { getRealisticColour } from '#features/elements/domain';
import type { Material, Texture } from '#features/model/domain';
import type { ScenePalette } from '#shared/application/ports';
import { WORLD_FRAME } from '#shared/domain/geometry';
import { writeGlb, type GlbMaterial, type GlbNode } from '../glb/writeGlb';
import {
  createMeshPart,
  getCapNodeName,
  getColourNodeName,
  getMaterialNodeName,
  NODE_NAMES,
} from '../mesh/MeshPart';
import { createLitMaterial, createUnlitMaterial, type TextureImage } from './gltfMaterials';
import { LAWN_TEXTURE, type PaletteSource } from './PaletteSource';

/** The file of each texture. A texture without one is shown in its mean colour. */
export type TextureFiles = ReadonlyMap<Texture, Uint8Array | undefined>;

// These lie on the model's own colours, so they do not follow the theme.
const EDGE_COLOUR = '#40454E';
const HIGHLIGHT_SURFACE_COLOUR = '#5AA7F8';
const TRANSLUCENT_HOST = { colour: '#B8BCC0', opacity: 0.35 };
const EXISTING_SURFACE = { colour: '#C9CCD1' };
const DEMOLISHED_SURFACE = { colour: '#F2C230', opacity: 0.5 };
const TEMPORARY_SURFACE = { colour: '#7FB2F0', opacity: 0.5 };
const HIDDEN_LINE_SURFACE = { colour: '#FFFFFF' };
const LEVEL_LINE = { colour: '#7C8AA0' };
const LAWN_COLOUR = '#8A9E68';

const SELECTION_OPACITY = 0.9;
const PREVIEW_OPACITY = 0.45;
const GROUND_OPACITY = 0.85;
/** Filament blends a material, and draws it after the opaque ones, only below an opacity of 1. */
const BLENDED_OPACITY = 0.99;
/** Faint edges stand in for the shading of corners, which the sky light does not give. */
const REALISTIC_EDGE_OPACITY = 0.22;

const OVERLAY_NAMES = [
  NODE_NAMES.edges,
  NODE_NAMES.capEdges,
  NODE_NAMES.highlightEdges,
  NODE_NAMES.selection,
  NODE_NAMES.preview,
];

/** Filament creates a material only for a node that has geometry. */
const { origin, xAxis, yAxis, zAxis } = WORLD_FRAME;
const TRIANGLE = { points: [origin, xAxis, yAxis], normals: [zAxis, zAxis, zAxis] };
const TRIANGLE_TEXTURE_COORDINATES = Float32Array.of(0, 0, 1, 0, 0, 1);

export function writePalette(source: PaletteSource, files: TextureFiles = new Map()): ScenePalette {
  const gltfMaterials = createFixedMaterials(source, files);
  const shadowCasterNames = [NODE_NAMES.existing, ...source.filterColours.map(getColourNodeName)];
  for (const colour of source.filterColours) {
    gltfMaterials[getColourNodeName(colour)] = createLitMaterial({ colour });
  }
  for (const material of source.materials) {
    const { id, colour, opacity } = material;
    gltfMaterials[getMaterialNodeName(id)] = createSurfaceMaterial(material, source, files);
    if (source.hasCaps) {
      gltfMaterials[getCapNodeName(id)] = createLitMaterial({ colour });
    }
    if (opacity === 1) {
      shadowCasterNames.push(getMaterialNodeName(id), getCapNodeName(id));
    }
  }
  const nodes = Object.entries(gltfMaterials).map(([name, material]) => createNode(name, material));
  return { glb: writeGlb(nodes), shadowCasterNames, overlayNames: OVERLAY_NAMES };
}

function createFixedMaterials(
  { appearance, style }: PaletteSource,
  files: TextureFiles,
): Record<string, GlbMaterial> {
  const { highlightColour, groundColour, edgeOpacity } = appearance;
  const lawnImage = findImage(LAWN_TEXTURE, files);
  return {
    [NODE_NAMES.edges]: createUnlitMaterial({
      colour: EDGE_COLOUR,
      opacity: style === 'realistic' ? REALISTIC_EDGE_OPACITY : edgeOpacity,
    }),
    [NODE_NAMES.capEdges]: createUnlitMaterial({ colour: EDGE_COLOUR, opacity: edgeOpacity }),
    [NODE_NAMES.levels]: createUnlitMaterial(LEVEL_LINE),
    [NODE_NAMES.highlightEdges]: createUnlitMaterial({
      colour: highlightColour,
      opacity: BLENDED_OPACITY,
    }),
    [NODE_NAMES.selection]: createLitMaterial({
      colour: HIGHLIGHT_SURFACE_COLOUR,
      opacity: SELECTION_OPACITY,
    }),
    [NODE_NAMES.preview]: createLitMaterial({
      colour: HIGHLIGHT_SURFACE_COLOUR,
      opacity: PREVIEW_OPACITY,
    }),
    [NODE_NAMES.translucent]: createLitMaterial(TRANSLUCENT_HOST),
    [NODE_NAMES.existing]: createLitMaterial(EXISTING_SURFACE),
    [NODE_NAMES.demolished]: createLitMaterial(DEMOLISHED_SURFACE),
    [NODE_NAMES.temporary]: createLitMaterial(TEMPORARY_SURFACE),
    [NODE_NAMES.ground]: createLitMaterial({ colour: groundColour, opacity: GROUND_OPACITY }),
    [NODE_NAMES.lawn]: createLitMaterial({ colour: LAWN_COLOUR }, lawnImage),
    [NODE_NAMES.lawnRim]: createLitMaterial(
      { colour: LAWN_COLOUR, opacity: BLENDED_OPACITY },
      lawnImage,
    ),
  };
}

function createSurfaceMaterial(
  material: Material,
  { style, textures }: PaletteSource,
  files: TextureFiles,
): GlbMaterial {
  const { colour, opacity, roughness } = material;
  if (style !== 'realistic') {
    return createLitMaterial(style === 'hidden' ? HIDDEN_LINE_SURFACE : { colour, opacity });
  }
  const texture = textures.find(({ id }) => id === material.textureId);
  return createLitMaterial(
    { colour: getRealisticColour(material, texture), opacity, roughness },
    texture && findImage(texture, files),
  );
}

function findImage(texture: Texture, files: TextureFiles): TextureImage | undefined {
  const bytes = files.get(texture);
  return bytes && { bytes, averageColour: texture.averageColour };
}

function createNode(name: string, material: GlbMaterial): GlbNode {
  const textureCoordinates = material.image && TRIANGLE_TEXTURE_COORDINATES;
  return {
    name,
    material,
    parts: [{ ...createMeshPart(name, TRIANGLE, origin), textureCoordinates }],
  };
}
