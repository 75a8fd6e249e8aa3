import type { SceneChunk, ScenePalette, SceneUpdate } from '#shared/application/ports';
import { writeChunk, type MeshPart } from '../domain';

/** Collects changes for the renderer, and remembers which chunks the renderer already has. */
export class PendingUpdate {
  private readonly loadedKeys = new Set<string>();
  private readonly chunks = new Map<string, SceneChunk>();
  private readonly removedKeys = new Set<string>();
  private palette?: ScenePalette;
  /** The nodes of every chunk so far. */
  readonly usedNodeNames = new Set<string>();

  setPalette(palette: ScenePalette): void {
    this.palette = palette;
  }

  /** Removes the chunk if `parts` is empty. */
  setChunk(key: string, parts: readonly MeshPart[]): void {
    const chunk = writeChunk(key, parts);
    this.chunks.delete(key);
    this.removedKeys.delete(key);
    if (chunk) {
      this.chunks.set(key, chunk);
      chunk.nodeNames.forEach(name => this.usedNodeNames.add(name));
    } else if (this.loadedKeys.has(key)) {
      this.removedKeys.add(key);
    }
  }

  takeUpdate(): SceneUpdate {
    const update = {
      palette: this.palette,
      chunks: Array.from(this.chunks.values()),
      removedChunkKeys: Array.from(this.removedKeys),
    };
    update.chunks.forEach(({ key }) => this.loadedKeys.add(key));
    update.removedChunkKeys.forEach(key => this.loadedKeys.delete(key));
    this.chunks.clear();
    this.removedKeys.clear();
    this.palette = undefined;
    return update;
  }
}
