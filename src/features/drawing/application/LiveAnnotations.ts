import { buildAnnotationGraphics, listAnnotations } from '#features/annotations/domain';
import type { Derivation, Id, ModelChange, ObservableModel } from '#features/model/domain';
import type { ViewGraphic } from '#features/views/domain';
import { MultiMap } from '#shared/domain/collections';
import { createDisplayGroup, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup, TextContext } from '#shared/domain/display-list';
import { BoundsIndex, extrudeBounds, type Bounds2 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { createAnnotationGroups } from '../domain/drawAnnotations';

/** The side of the square whose annotations share their display groups, in paper mm. */
const CELL_SIZE = 80;

interface DrawnAnnotation {
  readonly graphics: readonly ViewGraphic[];
  readonly bounds: Bounds2;
  readonly cellKey: string;
}

/** The graphics of one open view's annotations. A commit rebuilds only those that it affects. */
export class LiveAnnotations {
  private readonly drawnById = new Map<Id, DrawnAnnotation>();
  private readonly index = new BoundsIndex<DrawnAnnotation>();
  private readonly cells = new MultiMap<string, DrawnAnnotation>();
  private readonly groupsByCell = new Map<string, DisplayGroup[]>();
  private readonly staleIds: Set<Id>;
  private readonly staleCellKeys = new Set<string>();
  private readonly unsubscribe: () => void;

  constructor(
    private readonly model: ObservableModel,
    private readonly viewId: Id,
    private readonly text: TextContext,
  ) {
    this.staleIds = new Set(listAnnotations(model, viewId).map(({ id }) => id));
    this.unsubscribe = model.subscribe(change => this.markStale(change));
  }

  getGraphics(id: Id): readonly ViewGraphic[] {
    return this.model.derive(this.drawAnnotation, id)?.graphics ?? [];
  }

  searchGraphics(bounds: Bounds2): ViewGraphic[] {
    this.staleIds.forEach(id => this.updateAnnotation(id));
    return this.index.search(extrudeBounds(bounds, 0, 0)).flatMap(({ graphics }) => graphics);
  }

  *drawGroups(scale: number): Job<DisplayGroup[]> {
    for (const id of Array.from(this.staleIds)) {
      this.updateAnnotation(id);
      yield;
    }
    for (const cellKey of Array.from(this.staleCellKeys)) {
      const graphics = Array.from(this.cells.get(cellKey)).flatMap(drawn => drawn.graphics);
      this.groupsByCell.set(cellKey, createAnnotationGroups(graphics, scale));
      this.staleCellKeys.delete(cellKey);
      yield;
    }
    return Array.from(this.groupsByCell.values()).flat();
  }

  dispose(): void {
    this.unsubscribe();
    this.model.evict(this.drawAnnotation);
  }

  private markStale(change: ModelChange): void {
    change.getInvalidatedKeys(this.drawAnnotation).forEach(id => this.staleIds.add(id));
    change.recordChanges
      .filter(({ table }) => table === 'annotations')
      .forEach(({ id }) => this.staleIds.add(id));
  }

  private updateAnnotation(id: Id): void {
    const previous = this.drawnById.get(id);
    const drawn = this.model.derive(this.drawAnnotation, id);
    this.staleIds.delete(id);
    if (previous) {
      this.drawnById.delete(id);
      this.index.delete(previous);
      this.cells.delete(previous.cellKey, previous);
      this.staleCellKeys.add(previous.cellKey);
    }
    if (drawn) {
      this.drawnById.set(id, drawn);
      this.index.set(drawn, extrudeBounds(drawn.bounds, 0, 0));
      this.cells.add(drawn.cellKey, drawn);
      this.staleCellKeys.add(drawn.cellKey);
    }
  }

  private readonly drawAnnotation: Derivation<DrawnAnnotation | undefined> = (model, id) => {
    const annotation = model.findRecord('annotations', id);
    const view = model.findRecord('views', this.viewId);
    const graphics =
      annotation && view
        ? buildAnnotationGraphics(annotation, { model, view, text: this.text })
        : [];
    if (!view || graphics.length === 0) {
      return undefined;
    }
    const { bounds } = createDisplayGroup(
      PAINT_ORDER.annotation,
      graphics.flatMap(({ primitives }) => primitives),
      view.scale,
    );
    const cellIndexes = [bounds.minX, bounds.minY].map(value =>
      Math.floor(value / (CELL_SIZE * view.scale)),
    );
    // Regions cover each other, so all of them must be sorted within one group.
    return {
      graphics,
      bounds,
      cellKey: annotation?.kind === 'filledRegion' ? 'regions' : cellIndexes.join(),
    };
  };
}
