import isEqual from 'fast-deep-equal';
import type { Editor } from '#features/editor/application';
import { listChangedElementIds } from '#features/elements/domain';
import type { CameraView, Command, Id, ModelChange } from '#features/model/domain';
import type { SceneUpdate } from '#shared/application/ports';
import { isEmptyBounds, mergeBounds3, WORLD_FRAME } from '#shared/domain/geometry';
import type { Bounds3, Point3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import {
  buildGroundMesh,
  calculateGround,
  chooseSceneOrigin,
  convertToHighlight,
  listChangedHostIds,
  listChangedSeamIds,
  listMeshParts,
  pickElement,
  writePalette,
} from '../domain';
import type { Ground, MeshContext, Ray, SceneAppearance } from '../domain';
import { buildPreviewMeshes } from './buildPreviewMeshes';
import { ElementChunks } from './ElementChunks';
import { PendingUpdate } from './PendingUpdate';

const NEUTRAL_APPEARANCE: SceneAppearance = {
  highlightColour: '#808080',
  groundColour: '#FFFFFF',
  edgeOpacity: 1,
};

/** What the last update shows. */
export interface SceneSummary {
  readonly elementCount: number;
  /** Together they contain the elements and the preview. */
  readonly boxes: readonly Bounds3[];
  /** The model point at the origin of scene coordinates. */
  readonly origin: Point3;
  /** Absent in an empty scene. */
  readonly ground?: Ground;
}

/** Follows the editor, and turns what has changed into updates for a `SceneSurface`. */
export class SceneBuilder {
  private readonly update = new PendingUpdate();
  private readonly elements = new ElementChunks(this.update);
  private readonly unsubscribeCallbacks: (() => void)[];
  private appearance = NEUTRAL_APPEARANCE;
  private origin = WORLD_FRAME.origin;
  private isPaletteStale = true;
  /** The remainder of a pass over all elements. */
  private unvisitedIds: Iterator<Id>;
  private previewCommand?: Command<unknown>;
  view: CameraView;
  summary: SceneSummary = { elementCount: 0, boxes: [], origin: this.origin };

  /** Calls `onChange` whenever `buildUpdate` may have new work. */
  constructor(
    private readonly editor: Editor,
    viewId: Id,
    private readonly onChange?: () => void,
  ) {
    this.view = this.getCameraView(viewId);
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

  setView(viewId: Id): void {
    const view = this.getCameraView(viewId);
    if (!isEqual({ ...view, camera: this.view.camera }, this.view)) {
      this.unvisitedIds = this.iterateElementIds();
    }
    this.view = view;
    this.onChange?.();
  }

  setAppearance(appearance: SceneAppearance): void {
    this.appearance = appearance;
    this.isPaletteStale = true;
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

  /** Returns the changes since the last result. It includes edits made between its steps. */
  *buildUpdate(): Job<SceneUpdate> {
    for (;;) {
      while (this.rebuildNextItem()) {
        yield;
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

  private getCameraView(viewId: Id): CameraView {
    const view = this.editor.model.getRecord('views', viewId);
    if (!('camera' in view)) {
      throw new Error(`view "${viewId}" must have a camera, but its kind is "${view.kind}"`);
    }
    return view;
  }

  private iterateElementIds(): Iterator<Id> {
    return this.editor.store.getState().document.elements.keys();
  }

  private getMeshContext(): MeshContext {
    return { model: this.editor.model, view: this.view, origin: this.origin };
  }

  private handleModelChange(change: ModelChange): void {
    for (const id of [
      ...listChangedElementIds(change),
      ...listChangedSeamIds(change),
      ...listChangedHostIds(change),
    ]) {
      this.elements.invalidateElement(id);
    }
    for (const { table, id, after } of change.recordChanges) {
      this.isPaletteStale ||= table === 'materials';
      if (id === this.view.id && after) {
        this.setView(id);
      }
    }
    // The command was made for the previous document, and may refer to a deleted record.
    this.previewCommand = undefined;
    this.onChange?.();
  }

  private rebuildNextItem(): boolean {
    const unvisited = this.unvisitedIds.next();
    if (!unvisited.done) {
      this.elements.invalidateElement(unvisited.value);
    }
    const context = this.getMeshContext();
    return (
      this.elements.rebuildNextOutline(context) ||
      this.elements.rebuildNextMesh(context) ||
      this.elements.rebuildNextChunk() ||
      this.elements.rebuildNextHighlight() ||
      this.rebuildStalePalette()
    );
  }

  private rebuildStalePalette(): boolean {
    if (!this.isPaletteStale) {
      return false;
    }
    this.isPaletteStale = false;
    this.update.setPalette(
      writePalette(this.editor.model.listRecords('materials'), this.appearance),
    );
    return true;
  }

  /** Returns the bounds of each previewed element. */
  private rebuildPreview(): Bounds3[] {
    const meshes = this.previewCommand
      ? buildPreviewMeshes(this.editor, this.previewCommand, this.getMeshContext())
      : [];
    this.update.setChunk('preview', convertToHighlight(listMeshParts(meshes), 'preview'));
    return meshes.map(mesh => mesh.geometry.bounds);
  }

  private finishUpdate(bounds: Bounds3, previewBoxes: readonly Bounds3[]): SceneUpdate {
    const { origin } = this;
    const ground = isEmptyBounds(bounds) ? undefined : calculateGround(bounds);
    if (origin !== this.summary.origin || !isEqual(ground, this.summary.ground)) {
      this.update.setChunk('ground', ground ? [buildGroundMesh(ground, origin)] : []);
    }
    const { table } = this.elements;
    const boxes = table.listCoveringBoxes().concat(previewBoxes);
    this.summary = { elementCount: table.meshCount, boxes, origin, ground };
    return this.update.takeUpdate();
  }
}
