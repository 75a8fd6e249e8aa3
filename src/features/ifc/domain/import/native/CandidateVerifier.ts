import { findViolation, normalizeRecordForFile } from '#features/model/domain';
import type { Element, Model, RecordEntry } from '#features/model/domain';
import { ignoreRuleError } from '#shared/domain/errors';
import type { Candidate } from './Candidate';

/** Keeps in a model the first variant of each candidate that is valid and matches its source. */
export class CandidateVerifier {
  /** The first remaining variant is the one in the model. */
  private readonly remainingVariants = new Map<Candidate, Candidate['variants']>();
  private insertedElements = new Set<Element>();

  /** `onFirstTest` is called once for each candidate. */
  constructor(
    private readonly model: Model,
    private readonly onFirstTest: () => void,
  ) {}

  /** Inserts records that need no verification. */
  putEntries(entries: readonly RecordEntry[]): void {
    this.model.beginEdit();
    for (const { table, record } of entries) {
      const before = this.model.findRecord(table, record.id);
      if (!before) {
        this.model.applyChange({ table, id: record.id, after: record });
      }
    }
    this.model.commitEdit();
  }

  /** Elements shape their neighbours, so all candidates are tested until none fails. */
  addCandidates(candidates: readonly Candidate[]): void {
    candidates.forEach(candidate => this.setVariants(candidate, candidate.variants));
    this.updateModel();
    let failures = candidates.filter(candidate => {
      this.onFirstTest();
      return !this.isAccepted(candidate);
    });
    do {
      this.resolveFailures(failures);
      failures = this.selectFailures(this.listCandidates());
    } while (failures.length > 0);
  }

  /** Returns the candidates that have not been rejected. */
  listCandidates(): Candidate[] {
    return Array.from(this.remainingVariants.keys());
  }

  /** Ends when each of `failures` is accepted or has no variant left. */
  private resolveFailures(failures: readonly Candidate[]): void {
    if (failures.length === 0) {
      return;
    }
    // A last variant may fail only because of a neighbour that still has another.
    const retries = failures.filter(candidate => this.getVariants(candidate).length > 1);
    for (const candidate of retries.length > 0 ? retries : failures) {
      this.setVariants(candidate, this.getVariants(candidate).slice(1));
    }
    this.updateModel();
    this.resolveFailures(this.selectFailures(failures));
  }

  private selectFailures(candidates: readonly Candidate[]): Candidate[] {
    return candidates.filter(
      candidate => this.remainingVariants.has(candidate) && !this.isAccepted(candidate),
    );
  }

  private getVariants(candidate: Candidate): Candidate['variants'] {
    return this.remainingVariants.get(candidate) ?? [];
  }

  private setVariants(candidate: Candidate, variants: Candidate['variants']): void {
    if (variants.length > 0) {
      this.remainingVariants.set(candidate, variants);
    } else {
      this.remainingVariants.delete(candidate);
    }
  }

  private isAccepted(candidate: Candidate): boolean {
    const { model } = this;
    const [elements] = this.getVariants(candidate);
    return (
      elements.every(({ id }) => model.findRecord('elements', id)) &&
      elements.every(({ id }) => !findViolation(model, model.definitions, id)) &&
      candidate.isMatch(model)
    );
  }

  /** Variants and candidates can share an element. A host precedes the elements that it hosts. */
  private updateModel(): void {
    const { model } = this;
    const elements = new Set(
      Array.from(this.remainingVariants.values()).flatMap(([first]) => first),
    );
    const ids = new Set(Array.from(elements, ({ id }) => id));
    model.beginEdit();
    for (const { id } of Array.from(this.insertedElements).reverse()) {
      const before = model.findRecord('elements', id);
      if (before && !ids.has(id)) {
        model.applyChange({ table: 'elements', id, before });
      }
    }
    for (const element of elements) {
      if (!this.insertedElements.has(element)) {
        const { id } = element;
        const after = ignoreRuleError(() => normalizeRecordForFile('elements', element));
        model.applyChange({
          table: 'elements',
          id,
          before: model.findRecord('elements', id),
          after,
        });
      }
    }
    model.commitEdit();
    this.insertedElements = elements;
  }
}
