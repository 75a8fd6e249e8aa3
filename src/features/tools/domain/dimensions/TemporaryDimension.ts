import type { Command, ModelReader } from '#features/model/domain';
import type { Frame3, Point2, Vector2 } from '#shared/domain/geometry';
import type { EditableValue } from '../values/ValueLabel';

export interface DimensionContext {
  readonly model: ModelReader;
  readonly frame: Frame3;
  readonly mmPerPoint: number;
  /** Where the user last touched the view. */
  readonly focusPoint: Point2;
}

/** A control at one end of a length. Tapping it makes that end the one that moves. */
export interface EndArrow {
  readonly point: Point2;
  readonly axis: Vector2;
  readonly isMoving: boolean;
}

/** A value of the selected record, with the command that gives it a typed value. */
export interface TemporaryDimension extends EditableValue<Command<unknown>> {
  readonly endArrows?: readonly EndArrow[];
}
