import isEqual from 'fast-deep-equal';
import type { Editor } from '#features/editor/application';
import { listChangedElementIds } from '#features/elements/domain';
import type { CameraView, Command, Id, ModelChange } from '#features/model/domain';
import { getCameraView } from '#features/views/domain';
import type { SceneUpdate } from '#shared/application/ports';
import {
  calculateBounds3,
  isEmptyBounds,
  mergeBounds3,
  WORLD_FRAME,
} from '#shared/domain/geometry';
import type { Bounds3, Point3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import {
  buildGroundParts,
  buildLevelPart,
  calculateGround,
  chooseSceneOrigin,
  convertToHighlight,
  hasSameMeshSettings,
  isAppearanceTable,
  isTextureMappingChanged,
  listChangedHostIds,
  listLevelOutlines,
  listMeshParts,
  pickElement,
  pickPoint,
  readPaletteSource,
  writePalette,
} from '../domain';
import type {
  Ground,
  LevelOutline,
  MeshContext,
  MeshPart,
  PaletteSource,
  Ray,
  SceneAppearance,
} from '../domain';
import { buildPreviewMeshes } from './buildPreviewMeshes';
import { ElementChunks } from './ElementChunks';
import { PendingUpdate } from './PendingUpdate';
import { SceneBudget } from './SceneBudget';

const NEUTRAL_APPEARANCE: SceneAppearance = {
  highlightColour: '#808080',
  groundColour: '#FFFFFF',
  edgeOpacity: 1,
};

/** Elements take about this part of a complete build, and chunks the rest. */
const ELEMENT_PROGRESS = 0.7;

/** What the last update shows. */
export interface SceneSummary {
  readonly elementCount: number;
  /** Together they contain everything that a fitted camera must show. */
  readonly boxes: readonly Bounds3[];
  /** The model point at the origin of scene coordinates. */
  readonly origin: Point3;
  /** Absent in an empty scene. */
  readonly ground?: Ground;
  readonly levelOutlines: readonly LevelOutline[];
}

/** Follows the editor, and turns what has changed into updates for a `SceneSurface`. */
export class SceneBuilder {
  private readonly update = new PendingUpdate();
  private readonly elements = new ElementChunks(this.update);
  private readonly budget: SceneBudget;
  private readonly unsubscribeCallbacks: (() => void)[];
  private appearance = NEUTRAL_APPEARANCE;
  private origin = WORLD_FRAME.origin;
  private isMemoryLow = false;
  private levelParts: readonly MeshPart[] = [];
  /** The remainder of a pass over all elements. */
  private unvisitedIds: Iterator<Id>;
  private visitedCount = 0;
  private previewCommand?: Command<unknown>;
  view: CameraView;
  /** The source of the last palette, which `buildUpdate` writes without its images. */
  paletteSource?: PaletteSource;
  summary: SceneSummary = { elementCount: 0, boxes: [], origin: this.origin, levelOutlines: [] };

  /** Calls `onChange` whenever `buildUpdate` may have new work. */
  constructor(
    private readonly editor: Editor,
    viewId: Id,
    private readonly onChange?: () => void,
    budgetBytes = Infinity,
  ) {
    this.budget = new SceneBudget(editor, budgetBytes);
    this.view = getCameraView(editor.model, viewId);
    this.unvisitedIds = this.iterateElementIds();
    this.elements.setSelection(editor.store.getState().selectedIds);
    this.unsubscribeCallbacks = [
      editor.model.subscribe(change => this.handleModelChange(change)),
      editor.store.subscribe(({ selectedIds }, previousState) => {
        if (selectedIds !== previousState.selectedIds) {
          this.elements.setSelection(selectedIds);
          this.onChange?.();
        }
      }),
    ];
  }

  /** True if the scene is empty because the view's elements would need more than `budgetBytes`. */
  get isHeldBack(): boolean {
    return this.budget.isExceeded;
  }

  setView(viewId: Id): void {
    const record = getCameraView(this.editor.model, viewId);
    const isDowngraded = this.isMemoryLow && record.style === 'realistic';
    const view: CameraView = isDowngraded ? { ...record, style: 'shaded' } : record;
    if ((view.style === 'realistic') !== (this.view.style === 'realistic')) {
      this.elements.discardMeshes();
    }
    if (!hasSameMeshSettings(view, this.view)) {
      this.revisitElements();
    }
    this.elements.restartTask();
    this.view = view;
    this.onChange?.();
  }

  /** While memory is low, a realistic view is shown shaded. Its record keeps its style. */
  setMemoryLow(isMemoryLow: boolean): void {
    this.isMemoryLow = isMemoryLow;
    this.setView(this.view.id);
  }

  setAppearance(appearance: SceneAppearance): void {
    this.appearance = appearance;
    this.onChange?.();
  }

  setPreviewCommand(command: Command<unknown> | undefined): void {
    if (command !== this.previewCommand) {
      this.previewCommand = command;
      this.onChange?.();
    }
  }

  pickElement(ray: Ray): Id | undefined {
    return pickElement(this.elements.table.listMeshes(), ray);
  }

  pickPoint(ray: Ray): Point3 | undefined {
    return pickPoint(this.elements.table.listMeshes(), ray);
  }

  /** Returns the changes since the last result. It includes edits made between its steps. */
  *buildUpdate(): Job<SceneUpdate> {
    for (;;) {
      while (this.rebuildNextItem()) {
        yield this.getProgress();
      }
      const previewBoxes = this.rebuildPreview();
      const bounds = previewBoxes.reduce(mergeBounds3, this.elements.table.getBounds());
      const origin = isEmptyBounds(bounds) ? this.origin : chooseSceneOrigin(bounds, this.origin);
      if (origin === this.origin) {
        return this.finishUpdate(bounds, previewBoxes);
      }
      this.origin = origin;
      this.elements.discardMeshes();
    }
  }

  dispose(): void {
    this.unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  }

  private revisitElements(): void {
    this.unvisitedIds = this.iterateElementIds();
    this.visitedCount = 0;
    this.budget.reset();
  }

  private getProgress(): number {
    const elementCount = this.editor.store.getState().document.elements.size;
    return ELEMENT_PROGRESS * Math.min(1, this.visitedCount / Math.max(1, elementCount));
  }

  private iterateElementIds(): Iterator<Id> {
    return this.editor.store.getState().document.elements.keys();
  }

  private getMeshContext(): MeshContext {
    return { model: this.editor.model, view: this.view, origin: this.origin };
  }

  private handleModelChange(change: ModelChange): void {
    this.elements.restartTask();
    this.budget.restartCount();
    for (const id of [...listChangedElementIds(change), ...listChangedHostIds(change)]) {
      this.elements.invalidateElement(id);
    }
    if (this.view.style === 'realistic' && change.recordChanges.some(isTextureMappingChanged)) {
      this.elements.discardMeshes();
    }
    if (change.recordChanges.some(({ table }) => isAppearanceTable(table, this.view))) {
      this.revisitElements();
    }
    for (const { id, after } of change.recordChanges) {
      if (id === this.view.id && after) {
        this.setView(id);
      }
    }
    // The command was made for the previous document, and may refer to a deleted record.
    this.previewCommand = undefined;
    this.onChange?.();
  }

  private rebuildNextItem(): boolean {
    return (
      this.budget.countNextElements(this.view) ||
      this.rebuildNextElement() ||
      this.elements.rebuildNextSurfaceChunk() ||
      this.elements.rebuildNextEdgeChunk() ||
      this.elements.rebuildNextHighlight()
    );
  }

  private rebuildNextElement(): boolean {
    this.budget.measureMeshes(this.elements.table);
    if (this.budget.isExceeded) {
      this.elements.removeElements();
      this.unvisitedIds = this.iterateElementIds();
      return false;
    }
    const unvisited = this.unvisitedIds.next();
    if (!unvisited.done) {
      this.visitedCount++;
      this.elements.invalidateElement(unvisited.value);
    }
    return this.elements.rebuildNextElement(this.getMeshContext());
  }

  private updatePalette(): void {
    const { editor, view, appearance, update } = this;
    const source = readPaletteSource(editor.model, view, appearance, update.usedNodeNames);
    if (!isEqual(source, this.paletteSource)) {
      this.paletteSource = source;
      update.setPalette(writePalette(source));
    }
  }

  private updateLevels(bounds: Bounds3): LevelOutline[] {
    const { model, store } = this.editor;
    const outlines = isEmptyBounds(bounds) ? [] : listLevelOutlines(model, this.view, bounds);
    const { selectedIds } = store.getState();
    const parts = outlines.map(outline => buildLevelPart(outline, selectedIds, this.origin));
    if (!isEqual(parts, this.levelParts)) {
      this.levelParts = parts;
      this.update.setChunk('levels', parts);
    }
    return outlines;
  }

  /** Returns the bounds of each previewed element. */
  private rebuildPreview(): Bounds3[] {
    const meshes =
      this.previewCommand && !this.isHeldBack
        ? buildPreviewMeshes(this.editor, this.previewCommand, this.getMeshContext())
        : [];
    this.update.setChunk('preview', convertToHighlight(listMeshParts(meshes), 'preview'));
    return meshes.map(mesh => mesh.bounds);
  }

  private finishUpdate(modelBounds: Bounds3, previewBoxes: readonly Bounds3[]): SceneUpdate {
    const { origin, view } = this;
    const { table } = this.elements;
    const bounds = isEmptyBounds(modelBounds) ? (view.sectionBox ?? modelBounds) : modelBounds;
    const ground = isEmptyBounds(bounds)
      ? undefined
      : calculateGround(bounds, view, this.editor.model);
    if (origin !== this.summary.origin || !isEqual(ground, this.summary.ground)) {
      this.update.setChunk('ground', ground ? buildGroundParts(ground, origin) : []);
    }
    const levelOutlines = this.updateLevels(bounds);
    const boxes = [
      ...(view.sectionBox ? [view.sectionBox] : table.listCoveringBoxes().concat(previewBoxes)),
      ...levelOutlines.map(({ corners }) => calculateBounds3(corners)),
    ];
    this.updatePalette();
    this.summary = { elementCount: table.meshCount, boxes, origin, ground, levelOutlines };
    return this.update.takeUpdate();
  }
}
