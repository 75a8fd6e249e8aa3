import type { Bounds3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type {
  AnyDerivation,
  ModelChange,
  ModelReader,
  ObservableModel,
  ReadSet,
} from '../derivation';
import { createDocument, RecordReader } from '../document';
import type { Category, Element, ElementOf, Id, RecordEntry, RecordOf, TableName } from '../schema';
import type { Scope } from './Scope';
import { isElementInScope } from './scopeQueries';

/** Every read is overridden, so the base class needs no records. */
const EMPTY_DOCUMENT = createDocument([]);

/** Reads the records of `root`, but its searches find only the elements that exist in `scope`. */
export class ScopedModel extends RecordReader implements ObservableModel {
  constructor(
    private readonly root: ObservableModel,
    scope: Scope,
    readonly derive: ModelReader['derive'],
  ) {
    super(EMPTY_DOCUMENT, scope);
  }

  override findRecord<Table extends TableName>(table: Table, id: Id): RecordOf<Table> | undefined {
    return this.root.findRecord(table, id);
  }

  override listRecords<Table extends TableName>(table: Table): RecordOf<Table>[] {
    return this.root.listRecords(table);
  }

  override countRecords(table: TableName): number {
    return this.root.countRecords(table);
  }

  listDependents(id: Id): RecordEntry[] {
    return this.root.listDependents(id);
  }

  searchElements<C extends Category>(bounds: Bounds3, categories?: readonly C[]): ElementOf<C>[] {
    return this.searchAllScopes(bounds, categories).filter(element =>
      isElementInScope(this, element),
    );
  }

  searchAllScopes<C extends Category>(bounds: Bounds3, categories?: readonly C[]): ElementOf<C>[] {
    return this.root.searchAllScopes(bounds, categories);
  }

  measureElements(elements: readonly Element[]): Bounds3 {
    return this.root.measureElements(elements);
  }

  searchElementIds(bounds: Bounds3, categories?: readonly Category[]): Id[] {
    return this.root.searchElementIds(bounds, categories);
  }

  selectScope(scope: Scope): ObservableModel {
    return this.root.selectScope(scope);
  }

  isCacheFull(): boolean {
    return this.root.isCacheFull();
  }

  createTemporaryReader(): ModelReader {
    return this.root.createTemporaryReader().selectScope(this.scope);
  }

  collectReads(): Job<ReadSet> {
    return this.root.collectReads();
  }

  readInSteps<Value>(readValue: () => Value): Job<Value> {
    return this.root.readInSteps(readValue);
  }

  subscribe(listener: (change: ModelChange) => void): () => void {
    return this.root.subscribe(listener);
  }

  evict(derivation: AnyDerivation): void {
    this.root.evict(derivation);
  }
}
