import type { Draft } from 'immer';
import type { RuleError } from '#shared/domain/errors';
import type {
  Bounds3,
  Curve,
  Frame3,
  Point2,
  Point3,
  Transform2,
  Vector3,
} from '#shared/domain/geometry';
import type { ModelReader } from '../derivation';
import type { RecordReader } from '../document';
import type { Id, ModelRecord } from '../schema';
import type { ParameterDescriptor } from './ParameterDescriptor';
import type { Transaction } from './Transaction';

/** A move, rotation, reflection or uniform scaling in plan, and a vertical move. */
export interface ModelTransform {
  readonly plan: Transform2;
  readonly offsetZ: number;
  /** The same move in the coordinates of the open view, for annotations. The default is `plan`. */
  readonly view?: Transform2;
}

export interface TransformContext {
  /** The model before any record was transformed. */
  readonly model: ModelReader;
  /** The records that get the same transform, hosted elements of transformed hosts included. */
  readonly transformedIds: ReadonlySet<Id>;
}

/** A control on a selected record. A `flip` handle is tapped; the other kinds are dragged. */
export interface Handle<Target> {
  readonly key: string;
  readonly kind: 'point' | 'edge' | 'bulge' | 'rotation' | 'flip';
  readonly position: Point3;
  /** The axis that a drag is restricted to, or that a flip reverses. */
  readonly direction?: Vector3;
  /** True if the handle is omitted while it is close to a `point` handle on screen. */
  readonly isSecondary?: boolean;
  moveTo(draft: Draft<Target>, position: Point3, model: ModelReader): void;
}

/** A line of a record in plan, which snaps and dimensions can refer to. */
export interface Reference {
  /** Identifies the line within its record, also after edits. */
  readonly feature: string;
  /** The middle of an `axis` locates its record, as the ends of a `baseLine` do. */
  readonly kind: 'face' | 'centreLine' | 'axis' | 'baseLine' | 'end' | 'jamb' | 'edge' | 'datum';
  readonly curve: Curve;
}

/** The first part of a split keeps the id of `original`. */
export interface RecordSplit {
  readonly original: ModelRecord;
  readonly secondId: Id;
}

/** The behaviour of one kind of record. Code that edits records never switches on their kind. */
export interface RecordDefinition<Target> {
  /** The translation key of the kind's name, with its namespace. It takes a `count`. */
  readonly labelKey: string;
  readonly parameters: readonly ParameterDescriptor<Target>[];
  /** Throws a `RuleError`. Runs when the record, or one that it depends on, has changed. */
  validate?(record: Target, model: ModelReader): void;
  /** The advisory rules that `record` breaks. They are shown, and refuse nothing. */
  listWarnings?(record: Target, model: ModelReader): RuleError[];
  /** Throws a `RuleError` if `record` must stay. `model` no longer has it. */
  validateDeletion?(record: Target, model: ModelReader): void;

  /** Deletes the records that only `record` used. The model no longer has `record`. */
  completeDeletion?(record: Target, transaction: Transaction): void;
  /**
   * Updates or deletes `record` after a record that it refers to was changed or deleted.
   * A reference that still names a deleted record afterwards refuses the transaction.
   */
  updateFromDependencies?(record: Target, transaction: Transaction): void;
  /** Drags joined records along after the user moved `before`. Skips those in `editedIds`. */
  updateNeighbours?(before: Target, transaction: Transaction, editedIds: ReadonlySet<Id>): void;
  /** Like `updateNeighbours`, but runs once for all edited records of this kind. */
  updateSharedNeighbours?(
    originals: readonly Target[],
    transaction: Transaction,
    editedIds: ReadonlySet<Id>,
  ): void;
  /** The record that this one is moved, copied and deleted with. */
  getHostId?(record: Target): Id | null;
  /** The points that no edit may move while the record is pinned. */
  getPinnedPoints?(record: Target, records: RecordReader): (Point2 | Point3)[];
  /** True if `transaction` may move or delete `record` although it is pinned. */
  isPinIgnored?(record: Target, transaction: Transaction): boolean;
  transform?(draft: Draft<Target>, transform: ModelTransform, context: TransformContext): void;
  /** `viewFrame` is the coordinate system of the view; its z axis points at the viewer. */
  getHandles?(record: Target, model: ModelReader, viewFrame: Frame3): Handle<Target>[];
  getReferences?(record: Target, model: ModelReader): Reference[];
  /**
   * The line or arc in plan of a record that can be trimmed, extended, split and offset.
   * A record with several returns the one nearest to `point`.
   */
  getCurve?(record: Target, point?: Point2): Curve | undefined;
  /** `previous` is the result of `getCurve` that `curve` replaces. */
  setCurve?(draft: Draft<Target>, curve: Curve, previous: Curve): void;
  /**
   * Runs after a split has written both parts. `first` keeps the id and the start of the original,
   * and everything that the original hosted.
   */
  completeSplit?(first: Target, second: Target, transaction: Transaction): void;
  /** Runs after a record that `record` refers to was split. */
  updateAfterSplit?(record: Target, split: RecordSplit, transaction: Transaction): void;
  /** Gives a copy the values that must be unique, such as a mark. It is not in the model yet. */
  initializeCopy?(draft: Draft<Target>, transaction: Transaction): void;
  /** Creates the records that a copy needs, after all copies of a command are written. */
  completeCopy?(copy: Target, transaction: Transaction): void;
  /** Copies the values that come from the type, such as a size, after `typeId` was changed. */
  applyType?(draft: Draft<Target>, model: ModelReader): void;
}

export interface SpatialDefinition<Target> extends RecordDefinition<Target> {
  /**
   * The key of the spatial index. It may read only records that `record` refers to, directly or
   * indirectly, so geometry that depends on neighbours (a mitre, a room outline) can exceed it.
   */
  getBounds(record: Target, records: RecordReader): Bounds3;
  /** True if `validate` depends on joins or openings, and so also runs after an edit nearby. */
  readonly isValidatedWithNeighbours?: boolean;
}
