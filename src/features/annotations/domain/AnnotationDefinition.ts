import type { RecordDefinition } from '#features/model/domain';
import type { PathPrimitive } from '#shared/domain/display-list';
import type { Region } from '#shared/domain/geometry';
import type { DrawingContext } from './AnnotationContext';
import type { Label } from './graphics/createLabel';

/** In view coordinates. The labels of all annotations are painted over the lines of all others. */
export interface AnnotationFigure {
  readonly lines: readonly PathPrimitive[];
  readonly labels: readonly Label[];
  /** Small symbols, which the mask of a label beside them must not cover. */
  readonly marks?: readonly PathPrimitive[];
  readonly fill?: {
    readonly primitives: readonly PathPrimitive[];
    readonly regions: readonly Region[];
  };
}

/** The behaviour of one kind of annotation. */
export interface AnnotationDefinition<Target> extends RecordDefinition<Target> {
  /** Returns undefined while the view does not show what `annotation` refers to. */
  drawFigure(annotation: Target, context: DrawingContext): AnnotationFigure | undefined;
}
