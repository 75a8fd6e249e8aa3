import { EMPTY_BOUNDS, mergeBounds3, type Bounds3 } from '#shared/domain/geometry';
import { scaleProgress, type Job } from '#shared/domain/job';
import { processEditItems, type DefinitionTable } from './definition';
import { DerivationCache } from './derivation';
import type {
  AnyDerivation,
  Derivation,
  ModelChange,
  ObservableModel,
  ReadSet,
} from './derivation';
import {
  applyRecordChange,
  canReshapeDependents,
  invertRecordChanges,
  RecordReader,
} from './document';
import type { Document, RecordChange } from './document';
import { findPendingExtent, type ElementIndex } from './indexes/ElementIndex';
import type { ReferenceIndex } from './indexes/ReferenceIndex';
import { PendingEdit } from './PendingEdit';
import type {
  Category,
  Element,
  ElementOf,
  Id,
  ModelRecord,
  RecordEntry,
  RecordOf,
  TableName,
} from './schema';
import { isElementInScope, type Scope } from './scope';
import { ScopeTable } from './scope/ScopeTable';

interface ModelIndexes {
  readonly references: ReferenceIndex;
  readonly elements: ElementIndex;
}

/** The open document, with its indexes and its derivation cache kept in step. See `loadModel`. */
export class Model extends RecordReader implements ObservableModel {
  private readonly cache = new DerivationCache();
  private readonly scopes = new ScopeTable(this);
  private readonly listeners = new Set<(change: ModelChange) => void>();
  /** The records that have been read. On Hermes a `Map` is 15 times faster than a table. */
  private readonly foundEntries = new Map<Id, { table: TableName; record: ModelRecord }>();
  /** Changed records whose elements are indexed again before the next search or derivation. */
  private readonly unindexedIds = new Set<Id>();
  private pendingEdit?: PendingEdit;

  constructor(
    document: Document,
    readonly definitions: DefinitionTable,
    public indexes: ModelIndexes,
  ) {
    super(document);
  }

  getDocument(): Document {
    return this.document;
  }

  override findRecord<Table extends TableName>(table: Table, id: Id): RecordOf<Table> | undefined {
    this.cache.trackRead(id);
    return this.findUntrackedRecord(table, id);
  }

  override listRecords<Table extends TableName>(table: Table): RecordOf<Table>[] {
    this.cache.trackRead(`table:${table}`);
    return super.listRecords(table);
  }

  override countRecords(table: TableName): number {
    this.cache.trackRead(`table:${table}`);
    return super.countRecords(table);
  }

  listDependents(id: Id): RecordEntry[] {
    this.cache.trackRead(`dependents:${id}`);
    const dependentIds = this.indexes.references.listDependentIds(id).sort();
    return dependentIds.flatMap(dependentId => this.locateRecord(dependentId) ?? []);
  }

  searchElements<C extends Category>(bounds: Bounds3, categories?: readonly C[]): ElementOf<C>[] {
    return this.searchAllScopes(bounds, categories).filter(element =>
      element.designOptionId === null
        ? element.phaseDemolishedId === null
        : isElementInScope(this, element),
    );
  }

  selectScope(scope: Scope): ObservableModel {
    return this.scopes.selectScope(scope);
  }

  isCacheFull(): boolean {
    return this.cache.isFull();
  }

  createTemporaryReader(): Model {
    this.updateIndex();
    return new Model(this.document, this.definitions, this.indexes);
  }

  collectReads(): Job<ReadSet> {
    return this.cache.collectReads();
  }

  searchAllScopes<C extends Category>(bounds: Bounds3, categories?: readonly C[]): ElementOf<C>[] {
    const ids = this.searchElementIds(bounds, categories).sort();
    return ids.map(id => this.findUntrackedRecord('elements', id) as ElementOf<C>);
  }

  searchElementIds(bounds: Bounds3, categories?: readonly Category[]): Id[] {
    this.updateIndex();
    this.cache.trackSpatialQuery({ bounds, categories });
    return this.indexes.elements.search(bounds, categories);
  }

  measureElements(elements: readonly Element[]): Bounds3 {
    this.updateIndex();
    const bounds = elements
      .map(({ id }) => this.indexes.elements.getBounds(id))
      .reduce(mergeBounds3, EMPTY_BOUNDS);
    if (elements.length > 0) {
      this.cache.trackSpatialQuery({ bounds, categories: undefined });
    }
    return bounds;
  }

  derive<Value>(derivation: Derivation<Value>, key: string): Value {
    this.updateIndex();
    return this.cache.getValue(this, derivation, key);
  }

  readInSteps<Value>(readValue: () => Value): Job<Value> {
    return this.cache.readInSteps(readValue);
  }

  evict(derivation: AnyDerivation): void {
    this.scopes.listVariants(derivation).forEach(variant => this.cache.evict(variant));
  }

  subscribe(listener: (change: ModelChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  beginEdit(): void {
    if (this.pendingEdit) {
      throw new Error('beginEdit was called while another edit is pending');
    }
    this.pendingEdit = new PendingEdit(this.document);
    this.cache.begin();
  }

  applyChange(change: RecordChange): void {
    const { table, id } = change;
    this.getPendingEdit().addChange(change);
    this.document = applyRecordChange(this.document, change);
    this.foundEntries.delete(id);
    if (canReshapeDependents(change)) {
      this.unindexedIds.add(id);
    }
    this.invalidateReaders(id);
    this.invalidateReaders(`table:${table}`);
    for (const referencedId of this.indexes.references.applyChange(change)) {
      this.invalidateReaders(`dependents:${referencedId}`);
    }
  }

  /** Indexes the changes so far, which the next search or derivation would do in one step. */
  updateIndexInSteps(): Job<void> {
    return processEditItems(this.takeUnindexedIds(), id => this.reindexElement(id));
  }

  getPendingChange(): ModelChange {
    this.updateIndex();
    const invalidatedEntries = this.cache.listInvalidatedEntries();
    const edit = this.getPendingEdit();
    return {
      recordChanges: Array.from(edit.changes.values()),
      hasAffectedReads: reads => reads.isAffectedBy(edit),
      getInvalidatedKeys: derivation => {
        const variants = this.scopes.listVariants(derivation);
        return invalidatedEntries
          .filter(entry => variants.includes(entry.derivation))
          .map(entry => entry.key);
      },
    };
  }

  /** Returns the bounds of the elements that the pending edit affects, before and after it. */
  getPendingBounds(): Bounds3 {
    this.updateIndex();
    const extents = Array.from(this.getPendingEdit().mergedExtents.values());
    return extents.map(extent => extent.bounds).reduce(mergeBounds3, EMPTY_BOUNDS);
  }

  commitEdit(): void {
    const change = this.getPendingChange();
    this.cache.commit();
    this.pendingEdit = undefined;
    this.listeners.forEach(listener => listener(change));
  }

  rollBackEdit(): void {
    const { previousDocument, changes, previousExtents } = this.getPendingEdit();
    for (const change of invertRecordChanges(Array.from(changes.values()))) {
      this.foundEntries.delete(change.id);
      this.indexes.references.applyChange(change);
    }
    previousExtents.forEach((extent, id) => this.indexes.elements.replaceExtent(id, extent));
    this.unindexedIds.clear();
    this.document = previousDocument;
    this.cache.rollBack();
    this.pendingEdit = undefined;
  }

  /** Returns a model with its own indexes and an empty cache, whose edits no reader of this one sees. */
  *createWorkingCopy(): Job<Model> {
    const references = yield* scaleProgress(this.indexes.references.createCopy(), 0, 0.3);
    const elements = yield* scaleProgress(this.indexes.elements.createCopy(), 0.3, 1);
    return new Model(this.document, this.definitions, { references, elements });
  }

  /** Makes the pending edit of `workingCopy` that of this model. The copy must not be used again. */
  adoptEdit(workingCopy: Model): void {
    const edit = workingCopy.getPendingEdit();
    if (edit.previousDocument !== this.document) {
      throw new Error('workingCopy was created from another version of the document');
    }
    this.beginEdit();
    this.pendingEdit = edit;
    this.document = workingCopy.document;
    this.indexes = workingCopy.indexes;
    workingCopy.unindexedIds.forEach(id => this.unindexedIds.add(id));
    edit.changes.forEach(({ id }) => this.foundEntries.delete(id));
    edit.invalidatedKeys.forEach(key => this.cache.invalidateReaders(key));
    edit.mergedExtents.forEach(({ bounds, category }) =>
      this.cache.invalidateSpatialQueries(bounds, category),
    );
  }

  private findUntrackedRecord<Table extends TableName>(
    table: Table,
    id: Id,
  ): RecordOf<Table> | undefined {
    const entry = this.foundEntries.get(id);
    if (entry?.table === table) {
      return entry.record as RecordOf<Table>;
    }
    const record = this.document[table].get(id);
    if (record) {
      this.foundEntries.set(id, { table, record });
    }
    return record;
  }

  private getPendingEdit(): PendingEdit {
    if (!this.pendingEdit) {
      throw new Error('no edit is pending; call beginEdit first');
    }
    return this.pendingEdit;
  }

  private invalidateReaders(key: string): void {
    this.getPendingEdit().invalidatedKeys.add(key);
    this.cache.invalidateReaders(key);
  }

  private updateIndex(): void {
    if (this.unindexedIds.size > 0) {
      this.takeUnindexedIds().forEach(id => this.reindexElement(id));
    }
  }

  /** Includes their direct and indirect dependents. */
  private takeUnindexedIds(): Id[] {
    const ids = Array.from(this.indexes.references.collectAffectedIds(this.unindexedIds));
    this.unindexedIds.clear();
    return ids;
  }

  private reindexElement(id: Id): void {
    const element = this.document.elements.get(id);
    const extent = element && findPendingExtent(element, this.definitions, this);
    const previousExtent = this.indexes.elements.replaceExtent(id, extent);
    this.getPendingEdit()
      .addExtentChange(id, previousExtent, extent)
      .forEach(({ bounds, category }) => this.cache.invalidateSpatialQueries(bounds, category));
  }
}
