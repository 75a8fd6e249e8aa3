import type { MeshPart } from '../mesh/MeshPart';
import { BufferTable } from './BufferTable';
import { encodeGlb } from './encodeGlb';

const LINES_MODE = 1;
const TRIANGLES_MODE = 4;
const AXES = [0, 1, 2];

export const UNLIT_MATERIAL = { extensions: { KHR_materials_unlit: {} } };

/** A glTF material, with the file of its base colour texture in place of the texture's index. */
export interface GlbMaterial {
  readonly alphaMode?: 'OPAQUE' | 'BLEND';
  readonly pbrMetallicRoughness?: object;
  readonly extensions?: object;
  readonly image?: Uint8Array;
}

export interface GlbNode {
  readonly name: string;
  readonly material: GlbMaterial;
  /** At least one. All have vertices, and the same attributes. */
  readonly parts: readonly MeshPart[];
}

/** Writes one mesh with one primitive for each node. */
export function writeGlb(nodes: readonly GlbNode[]): Uint8Array {
  const table = new BufferTable();
  const meshes = nodes.map(({ parts }, index) => ({
    primitives: [{ ...writePrimitive(parts, table), material: index }],
  }));
  const materials = nodes.map(({ material }) => writeMaterial(material, table));
  const { images } = table;
  const gltf = {
    asset: { version: '2.0' },
    extensionsUsed: Object.keys(UNLIT_MATERIAL.extensions),
    scene: 0,
    scenes: [{ nodes: nodes.map((_node, index) => index) }],
    nodes: nodes.map(({ name }, index) => ({ name, mesh: index })),
    meshes,
    materials,
    // glTF forbids empty arrays. A texture without a sampler repeats, with mipmaps.
    ...(images.length > 0 && { images, textures: images.map((_image, source) => ({ source })) }),
    accessors: table.accessors,
    bufferViews: table.bufferViews,
  };
  return encodeGlb(gltf, table.arrays);
}

function writeMaterial({ image, ...material }: GlbMaterial, table: BufferTable): object {
  if (!image) {
    return material;
  }
  const baseColorTexture = { index: table.addImage(image) };
  return {
    ...material,
    pbrMetallicRoughness: { ...material.pbrMetallicRoughness, baseColorTexture },
  };
}

function writePrimitive(parts: readonly MeshPart[], table: BufferTable): object {
  const positions = parts.map(part => part.positions);
  const normals = parts.flatMap(part => part.normals ?? []);
  const colours = parts.flatMap(part => part.colours ?? []);
  const textureCoordinates = parts.flatMap(part => part.textureCoordinates ?? []);
  const range = {
    min: AXES.map(axis => Math.fround(Math.min(...parts.map(part => part.minimum[axis])))),
    max: AXES.map(axis => Math.fround(Math.max(...parts.map(part => part.maximum[axis])))),
  };
  return {
    mode: normals.length > 0 ? TRIANGLES_MODE : LINES_MODE,
    attributes: {
      POSITION: table.addAttribute(positions, 3, range),
      NORMAL: table.addAttribute(normals, 3),
      TEXCOORD_0: table.addAttribute(textureCoordinates, 2),
      COLOR_0: table.addAttribute(colours, 4),
    },
  };
}
