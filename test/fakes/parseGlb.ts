const JSON_OFFSET = 20;
const CHUNK_HEADER_SIZE = 8;
const LINES_MODE = 1;

function getJsonEnd(bytes: Buffer) {
  return JSON_OFFSET + bytes.readUInt32LE(12);
}

export function readGltf(glb: Uint8Array) {
  const bytes = Buffer.from(glb);
  return JSON.parse(bytes.toString('utf8', JSON_OFFSET, getJsonEnd(bytes)));
}

/** Returns the nodes of a scene GLB, with their vertices in mm from the scene's origin, Z up. */
export function parseGlb(glb: Uint8Array) {
  const bytes = Buffer.from(glb);
  const jsonEnd = getJsonEnd(bytes);
  const gltf = readGltf(glb);
  return gltf.nodes.map(({ name, mesh }) => {
    const [{ attributes, mode }] = gltf.meshes[mesh].primitives;
    const { bufferView, count } = gltf.accessors[attributes.POSITION];
    const offset = jsonEnd + CHUNK_HEADER_SIZE + gltf.bufferViews[bufferView].byteOffset;
    const readMm = index => bytes.readFloatLE(offset + 4 * index) * 1000;
    const vertices = Array.from({ length: count }, (_value, index) => ({
      x: readMm(3 * index),
      y: -readMm(3 * index + 2),
      z: readMm(3 * index + 1),
    }));
    return { name, isLines: mode === LINES_MODE, vertices };
  });
}
