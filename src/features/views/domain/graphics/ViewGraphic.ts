import type { Id, ModelReader, View } from '#features/model/domain';
import type { Primitive, TextContext } from '#shared/domain/display-list';
import type { Bounds2 } from '#shared/domain/geometry';
import type { RecordOutline, SnapCandidate } from '../ViewContext';

/** What a view shows of a record that has no solids, in view coordinates. */
export interface ViewGraphic {
  readonly recordId: Id;
  readonly paintOrder: number;
  /** They already allow for the crop box, and heads and bubbles lie outside it. */
  readonly primitives: readonly Primitive[];
  /** Picks and highlights the record. */
  readonly outline: RecordOutline;
  readonly snapCandidates: readonly SnapCandidate[];
}

export interface ViewGraphicContext<Target extends View = View> {
  readonly model: ModelReader;
  readonly view: Target;
  readonly text: TextContext;
  /** The bounds of the drawn elements, possibly empty. Plans do not depend on them. */
  readonly contentBounds: Bounds2;
  /** True omits the working aids: the crop box, cameras and reference planes. */
  readonly isPrinted?: boolean;
}
