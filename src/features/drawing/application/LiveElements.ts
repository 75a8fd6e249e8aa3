import type {
  Derivation,
  Id,
  ModelChange,
  ObservableModel,
  SunSettings,
} from '#features/model/domain';
import { isPlanView } from '#features/views/domain';
import type { DisplayGroup } from '#shared/domain/display-list';
import type { Bounds2 } from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import { listCandidateIds } from '../domain/elements/listCandidateIds';
import { buildViewElement, type ViewElement } from '../domain/elements/ViewElement';
import type { DrawnElements } from '../domain/picking/DrawnElements';
import type { ElementSource } from '../domain/picking/ElementSource';
import { divideView, shouldDivideView } from '../domain/regions/divideView';
import { RegionalDrawing } from '../domain/regions/RegionalDrawing';
import { listEdgeEntries } from '../domain/snapping/listEdgeEntries';
import { ReferenceGrid } from '../domain/snapping/ReferenceGrid';
import type { SnapEntry } from '../domain/snapping/SnapEntry';
import type { DrawingStage } from '../domain/tiles/drawTile';
import { getTileOptions } from '../domain/tiles/getTileOptions';
import { TiledDrawing } from '../domain/tiles/TiledDrawing';
import type { ViewSetup } from '../domain/ViewSetup';
import type { VisibleFace } from '../domain/visibility/VisibleFace';

const ELEMENT_PROGRESS = 0.5;
const MAXIMUM_PICKED_COUNT = 1000;

/** Keeps the elements of one view setup, and their drawing, in step with the model. */
export class LiveElements implements ElementSource {
  private readonly drawing: TiledDrawing;
  /** Replaces `drawing` in a view with too many elements to keep. */
  private regionalDrawing?: RegionalDrawing;
  private readonly referenceGrid = new ReferenceGrid(this);
  /** The elements that have changed since `drawing` received them. */
  private readonly staleIds = new Set<Id>();
  /** The elements that picks and outlines have built beside `regionalDrawing`. */
  private readonly pickedIds = new Set<Id>();
  private readonly unsubscribe: () => void;
  private hasListedElements = false;

  constructor(
    readonly model: ObservableModel,
    readonly setup: ViewSetup,
  ) {
    this.drawing = new TiledDrawing(setup, getTileOptions(setup.view, 'live'));
    this.unsubscribe = model.subscribe(change => this.markStaleElements(change));
  }

  getViewElement(id: Id): ViewElement {
    if (this.regionalDrawing && this.pickedIds.add(id).size > MAXIMUM_PICKED_COUNT) {
      this.pickedIds.clear();
      this.model.evict(this.deriveElement);
    }
    return this.model.derive(this.deriveElement, id);
  }

  findDrawnFaces(bounds: Bounds2): (readonly VisibleFace[])[] | undefined {
    const isCurrent = this.hasListedElements && this.staleIds.size === 0;
    return isCurrent ? this.drawing.findDrawnFaces(bounds) : undefined;
  }

  findDrawnElements(bounds: Bounds2): DrawnElements[] | undefined {
    return this.regionalDrawing?.listDrawnElements(bounds);
  }

  listSnapEntries(bounds: Bounds2): SnapEntry[][] {
    return isPlanView(this.setup.view)
      ? this.referenceGrid.listEntries(bounds)
      : listEdgeEntries(this, bounds);
  }

  *drawGroups(stage: DrawingStage, sun: SunSettings): Job<DisplayGroup[]> {
    if (!this.hasListedElements && !this.regionalDrawing) {
      yield* scaleProgress(this.collectElements(), 0, 0);
    }
    if (this.regionalDrawing) {
      // The cut alone would take nearly as long, because it also needs the solids.
      return stage === 'complete' ? yield* this.regionalDrawing.drawGroups(sun) : [];
    }
    while (this.staleIds.size > 0) {
      const ids = Array.from(this.staleIds);
      for (let index = 0; index < ids.length; index++) {
        yield* this.refreshElement(ids[index]);
        yield (ELEMENT_PROGRESS * index) / ids.length;
      }
    }
    return yield* scaleProgress(this.drawing.drawGroups(stage), ELEMENT_PROGRESS, 1);
  }

  drawSunlight(contentBounds: Bounds2, sun: SunSettings): Job<DisplayGroup[]> {
    return this.drawing.drawSunlight(contentBounds, sun, this.model.getProject());
  }

  dispose(): void {
    this.unsubscribe();
    this.referenceGrid.evictCells(this.model);
    this.model.evict(this.deriveElement);
  }

  private readonly deriveElement: Derivation<ViewElement> = (model, id) =>
    buildViewElement(model, this.setup, id);

  private *collectElements(): Job<void> {
    const { model, setup } = this;
    const ids = yield* listCandidateIds(model, setup);
    if (shouldDivideView(setup, ids.length)) {
      this.regionalDrawing = new RegionalDrawing(
        model,
        setup,
        yield* divideView(model, setup, ids),
      );
    } else {
      ids.forEach(id => this.staleIds.add(id));
      this.hasListedElements = true;
    }
  }

  private markStaleElements(change: ModelChange): void {
    if (this.regionalDrawing) {
      this.regionalDrawing.markStaleRegions(change);
      return;
    }
    change.getInvalidatedKeys(this.deriveElement).forEach(id => this.staleIds.add(id));
    // Elements that were outside the view have no cached value whose loss would report them.
    for (const { table, id } of change.recordChanges) {
      if (table === 'elements') {
        this.staleIds.add(id);
        this.model.listDependents(id).forEach(({ record }) => this.staleIds.add(record.id));
      } else if (table === 'levels' || table === 'elementTypes' || table === 'families') {
        this.hasListedElements = false;
      }
    }
  }

  private *refreshElement(id: Id): Job<void> {
    this.drawing.setElement(id, yield* this.model.readInSteps(() => this.getViewElement(id)));
    this.staleIds.delete(id);
  }
}
