import type { Id } from '#features/model/domain';
import { MultiMap } from '#shared/domain/collections';
import { EMPTY_BOUNDS, mergeBounds3, type Bounds3 } from '#shared/domain/geometry';
import type { ElementMesh } from './mesh/buildElementMesh';

const MAXIMUM_BOX_COUNT = 300;
const SIDES = ['minX', 'minY', 'minZ', 'maxX', 'maxY', 'maxZ'] as const;

/** Holds the element meshes, grouped by `cellKey`. */
export class ChunkTable {
  private readonly meshes = new Map<Id, ElementMesh>();
  private readonly chunks = new MultiMap<string, ElementMesh>();
  /** Undefined for a chunk that has changed since it was measured. */
  private readonly chunkBounds = new Map<string, Bounds3 | undefined>();
  /** Undefined after the removal of a mesh that may have been the outermost. */
  private bounds?: Bounds3 = EMPTY_BOUNDS;
  vertexByteCount = 0;

  get meshCount(): number {
    return this.meshes.size;
  }

  findMesh(id: Id): ElementMesh | undefined {
    return this.meshes.get(id);
  }

  listMeshes(): ElementMesh[] {
    return Array.from(this.meshes.values());
  }

  listChunkMeshes(chunkKey: string): ElementMesh[] {
    return this.chunks.get(chunkKey);
  }

  getBounds(): Bounds3 {
    this.bounds ??= Array.from(
      this.chunkBounds,
      ([chunkKey, bounds]) => bounds ?? this.measureChunk(chunkKey),
    ).reduce(mergeBounds3, EMPTY_BOUNDS);
    return this.bounds;
  }

  /** Returns a limited number of boxes that together contain every mesh. */
  listCoveringBoxes(): Bounds3[] {
    return this.meshCount > MAXIMUM_BOX_COUNT
      ? [this.getBounds()]
      : this.listMeshes().map(mesh => mesh.bounds);
  }

  /** Removes the element if `mesh` is undefined. */
  replaceMesh(id: Id, mesh: ElementMesh | undefined): void {
    const previousMesh = this.meshes.get(id);
    if (previousMesh) {
      this.meshes.delete(id);
      this.chunks.delete(previousMesh.cellKey, previousMesh);
      this.chunkBounds.set(previousMesh.cellKey, undefined);
    }
    if (mesh) {
      this.meshes.set(id, mesh);
      this.chunks.add(mesh.cellKey, mesh);
      this.chunkBounds.set(mesh.cellKey, undefined);
    }
    this.vertexByteCount += (mesh?.vertexByteCount ?? 0) - (previousMesh?.vertexByteCount ?? 0);
    this.replaceBounds(previousMesh?.bounds ?? EMPTY_BOUNDS, mesh?.bounds ?? EMPTY_BOUNDS);
  }

  private replaceBounds(before: Bounds3, after: Bounds3): void {
    const total = this.bounds && mergeBounds3(this.bounds, after);
    const canShrink = SIDES.some(
      side => before[side] === total?.[side] && after[side] !== total[side],
    );
    this.bounds = canShrink ? undefined : total;
  }

  private measureChunk(chunkKey: string): Bounds3 {
    const bounds = this.chunks
      .get(chunkKey)
      .map(mesh => mesh.bounds)
      .reduce(mergeBounds3, EMPTY_BOUNDS);
    this.chunkBounds.set(chunkKey, bounds);
    return bounds;
  }
}
