import type { MeshPart } from '../mesh/MeshPart';
import { encodeGlb } from './encodeGlb';

const FLOAT_COMPONENT_TYPE = 5126;
const ARRAY_BUFFER_TARGET = 34962;
const LINES_MODE = 1;
const TRIANGLES_MODE = 4;
const AXES = [0, 1, 2];

export const UNLIT_MATERIAL = { extensions: { KHR_materials_unlit: {} } };

export interface GlbNode {
  readonly name: string;
  /** A glTF material. */
  readonly material: object;
  /** At least one. All have vertices, and the same attributes. */
  readonly parts: readonly MeshPart[];
}

class AttributeTable {
  readonly accessors: object[] = [];
  readonly bufferViews: object[] = [];
  readonly arrays: Float32Array[] = [];
  private byteOffset = 0;

  /** Returns the index of the accessor, or undefined if there are no `arrays`. */
  addAttribute(arrays: Float32Array[], size: 3 | 4, range?: object): number | undefined {
    if (arrays.length === 0) {
      return undefined;
    }
    const { byteOffset } = this;
    const index = this.accessors.length;
    const byteLength = arrays.reduce((sum, array) => sum + array.byteLength, 0);
    this.bufferViews.push({ buffer: 0, byteOffset, byteLength, target: ARRAY_BUFFER_TARGET });
    this.accessors.push({
      bufferView: index,
      componentType: FLOAT_COMPONENT_TYPE,
      type: `VEC${size}`,
      count: byteLength / Float32Array.BYTES_PER_ELEMENT / size,
      ...range,
    });
    this.arrays.push(...arrays);
    this.byteOffset += byteLength;
    return index;
  }
}

/** Writes one mesh with one primitive for each node. */
export function writeGlb(nodes: readonly GlbNode[]): Uint8Array {
  const table = new AttributeTable();
  const meshes = nodes.map(({ parts }, index) => ({
    primitives: [{ ...writePrimitive(parts, table), material: index }],
  }));
  const gltf = {
    asset: { version: '2.0' },
    extensionsUsed: Object.keys(UNLIT_MATERIAL.extensions),
    scene: 0,
    scenes: [{ nodes: nodes.map((_node, index) => index) }],
    nodes: nodes.map(({ name }, index) => ({ name, mesh: index })),
    meshes,
    materials: nodes.map(({ material }) => material),
    accessors: table.accessors,
    bufferViews: table.bufferViews,
  };
  return encodeGlb(gltf, table.arrays);
}

function writePrimitive(parts: readonly MeshPart[], table: AttributeTable): object {
  const positions = parts.map(part => part.positions);
  const normals = parts.flatMap(part => part.normals ?? []);
  const colours = parts.flatMap(part => part.colours ?? []);
  const range = {
    min: AXES.map(axis => Math.fround(Math.min(...parts.map(part => part.minimum[axis])))),
    max: AXES.map(axis => Math.fround(Math.max(...parts.map(part => part.maximum[axis])))),
  };
  return {
    mode: normals.length > 0 ? TRIANGLES_MODE : LINES_MODE,
    attributes: {
      POSITION: table.addAttribute(positions, 3, range),
      NORMAL: table.addAttribute(normals, 3),
      COLOR_0: table.addAttribute(colours, 4),
    },
  };
}
