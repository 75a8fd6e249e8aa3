import { createStore } from 'zustand/vanilla';
import type { PointerInput } from '#features/canvas/domain';
import type { Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { createPolygon, createPolylines, type Primitive } from '#shared/domain/display-list';
import {
  add2,
  getBoundsCorners,
  getLength2,
  scale2,
  subtract2,
  type Point2,
} from '#shared/domain/geometry';
import { alignPlacement, getDrawingArea, pickPlacement, SHEET_SCALE } from '../domain';
import type { Alignment, PlacementLayout, SheetDrawing } from '../domain';
import { updatePlacement } from './placementCommands';

/** In screen points. */
const DRAG_THRESHOLD = 4;
const ALIGNMENT_TOLERANCE = 7;
const SELECTION_PAINT = {
  stroke: { colour: 'accent', width: 1.5 },
  fill: { colour: 'accent', opacity: 0.06 },
} as const;
const GUIDE_STROKE = { colour: 'snap', width: 1, dashes: [6, 4] } as const;

const NO_MOVE: Alignment = { offset: { x: 0, y: 0 }, guides: [] };

interface PlacementToolState {
  readonly selectedViewId: Id | undefined;
  readonly overlay: readonly Primitive[];
}

interface Drag {
  readonly layout: PlacementLayout;
  /** In paper mm. */
  readonly start: Point2;
  /** Undefined until the pointer has moved beyond the threshold. */
  alignment?: Alignment;
}

/** Selects the placements of a sheet and moves them with alignment guides. */
export class PlacementTool {
  readonly store = createStore<PlacementToolState>(() => ({
    selectedViewId: undefined,
    overlay: [],
  }));
  private drawing: SheetDrawing | undefined;
  private drag: Drag | undefined;

  constructor(private readonly editor: Editor) {}

  setDrawing(drawing: SheetDrawing | undefined): void {
    this.drawing = drawing;
    this.drawOverlay();
  }

  selectPlacement(selectedViewId: Id | undefined): void {
    this.store.setState({ selectedViewId });
    this.drawOverlay();
  }

  handlePointer({ phase, point, mmPerPoint }: PointerInput): void {
    const paperPoint = scale2(point, 1 / SHEET_SCALE);
    if (phase === 'down') {
      const layout = pickPlacement(this.drawing?.layouts ?? [], paperPoint);
      this.drag = layout && { layout, start: paperPoint };
      this.selectPlacement(layout?.placement.viewId);
    } else if (phase === 'move') {
      this.updateDrag(paperPoint, mmPerPoint / SHEET_SCALE);
    } else if (phase === 'up') {
      this.updateDrag(paperPoint, mmPerPoint / SHEET_SCALE);
      this.commitDrag();
    } else if (phase === 'interrupt') {
      this.drag = undefined;
      this.drawOverlay();
    }
  }

  private updateDrag(paperPoint: Point2, paperMmPerPoint: number): void {
    const { drag, drawing } = this;
    if (!drag || !drawing) {
      return;
    }
    const offset = subtract2(paperPoint, drag.start);
    if (drag.alignment || getLength2(offset) > DRAG_THRESHOLD * paperMmPerPoint) {
      drag.alignment = alignPlacement(drag.layout, offset, {
        others: drawing.layouts.filter(
          ({ placement }) => placement.viewId !== drag.layout.placement.viewId,
        ),
        area: getDrawingArea(drawing.format),
        tolerance: ALIGNMENT_TOLERANCE * paperMmPerPoint,
      });
      this.drawOverlay();
    }
  }

  /** The outline stays at its new position until the next drawing arrives. */
  private commitDrag(): void {
    const { drag, drawing } = this;
    this.drag = undefined;
    if (drag?.alignment && drawing) {
      const { viewId, origin } = drag.layout.placement;
      const changes = { origin: add2(origin, drag.alignment.offset) };
      this.editor.runTransaction(updatePlacement(drawing.sheet.id, viewId, changes));
    }
  }

  private drawOverlay(): void {
    const { selectedViewId } = this.store.getState();
    const layout = this.drawing?.layouts.find(
      ({ placement }) => placement.viewId === selectedViewId,
    );
    this.store.setState({
      overlay: layout ? drawSelection(layout, this.drag?.alignment ?? NO_MOVE) : [],
    });
  }
}

function drawSelection(
  { partBounds }: PlacementLayout,
  { offset, guides }: Alignment,
): Primitive[] {
  const convertPoint = (point: Point2): Point2 => scale2(point, SHEET_SCALE);
  const rings = partBounds.map(bounds =>
    getBoundsCorners(bounds).map(corner => convertPoint(add2(corner, offset))),
  );
  const guideLines = guides.map(guide => guide.map(convertPoint));
  return [createPolygon(rings, SELECTION_PAINT), createPolylines(guideLines, GUIDE_STROKE)];
}
