import type { Id } from '#features/model/domain';
import {
  buildElementMesh,
  ChunkTable,
  convertToHighlight,
  hasCurrentSeams,
  listMeshParts,
  prepareOutlines,
} from '../domain';
import type { ElementPair, MeshContext } from '../domain';
import type { PendingUpdate } from './PendingUpdate';

/** A stack that holds each key at most once. */
class KeyStack {
  private readonly keys: string[] = [];
  private readonly keySet = new Set<string>();

  has(key: string): boolean {
    return this.keySet.has(key);
  }

  push(key: string): void {
    if (!this.keySet.has(key)) {
      this.keySet.add(key);
      this.keys.push(key);
    }
  }

  pop(): string | undefined {
    const key = this.keys.pop();
    if (key !== undefined) {
      this.keySet.delete(key);
    }
    return key;
  }
}

/**
 * Keeps the chunks of the elements, and of the selection's highlight, up to date in small steps.
 * Each `rebuildNext…` method returns false if nothing of its kind is stale.
 */
export class ElementChunks {
  private readonly staleElementIds = new KeyStack();
  private readonly stalePairs: ElementPair[] = [];
  private readonly staleMeshIds = new KeyStack();
  private readonly staleChunkKeys = new KeyStack();
  private readonly staleHighlightKeys = new KeyStack();
  private selectedIds = new Set<Id>();

  readonly table = new ChunkTable(chunkKey => {
    this.staleChunkKeys.push(chunkKey);
    this.staleHighlightKeys.push(chunkKey);
  });

  constructor(private readonly update: PendingUpdate) {}

  invalidateElement(id: Id): void {
    this.staleElementIds.push(id);
  }

  invalidatePair(pair: ElementPair): void {
    this.stalePairs.push(pair);
  }

  /** Discards the meshes, so that none is reused. */
  discardMeshes(): void {
    for (const { id } of this.table.listMeshes()) {
      this.table.replaceMesh(id, undefined);
      this.invalidateElement(id);
    }
  }

  setSelection(ids: readonly Id[]): void {
    for (const id of [...this.selectedIds, ...ids]) {
      const mesh = this.table.findMesh(id);
      if (mesh) {
        this.staleHighlightKeys.push(this.table.getChunkKey(mesh));
      }
    }
    this.selectedIds = new Set(ids);
  }

  /** Runs before any mesh, or one mesh would build the solids of all its neighbours in one step. */
  rebuildNextOutline({ model, view }: MeshContext): boolean {
    const id = this.staleElementIds.pop();
    if (id === undefined) {
      return false;
    }
    prepareOutlines(model, view, id);
    this.staleMeshIds.push(id);
    return true;
  }

  /**
   * A long wall has many neighbours, and an edit changes its seams with few of them. Runs after the
   * outlines, when `staleMeshIds` has every changed or deleted element.
   */
  rebuildNextPair(context: MeshContext): boolean {
    const pair = this.stalePairs.pop();
    if (!pair) {
      return false;
    }
    const { id, neighbourId } = pair;
    const mesh = this.table.findMesh(id);
    if (mesh && !this.staleMeshIds.has(id) && !hasCurrentSeams(context, mesh, neighbourId)) {
      this.staleMeshIds.push(id);
    }
    return true;
  }

  rebuildNextMesh(context: MeshContext): boolean {
    const id = this.staleMeshIds.pop();
    if (id === undefined) {
      return false;
    }
    this.table.replaceMesh(id, buildElementMesh(context, id, this.table.findMesh(id)));
    return true;
  }

  rebuildNextChunk(): boolean {
    const key = this.staleChunkKeys.pop();
    if (key === undefined) {
      return false;
    }
    this.update.setChunk(key, listMeshParts(this.table.listChunkMeshes(key)));
    return true;
  }

  rebuildNextHighlight(): boolean {
    const key = this.staleHighlightKeys.pop();
    if (key === undefined) {
      return false;
    }
    const meshes = this.table.listChunkMeshes(key).filter(({ id }) => this.selectedIds.has(id));
    this.update.setChunk(
      `${key}/selection`,
      convertToHighlight(listMeshParts(meshes), 'selection'),
    );
    return true;
  }
}
