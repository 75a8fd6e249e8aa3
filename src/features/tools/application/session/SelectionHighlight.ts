import type { Id } from '#features/model/domain';
import type { ViewContext } from '#features/views/domain';
import { startJob, type RunningJob } from '#shared/application/jobs';
import type { Primitive } from '#shared/domain/display-list';
import { mapInBatches } from '#shared/domain/job';
import { drawOutline } from '../../domain';

/** An outline can need the solids and the silhouette of its element. */
const MAXIMUM_IMMEDIATE_COUNT = 50;
const OUTLINES_PER_STEP = 2;

interface HighlightListener {
  /** The outlines of a large selection are ready. */
  onChange(): void;
  onError(error: unknown): void;
}

/** The outlines of the selected records. Those of a large selection are drawn in time slices. */
export class SelectionHighlight {
  private primitives: readonly Primitive[] = [];
  private view?: ViewContext;
  private isStale = true;
  private job?: RunningJob<Primitive[][]>;

  constructor(private readonly listener: HighlightListener) {}

  /** While a job runs, the previous outlines of the same view stay. */
  getPrimitives(view: ViewContext | undefined, selectedIds: readonly Id[]): readonly Primitive[] {
    if (this.isStale) {
      this.primitives = view ? this.drawOutlines(view, selectedIds) : [];
      this.view = view;
      this.isStale = false;
    }
    return this.primitives;
  }

  invalidateOutlines(): void {
    this.job?.cancel();
    this.isStale = true;
  }

  private drawOutlines(view: ViewContext, ids: readonly Id[]): readonly Primitive[] {
    const drawRecord = (id: Id): Primitive[] => drawOutline(view.getRecordOutline(id));
    if (ids.length <= MAXIMUM_IMMEDIATE_COUNT) {
      return ids.flatMap(drawRecord);
    }
    this.job = startJob(mapInBatches(ids, drawRecord, OUTLINES_PER_STEP));
    this.job.outcome.then(outcome => {
      if (!outcome.isCancelled) {
        this.primitives = outcome.value.flat();
        this.listener.onChange();
      }
    }, this.listener.onError);
    return view === this.view ? this.primitives : [];
  }
}
