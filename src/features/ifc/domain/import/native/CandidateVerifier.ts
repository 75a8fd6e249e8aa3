import { findViolation, normalizeRecord } from '#features/model/domain';
import type { Element, Model, RecordEntry } from '#features/model/domain';
import { ignoreRuleError } from '#shared/domain/errors';
import type { Candidate } from './Candidate';

interface Trial {
  /** The variant that is in the model. */
  readonly elements: readonly Element[];
  readonly laterVariants: Iterator<readonly Element[]>;
}

/** Keeps in a model the first variant of each candidate that is valid and matches its source. */
export class CandidateVerifier {
  private readonly trials = new Map<Candidate, Trial>();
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
    candidates.forEach(candidate => this.selectNextVariant(candidate));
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
    return Array.from(this.trials.keys());
  }

  /** Ends when each of `failures` is accepted or has no variant left. */
  private resolveFailures(failures: readonly Candidate[]): void {
    if (failures.length === 0) {
      return;
    }
    // A last variant may fail only because of a neighbour that still has another.
    const retries = failures.filter(candidate => this.selectNextVariant(candidate));
    if (retries.length === 0) {
      failures.forEach(candidate => this.trials.delete(candidate));
    }
    this.updateModel();
    this.resolveFailures(this.selectFailures(failures));
  }

  private selectFailures(candidates: readonly Candidate[]): Candidate[] {
    return candidates.filter(
      candidate => this.trials.has(candidate) && !this.isAccepted(candidate),
    );
  }

  /** Returns false, and keeps the current variant, if there is no other. */
  private selectNextVariant(candidate: Candidate): boolean {
    const laterVariants =
      this.trials.get(candidate)?.laterVariants ?? candidate.variants[Symbol.iterator]();
    const next = laterVariants.next();
    if (!next.done) {
      this.trials.set(candidate, { elements: next.value, laterVariants });
    }
    return !next.done;
  }

  private isAccepted(candidate: Candidate): boolean {
    const { model } = this;
    const elements = this.trials.get(candidate)?.elements;
    return (
      elements !== undefined &&
      elements.every(({ id }) => model.findRecord('elements', id)) &&
      elements.every(({ id }) => !findViolation(model, model.definitions, id)) &&
      candidate.isMatch(model)
    );
  }

  /** Variants and candidates can share an element. A host precedes the elements that it hosts. */
  private updateModel(): void {
    const { model } = this;
    const elements = new Set(Array.from(this.trials.values()).flatMap(trial => trial.elements));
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
        const after = ignoreRuleError(() => normalizeRecord('elements', element));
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
