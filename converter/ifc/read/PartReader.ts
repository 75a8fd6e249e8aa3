import type { FlatMesh, PlacedGeometry } from 'web-ifc';
import type { SourcePart } from '#features/ifc/domain';
import type { TriangleMesh } from '#shared/domain/geometry';
import { formatColour } from './readMaterials';
import type { StepEntity, StepFile } from './StepFile';

const TRIANGLES_GEOMETRY_TYPE = 0;

/** A position and a normal. */
const VERTEX_STRIDE = 6;

/** Meshes products with web-ifc, and copies each distinct mesh out of its memory once. */
export class PartReader {
  private readonly meshesByChecksum = new Map<number, TriangleMesh[]>();

  constructor(
    private readonly file: StepFile,
    private readonly unitFactor: number,
  ) {}

  /** `entities` are products or representation maps. Returns their parts by entity id. */
  readParts(
    entities: readonly StepEntity[],
    onProgress?: (fraction: number) => void,
  ): Map<number, SourcePart[]> {
    const partsById = new Map<number, SourcePart[]>();
    const readFlatMesh = ({ expressID, geometries }: FlatMesh): void => {
      const parts = Array.from({ length: geometries.size() }, (_, index) => geometries.get(index))
        .filter(geometry => geometry.geomType === TRIANGLES_GEOMETRY_TYPE)
        .filter(geometry => geometry.flatTransformation.every(Number.isFinite))
        .map(geometry => this.readPart(geometry))
        .filter(({ triangles }) => triangles.indices.length > 0);
      partsById.set(expressID, parts);
      onProgress?.(partsById.size / entities.length);
    };
    const ids = entities.map(entity => entity.id);
    this.file.api.StreamMeshes(this.file.modelId, ids, readFlatMesh, false);
    return partsById;
  }

  private readPart(geometry: PlacedGeometry): SourcePart {
    const { flatTransformation, color } = geometry;
    return {
      triangles: this.readMesh(geometry.geometryExpressID),
      matrix: convertMatrix(flatTransformation, this.unitFactor),
      colour: geometry.hasColor ? formatColour([color.x, color.y, color.z]) : undefined,
      opacity: color.w,
    };
  }

  private readMesh(geometryId: number): TriangleMesh {
    const { api, modelId } = this.file;
    const geometry = api.GetGeometry(modelId, geometryId);
    const vertices = api.GetVertexArray(geometry.GetVertexData(), geometry.GetVertexDataSize());
    const indices = api.GetIndexArray(geometry.GetIndexData(), geometry.GetIndexDataSize());
    geometry.delete();
    const positions = extractPositions(vertices, this.unitFactor);

    const checksum = calculateChecksum(positions);
    if (!Number.isFinite(checksum)) {
      return { positions: [], indices: [] };
    }

    // Equal shapes can have different ids, and one id has a mesh for each set of openings.
    const meshes = this.meshesByChecksum.get(checksum) ?? [];
    let mesh = meshes.find(
      other => hasSameNumbers(other.positions, positions) && hasSameNumbers(other.indices, indices),
    );
    if (!mesh) {
      mesh = { positions, indices };
      this.meshesByChecksum.set(checksum, [...meshes, mesh]);
    }
    return mesh;
  }
}

/** `matrix` is 4 × 4, and web-ifc has turned it so that y is up. */
function convertMatrix(matrix: readonly number[], unitFactor: number): number[] {
  const columns: number[] = [];
  [1, 1, 1, unitFactor].forEach((factor, columnIndex) => {
    const offset = 4 * columnIndex;
    columns.push(
      matrix[offset] * factor,
      -matrix[offset + 2] * factor,
      matrix[offset + 1] * factor,
    );
  });
  return columns;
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
  for (let index = 0; index < positions.length; index++) {
    positions[index] = vertices[Math.floor(index / 3) * VERTEX_STRIDE + (index % 3)] * unitFactor;
  }
  return positions;
}
