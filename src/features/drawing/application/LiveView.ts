import isEqual from 'fast-deep-equal';
import { createDatumGraphicsJob } from '#features/datums/domain';
import type { Derivation, Id, ObservableModel, View } from '#features/model/domain';
import { isPlanView, type ViewGraphic } from '#features/views/domain';
import { calculateGroupBounds } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList, TextContext } from '#shared/domain/display-list';
import { EMPTY_BOUNDS, type Bounds2 } from '#shared/domain/geometry';
import { completeJob, mapJobs, scaleProgress, SharedJob, type Job } from '#shared/domain/job';
import { createDatumGroups } from '../domain/createDatumGroups';
import { createViewDisplayList } from '../domain/createViewDisplayList';
import { createSnapEntry, type SnapEntry } from '../domain/snapping/SnapEntry';
import type { DrawingStage } from '../domain/tiles/drawTile';
import { UnderlayDrawing } from '../domain/UnderlayDrawing';
import { isSameSetup, listViewSetups, type ViewSetup } from '../domain/ViewSetup';
import { LiveAnnotations } from './LiveAnnotations';
import { LiveElements } from './LiveElements';

const LAYER_PROGRESS = 0.8;

interface Datums {
  readonly graphics: readonly ViewGraphic[];
  readonly groups: readonly DisplayGroup[];
  readonly snapEntries: SnapEntry[];
}

/** The cached state of one open view. Each getter returns what is true of the model now. */
export class LiveView {
  private view: View;
  private setups: readonly ViewSetup[];
  private layers: readonly LiveElements[] = [];
  private annotations?: LiveAnnotations;
  private underlays = new UnderlayDrawing();
  /** The bounds of the elements as they were last drawn, which level lines extend across. */
  private contentBounds: Bounds2 = EMPTY_BOUNDS;

  constructor(
    private readonly model: ObservableModel,
    viewId: Id,
    private readonly text: TextContext,
  ) {
    this.view = model.getRecord('views', viewId);
    this.setups = listViewSetups(model, this.view, text);
  }

  /** A deleted view keeps its last settings until its owner disposes of it. */
  getView(): View {
    this.view = this.model.findRecord('views', this.view.id) ?? this.view;
    return this.view;
  }

  /** Returns the view's own elements, followed by those of its underlay if it has one. */
  getLayers(): readonly LiveElements[] {
    const setups = this.model.derive(this.deriveSetups, '');
    if (setups !== this.setups || this.layers.length === 0) {
      const previousLayers = this.layers;
      this.layers = setups.map(
        setup =>
          previousLayers.find(layer => isSameSetup(layer.setup, setup)) ??
          new LiveElements(this.model, setup),
      );
      previousLayers
        .filter(layer => !this.layers.includes(layer))
        .forEach(layer => layer.dispose());
      this.setups = setups;
    }
    return this.layers;
  }

  getDatums(): Datums {
    return completeJob(this.model.derive(this.deriveDatums, '').resume());
  }

  getAnnotations(): LiveAnnotations {
    this.annotations ??= new LiveAnnotations(this.model, this.view.id, this.text);
    return this.annotations;
  }

  *drawStage(stage: DrawingStage): Job<DisplayList> {
    const view = this.getView();
    const layers = this.getLayers();
    const layerJob = mapJobs(layers, layer => layer.drawGroups(stage, view.sun));
    const groups = (yield* scaleProgress(layerJob, 0, LAYER_PROGRESS)).flat();
    const bounds = calculateGroupBounds(groups);
    if (!isPlanView(view) && !isEqual(bounds, this.contentBounds)) {
      this.contentBounds = bounds;
      this.model.evict(this.deriveDatums);
    }
    if (stage === 'complete') {
      const sunlightJob = layers[0].drawSunlight(bounds, view.sun);
      groups.push(...(yield* scaleProgress(sunlightJob, LAYER_PROGRESS, 1)));
      groups.push(...(yield* scaleProgress(this.getAnnotations().drawGroups(view.scale), 1, 1)));
      groups.push(...(yield* scaleProgress(this.underlays.drawGroups(this.model, view), 1, 1)));
    }
    yield;
    const datums = yield* this.model.derive(this.deriveDatums, '').resume();
    return createViewDisplayList([...groups, ...datums.groups], view);
  }

  /** Frees all caches and subscriptions. Any later call creates them again. */
  dispose(): void {
    this.layers.forEach(layer => layer.dispose());
    this.layers = [];
    this.annotations?.dispose();
    this.annotations = undefined;
    this.underlays = new UnderlayDrawing();
    this.model.evict(this.deriveSetups);
    this.model.evict(this.deriveDatums);
  }

  private isDeleted(): boolean {
    return !this.model.findRecord('views', this.view.id);
  }

  private readonly deriveSetups: Derivation<readonly ViewSetup[]> = model =>
    this.isDeleted() ? this.setups : listViewSetups(model, this.getView(), this.text);

  private readonly deriveDatums: Derivation<SharedJob<Datums>> = model => {
    const view = this.getView();
    const { text, contentBounds } = this;
    const graphicsJob = this.isDeleted()
      ? undefined
      : createDatumGraphicsJob({ model, view, text, contentBounds });
    return new SharedJob(buildDatums(graphicsJob, view.scale));
  };
}

function* buildDatums(graphicsJob: Job<ViewGraphic[]> | undefined, scale: number): Job<Datums> {
  const graphics = graphicsJob ? yield* graphicsJob : [];
  yield;
  const groups = createDatumGroups(graphics, scale);
  yield;
  const snapEntries = graphics.flatMap(graphic => graphic.snapCandidates.map(createSnapEntry));
  return { graphics, groups, snapEntries };
}
