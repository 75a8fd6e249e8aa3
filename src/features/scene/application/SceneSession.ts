import isEqual from 'fast-deep-equal';
import type { Editor } from '#features/editor/application';
import type { Id, View } from '#features/model/domain';
import { calculateSunDirection } from '#features/views/domain';
import { startJob, type RunningJob } from '#shared/application/jobs';
import type {
  AssetStore,
  SceneEnvironment,
  SceneSurface,
  SceneUpdate,
} from '#shared/application/ports';
import type { Point2, Vector3 } from '#shared/domain/geometry';
import { createSunlight, writePalette } from '../domain';
import { CameraController } from './CameraController';
import { CameraRecorder } from './CameraRecorder';
import { SceneBuilder } from './SceneBuilder';
import { SceneNavigator } from './SceneNavigator';
import type { SceneStore } from './sceneStore';
import { TextureLoader } from './TextureLoader';

/** Leaves the JavaScript thread to pointer events between the previews of a drag. */
const UPDATE_INTERVAL_MS = 40;

interface SceneSessionOptions {
  readonly editor: Editor;
  readonly viewId: Id;
  readonly surface: SceneSurface;
  readonly assetStore: AssetStore;
  readonly store: SceneStore;
  readonly budgetBytes: number;
  readonly onElementCountChange: (elementCount: number) => void;
  readonly onError: (error: unknown) => void;
}

/** Keeps one surface in step with the editor. Updates run one at a time, as background jobs. */
export class SceneSession {
  readonly builder: SceneBuilder;
  readonly camera: CameraController;
  readonly navigator: SceneNavigator;
  readonly recorder: CameraRecorder;
  private readonly textureLoader: TextureLoader;
  private environment?: SceneEnvironment;
  private shownStyle?: View['style'];
  private job?: RunningJob<SceneUpdate>;
  private isStale = true;
  private isUpdating = false;
  private isPaused = true;
  private isDisposed = false;

  /** The session starts paused. */
  constructor(private readonly options: SceneSessionOptions) {
    const { editor, viewId, surface, budgetBytes } = options;
    const handleChange = (): void => {
      this.camera.setView(this.builder.view);
      this.updateSun();
      this.publishPicture();
      this.requestUpdate();
    };
    this.builder = new SceneBuilder(editor, viewId, handleChange, budgetBytes);
    this.camera = new CameraController(this.builder.view, camera => {
      surface.setCamera(camera);
      this.publishPicture();
    });
    this.navigator = new SceneNavigator(editor, this.builder, this.camera);
    this.recorder = new CameraRecorder(editor, this.camera, () => this.builder.view.id);
    this.textureLoader = new TextureLoader(editor.model, options.assetStore);
    this.updateSun();
  }

  openView(viewId: Id): void {
    this.recorder.completeScheduledStore();
    this.builder.setView(viewId);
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

  /** Selects only the element at `position` in the viewport, or adds or removes it if toggling. */
  selectElementAt(position: Point2, { isToggling = false } = {}): void {
    const { editor } = this.options;
    const id = this.builder.pickElement(this.camera.getRay(position));
    const keptIds = isToggling ? editor.store.getState().selectedIds : [];
    // The meshes can be one update behind the document.
    if (id && editor.model.findRecord('elements', id) && !keptIds.includes(id)) {
      editor.setSelection([...keptIds, id]);
    } else {
      editor.setSelection(keptIds.filter(keptId => keptId !== id));
    }
  }

  dispose(): void {
    this.isDisposed = true;
    this.setPaused(true);
    this.recorder.cancelStore();
    this.builder.dispose();
  }

  private getSunDirection(): Vector3 {
    return calculateSunDirection(this.builder.view.sun, this.options.editor.model.getProject());
  }

  private updateSun(): void {
    const environment = createSunlight(this.getSunDirection(), this.builder.view.sun.hasShadows);
    if (!isEqual(environment, this.environment)) {
      this.environment = environment;
      this.options.surface.setEnvironment(environment);
    }
  }

  private publishPicture(): void {
    const { view, summary } = this.builder;
    const picture = summary.ground && {
      view,
      isStylePending: view.style !== this.shownStyle,
      camera: this.camera.getCamera(),
      size: this.camera.getSize(),
      sunDirection: this.getSunDirection(),
      levelOutlines: summary.levelOutlines,
    };
    this.options.store.setState({ picture });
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
    this.job = startJob(this.builder.buildUpdate(), {
      onProgress: progress => this.options.store.setState({ progress }),
    });
    const outcome = await this.job.outcome;
    if (outcome.isCancelled) {
      return;
    }
    const { summary, paletteSource, isHeldBack } = this.builder;
    if (!isEmptyUpdate(outcome.value)) {
      const update = await this.addImages(outcome.value);
      if (this.isDisposed) {
        return;
      }
      await this.options.surface.applyUpdate(update);
    }
    this.shownStyle = paletteSource?.style;
    this.camera.setSummary(summary);
    this.publishPicture();
    this.options.store.setState({ isHeldBack });
    this.options.onElementCountChange(summary.elementCount);
  }

  private async addImages(update: SceneUpdate): Promise<SceneUpdate> {
    const source = this.builder.paletteSource;
    if (!update.palette || !source) {
      return update;
    }
    const files = await this.textureLoader.loadFiles(source.textures);
    return files.size > 0 ? { ...update, palette: writePalette(source, files) } : update;
  }
}

function isEmptyUpdate({ palette, chunks, removedChunkKeys }: SceneUpdate): boolean {
  return !palette && chunks.length === 0 && removedChunkKeys.length === 0;
}
