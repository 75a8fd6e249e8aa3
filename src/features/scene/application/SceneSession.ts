import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { startJob, type RunningJob } from '#shared/application/jobs';
import type { SceneSurface, SceneUpdate } from '#shared/application/ports';
import type { Point2 } from '#shared/domain/geometry';
import { DAYLIGHT } from '../domain';
import { CameraController } from './CameraController';
import { SceneBuilder } from './SceneBuilder';

/** Leaves the JavaScript thread to pointer events between the previews of a drag. */
const UPDATE_INTERVAL_MS = 40;

export interface SceneSessionOptions {
  readonly editor: Editor;
  readonly viewId: Id;
  readonly surface: SceneSurface;
  readonly onElementCountChange: (elementCount: number) => void;
  readonly onError: (error: unknown) => void;
}

/** Keeps one surface in step with the editor. Updates run one at a time, as background jobs. */
export class SceneSession {
  readonly builder: SceneBuilder;
  readonly camera: CameraController;
  private job?: RunningJob<SceneUpdate>;
  private isStale = true;
  private isUpdating = false;
  private isPaused = true;

  /** The session starts paused. */
  constructor(private readonly options: SceneSessionOptions) {
    const { editor, viewId, surface } = options;
    this.builder = new SceneBuilder(editor, viewId, () => {
      this.camera.setView(this.builder.view);
      this.requestUpdate();
    });
    this.camera = new CameraController(this.builder.view, camera => surface.setCamera(camera));
    surface.setEnvironment(DAYLIGHT);
  }

  /** A paused session only notes what has changed. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (isPaused) {
      this.job?.cancel();
    } else {
      this.requestUpdate();
    }
  }

  /** Selects the element at `position` in the viewport, or nothing. */
  selectElementAt(position: Point2): void {
    const { editor } = this.options;
    const id = this.builder.pickElement(this.camera.getRay(position));
    // The meshes can be one update behind the document.
    editor.setSelection(id && editor.model.findRecord('elements', id) ? [id] : []);
  }

  dispose(): void {
    this.setPaused(true);
    this.builder.dispose();
  }

  private requestUpdate(): void {
    this.isStale = true;
    if (!this.isUpdating) {
      void this.runUpdates();
    }
  }

  private async runUpdates(): Promise<void> {
    this.isUpdating = true;
    while (this.isStale && !this.isPaused) {
      this.isStale = false;
      await this.runUpdate().catch(this.options.onError);
      await new Promise<void>(resolve => setTimeout(resolve, UPDATE_INTERVAL_MS));
    }
    this.isUpdating = false;
  }

  private async runUpdate(): Promise<void> {
    this.job = startJob(this.builder.buildUpdate());
    const outcome = await this.job.outcome;
    if (outcome.isCancelled || isEmptyUpdate(outcome.value)) {
      return;
    }
    const { summary } = this.builder;
    await this.options.surface.applyUpdate(outcome.value);
    this.camera.setSummary(summary);
    this.options.onElementCountChange(summary.elementCount);
  }
}

function isEmptyUpdate({ palette, chunks, removedChunkKeys }: SceneUpdate): boolean {
  return !palette && chunks.length === 0 && removedChunkKeys.length === 0;
}
