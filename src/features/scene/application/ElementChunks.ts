import type { Id } from '#features/model/domain';
import type { Job } from '#shared/domain/job';
import {
  buildElementMesh,
  ChunkTable,
  convertToHighlight,
  findSeamInput,
  listEdgeParts,
  listMeshParts,
  listSurfaceParts,
  SeamTable,
} from '../domain';
import type { ElementMesh, MeshContext, MeshPart } from '../domain';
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

/** The work on one element that is in progress. */
interface ElementTask {
  readonly id: Id;
  readonly job: Job<void>;
}

/**
 * Keeps the chunks of the elements, and of the selection's highlight, up to date in small steps.
 * Each `rebuildNext…` method returns false if nothing of its kind is stale.
 */
export class ElementChunks {
  private staleElementIds = new KeyStack();
  private staleMeshIds = new KeyStack();
  private readonly staleSurfaceKeys = new KeyStack();
  private readonly staleEdgeKeys = new KeyStack();
  private readonly staleHighlightKeys = new KeyStack();
  private seams = new SeamTable();
  private selectedIds = new Set<Id>();
  private task?: ElementTask;

  readonly table = new ChunkTable();

  constructor(private readonly update: PendingUpdate) {}

  invalidateElement(id: Id): void {
    this.staleElementIds.push(id);
  }

  /** Must be called when the model or the view changes, since a task has read part of them. */
  restartTask(): void {
    if (this.task) {
      this.invalidateElement(this.task.id);
      this.task = undefined;
    }
  }

  /** Discards the meshes, so that none is reused. */
  discardMeshes(): void {
    for (const { id } of this.table.listMeshes()) {
      this.replaceMesh(id, undefined);
      this.invalidateElement(id);
    }
  }

  /** Removes every element from the scene, and abandons the work on those that are stale. */
  removeElements(): void {
    this.discardMeshes();
    this.staleElementIds = new KeyStack();
    this.staleMeshIds = new KeyStack();
    this.seams = new SeamTable();
    this.task = undefined;
  }

  setSelection(ids: readonly Id[]): void {
    for (const id of [...this.selectedIds, ...ids]) {
      const mesh = this.table.findMesh(id);
      if (mesh) {
        this.staleHighlightKeys.push(mesh.cellKey);
      }
    }
    this.selectedIds = new Set(ids);
  }

  rebuildNextElement(context: MeshContext): boolean {
    const task = this.task ?? this.startTask(context);
    this.task = task?.job.next().done ? undefined : task;
    return task !== undefined;
  }

  rebuildNextSurfaceChunk(): boolean {
    return this.rebuildNextCell(this.staleSurfaceKeys, 'surfaces', listSurfaceParts);
  }

  /** Edges have their own chunks, because an edit changes only the edges of most neighbours. */
  rebuildNextEdgeChunk(): boolean {
    return this.rebuildNextCell(this.staleEdgeKeys, 'edges', listEdgeParts);
  }

  rebuildNextHighlight(): boolean {
    return this.rebuildNextCell(this.staleHighlightKeys, 'selection', meshes =>
      convertToHighlight(
        listMeshParts(meshes.filter(({ id }) => this.selectedIds.has(id))),
        'selection',
      ),
    );
  }

  private rebuildNextCell(
    staleKeys: KeyStack,
    chunkName: string,
    listParts: (meshes: readonly ElementMesh[]) => MeshPart[],
  ): boolean {
    const cellKey = staleKeys.pop();
    if (cellKey === undefined) {
      return false;
    }
    this.update.setChunk(`${cellKey}/${chunkName}`, listParts(this.table.listChunkMeshes(cellKey)));
    return true;
  }

  /** A mesh depends on the seams with its neighbours, so all seams precede the first mesh. */
  private startTask(context: MeshContext): ElementTask | undefined {
    const elementId = this.staleElementIds.pop();
    if (elementId !== undefined) {
      return { id: elementId, job: this.rebuildSeams(context, elementId) };
    }
    const id = this.staleMeshIds.pop();
    return id === undefined ? undefined : { id, job: this.rebuildMesh(context, id) };
  }

  private *rebuildSeams({ model, view }: MeshContext, id: Id): Job<void> {
    const input = yield* model.readInSteps(() => findSeamInput(model, view, id));
    yield;
    this.seams.replaceElement(id, input).forEach(otherId => this.staleMeshIds.push(otherId));
    this.staleMeshIds.push(id);
  }

  private *rebuildMesh(context: MeshContext, id: Id): Job<void> {
    const mesh = yield* buildElementMesh(context, this.seams, id, this.table.findMesh(id));
    this.replaceMesh(id, mesh);
  }

  private replaceMesh(id: Id, mesh: ElementMesh | undefined): void {
    const previousMesh = this.table.findMesh(id);
    if (previousMesh === mesh) {
      return;
    }
    this.table.replaceMesh(id, mesh);
    for (const cellKey of [previousMesh, mesh].flatMap(version => version?.cellKey ?? [])) {
      if (previousMesh?.surfaces !== mesh?.surfaces || previousMesh?.cellKey !== mesh?.cellKey) {
        this.staleSurfaceKeys.push(cellKey);
      }
      this.staleEdgeKeys.push(cellKey);
      this.staleHighlightKeys.push(cellKey);
    }
  }
}
