import type { Point2 } from '#shared/domain/geometry';
import type { EditableValue } from '../../../domain';
import type { PendingEdit } from '../previewEdit';

export interface PivotInput {
  readonly centre: Point2;
  /** The point that `amount` is measured from. A typed amount needs none. */
  readonly start?: Point2;
  /** An angle in degrees, or a factor. */
  readonly amount: number;
}

export type PivotValue = Omit<EditableValue<PivotInput>, 'position'>;

/** The configuration of a tool that rotates or scales about a movable centre. */
export interface PivotTool {
  readonly startPromptKey: string;
  readonly endPromptKey: string;
  /** If present, placing the centre previews the default amount, and Done applies it. */
  readonly defaultPromptKey?: string;
  getDefaultAmount(): number;
  measureAmount(centre: Point2, start: Point2, end: Point2): number;
  /** Applies unless both points snapped to something that the user can have aimed at. */
  roundAmount(amount: number): number;
  listValues(input: PivotInput): PivotValue[];
  createEdit(input: PivotInput): PendingEdit;
}
