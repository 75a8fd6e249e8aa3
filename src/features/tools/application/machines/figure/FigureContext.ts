import type { Command } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import type { Curve, Point2, Vector2 } from '#shared/domain/geometry';
import type { Figure, Shape, Snap, SnapOptions } from '../../../domain';
import type { ToolHost } from '../../ToolHost';

export interface PlacedFigure extends Figure {
  /** False while the figure is undone. */
  isCurrent(): boolean;
  /** Puts `figure` in its place, in the same undo step. Returns undefined after a refusal. */
  replaceWith(figure: Figure): PlacedFigure | undefined;
}

/** The configuration of a tool that draws lines, rectangles or arcs. */
export interface FigureTool {
  getShape(): Shape;
  getSnapOptions?(): SnapOptions;
  /** Returns undefined after a refusal. */
  placeFigure(figure: Figure): PlacedFigure | undefined;
  /** The default draws the curves. */
  drawPreview?(curves: readonly Curve[]): Primitive[];
  createPreviewCommand?(curves: readonly Curve[]): Command<unknown> | undefined;
}

export interface FigureCursor {
  readonly snap: Snap;
  /** Present if the contact is a drag that starts a figure of its own. */
  readonly dragStart?: Point2;
  /** True if the pointer is on the previous point, so that it gives no length. */
  readonly isOnPreviousPoint: boolean;
  readonly isStylusHovering?: boolean;
}

export interface FigureProgress {
  /** The points that are picked for the next figure. */
  readonly points: readonly Point2[];
  readonly cursor: FigureCursor | undefined;
  /** The values that are typed for the next figure, by key. They override the cursor. */
  readonly typedValues: Readonly<Record<string, number>>;
  /** The direction of a length that is typed without a cursor. */
  readonly direction: Vector2 | undefined;
  /** The figures of the current chain. The last one can be corrected. */
  readonly figures: readonly PlacedFigure[];
  readonly undoneFigures: readonly PlacedFigure[];
  /** True once a figure of the chain was dragged. Until then a short drag positions a point. */
  readonly isDrawingByDrag: boolean;
}

export interface FigureContext extends FigureProgress {
  readonly host: ToolHost;
  readonly tool: FigureTool;
}

export const NO_PROGRESS: FigureProgress = {
  points: [],
  cursor: undefined,
  typedValues: {},
  direction: undefined,
  figures: [],
  undoneFigures: [],
  isDrawingByDrag: false,
};
