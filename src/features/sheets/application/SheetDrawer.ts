import { drawView } from '#features/drawing/domain';
import type { Editor } from '#features/editor/application';
import type { Id, Sheet, SheetPlacement, View } from '#features/model/domain';
import { drawSchedule } from '#features/schedules/domain';
import { hasSameItems } from '#shared/domain/collections';
import { transformGroup } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList, TextContext } from '#shared/domain/display-list';
import { scale2 } from '#shared/domain/geometry';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import {
  convertPaperGroup,
  createSheetDisplayList,
  drawTitleBlock,
  getSheetFormat,
  getTitleValues,
  layOutPlacement,
  SHEET_SCALE,
} from '../domain';
import type { PlacementLayout, SheetDrawing } from '../domain';
import { listContentDependencies } from './listContentDependencies';

/** The number of cached views and schedules beyond those of the sheet that was drawn last. */
const MAXIMUM_UNUSED_CONTENT_COUNT = 8;

interface ViewOptions {
  /** Replaces the style of every view. */
  readonly style?: View['style'];
  readonly getLayer?: (recordId: Id) => string;
}

interface CachedContent {
  readonly dependencies: readonly unknown[];
  readonly displayList: DisplayList;
  /** The groups as they were last placed. Their identity lets the canvas keep its pictures. */
  placed?: { readonly originKey: string; readonly groups: readonly DisplayGroup[] };
}

/** Draws sheets, and views and schedules as they print. It redraws only those that are out of date. */
export class SheetDrawer {
  private readonly contents = new Map<Id, CachedContent>();

  constructor(
    readonly editor: Editor,
    readonly text: TextContext,
    private readonly viewOptions: ViewOptions = {},
  ) {}

  /** The job must be abandoned if the model changes. */
  *drawSheet(sheet: Sheet): Job<SheetDrawing> {
    const { model } = this.editor;
    const { translate } = this.text;
    const { placements } = sheet;
    this.evictContents(sheet);
    const layouts: PlacementLayout[] = [];
    const groups: DisplayGroup[] = [];
    for (const [index, placement] of placements.entries()) {
      const end = (index + 1) / placements.length;
      layouts.push(
        yield* scaleProgress(
          this.layOutPlacement(sheet, placement),
          index / placements.length,
          end,
        ),
      );
      groups.push(...(yield* scaleProgress(this.placeContent(placement), end, end)));
    }
    const format = getSheetFormat(model, sheet);
    const titleBlock = drawTitleBlock(format, getTitleValues(model, sheet, translate), translate);
    const paperGroups = [...layouts.flatMap(layout => layout.caption ?? []), titleBlock];
    groups.push(...paperGroups.map(convertPaperGroup));
    return { sheet, format, layouts, displayList: createSheetDisplayList(sheet, groups) };
  }

  *layOutPlacement(sheet: Sheet, placement: SheetPlacement): Job<PlacementLayout> {
    const { bounds } = yield* this.drawContent(placement);
    return layOutPlacement(placement, bounds, {
      records: this.editor.model,
      sheet,
      translate: this.text.translate,
    });
  }

  /** Returns the view or schedule in its own coordinates. */
  *drawContent(placement: SheetPlacement): Job<DisplayList> {
    return (yield* this.getContent(placement)).displayList;
  }

  /** Removes the oldest first. */
  private evictContents({ placements }: Sheet): void {
    Array.from(this.contents.keys())
      .filter(id => !placements.some(({ viewId }) => viewId === id))
      .slice(0, -MAXIMUM_UNUSED_CONTENT_COUNT)
      .forEach(id => this.contents.delete(id));
  }

  private *getContent({ viewId, scale }: SheetPlacement): Job<CachedContent> {
    const dependencies = [scale, ...listContentDependencies(this.editor, viewId)];
    const cachedContent = this.contents.get(viewId);
    if (cachedContent && hasSameItems(cachedContent.dependencies, dependencies)) {
      return cachedContent;
    }
    const content = { dependencies, displayList: yield* this.redrawContent(viewId, scale) };
    this.contents.set(viewId, content);
    return content;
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

  private *placeContent(placement: SheetPlacement): Job<readonly DisplayGroup[]> {
    const content = yield* this.getContent(placement);
    const { origin, scale } = placement;
    const originKey = `${origin.x} ${origin.y}`;
    if (content.placed?.originKey !== originKey) {
      const transform = { factor: SHEET_SCALE / scale, offset: scale2(origin, SHEET_SCALE) };
      const groups: DisplayGroup[] = [];
      yield* runInBatches(
        content.displayList.groups,
        group => groups.push(transformGroup(group, transform)),
        1,
      );
      content.placed = { originKey, groups };
    }
    return content.placed.groups;
  }
}
