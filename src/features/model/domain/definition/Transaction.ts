import type { Draft } from 'immer';
import type { Job } from '#shared/domain/job';
import type { ModelReader } from '../derivation';
import type { RecordReader } from '../document';
import type { Id, RecordOf, TableName } from '../schema';
import type { DefinitionTable } from './DefinitionTable';

/** The edits of one undo step. They are committed together or not at all. */
export interface Transaction {
  /** The model with the edits so far. */
  readonly model: ModelReader;
  /** The records as they were before the transaction. */
  readonly previous: RecordReader;
  readonly definitions: DefinitionTable;
  createId(): Id;
  /** Inserts `record`, or replaces the record that has its id. */
  putRecord<Table extends TableName>(table: Table, record: RecordOf<Table>): void;
  /** Edits the current version of `record` through an Immer draft. */
  updateRecord<Table extends TableName, Target extends RecordOf<Table>>(
    table: Table,
    record: Target,
    recipe: (draft: Draft<Target>) => void,
  ): void;
  /** Does nothing if `id` is already deleted. */
  deleteRecord(id: Id): void;
  /** For a bulk command: indexes its writes, which the next search would do in one step. */
  updateIndexInSteps(): Job<void>;
}

/** A command refuses by throwing a `RuleError`. */
export interface Command<Result = void> {
  (transaction: Transaction): Result;
  /** The same edit in steps. See `createBulkCommand`. */
  readonly createJob?: (transaction: Transaction) => Job<Result>;
}
