import type { FlatMesh, PlacedGeometry } from 'web-ifc';
import type { SourcePart } from '#features/ifc/domain';
import type { MeshSolid } from '#shared/domain/geometry';
import { MeshReader } from './MeshReader';
import { formatColour } from './readMaterials';
import type { StepEntity, StepFile } from './StepFile';

const TRIANGLES_GEOMETRY_TYPE = 0;

type MeshesById = Map<number, MeshSolid | undefined>;

/** Meshes products with web-ifc. */
export class PartReader {
  private readonly meshReader: MeshReader;
  /** The occurrences of a mapped shape have the same geometry id. */
  private readonly uncutMeshesById: MeshesById = new Map();

  constructor(
    private readonly file: StepFile,
    private readonly unitFactor: number,
  ) {
    this.meshReader = new MeshReader(file, unitFactor);
  }

  /** `entities` are shapes, representation maps or products without openings. Returns their parts by id. */
  readParts(
    entities: readonly StepEntity[],
    onProgress?: (entityCount: number) => void,
  ): Map<number, SourcePart[]> {
    return this.streamParts(entities, this.uncutMeshesById, onProgress);
  }

  /** A cut mesh keeps the geometry id of the uncut one, so it cannot be looked up by that id. */
  readCutParts(host: StepEntity): SourcePart[] {
    return this.streamParts([host], new Map()).get(host.id) ?? [];
  }

  private streamParts(
    entities: readonly StepEntity[],
    meshesById: MeshesById,
    onProgress?: (entityCount: number) => void,
  ): Map<number, SourcePart[]> {
    const partsById = new Map<number, SourcePart[]>();
    const readFlatMesh = ({ expressID, geometries }: FlatMesh): void => {
      const parts = Array.from({ length: geometries.size() }, (_, index) =>
        this.readPart(geometries.get(index), meshesById),
      );
      partsById.set(
        expressID,
        parts.filter(part => part !== undefined),
      );
      onProgress?.(partsById.size);
    };
    const ids = entities.map(entity => entity.id);
    this.file.api.StreamMeshes(this.file.modelId, ids, readFlatMesh, false);
    return partsById;
  }

  private readPart(geometry: PlacedGeometry, meshesById: MeshesById): SourcePart | undefined {
    const { geometryExpressID: id, flatTransformation, color } = geometry;
    if (
      geometry.geomType !== TRIANGLES_GEOMETRY_TYPE ||
      !flatTransformation.every(Number.isFinite)
    ) {
      return undefined;
    }
    const mesh = meshesById.get(id) ?? this.meshReader.readMesh(id);
    meshesById.set(id, mesh);
    return (
      mesh && {
        mesh,
        matrix: convertMatrix(flatTransformation, this.unitFactor),
        colour: geometry.hasColor ? formatColour([color.x, color.y, color.z]) : undefined,
        opacity: color.w,
      }
    );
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
