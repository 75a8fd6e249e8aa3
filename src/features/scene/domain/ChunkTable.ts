import type { Id } from '#features/model/domain';
import { MultiMap } from '#shared/domain/collections';
import { EMPTY_BOUNDS, mergeBounds3, type Bounds3 } from '#shared/domain/geometry';
import type { ElementMesh } from './mesh/buildElementMesh';

const RECENT_CHUNK_KEY = 'recent';
const MAXIMUM_RECENT_COUNT = 32;
const MAXIMUM_BOX_COUNT = 300;

/**
 * Assigns element meshes to chunks. A changed mesh goes to one small chunk, so that further edits
 * rewrite only that one. When it is full, the cell of its oldest mesh gets all its meshes back.
 */
export class ChunkTable {
  private readonly meshes = new Map<Id, ElementMesh>();
  private readonly recentIds = new Set<Id>();
  private readonly chunks = new MultiMap<string, ElementMesh>();
  /** Undefined for a chunk that has changed since `getBounds`. */
  private readonly chunkBounds = new Map<string, Bounds3 | undefined>();

  constructor(private readonly onChunkChange: (chunkKey: string) => void) {}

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

  getChunkKey(mesh: ElementMesh): string {
    return this.recentIds.has(mesh.id) ? RECENT_CHUNK_KEY : mesh.cellKey;
  }

  getBounds(): Bounds3 {
    let totalBounds = EMPTY_BOUNDS;
    this.chunkBounds.forEach((bounds, chunkKey) => {
      totalBounds = mergeBounds3(totalBounds, bounds ?? this.measureChunk(chunkKey));
    });
    return totalBounds;
  }

  /** Returns a limited number of boxes that together contain every mesh. */
  listCoveringBoxes(): Bounds3[] {
    return this.meshCount > MAXIMUM_BOX_COUNT
      ? [this.getBounds()]
      : this.listMeshes().map(mesh => mesh.geometry.bounds);
  }

  /** Removes the element if `mesh` is undefined. */
  replaceMesh(id: Id, mesh: ElementMesh | undefined): void {
    const previousMesh = this.meshes.get(id);
    if (previousMesh === mesh) {
      return;
    }
    if (previousMesh) {
      this.removeFromChunk(previousMesh);
      this.meshes.delete(id);
    }
    if (mesh) {
      if (this.recentIds.size >= MAXIMUM_RECENT_COUNT) {
        this.releaseOldestCell();
      }
      this.meshes.set(id, mesh);
      this.recentIds.add(id);
      this.addToChunk(mesh);
    }
  }

  private releaseOldestCell(): void {
    const recentMeshes = this.chunks.get(RECENT_CHUNK_KEY);
    for (const mesh of recentMeshes.filter(({ cellKey }) => cellKey === recentMeshes[0].cellKey)) {
      this.removeFromChunk(mesh);
      this.addToChunk(mesh);
    }
  }

  private addToChunk(mesh: ElementMesh): void {
    const chunkKey = this.getChunkKey(mesh);
    this.chunks.add(chunkKey, mesh);
    this.invalidateChunk(chunkKey);
  }

  private removeFromChunk(mesh: ElementMesh): void {
    const chunkKey = this.getChunkKey(mesh);
    this.chunks.delete(chunkKey, mesh);
    this.recentIds.delete(mesh.id);
    this.invalidateChunk(chunkKey);
  }

  private invalidateChunk(chunkKey: string): void {
    this.chunkBounds.set(chunkKey, undefined);
    this.onChunkChange(chunkKey);
  }

  private measureChunk(chunkKey: string): Bounds3 {
    const bounds = this.chunks
      .get(chunkKey)
      .map(mesh => mesh.geometry.bounds)
      .reduce(mergeBounds3, EMPTY_BOUNDS);
    this.chunkBounds.set(chunkKey, bounds);
    return bounds;
  }
}
