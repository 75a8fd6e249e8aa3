import { drawView } from '#features/drawing/domain';
import type { Editor } from '#features/editor/application';
import type { Id, Sheet, SheetPlacement, View } from '#features/model/domain';
import { drawSchedule, layOutSchedule, type ScheduleLayout } from '#features/schedules/domain';
import type { DisplayList, TextContext } from '#shared/domain/display-list';
import { mapJobs, scaleProgress, type Job } from '#shared/domain/job';
import {
  drawSheetPages,
  flowSchedules,
  getSheetFormat,
  layOutPlacement,
  layOutScheduleParts,
  placeGroups,
  placeScheduleParts,
} from '../domain';
import type { PageGroups, PlacedContent, PlacementLayout, SheetDrawing } from '../domain';
import { DependencyCache } from './DependencyCache';
import { listContentDependencies } from './listContentDependencies';

interface ViewOptions {
  /** Replaces the style of every view. */
  readonly style?: View['style'];
  readonly getLayer?: (recordId: Id) => string;
}

/** Draws sheets, and views and schedules as they print. It redraws only those that are out of date. */
export class SheetDrawer {
  private readonly displayLists = new DependencyCache<DisplayList>();
  private readonly scheduleLayouts = new DependencyCache<ScheduleLayout>();
  // The identity of placed groups lets the canvas keep its pictures.
  private readonly viewGroups = new DependencyCache<PageGroups>();
  private readonly scheduleGroups = new DependencyCache<PageGroups[]>();

  constructor(
    readonly editor: Editor,
    readonly text: TextContext,
    private readonly viewOptions: ViewOptions = {},
  ) {}

  /** The job must be abandoned if the model changes. */
  *drawSheet(sheet: Sheet): Job<SheetDrawing> {
    const { model } = this.editor;
    const { placements } = sheet;
    const ids = placements.map(({ viewId }) => viewId);
    [this.displayLists, this.scheduleLayouts, this.viewGroups, this.scheduleGroups].forEach(cache =>
      cache.evictUnused(ids),
    );
    const viewPlacements = placements.filter(({ viewId }) => model.findRecord('views', viewId));
    const viewProgress = viewPlacements.length / Math.max(1, placements.length);
    const viewJob = mapJobs(viewPlacements, placement => this.placeView(sheet, placement));
    const views = yield* scaleProgress(viewJob, 0, viewProgress);
    const schedules = yield* scaleProgress(this.placeSchedules(sheet, views), viewProgress, 1);
    return drawSheetPages([...views, ...schedules], {
      records: model,
      sheet,
      translate: this.text.translate,
    });
  }

  /** Measures a view, or a schedule in one piece. */
  *layOutPlacement(sheet: Sheet, placement: SheetPlacement): Job<PlacementLayout> {
    const { bounds } = yield* this.drawContent(placement);
    return layOutPlacement(placement, bounds, {
      records: this.editor.model,
      sheet,
      translate: this.text.translate,
    });
  }

  /** Returns the view or schedule in its own coordinates. */
  drawContent({ viewId, scale }: SheetPlacement): Job<DisplayList> {
    const dependencies = [scale, ...listContentDependencies(this.editor, viewId)];
    return this.displayLists.getValue(viewId, dependencies, () =>
      this.redrawContent(viewId, scale),
    );
  }

  private redrawContent(viewId: Id, scale: number): Job<DisplayList> {
    const { model } = this.editor;
    const view = model.findRecord('views', viewId);
    if (!view) {
      return drawSchedule(model, model.getRecord('schedules', viewId), this.text);
    }
    const { style = view.style, getLayer } = this.viewOptions;
    return drawView(model, { ...view, scale, style }, this.text, { isPrinted: true, getLayer });
  }

  private *placeView(sheet: Sheet, placement: SheetPlacement): Job<PlacedContent> {
    const { viewId, origin } = placement;
    const layout = yield* this.layOutPlacement(sheet, placement);
    const { groups } = yield* this.drawContent(placement);
    const groupJob = this.viewGroups.getValue(viewId, [groups, origin.x, origin.y], () =>
      placeGroups(groups, placement),
    );
    return { layout, parts: [yield* scaleProgress(groupJob, 1, 1)] };
  }

  private *placeSchedules(sheet: Sheet, views: readonly PlacedContent[]): Job<PlacedContent[]> {
    const { model } = this.editor;
    const placements = sheet.placements.filter(({ viewId }) =>
      model.findRecord('schedules', viewId),
    );
    const tableJob = mapJobs(placements, ({ viewId }) => this.getScheduleLayout(viewId));
    const tables = yield* scaleProgress(tableJob, 0, 0.5);
    const flows = flowSchedules(
      tables.map((table, index) => ({ ...table, origin: placements[index].origin })),
      getSheetFormat(model, sheet),
      views.map(({ layout }) => layout.bounds),
    );
    const groupJob = mapJobs(placements, ({ viewId }, index) =>
      this.scheduleGroups.getValue(viewId, [tables[index], JSON.stringify(flows[index])], () =>
        placeScheduleParts(tables[index], flows[index], this.text),
      ),
    );
    return (yield* scaleProgress(groupJob, 0.5, 1)).map((parts, index) => ({
      layout: layOutScheduleParts(placements[index], flows[index]),
      parts,
    }));
  }

  private getScheduleLayout(id: Id): Job<ScheduleLayout> {
    const { model } = this.editor;
    return this.scheduleLayouts.getValue(id, listContentDependencies(this.editor, id), () =>
      layOutSchedule(model, model.getRecord('schedules', id), this.text),
    );
  }
}
