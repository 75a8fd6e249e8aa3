import { convertMeshToSolid, type MeshSolid } from '#shared/domain/geometry';
import type { StepFile } from './StepFile';

/** A position and a normal. */
const VERTEX_STRIDE = 6;

interface MeshEntry {
  readonly positions: Float64Array;
  readonly indices: Uint32Array;
  readonly mesh: MeshSolid;
}

/** Copies meshes out of web-ifc's memory, and converts each distinct one once. */
export class MeshReader {
  private readonly entriesByChecksum = new Map<number, MeshEntry[]>();

  constructor(
    private readonly file: StepFile,
    private readonly unitFactor: number,
  ) {}

  /** Undefined if no triangle has an area, or if a coordinate is not finite. */
  readMesh(geometryId: number): MeshSolid | undefined {
    const { api, modelId } = this.file;
    const geometry = api.GetGeometry(modelId, geometryId);
    const vertices = api.GetVertexArray(geometry.GetVertexData(), geometry.GetVertexDataSize());
    const indices = api.GetIndexArray(geometry.GetIndexData(), geometry.GetIndexDataSize());
    geometry.delete();
    const positions = extractPositions(vertices, this.unitFactor);
    const checksum = calculateChecksum(positions);
    if (!Number.isFinite(checksum)) {
      return undefined;
    }

    const entries = this.entriesByChecksum.get(checksum) ?? [];
    let entry = entries.find(
      other => hasSameNumbers(other.positions, positions) && hasSameNumbers(other.indices, indices),
    );
    if (!entry) {
      entry = { positions, indices, mesh: convertMeshToSolid({ positions, indices }) };
      this.entriesByChecksum.set(checksum, [...entries, entry]);
    }
    return entry.mesh.solid.faces.length > 0 ? entry.mesh : undefined;
  }
}

function calculateChecksum(values: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += Math.abs(values[index]) * (index + 1);
  }
  return sum;
}

function hasSameNumbers(a: ArrayLike<number>, b: ArrayLike<number>): boolean {
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) {
      return false;
    }
  }
  return a.length === b.length;
}

function extractPositions(vertices: Float32Array, unitFactor: number): Float64Array {
  const positions = new Float64Array((vertices.length / VERTEX_STRIDE) * 3);
  for (let index = 0, offset = 0; offset < vertices.length; offset += VERTEX_STRIDE) {
    positions[index++] = vertices[offset] * unitFactor;
    positions[index++] = vertices[offset + 1] * unitFactor;
    positions[index++] = vertices[offset + 2] * unitFactor;
  }
  return positions;
}
