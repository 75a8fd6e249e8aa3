import type { Id, ObservableModel } from '#features/model/domain';
import type { ViewContext } from '#features/views/domain';
import { PAINT_ORDER, type DisplayList, type TextContext } from '#shared/domain/display-list';
import { scaleProgress, type Job } from '#shared/domain/job';
import { createViewContext } from './createViewContext';
import { LiveView } from './LiveView';

/** The cut stage also builds the elements, which takes about half of a drawing's time. */
const CUT_PROGRESS = 0.6;

export interface ViewDrawingOptions {
  readonly model: ObservableModel;
  readonly viewId: Id;
  readonly text: TextContext;
}

/** An open view. It does no work and holds no subscription until it is first used. */
export interface ViewDrawing {
  /** Always reflects the latest commit, whether or not `updateDisplayList` has run since. */
  readonly context: ViewContext;
  /**
   * Redraws what has changed. Unchanged groups keep their identity. If `onCutDrawn` is given, it
   * first receives the cut alone, if there is one. The job may be abandoned at any step, and must be before the next
   * one starts.
   */
  updateDisplayList(onCutDrawn?: (displayList: DisplayList) => void): Job<DisplayList>;
  dispose(): void;
}

export function createViewDrawing({ model, viewId, text }: ViewDrawingOptions): ViewDrawing {
  const liveView = new LiveView(model, viewId, text);
  return {
    context: createViewContext(liveView),
    *updateDisplayList(onCutDrawn) {
      if (onCutDrawn) {
        const cutDrawing = yield* scaleProgress(liveView.drawStage('cut'), 0, CUT_PROGRESS);
        if (cutDrawing.groups.some(group => group.paintOrder === PAINT_ORDER.cutFill)) {
          onCutDrawn(cutDrawing);
        }
      }
      return yield* scaleProgress(liveView.drawStage('complete'), onCutDrawn ? CUT_PROGRESS : 0, 1);
    },
    dispose: () => liveView.dispose(),
  };
}
