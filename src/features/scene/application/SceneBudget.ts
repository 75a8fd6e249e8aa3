import type { Editor } from '#features/editor/application';
import { getElementDefinition } from '#features/elements/domain';
import type { CameraView, Element } from '#features/model/domain';
import { estimateSceneBytes, findSceneAppearance, type ChunkTable } from '../domain';

const ELEMENTS_PER_STEP = 50;

/** Decides whether the elements that a view shows fit in memory, before their solids are built. */
export class SceneBudget {
  private maximumCount = Infinity;
  /** The shown elements that the last count found. It ends early at `maximumCount`. */
  private shownCount = 0;
  /** The number of all elements when the last count started; 0 if there was none for this view. */
  private countedSize = 0;
  private uncountedElements?: Iterator<Element>;

  constructor(
    private readonly editor: Editor,
    private readonly maximumBytes: number,
  ) {
    this.reset();
  }

  get isExceeded(): boolean {
    return this.shownCount > this.maximumCount;
  }

  /** Must be called when the view may show other elements than before. */
  reset(): void {
    this.maximumCount = this.maximumBytes / estimateSceneBytes(1);
    this.shownCount = 0;
    this.countedSize = 0;
    this.uncountedElements = undefined;
  }

  /** Returns false if `isExceeded` is up to date. */
  countNextElements(view: CameraView): boolean {
    const elements = this.uncountedElements ?? this.startCount();
    if (!elements) {
      return false;
    }
    this.uncountedElements = elements;
    for (let index = 0; index < ELEMENTS_PER_STEP; index++) {
      const next = elements.next();
      if (next.done || this.isExceeded) {
        this.uncountedElements = undefined;
        break;
      }
      const hasSolids = getElementDefinition(next.value.category).buildSolids !== undefined;
      if (hasSolids && findSceneAppearance(this.editor.model, view, next.value)) {
        this.shownCount++;
      }
    }
    return true;
  }

  /** Must be called when the document changes, since a running count reads the previous one. */
  restartCount(): void {
    if (this.uncountedElements) {
      this.reset();
    }
  }

  /** Lowers the limit if the meshes so far have many more vertices than a count assumes. */
  measureMeshes({ meshCount, vertexByteCount }: ChunkTable): void {
    if (estimateSceneBytes(meshCount, vertexByteCount) > this.maximumBytes) {
      this.maximumCount = meshCount - 1;
      this.shownCount = meshCount;
      this.countedSize = this.editor.store.getState().document.elements.size;
    }
  }

  /** Returns undefined unless the insertions or deletions since the last count can alter its result. */
  private startCount(): Iterator<Element> | undefined {
    const { elements } = this.editor.store.getState().document;
    const addedCount = elements.size - this.countedSize;
    const isStale = this.isExceeded
      ? addedCount < 0
      : this.shownCount + addedCount > this.maximumCount;
    if (!isStale) {
      return undefined;
    }
    this.shownCount = 0;
    this.countedSize = elements.size;
    return elements.values();
  }
}
